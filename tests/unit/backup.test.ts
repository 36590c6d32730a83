import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { oldDataFileName, readBackup, writeBackup } from '#/application/formats/backup';
import { SCHEMA_VERSION } from '#/application/formats/migrate';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { countLostByRestore } from '#/application/selectors/backup';
import { selectFamily } from '#/application/selectors/family';
import { formatLoadError } from '#/i18n/format';
import { en } from '#/i18n/locales/en';
import { translatorFor } from '#/i18n/translator';
import { Family, showcase } from '../support/family';

const original = showcase().marks('Year-end test', { Maths: 41 });
const { text } = writeBackup(original.state.records, new Date(original.now));
const exportedAt = new Date(original.now).toISOString();

const read = (content) => readBackup({ size: 0, bytes: async () => Buffer.from(content) });
const changed = (change) => {
  const json = JSON.parse(text);
  change(json);
  return JSON.stringify(json);
};
const restore = async (content, phone = new Family()) =>
  phone.do({ type: 'records/replace', ...(await read(content)).value });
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
    ['with U+202E in a name', changed((json) => (json.children[0].name = 'Ni\u202emal'))],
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
      .later(365)
      .premium(premium)
      .do({ type: 'language/choose', language: 'si' });
    const before = structuredClone(phone.state.settings);
    const settings = {
      isPremium: !premium,
      premiumCheckedAt: '2026-03-02T09:00:00Z',
      language: 'ta',
      childViewMisses: 2,
      childViewLockUntil: '2099-01-01T00:00:00Z',
    };
    const file = changed((json) => Object.assign(json, settings, { settings }));
    expect(await read(file)).toEqual(await read(text));
    expect((await restore(file, phone)).state.settings).toEqual({
      ...before,
      lastBackupAt: exportedAt,
    });
  },
);

it('counts a restored file as a backup of its date, or of now if that is in the future', async () => {
  const dateOn = async (phone) => (await restore(text, phone)).state.settings.lastBackupAt;
  const later = new Family().later(365).do({ type: 'backup/record' });
  expect(later.state.settings.lastBackupAt).toBe(new Date(later.now).toISOString());
  expect(await dateOn(later)).toBe(exportedAt);
  const earlier = new Family();
  expect(await dateOn(earlier)).toBe(new Date(earlier.now).toISOString());
});

describe('a restore would lose', () => {
  const lost = (phone, backup = showcase()) =>
    countLostByRestore(backup.state.records, phone.state.records);
  const marked = (...saves) =>
    saves.reduce((family, marks) => family.marks('Year-end test', marks), showcase());
  const given = () => showcase().give('Scholarship mock/Paint set');
  const NOTHING = { marks: 0, ticks: 0 };

  it('the marks entered or corrected since, each subject once', () => {
    expect(lost(showcase())).toEqual(NOTHING);
    expect(lost(marked({ History: 30, Maths: 45 }, { Maths: 46 }))).toEqual({ marks: 2, ticks: 0 });
    expect(lost(showcase(), new Family()).marks).toBe(22);
  });

  it('no mark that was changed back, and none that a newer backup has corrected', () => {
    expect(lost(marked({ Maths: 45 }, { Maths: 40 }))).toEqual(NOTHING);
    expect(lost(showcase(), original)).toEqual(NOTHING);
  });

  it('the Given ticks that only the phone has', () => {
    expect(lost(given().give('Term 1 test/Story book'), given())).toEqual({ marks: 0, ticks: 1 });
    expect(lost(showcase(), given())).toEqual(NOTHING);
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
    ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0xff), 'notUtf8'],
    ['other JSON', '{"name":"x"}', 'notOurs'],
    ['null', 'null', 'notOurs'],
    ['version 0', changed((json) => (json.schemaVersion = 0)), 'notOurs'],
    ['a newer version', changed((json) => (json.schemaVersion = SCHEMA_VERSION + 1)), 'newer'],
    ['a missing list', changed((json) => delete json.rewards), 'badValue'],
    ['a date that is none', changed((json) => (json.exportedAt = 'Monday')), 'badDate'],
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
    ['children', 'createdAt', ['Monday', '2026-13-02T09:00:00.000Z', null], 'badDate'],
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

  it.each([
    ['little-endian', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['big-endian', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ])('%s UTF-16, and names the encoding', async (_, bytes) =>
    expect(formatLoadError(translatorFor('en').t, (await read(bytes)).error)).toContain('UTF-16'),
  );

  it('a file that cannot be read, without blaming its encoding', async () => {
    const bytes = () => Promise.reject(new Error('no permission'));
    expect((await readBackup({ size: 9, bytes })).error.cause).toBe('unreadable');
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
