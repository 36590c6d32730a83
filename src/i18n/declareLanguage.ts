import type { Language } from '../application/catalogue';

/** A phone's screen reader tells the language from the script. */
export const declareLanguage: (language: Language) => void = () => undefined;
