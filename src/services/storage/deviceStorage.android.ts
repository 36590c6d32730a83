import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { asyncStorage } from './asyncStorage';
import { withLargeValues, type PrivateFiles } from './largeValues';

const folder = () => new Directory(Paths.document, 'large-values');

const privateFiles: PrivateFiles = {
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map((entry) => entry.name)
      : [],
  read: (name) => new File(folder(), name).text(),
  write: async (name, text) => {
    folder().create({ idempotent: true });
    await new File(folder(), name).write(text);
  },
  remove: async (name) => new File(folder(), name).delete(),
};

export const deviceStorage = withLargeValues(asyncStorage, privateFiles, randomUUID);
