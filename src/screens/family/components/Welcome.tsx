import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Glyph';
import { Note } from '../../../components/common/Note';
import { Column, Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import { useBackup } from '../../../hooks/useBackup';
import { useStored } from '../../../hooks/useStored';
import { useWords } from '../../../hooks/useWords';
import { UnreadableNotice } from './UnreadableNotice';

const STEPS = [
  ['flag', 'family.step1'],
  ['pencil', 'family.step2'],
  ['gift', 'family.step3'],
] as const;

/** The first run: the idea in three steps, or a notice where stored records cannot be read. */
export function Welcome({ onAddChild }: { onAddChild: () => void }) {
  const t = useWords();
  const flaw = useStored((snapshot) => snapshot.flaw);
  const backup = useBackup();

  return (
    <>
      {flaw ? (
        <UnreadableNotice flaw={flaw} />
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
      <Column>
        <Button
          kind={flaw ? 'outline' : 'primary'}
          label={t('family.addChild')}
          onPress={onAddChild}
        />
        <Button kind="outline" label={t('backup.restore')} onPress={backup.restore} />
      </Column>
      <Note center>{t('family.welcomeBody')}</Note>
    </>
  );
}

const styles = StyleSheet.create({ hero: { gap: 12 } });
