import type { Session, Source } from '@/types/content';
import { flag, isObject, listOf, number, oneOf, optional, shape, tableOf, text } from './shape';

export interface BankFilter {
  source?: Source;
  year?: number;
  session?: Session;
}

/** What a set was dealt from. */
export type SetScope =
  | { kind: 'task'; taskType: number; filter: BankFilter }
  | { kind: 'skill'; skill: string }
  | { kind: 'review' }
  | { kind: 'misses' };

/** One screen of the player: a single item, or the gaps of one text. */
export interface Step {
  ids: string[];
  mode: 'practice' | 'review';
}

export interface Result {
  answer: string;
  /** "Undecided" has shown its key and waits for the learner's own verdict. */
  outcome: 'right' | 'wrong' | 'skipped' | 'undecided';
  xp: number;
  /** This answer cleared a mistake. */
  cleared?: boolean;
}
export const isResult = shape<Result>({
  answer: text,
  outcome: oneOf('right', 'wrong', 'skipped', 'undecided'),
  xp: number,
  cleared: optional(flag),
});

/** By the key of its scope, so each scope has at most one unfinished set. */
export interface PracticeSet {
  scope: SetScope;
  steps: Step[];
  position: number;
  /** Fixes the order of shuffled options for as long as the set lasts. */
  seed: number;
  /** What is picked or typed but not yet checked, by exercise id. */
  drafts: Record<string, string>;
  results: Record<string, Result>;
  touchedAt: number;
}
export const isPracticeSet = shape<PracticeSet>({
  scope: (scope) => isObject(scope) && oneOf('task', 'skill', 'review', 'misses')(scope.kind),
  steps: listOf(shape<Step>({ ids: listOf(text), mode: oneOf('practice', 'review') })),
  position: number,
  seed: number,
  drafts: tableOf(text),
  results: tableOf(isResult),
  touchedAt: number,
});
