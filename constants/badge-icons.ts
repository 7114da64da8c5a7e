import type { IconName } from '@/components/ui';
import type { BadgeId } from '@/domain/badges';

export const BADGE_ICONS: Record<BadgeId, IconName> = {
  firstExercise: 'footsteps',
  streak7: 'flame',
  streak30: 'bonfire',
  streak100: 'rocket',
  perfectSection: 'star',
  exam80: 'school',
  cards100: 'albums',
  mistakes20: 'checkmark-done',
};
