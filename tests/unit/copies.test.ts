// What else on the phone may hold a child: cached backups, and documents that version 1 kept aside.
import { describe, expect, it } from 'vitest';
import { DOCUMENT_KEY } from '#/services/storage/store';
import { term } from '../support/family';
import {
  addChild,
  deleteNimal,
  launch,
  names,
  restoreKavi,
  startAfresh,
  storageOf,
  stored,
} from '../support/storedFamily';

async function withCopies(document) {
  const storage = storageOf(term());
  if (document) storage.values.set(DOCUMENT_KEY, document);
  storage.values
    .set('other', 'kept')
    .set('study-rewards-unreadable-2', '{"Kavi')
    .set('study-rewards-unreadable-1', '{"Nimal');
  return { storage, ...(await launch(storage)) };
}

async function expectAllCopies({ readOldCopies, cached }) {
  expect([await readOldCopies(), ...cached]).toEqual(['{"Nimal\n{"Kavi', 'offered', 'picked']);
}

it('stay through a launch, an ordinary save and a deleted challenge', async () => {
  const phone = await withCopies();
  await phone.store.dispatch(addChild('Sanduni'));
  await phone.store.dispatch({ type: 'challenge/delete', id: 'Term 1' });
  await expectAllCopies(phone);
});

describe.each([deleteNimal, restoreKavi])('$type', (action) => {
  it('removes them, and nothing else', async () => {
    const { storage, store, cached } = await withCopies();
    await store.dispatch(action);
    expect([...storage.values.keys(), ...cached]).toEqual([DOCUMENT_KEY, 'other']);
  });

  it('keeps them if its write fails', async () => {
    const phone = await withCopies();
    phone.storage.failing.add('set');
    expect((await phone.store.dispatch(action)).error.kind).toBe('writeFailed');
    await expectAllCopies(phone);
  });

  it('is not stopped by one that cannot be removed', async () => {
    const { storage, store, cached } = await withCopies();
    storage.failing.add('remove');
    expect([(await store.dispatch(action)).ok, cached.size]).toEqual([true, 0]);
    expect(names(stored(storage))).not.toContain('Nimal');
  });
});

it('a fresh start leaves the old data that was just shared, which may still be on its way', async () => {
  const { store, cached, readOldCopies } = await withCopies('{"cut sh');
  await store.dispatch(startAfresh);
  expect([await readOldCopies(), ...cached]).toEqual(['', 'offered']);
});

it('spares the backup that was saved just before a restore, but not before a child is deleted', async () => {
  const { store, cached } = await withCopies();
  const { records } = store.getSnapshot();
  await store.dispatch({ type: 'backup/record' });
  await store.dispatch({ type: 'records/replace', records, exportedAt: new Date().toISOString() });
  expect([...cached]).toEqual(['offered']);
  await store.dispatch({ type: 'child/delete', id: 'Nimal' });
  expect([...cached]).toEqual([]);
});
