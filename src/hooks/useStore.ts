import { useSyncExternalStore } from 'react';
import { selectChallenge, selectFamily } from '#/application/selectors/family';
import type { Snapshot } from '#/services/storage/store';
import { useServices } from './useServices';

/** Follows one part of what is stored. `select` must give the same value while that part is unchanged. */
export function useStore<Value>(select: (snapshot: Snapshot) => Value): Value {
  const { store } = useServices();
  return useSyncExternalStore(store.subscribe, () => select(store.getSnapshot()));
}

export const useRecords = () => useStore((snapshot) => snapshot.records);

export const useFamily = () => selectFamily(useRecords());

export const useChallenge = (id: string | undefined) => selectChallenge(useRecords(), id);
