import type { Exercise, ExerciseEntry } from '@/types/content';
import type { Rule } from '../change';
import { mark } from '../marking';
import { standsAlone } from '../mistakes';
import { shuffled } from '../shuffle';

export const ROUND_COUNTS = [5, 10, 15];

export const PLAYERS = ['A', 'B'] as const;
export type Player = (typeof PLAYERS)[number];
export type Nicknames = Record<Player, string>;

export interface DuelPlay {
  id: string;
  nicknames: Nicknames;
  questions: Exercise[];
  /** Each player's answers so far, by round. A question that was passed is an empty string. */
  answers: Record<Player, string[]>;
}

export interface Turn {
  player: Player;
  /** Counted from 1. */
  round: number;
  question: Exercise;
}

/** The tasks that have no passage. Three rounds in five are a quick choice, and two are typed. */
const TASK_BY_ROUND = [5, 13, 5, 6, 5];

export function dealQuestions(entries: ExerciseEntry[], rounds: number, seed: string): string[] {
  const pool = shuffled(
    entries.filter((entry) => entry.source === 'original' && standsAlone(entry)),
    seed,
  );
  const dealt: string[] = [];
  for (let round = 0; round < rounds; round++) {
    const taskType = TASK_BY_ROUND[round % TASK_BY_ROUND.length];
    const next = pool.find((entry) => entry.taskType === taskType && !dealt.includes(entry.id));
    if (next) dealt.push(next.id);
  }
  return dealt;
}

/** Absent once both have answered every question. */
export function turnOf({ questions, answers }: DuelPlay): Turn | undefined {
  const question = questions[answers.B.length];
  const player = answers.A.length > answers.B.length ? 'B' : 'A';
  return question && { player, round: answers.B.length + 1, question };
}

/** An answer for a turn that is over is ignored, so a double tap cannot answer for the rival. */
export function takeTurn(duel: DuelPlay, { player, round }: Turn, answer: string): DuelPlay {
  const current = turnOf(duel);
  if (current?.player !== player || current.round !== round) return duel;
  return { ...duel, answers: { ...duel.answers, [player]: [...duel.answers[player], answer] } };
}

export function isPoint(question: Exercise, answer = ''): boolean {
  return mark(question, answer) === 'right';
}

export function scoreOf({ questions, answers }: DuelPlay, player: Player): number {
  return questions.filter((question, index) => isPoint(question, answers[player][index])).length;
}

/** Absent in a tie. */
export function winnerOf(duel: DuelPlay): Player | undefined {
  const lead = scoreOf(duel, 'A') - scoreOf(duel, 'B');
  if (lead === 0) return undefined;
  return lead > 0 ? 'A' : 'B';
}

/** Keeps the score of a finished duel, and touches nothing of the learner's. */
export function recordDuel(duel: DuelPlay): Rule {
  return ({ duels }, now) => {
    if (turnOf(duel) || duels[duel.id]) return {};
    const row = {
      rounds: duel.questions.length,
      scoreA: scoreOf(duel, 'A'),
      scoreB: scoreOf(duel, 'B'),
      createdAt: now.getTime(),
    };
    return { rows: { duels: { [duel.id]: row } } };
  };
}
