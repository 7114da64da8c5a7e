import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A date on the device's own calendar, as yyyy-MM-dd. Such strings sort by date. */
export type LocalDate = string;

export function localDateOf(moment: Date): LocalDate {
  return formatISO(moment, { representation: 'date' });
}

/** Counts calendar days, since a day is not always 24 hours long. */
export function daysAfter(date: LocalDate, days: number): LocalDate {
  return localDateOf(addDays(parseISO(date), days));
}
