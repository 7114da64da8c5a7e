import type { papers as english } from '../en/papers';
import type { InPolish } from '../types';

export const papers: InPolish<typeof english> = {
  intro: 'Masz rozwiązany arkusz? Przepisz odpowiedzi na kartę, a aplikacja je sprawdzi.',
  keys: {
    one: 'Klucz do %{count} zadania',
    few: 'Klucz do %{count} zadań',
    other: 'Klucz do %{count} zadań',
  },
  wording: 'treść: %{part}',
  noWording: 'potrzebny arkusz',
  recording: 'nagranie',
  noRecording: 'bez nagrania',
  missing: 'Arkusze próbne i dodatkowe z lat 2017–2026, których jeszcze tu nie ma: %{missing}.',
  howTo: 'Wpisz swoje odpowiedzi. Pustych pól nie sprawdzamy i nie zdradzamy do nich klucza.',
  version: 'Klucz pasuje tylko do wersji %{version}. Sprawdź, którą wersję arkusza masz.',
  toRecording: 'Posłuchaj nagrania',
  pages: {
    one: 'strona %{pages}',
    few: 'strony %{pages}',
    other: 'strony %{pages}',
  },
  item: 'Zadanie %{label}',
  twoBlanks: 'Zadanie %{label} (obie luki)',
  mark: 'Sprawdź odpowiedzi',
  markCount: 'Sprawdź odpowiedzi (%{filled})',
  notMarked: 'Za długie, więc bez oceny: %{labels}',
  score: 'Twój wynik: %{percent}%',
  stillOpen: 'Bez odpowiedzi, poza wynikiem: %{open} z %{total}.',
  toJudge: 'Odpowiedzi do porównania z kluczem: %{undecided}',
  goToJudge: 'Porównaj teraz',
  byTask: 'Wynik według zadań',
  taskScore: 'Zadanie %{number}: dobrze %{right} z %{marked}',
  taskOpen: 'Zadanie %{number}: niesprawdzone',
  afresh: 'Zacznij od nowa',
  afreshTitle: 'Zacząć tę kartę od nowa?',
  afreshMessage: 'Odpowiedzi i oceny z karty znikną. XP i błędy do powtórki zostają.',
};
