import { useMemo } from 'react';
import { entries } from '@/content/entries';
import { openMistakes, type OpenMistakes } from '@/domain/mistakes';
import { useToday } from '@/store/today-store';
import { useProgress } from './useProgress';

export function useOpenMistakes(): OpenMistakes {
  const today = useToday();
  const mistakes = useProgress((tables) => tables.mistakes);
  return useMemo(() => openMistakes(entries, mistakes, today), [mistakes, today]);
}
