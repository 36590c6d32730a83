import { useLocales } from 'expo-localization';
import type { Language } from '#/application/catalogue';

/** The codes of the device's languages, the most wanted first. */
export const useDeviceLanguages = () => useLocales().map((locale) => locale.languageCode);

/** A phone's screen reader tells the language from the script. */
export const declareLanguage: (language: Language) => void = () => undefined;
