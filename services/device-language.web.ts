/** expo-localization would also load the browser's number formats, which slows start-up. */
export function deviceLanguageCode(): string | null {
  return navigator.language.split('-')[0] ?? null;
}
