import { Directory, File, Paths } from 'expo-file-system';
import { endsAsDocument } from '#/application/formats/document';
import { withFileCopy, type PrivateFiles } from './fileCopy';
import { asyncStorage } from './keyValueStore';

/** Keys that version 1 stored point into this folder, so its name stays. */
const folder = new Directory(Paths.document, 'large-values');

const privateFiles: PrivateFiles = {
  list: async () => (folder.exists ? folder.list().map((entry) => entry.name) : []),
  read: (name) => new File(folder, name).text(),
  write: async (name, text) => {
    folder.create({ idempotent: true });
    await new File(folder, name).write(text);
  },
  rename: async (name, newName) => new File(folder, name).rename(newName),
  remove: async (name) => new File(folder, name).delete(),
};

export const deviceStorage = withFileCopy(asyncStorage, privateFiles, endsAsDocument);
