export interface KeyValueStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: () => Promise<readonly string[]>;
  /** Reports writes by others, where there can be any: a browser's other tabs. */
  watch?: (listener: () => void) => void;
}
