import { createInstance, type FormatterModule, type i18n, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from '#/application/catalogue';
import type { Settings } from '#/application/records';
import { formatNumber, isolateDirection } from './format';
import { en } from './locales/en';
import { si } from './locales/si';
import { ta } from './locales/ta';

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', si: 'සිංහල', ta: 'தமிழ்' };

/** The chosen language, or else the first of the phone's that the app has. */
export function languageFor(choice: Settings['language'], phoneCodes: (string | null)[]): Language {
  if (choice !== 'system') return choice;
  return phoneCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

/** Groups the thousands of every number that goes into a string, and isolates every text. */
const valueFormatter: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value: unknown) =>
    typeof value === 'number' ? formatNumber(value) : isolateDirection(String(value)),
};

/** Functions, so that only the language in use is evaluated. */
const MESSAGES = { en: () => en, si: () => si, ta: () => ta };
const translators = new Map<Language, i18n>();

export function translatorFor(language: Language): i18n {
  const known = translators.get(language);
  if (known) return known;
  const translator = createInstance().use(valueFormatter);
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

const MAX_CACHED_STRINGS = 2000;

/** A `t` that remembers its strings. */
export function withStringCache(t: TFunction): TFunction {
  const strings = new Map<string, unknown>();
  return new Proxy(t, {
    apply(target, self, [key, values]: [string, object?]) {
      const id = values ? key + JSON.stringify(values) : key;
      if (strings.size > MAX_CACHED_STRINGS) strings.clear();
      if (!strings.has(id)) strings.set(id, Reflect.apply(target, self, [key, values]));
      return strings.get(id);
    },
  });
}
