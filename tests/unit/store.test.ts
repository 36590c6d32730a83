import { describe, expect, it, vi } from 'vitest';
import { writeDocument } from '#/application/formats/document';
import { SCHEMA_VERSION } from '#/application/formats/migrate';
import { MAX_FILE_BYTES } from '#/application/ranges';
import { EMPTY_STATE } from '#/application/records';
import { createStore, DOCUMENT_KEY } from '#/services/storage/store';
import { Family, term } from '../support/family';
import { countingIds, memoryStorage } from '../support/memoryStorage';
import {
  addChild,
  answerGate,
  deleteNimal,
  names,
  openStore,
  restoreKavi,
  sharedWithTabs,
  startAfresh,
  stored,
} from '../support/storedFamily';

const saved = writeDocument(new Family().premium().child('Nimal').state);
const holding = (text) => memoryStorage({ [DOCUMENT_KEY]: text });
const openNimal = { type: 'childView/open', id: 'Nimal' };
const choose = (language) => ({ type: 'language/choose', language });

it('writes nothing on a fresh install, and loads before an early save', async () => {
  const fresh = memoryStorage();
  await (await openStore(fresh)).flush();
  expect(fresh.values.size).toBe(0);

  const storage = holding(saved);
  await createStore(storage, countingIds).dispatch(addChild('Sanduni'));
  expect(names(stored(storage))).toEqual(['Nimal', 'Sanduni']);
});

it('stores two quick saves in order, and shows each only once it is stored', async () => {
  const storage = memoryStorage();
  const writes = [];
  const store = await openStore({
    ...storage,
    set: (...args) => new Promise((done) => writes.push(() => done(storage.set(...args)))),
  });
  const saves = [store.dispatch(addChild('Nimal')), store.dispatch(addChild('Sanduni'))];
  for (const shown of [[], ['Nimal']]) {
    await expect.poll(() => writes.length).toBe(1);
    expect(names(store.getSnapshot())).toEqual(shown);
    writes.pop()();
  }
  await Promise.all(saves);
  expect(names(stored(storage))).toEqual(['Nimal', 'Sanduni']);
});

it('reports a failed write, still shows what is stored, and saves later', async () => {
  const storage = holding(saved);
  const store = await openStore(storage);
  const onSaved = vi.fn(() => names(store.getSnapshot()));
  storage.failing.add('set');
  expect((await store.dispatch(addChild('Sanduni'), onSaved)).error.kind).toBe('writeFailed');
  expect(names(store.getSnapshot())).toEqual(['Nimal']);
  storage.failing.clear();
  await store.dispatch(addChild('Kavi'), onSaved);
  expect(names(stored(storage))).toEqual(['Nimal', 'Kavi']);
  expect(onSaved.mock.results.map(({ value }) => value)).toEqual([['Nimal', 'Kavi']]);
});

it('tells a full browser from a full phone', async () => {
  const set = () => Promise.reject(new DOMException('over quota', 'QuotaExceededError'));
  const store = await openStore({ ...holding(saved), set });
  expect((await store.dispatch(addChild('Kavi'))).error.kind).toBe('browserFull');
});

it('refuses a document past the size limit', async () => {
  const storage = holding(saved);
  const store = await openStore(storage);
  const result = await store.dispatch({ ...addChild('Kavi'), id: 'ක'.repeat(MAX_FILE_BYTES / 3) });
  expect([result.error.kind, storage.values.get(DOCUMENT_KEY)]).toEqual(['tooLarge', saved]);
});

it('builds on another tab’s save, even one that it was not told of', async () => {
  const storage = sharedWithTabs(memoryStorage());
  const [first, second] = [await openStore(storage), await openStore(storage)];
  await first.dispatch(addChild('Nimal'));
  await second.dispatch(addChild('Sanduni'));
  expect(names(stored(storage))).toEqual(['Nimal', 'Sanduni']);
});

it('does not lose another tab’s save to settings that are written late', async () => {
  const storage = sharedWithTabs(holding(saved));
  const [first, second] = [await openStore(storage), await openStore(storage)];
  await first.dispatch({ type: 'plan/record', active: true });
  await second.dispatch(addChild('Sanduni'));
  await first.flush();
  expect(names(stored(storage))).toEqual(['Nimal', 'Sanduni']);
});

