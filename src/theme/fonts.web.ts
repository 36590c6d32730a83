import { loadAsync } from 'expo-font';
import { familiesFor, INDIC_FONTS, LATIN_FONTS, type Weight } from './fontFiles';

/** A browser may have no Sinhala or Tamil font, so the bundled ones are in every stack. */
export const familyOf = (weight: Weight) =>
  [...Object.values(familiesFor(weight)), 'sans-serif'].join(', ');

/** The browser's text size setting, which it does not apply to sizes in pixels. */
export const TEXT_ZOOM = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** Resolves at once: a browser redraws text as each font arrives. */
export async function prepareFonts() {
  void loadAsync({ ...LATIN_FONTS, ...INDIC_FONTS });
}
