import { useRef, useState } from 'react';
import {
  oldDataFileName,
  readBackup,
  writeBackup,
  type Backup,
} from '#/application/formats/backup';
import type { Records } from '#/application/records';
import { countLostByRestore } from '#/application/selectors/backup';
import { formatLoadError } from '#/i18n/format';
import { formatDateTime } from '#/i18n/formatDates';
import { formatFailure, useDispatch } from './useDispatch';
import { useT } from './useLanguage';
import { useOverlays, type Choice, type Prompt } from './useOverlays';
import { useServices } from './useStore';

/** Hands files to the parent, one at a time: Android throws if its share sheet is asked for twice. */
export function useSaveFile() {
  const t = useT();
  const { backupFiles } = useServices();
  const { showToast } = useOverlays();
  const offering = useRef(false);

  async function saveFile(name: string, text: string, onOffered?: () => void) {
    if (offering.current) return;
    offering.current = true;
    await backupFiles
      .offer(name, text)
      .then(onOffered, () => showToast(t('backup.saveFailed'), 'error'));
    offering.current = false;
  }

  return { saveFile, saveOldData: (text: string) => saveFile(oldDataFileName(new Date()), text) };
}

/** Asks before all records are replaced. Stored text that cannot be opened can be saved first. */
export function useReplacePrompt() {
  const t = useT();
  const { store } = useServices();
  const { prompt } = useOverlays();
  const { saveOldData } = useSaveFile();

  return (question: Prompt) => {
    const { unreadableText } = store.getSnapshot();
    if (!unreadableText) return prompt(question);
    const onPress = () => saveOldData(unreadableText);
    const save: Choice = { label: t('unreadable.save'), kind: 'outline', keepsOpen: true, onPress };
    prompt({ ...question, choices: [save, ...question.choices] });
  };
}

export function useBackup() {
  const t = useT();
  const { store, backupFiles } = useServices();
  const { prompt, showToast } = useOverlays();
  const dispatch = useDispatch();
  const promptToReplace = useReplacePrompt();
  const { saveFile } = useSaveFile();
  const [restoring, setRestoring] = useState(false);

  const showNotice = (title: string, line: string) =>
    prompt({ title, lines: [line], choices: [], dismissLabel: t('common.close') });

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
    void saveFile(name, text, () => void store.dispatch({ type: 'backup/record' }));
  }

  async function replaceWith(backup: Backup) {
    setRestoring(true);
    await dispatch(
      { type: 'records/replace', ...backup },
      {
        toast: t('backup.restored'),
        undoneToast: t('backup.undone'),
        onFailure: (failure) => showNotice(t('backup.restore'), formatFailure(t, failure)),
      },
    );
    setRestoring(false);
  }

  function confirm(backup: Backup) {
    const { records, loadError } = store.getSnapshot();
    const date = formatDateTime(t, backup.exportedAt);
    const lost = countLostByRestore(backup.records, records);
    const losses = [
      ...(lost.marks > 0 ? [t('backup.lostMarks', { count: lost.marks })] : []),
      ...(lost.ticks > 0 ? [t('backup.lostTicks', { count: lost.ticks })] : []),
    ];
    const choices: Choice[] = [
      { label: t('backup.replace'), kind: 'danger', onPress: () => replaceWith(backup) },
    ];
    if (losses.length > 0)
      choices.unshift({
        label: t('backup.saveFirst'),
        kind: 'outline',
        keepsOpen: true,
        onPress: save,
      });
    promptToReplace({
      title: t('backup.confirmTitle'),
      lines: [
        t('backup.inFile', { date, ...counts(backup.records) }),
        loadError ? t('backup.overUnreadable') : t('backup.onPhone', counts(records)),
        ...losses,
        t('backup.warning'),
      ],
      choices,
    });
  }

  async function restore() {
    const file = await backupFiles.pick().catch(() => showToast(t('backup.pickFailed'), 'error'));
    if (!file) return;
    setRestoring(true);
    const backup = await readBackup(file);
    setRestoring(false);
    backupFiles.clearCache('picked');
    if (backup.ok) confirm(backup.value);
    else showNotice(t('backup.invalid'), formatLoadError(t, backup.error));
  }

  return { save, restore, restoring };
}
