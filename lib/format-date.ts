import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '@/domain/dates';
import type { Language } from '@/types/content';
import { LOCALES } from './i18n';

const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};

/** Such as "6 January" or "6 stycznia". */
export function formatDay(day: LocalDate | number, language: Language): string {
  formats[language] ??= new Intl.DateTimeFormat(LOCALES[language], {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  // A format keeps the zone that it was made in, so it is given the local date as if it were UTC.
  const local = typeof day === 'string' ? parseISO(day) : new Date(day);
  return formats[language].format(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()));
}
