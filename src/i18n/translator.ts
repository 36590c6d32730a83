import { createInstance } from 'i18next';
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

export function createTranslator(language: Language) {
  const i18n = createInstance().use(plainTextFormat);
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, si: { translation: si }, ta: { translation: ta } },
    initAsync: false,
  });
  return i18n;
}
