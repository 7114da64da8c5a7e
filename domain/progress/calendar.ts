import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { localDateOf, type LocalDate } from '../dates';
import type { Tables } from '../rows/tables';

/** yyyy-MM. Such strings sort by date. */
export type Month = string;

export function monthOf(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function monthsAfter(month: Month, months: number): Month {
  return monthOf(localDateOf(addMonths(parseISO(month), months)));
}

/** The months worth paging through: this one, and out to the first and last learning days. */
export function monthRange(days: Tables['days'], today: LocalDate): { first: Month; last: Month } {
  const dates = [today, ...Object.keys(days)].sort();
  return { first: monthOf(dates[0] ?? today), last: monthOf(dates.at(-1) ?? today) };
}

/** Rows of seven from Monday, with gaps for the days of the months on either side. */
export function weeksOf(month: Month): (LocalDate | undefined)[][] {
  const first = parseISO(month);
  const lead = getISODay(first) - 1;
  const length = getDaysInMonth(first);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = week * 7 + weekday - lead + 1;
      return day >= 1 && day <= length ? `${month}-${String(day).padStart(2, '0')}` : undefined;
    }),
  );
}
