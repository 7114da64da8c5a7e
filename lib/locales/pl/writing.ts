import type { writing as english } from '../en/writing';
import type { InPolish } from '../types';

export const writing: InPolish<typeof english> = {
  original: 'Temat autorski',
  restated: 'Temat z egzaminu %{year}, opisany naszymi słowami',
  instruction:
    'Napisz po angielsku %{minWords}–%{maxWords} wyrazów i rozwiń wszystkie trzy punkty. Zamiast imienia wstaw XYZ.',
  fieldLabel: 'Twoja praca',
  fit: {
    short: 'cel: %{minWords}–%{maxWords}',
    within: 'w limicie %{minWords}–%{maxWords}',
    long: 'ponad limit %{minWords}–%{maxWords}',
  },
  atLimit: 'Praca może mieć najwyżej 10 000 znaków.',
  empty: 'Wybierz temat, aby zacząć pisać.',
  yourEssays: 'Twoje prace',
  showAll: 'Pokaż wszystkie (%{count})',
  examTopics: 'Tematy z egzaminów',
  examTopicsNote: 'Prawdziwe tematy, opisane naszymi słowami.',
  originalTopics: 'Tematy autorskie',
  examYear: 'Egzamin %{year}',
  draft: 'Szkic',
  unsavedEdits: 'Niezapisane zmiany',
  checklistTitle: 'Sprawdź swoją pracę',
  checklistReward: 'Zaznacz wszystkie punkty i zapisz pracę, aby zdobyć %{xp} XP.',
  savedUnticked: 'Zaznacz całą listę i zapisz ponownie, aby zdobyć %{xp} XP.',
  checklistRewarded: 'XP za tę pracę już masz.',
  checklist: {
    covered: 'Piszę o każdym z 3 punktów.',
    developed: 'Przy każdym punkcie jest szczegół, powód lub przykład.',
    length: 'Liczba wyrazów mieści się w limicie.',
    form: 'Początek i zakończenie pasują do e-maila lub wpisu.',
    linked: 'Łączę myśli słowami takimi jak „because”, „but” i „then”.',
    varied: 'Używam różnych słów, nie tylko „good” i „nice”.',
    grammar: 'Czasy i szyk zdań są sprawdzone.',
    spelling: 'Pisownia i wielkie litery są sprawdzone.',
  },
  draftKept: 'Szkic zostanie, nawet gdy zamkniesz aplikację.',
  save: 'Zapisz',
  saved: 'Praca zapisana',
  refusals: {
    blank: 'Najpierw coś napisz.',
    essaysFull: 'Nie ma miejsca na kolejne prace. Usuń którąś ze starych i zapisz ponownie.',
    draftsFull:
      'Nie ma miejsca na kolejne szkice, więc ostatnie zmiany nie są zachowane. Zapisz tę pracę albo odrzuć inne szkice.',
  },
  leave: {
    title: 'Wyjść bez zapisania?',
    message: 'Zabrakło miejsca, aby zachować ostatnie zmiany jako szkic.',
    confirm: 'Wyjdź',
  },
  delete: {
    action: 'Usuń pracę',
    title: 'Usunąć tę pracę?',
    message: 'Tego nie da się cofnąć. Zdobyte XP zostaną.',
    confirm: 'Usuń',
  },
  discard: {
    action: 'Odrzuć szkic',
    title: 'Odrzucić ten szkic?',
    message: 'Wszystko, co nie jest zapisane, przepadnie.',
    confirm: 'Odrzuć',
  },
};
