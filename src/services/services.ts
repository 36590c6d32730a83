import type { AdSlot } from './ads/adSlot';
import type { BackupFiles } from './backup/backupFiles';
import type { Billing } from './billing/billing';
import { createSubscription } from './billing/subscription';
import { createFormKeeper } from './storage/formKeeper';
import type { KeyValueStore } from './storage/keyValueStore';
import { readOldCopies, removeOldCopies } from './storage/oldCopies';
import { createStore, type Snapshot, type Store } from './storage/store';

/** The world outside the app. `App.tsx` chooses each part, and tests put stand-ins in their place. */
interface Adapters {
  storage: KeyValueStore;
  createBilling: (store: Store) => Billing;
  backupFiles: BackupFiles;
  ads: AdSlot;
  newId: () => string;
}

const SHARING_MS = 60 * 60_000;

/** A file saved just before a restore or a fresh start may still be on its way to another app. */
const mayHaveJustSavedFile = ({ loadError, settings: { lastBackupAt = '' } }: Snapshot) =>
  loadError !== undefined || Date.now() - Date.parse(lastBackupAt) < SHARING_MS;

export function createServices({ storage, createBilling, backupFiles, ads, newId }: Adapters) {
  const store: Store = createStore(storage, newId, async (before, { type }) => {
    if (type === 'child/delete' || !mayHaveJustSavedFile(before)) backupFiles.clearCache('offered');
    backupFiles.clearCache('picked');
    void store.enqueue(formKeeper.prune);
    await removeOldCopies(storage);
  });
  const formKeeper = createFormKeeper(storage, store);
  return {
    store,
    formKeeper,
    subscription: createSubscription(createBilling(store), store),
    readOldCopies: () => store.enqueue(() => readOldCopies(storage)).catch(() => ''),
    backupFiles,
    ads,
    newId,
  };
}

export type Services = ReturnType<typeof createServices>;
