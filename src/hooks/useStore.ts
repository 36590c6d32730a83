import { createContext, use, useSyncExternalStore, type Context } from 'react';
import { selectChallenge, selectFamily } from '#/application/selectors/family';
import type { Services } from '#/services/services';
import type { Snapshot } from '#/services/storage/store';

/** Reads a context that has no default. */
export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('This part is outside its provider');
  return value;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export const useServices = () => useRequiredContext(ServicesContext);

/** Follows one part of what is stored. `select` must give the same value while that part is unchanged. */
export function useStore<Value>(select: (snapshot: Snapshot) => Value): Value {
  const { store } = useServices();
  return useSyncExternalStore(store.subscribe, () => select(store.getSnapshot()));
}

export const useRecords = () => useStore((snapshot) => snapshot.records);

export const useFamily = () => selectFamily(useRecords());

export const useChallenge = (id: string | undefined) => selectChallenge(useRecords(), id);
