import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { describe, expect, it, vi } from 'vitest';
import { readBackup, writeBackup } from '#/application/formats/backup';
import { readDocument } from '#/application/formats/document';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { selectFamily } from '#/application/selectors/family';
import { en } from '#/i18n/locales/en';
import { Family, showcase } from '../support/family';

const original = showcase().marks('Year-end test', { Maths: 41 });
const { text } = writeBackup(original.state.records, new Date(original.now));

const read = (content) => readBackup({ size: 0, bytes: async () => Buffer.from(content) });
const changed = (change) => {
  const json = JSON.parse(text);
  change(json);
  return JSON.stringify(json);
};
const restore = async (content) =>
  new Family().do({ type: 'records/replace', records: (await read(content)).value.records });
const shown = (family) =>
  selectFamily(family.state.records).map(({ child, challenges }) => [
    child,
    challenges.map(({ challenge, lines, rewards }) => [challenge, lines, rewards]),
  ]);

it('holds the five lists and no settings, under a dated name', () => {
  expect(Object.keys(JSON.parse(text))).toEqual([
    'schemaVersion',
    'exportedAt',
    'children',
    'challenges',
    'subjects',
    'rewards',
    'markEntries',
  ]);
  expect(writeBackup(original.state.records, new Date(2027, 0, 6, 0, 30)).name).toBe(
    'study-rewards-2027-01-06.json',
  );
});

describe('restores the same', () => {
  const reversed = (_, value) => {
    if (Array.isArray(value)) return [...value].reverse();
    return value && typeof value === 'object'
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  };

  it.each([
    ['as saved', text],
    ['with a byte-order mark', `\ufeff${text}`],
    ['indented, with CRLF', JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
    ['with keys and rows in another order', JSON.stringify(JSON.parse(text), reversed)],
    ['with unknown fields', changed((json) => (json.note = json.children[0].note = 'x'))],
    [
      'with null for optional fields',
      changed((json) => json.rewards.forEach((row) => (row.unlockedAt ??= null))),
    ],
    ['with wrong points', changed((json) => json.markEntries.forEach((row) => (row.points = 3)))],
    ['with a wrong status', changed((json) => (json.challenges[3].status = 'goal_reached'))],
    ['with a wrong unlock', changed((json) => (json.rewards[3].unlockedAt = json.exportedAt))],
    [
      'with a superseded mark above the max',
      changed(
        (json) =>
          (json.markEntries.find((row) => row.subjectId === 'Year-end test/Maths').mark = 99),
      ),
    ],
  ])('%s', async (_, content) => expect(shown(await restore(content))).toEqual(shown(original)));
});

it('gives an unknown avatar the default one', async () => {
  expect(
    (await restore(changed((json) => (json.children[1].avatarId = 'dragon')))).profile('Sanduni')
      .child.avatarId,
  ).toBe('avatar-01');
});

it('takes no premium, language or lock from a file', async () => {
  const settings = {
    isPremium: true,
    premiumCheckedAt: '2026-03-02T09:00:00Z',
    language: 'ta',
    childViewLockUntil: '2099-01-01T00:00:00Z',
  };
  expect(
    (await restore(changed((json) => Object.assign(json, settings, { settings })))).state.settings,
  ).toEqual(new Family().state.settings);
});

it('treats an id such as __proto__ as any other', async () => {
  const family = await restore(
    text.replaceAll('"Nimal"', '"__proto__"').replaceAll('"Home jobs"', '"constructor"'),
  );
  expect([family.profile('__proto__').xp, family.summary('constructor').total]).toEqual([
    original.profile('Nimal').xp,
    30,
  ]);
});

describe('refuses', () => {
  it.each([
    ['an empty file', '', 'notJson'],
    ['a file cut short', text.slice(0, -20), 'notJson'],
    ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0xff), 'unreadable'],
    ['other JSON', '{"name":"x"}', 'notOurs'],
    ['null', 'null', 'notOurs'],
    ['a newer version', '{"schemaVersion":2}', 'newer'],
    ['a missing list', changed((json) => delete json.rewards), 'badValue', 'rewards'],
    ['a missing date', changed((json) => delete json.exportedAt), 'badValue', 'exportedAt'],
    [
      'a number as text',
      changed((json) => (json.subjects[2].maxMark = '40')),
      'badValue',
      'subjects.2.maxMark',
    ],
    [
      'a goal of 0',
      changed((json) => (json.challenges[0].goalPoint = 0)),
      'badValue',
      'challenges.0.goalPoint',
    ],
    [
      'two decimals',
      changed((json) => (json.markEntries[0].mark = 1.25)),
      'badValue',
      'markEntries.0.mark',
    ],
    [
      'a long name',
      changed((json) => (json.children[0].name = 'x'.repeat(31))),
      'badValue',
      'children.0.name',
    ],
    [
      'a bad date',
      changed((json) => (json.children[0].createdAt = 'Monday')),
      'badValue',
      'children.0.createdAt',
    ],
    [
      'a repeated id',
      changed((json) => json.children.push(json.children[0])),
      'duplicateId',
      'children.2',
    ],
    ['a missing child', changed((json) => json.children.pop()), 'orphan', 'challenges.4'],
    [
      'a stray reward',
      changed((json) => (json.rewards[1].challengeId = 'x')),
      'orphan',
      'rewards.1',
    ],
    [
      'a mark under the wrong challenge',
      changed((json) => (json.markEntries[0].challengeId = 'Home jobs')),
      'orphan',
      'markEntries.0',
    ],
    [
      'a latest mark above its max',
      changed((json) => (json.markEntries[0].mark = 51)),
      'markAboveMax',
      'markEntries.0',
    ],
    [
      'a challenge without subjects',
      changed((json) => json.challenges.push({ ...json.challenges[0], id: 'x' })),
      'noSubjects',
      'challenges.6',
    ],
    ['text past the size limit', ' '.repeat(MAX_FILE_BYTES) + text, 'tooLarge'],
  ])('%s', async (_, content, cause, where) =>
    expect((await read(content)).error).toEqual({ cause, where }),
  );

  it('a file past the size limit without reading it', async () => {
    const bytes = vi.fn();
    expect((await readBackup({ size: MAX_FILE_BYTES + 1, bytes })).error.cause).toBe('tooLarge');
    expect(bytes).not.toHaveBeenCalled();
  });
});

