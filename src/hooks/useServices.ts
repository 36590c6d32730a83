import { createContext, use, type Context } from 'react';
import type { AdSlot } from '#/services/ads/adSlot';
import type { BackupFiles } from '#/services/backup/backupFiles';
import type { Subscription } from '#/services/billing/subscription';
import type { Store } from '#/services/storage/store';

/** Everything that screens may use of the world outside. `App.tsx` chooses each one. */
export interface Services {
  store: Store;
  subscription: Subscription;
  ads: AdSlot;
  backupFiles: BackupFiles;
  newId: () => string;
}

/** Reads a context that has no default. */
export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('This part is outside its provider');
  return value;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export const useServices = () => useRequiredContext(ServicesContext);
