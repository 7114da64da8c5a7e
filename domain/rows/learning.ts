import type { LocalDate } from '../dates';
import { localDate, number, oneOf, shape, text } from './shape';

/** By exercise id. It sums up the attempts, so that nothing has to read them back. */
export interface ItemTotal {
  tries: number;
  right: number;
  lastAt: number;
}
export const isItemTotal = shape<ItemTotal>({ tries: number, right: number, lastAt: number });

/** By skill id. */
export interface SkillRecord {
  /** The latest answers, oldest first: 1 for right and 0 for wrong. */
  recent: string;
}
export const isSkillRecord = shape<SkillRecord>({ recent: text });

/** By exercise id. */
export interface Mistake {
  state: 'open' | 'cleared';
  streakCorrect: number;
  dueDate: LocalDate;
  /** Empty after "I don't know". */
  lastAnswer: string;
}
export const isMistake = shape<Mistake>({
  state: oneOf('open', 'cleared'),
  streakCorrect: number,
  dueDate: localDate,
  lastAnswer: text,
});

/** By local date. */
export interface LearningDay {
  xp: number;
}
export const isLearningDay = shape<LearningDay>({ xp: number });

/** By badge id. A locked badge has no row. */
export interface Badge {
  unlockedAt: number;
}
export const isBadge = shape<Badge>({ unlockedAt: number });
