import { readBackup, writeBackup, type Backup } from '#/application/formats/backup';
import type { Records } from '#/application/records';
import { countMarksNotIn } from '#/application/selectors/backup';
import { formatLoadError } from '#/i18n/format';
import { formatDateTime } from '#/i18n/formatDates';
import { formatFailure, useDispatch } from './useDispatch';
import { useT } from './useLanguage';
import { usePrompt, useShowToast } from './useOverlays';
import { useReplacePrompt } from './useReplacePrompt';
import { useSaveFile } from './useSaveFile';
import { useServices } from './useServices';
import { useUndoToast } from './useUndoToast';

export function useBackup() {
  const t = useT();
  const { store, backupFiles } = useServices();
  const prompt = usePrompt();
  const promptToReplace = useReplacePrompt();
  const showToast = useShowToast();
  const showUndoToast = useUndoToast();
  const { saveFile } = useSaveFile();

  const showNotice = (title: string, line: string) =>
    prompt({ title, lines: [line], choices: [], dismissLabel: t('common.close') });
  const dispatch = useDispatch((failure) =>
    showNotice(t('backup.restore'), formatFailure(t, failure)),
  );

  const counts = ({ children, challenges }: Records) => ({
    children: t('backup.children', { count: children.length }),
    challenges: t('backup.challenges', { count: challenges.length }),
  });

  function save() {
    const { records, loadError } = store.getSnapshot();
    // An empty file could replace, or later be mistaken for, that day's real backup.
    if (loadError) return showNotice(t('unreadable.title'), formatLoadError(t, loadError));
    if (records.children.length === 0)
      return showNotice(t('backup.emptyTitle'), t('backup.emptyBody'));
    const { name, text } = writeBackup(records, new Date());
    void saveFile(name, text, () => store.dispatch({ type: 'backup/record' }));
  }

  function confirm(backup: Backup) {
    const { records, loadError } = store.getSnapshot();

    function onRestored() {
      // A cached backup may hold a child who is gone now. Old data may still be on its way out.
      if (!loadError) backupFiles.clearCache('offered');
      showUndoToast({ done: t('backup.restored'), undone: t('backup.undone') });
    }

    const onPress = () =>
      dispatch({ type: 'records/replace', records: backup.records }, onRestored);
    const lostMarks = countMarksNotIn(backup.records, records);
    promptToReplace({
      title: t('backup.confirmTitle'),
      lines: [
        t('backup.inFile', {
          date: formatDateTime(t, backup.exportedAt),
          ...counts(backup.records),
        }),
        loadError ? t('backup.overUnreadable') : t('backup.onPhone', counts(records)),
        ...(lostMarks > 0 ? [t('backup.lostMarks', { count: lostMarks })] : []),
        t('backup.warning'),
      ],
      choices: [{ label: t('backup.replace'), kind: 'danger', onPress }],
    });
  }

  async function restore() {
    const file = await backupFiles.pick().catch(() => showToast(t('backup.pickFailed'), 'error'));
    if (!file) return;
    const backup = await readBackup(file);
    backupFiles.clearCache('picked');
    if (backup.ok) confirm(backup.value);
    else showNotice(t('backup.invalid'), formatLoadError(t, backup.error));
  }

  return { save, restore };
}
