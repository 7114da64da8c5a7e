import { number, shape, text } from './shape';

/** By its uuid. */
export interface Duel {
  playerA: string;
  playerB: string;
  rounds: number;
  scoreA: number;
  scoreB: number;
  createdAt: number;
}
export const isDuel = shape<Duel>({
  playerA: text,
  playerB: text,
  rounds: number,
  scoreA: number,
  scoreB: number,
  createdAt: number,
});
