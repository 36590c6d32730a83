import { describe, expect, it } from 'vitest';
import { formatDate } from '#/i18n/formatDates';
import { en } from '#/i18n/locales/en';
import { si } from '#/i18n/locales/si';
import { ta } from '#/i18n/locales/ta';
import { languageFor, translatorFor, withStringCache } from '#/i18n/translator';
import { baseKey, flatten } from '../support/strings';

/** The `t` that the screens get. */
const shipped = (language) => withStringCache(translatorFor(language).t, translatorFor(language));

const placeholders = (messages) =>
  Object.fromEntries(
    flatten(messages).map(([key, text]) => [key, [...new Set(text.match(/\{\{\w+\}\}/g))].sort()]),
  );

it.each([
  ['Sinhala', si],
  ['Tamil', ta],
])('%s has every placeholder, month and weekday', (_, messages) => {
  expect(placeholders(messages)).toEqual(placeholders(en));
  expect(messages.common.months.split(',')).toHaveLength(12);
  expect(messages.days.weekdays.split(',')).toHaveLength(7);
});

it('keeps the count in every singular, since Sinhala counts 0 as one', () => {
  expect(
    flatten(en).filter(([key, text]) => key.endsWith('_one') && !text.includes('{{count}}')),
  ).toEqual([]);
});

describe.each(['en', 'si', 'ta'])('in %s', (language) => {
  it('every remembered string reads as i18next gives it, whatever came before', () => {
    const t = shipped(language);
    for (const [key, names] of Object.entries(placeholders(en))) {
      for (const number of [1200, 1, 0, 2, 21]) {
        const values = Object.fromEntries(names.map((name) => [name.slice(2, -2), number]));
        const text = t(baseKey(key), names.length > 0 ? values : undefined);
        expect(text).toBe(translatorFor(language).t(baseKey(key), values));
        expect(text).not.toMatch(/\{\{|undefined/);
      }
    }
  });
});

it('picks the plural and groups the thousands', () => {
  const t = shipped('en');
  expect([1200, 1, 0].map((count) => t('common.points', { count }))).toEqual([
    '1,200 points',
    '1 point',
    '0 points',
  ]);
});

it('fences in a name that is written from right to left', () => {
  expect(shipped('en')('family.needs', { name: 'فاطمة', count: 63 })).toBe(
    '\u200e\u2068فاطمة\u2069 needs 63 more points',
  );
});

it.each(['{{count}}', '$t(common.save)', '<b>', '$&', '__proto__'])(
  'shows the name %s as it is',
  (name) => {
    expect(shipped('en')('family.needs', { name, count: 1 })).toBe(`${name} needs 1 more point`);
  },
);

it('follows the phone unless a language is chosen', () => {
  expect([
    languageFor('system', ['de', 'ta', 'si']),
    languageFor('system', ['de', null]),
    languageFor('si', ['ta']),
  ]).toEqual(['ta', 'en', 'si']);
});

it('writes Sinhala dates with Gregorian months', () => {
  expect(formatDate(shipped('si'), new Date(2027, 0, 6).getTime())).toContain('ජනවාරි');
});