describe.each([
  ['notJson', saved.slice(0, 50)],
  ['badValue', saved.replace('"children":[', '"children":[7,')],
  ['newer', JSON.stringify({ ...JSON.parse(saved), schemaVersion: SCHEMA_VERSION + 1 })],
])('an unreadable value (%s)', (cause, text) => {
  it('shows no records, and nothing writes over it', async () => {
    const set = vi.fn();
    const store = await openStore({ ...holding(text), set });
    const { isPremium } = store.getSnapshot().settings;
    for (const action of [
      addChild('Kavi'),
      { type: 'plan/record', active: !isPremium },
      { type: 'backup/putOff' },
    ]) {
      expect((await store.dispatch(action)).error.kind).toBe('unreadable');
    }
    await store.dispatch({ type: 'plan/record', active: isPremium });
    await store.dispatch(choose('si'));
    await store.flush();
    expect(set).not.toHaveBeenCalled();
    expect(store.getSnapshot()).toMatchObject({
      records: EMPTY_STATE.records,
      loadError: { cause },
      unreadableText: text,
    });
  });

  it('lets the language change, which outlasts Try again and is stored by a fresh start', async () => {
    const storage = holding(text);
    const store = await openStore(storage);
    expect((await store.dispatch(choose('ta'))).ok).toBe(true);
    await store.load();
    expect(store.getSnapshot().settings.language).toBe('ta');
    await store.dispatch(startAfresh);
    expect(stored(storage).settings.language).toBe('ta');
  });

  it('is replaced with no hidden copy, and Undo puts it back as it was', async () => {
    const storage = holding(text);
    const store = await openStore(storage);
    const afresh = { records: EMPTY_STATE.records, settings: store.getSnapshot().settings };
    await store.dispatch(startAfresh);
    expect([...storage.values.values()]).toEqual([writeDocument(afresh)]);
    expect(store.getSnapshot()).toEqual(afresh);

    await store.undo();
    expect([...storage.values.values()]).toEqual([text]);
    expect((await store.dispatch(addChild('Kavi'))).error.kind).toBe('unreadable');
  });
});

describe('one bad mark in a Sinhala member’s document', () => {
  const { state } = term().marks('Term 1', { Maths: 40 }).do(choose('si')).do(openNimal);
  const damaged = writeDocument(state).replace('"mark":40', '"mark":"forty"');
  const theirs = { language: 'si', isPremium: true };

  it('leaves the app Sinhala and Premium, also after a fresh start', async () => {
    const storage = holding(damaged);
    const store = await openStore(storage);
    expect(store.getSnapshot()).toMatchObject({
      loadError: { cause: 'badMark' },
      settings: theirs,
    });
    await store.dispatch(startAfresh);
    expect(stored(storage).settings).toMatchObject(theirs);
  });

  it('does not put the parent who restores into the Child View that was open', async () => {
    const store = await openStore(holding(damaged));
    await store.dispatch({ ...restoreKavi, records: state.records });
    const snapshot = store.getSnapshot();
    expect([names(snapshot), snapshot.settings.childViewChildId]).toEqual([['Nimal'], undefined]);
  });
});

describe('a value that cannot be read at all', () => {
  async function afterFailedRead() {
    const storage = holding(saved);
    storage.failing.add('get');
    return { storage, store: await openStore(storage) };
  }

  it('is not taken for a fresh install when the next read gives null', async () => {
    const reads = [() => Promise.reject(new Error('locked')), async () => null, async () => saved];
    const store = createStore(
      { ...memoryStorage(), get: async (key) => (key === DOCUMENT_KEY ? reads.shift()() : null) },
      countingIds,
    );
    await store.load();
    await store.load();
    expect(store.getSnapshot().loadError).toEqual({ cause: 'unreadable' });
    await store.load();
    const snapshot = store.getSnapshot();
    expect([snapshot.loadError, names(snapshot)]).toEqual([undefined, ['Nimal']]);
  });

  it('lets the language change, and keeps the records when they open after all', async () => {
    const { storage, store } = await afterFailedRead();
    await store.dispatch(choose('si'));
    await store.load();
    expect(store.getSnapshot().settings.language).toBe('si');
    storage.failing.clear();
    await store.flush();
    expect([...storage.values.values()]).toEqual([saved]);
  });

  it('is not replaced once it can be read', async () => {
    const { storage, store } = await afterFailedRead();
    storage.failing.clear();
    expect((await store.dispatch(restoreKavi)).error.kind).toBe('readableAgain');
    expect([names(store.getSnapshot()), ...storage.values.values()]).toEqual([['Nimal'], saved]);
  });

  it('is restored over, with nothing to undo', async () => {
    const { storage, store } = await afterFailedRead();
    await store.dispatch(restoreKavi);
    expect([names(stored(storage)), store.canUndo()]).toEqual([['Kavi'], false]);
  });
});

