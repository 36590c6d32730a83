import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { readBackup } from '#/application/formats/backup';
import { readDocument, writeDocument } from '#/application/formats/document';
import { SCHEMA_VERSION } from '#/application/formats/migrate';
import { EMPTY_STATE } from '#/application/records';
import { toIsoDay } from '#/application/rules/dates';
import { selectChallenge, selectFamily } from '#/application/selectors/family';
import { DOCUMENT_KEY } from '#/services/storage/store';
import { Family } from '../support/family';
import { memoryStorage } from '../support/memoryStorage';
import { openStore } from '../support/storedFamily';

const fixture = (name) =>
  readFileSync(new URL(`../fixtures/${name}.json`, import.meta.url), 'utf8');
const asBackup = (text) => readBackup({ size: 0, bytes: async () => Buffer.from(text) });

/** A frozen document with a change. It can be restored as a file too. */
function changed(version, change) {
  const json = JSON.parse(fixture(`document-v${version}`));
  change(json);
  return JSON.stringify(json);
}

const moveTo = (zone) => vi.stubEnv('TZ', zone);
beforeEach(() => void moveTo('Asia/Colombo'));
afterEach(() => vi.unstubAllEnvs());

/** The three results that versions 1 and 2 dated at 09:00 UTC, as the same instants in Colombo. */
const IN_COLOMBO = [
  '2026-03-02T14:30:04.000+05:30',
  '2026-05-16T14:30:07.000+05:30',
  '2026-07-30T14:30:10.000+05:30',
];

