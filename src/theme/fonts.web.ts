import { Asset } from 'expo-asset';
import { familiesFor, INDIC_FONTS, LATIN_FONTS, type Weight } from './fontFiles';

/** A browser may have no Sinhala or Tamil font, so the bundled ones are in every stack. */
export const familyOf = (weight: Weight) =>
  [...Object.values(familiesFor(weight)), 'sans-serif'].join(', ');

/** The browser's text size setting, which it does not apply to sizes in pixels. */
export const TEXT_ZOOM = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

function declare(fonts: Record<string, number>): FontFace[] {
  const faces = Object.entries(fonts).map(
    ([family, file]) => new FontFace(family, `url("${Asset.fromModule(file).uri}")`),
  );
  faces.forEach((face) => document.fonts.add(face));
  return faces;
}

/** Resolves when Latin text can be drawn. The browser fetches the other fonts as it needs them. */
export function prepareFonts() {
  declare(INDIC_FONTS);
  return Promise.all(declare(LATIN_FONTS).map((face) => face.load()));
}