it('any damage gives records that can be stored, or a named refusal', async () => {
  const lists = ['children', 'challenges', 'subjects', 'rewards', 'markEntries'];
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('__proto__', 'Nimal', 'draft', 'finished', 0, 1, 1000, undefined),
  );
  const oneValue = fc
    .tuple(fc.constantFrom(...lists), fc.nat(), fc.nat(), odd)
    .map(([list, row, key, value]) =>
      changed((json) => {
        const record = json[list][row % json[list].length];
        record[Object.keys(record)[key % Object.keys(record).length]] = value;
      }),
    );
  const spliced = fc
    .tuple(fc.nat(text.length), fc.nat(30), fc.string())
    .map(([at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut));

  await fc.assert(
    fc.asyncProperty(fc.oneof(oneValue, spliced, fc.json(), fc.uint8Array()), async (content) => {
      const result = await read(content);
      if (!result.ok) return void expect(en.loadError).toHaveProperty(result.error.cause);
      const { records } = (await restore(content)).state;
      expect((await read(writeBackup(records, new Date()).text)).value.records).toEqual(records);
      expect(selectFamily(records).every(({ xp }) => Number.isInteger(xp))).toBe(true);
    }),
    { seed: 20, numRuns: 2000 },
  );
});

describe('version 1, frozen', () => {
  const fixture = (name) => readFileSync(new URL(`../fixtures/${name}`, import.meta.url), 'utf8');
  const { schemaVersion, settings, ...records } = JSON.parse(fixture('document-v1.json'));

  it('opens whole as a document', () => {
    expect(schemaVersion).toBe(1);
    expect(readDocument(fixture('document-v1.json')).value).toEqual({ settings, records });
  });

  it('opens whole as a backup', async () => {
    const family = await restore(fixture('backup-v1.json'));
    expect(family.state.records).toEqual(records);
    expect(selectFamily(family.state.records).map(({ child, xp }) => [child.name, xp])).toEqual([
      ['Nimal', 1241],
      ['Sanduni', 185],
      ['ප්‍රියංකා', 58],
    ]);
  });
});
