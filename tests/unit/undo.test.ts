import { describe, expect, it } from 'vitest';
import { showcase } from '../support/family';
import {
  addChild,
  answerGate,
  deleteNimal,
  names,
  openStore,
  restoreKavi,
  sharedWithTabs,
  storageOf,
  stored,
} from '../support/storedFamily';

// Past the free limits, with three children and four running challenges.
const lapsed = showcase()
  .premium()
  .child('Third')
  .challenge('Fourth')
  .premium(false)
  .do({ type: 'backup/record' });
const give = (id) => ({ type: 'rewards/give', ids: [id], count: 1 });
const givePaints = give('Scholarship mock/Paint set');
const openSanduni = { type: 'childView/open', id: 'Sanduni' };
const confetti = (id) => ({ type: 'childView/celebrate', challengeIds: [id] });

async function after(action) {
  const storage = sharedWithTabs(storageOf(lapsed));
  const store = await openStore(storage);
  const { records } = stored(storage);
  await store.dispatch(action);
  expect(stored(storage).records).not.toEqual(records);
  return { storage, store, records };
}

it.each([deleteNimal, { type: 'challenge/delete', id: 'Year-end test' }, restoreKavi, givePaints])(
  'takes back $type once, past the free limits',
  async (action) => {
    const { storage, store, records } = await after(action);
    await store.undo();
    expect([stored(storage).records, store.canUndo()]).toEqual([records, false]);
  },
);

it.each([
  { type: 'language/choose', language: 'ta' },
  { type: 'plan/record', active: true },
  { type: 'backup/putOff' },
])('outlasts $type, and keeps that setting', async (action) => {
  const { storage, store, records } = await after(deleteNimal);
  await store.dispatch(action);
  const { settings } = stored(storage);
  expect(settings).not.toEqual(lapsed.state.settings);
  await store.undo();
  expect(stored(storage)).toEqual({ records, settings });
});

it('outlasts a save that is refused, fails or changes nothing', async () => {
  const { storage, store, records } = await after(deleteNimal);
  expect((await store.dispatch(addChild(' '))).error.kind).toBe('invalid');
  await store.dispatch(deleteNimal);
  storage.failing.add('set');
  expect((await store.dispatch(givePaints)).error.kind).toBe('writeFailed');
  storage.failing.clear();
  await store.undo();
  expect(stored(storage).records).toEqual(records);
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

it.each(['here', 'in another tab'])('ends when a record is saved %s', async (where) => {
  const { storage, store } = await after(deleteNimal);
  const saver = where === 'here' ? store : await openStore(storage);
  await saver.dispatch({ ...addChild('Third'), name: 'Kavi' });
  expect((await store.undo()).error.kind).toBe('cannotUndo');
  expect(names(stored(storage))).toEqual(['Sanduni', 'Kavi']);
});

it('takes back only the second of two ticks', async () => {
  const { storage, store } = await after(givePaints);
  await store.dispatch(give('Term 1 test/Story book'));
  await store.undo();
  const given = stored(storage).records.rewards.filter(({ givenAt }) => givenAt);
  expect(given.map(({ title }) => title)).toEqual(['Paint set']);
});

describe('and Child View', () => {
  async function visit(store, challengeId) {
    await store.dispatch(openSanduni);
    await store.dispatch(confetti(challengeId));
    await answerGate(store);
    await store.flush();
  }

  it('takes back the wrong file after its child was opened to check, confetti and all', async () => {
    const wrong = showcase().premium().challenge('Quiz').marks('Quiz', { Maths: 100 });
    const { storage, store, records } = await after({ ...restoreKavi, ...wrong.state });
    await visit(store, 'Quiz');
    await store.undo();
    expect(stored(storage).records).toEqual(records);
  });

  it('does not play a sibling’s confetti again', async () => {
    const { storage, store } = await after(deleteNimal);
    await visit(store, 'Scholarship mock');
    await store.undo();
    const shown = stored(storage).records.challenges.filter((row) => row.confettiShown);
    expect(names(stored(storage))).toContain('Nimal');
    expect(shown.map(({ id }) => id)).toEqual(['Scholarship mock']);
  });

  it('cannot take the viewing child away, and waits for the parent', async () => {
    const { storage, store, records } = await after(restoreKavi);
    void store.dispatch({ type: 'childView/open', id: 'Kavi' });
    expect((await store.undo()).error.kind).toBe('childViewing');
    await answerGate(store);
    await store.undo();
    expect(stored(storage).records).toEqual(records);
  });
});

describe('the date of the last backup', () => {
  const dateIn = (storage) => stored(storage).settings.lastBackupAt;
  const phonesOwn = lapsed.state.settings.lastBackupAt;

  it('is the file’s after a restore, and the phone’s own again after Undo', async () => {
    const { storage, store } = await after(restoreKavi);
    expect(dateIn(storage)).toBe(restoreKavi.exportedAt);
    await store.undo();
    expect(dateIn(storage)).toBe(phonesOwn);
  });

  it('goes back too if a backup was made without the child who is back', async () => {
    const { storage, store } = await after(deleteNimal);
    await store.dispatch({ type: 'backup/record' });
    expect(dateIn(storage)).not.toBe(phonesOwn);
    await store.undo();
    expect(dateIn(storage)).toBe(phonesOwn);
  });
});
