import { createInstance, type FormatterModule, type i18n } from 'i18next';
import type { Language } from '#/application/catalogue';
import { formatNumber } from './format';
import { en } from './locales/en';
import { si } from './locales/si';
import { ta } from './locales/ta';

/** Groups the thousands of every number that goes into a string. */
const numberFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: unknown) => (typeof value === 'number' ? formatNumber(value) : String(value)),
};

/** Functions, so that only the language in use is evaluated. */
const MESSAGES = { en: () => en, si: () => si, ta: () => ta };
const translators = new Map<Language, i18n>();

export function translatorFor(language: Language): i18n {
  const known = translators.get(language);
  if (known) return known;
  const translator = createInstance().use(numberFormatter);
  const resources = { [language]: { translation: MESSAGES[language]() } };
  void translator.init({
    lng: language,
    resources,
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  translators.set(language, translator);
  return translator;
}
