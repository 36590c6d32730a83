import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { oldDataFileName, readBackup, writeBackup } from '#/application/formats/backup';
import { SCHEMA_VERSION } from '#/application/formats/migrate';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { countMarksNotIn } from '#/application/selectors/backup';
import { selectFamily } from '#/application/selectors/family';
import { formatLoadError } from '#/i18n/format';
import { en } from '#/i18n/locales/en';
import { translatorFor } from '#/i18n/translator';
import { Family, showcase } from '../support/family';

const original = showcase().marks('Year-end test', { Maths: 41 });
const { text } = writeBackup(original.state.records, new Date(original.now));

const read = (content) => readBackup({ size: 0, bytes: async () => Buffer.from(content) });
const changed = (change) => {
  const json = JSON.parse(text);
  change(json);
  return JSON.stringify(json);
};
const restore = async (content, phone = new Family()) =>
  phone.do({ type: 'records/replace', records: (await read(content)).value.records });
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
  expect(oldDataFileName(new Date(2027, 0, 6))).toBe('study-rewards-old-data-2027-01-06.json');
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
    [
      'with an unknown field beside a missing optional one',
      changed((json) => (json.rewards[0].note = 'x')),
    ],
    ['with spaces around a name', changed((json) => (json.children[0].name = ' Nimal '))],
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

it.each([true, false])(
  'keeps the phone’s own settings (Premium: %s), whatever a file says',
  async (premium) => {
    const phone = new Family()
      .premium(premium)
      .do({ type: 'language/choose', language: 'si' })
      .do({ type: 'backup/record' });
    const before = structuredClone(phone.state.settings);
    expect(before.lastBackupAt).toBe(new Date(phone.now).toISOString());
    const settings = {
      isPremium: !premium,
      premiumCheckedAt: '2026-03-02T09:00:00Z',
      language: 'ta',
      childViewMisses: 2,
      childViewLockUntil: '2099-01-01T00:00:00Z',
    };
    const file = changed((json) => Object.assign(json, settings, { settings }));
    expect(await read(file)).toEqual(await read(text));
    expect((await restore(file, phone)).state.settings).toEqual(before);
  },
);

describe('marks on the phone that are not in the backup', () => {
  const lost = (change) =>
    countMarksNotIn(showcase().state.records, change(showcase()).state.records);
  const mark = (family, marks) => family.marks('Year-end test', marks);

  it('are those entered or corrected since, each subject once', () => {
    expect(lost((family) => family)).toBe(0);
    expect(lost((family) => mark(mark(family, { History: 30, Maths: 45 }), { Maths: 46 }))).toBe(2);
    expect(countMarksNotIn(new Family().state.records, showcase().state.records)).toBe(22);
  });

  it('leave out a mark that was changed back, and one that a newer backup has corrected', () => {
    expect(lost((family) => mark(mark(family, { Maths: 45 }), { Maths: 40 }))).toBe(0);
    expect(countMarksNotIn(original.state.records, showcase().state.records)).toBe(0);
  });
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
  const withValue = (list, field, value) => changed((json) => (json[list][0][field] = value));

  it.each([
    ['an empty file', '', 'notJson'],
    ['a file cut short', text.slice(0, -20), 'notJson'],
    ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0xff), 'unreadable'],
    ['other JSON', '{"name":"x"}', 'notOurs'],
    ['null', 'null', 'notOurs'],
    ['version 0', changed((json) => (json.schemaVersion = 0)), 'notOurs'],
    ['a newer version', changed((json) => (json.schemaVersion = SCHEMA_VERSION + 1)), 'newer'],
    ['a missing list', changed((json) => delete json.rewards), 'badValue'],
    ['a missing date', changed((json) => delete json.exportedAt), 'badDate'],
    ['a repeated id', changed((json) => json.children.push(json.children[0])), 'duplicateId'],
    ['a repeated subject', changed((json) => json.subjects.push(json.subjects[0])), 'duplicateId'],
    ['a missing child', changed((json) => json.children.pop()), 'orphan'],
    ['a stray subject', changed((json) => (json.subjects.at(-1).challengeId = 'x')), 'orphan'],
    [
      'a challenge without subjects',
      changed((json) => json.challenges.push({ ...json.challenges[0], id: 'x' })),
      'noSubjects',
    ],
  ])('%s', async (_, content, cause) => expect((await read(content)).error).toEqual({ cause }));

  it.each([
    ['children', 'id', ['', 7], 'badValue'],
    ['children', 'name', ['x'.repeat(31), ' ', 7], 'badName'],
    ['children', 'createdAt', ['Monday', '2026-02-30T09:00:00.000Z', null], 'badDate'],
    ['challenges', 'title', ['x'.repeat(41)], 'badName'],
    ['challenges', 'goalPoint', [0, 100_001, 1.5], 'badValue'],
    ['challenges', 'finishedAt', ['', 0], 'badDate'],
    ['subjects', 'maxMark', ['40', 0, 1001], 'badMark'],
    ['subjects', 'order', [0.5, '1'], 'badValue'],
    ['rewards', 'icon', [''], 'badName'],
    ['rewards', 'givenAt', [true], 'badDate'],
    ['rewards', 'challengeId', ['x'], 'orphan'],
    ['markEntries', 'mark', [1.25, -0.1, 1000.1, '5', null], 'badMark'],
    ['markEntries', 'mark', [50.1, 1000], 'markAboveMax'],
    ['markEntries', 'challengeId', ['Home jobs', 'x'], 'orphan'],
    ['markEntries', 'subjectId', ['x'], 'orphan'],
  ])('%s with a %s of %j', async (list, field, values, cause) => {
    for (const value of values)
      expect((await read(withValue(list, field, value))).error).toEqual({ cause });
  });

  it('no value at the edge of its range', async () => {
    for (const [list, field, value] of [
      ['challenges', 'goalPoint', 1],
      ['challenges', 'goalPoint', 100_000],
      ['subjects', 'maxMark', 1000],
      ['markEntries', 'mark', 0],
      ['markEntries', 'mark', 50],
    ]) {
      expect((await read(withValue(list, field, value))).value.records[list][0][field]).toBe(value);
    }
  });

  it('in a parent’s words, with no path', async () => {
    const { error } = await read(withValue('markEntries', 'mark', 'eighty'));
    expect(formatLoadError(translatorFor('en').t, error)).toBe(
      'A mark in it is missing or not allowed.',
    );
  });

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
