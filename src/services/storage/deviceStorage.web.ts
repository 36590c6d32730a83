import { asyncStorage } from './asyncStorage';
import type { KeyValueStore } from './keyValueStore';

export const deviceStorage: KeyValueStore = {
  ...asyncStorage,
  watch: (listener) => window.addEventListener('storage', listener),
};
