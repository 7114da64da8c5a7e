import type { summary as english } from '../en/summary';
import type { InPolish } from '../types';

export const summary: InPolish<typeof english> = {
  perfect: 'Bez jednego błędu!',
  good: 'Dobra robota!',
  keepGoing: 'Na błędach się uczysz',
  score: 'Dobrze: %{right} z %{answered}',
  comeBack: 'Błędy wrócą jutro w powtórce.',
  allRight: 'Wróć jutro, żeby utrzymać serię.',
  cleared: {
    one: '%{count} błąd usunięty',
    few: '%{count} błędy usunięte',
    other: '%{count} błędów usuniętych',
  },
  misses: 'Do przejrzenia',
  practiseMisses: 'Przećwicz błędy',
  another: 'Kolejny zestaw',
  reviewMore: 'Powtórz kolejne',
};
