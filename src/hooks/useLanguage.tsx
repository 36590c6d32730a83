import { useLocales } from 'expo-localization';
import type { TFunction } from 'i18next';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Language } from '#/application/catalogue';
import { languageFor, translatorFor, withStringCache } from '#/i18n/translator';
import { useRequiredContext, useStore } from './useStore';

const LanguageContext = createContext<Language>('en');
const TranslateContext = createContext<TFunction | undefined>(undefined);

/** Calls `useTranslation` for the whole app, as a call in every component slows each screen. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const choice = useStore(({ settings }) => settings.language);
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  const language = languageFor(choice, deviceLanguages);
  const i18n = translatorFor(language);
  const { t } = useTranslation(undefined, { i18n });

  useEffect(() => {
    // A browser's screen reader must be told the language. A phone's tells it from the script.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <LanguageContext value={language}>
      <TranslateContext value={withStringCache(t, i18n)}>{children}</TranslateContext>
    </LanguageContext>
  );
}

export const useLanguage = () => use(LanguageContext);

/** i18next's `t` for the language in use. */
export const useT = () => useRequiredContext(TranslateContext);
