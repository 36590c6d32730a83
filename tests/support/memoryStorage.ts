/** An in-memory key-value store. `failing` holds the calls that reject for now. */
export function memoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  const failing = new Set();
  const call = (name, act) => async (key, value) => {
    if (failing.has(name)) throw new Error(`${name} failed`);
    return act(key, value);
  };
  return {
    values,
    failing,
    get: call('get', (key) => values.get(key) ?? null),
    set: call('set', (key, value) => void values.set(key, value)),
    remove: call('remove', (key) => void values.delete(key)),
    keys: call('keys', () => [...values.keys()]),
  };
}

let lastId = 0;
export const countingIds = () => `counted-${++lastId}`;
