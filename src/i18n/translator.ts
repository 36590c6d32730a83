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

/** A `t` that looks each string up once, and after that only fills in its values. */
export function withStringCache(t: TFunction, { services, language }: i18n): TFunction {
  const templates = new Map<string, string>();
  return new Proxy(t, {
    apply(target, self, [key, values]: [string, { count?: number }?]) {
      // In the app's languages, every count from 2 up takes the same form.
      const count = values?.count && Math.min(values.count, 2);
      const id = count === undefined ? key : key + count;
      const template =
        templates.get(id) ??
        String(Reflect.apply(target, self, [key, { count, skipInterpolation: true }]));
      templates.set(id, template);
      return values ? services.interpolator.interpolate(template, values, language, {}) : template;
    },
  });
}
