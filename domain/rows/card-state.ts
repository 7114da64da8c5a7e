import type { LocalDate } from '../dates';
import { localDate, number, oneOf, shape } from './shape';

/** By card id. A card with no row is new: in box 1 and due today. */
export interface CardState {
  box: number;
  dueDate: LocalDate;
  lastSeen: number;
}
export const isCardState = shape<CardState>({
  box: oneOf(1, 2, 3, 4, 5),
  dueDate: localDate,
  lastSeen: number,
});
