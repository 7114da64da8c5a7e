import type { Rule } from './change';
import { localDateOf, type LocalDate } from './dates';
import type { Tables } from './rows/tables';
import { streakOn } from './streak';

type Measure = (tables: Tables, today: LocalDate) => number;

function count<Row>(table: Record<string, Row>, matches: (row: Row) => boolean): number {
  return Object.values(table).filter(matches).length;
}

const streak: Measure = ({ days }, today) => streakOn(days, today);
const answered: Measure = ({ totals }) => Object.keys(totals).length;
const perfectExams: Measure = ({ exams }) => count(exams, (exam) => exam.perfectSection === true);
const bestScore: Measure = ({ exams }) =>
  Math.max(0, ...Object.values(exams).map((exam) => exam.scorePct ?? 0));
const masteredCards: Measure = ({ cards }) => count(cards, (card) => card.box === 5);
const cleared: Measure = ({ mistakes }) => count(mistakes, ({ state }) => state === 'cleared');

/** A badge unlocks when its measure reaches its target. The ids are stored. */
export const BADGES = {
  firstExercise: { measure: answered, target: 1 },
  streak7: { measure: streak, target: 7 },
  streak30: { measure: streak, target: 30 },
  streak100: { measure: streak, target: 100 },
  perfectSection: { measure: perfectExams, target: 1 },
  exam80: { measure: bestScore, target: 80 },
  cards100: { measure: masteredCards, target: 100 },
  mistakes20: { measure: cleared, target: 20 },
};

export type BadgeId = keyof typeof BADGES;

export const BADGE_IDS = Object.keys(BADGES) as BadgeId[];

export const unlockBadges: Rule = (tables, now) => {
  const today = localDateOf(now);
  const earned = BADGE_IDS.filter(
    (id) => !tables.badges[id] && BADGES[id].measure(tables, today) >= BADGES[id].target,
  );
  if (earned.length === 0) return {};
  const badges = Object.fromEntries(earned.map((id) => [id, { unlockedAt: now.getTime() }]));
  return { rows: { badges } };
};
