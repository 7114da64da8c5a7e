import type { en } from './en';
import { bank } from './pl/bank';
import { common } from './pl/common';
import { duel } from './pl/duel';
import { exam } from './pl/exam';
import { flashcards } from './pl/flashcards';
import { home } from './pl/home';
import { listening } from './pl/listening';
import { mistakes } from './pl/mistakes';
import { papers } from './pl/papers';
import { player } from './pl/player';
import { progress } from './pl/progress';
import { rewards } from './pl/rewards';
import { settings } from './pl/settings';
import { summary } from './pl/summary';
import { trouble } from './pl/trouble';
import { writing } from './pl/writing';
import type { InPolish } from './types';

export const pl: InPolish<typeof en> = {
  bank,
  common,
  duel,
  exam,
  flashcards,
  home,
  listening,
  mistakes,
  papers,
  player,
  progress,
  rewards,
  settings,
  summary,
  trouble,
  writing,
};
