import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { readBackup, writeBackup } from '#/application/formats/backup';
import { readDocument } from '#/application/formats/document';
import { hasMoreObjectsThan, isLargerThan } from '#/application/formats/size';
import { isTimestamp } from '#/application/rules/dates';
import { readText } from '#/application/rules/text';
import { Family } from '../support/family';

const { text } = writeBackup(new Family().child('Nimal').state.records, new Date(0));
const read = (content) => readBackup({ size: 0, bytes: async () => Buffer.from(content) });
const causeOf = async (content) => (await read(content)).error?.cause;
const accented = (units) => 'a'.padEnd(units, '\u0301');

it('takes a name of 1,000 UTF-16 units and no more, and cuts a file’s longer one to that', async () => {
  expect(readText(accented(1000), 30).ok).toBe(true);
  expect(readText(accented(1001), 30).error).toEqual({ code: 'tooLong', max: 30 });
  for (const units of [1000, 1001, 100_001]) {
    const { value } = await read(text.replace('"name":"Nimal"', `"name":"${accented(units)}"`));
    expect(value.records.children[0].name).toBe(accented(1000));
  }
});

it('takes a file of 20 MB and no more, whatever size the picker reports', async () => {
  const full = Buffer.from(text.padEnd(20 * 1024 * 1024));
  expect((await readBackup({ size: full.length, bytes: async () => full })).ok).toBe(true);
  expect(await causeOf(`${full} `)).toBe('tooLarge');
  expect(readDocument(`${full} `).error.cause).toBe('tooLarge');
});

it('measures a text in bytes of UTF-8', () => {
  expect([5, 6].map((bytes) => isLargerThan('කක', bytes))).toEqual([true, false]);
  expect([1, 2].map((bytes) => isLargerThan('ab', bytes))).toEqual([true, false]);
});

describe.each([
  ['side by side', (count) => `[${'{},'.repeat(count - 1)}0]`],
  ['nested', (count) => '['.repeat(count) + ']'.repeat(count)],
])('lists and objects %s', (_, make) => {
  // The backup itself is an object, five lists and a child.
  const holding = (total) => `{"extra":${make(total - 7)},${text.slice(1)}`;

  it('are taken up to 500,000, and past that refused unparsed', async () => {
    expect(await causeOf(holding(500_000))).toBeUndefined();
    const parse = vi.spyOn(JSON, 'parse');
    const outcome = [await causeOf(holding(500_001)), parse.mock.calls.length];
    parse.mockRestore();
    expect(outcome).toEqual(['tooManyItems', 0]);
  });
});

it('counts no bracket inside a string, whatever is escaped there', () => {
  const tricky = fc.string({ unit: fc.constantFrom('[', '{', '"', '\\', 'a', '\n') });
  fc.assert(
    fc.property(fc.array(fc.dictionary(tricky, tricky)), (rows) => {
      const limits = [rows.length, rows.length + 1];
      expect(limits.map((limit) => hasMoreObjectsThan(JSON.stringify(rows), limit))).toEqual([
        true,
        false,
      ]);
    }),
    { seed: 4 },
  );
});

it('takes exactly the days that the calendar has', () => {
  const twoDigits = (index) => String(index + 1).padStart(2, '0');
  const monthLengths = (year) =>
    Array.from(
      { length: 12 },
      (_, month) =>
        Array.from(
          { length: 32 },
          (_, day) => `${year}-${twoDigits(month)}-${twoDigits(day)}T00:30:00+05:30`,
        ).filter(isTimestamp).length,
    );
  expect(monthLengths(2026)).toEqual([31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
  expect([2028, 2100, 2000].map((year) => monthLengths(year)[1])).toEqual([29, 28, 29]);
});

it.each([
  '2026-03-02',
  '2026-03-02T09:00:00',
  '2026-03-02T09:00:00 +05',
  '2026-03-02T25:00:00.000Z',
  '2026-13-02T09:00:00.000Z',
  '2026-03-00T09:00:00.000Z',
  ' 2026-03-02T09:00:00.000Z',
  '2026-03-02T09:00:00.000Z ',
])('refuses the time “%s”', (time) => expect(isTimestamp(time)).toBe(false));
