import type { AdSlot } from './ads/adSlot';
import type { BackupFiles } from './backup/backupFiles';
import type { Subscription } from './billing/subscription';
import type { Store } from './storage/store';

/** Everything that screens may use of the world outside. `App.tsx` chooses each one. */
export interface Services {
  store: Store;
  subscription: Subscription;
  ads: AdSlot;
  backupFiles: BackupFiles;
  newId: () => string;
}
