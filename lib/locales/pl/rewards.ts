import type { rewards as english } from '../en/rewards';
import type { InPolish } from '../types';

export const rewards: InPolish<typeof english> = {
  levelLabel: 'Nowy poziom',
  levelMessage: 'Ćwiczenia przynoszą efekty. Tak trzymaj!',
  badgeLabel: 'Nowa odznaka',
  dismiss: 'Super!',
  badges: {
    firstExercise: {
      name: 'Pierwsze zadanie',
      criterion: 'Rozwiąż pierwsze zadanie.',
    },
    streak7: {
      name: 'Cały tydzień',
      criterion: 'Ucz się 7 dni z rzędu.',
    },
    streak30: {
      name: 'Cały miesiąc',
      criterion: 'Ucz się 30 dni z rzędu.',
    },
    streak100: {
      name: 'Sto dni',
      criterion: 'Ucz się 100 dni z rzędu.',
    },
    perfectSection: {
      name: 'Część bez błędu',
      criterion: 'Zdobądź 100% w jednej części egzaminu.',
    },
    exam80: {
      name: 'Forma na maj',
      criterion: 'Zdobądź co najmniej 80% z egzaminu.',
    },
    cards100: {
      name: 'Kolekcja słówek',
      criterion: 'Przenieś 100 fiszek do pudełka 5.',
    },
    mistakes20: {
      name: 'Nauka na błędach',
      criterion: 'Usuń z listy 20 błędów.',
    },
  },
};
