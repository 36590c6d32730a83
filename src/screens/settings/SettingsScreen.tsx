import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LANGUAGES } from '#/application/catalogue';
import { Card, SectionHeading } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { ListRow } from '#/components/common/ListRow';
import { Column } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { Screen } from '#/components/layout/Screen';
import { UnconfirmedNotice } from '#/components/UnconfirmedNotice';
import { useBackup, useSaveFile } from '#/hooks/useBackup';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useSubscription } from '#/hooks/usePlan';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useServices, useStore } from '#/hooks/useStore';
import { formatDateTime } from '#/i18n/formatDates';
import { LANGUAGE_NAMES } from '#/i18n/translator';
import { space } from '#/theme/metrics';

function RowGroup({
  title,
  after,
  children,
}: {
  title: string;
  after?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column>
      <SectionHeading title={title} />
      <Card style={styles.group}>{children}</Card>
      {after}
    </Column>
  );
}

/** Offers what version 1 kept aside, while there is any. It goes when a child does. */
function OldCopiesRow() {
  const t = useT();
  const services = useServices();
  const { saveOldData } = useSaveFile();
  const children = useStore(({ records }) => records.children);
  const [text, setText] = useState('');
  useEffect(() => void services.readOldCopies().then(setText), [services, children]);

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

function BackupRows() {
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
        busy={backup.restoring}
        onPress={backup.restore}
      />
      <OldCopiesRow />
    </RowGroup>
  );
}

/** A purchase may hang for minutes, so each row waits only for its own call. */
function SubscriptionRows() {
  const t = useT();
  const navigation = useStackNavigation();
  const { membership, pending, restore, manage } = useSubscription();
  return (
    <RowGroup title={t('settings.plan')}>
      <ListRow
        leading={<Icon name="sparkles-outline" />}
        title={t('premium.title')}
        detail={t(`settings.membership.${pending.includes('subscribe') ? 'buying' : membership}`)}
        onPress={() => navigation.navigate('Premium', {})}
      />
      {membership === 'unconfirmed' && <UnconfirmedNotice />}
      <ListRow
        leading={<Icon name="refresh-outline" />}
        title={t('premium.restore')}
        busy={pending.includes('restore')}
        onPress={restore}
      />
      <ListRow
        leading={<Icon name="card-outline" />}
        title={t('premium.manage')}
        busy={pending.includes('manage')}
        onPress={manage}
      />
    </RowGroup>
  );
}

function LanguageRow() {
  const t = useT();
  const { prompt } = useOverlays();
  const dispatch = useDispatch();
  const chosen = useStore(({ settings }) => settings.language);
  const names = { system: t('settings.systemLanguage'), ...LANGUAGE_NAMES };

  const choose = () =>
    prompt({
      title: t('settings.language'),
      choices: (['system', ...LANGUAGES] as const).map((language) => ({
        label: names[language],
        selected: language === chosen,
        onPress: () => dispatch({ type: 'language/choose', language }),
      })),
    });

  return (
    <RowGroup title={t('settings.app')}>
      <ListRow
        leading={<Icon name="language-outline" />}
        title={t('settings.language')}
        detail={names[chosen]}
        onPress={choose}
      />
    </RowGroup>
  );
}

export function SettingsScreen() {
  const t = useT();
  return (
    <Screen tab="Settings" title={t('tabs.Settings')}>
      <BackupRows />
      <SubscriptionRows />
      <LanguageRow />
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: space.sm, gap: space.xs } });
