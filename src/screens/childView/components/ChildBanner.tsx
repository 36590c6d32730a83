import { StyleSheet, View } from 'react-native';
import type { Level } from '#/application/rules/points';
import type { Profile } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Column, pageColumn, Row } from '#/components/common/Stacks';
import { FitText, Text } from '#/components/common/Text';
import { LevelBadge } from '#/components/LevelBadge';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { colors, levelColors } from '#/theme/colors';
import { MIN_TOUCH_SIZE, radius, space } from '#/theme/metrics';

const RING = { first: 3, thickest: 7 };

/** Each level has the next colour, and each time round the colours the ring grows. */
function ringOf({ number }: Level) {
  const rounds = Math.floor((number - 1) / levelColors.length);
  return {
    borderColor: levelColors[(number - 1) % levelColors.length],
    borderWidth: Math.min(RING.first + 2 * rounds, RING.thickest),
  };
}

/** The child's picture, name, level and XP. */
export function ChildBanner({ profile: { child, level, xp } }: { profile: Profile }) {
  const t = useT();
  const { short, width } = useBreakpoints();
  const toNext = t('childView.toNext', { xp: level.toNext, level: level.number + 1 });
  return (
    <View style={styles.banner}>
      <Column style={pageColumn}>
        <Row wrap style={styles.child}>
          <View testID="level-ring" style={[styles.ring, ringOf(level)]}>
            <Avatar avatarId={child.avatarId} size={short ? 52 : 76} />
          </View>
          <View style={[styles.name, width === 'small' && styles.below]}>
            <FitText
              variant={short || child.name.length > 12 ? 'title' : 'figure'}
              color="onBrown"
              heading={1}
            >
              {child.name}
            </FitText>
            <LevelBadge level={level} />
          </View>
        </Row>
        <ProgressBar
          percent={level.progress}
          accessibility={{ label: t('common.level', { level: level.number }), value: toNext }}
          height={12}
          onBrown
        />
        <Row spread>
          <Text variant="tag" color="onBrown">
            {t('childView.xp', { xp })}
          </Text>
          <Text variant="tag" color="onBrown">
            {toNext}
          </Text>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: 12,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.brown,
  },
  // Exit lies over the banner's corner.
  child: { gap: 12, paddingRight: MIN_TOUCH_SIZE + space.xs },
  ring: { padding: 2, borderRadius: radius.pill },
  below: { flexBasis: '100%' },
  name: { flex: 1, alignItems: 'flex-start' },
});
