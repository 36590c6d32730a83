import { LANGUAGES, type Language } from '#/application/catalogue';
import type { Settings } from '#/application/records';

/** Each language under its own name, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', si: 'සිංහල', ta: 'தமிழ்' };

/** The chosen language, or else the first of the phone's that the app has. */
export function languageFor(choice: Settings['language'], phoneCodes: (string | null)[]): Language {
  if (choice !== 'system') return choice;
  return phoneCodes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}
