import type { ExerciseEntry } from '@/types/content';
import { entriesOfSkill, entriesOfTask } from '../bank-filter';
import type { LocalDate } from '../dates';
import { openMistakes, standsAlone } from '../mistakes';
import type { SetScope, Step } from '../rows/practice-set';
import type { Tables } from '../rows/tables';
import { shuffled } from '../shuffle';

const SET_SIZE = 10;

type Group = [ExerciseEntry, ...ExerciseEntry[]];
type Rank = (group: Group) => number[];

function groupsOf(entries: ExerciseEntry[]): Group[] {
  const groups = new Map<string, Group>();
  for (const entry of entries) {
    const group = groups.get(entry.group);
    if (group) group.push(entry);
    else groups.set(entry.group, [entry]);
  }
  return [...groups.values()];
}

/** Lowest rank first, by its first number, then its second and so on. Ties fall by the seed. */
function ranked(entries: ExerciseEntry[], rank: Rank, seed: number): Group[] {
  return shuffled(groupsOf(entries), seed)
    .map((group) => ({ group, rank: rank(group) }))
    .sort((a, b) => a.rank.reduce((order, value, i) => order || value - (b.rank[i] ?? 0), 0))
    .map(({ group }) => group);
}

/** Whole groups, for as long as one more brings the count nearer to the size of a set. */
function aboutOneSet(groups: Group[]): Group[] {
  const taken: Group[] = [];
  let count = 0;
  for (const group of groups) {
    if (count > 0 && count + group.length / 2 >= SET_SIZE) break;
    taken.push(group);
    count += group.length;
  }
  return taken;
}

function stepsOf(groups: Group[], mode: Step['mode']): Step[] {
  return groups.flatMap((group) => {
    const ids = group.map((entry) => entry.id);
    return group.every((entry) => entry.isGap)
      ? [{ ids, mode }]
      : ids.map((id) => ({ ids: [id], mode }));
  });
}

/** Unseen items, then those never answered right, then those not met for longest. */
function byNeed(totals: Tables['totals']): Rank {
  return (group) => {
    const seen = group.map((entry) => totals[entry.id]);
    if (seen.some((total) => !total)) return [0, 0];
    const lastAt = Math.max(...seen.map((total) => total?.lastAt ?? 0));
    return [seen.some((total) => total?.right === 0) ? 1 : 2, lastAt];
  };
}

const difficultyOf = ([first]: Group): number => first.difficulty ?? 2;

function byNeedThenEase(totals: Tables['totals']): Rank {
  return (group) => [...byNeed(totals)(group), difficultyOf(group)];
}

export interface Deal {
  entries: ExerciseEntry[];
  tables: Tables;
  today: LocalDate;
  seed: number;
}

export function dealSteps(scope: SetScope, { entries, tables, today, seed }: Deal): Step[] {
  switch (scope.kind) {
    case 'task': {
      const pool = entriesOfTask(entries, scope.taskType, scope.filter);
      return stepsOf(aboutOneSet(ranked(pool, byNeed(tables.totals), seed)), 'practice');
    }
    case 'skill': {
      const pool = entriesOfSkill(entries, scope.skill);
      const groups = aboutOneSet(ranked(pool, byNeedThenEase(tables.totals), seed));
      return stepsOf(
        groups.sort((a, b) => difficultyOf(a) - difficultyOf(b)),
        'practice',
      );
    }
    case 'review': {
      const { due } = openMistakes(entries, tables.mistakes, today);
      const rank: Rank = ([first]) => [
        Number(!standsAlone(first)),
        // Those one review from cleared go first, so that a long queue visibly shrinks.
        -(tables.mistakes[first.id]?.streakCorrect ?? 0),
      ];
      return stepsOf(aboutOneSet(ranked(due, rank, seed)), 'review');
    }
    case 'misses':
      return stepsOf(groupsOf(entries), 'practice');
  }
}

/** Another item on the same skill, as like the missed one as the bank allows. */
export function dealSimilar(
  missed: Pick<ExerciseEntry, 'skill' | 'taskType'>,
  alreadyDealt: string[],
  { entries, tables, seed }: Omit<Deal, 'today'>,
): string | undefined {
  if (!missed.skill) return undefined;
  // Another gap of a text that the set holds would have been given away.
  const used = new Set(entries.filter(({ id }) => alreadyDealt.includes(id)).map((e) => e.group));
  const pool = entriesOfSkill(entries, missed.skill).filter((entry) => !used.has(entry.group));
  const rank: Rank = (group) => [
    ...byNeed(tables.totals)(group),
    Number(group[0].taskType !== missed.taskType),
    difficultyOf(group),
  ];
  return ranked(pool, rank, seed)[0]?.[0].id;
}
