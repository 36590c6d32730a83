import { getDocumentAsync } from 'expo-document-picker';
import type { BackupFiles } from './backupFiles';

/** A browser may start reading the download well after the click. */
const DOWNLOAD_LIFETIME_MS = 60_000;

export const deviceBackupFiles: BackupFiles = {
  // A browser keeps no copy for the app.
  clearCache: () => undefined,

  async offer(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFETIME_MS);
  },

  async pick() {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
    return file && { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
