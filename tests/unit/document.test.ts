import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { readBackup } from '#/application/formats/backup';
import { readDocument, writeDocument } from '#/application/formats/document';
import { SCHEMA_VERSION } from '#/application/formats/migrate';
import { EMPTY_STATE } from '#/application/records';
import { selectFamily } from '#/application/selectors/family';
import { Family } from '../support/family';

const fixture = (name) =>
  readFileSync(new URL(`../fixtures/${name}.json`, import.meta.url), 'utf8');
const asBackup = (text) => readBackup({ size: 0, bytes: async () => Buffer.from(text) });

/** A frozen document with a change, which also passes for a backup. */
function changed(version, change) {
  const json = {
    exportedAt: '2026-10-14T09:00:00Z',
    ...JSON.parse(fixture(`document-v${version}`)),
  };
  change(json);
  return JSON.stringify(json);
}

describe.each(Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1))(
  'version %d, frozen',
  (version) => {
    const { schemaVersion, settings, ...records } = JSON.parse(fixture(`document-v${version}`));

    it('opens whole as a document, and is written in the current version', () => {
      const state = readDocument(fixture(`document-v${version}`)).value;
      expect([schemaVersion, state]).toEqual([version, { settings, records }]);
      expect(JSON.parse(writeDocument(state))).toEqual({
        schemaVersion: SCHEMA_VERSION,
        settings,
        ...records,
      });
    });

    it('opens whole as a backup', async () => {
      const backup = (await asBackup(fixture(`backup-v${version}`))).value;
      const { state } = new Family().do({ type: 'records/replace', records: backup.records });
      expect(state.records).toEqual(records);
      expect(selectFamily(state.records).map(({ child, xp }) => [child.name, xp])).toEqual([
        ['Nimal', 1241],
        ['Sanduni', 185],
        ['ප්‍රියංකා', 58],
      ]);
      expect(state.records.rewards.filter((reward) => reward.givenAt)).toHaveLength(
        version === 1 ? 0 : 2,
      );
    });
  },
);

describe.each([
  ['document', readDocument],
  ['backup', asBackup],
])('migrating a %s', (_, read) => {
  // Its four subjects were first marked at 09:00:12, and Maths was corrected at 09:00:19.
  const at = (second) => `2026-10-13T09:00:${second}.000Z`;
  const history = {
    id: 'new',
    challengeId: 'Year-end test',
    subjectId: 'Year-end test/History',
    mark: 1,
    points: 2,
    enteredAt: at(30),
  };

  it.each([
    ['drops', 'a subject got its first mark later', 1, 'active', 15, [history]],
    ['drops', 'it has reached its goal since', 1, 'goal_reached', 11, []],
    ['keeps', 'a mark was only corrected', 1, 'active', 15, []],
    ['keeps', 'it was finished at the time of the mark', 1, 'active', 30, [history]],
    ['keeps', 'it is finished again', 1, 'finished', 15, [history]],
    ['keeps', 'a parent chose it in version 2', 2, 'active', 15, [history]],
  ])('%s a reopened challenge’s date if %s', async (verb, _, version, status, second, marks) => {
    const text = changed(version, (json) => {
      Object.assign(json.challenges[3], { status, finishedAt: at(second) });
      json.challenges[5].finishedAt = at(40);
      json.markEntries.push(...marks);
    });
    const { challenges } = JSON.parse(text);
    if (verb === 'drops') delete challenges[3].finishedAt;
    expect((await read(text)).value.records.challenges).toEqual(challenges);
  });

  it.each([
    ['challenges', 7],
    ['challenges', [null]],
    ['markEntries', undefined],
    ['markEntries', [null, 7]],
  ])('leaves %s of %j for validation to refuse', async (list, rows) => {
    const text = changed(1, (json) => {
      json.challenges[3].finishedAt = at(15);
      json[list] = rows;
    });
    expect((await read(text)).error).toEqual({ cause: 'badValue' });
  });
});

describe('what version 1 accepted', () => {
  const accented = 'a'.padEnd(100_001, '\u0301');
  const tagged = `a${'\u{e0100}'.repeat(600)}`;

  it.each([
    ['100,000 accents', 'name', accented, accented.slice(0, 1000), 'badName'],
    ['accents of two units', 'name', tagged, tagged.slice(0, 999), 'badName'],
    ['a long invisible start', 'name', 'Nimal'.padStart(1001, '\u200d'), 'Nimal', 'badName'],
    ['30 February', 'createdAt', '2026-02-30T09:00:00Z', '2026-03-02T09:00:00.000Z', 'badDate'],
  ])('opens from storage, but not from a file: %s', async (_, field, value, repaired, cause) => {
    const withValue = (text) =>
      changed(1, (json) => {
        json.children[0][field] = text;
        Object.assign(json.children[1], {
          name: '\u200dSanduni',
          createdAt: '2026-03-31T09:00:00+05:30',
        });
      });
    expect(readDocument(withValue(value))).toEqual(readDocument(withValue(repaired)));
    expect(readDocument(withValue(value)).value.records.children[0][field]).toBe(repaired);
    expect((await asBackup(withValue(value))).error).toEqual({ cause });
  });
});

it('names the cause of damage that it cannot repair', () => {
  const text = changed(1, (json) => (json.children[0].name = null));
  expect(readDocument(text).error).toEqual({ cause: 'badName' });
});

describe('a setting that cannot be read', () => {
  const { settings, records } = readDocument(fixture('document-v2')).value;

  it.each([
    ['language', 'fr'],
    ['isPremium', 'yes'],
    ['premiumCheckedAt', 'Monday'],
    ['lastBackupAt', 7],
    ['childViewChildId', {}],
    ['childViewQuestion', { a: 1, b: 1 }],
    ['childViewMisses', -1],
    ['childViewMisses', 3],
    ['childViewLockUntil', []],
  ])('takes its default and costs nothing else: %s of %j', (name, damaged) => {
    for (const value of [damaged, null, undefined]) {
      expect(readDocument(changed(2, (json) => (json.settings[name] = value))).value).toEqual({
        records,
        settings: { ...settings, [name]: EMPTY_STATE.settings[name] },
      });
    }
  });

  it.each([undefined, null, 'none'])('costs no record when all settings are %j', (value) =>
    expect(readDocument(changed(2, (json) => (json.settings = value))).value).toEqual({
      records,
      settings: { isPremium: false, language: 'system', childViewMisses: 0 },
    }),
  );
});
