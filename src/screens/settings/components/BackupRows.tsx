import { useTranslation } from 'react-i18next';
import { Caption } from '#/components/common/Caption';
import { Icon } from '#/components/common/Icon';
import { ListRow } from '#/components/common/ListRow';
import { useBackup } from '#/hooks/useBackup';
import { RowGroup } from './RowGroup';

export function BackupRows() {
  const { t } = useTranslation();
  const backup = useBackup();
  return (
    <RowGroup title={t('backup.title')} after={<Caption>{t('backup.privacy')}</Caption>}>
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
    </RowGroup>
  );
}
