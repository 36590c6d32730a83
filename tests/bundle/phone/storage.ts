// The native ends of AsyncStorage and expo-file-system, in memory.
import { after } from './clock';

export const DOCUMENTS = 'file:///documents/';

/** AsyncStorage's values by key, and the files' texts by URI. */
export const stored = { values: {}, files: {} };
const { values, files } = stored;

const answer = (callback, result) => after(0, () => callback(null, result));

export const asyncStorage = {
  getAllKeys: (callback) => answer(callback, Object.keys(values)),
  multiGet(keys, callback) {
    const pairs = keys.map((key) => [key, values[key] ?? null]);
    answer(callback, pairs);
  },
  multiSet(pairs, callback) {
    Object.assign(values, Object.fromEntries(pairs));
    answer(callback);
  },
  multiRemove(keys, callback) {
    keys.forEach((key) => delete values[key]);
    answer(callback);
  },
};

class Entry {
  constructor(uri) {
    this.address = uri;
  }
  get uri() {
    return this.address;
  }
  validatePath() {}
}

class FileSystemFile extends Entry {
  get exists() {
    return this.uri in files;
  }
  async text() {
    if (!this.exists) throw new Error(`There is no file at ${this.uri}`);
    return files[this.uri];
  }
  write(text) {
    files[this.uri] = text;
  }
  delete() {
    delete files[this.uri];
  }
  rename(name) {
    const text = files[this.uri];
    this.delete();
    this.address = this.uri.slice(0, this.uri.lastIndexOf('/') + 1) + name;
    this.write(text);
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return this.listAsRecords().length > 0;
  }
  create() {}
  listAsRecords() {
    return Object.keys(files).flatMap((uri) => (uri.startsWith(this.uri) ? { uri } : []));
  }
}

export const fileSystem = { FileSystemFile, FileSystemDirectory, documentDirectory: DOCUMENTS };