it.each([
  [{ [DOCUMENT_KEY]: saved }, ['Nimal']],
  [{}, []],
])('keeps showing the records when one read fails during a save (%#)', async (entries, before) => {
  const storage = sharedWithTabs(memoryStorage(entries));
  const store = await openStore(storage);
  const shown = store.getSnapshot();
  storage.failing.add('get');
  expect((await store.dispatch(addChild('Kavi'))).error.kind).toBe('readFailed');
  expect(store.getSnapshot()).toBe(shown);
  expect(Object.fromEntries(storage.values)).toEqual(entries);
  storage.failing.clear();
  await store.dispatch(addChild('Kavi'));
  expect(names(stored(storage))).toEqual([...before, 'Kavi']);
});

describe('the gate', () => {
  it('holds if the app is ended the moment that a view, a lock or the exit shows', async () => {
    const storage = memoryStorage({ [DOCUMENT_KEY]: saved });
    const store = await openStore(storage);
    const relaunch = async () =>
      (await openStore(memoryStorage(Object.fromEntries(storage.values)))).getSnapshot().settings;
    await store.dispatch(openNimal);
    expect(await relaunch()).toEqual(store.getSnapshot().settings);
    for (const offBy of [1, 2, 3]) await answerGate(store, offBy);
    expect(await relaunch()).toEqual(store.getSnapshot().settings);
    await store.dispatch({ type: 'childView/unlock' });
    await answerGate(store);
    expect([(await relaunch()).childViewChildId, ...storage.values.keys()]).toEqual([
      undefined,
      DOCUMENT_KEY,
    ]);
  });

  it.each([deleteNimal, restoreKavi])('is not removed by a $type behind it', async (action) => {
    const storage = holding(saved);
    const store = await openStore(storage);
    void store.dispatch(openNimal);
    expect((await store.dispatch(action)).error.kind).toBe('childViewing');
    await store.flush();
    const state = stored(storage);
    expect([names(state), state.settings.childViewChildId]).toEqual([['Nimal'], 'Nimal']);
  });
});

describe.each(['set', 'get'])('Child View, when every %s fails', (call) => {
  async function failing() {
    const storage = sharedWithTabs(holding(saved));
    const store = await openStore(storage);
    storage.failing.add(call);
    return { storage, store };
  }

  it('opens, and is stored as open once that is possible', async () => {
    const { storage, store } = await failing();
    await store.dispatch(openNimal);
    await store.flush();
    expect(store.getSnapshot().settings.childViewChildId).toBe('Nimal');
    storage.failing.clear();
    await store.flush();
    expect(stored(storage).settings.childViewChildId).toBe('Nimal');
  });

  it('lets a right answer out, and stores that with the next save', async () => {
    const storage = sharedWithTabs(holding(writeDocument(term().do(openNimal).state)));
    const store = await openStore(storage);
    storage.failing.add(call);
    await answerGate(store);
    expect(store.getSnapshot().settings.childViewChildId).toBeUndefined();
    storage.failing.clear();
    await store.dispatch(addChild('Kavi'));
    expect(stored(storage).settings.childViewChildId).toBeUndefined();
  });

  it('locks after three misses, and unlocks', async () => {
    const { store } = await failing();
    await store.dispatch(openNimal);
    for (const offBy of [1, 2, 3]) await answerGate(store, offBy);
    expect((await answerGate(store)).error.kind).toBe('locked');
    await store.dispatch({ type: 'childView/unlock' });
    expect((await answerGate(store)).ok).toBe(true);
  });
});
