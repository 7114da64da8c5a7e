import type { home as english } from '../en/home';
import type { InPolish } from '../types';

export const home: InPolish<typeof english> = {
  greeting: 'Cześć!',
  tagline: 'Poćwiczymy?',
  doneToday: 'Dzisiejszy dzień zaliczony',
  streak: 'Seria: %{days}',
  hero: {
    exam: {
      label: 'Egzamin trwa',
      title: 'Czas płynie',
      detail: 'Dotychczasowe odpowiedzi są zapisane.',
      button: 'Wróć do egzaminu',
    },
    resume: {
      label: 'Niedokończony zestaw',
      detail: 'Za Tobą %{part} z %{whole}',
      button: 'Dokończ',
    },
    review: {
      label: 'Powtórka',
      title: {
        one: '%{count} błąd do powtórki',
        few: '%{count} błędy do powtórki',
        other: '%{count} błędów do powtórki',
      },
      detail: 'Dobra odpowiedź w dwa różne dni usuwa błąd z listy.',
      button: 'Powtórz',
    },
    weak: {
      label: 'Słaby punkt',
      button: 'Poćwicz',
    },
    fresh: {
      label: 'Na teraz',
      detail: 'Zadanie %{number} · zestaw około 10 pytań',
    },
  },
  cardsDue: 'Fiszki na dziś',
  mistakesDue: 'Błędy do powtórki',
  waiting: 'Później: %{count}',
  sectionsTitle: 'Ćwicz',
  captions: {
    bank: 'Według typu lub tematu',
    papers: 'Sprawdź rozwiązany arkusz',
    flashcards: 'Słówka z 13 działów',
    mistakes: 'Lista Twoich błędów',
    listening: 'Prawdziwe nagrania',
    writing: 'E-maile i wpisy',
    exam: 'Cały arkusz',
    duel: 'Dwie osoby, jeden telefon',
  },
};
