import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Level } from '#/application/rules/points';
import { IconButton } from '#/components/common/IconButton';
import { pageColumn, Row } from '#/components/common/Stacks';
import { LevelBadge } from '#/components/LevelBadge';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { space } from '#/theme/metrics';

/** Does not scroll, so Exit is always in view and nothing slides under the status bar. */
export function ChildTopBar({ level, onExit }: { level: Level; onExit: () => void }) {
  const t = useT();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Row style={[pageColumn, styles.row]}>
        <LevelBadge level={level} />
        <IconButton
          kind="onBrown"
          icon="lock-closed"
          label={t('childView.exit')}
          onPress={onExit}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.brown },
  row: { justifyContent: 'space-between', paddingVertical: space.sm },
});
