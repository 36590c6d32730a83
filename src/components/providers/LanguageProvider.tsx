import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LanguageContext } from '#/hooks/useLanguage';
import { useStore } from '#/hooks/useStore';
import { declareLanguage, useDeviceLanguages } from '#/i18n/deviceLanguage';
import { languageFor } from '#/i18n/languages';
import { translatorFor } from '#/i18n/translator';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const choice = useStore(({ settings }) => settings.language);
  const language = languageFor(choice, useDeviceLanguages());
  useEffect(() => declareLanguage(language), [language]);
  return (
    <I18nextProvider i18n={translatorFor(language)}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
