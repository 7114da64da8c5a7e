import { I18n } from 'i18n-js';
import { deviceLanguageCode } from '@/services/device-language';
import type { Language } from '@/types/content';
import { en } from './locales/en';
import { pl } from './locales/pl';
import type { Paths } from './locales/types';

export type TextKey = Paths<typeof en>;
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const i18n = new I18n();

// Hermes has no Intl.PluralRules.
i18n.pluralization.register('pl', (_, count) => {
  if (count === 1) return ['one'];
  const [ones, tens] = [count % 10, count % 100];
  return ones >= 2 && ones <= 4 && (tens < 12 || tens > 14) ? ['few'] : ['other'];
});

/** A language's strings are stored when it is first used, so that start-up pays for one. */
function translator(locale: Language): Translate {
  return (key, values) => {
    if (!(locale in i18n.translations)) i18n.store({ [locale]: locale === 'pl' ? pl : en });
    return i18n.t(key, { ...values, locale });
  };
}

export const TRANSLATORS: Record<Language, Translate> = {
  en: translator('en'),
  pl: translator('pl'),
};

export const DEVICE_LANGUAGE: Language = deviceLanguageCode() === 'pl' ? 'pl' : 'en';

/** The full tag of each language, for dates and screen readers. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', pl: 'pl-PL' };
