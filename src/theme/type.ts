import { StyleSheet, type TextStyle } from 'react-native';
import type { Language } from '#/application/catalogue';
import { colors } from './colors';
import type { Weight } from './fontFiles';
import { familyOf, TEXT_ZOOM } from './fonts';

export type Variant =
  | 'display'
  | 'figure'
  | 'title'
  | 'body'
  | 'label'
  | 'floating'
  | 'caption'
  | 'tag'
  | 'section'
  | 'tab';

type TypeStyle = TextStyle & { fontSize: number; lineHeight: number };

/** Sinhala and Tamil clip under a line height of about 1.4, and a name may be in either. */
const LINE_HEIGHT = 1.45;

/** Large type is legible already, and grows less with the text size setting. */
export const MAX_FONT_SCALE: Partial<Record<Variant, number>> = {
  display: 1.25,
  figure: 1.25,
  title: 1.6,
  // A toast or floating button would hide the content under it.
  floating: 1.4,
  tab: 1,
};

function stylesFor(language: Language): Record<Variant, TypeStyle> {
  const style = (size: number, weight: Weight, maxFontScale = Infinity): TypeStyle => {
    const fontSize = size * Math.min(TEXT_ZOOM, maxFontScale);
    return {
      fontFamily: familyOf(weight, language),
      fontSize,
      lineHeight: Math.ceil(fontSize * LINE_HEIGHT),
    };
  };
  // Tamil and Sinhala words run long, and a heading's word must fit on a line.
  const titleSize = language === 'en' ? 22 : 19;
  return StyleSheet.create({
    display: style(32, 700, MAX_FONT_SCALE.display),
    figure: style(28, 700, MAX_FONT_SCALE.figure),
    title: style(titleSize, 600, MAX_FONT_SCALE.title),
    body: style(16, 400),
    label: style(15, 600),
    floating: style(15, 600, MAX_FONT_SCALE.floating),
    caption: style(13, 500),
    tag: style(13, 600),
    section: {
      ...style(13, 600),
      textTransform: 'uppercase',
      letterSpacing: language === 'en' ? 0.6 : 0,
    },
    tab: style(11, 500, MAX_FONT_SCALE.tab),
  });
}

const made: Partial<Record<Language, Record<Variant, TypeStyle>>> = {};

export const typeStylesFor = (language: Language) => (made[language] ??= stylesFor(language));

/** The colours that text and icons may take. */
export const textColors = StyleSheet.create({
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  brown: { color: colors.brown },
  deepBrown: { color: colors.deepBrown },
  onBrown: { color: colors.onBrown },
  star: { color: colors.star },
  fieldBorder: { color: colors.fieldBorder },
  gold: { color: colors.gold },
  reached: { color: colors.reached },
  error: { color: colors.error },
});

export type TextColor = keyof typeof textColors;
