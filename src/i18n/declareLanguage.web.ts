import type { Language } from '../application/catalogue';

/** Tells the browser's screen reader which language the page is in. */
export function declareLanguage(language: Language) {
  document.documentElement.lang = language;
}
