import type { PickedFile } from '#/application/formats/backup';

export interface BackupFiles {
  /** Hands the file to the parent. Whether they kept it is not known. */
  offer: (name: string, text: string) => Promise<void>;
  /** Gives undefined if the picker was closed. */
  pick: () => Promise<PickedFile | undefined>;
  /** Removes the app's own copies of files that were offered or picked. It never throws. */
  clearCache: (kind: 'offered' | 'picked') => void;
}
