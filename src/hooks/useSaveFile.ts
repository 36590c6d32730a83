import { oldDataFileName } from '#/application/formats/backup';
import { useT } from './useLanguage';
import { useShowToast } from './useOverlays';
import { useServices } from './useServices';
import { useSingleFlight } from './useSingleFlight';

/** Hands files to the parent, one at a time: Android throws if its share sheet is asked for twice. */
export function useSaveFile() {
  const t = useT();
  const { backupFiles } = useServices();
  const showToast = useShowToast();
  const singleFlight = useSingleFlight();

  const saveFile = (name: string, text: string, onOffered?: () => unknown) =>
    singleFlight(() =>
      backupFiles
        .offer(name, text)
        .then(onOffered, () => showToast(t('backup.saveFailed'), 'error')),
    );

  return { saveFile, saveOldData: (text: string) => saveFile(oldDataFileName(new Date()), text) };
}
