import { StyleSheet } from 'react-native';
import type { Level } from '#/application/rules/points';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Gradient } from './common/Gradient';
import { Icon } from './common/Icon';
import { Text } from './common/Text';

export function LevelBadge({ level }: { level: Level }) {
  const t = useT();
  return (
    <Gradient tone="gold" style={styles.badge}>
      <Icon name="star" size={14} color="text" />
      <Text variant="tag">{t('common.level', { level: level.number })}</Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
});
