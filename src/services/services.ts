import type { AdSlot } from './ads/adSlot';
import type { BackupFiles } from './backup/backupFiles';
import type { Billing } from './billing/billing';
import { createSubscription } from './billing/subscription';
import { createFormKeeper } from './storage/formKeeper';
import type { KeyValueStore } from './storage/keyValueStore';
import { readOldCopies, removeOldCopies } from './storage/oldCopies';
import { createStore, type Store } from './storage/store';

/** The world outside the app. `App.tsx` chooses each part, and tests put stand-ins in their place. */
interface Adapters {
  storage: KeyValueStore;
  createBilling: (store: Store) => Billing;
  backupFiles: BackupFiles;
  ads: AdSlot;
  newId: () => string;
}

export function createServices({ storage, createBilling, backupFiles, ads, newId }: Adapters) {
  const store: Store = createStore(storage, newId, async (before) => {
    // Old data that was saved just before a fresh start may still be on its way to another app.
    if (!before.loadError) backupFiles.clearCache('offered');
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
