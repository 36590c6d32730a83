import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Profile } from '#/application/selectors/family';
import { Avatar } from '#/components/Avatar';
import { HeroCard } from '#/components/common/Card';
import { IconButton } from '#/components/common/IconButton';
import { Column } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { column } from '#/components/layout/column';
import { LevelBadge } from '#/components/LevelBadge';
import { space } from '#/theme/metrics';

export function ChildBanner({
  profile: { child, level, xp },
  onExit,
}: {
  profile: Profile;
  onExit: () => void;
}) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <HeroCard style={[styles.banner, { paddingTop: top + space.xl }]}>
      <View style={[styles.exit, { top: top + space.md }]}>
        <IconButton
          kind="onBrown"
          icon="lock-closed"
          label={t('childView.exit')}
          onPress={onExit}
        />
      </View>
      <Column style={[column, styles.centred]}>
        <Avatar avatarId={child.avatarId} size={128} />
        <Text variant="display" color="onBrown" heading={1} center>
          {child.name}
        </Text>
        <Text variant="label" color="gold">
          {t('childView.xp', { xp })}
        </Text>
        <LevelBadge level={level} onBrown />
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  banner: { borderTopLeftRadius: 0, borderTopRightRadius: 0, paddingHorizontal: 0 },
  exit: { position: 'absolute', right: space.md, zIndex: 1 },
  centred: { alignItems: 'center' },
});
