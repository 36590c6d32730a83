import { useRef } from 'react';
import { readBackup, writeBackup, type Backup } from '../application/formats/backup';
import type { Records } from '../application/records';
import { sayDate, sayFlaw } from '../i18n/phrases';
import { sayFailure } from './useDispatch';
import { useNotify, usePrompt } from './useOverlays';
import { useServices } from './useServices';
import { useWords } from './useWords';

export function useBackup() {
  const t = useWords();
  const { store, backupFiles } = useServices();
  const prompt = usePrompt();
  const notify = useNotify();
  const sharing = useRef(false);

  const tell = (title: string, line: string) =>
    prompt({ title, lines: [line], choices: [], dismissLabel: t('common.close') });

  const counts = ({ children, challenges }: Records) => ({
    children: t('backup.children', { count: children.length }),
    challenges: t('backup.challenges', { count: challenges.length }),
  });

  async function save() {
    const { records, flaw } = store.getSnapshot();
    // An empty backup could later be mistaken for the records that cannot be read now.
    if (flaw) return tell(t('unreadable.title'), sayFlaw(t, flaw));
    // Android throws if the share sheet is asked for twice at once.
    if (sharing.current) return;
    sharing.current = true;
    const { name, text } = writeBackup(records, new Date());
    await backupFiles.offer(name, text).catch(() => notify(t('backup.saveFailed'), 'error'));
    sharing.current = false;
  }

  async function replaceWith({ records }: Backup) {
    const result = await store.replaceRecords(records);
    if (result.ok) notify(t('backup.restored'));
    else tell(t('backup.restore'), sayFailure(t, result.error));
  }

  function confirm(backup: Backup) {
    const { records, flaw } = store.getSnapshot();
    prompt({
      title: t('backup.confirmTitle'),
      lines: [
        t('backup.inFile', { date: sayDate(t, backup.exportedAt), ...counts(backup.records) }),
        flaw ? t('unreadable.title') : t('backup.onPhone', counts(records)),
        t('backup.warning'),
      ],
      choices: [{ label: t('backup.replace'), kind: 'danger', onPress: () => replaceWith(backup) }],
    });
  }

  async function restore() {
    const file = await backupFiles.pick().catch(() => notify(t('backup.pickFailed'), 'error'));
    if (!file) return;
    const backup = await readBackup(file);
    if (backup.ok) confirm(backup.value);
    else tell(t('backup.invalid'), sayFlaw(t, backup.error));
  }

  return { save, restore };
}
