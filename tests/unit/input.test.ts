import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDocument, writeDocument } from '#/application/formats/document';
import { GOAL_POINT_RANGE, MAX_MARK_RANGE } from '#/application/ranges';
import { readMark, readWhole } from '#/application/rules/numbers';
import { readText } from '#/application/rules/text';
import { isolateDirection, joinWithDots } from '#/i18n/format';
import { en } from '#/i18n/locales/en';
import { translatorFor, withStringCache } from '#/i18n/translator';
import { Family } from '../support/family';

const outcome = (read) => (read.ok ? read.value : read.error.code);

describe('a mark', () => {
  it.each([
    ['37.5', 37.5],
    ['37,5', 37.5],
    [' 40 ', 40],
    ['040', 40],
    ['40.', 40],
    ['.5', 0.5],
    ['0', 0],
    ['37.50', 37.5],
    ['50', 50],
    ['', undefined],
    ['  ', undefined],
    ['37.55', 'decimals'],
    ['1.000', 'decimals'],
    ['-5', 'negative'],
    ['− .5', 'negative'],
    ['40-50', 'notANumber'],
    ['got 40', 'notANumber'],
    ['1e2', 'notANumber'],
    ['40%', 'notANumber'],
    ['.', 'notANumber'],
    ['4 0', 'notANumber'],
    ['40/50', 'fraction'],
    ['1,000', 'grouped'],
    ['50.1', 'aboveMax'],
    ['ab', 'absent'],
    ['-', 'absent'],
  ])('"%s" out of 50 gives %s', (typed, expected) =>
    expect(outcome(readMark(typed, 50))).toBe(expected),
  );

  it('refuses 1,000 even where 1000 would fit', () => {
    expect(outcome(readMark('1,000', 1000))).toBe('grouped');
  });
});

describe('a Goal Point or max mark', () => {
  it.each([
    ['1000', 1000],
    ['1,000', 1000],
    ['1 000', 1000],
    ['1\u00a0000', 1000],
    ['1,00,000', 100_000],
    ['1 00 000', 100_000],
    ['100,000', 100_000],
    [' 75 ', 75],
    ['0', 'outOfRange'],
    ['-3', 'outOfRange'],
    ['100001', 'outOfRange'],
    ['1,000,000', 'outOfRange'],
    ['10,00,000', 'outOfRange'],
    ['1,00,00,000', 'outOfRange'],
    ['1,0000', 'notWhole'],
    ['1234,000', 'notWhole'],
    ['1,5', 'notWhole'],
    ['7.5', 'notWhole'],
    ['1.000', 'notWhole'],
    ['0,500', 'notWhole'],
    ['1e3', 'notANumber'],
    ['', 'required'],
  ])('"%s" gives %s', (typed, expected) =>
    expect(outcome(readWhole(typed, GOAL_POINT_RANGE))).toBe(expected),
  );

  it('names the range that it misses', () => {
    expect(readWhole('1001', MAX_MARK_RANGE).error).toEqual({
      code: 'outOfRange',
      min: 1,
      max: 1000,
    });
  });
});

describe('a name', () => {
  it.each(['දිසානායක මුදියන්සේලාගේ ප්‍රියංකා කුමාරි', 'Ice-cream 👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦'.repeat(30), 'x'.repeat(30)])(
    '%s is trimmed and stays whole',
    (name) => expect(outcome(readText(` ${name} `, 30))).toBe(name),
  );

  it.each([
    ['', 'required'],
    [' \u200d ', 'required'],
    ['x'.repeat(31), 'tooLong'],
    ['👨‍👩‍👧‍👦'.repeat(31), 'tooLong'],
  ])('"%s" is %s', (name, code) => expect(outcome(readText(name, 30))).toBe(code));
});

describe('a name never turns the figures beside it around', () => {
  it.each(['202e', '202b', '200f', '061c', '2067', '2069'])(
    'as a pasted U+%s is dropped',
    (hex) => {
      const control = String.fromCharCode(parseInt(hex, 16));
      expect(outcome(readText(`${control} Ni${control}mal ${control}`, 30))).toBe('Nimal');
      expect(outcome(readText(`${control}\u200b\u3164\u2800${control}`, 30))).toBe('required');
    },
  );

  it.each([
    ['is cleaned', 'Nimal\u202e', 'Nimal'],
    ['costs no record if nothing else is in it', '\u202e', '?'],
  ])('as a stored one with U+202E %s', (_, stored, name) => {
    const { state } = new Family().child('Nimal');
    state.records.children[0].name = stored;
    expect(readDocument(writeDocument(state)).value.records.children).toMatchObject([{ name }]);
  });

  it.each(['فاطمة', 'שרה'])('as %s is fenced in, on a line that starts left to right', (name) => {
    const fenced = `\u200e\u2068${name}\u2069`;
    const english = translatorFor('en');
    expect(joinWithDots(name, '63%')).toBe(`${fenced} · 63%`);
    for (const t of [english.t, withStringCache(english.t, english)])
      expect(t('detail.lastTime', { title: name, value: 63 })).toBe(`${fenced}: 63%`);
  });

  it('and one in the app’s own scripts needs no fence', () => {
    const names = ['Nimal', 'ප්‍රියංකා', 'கவிதா', '🍦'];
    expect(names.map(isolateDirection)).toEqual(names);
  });
});

it('any text gives a legal number or a refusal that has a message', () => {
  const numberLike = fc.string({
    unit: fc.constantFrom(...'0123456789.,-+/e ٣෧\u00a0\n'),
    maxLength: 9,
  });
  fc.assert(
    fc.property(fc.oneof(numberLike, fc.string({ unit: 'binary' })), (typed) => {
      const [mark, whole] = [readMark(typed, 200), readWhole(typed, GOAL_POINT_RANGE)];
      if (!mark.ok) expect(en.fieldError).toHaveProperty(mark.error.code);
      else if (mark.value === undefined) expect(typed.trim()).toBe('');
      else {
        expect(mark.value).toBe(Number(typed.replace(',', '.')));
        expect(mark.value).toBeLessThanOrEqual(200);
      }
      if (!whole.ok) expect(en.fieldError).toHaveProperty(whole.error.code);
      else
        expect(Number.isInteger(whole.value) && whole.value >= 1 && whole.value <= 100_000).toBe(
          true,
        );
    }),
    { seed: 11, numRuns: 5000 },
  );
});
