import { Pressable, StyleSheet } from 'react-native';
import type { Profile } from '../../../application/selectors/family';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Note } from '../../../components/common/Note';
import { Row } from '../../../components/common/Stacks';
import { Tap } from '../../../components/common/Tap';
import { Text } from '../../../components/common/Text';
import { LevelBadge } from '../../../components/LevelBadge';
import { Portrait } from '../../../components/Portrait';
import { useDispatch } from '../../../hooks/useDispatch';
import { useStack } from '../../../hooks/useStack';
import { useWords } from '../../../hooks/useWords';
import { space } from '../../../theme/metrics';

export function ChildCard({ profile: { child, level, running } }: { profile: Profile }) {
  const t = useWords();
  const navigation = useStack();
  const dispatch = useDispatch();
  const { id, name } = child;
  const edit = () => navigation.navigate('ChildForm', { id });

  return (
    // The long press is a shortcut to the Edit button, so the card itself is no control.
    <Pressable accessible={false} tabIndex={-1} onLongPress={edit} style={styles.fill}>
      <Card style={[styles.fill, styles.card]}>
        <Tap
          label={t('family.openView', { name })}
          onPress={() => dispatch({ type: 'childView/open', id })}
          onLongPress={edit}
          style={styles.portrait}
        >
          <Portrait avatarId={child.avatarId} size={92} />
          <Text variant="label" center>
            {name}
          </Text>
        </Tap>
        <LevelBadge level={level} />
        <Note center>{t('family.active', { count: running.length })}</Note>
        <Row style={styles.actions}>
          <IconButton
            icon="stats-chart-outline"
            label={t('family.history', { name })}
            onPress={() => navigation.navigate('History', { childId: id })}
          />
          <IconButton icon="create-outline" label={t('family.edit', { name })} onPress={edit} />
        </Row>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, cursor: 'auto' },
  card: { paddingHorizontal: 12 },
  portrait: { alignItems: 'center', gap: space.sm },
  actions: { justifyContent: 'center', marginTop: 'auto' },
});
