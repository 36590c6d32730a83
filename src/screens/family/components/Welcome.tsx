import { StyleSheet } from 'react-native';
import { Button } from '#/components/common/Button';
import { HeroCard } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useBackup } from '#/hooks/useBackup';
import { useT } from '#/hooks/useLanguage';
import { useStore } from '#/hooks/useStore';
import { UnreadableNotice } from './UnreadableNotice';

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
