import { use } from 'react';
import { I18nContext } from 'react-i18next';

/** The translating function. Each language has its own instance, so there is nothing to subscribe to. */
export const useWords = () => use(I18nContext).i18n.t;
