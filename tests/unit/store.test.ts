import { describe, expect, it } from 'vitest';
import { readDocument, writeDocument } from '#/application/formats/document';
import { SCHEMA_VERSION } from '#/application/formats/migrate';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { EMPTY_STATE } from '#/application/records';
import { gateQuestion } from '#/application/rules/gate';
import { createStore, DOCUMENT_KEY } from '#/services/storage/store';
import { Family, showcase } from '../support/family';
import { countingIds, memoryStorage } from '../support/memoryStorage';

const saved = writeDocument(new Family().premium().child('Nimal').state);
const add = (name) => ({ type: 'child/save', id: name, name, avatarId: 'avatar-01' });
const replace = (records) => ({ type: 'records/replace', records });
const restoreKavi = replace(new Family().child('Kavi').state.records);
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
  ['newer', JSON.stringify({ ...JSON.parse(saved), schemaVersion: SCHEMA_VERSION + 1 })],
])('an unreadable value (%s)', (cause, text) => {
  it('shows no records, and nothing writes over it', async () => {
    const storage = memoryStorage({ [DOCUMENT_KEY]: text });
    const store = await open(storage);
    expect(store.getSnapshot()).toMatchObject({
      ...EMPTY_STATE,
      loadError: { cause },
      unreadableText: text,
    });
    for (const action of [
      add('Kavi'),
      { type: 'plan/record', active: true },
      { type: 'language/choose', language: 'si' },
    ]) {
      expect((await store.dispatch(action)).error.kind).toBe('unreadable');
    }
    expect([...storage.values.values()]).toEqual([text]);
  });

  it('is replaced with no hidden copy, and Undo puts it back as it was', async () => {
    const storage = memoryStorage({ [DOCUMENT_KEY]: text });
    const store = await open(storage);
    await store.dispatch(replace(EMPTY_STATE.records));
    expect([...storage.values.values()]).toEqual([writeDocument(EMPTY_STATE)]);
    expect(store.getSnapshot()).toEqual(EMPTY_STATE);

    await store.undo();
    expect([...storage.values.values()]).toEqual([text]);
    expect((await store.dispatch(add('Kavi'))).error.kind).toBe('unreadable');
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

it('does not replace records that were said to be unreadable, once they can be read', async () => {
  const storage = memoryStorage({ [DOCUMENT_KEY]: saved });
  storage.failing.add('get');
  const store = await open(storage);
  storage.failing.clear();
  expect((await store.dispatch(restoreKavi)).error.kind).toBe('readableAgain');
  expect([names(store.getSnapshot()), ...storage.values.values()]).toEqual([['Nimal'], saved]);
});

it('restores over a value that cannot be read at all, with nothing to undo', async () => {
  const storage = memoryStorage({ [DOCUMENT_KEY]: saved });
  storage.failing.add('get');
  const store = await open(storage);
  await store.dispatch(restoreKavi);
  expect([names(stored(storage)), store.canUndo()]).toEqual([['Kavi'], false]);
});

it.each([
  [{ [DOCUMENT_KEY]: saved }, ['Nimal']],
  [{}, []],
])('keeps showing the records when one read fails during a save (%#)', async (entries, before) => {
  const storage = { ...memoryStorage(entries), watch: () => undefined };
  const store = await open(storage);
  const shown = store.getSnapshot();
  storage.failing.add('get');
  expect((await store.dispatch(add('Kavi'))).error.kind).toBe('readFailed');
  expect(store.getSnapshot()).toBe(shown);
  expect(Object.fromEntries(storage.values)).toEqual(entries);
  storage.failing.clear();
  await store.dispatch(add('Kavi'));
  expect(names(stored(storage))).toEqual([...before, 'Kavi']);
});

describe.each(['set', 'get'])('the gate, when every %s fails', (call) => {
  async function inChildView() {
    const storage = { ...memoryStorage({ [DOCUMENT_KEY]: saved }), watch: () => undefined };
    const store = await open(storage);
    await store.dispatch({ type: 'childView/open', id: 'Nimal' });
    storage.failing.add(call);
    const answer = (offBy) => {
      const { a, b } = gateQuestion(store.getSnapshot().settings);
      return store.dispatch({ type: 'childView/answer', answer: String(a * b + offBy) });
    };
    return { storage, store, answer };
  }

  it('lets a right answer out, and stores that with the next save', async () => {
    const { storage, store, answer } = await inChildView();
    await answer(0);
    expect(store.getSnapshot().settings.childViewChildId).toBeUndefined();
    storage.failing.clear();
    await store.dispatch(add('Kavi'));
    expect(stored(storage).settings.childViewChildId).toBeUndefined();
  });

  it('locks after three misses, and unlocks', async () => {
    const { store, answer } = await inChildView();
    for (const offBy of [1, 2, 3]) await answer(offBy);
    expect((await answer(0)).error.kind).toBe('locked');
    await store.dispatch({ type: 'childView/unlock' });
    expect((await answer(0)).ok).toBe(true);
  });
});

describe('Undo', () => {
  // Past the free limits, with three children and four running challenges.
  const lapsed = writeDocument(
    showcase().premium().child('Third').challenge('Fourth').premium(false).state,
  );
  const deleteNimal = { type: 'child/delete', id: 'Nimal' };

  async function after(action) {
    const storage = { ...memoryStorage({ [DOCUMENT_KEY]: lapsed }), watch: () => undefined };
    const store = await open(storage);
    const { records } = stored(storage);
    await store.dispatch(action);
    return { storage, store, records };
  }

  it.each([deleteNimal, { type: 'challenge/delete', id: 'Year-end test' }, restoreKavi])(
    'takes back $type once, past the free limits, and keeps newer settings',
    async (action) => {
      const { storage, store, records } = await after(action);
      expect(stored(storage).records).not.toEqual(records);
      await store.dispatch({ type: 'language/choose', language: 'ta' });
      await store.undo();
      expect(stored(storage).records).toEqual(records);
      expect([stored(storage).settings.language, store.canUndo()]).toEqual(['ta', false]);
    },
  );

  it('ends when records next change, here or in another tab', async () => {
    for (const elsewhere of [false, true]) {
      const { storage, store } = await after(deleteNimal);
      await (elsewhere ? await open(storage) : store).dispatch({ ...add('Third'), name: 'Kavi' });
      expect((await store.undo()).error.kind).toBe('cannotUndo');
      expect(names(stored(storage))).toEqual(['Sanduni', 'Kavi']);
    }
  });

  it.each([
    ['set', 'writeFailed'],
    ['get', 'readFailed'],
  ])('can be tried again after a failed %s', async (call, kind) => {
    const { storage, store, records } = await after(deleteNimal);
    storage.failing.add(call);
    expect((await store.undo()).error.kind).toBe(kind);
    storage.failing.clear();
    await store.undo();
    expect(stored(storage).records).toEqual(records);
  });
});

describe('copies that version 1 kept aside', () => {
  const withCopies = () =>
    memoryStorage({
      [DOCUMENT_KEY]: saved,
      other: 'kept',
      'study-rewards-unreadable-1': '{"Nimal',
      'study-rewards-unreadable-2': '{"Kavi',
    });

  it('can still be read after a launch and an ordinary save', async () => {
    const store = await open(withCopies());
    await store.dispatch(add('Sanduni'));
    expect(await store.readOldCopies()).toBe('{"Nimal\n{"Kavi');
  });

  it.each([{ type: 'child/delete', id: 'Nimal' }, restoreKavi])(
    'make room before $type is written',
    async (action) => {
      const storage = withCopies();
      const set = (...args) =>
        storage.values.size > 2 ? Promise.reject(new Error('full')) : storage.set(...args);
      const store = await open({ ...storage, set });
      expect((await store.dispatch(action)).ok).toBe(true);
      expect([...storage.values.keys()]).toEqual([DOCUMENT_KEY, 'other']);
    },
  );

  it('do not stop a restore when they cannot be removed', async () => {
    const storage = withCopies();
    storage.failing.add('remove');
    await (await open(storage)).dispatch(restoreKavi);
    expect(names(stored(storage))).toEqual(['Kavi']);
  });
});
