import type { Language } from '@/types/content';

/** A phone's screen reader takes its default language from the system. */
export function setPageLanguage(_language: Language): void {}
