import type { Language } from '#/application/catalogue';

/** Asks the browser itself, as expo-localization would first load number and calendar data. */
export const useDeviceLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

/** Tells the browser's screen reader which language the page is in. */
export function declareLanguage(language: Language) {
  document.documentElement.lang = language;
}
