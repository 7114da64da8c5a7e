import { bank } from './en/bank';
import { common } from './en/common';
import { duel } from './en/duel';
import { exam } from './en/exam';
import { flashcards } from './en/flashcards';
import { home } from './en/home';
import { listening } from './en/listening';
import { mistakes } from './en/mistakes';
import { papers } from './en/papers';
import { player } from './en/player';
import { progress } from './en/progress';
import { rewards } from './en/rewards';
import { settings } from './en/settings';
import { summary } from './en/summary';
import { trouble } from './en/trouble';
import { writing } from './en/writing';

export const en = {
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
