import { ActivityIndicator } from 'react-native';
import { ErrorText } from '#/components/common/Field';
import { Icon } from '#/components/common/Icon';
import { ListRow } from '#/components/common/ListRow';
import { Screen } from '#/components/layout/Screen';
import { UnconfirmedNotice } from '#/components/UnconfirmedNotice';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useSubscription } from '#/hooks/useSubscription';
import { colors } from '#/theme/colors';
import { BackupRows } from './components/BackupRows';
import { LanguageRow } from './components/LanguageRow';
import { RowGroup } from './components/RowGroup';

export function SettingsScreen() {
  const t = useT();
  const navigation = useStackNavigation();
  const { membership, pending, error, restore, manage } = useSubscription();
  const busy = pending !== undefined;
  const spinner = <ActivityIndicator aria-label={t('common.loading')} color={colors.brown} />;

  return (
    <Screen tab="Settings" title={t('tabs.Settings')}>
      <BackupRows />
      <RowGroup title={t('settings.plan')} after={<ErrorText>{error}</ErrorText>}>
        <ListRow
          leading={<Icon name="sparkles-outline" />}
          title={t('premium.title')}
          detail={t(`settings.membership.${membership}`)}
          onPress={() => navigation.navigate('Premium', {})}
        />
        {membership === 'unconfirmed' && <UnconfirmedNotice />}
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
