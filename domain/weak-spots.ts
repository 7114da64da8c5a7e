import type { SkillRecord } from './rows/learning';
import type { Tables } from './rows/tables';

const REMEMBERED_ANSWERS = 15;
export const ANSWERS_TO_TELL = 5;
const WEAK_BELOW = 0.75;

export interface SkillScore {
  skill: string;
  right: number;
  answers: number;
}

export function withAnswer(record: SkillRecord | undefined, correct: boolean): SkillRecord {
  return { recent: `${record?.recent ?? ''}${Number(correct)}`.slice(-REMEMBERED_ANSWERS) };
}

const accuracy = ({ right, answers }: SkillScore): number => right / answers;

/** The skills with enough recent answers to tell that they are weak, the weakest first. */
export function weakSpots(records: Tables['skills'], skillIds: string[]): SkillScore[] {
  return skillIds
    .map((skill) => {
      const recent = records[skill]?.recent ?? '';
      return { skill, right: recent.replace(/0/g, '').length, answers: recent.length };
    })
    .filter((score) => score.answers >= ANSWERS_TO_TELL && accuracy(score) < WEAK_BELOW)
    .sort((a, b) => accuracy(a) - accuracy(b) || b.answers - a.answers);
}
