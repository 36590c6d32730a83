import { loadAsync } from 'expo-font';
import type { Language } from '#/application/catalogue';
import { familiesFor, INDIC_FONTS, LATIN_FONTS, type Weight } from './fontFiles';

/** A phone draws any other script in its system fonts. */
export const familyOf = (weight: Weight, language: Language) => familiesFor(weight)[language];

/** The phone applies its text size setting by itself. */
export const TEXT_ZOOM = 1;

/** Resolves when text can be drawn. */
export const prepareFonts = () => loadAsync({ ...LATIN_FONTS, ...INDIC_FONTS });
