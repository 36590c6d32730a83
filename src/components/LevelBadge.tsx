import { StyleSheet } from 'react-native';
import type { Level } from '#/application/rules/points';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Gradient } from './common/Gradient';
import { Icon } from './common/Icon';
import { ProgressBar } from './common/ProgressBar';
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

/** The XP towards the next level. On brown it is large, and says how much is left. */
export function LevelBar({ level, onBrown }: { level: Level; onBrown?: boolean }) {
  const t = useT();
  const label = t('common.level', { level: level.number });
  const toNext = t('childView.toNext', { xp: level.toNext, level: level.number + 1 });
  return (
    <>
      <ProgressBar
        percent={level.progress}
        accessibility={{ label, value: toNext }}
        height={onBrown ? 14 : 6}
        onBrown={onBrown}
      />
      {onBrown && (
        <Text variant="caption" color="onBrown" center>
          {toNext}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.gold,
  },
});
