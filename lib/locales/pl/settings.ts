import type { settings as english } from '../en/settings';
import type { InPolish } from '../types';

export const settings: InPolish<typeof english> = {
  reminder: {
    section: 'Przypomnienie',
    title: 'Przypominaj codziennie',
    description: 'Jedno powiadomienie dziennie, o wybranej porze.',
    time: 'Godzina',
    hourEarlier: 'Godzinę wcześniej',
    hourLater: 'Godzinę później',
    minutesEarlier: 'Pięć minut wcześniej',
    minutesLater: 'Pięć minut później',
    denied:
      'Przypomnienie jest wyłączone, bo aplikacja nie ma zgody na powiadomienia. Zezwól na nie w ustawieniach telefonu i włącz je ponownie.',
    openSettings: 'Otwórz ustawienia telefonu',
    failed: 'Nie udało się ustawić przypomnienia. Włącz je, aby spróbować ponownie.',
    web: 'Przypomnienia działają tylko w aplikacji na telefon, nie w przeglądarce.',
    notification: {
      title: 'Czas na angielski',
      body: 'Kilka minut ćwiczeń dzisiaj przyda się w dniu egzaminu.',
    },
  },
  language: {
    section: 'Język',
    device: 'Systemowy',
    note: 'Wyjaśnienia i tłumaczenia są zawsze po polsku.',
  },
  reset: {
    button: 'Wyzeruj postępy',
    title: 'Wyzerować wszystkie postępy?',
    message:
      'Znikną Twoje XP, seria, odznaki, błędy, pudełka fiszek, wypracowania, egzaminy, zapisane nagrania i ustawienia. Tego nie da się cofnąć.',
    confirm: 'Usuń wszystko',
  },
  version: 'Wersja %{version}',
  about: {
    title: 'O aplikacji',
    caption: 'Treści, prywatność i licencje',
    purpose: 'Bezpłatne ćwiczenia do egzaminu ósmoklasisty z języka angielskiego.',
    unofficial:
      'Centralna Komisja Egzaminacyjna (CKE) nie stworzyła ani nie zatwierdziła tej aplikacji.',
    contentTitle: 'Kto napisał zadania',
    content:
      'Zadania autorskie (jest ich %{count}), wyjaśnienia, fiszki i autorskie tematy wypracowań napisał i sprawdził model AI. Nie przejrzał ich jeszcze żaden nauczyciel. Jeśli odpowiedź wygląda na błędną, zapytaj o nią na lekcji.',
    papersTitle: 'Arkusze CKE w tej wersji',
    papers:
      'Zadanie, którego treści nie ma w aplikacji, działa jak karta odpowiedzi: czytasz je w arkuszu CKE, a aplikacja sprawdza Twoją odpowiedź.',
    keysOnly: 'Wersja %{version} · tylko karta odpowiedzi, %{items}',
    wording: 'Wersja %{version} · treść %{part} z %{whole} zadań',
    privacyTitle: 'Prywatność',
    privacy:
      'Bez konta, reklam i śledzenia. Twoje postępy zostają na tym urządzeniu i nie mają kopii zapasowej. Aplikacja łączy się z internetem tylko po to, by pobrać nagrania z serwera CKE. Linki do arkuszy otwierają się w przeglądarce.',
    creditsTitle: 'Źródła',
    credits:
      'Oficjalne arkusze, klucze i nagrania opracowała Centralna Komisja Egzaminacyjna. Klucze pochodzą z publicznych transkrypcji w serwisie GitHub: tomekpilat/egzamin-io (2019–2024) i xayyam1980/-semka (2025–2026). Nie porównano ich z oryginalnymi plikami CKE.',
    licencesTitle: 'Licencje czcionek',
  },
};
