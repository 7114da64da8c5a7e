import type { listening as english } from '../en/listening';
import type { InPolish } from '../types';

export const listening: InPolish<typeof english> = {
  intro: 'Prawdziwe nagrania z egzaminu, odtwarzane z serwera CKE.',
  minutes: '%{minutes} min',
  availability: {
    stream: 'Z internetu',
    downloading: 'Pobieranie',
    saved: 'Zapisane w telefonie',
  },
  noBooklet: 'Także bez arkusza',
  needsBooklet: 'Potrzebny arkusz',
  missing: 'Nie znamy adresu nagrania: %{papers}.',
  play: 'Odtwórz',
  pause: 'Wstrzymaj',
  back: 'Cofnij o %{seconds} sekund',
  forward: 'Przewiń o %{seconds} sekund',
  progress: 'Miejsce w nagraniu',
  loading: 'Wczytywanie…',
  jump: 'Przejdź do zadania',
  task: 'Zad.',
  playsLeft: 'Pozostałe odtworzenia: %{plays}',
  offline: 'Nagranie wymaga internetu',
  unavailable: 'Nagranie niedostępne, spróbuj później',
  questions: 'Pytania',
  sources: {
    original: 'Nasze pytania',
    exam: 'Zadania CKE',
  },
  original: 'Autorskie',
  originalNote: 'Napisane dla tej aplikacji do prawdziwego nagrania. To nie są pytania z egzaminu.',
};
