import { number, shape } from './shape';

/** By its uuid. The nicknames stay in memory, so not even a kill can leave one in storage. */
export interface Duel {
  rounds: number;
  scoreA: number;
  scoreB: number;
  createdAt: number;
}
export const isDuel = shape<Duel>({
  rounds: number,
  scoreA: number,
  scoreB: number,
  createdAt: number,
});
