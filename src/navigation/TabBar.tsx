import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/common/Icon';
import { PressableBase } from '#/components/common/PressableBase';
import { Text } from '#/components/common/Text';
import { TAB_ICONS, type TabId } from '#/components/layout/Header';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { MAX_CONTENT_WIDTH, radius, shadow, space } from '#/theme/metrics';
import { CENTRE_SIZE, CentreButton } from './CentreButton';

interface TabButtonProps {
  name: TabId;
  selected: boolean;
  onOpen: (name: string) => void;
}

function TabButton({ name, selected, onOpen }: TabButtonProps) {
  const t = useT();
  const textColor = selected ? 'brown' : 'quiet';
  return (
    <PressableBase
      role="tab"
      label={t(`tabs.${name}`)}
      selected={selected}
      onPress={() => onOpen(name)}
      style={styles.tab}
    >
      <View style={[styles.icon, selected && styles.iconSelected]}>
        <Icon
          name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color={textColor}
        />
      </View>
      <Text variant="tab" color={textColor}>
        {t(`tabs.${name}`)}
      </Text>
    </PressableBase>
  );
}

export function TabBar({ state, navigation: { navigate }, insets }: BottomTabBarProps) {
  const { bars } = useBreakpoints();
  const current = state.routes[state.index]?.name;
  const tab = (name: TabId) => (
    <TabButton name={name} selected={name === current} onOpen={navigate} />
  );

  return (
    <View role="navigation" style={styles.host}>
      <BlurView intensity={24} tint="light" style={[StyleSheet.absoluteFill, styles.glass]}>
        <View style={styles.frost} />
      </BlurView>
      <View
        role="tablist"
        collapsable={false}
        style={[styles.tabs, { height: bars.tabs, marginBottom: insets.bottom }]}
      >
        <View style={styles.side}>
          {tab('Family')}
          {tab('Challenges')}
        </View>
        <View style={styles.side}>
          {tab('Leaderboards')}
          {tab('Settings')}
        </View>
      </View>
      <CentreButton />
    </View>
  );
}

const topCorners = { borderTopLeftRadius: radius.tabBar, borderTopRightRadius: radius.tabBar };

const styles = StyleSheet.create({
  host: {
    ...topCorners,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    boxShadow: shadow.tabBar,
  },
  glass: { ...topCorners, overflow: 'hidden' },
  frost: { flex: 1, backgroundColor: colors.frostedBar },
  tabs: {
    flexDirection: 'row',
    gap: CENTRE_SIZE,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 2,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { paddingHorizontal: 11, paddingVertical: space.xs, borderRadius: radius.pill },
  iconSelected: { backgroundColor: colors.wash },
});
