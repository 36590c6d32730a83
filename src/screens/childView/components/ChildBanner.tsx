import { StyleSheet, View } from 'react-native';
import type { Profile } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { Column, pageColumn } from '#/components/common/Stacks';
import { FitText, Text } from '#/components/common/Text';
import { LevelBar } from '#/components/LevelBadge';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';

/** The child's picture, name and XP. On a short screen it leaves room for a bar and its prize. */
export function ChildBanner({ profile: { child, level, xp } }: { profile: Profile }) {
  const t = useT();
  const { short } = useBreakpoints();
  return (
    <View style={styles.banner}>
      <Column style={pageColumn}>
        <View style={[styles.child, short && styles.sideBySide]}>
          <Avatar avatarId={child.avatarId} size={short ? 56 : 112} />
          <View style={short ? styles.beside : styles.below}>
            <FitText
              variant={short ? 'title' : 'display'}
              color="onBrown"
              heading={1}
              center={!short}
            >
              {child.name}
            </FitText>
            <Text variant="label" color="gold" center={!short}>
              {t('childView.xp', { xp })}
            </Text>
          </View>
        </View>
        <LevelBar level={level} onBrown />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingBottom: 12,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    backgroundColor: colors.brown,
  },
  child: { alignItems: 'center', columnGap: 12, rowGap: space.xs },
  sideBySide: { flexDirection: 'row' },
  beside: { flex: 1 },
  below: { alignSelf: 'stretch' },
});
