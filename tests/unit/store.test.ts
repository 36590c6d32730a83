import { describe, expect, it } from 'vitest';
import { readDocument, writeDocument } from '#/application/formats/document';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { EMPTY_STATE } from '#/application/records';
import { createStore, DOCUMENT_KEY } from '#/services/storage/store';
import { Family } from '../support/family';
import { countingIds, memoryStorage } from '../support/memoryStorage';

const saved = writeDocument(new Family().premium().child('Nimal').state);
const add = (name) => ({ type: 'child/save', id: name, name, avatarId: 'avatar-01' });
const names = ({ records }) => records.children.map((child) => child.name);
const stored = (storage) => readDocument(storage.values.get(DOCUMENT_KEY)).value;

async function open(storage) {
  const store = createStore(storage, countingIds);
  await store.load();
  return store;
}

it('writes nothing on a fresh install, and loads before an early save', async () => {
  const fresh = memoryStorage();
  await open(fresh);
  expect(fresh.values.size).toBe(0);

  const storage = memoryStorage({ [DOCUMENT_KEY]: saved });
  await createStore(storage, countingIds).dispatch(add('Sanduni'));
  expect(names(stored(storage))).toEqual(['Nimal', 'Sanduni']);
});

it('stores two quick saves in order, and shows each only once it is stored', async () => {
  const storage = memoryStorage();
  const writes = [];
  const store = await open({
    ...storage,
    set: (...args) => new Promise((done) => writes.push(() => done(storage.set(...args)))),
  });
  const saves = [store.dispatch(add('Nimal')), store.dispatch(add('Sanduni'))];
  for (const shown of [[], ['Nimal']]) {
    await expect.poll(() => writes.length).toBe(1);
    expect(names(store.getSnapshot())).toEqual(shown);
    writes.pop()();
  }
  await Promise.all(saves);
  expect(names(stored(storage))).toEqual(['Nimal', 'Sanduni']);
});

it('reports a failed write, still shows what is stored, and saves later', async () => {
  const storage = memoryStorage({ [DOCUMENT_KEY]: saved });
  const store = await open(storage);
  storage.failing.add('set');
  expect((await store.dispatch(add('Sanduni'))).error.kind).toBe('writeFailed');
  expect(names(store.getSnapshot())).toEqual(['Nimal']);
  storage.failing.clear();
  await store.dispatch(add('Kavi'));
  expect(names(stored(storage))).toEqual(['Nimal', 'Kavi']);
});

it('refuses a document past the size limit', async () => {
  const storage = memoryStorage({ [DOCUMENT_KEY]: saved });
  const result = await (
    await open(storage)
  ).dispatch({ ...add('Sanduni'), id: 'ක'.repeat(MAX_FILE_BYTES / 3) });
  expect([result.error.kind, storage.values.get(DOCUMENT_KEY)]).toEqual(['tooLarge', saved]);
});

it('builds on another tab’s save, even one that it was not told of', async () => {
  const storage = { ...memoryStorage(), watch: () => undefined };
  const [first, second] = [await open(storage), await open(storage)];
  await first.dispatch(add('Nimal'));
  await second.dispatch(add('Sanduni'));
  expect(names(stored(storage))).toEqual(['Nimal', 'Sanduni']);
});

describe.each([
  ['notJson', saved.slice(0, 50)],
  ['badValue', saved.replace('"children":[', '"children":[7,')],
  ['newer', saved.replace('"schemaVersion":1', '"schemaVersion":2')],
])('an unreadable value (%s)', (cause, text) => {
  it('shows no records, and nothing writes over it', async () => {
    const storage = memoryStorage({ [DOCUMENT_KEY]: text });
    const store = await open(storage);
    expect(store.getSnapshot()).toMatchObject({ ...EMPTY_STATE, loadError: { cause } });
    for (const action of [
      add('Kavi'),
      { type: 'plan/record', active: true },
      { type: 'language/choose', language: 'si' },
    ]) {
      expect((await store.dispatch(action)).error.kind).toBe('unreadable');
    }
    expect([...storage.values.values()]).toEqual([text]);
  });

  it('is kept aside before a fresh start, which waits for that', async () => {
    const storage = memoryStorage({ [DOCUMENT_KEY]: text });
    const full = await open({
      ...storage,
      set: async (key, value) =>
        key === DOCUMENT_KEY ? storage.set(key, value) : Promise.reject(new Error('full')),
    });
    expect((await full.replaceRecords(EMPTY_STATE.records)).ok).toBe(false);
    expect([...storage.values.values()]).toEqual([text]);

    await (await open(storage)).replaceRecords(EMPTY_STATE.records);
    expect([...storage.values.values()]).toEqual([writeDocument(EMPTY_STATE), text]);
  });
});

it('does not take the null after a failed read for a fresh install', async () => {
  const reads = [() => Promise.reject(new Error('locked')), async () => null, async () => saved];
  const store = await open({ ...memoryStorage(), get: () => reads.shift()() });
  await store.load();
  expect(store.getSnapshot().loadError).toEqual({ cause: 'unreadable' });
  await store.load();
  expect([store.getSnapshot().loadError, names(store.getSnapshot())]).toEqual([
    undefined,
    ['Nimal'],
  ]);
});

it('keeps aside a value whose first read failed but which can be read by the time of a restore', async () => {
  const storage = memoryStorage({ [DOCUMENT_KEY]: saved });
  storage.failing.add('get');
  const store = await open(storage);
  storage.failing.clear();
  await store.replaceRecords(new Family().child('Kavi').state.records);
  expect(names(stored(storage))).toEqual(['Kavi']);
  expect([...storage.values.values()]).toContain(saved);
});
