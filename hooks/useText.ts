import { DEVICE_LANGUAGE, TRANSLATORS, type Translate } from '@/lib/i18n';
import { useProgressStore } from '@/store/progress-store';
import type { Language } from '@/types/content';

export function useLanguage(): Language {
  return useProgressStore((state) => state.tables.settings.app?.language ?? DEVICE_LANGUAGE);
}

export function useText(): Translate {
  return TRANSLATORS[useLanguage()];
}