describe.each(Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1))(
  'version %d, frozen',
  (version) => {
    const { schemaVersion, settings, ...records } = JSON.parse(fixture(`document-v${version}`));
    if (version < 3) IN_COLOMBO.forEach((time, row) => (records.challenges[row].finishedAt = time));

    it('opens whole as a document, and is written in the current version', () => {
      const state = readDocument(fixture(`document-v${version}`)).value;
      expect([schemaVersion, state]).toEqual([version, { settings, records }]);
      expect(JSON.parse(writeDocument(state))).toEqual({
        schemaVersion: SCHEMA_VERSION,
        settings,
        ...records,
      });
    });

    it.each(['backup', 'document'])('restores whole from a file of its %s', async (kind) => {
      const backup = (await asBackup(fixture(`${kind}-v${version}`))).value;
      const { state } = new Family().do({ type: 'records/replace', ...backup });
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
    ['drops', 'it had no mark when it was finished', 1, 'active', 11, [history]],
    ['drops', 'it had none then, and has reached its goal since', 1, 'goal_reached', 11, []],
    ['keeps', 'a late paper was added', 1, 'active', 15, [history]],
    ['keeps', 'a mark was only corrected', 1, 'active', 15, []],
    ['keeps', 'it was finished at the time of its marks', 1, 'active', 12, []],
    ['keeps', 'it is finished again', 1, 'finished', 11, [history]],
    ['keeps', 'a parent chose it in version 2', 2, 'active', 11, [history]],
  ])('%s a reopened challenge’s date if %s', async (verb, _, version, status, second, marks) => {
    const text = changed(version, (json) => {
      Object.assign(json.challenges[3], { status, finishedAt: at(second) });
      json.challenges[5].finishedAt = at(40);
      json.markEntries.push(...marks);
    });
    const { challenges } = JSON.parse(text);
    if (verb === 'drops') delete challenges[3].finishedAt;
    const asInstant = (row) => ({ ...row, finishedAt: Date.parse(row.finishedAt) });
    expect((await read(text)).value.records.challenges.map(asInstant)).toEqual(
      challenges.map(asInstant),
    );
  });

  it.each([1, 2])('drops version %d’s date of one reopened with no marks', async (version) => {
    const text = changed(version, (json) => {
      json.challenges[3].finishedAt = at(15);
      json.markEntries = json.markEntries.filter((row) => row.challengeId !== 'Year-end test');
    });
    expect((await read(text)).value.records.challenges[3].finishedAt).toBeUndefined();
  });

  it.each([1, 2])('keeps version %d’s 1 December after a move to Toronto', async (version) => {
    // Half past one at night in Colombo, and still 30 November in UTC and in Toronto.
    const text = changed(
      version,
      (json) => (json.challenges[0].finishedAt = '2026-11-30T20:00:00Z'),
    );
    const { records } = (await read(text)).value;
    expect(records.challenges[0].finishedAt).toBe('2026-12-01T01:30:00.000+05:30');

    moveTo('America/Toronto');
    expect(toIsoDay(Date.parse(records.challenges[0].finishedAt))).toBe('2026-11-30');
    const moved = (await read(writeDocument({ ...EMPTY_STATE, records }))).value.records;
    expect(moved).toEqual(records);
    expect(toIsoDay(selectChallenge(moved, 'Term 3 test').summary.date)).toBe('2026-12-01');
  });

  it('takes the offset that the phone’s zone had on the result’s day', async () => {
    moveTo('America/Toronto');
    const [march, may] = (await read(fixture('document-v2'))).value.records.challenges;
    expect([march.finishedAt, may.finishedAt]).toEqual([
      '2026-03-02T04:00:04.000-05:00',
      '2026-05-16T05:00:07.000-04:00',
    ]);
  });

  it.each([
    ['30 February', '2026-02-30T09:00:00Z', '2026-03-02T14:30:00.000+05:30'],
    ['the calendar’s last hour', '9999-12-31T23:00:00Z', '9999-12-31T23:00:00Z'],
  ])('opens a result dated %s', async (_, before, after) => {
    const text = changed(1, (json) => (json.challenges[0].finishedAt = before));
    expect((await read(text)).value.records.challenges[0].finishedAt).toBe(after);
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

describe('what an earlier version accepted', () => {
  const accented = 'a'.padEnd(100_001, '\u0301');
  const tagged = `a${'\u{e0100}'.repeat(600)}`;

  it.each([
    ['100,000 accents', 'name', accented, accented.slice(0, 1000)],
    ['accents of two units', 'name', tagged, tagged.slice(0, 999)],
    ['a long invisible start', 'name', 'Nimal'.padStart(1001, '\u200d'), 'Nimal'],
    ['a name of only direction controls', 'name', '\u202e\u2066', '?'],
    ['30 February', 'createdAt', '2026-02-30T09:00:00Z', '2026-03-02T09:00:00.000Z'],
  ])('is repaired alike in storage and in a file: %s', async (_, field, value, repaired) => {
    const withValue = (text) =>
      changed(1, (json) => {
        json.exportedAt = '2026-10-14T09:00:00Z';
        json.children[0][field] = text;
        Object.assign(json.children[1], {
          name: '\u200dSanduni',
          createdAt: '2026-03-31T09:00:00+05:30',
        });
      });
    expect(readDocument(withValue(value))).toEqual(readDocument(withValue(repaired)));
    expect(readDocument(withValue(value)).value.records.children[0][field]).toBe(repaired);
    expect((await asBackup(withValue(value))).value.records).toEqual(
      readDocument(withValue(repaired)).value.records,
    );
  });
});

it('names the cause of damage that it cannot repair', () => {
  const text = changed(1, (json) => (json.children[0].name = null));
  expect(readDocument(text).error).toEqual({ cause: 'badName' });
});

describe('a setting that cannot be read', () => {
  const { settings, records } = readDocument(fixture('document-v3')).value;

  it.each([
    ['language', 'fr'],
    ['isPremium', 'yes'],
    ['premiumCheckedAt', 'Monday'],
    ['lastBackupAt', 7],
    ['backupPutOffAt', 'later'],
    ['childViewChildId', {}],
    ['childViewQuestion', { a: 1, b: 1 }],
    ['childViewMisses', -1],
    ['childViewMisses', 3],
    ['childViewLockUntil', []],
  ])('takes its default and costs nothing else: %s of %j', (name, damaged) => {
    for (const value of [damaged, null, undefined]) {
      expect(readDocument(changed(3, (json) => (json.settings[name] = value))).value).toEqual({
        records,
        settings: { ...settings, [name]: EMPTY_STATE.settings[name] },
      });
    }
  });

  it.each([undefined, null, 'none'])('costs no record when all settings are %j', (value) =>
    expect(readDocument(changed(3, (json) => (json.settings = value))).value).toEqual({
      records,
      settings: { isPremium: false, language: 'system', childViewMisses: 0 },
    }),
  );
});

it.each([1, 2])('stores version %d’s days as the app is left, with no save', async (version) => {
  const text = changed(version, (json) => (json.challenges[0].finishedAt = '2026-11-30T20:00:00Z'));
  const storage = memoryStorage({ [DOCUMENT_KEY]: text });
  const store = await openStore(storage);
  expect(storage.values.get(DOCUMENT_KEY)).toBe(text);
  await store.flush();

  moveTo('America/Toronto');
  const { records } = (await openStore(storage)).getSnapshot();
  expect(toIsoDay(selectChallenge(records, 'Term 3 test').summary.date)).toBe('2026-12-01');
});
