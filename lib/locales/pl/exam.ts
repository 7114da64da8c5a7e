import type { exam as english } from '../en/exam';
import type { InPolish } from '../types';

export const exam: InPolish<typeof english> = {
  tabs: { papers: 'Arkusze', results: 'Twoje wyniki' },
  mocks: 'Arkusze autorskie',
  mocksNote: 'Zadania w formacie egzaminu. Nie potrzebujesz wydruku ani internetu.',
  mock: 'Arkusz autorski %{number}',
  unknownPaper: 'Usunięty arkusz',
  needsBooklet: 'Potrzebny arkusz',
  noRecording: 'Bez nagrania',
  best: 'Rekord: %{percent}%',
  noResults: 'Jeszcze nie ma wyników',
  noResultsHint: 'Wybierz arkusz i rozwiąż go do końca. Wynik znajdziesz tutaj.',
  missing: 'Ten egzamin nie jest już dostępny',
  missingHint: 'Wróć i wybierz inny arkusz.',
  needs: {
    nothing: 'W tym arkuszu nie ma słuchania ani zadania 10. Wystarczy Ci telefon.',
    booklet:
      'Potrzebujesz arkusza CKE w wersji %{version}: tutaj tylko wpisujesz odpowiedzi. Otwórz go lub wydrukuj przed startem.',
    bookletForSome:
      'Do części zadań (%{part} z %{whole}) potrzebujesz arkusza CKE w wersji %{version}. Otwórz go lub wydrukuj przed startem.',
    internet:
      'Nagranie jest odtwarzane z serwera CKE. Jeśli go nie odtworzysz, słuchanie nie wliczy się do wyniku.',
    noRecording:
      'Aplikacja nie ma nagrania do tego arkusza. Zadania ze słuchania możesz wypełnić, ale nie wliczą się do wyniku.',
  },
  rules: {
    title: 'Zasady',
    time: 'Masz %{minutes} minut, a czas biegnie także po wyjściu z aplikacji. Prawdziwy egzamin od 2025 roku trwa 110 minut.',
    onePass:
      'Każdą część rozwiązujesz raz: %{sections}. W jej obrębie możesz się cofać, ale do zamkniętej części nie wrócisz.',
    plays: 'Nagranie możesz odtworzyć dwa razy. Da się je wstrzymać, ale nie przewinąć.',
    noVerdicts: 'Poprawne odpowiedzi zobaczysz na końcu. Brak odpowiedzi to zero punktów.',
    essayUnscored: 'Wypracowanie nie wlicza się do wyniku: oceniasz je samodzielnie.',
    unscored:
      'Wypracowanie, luki ze słuchania i zadanie 10 nie wliczają się do wyniku: oceniasz je samodzielnie.',
  },
  start: 'Zacznij egzamin',
  abandon: {
    title: 'Porzucić trwający egzamin?',
    message: '%{paper} jest jeszcze w toku. Odpowiedzi przepadną i nie dostaniesz za niego XP.',
    button: 'Porzuć i zacznij nowy',
  },
  sections: {
    listening: 'Słuchanie',
    functions: 'Funkcje',
    reading: 'Czytanie',
    language: 'Gramatyka',
    writing: 'Pisanie',
  },
  minutesLeft: 'Do końca: %{minutes} min',
  lastMinutes: 'Ostatnie %{minutes} minut egzaminu.',
  inBooklet: {
    one: 'W arkuszu: wersja %{version}, strona %{pages}',
    few: 'W arkuszu: wersja %{version}, strony %{pages}',
    other: 'W arkuszu: wersja %{version}, strony %{pages}',
  },
  previous: 'Poprzednie zadanie',
  close: {
    title: 'Zamknąć tę część?',
    message: 'Nie da się do niej wrócić.',
    button: 'Zamknij część',
  },
  handIn: {
    title: 'Oddać arkusz?',
    message: 'Zobaczysz swój wynik i odpowiedzi.',
    button: 'Oddaj arkusz',
  },
  notYet: 'Jeszcze nie',
  undone: {
    items: 'Bez odpowiedzi: %{labels}.',
    recording: 'Nagranie nie zostało odtworzone, więc słuchanie nie wliczy się do wyniku.',
    essay: 'Wypracowanie jest puste.',
  },
  leave: {
    title: 'Wyjść z egzaminu?',
    message: 'Odpowiedzi są zapisane i możesz tu wrócić, ale czas biegnie dalej.',
    button: 'Wyjdź',
    stay: 'Zostań',
  },
  results: {
    tabs: { score: 'Wynik', answers: 'Odpowiedzi', essay: 'Pisanie' },
    score: 'Wynik: %{percent}%',
    timedOut: 'Czas minął, więc arkusz został oddany automatycznie.',
    leftOut: {
      essay: 'Wypracowanie nie wlicza się do wyniku.',
      byMeaning: 'Zadania oceniane według sensu też nie: porównaj je z kluczem.',
      unheard: 'Słuchanie pominięto, bo nagranie nie zostało odtworzone.',
    },
    byTask: 'Wynik według zadań',
    notScored: 'poza wynikiem',
    marks: {
      blank: 'Brak odpowiedzi: 0 punktów',
      byMeaning: 'Poza wynikiem: porównaj sens',
      unheard: 'Poza wynikiem: bez nagrania',
    },
    essayNote:
      'Wypracowanie nie wlicza się do wyniku. Sprawdź, czy rozwijasz w nim wszystkie trzy punkty, albo pokaż je nauczycielowi.',
  },
};
