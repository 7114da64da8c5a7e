import type { mistakes as english } from '../en/mistakes';
import type { InPolish } from '../types';

export const mistakes: InPolish<typeof english> = {
  empty: 'Nie ma nic do powtórki.',
  emptyHint: 'Błędna odpowiedź wraca tutaj następnego dnia.',
  toBank: 'Przejdź do zadań',
  rule: 'Błąd znika z listy po dobrej odpowiedzi w dwa różne dni.',
  noneDue: 'Nie ma nic do powtórki. Następny błąd wróci %{date}.',
  start: 'Powtórz (%{count})',
  lastAnswer: 'Ostatni błąd',
  dueToday: 'Na dziś',
  dueTomorrow: 'Na jutro',
  dueOn: 'Na %{date}',
};
