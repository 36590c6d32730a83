import * as harfbuzz from 'harfbuzzjs';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { KNOWN_SUBJECTS } from '#/application/subjectCatalogue';
import { en } from '#/i18n/locales/en';
import { si } from '#/i18n/locales/si';
import { ta } from '#/i18n/locales/ta';
import { LANGUAGE_NAMES } from '#/i18n/translator';
import { flatten } from '../support/strings';

const FONTS = new URL('../../assets/fonts/', import.meta.url);
const MISSING_GLYPH = 0;
const DOTTED_CIRCLE = 0x25cc;

/** Lays the text out as Android does. A vowel sign with no letter to hold it gets a dotted circle. */
function isDrawnWhole(font, text) {
  const buffer = new harfbuzz.Buffer();
  buffer.addText(text);
  buffer.guessSegmentProperties();
  harfbuzz.shape(font, buffer);
  const flaws = [MISSING_GLYPH, font.nominalGlyph(DOTTED_CIRCLE)];
  return !buffer.getGlyphInfos().some(({ codepoint: glyph }) => flaws.includes(glyph));
}

describe.each([
  ['en', en, 'Latin', 'Inter'],
  ['si', si, 'Sinhala', 'NotoSansSinhala'],
  ['ta', ta, 'Tamil', 'NotoSansTamil'],
])('every %s string', (language, messages, script, family) => {
  const subjects = Object.entries(KNOWN_SUBJECTS).map(([key, names]) => [key, names[language]]);
  const strings = [...flatten(messages), ...subjects, ['language', LANGUAGE_NAMES[language]]];

  it('holds no other script than its own and Latin', () => {
    const foreign = new RegExp(`[^\\p{sc=${script}}\\p{sc=Latin}\\p{sc=Common}\\u200d]`, 'u');
    expect(strings.filter(([, text]) => foreign.test(text))).toEqual([]);
  });

  it(`is drawn whole by each weight of ${family}`, () => {
    const files = readdirSync(FONTS).filter((name) => name.startsWith(family));
    expect(files.length).toBeGreaterThan(1);
    for (const file of files) {
      const blob = new harfbuzz.Blob(readFileSync(new URL(file, FONTS)));
      const font = new harfbuzz.Font(new harfbuzz.Face(blob));
      // The rules of a script apply to a run of it, so Latin words are laid out apart.
      const isFlawed = (text) => text.split(/([a-z]+)/i).some((run) => !isDrawnWhole(font, run));
      expect(
        strings.filter(([, text]) => isFlawed(text)),
        file,
      ).toEqual([]);
    }
  });
});
