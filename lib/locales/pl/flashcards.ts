import type { flashcards as english } from '../en/flashcards';
import type { InPolish } from '../types';

export const flashcards: InPolish<typeof english> = {
  all: 'Wszystkie działy',
  categories: 'Działy',
  due: {
    one: '%{count} fiszka na dziś',
    few: '%{count} fiszki na dziś',
    other: '%{count} fiszek na dziś',
  },
  dueShort: 'Na dziś: %{count}',
  sessionNote: 'Najwyżej %{size} naraz. Najpierw powtórki, potem nowe słówka.',
  noneDue: 'Na dziś nie ma fiszek',
  nextDue: 'Następne fiszki wrócą %{date}.',
  backOn: 'Wrócą %{date}',
  boxesNote:
    'Fiszka, którą znasz, trafia do kolejnego pudełka i wraca po 1, 3, 7, a potem 14 dniach.',
  box: 'Pudełko %{box}',
  boxShort: 'Pud. %{box}',
  new: 'Nowa',
  tapToFlip: 'Przypomnij sobie znaczenie i dotknij fiszki.',
  flip: 'Odwróć fiszkę',
  known: 'Znam',
  unknown: 'Nie znam',
  score: 'Znasz %{known} z %{total}',
  keepGoing: 'Słówka lubią powtórki',
  left: 'Zostało na dziś: %{count}',
  toLearn: 'W pudełku 1, do powtórzenia',
  more: 'Kolejne fiszki',
};
