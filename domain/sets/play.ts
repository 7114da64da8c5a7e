import type { Exercise } from '@/types/content';
import { judgeOwn, markDrafts, settleReplies, type Reply } from '../answering';
import type { Rule } from '../change';
import { MAX_ANSWER_LENGTH } from '../matching/match';
import type { PracticeSet, SetScope, Step } from '../rows/practice-set';

/** The id of the row that holds a scope's unfinished set. */
export function setKey(scope: SetScope): string {
  if (scope.kind === 'skill') return `skill:${scope.skill}`;
  if (scope.kind !== 'task') return scope.kind;
  const { source, year, session } = scope.filter;
  return ['task', scope.taskType, source, year, session].filter(Boolean).join(':');
}

export function idsOf(steps: Step[]): string[] {
  return steps.flatMap((step) => step.ids);
}

/** A set that was only glanced at is not worth offering to resume. */
export function isBegun(set: PracticeSet): boolean {
  return Object.keys(set.results).length > 0 || Object.values(set.drafts).some(Boolean);
}

export function isSettled({ results }: PracticeSet, id: string): boolean {
  return results[id] !== undefined && results[id].outcome !== 'undecided';
}

export function startSet(scope: SetScope, steps: Step[], seed: number): Rule {
  return (_, now) => {
    const fresh = { position: 0, drafts: {}, results: {}, touchedAt: now.getTime() };
    return { rows: { sets: { [setKey(scope)]: { scope, steps, seed, ...fresh } } } };
  };
}

export function dropSet(key: string): Rule {
  return () => ({ rows: { sets: { [key]: null } } });
}

function edit(key: string, change: (set: PracticeSet) => Partial<PracticeSet>): Rule {
  return ({ sets }, now) => {
    const set = sets[key];
    if (!set) return {};
    return { rows: { sets: { [key]: { ...set, ...change(set), touchedAt: now.getTime() } } } };
  };
}

export function writeDraft(key: string, id: string, answer: string): Rule {
  return edit(key, ({ drafts, results }) =>
    results[id] ? {} : { drafts: { ...drafts, [id]: answer.slice(0, MAX_ANSWER_LENGTH) } },
  );
}

function reply(key: string, replies: (set: PracticeSet) => Reply[]): Rule {
  return (tables, now) => {
    const set = tables.sets[key];
    const step = set?.steps[set.position];
    if (!set || !step) return {};
    const onScreen = replies(set).filter(({ exercise }) => step.ids.includes(exercise.id));
    return settleReplies(onScreen, step.mode, (results) =>
      edit(key, () => ({ results: { ...set.results, ...results } })),
    )(tables, now);
  };
}

/** Marks each filled item of the step as one answer, and leaves the others open. */
export function checkStep(key: string, exercises: Exercise[]): Rule {
  return reply(key, (set) => markDrafts(set, exercises));
}

/** "I don't know": it opens a mistake and earns nothing. */
export function giveUp(key: string, exercise: Exercise): Rule {
  return reply(key, ({ results }) =>
    results[exercise.id] ? [] : [{ exercise, answer: '', outcome: 'skipped' }],
  );
}

export function judgeInSet(key: string, exercise: Exercise, meansSame: boolean): Rule {
  return reply(key, (set) => judgeOwn(set, exercise, meansSame));
}

/** Moves on only from a step whose items all have their verdict. */
export function nextStep(key: string): Rule {
  return edit(key, (set) => {
    const done = set.steps[set.position]?.ids.every((id) => isSettled(set, id));
    return done ? { position: set.position + 1 } : {};
  });
}

/** Ordinary practice even inside a review, so it leaves the clearing rule alone. */
export function insertNext(key: string, id: string): Rule {
  return edit(key, ({ steps, position }) => ({
    steps: [
      ...steps.slice(0, position + 1),
      { ids: [id], mode: 'practice' },
      ...steps.slice(position + 1),
    ],
  }));
}

/** Takes out the unwanted items, and any step that this leaves empty. */
export function removeItems(key: string, isUnwanted: (id: string, step: Step) => boolean): Rule {
  return edit(key, ({ steps, position }) => {
    const keep = (some: Step[]): Step[] =>
      some
        .map((step) => ({ ...step, ids: step.ids.filter((id) => !isUnwanted(id, step)) }))
        .filter((step) => step.ids.length > 0);
    return { steps: keep(steps), position: keep(steps.slice(0, position)).length };
  });
}
