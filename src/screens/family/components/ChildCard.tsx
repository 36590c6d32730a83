import { Pressable, StyleSheet } from 'react-native';
import type { Profile } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { Card } from '#/components/common/Card';
import { IconButton } from '#/components/common/IconButton';
import { PressableBase } from '#/components/common/PressableBase';
import { Row } from '#/components/common/Stacks';
import { Caption, FitText } from '#/components/common/Text';
import { LevelBadge, LevelBar } from '#/components/LevelBadge';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { space } from '#/theme/metrics';

interface Props {
  profile: Profile;
  /** A low, full-width card with the name beside the picture. */
  horizontal: boolean;
}

export function ChildCard({ profile: { child, level, running }, horizontal }: Props) {
  const t = useT();
  const navigation = useStackNavigation();
  const dispatch = useDispatch();
  const { id, name } = child;
  const edit = () => navigation.navigate('ChildForm', { id });

  const buttons = (
    <Row style={!horizontal && styles.actions}>
      <IconButton
        icon="stats-chart-outline"
        label={t('family.history', { name })}
        onPress={() => navigation.navigate('History', { childId: id })}
      />
      <IconButton icon="create-outline" label={t('family.edit', { name })} onPress={edit} />
    </Row>
  );

  return (
    // The long press is a shortcut to the Edit button, so the card itself is no control.
    <Pressable accessible={false} tabIndex={-1} onLongPress={edit} style={styles.fill}>
      <Card style={[styles.fill, styles.card]}>
        <PressableBase
          label={t('family.openView', { name })}
          onPress={() => dispatch({ type: 'childView/open', id })}
          onLongPress={edit}
          style={[styles.avatar, horizontal && styles.row]}
        >
          <Avatar avatarId={child.avatarId} size={horizontal ? 56 : 92} />
          <FitText variant="label" center={!horizontal} grow={horizontal}>
            {name}
          </FitText>
        </PressableBase>
        {horizontal ? (
          <Row spread>
            <LevelBadge level={level} />
            {buttons}
          </Row>
        ) : (
          <LevelBadge level={level} />
        )}
        <LevelBar level={level} />
        <Caption center={!horizontal}>{t('family.active', { count: running.length })}</Caption>
        {!horizontal && buttons}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, cursor: 'auto' },
  card: { paddingHorizontal: 12 },
  avatar: { alignItems: 'center', gap: space.sm },
  row: { flexDirection: 'row' },
  actions: { justifyContent: 'center', marginTop: 'auto' },
});
