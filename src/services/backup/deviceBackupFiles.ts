import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { BackupFiles } from './backupFiles';

/** Folders in the cache. The second is where the picker puts its copy on iOS. */
const FOLDERS = { offered: 'backups', picked: 'DocumentPicker' };

const clearCache: BackupFiles['clearCache'] = (kind) => {
  try {
    new Directory(Paths.cache, FOLDERS[kind]).delete();
  } catch {
    // There is no such folder, or it is left for the next time.
  }
};

export const deviceBackupFiles: BackupFiles = {
  clearCache,

  async offer(name, text) {
    // The newest file must stay, as the receiving app may read it after the sheet has closed.
    clearCache('offered');
    const folder = new Directory(Paths.cache, FOLDERS.offered);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Android often mislabels JSON, and Expo Go there cannot read the picker's cached copy.
    const picked = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: Platform.OS !== 'android',
    });
    const asset = picked.assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { size: asset.size ?? file.size, bytes: async () => file.bytes() };
  },
};
