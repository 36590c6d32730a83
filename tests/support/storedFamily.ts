import { readDocument, writeDocument } from '#/application/formats/document';
import { gateQuestion } from '#/application/rules/gate';
import { createServices } from '#/services/services';
import { DOCUMENT_KEY } from '#/services/storage/store';
import { Family } from './family';
import { countingIds, memoryStorage } from './memoryStorage';
import { stubBilling } from './stubBilling';

export const storageOf = (family) => memoryStorage({ [DOCUMENT_KEY]: writeDocument(family.state) });

/** As in a browser, where each save reads the stored text first. */
export const sharedWithTabs = (storage) => ({ ...storage, watch: () => undefined });

/** The services as a launch leaves them. `cached` holds the kinds of backup file in the cache. */
export async function launch(storage) {
  const cached = new Set(['offered', 'picked']);
  const services = createServices({
    storage,
    createBilling: stubBilling,
    backupFiles: { clearCache: (kind) => cached.delete(kind) },
    newId: countingIds,
  });
  await Promise.all([services.store.load(), services.formKeeper.load()]);
  return { ...services, cached };
}

export const openStore = async (storage) => (await launch(storage)).store;

/** Waits for all that the store has been asked to do. */
export const idle = (store) => store.enqueue(() => undefined);

export const stored = (storage) => readDocument(storage.values.get(DOCUMENT_KEY)).value;

export const names = ({ records }) => records.children.map((child) => child.name);

export const addChild = (name) => ({ type: 'child/save', id: name, name, avatarId: 'avatar-01' });

export const deleteNimal = { type: 'child/delete', id: 'Nimal' };

export const startAfresh = { type: 'records/replace', records: new Family().state.records };

export const restoreKavi = {
  type: 'records/replace',
  records: new Family().child('Kavi').state.records,
  exportedAt: '2024-03-02T10:00:00.000Z',
};

export function answerGate(store, offBy = 0) {
  const { a, b } = gateQuestion(store.getSnapshot().settings);
  return store.dispatch({ type: 'childView/answer', answer: String(a * b + offBy) });
}
