import { StyleSheet } from 'react-native';
import type { LoadError } from '#/application/formats/document';
import { Button } from '#/components/common/Button';
import { Card, HeroCard } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useBackup, useSaveFile } from '#/hooks/useBackup';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useServices, useStore } from '#/hooks/useStore';
import { formatLoadError } from '#/i18n/format';

function UnreadableNotice({ loadError }: { loadError: LoadError }) {
  const t = useT();
  const { store } = useServices();
  const { showToast } = useOverlays();
  const { saveOldData } = useSaveFile();
  const text = useStore((snapshot) => snapshot.unreadableText);

  async function tryAgain() {
    await store.load();
    if (store.getSnapshot().loadError) showToast(t('unreadable.stillUnreadable'), 'error');
  }

  return (
    <Card role="alert">
      <Text variant="title" color="error" heading={2}>
        {t('unreadable.title')}
      </Text>
      <Text>{t('unreadable.untouched')}</Text>
      <Caption>{formatLoadError(t, loadError)}</Caption>
      <Button label={t('common.tryAgain')} onPress={tryAgain} />
      {text ? (
        <Button kind="outline" label={t('unreadable.save')} onPress={() => saveOldData(text)} />
      ) : null}
    </Card>
  );
}

const STEPS = [
  ['flag', 'family.step1'],
  ['pencil', 'family.step2'],
  ['gift', 'family.step3'],
] as const;

/** The first run: the idea in three steps, or a notice where stored records cannot be read. */
export function Welcome() {
  const t = useT();
  const loadError = useStore((snapshot) => snapshot.loadError);
  const backup = useBackup();

  return (
    <>
      {loadError ? (
        <UnreadableNotice loadError={loadError} />
      ) : (
        <HeroCard style={styles.hero}>
          <Text variant="title" color="onBrown" heading={2}>
            {t('family.welcomeTitle')}
          </Text>
          {STEPS.map(([icon, step]) => (
            <Row key={step} style={styles.hero}>
              <Icon name={icon} color="gold" />
              <Text variant="caption" color="onBrown" grow>
                {t(step)}
              </Text>
            </Row>
          ))}
        </HeroCard>
      )}
      <Button
        kind="outline"
        label={t('backup.restore')}
        busy={backup.restoring}
        onPress={backup.restore}
      />
      <Caption center>{t('family.welcomeBody')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({ hero: { gap: 12 } });
