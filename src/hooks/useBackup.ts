import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { readBackup, writeBackup, type Backup } from '#/application/formats/backup';
import type { Records } from '#/application/records';
import { formatDate } from '#/i18n/format';
import { formatLoadError } from '#/i18n/formatLoadError';
import { formatFailure } from './useDispatch';
import { useShowToast, usePrompt } from './useOverlays';
import { useServices } from './useServices';

export function useBackup() {
  const { t } = useTranslation();
  const { store, backupFiles } = useServices();
  const prompt = usePrompt();
  const showToast = useShowToast();
  const sharing = useRef(false);

  const tell = (title: string, line: string) =>
    prompt({ title, lines: [line], choices: [], dismissLabel: t('common.close') });

  const counts = ({ children, challenges }: Records) => ({
    children: t('backup.children', { count: children.length }),
    challenges: t('backup.challenges', { count: challenges.length }),
  });

  async function save() {
    const { records, loadError } = store.getSnapshot();
    // An empty backup could later be mistaken for the records that cannot be read now.
    if (loadError) return tell(t('unreadable.title'), formatLoadError(t, loadError));
    // Android throws if the share sheet is asked for twice at once.
    if (sharing.current) return;
    sharing.current = true;
    const { name, text } = writeBackup(records, new Date());
    await backupFiles.offer(name, text).catch(() => showToast(t('backup.saveFailed'), 'error'));
    sharing.current = false;
  }

  async function replaceWith({ records }: Backup) {
    const result = await store.replaceRecords(records);
    if (result.ok) showToast(t('backup.restored'));
    else tell(t('backup.restore'), formatFailure(t, result.error));
  }

  function confirm(backup: Backup) {
    const { records, loadError } = store.getSnapshot();
    prompt({
      title: t('backup.confirmTitle'),
      lines: [
        t('backup.inFile', { date: formatDate(t, backup.exportedAt), ...counts(backup.records) }),
        loadError ? t('unreadable.title') : t('backup.onPhone', counts(records)),
        t('backup.warning'),
      ],
      choices: [{ label: t('backup.replace'), kind: 'danger', onPress: () => replaceWith(backup) }],
    });
  }

  async function restore() {
    const file = await backupFiles.pick().catch(() => showToast(t('backup.pickFailed'), 'error'));
    if (!file) return;
    const backup = await readBackup(file);
    if (backup.ok) confirm(backup.value);
    else tell(t('backup.invalid'), formatLoadError(t, backup.error));
  }

  return { save, restore };
}
