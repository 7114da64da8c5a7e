import type { progress as english } from '../en/progress';
import type { InPolish } from '../types';

export const progress: InPolish<typeof english> = {
  today: 'Dzisiaj',
  streak: {
    title: 'Seria',
    start: 'Rozwiąż dziś jedno zadanie i zacznij serię.',
    keep: 'Rozwiąż dziś jedno zadanie, żeby jej nie stracić.',
    done: 'Dzień zaliczony. Do jutra!',
  },
  chart: {
    title: 'Ostatnie 30 dni',
    label: 'Wykres XP dzień po dniu, razem %{total} XP',
    summary: {
      one: '%{count} dzień nauki.',
      few: '%{count} dni nauki. Najlepszy dzień: %{best} XP.',
      other: '%{count} dni nauki. Najlepszy dzień: %{best} XP.',
    },
    empty: 'Zdobywaj XP, a każdy dzień dostanie tu swój słupek.',
  },
  calendar: {
    title: 'Dni nauki',
    months:
      'Styczeń Luty Marzec Kwiecień Maj Czerwiec Lipiec Sierpień Wrzesień Październik Listopad Grudzień',
    weekdays: 'Pn Wt Śr Cz Pt So Nd',
    back: 'Poprzedni miesiąc',
    forward: 'Następny miesiąc',
    count: {
      one: '%{count} dzień nauki',
      few: '%{count} dni nauki',
      other: '%{count} dni nauki',
    },
    noXp: 'bez XP',
  },
  badges: {
    title: 'Odznaki',
    locked: 'Do zdobycia',
    earned: 'Zdobyta %{date}',
  },
  widget: {
    unread: 'Dotknij, aby zobaczyć serię',
  },
};
