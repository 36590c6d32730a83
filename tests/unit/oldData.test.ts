// "Save old data as a file" writes stored documents, which Restore must take if their records are sound.
import { expect, it } from 'vitest';
import { readBackup } from '#/application/formats/backup';
import { writeDocument } from '#/application/formats/document';
import { Family, term } from '../support/family';
import { memoryStorage } from '../support/memoryStorage';
import { launch, names } from '../support/storedFamily';

const read = (text) => readBackup({ size: 0, bytes: async () => Buffer.from(text) });
const documentOf = (name) => writeDocument(new Family().child(name).state);
const CUT_SHORT = documentOf('Third').slice(0, -9);

/** The file that Settings makes of the copies that version 1 kept aside, given oldest first. */
async function fileOf(copies) {
  const entries = copies.map((text, index) => [`study-rewards-unreadable-${index}`, text]);
  return (await launch(memoryStorage(Object.fromEntries(entries)))).readOldCopies();
}

it('restores a stored document, dated by its newest mark and without its settings', async () => {
  const family = term().later(3).marks('Term 1', { Maths: 40 });
  const exportedAt = new Date(family.now).toISOString();
  const { state } = family.later(3).do({ type: 'childView/open', id: 'Nimal' });
  expect((await read(writeDocument(state))).value).toEqual({ records: state.records, exportedAt });
});

it.each([
  ['one copy', [documentOf('Nimal')], 'Nimal'],
  ['the newest of two', [documentOf('Nimal'), documentOf('Kavi')], 'Kavi'],
  ['the sound one among damaged ones', [CUT_SHORT, documentOf('Nimal'), CUT_SHORT], 'Nimal'],
])('restores %s', async (_, copies, name) =>
  expect(names((await read(await fileOf(copies))).value)).toEqual([name]),
);

it('refuses a file in which no copy is sound, and names a single one’s damage', async () => {
  const nameless = documentOf('Nimal').replace('"name":"Nimal"', '"name":""');
  expect((await read(await fileOf([nameless]))).error).toEqual({ cause: 'badName' });
  expect((await read(await fileOf([nameless, CUT_SHORT]))).error).toEqual({ cause: 'notJson' });
});
