import { createInstance, type i18n } from 'i18next';
import type { Language } from '../application/catalogue';
import { en } from './locales/en';
import { si } from './locales/si';
import { ta } from './locales/ta';

/**
 * Fills placeholders in one pass. i18next's own interpolation searches the text again after each
 * value, and so would rewrite a name that holds `{{count}}`.
 */
const plainTextFormat = {
  type: 'i18nFormat',
  parse: (message: string, values: Record<string, unknown>) =>
    message.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name])),
} as const;

/** Functions, so that only the language in use is evaluated. */
const MESSAGES = { en: () => en, si: () => si, ta: () => ta };
const translators = new Map<Language, i18n>();

export function translatorFor(language: Language): i18n {
  const known = translators.get(language);
  if (known) return known;
  const translator = createInstance().use(plainTextFormat);
  const resources = { [language]: { translation: MESSAGES[language]() } };
  void translator.init({ lng: language, resources, initAsync: false });
  translators.set(language, translator);
  return translator;
}
