import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { colors } from '#/theme/colors';
import { radius, shadow, MAX_CONTENT_WIDTH } from '#/theme/metrics';
import type { TabId } from '#/theme/tabIcons';
import { CENTRE_SIZE, CentreButton } from './CentreButton';
import { TabButton } from './TabButton';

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
});
