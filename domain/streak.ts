import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { localDateOf, type LocalDate } from './dates';
import type { Tables } from './rows/tables';

/** Consecutive learning days that end today or yesterday, or tomorrow after a flight west. */
export function streakOn(days: Tables['days'], today: LocalDate): number {
  const start = parseISO(today);
  const learntOn = (offset: number): boolean => localDateOf(addDays(start, offset)) in days;
  const runEndingOn = (offset: number): number => {
    let length = 0;
    while (learntOn(offset - length)) length++;
    return length;
  };
  if (learntOn(0)) return runEndingOn(0) + Number(learntOn(1));
  return Math.max(runEndingOn(-1), Number(learntOn(1)));
}
