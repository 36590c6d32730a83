import { expect, it } from 'vitest';
import { formatDate } from '#/i18n/formatDates';
import { en } from '#/i18n/locales/en';
import { si } from '#/i18n/locales/si';
import { ta } from '#/i18n/locales/ta';
import { languageFor, translatorFor } from '#/i18n/translator';

const flatten = (messages, path = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const placeholders = (messages) =>
  Object.fromEntries(
    flatten(messages).map(([key, text]) => [key, [...new Set(text.match(/\{\{\w+\}\}/g))].sort()]),
  );

it.each([
  ['Sinhala', si],
  ['Tamil', ta],
])('%s has every placeholder and month', (_, messages) => {
  expect(placeholders(messages)).toEqual(placeholders(en));
  expect(messages.common.months.split(',')).toHaveLength(12);
});

it('keeps the count in every singular, since Sinhala counts 0 as one', () => {
  expect(
    flatten(en).filter(([key, text]) => key.endsWith('_one') && !text.includes('{{count}}')),
  ).toEqual([]);
});

it.each(['{{count}}', '$t(common.save)', '<b>', '$&', '__proto__'])(
  'shows the name %s as it is',
  (name) => {
    expect(translatorFor('en').t('family.needs', { name, count: 1 })).toBe(
      `${name} needs 1 more point`,
    );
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
  expect(formatDate(translatorFor('si').t, new Date(2027, 0, 6).getTime())).toContain('ජනවාරි');
});
