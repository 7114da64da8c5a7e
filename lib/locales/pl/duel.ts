import type { duel as english } from '../en/duel';
import type { InPolish } from '../types';

export const duel: InPolish<typeof english> = {
  nickname: {
    A: 'Nick pierwszej osoby',
    B: 'Nick drugiej osoby',
  },
  faults: {
    blank: 'Wpisz nick.',
    long: 'Nick może mieć najwyżej %{limit} znaków.',
    taken: 'Wybierz inny nick niż pierwsza osoba.',
  },
  rounds: 'Liczba rund',
  rules: 'Na zmianę odpowiadacie na te same pytania. Odpowiedzi zobaczycie na końcu.',
  privacy: 'Pojedynek nie daje XP, a nicki znikają po jego zamknięciu.',
  handOver: 'Telefon bierze',
  roundOf: 'Runda %{round} z %{rounds}',
  ready: 'Pokaż moje pytanie',
  lockIn: 'Zatwierdź',
  winner: 'Wygrywa %{nickname}!',
  tie: 'Remis!',
  answers: 'Odpowiedzi',
  point: '1 punkt',
  noPoint: 'bez punktu',
  rematch: 'Rewanż',
  leave: {
    title: 'Przerwać pojedynek?',
    message: 'Skończy się bez wyniku.',
    confirm: 'Przerwij',
    cancel: 'Gramy dalej',
  },
};
