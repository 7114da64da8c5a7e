import type { LocalDate } from '@/domain/dates';
import type { Tables } from '@/domain/rows/tables';

export interface DaysProps {
  days: Tables['days'];
  today: LocalDate;
}
