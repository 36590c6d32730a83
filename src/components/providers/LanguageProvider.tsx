import { useLocales } from 'expo-localization';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { LanguageContext } from '#/hooks/useLanguage';
import { useStore } from '#/hooks/useStore';
import { languageFor } from '#/i18n/languages';
import { translatorFor } from '#/i18n/translator';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const choice = useStore(({ settings }) => settings.language);
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  const language = languageFor(choice, deviceLanguages);

  useEffect(() => {
    // A browser's screen reader must be told the language. A phone's tells it from the script.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <I18nextProvider i18n={translatorFor(language)}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
