import { daysAfter, type LocalDate } from '../dates';
import type { Tables } from '../rows/tables';

const CHART_DAYS = 30;

export interface RecentXp {
  /** Oldest first, ending today. */
  bars: { date: LocalDate; xp: number }[];
  from: LocalDate;
  total: number;
  best: number;
  learningDays: number;
}

export function recentXp(days: Tables['days'], today: LocalDate): RecentXp {
  const from = daysAfter(today, 1 - CHART_DAYS);
  const bars = Array.from({ length: CHART_DAYS }, (_, index) => {
    const date = daysAfter(from, index);
    return { date, xp: days[date]?.xp ?? 0 };
  });
  return {
    bars,
    from,
    total: bars.reduce((sum, { xp }) => sum + xp, 0),
    best: Math.max(...bars.map(({ xp }) => xp)),
    learningDays: bars.filter(({ date }) => date in days).length,
  };
}
