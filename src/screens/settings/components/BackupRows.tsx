import { useEffect, useState } from 'react';
import { Icon } from '#/components/common/Icon';
import { ListRow } from '#/components/common/ListRow';
import { Caption } from '#/components/common/Text';
import { useBackup } from '#/hooks/useBackup';
import { useT } from '#/hooks/useLanguage';
import { useSaveFile } from '#/hooks/useSaveFile';
import { useServices } from '#/hooks/useServices';
import { useStore } from '#/hooks/useStore';
import { formatDateTime } from '#/i18n/formatDates';
import { RowGroup } from './RowGroup';

/** Offers what version 1 kept aside, while there is any. It goes when a child does. */
function OldCopiesRow() {
  const t = useT();
  const { store } = useServices();
  const { saveOldData } = useSaveFile();
  const children = useStore(({ records }) => records.children);
  const [text, setText] = useState('');
  useEffect(() => void store.readOldCopies().then(setText), [store, children]);

  if (!text) return null;
  return (
    <ListRow
      leading={<Icon name="share-outline" />}
      title={t('unreadable.save')}
      detail={t('unreadable.keptAside')}
      onPress={() => saveOldData(text)}
    />
  );
}

export function BackupRows() {
  const t = useT();
  const backup = useBackup();
  const lastBackupAt = useStore(({ settings }) => settings.lastBackupAt);
  const captions = (
    <>
      <Caption>
        {lastBackupAt
          ? t('backup.lastMade', { date: formatDateTime(t, lastBackupAt) })
          : t('backup.neverMade')}
      </Caption>
      <Caption>{t('backup.privacy')}</Caption>
    </>
  );
  return (
    <RowGroup title={t('backup.title')} after={captions}>
      <ListRow
        leading={<Icon name="share-outline" />}
        title={t('backup.save')}
        onPress={backup.save}
      />
      <ListRow
        leading={<Icon name="download-outline" />}
        title={t('backup.restore')}
        onPress={backup.restore}
      />
      <OldCopiesRow />
    </RowGroup>
  );
}
