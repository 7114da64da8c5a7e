import type { common as english } from '../en/common';
import type { InPolish } from '../types';

export const common: InPolish<typeof english> = {
  back: 'Wróć',
  close: 'Zamknij',
  cancel: 'Anuluj',
  tryAgain: 'Spróbuj ponownie',
  start: 'Zacznij',
  done: 'Gotowe',
  xp: '+%{xp} XP',
  outOf: '%{part} z %{whole}',
  level: 'Poziom %{level}',
  toNextLevel: '%{xp} XP do poziomu %{level}',
  days: {
    one: '%{count} dzień',
    few: '%{count} dni',
    other: '%{count} dni',
  },
  items: {
    one: '%{count} zadanie',
    few: '%{count} zadania',
    other: '%{count} zadań',
  },
  words: {
    one: '%{count} wyraz',
    few: '%{count} wyrazy',
    other: '%{count} wyrazów',
  },
  task: 'Zadanie %{number}',
  sessions: {
    main: 'Główny',
    additional: 'Dodatkowy',
    trial: 'Próbny',
  },
  paper: {
    main: 'Arkusz główny %{year}',
    additional: 'Arkusz dodatkowy %{year}',
    trial: 'Arkusz próbny %{year}',
  },
  sections: {
    home: 'Start',
    bank: 'Zadania',
    flashcards: 'Fiszki',
    progress: 'Postępy',
    mistakes: 'Powtórka błędów',
    papers: 'Arkusze CKE',
    listening: 'Słuchanie',
    writing: 'Pisanie',
    exam: 'Egzamin na czas',
    duel: 'Pojedynek',
    settings: 'Ustawienia',
  },
};
