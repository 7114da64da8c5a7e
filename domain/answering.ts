import type { Exercise } from '@/types/content';
import { inOrder, type Attempt, type Rule } from './change';
import { localDateOf } from './dates';
import { mark, obstacleTo } from './marking';
import { afterRightReview, afterWrongAnswer, isDue } from './mistakes';
import type { Result } from './rows/practice-set';
import { withAnswer } from './weak-spots';
import { earnXp, XP } from './xp';

export type Outcome = Result['outcome'];

/** Stores a marked answer, with its effect on completion, skills and mistakes, but not on XP. */
export function recordAttempt(
  { id, skill }: Pick<Exercise, 'id' | 'skill'>,
  { answer, correct, mode }: Pick<Attempt, 'answer' | 'correct' | 'mode'>,
): Rule {
  return ({ totals, skills, mistakes }, now) => {
    const today = localDateOf(now);
    const createdAt = now.getTime();
    const { tries = 0, right = 0 } = totals[id] ?? {};
    const before = mistakes[id];
    const advances = mode === 'review' && isDue(before, today);
    const mistake = correct
      ? advances && afterRightReview(before, today)
      : afterWrongAnswer(answer, today);
    return {
      attempts: [{ exerciseId: id, answer, correct, mode, createdAt }],
      rows: {
        totals: { [id]: { tries: tries + 1, right: right + Number(correct), lastAt: createdAt } },
        ...(skill && { skills: { [skill]: withAnswer(skills[skill], correct) } }),
        ...(mistake && { mistakes: { [id]: mistake } }),
      },
    };
  };
}

const XP_FOR: Record<Outcome, number> = {
  right: XP.right,
  wrong: XP.wrong,
  skipped: 0,
  undecided: 0,
};

/** An answer given in practice or review, once its outcome is known. */
export interface Reply {
  exercise: Exercise;
  answer: string;
  outcome: Outcome;
}

/** The part of a set or a sheet that holds its answers. */
export interface Answers {
  drafts: Record<string, string>;
  results: Record<string, Result>;
}

/** An item that already has a result is never marked again. */
export function canBeMarked({ drafts, results }: Answers, exercise: Exercise): boolean {
  return !results[exercise.id] && !obstacleTo(exercise, drafts[exercise.id] ?? '');
}

export function markDrafts(answers: Answers, exercises: Exercise[]): Reply[] {
  return exercises
    .filter((exercise) => canBeMarked(answers, exercise))
    .map((exercise) => {
      const answer = answers.drafts[exercise.id] ?? '';
      return { exercise, answer, outcome: mark(exercise, answer) };
    });
}

/** The learner's own verdict on an answer that is marked by meaning. */
export function judgeOwn({ results }: Answers, exercise: Exercise, meansSame: boolean): Reply[] {
  const result = results[exercise.id];
  if (result?.outcome !== 'undecided') return [];
  return [{ exercise, answer: result.answer, outcome: meansSame ? 'right' : 'wrong' }];
}

/** Counts the replies for XP and mistakes, then hands their results to `keep` in the same change. */
export function settleReplies(
  replies: Reply[],
  mode: 'practice' | 'review',
  keep: (results: Record<string, Result>) => Rule,
): Rule {
  return (before, now) => {
    if (replies.length === 0) return {};
    const counted = replies.flatMap(({ exercise, answer, outcome }) =>
      outcome === 'undecided'
        ? []
        : [
            recordAttempt(exercise, { answer, correct: outcome === 'right', mode }),
            earnXp(XP_FOR[outcome], mode),
          ],
    );
    const keepResults: Rule = (after) => {
      const results = replies.map(({ exercise: { id }, answer, outcome }): [string, Result] => {
        const cleared =
          before.mistakes[id]?.state === 'open' && after.mistakes[id]?.state === 'cleared';
        return [id, { answer, outcome, xp: XP_FOR[outcome], ...(cleared && { cleared }) }];
      });
      return keep(Object.fromEntries(results))(after, now);
    };
    return inOrder(...counted, keepResults)(before, now);
  };
}
