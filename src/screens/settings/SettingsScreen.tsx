import { ActivityIndicator } from 'react-native';
import { ErrorLine } from '../../components/common/Field';
import { Icon } from '../../components/common/Glyph';
import { ListRow } from '../../components/common/ListRow';
import { Note } from '../../components/common/Note';
import { Screen } from '../../components/layout/Screen';
import { useBackup } from '../../hooks/useBackup';
import { useMembership } from '../../hooks/useMembership';
import { useStack } from '../../hooks/useStack';
import { useWords } from '../../hooks/useWords';
import { colors } from '../../theme/colors';
import { LanguageRow } from './components/LanguageRow';
import { RowGroup } from './components/RowGroup';

export function SettingsScreen() {
  const t = useWords();
  const navigation = useStack();
  const backup = useBackup();
  const { member, pending, error, restore, manage } = useMembership();
  const busy = pending !== undefined;
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.brown} />;

  return (
    <Screen icon="settings" title={t('tabs.Settings')}>
      <RowGroup title={t('settings.backup')} after={<Note>{t('settings.privacy')}</Note>}>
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
      <RowGroup title={t('settings.plan')} after={<ErrorLine>{error}</ErrorLine>}>
        <ListRow
          leading={<Icon name="sparkles-outline" />}
          title={t('premium.title')}
          detail={t(member ? 'settings.planActive' : 'settings.planFree')}
          onPress={() => navigation.navigate('Premium', {})}
        />
        <ListRow
          leading={<Icon name="refresh-outline" />}
          title={t('premium.restore')}
          trailing={pending === 'restore' ? spinner : undefined}
          disabled={busy}
          onPress={restore}
        />
        <ListRow
          leading={<Icon name="card-outline" />}
          title={t('premium.manage')}
          trailing={pending === 'manage' ? spinner : undefined}
          disabled={busy}
          onPress={manage}
        />
      </RowGroup>
      <RowGroup title={t('settings.app')}>
        <LanguageRow />
      </RowGroup>
    </Screen>
  );
}
