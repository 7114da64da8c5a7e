import type { trouble as english } from '../en/trouble';
import type { InPolish } from '../types';

export const trouble: InPolish<typeof english> = {
  crash: {
    title: 'Coś poszło nie tak',
    message: 'Przepraszamy. Sprawdzone odpowiedzi są zapisane.',
  },
  screen: {
    title: 'Ten ekran się nie wczytał',
    message: 'Sprawdź, czy serwer aplikacji nadal działa, i spróbuj ponownie.',
  },
  unreadable: {
    title: 'Nie udało się odczytać postępów',
    message:
      'Nic nie zostało zmienione ani usunięte. Spróbuj ponownie, a jeśli to nie pomoże, uruchom telefon od nowa.',
  },
  damaged: {
    title: 'Część postępów jest uszkodzona',
    message:
      'Nic nie zostało zmienione ani usunięte. Możesz spróbować ponownie albo iść dalej bez uszkodzonej części.',
  },
  newer: {
    title: 'Zaktualizuj aplikację',
    message: 'Twoje postępy zapisała nowsza wersja. Są bezpieczne i otworzą się po aktualizacji.',
  },
  'open-elsewhere': {
    title: 'Aplikacja jest otwarta w innej karcie',
    message: 'Ucz się dalej w tamtej karcie albo ją zamknij, a ta przejmie naukę.',
  },
  goOn: 'Idź dalej bez niej',
  goOnTitle: 'Iść dalej bez uszkodzonej części?',
  goOnMessage: 'Części postępów będzie brakować. Kopia uszkodzonych danych zostanie w telefonie.',
  saveFailed: 'Postępy się nie zapisują. Zwolnij trochę miejsca i nie zamykaj aplikacji.',
};
