import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { EssayDraft } from '@/domain/rows/essay';
import type { Tables } from '@/domain/rows/tables';
import {
  canKeepDraft,
  draftOf,
  keepDraft,
  lastSaved,
  refusalToSave,
  saveEssay,
  type SaveRefusal,
} from '@/domain/writing/essays';
import { useProgress } from '@/hooks/useProgress';
import { now } from '@/services/clock';
import { commit, useProgressStore } from '@/store/progress-store';

export interface OpenEssay {
  work: EssayDraft;
  hasDraft: boolean;
  /** False while the latest edits are only on the screen, because the drafts have no room. */
  kept: boolean;
  rewarded: boolean;
  refusal?: SaveRefusal;
  edit: (edits: Partial<EssayDraft>) => void;
  discardDraft: () => void;
  /** Returns whether it was saved. */
  save: () => boolean;
}

const stored = (): Tables => useProgressStore.getState().tables;

/** The essay being written. Each edit is stored as a draft at once, so a kill loses nothing. */
export function useEssay(topicId: string, essayId?: string): OpenEssay {
  const [place] = useState(() => ({ topicId, essayId: essayId ?? randomUUID() }));
  const [work, setWork] = useState(() => draftOf(stored(), place) ?? lastSaved(stored(), place));
  const [refused, setRefused] = useState<{ work: EssayDraft; why?: SaveRefusal }>();
  useEffect(() => commit(keepDraft(place, work)), [place, work]);

  return {
    work,
    hasDraft: useProgress((tables) => draftOf(tables, place) !== undefined),
    kept: useMemo(() => canKeepDraft(stored(), place, work), [place, work]),
    rewarded: useProgress((tables) => tables.essays[place.essayId]?.rewarded === true),
    refusal: refused?.work === work ? refused.why : undefined,
    edit: useCallback((edits) => setWork((before) => ({ ...before, ...edits })), []),
    discardDraft: () => setWork(lastSaved(stored(), place)),
    save: () => {
      const why = refusalToSave(stored(), place, work, now());
      setRefused({ work, why });
      commit(saveEssay(place, work));
      return why === undefined;
    },
  };
}
