import { describe, expect, it, vi } from 'vitest';
import { revisionOf } from '#/application/formats/unsavedForms';
import { startDraft } from '#/application/forms/challengeDraft';
import { UNSAVED_FORMS_KEY } from '#/services/storage/formKeeper';
import { DOCUMENT_KEY } from '#/services/storage/store';
import { term } from '../support/family';
import { countingIds } from '../support/memoryStorage';
import {
  deleteNimal,
  idle,
  launch,
  restoreKavi,
  startAfresh,
  storageOf,
} from '../support/storedFamily';

const family = term().marks('Term 1', { Science: 70 }).child('Sanduni');
const edits = family.edits('Term 1', { Maths: '41', English: '6o' });
const onTerm = (name) => ({
  id: 'Term 1',
  childId: 'Nimal',
  revision: revisionOf(name, family.summary('Term 1')),
});
const draftFor = (params) => startDraft(family.state.records, params, new Date(), countingIds);

const marks = { ...onTerm('marks'), draft: { target: 'current', edits, leftOut: [] } };
const repeat = { ...draftFor({ repeatId: 'Term 1' }), childId: 'Sanduni' };
const editor = { id: repeat.id, childId: 'Sanduni', revision: revisionOf('editor'), draft: repeat };

/** A phone that went to the background with these forms open. */
async function leftWith(forms) {
  const storage = storageOf(family);
  const { store, formKeeper } = await launch(storage);
  for (const [name, form] of Object.entries(forms)) formKeeper.set(name, form);
  await formKeeper.write();
  return { storage, store, formKeeper };
}

async function formsAtLaunch(storage) {
  const { store, formKeeper } = await launch(storage);
  const forms = formKeeper.prune();
  await idle(store);
  return forms;
}

const keysOf = (storage) => [...storage.values.keys()];

it.each([
  ['marks, a refused one too', { marks }],
  [
    'a next challenge’s counts, title and choice of rows',
    {
      marks: {
        ...onTerm('marks'),
        draft: {
          target: 'next',
          edits: { a: { text: '40', amount: '15' }, b: { steps: -1 } },
          title: '',
          leftOut: ['c'],
          maxMarks: { a: '5o' },
        },
      },
    },
  ],
  [
    'a stored challenge in the editor',
    { editor: { ...onTerm('editor'), draft: draftFor({ id: 'Term 1' }) } },
  ],
  ['both forms at once', { marks, editor }],
])('brings back %s, still unsaved, at each launch', async (_, forms) => {
  const { storage } = await leftWith(forms);
  expect([await formsAtLaunch(storage), await formsAtLaunch(storage)]).toEqual([forms, forms]);
  expect(storage.values.get(DOCUMENT_KEY)).toBe(storageOf(family).values.get(DOCUMENT_KEY));
});

it('writes only when asked, and only what has changed since', async () => {
  const { storage, store, formKeeper } = await leftWith({});
  const set = vi.spyOn(storage, 'set');
  formKeeper.set('marks', marks);
  await idle(store);
  expect(keysOf(storage)).toEqual([DOCUMENT_KEY]);
  await formKeeper.write();
  await formKeeper.write();
  expect(set).toHaveBeenCalledTimes(1);
});

it('keeps a failed write to itself, and tries again the next time', async () => {
  const { storage, formKeeper } = await leftWith({});
  formKeeper.set('marks', marks);
  storage.failing.add('set');
  await formKeeper.write();
  storage.failing.clear();
  await formKeeper.write();
  expect(await formsAtLaunch(storage)).toEqual({ marks });
});

describe('a kept form goes', () => {
  it('when it is left, without waiting for the background', async () => {
    const { storage, store, formKeeper } = await leftWith({ marks, editor });
    formKeeper.set('editor', undefined);
    await idle(store);
    expect(await formsAtLaunch(storage)).toEqual({ marks });
    formKeeper.set('marks', undefined);
    await idle(store);
    expect(keysOf(storage)).toEqual([DOCUMENT_KEY]);
  });

  it.each([
    { type: 'marks/save', id: 'Term 1', edits: family.edits('Term 1', { Maths: 41 }) },
    {
      type: 'marks/saveAsNext',
      id: 'Term 1',
      edits: family.edits('Term 1', { Maths: 41 }),
      next: { id: 'Term 2', title: 'Term 2' },
    },
    { type: 'challenge/delete', id: 'Term 1' },
  ])('if the app was ended just after $type was stored', async (action) => {
    const { storage, store } = await leftWith({ marks });
    await store.dispatch(action);
    expect([await formsAtLaunch(storage), keysOf(storage)]).toEqual([{}, [DOCUMENT_KEY]]);
  });

  it('if the app was ended just after its new challenge was stored', async () => {
    const { storage, store } = await leftWith({ editor });
    await store.dispatch({ type: 'challenge/save', form: family.form(editor.id) });
    expect(await formsAtLaunch(storage)).toEqual({});
  });

  it('with its child at once, and leaves a sibling’s', async () => {
    const { storage, store } = await leftWith({ marks, editor });
    await store.dispatch(deleteNimal);
    await expect.poll(() => [...storage.values.values()].join()).not.toContain('Nimal');
    expect(await formsAtLaunch(storage)).toEqual({ editor });
  });

  it('with a restore of another family', async () => {
    const { storage, store } = await leftWith({ marks, editor });
    await store.dispatch(restoreKavi);
    await expect.poll(() => keysOf(storage)).toEqual([DOCUMENT_KEY]);
  });

  it.each(['{"marks":{"id', '{"marks":{"id":7}}', 'null'])('if it reads %s', async (text) => {
    const storage = storageOf(family);
    storage.values.set(UNSAVED_FORMS_KEY, text);
    expect([await formsAtLaunch(storage), keysOf(storage)]).toEqual([{}, [DOCUMENT_KEY]]);
  });
});

it('waits unopened while the records cannot be read, and goes with a fresh start', async () => {
  const { storage } = await leftWith({ marks });
  storage.values.set(DOCUMENT_KEY, '{"cut sh');
  expect(await formsAtLaunch(storage)).toEqual({});
  expect(keysOf(storage)).toContain(UNSAVED_FORMS_KEY);

  await (await launch(storage)).store.dispatch(startAfresh);
  await expect.poll(() => keysOf(storage)).toEqual([DOCUMENT_KEY]);
});
