import { createContext, use } from 'react';
import type { Language } from '#/application/catalogue';

export const LanguageContext = createContext<Language>('en');

export const useLanguage = () => use(LanguageContext);
