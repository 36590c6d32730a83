import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { ScreenProps } from '#/hooks/useStackNavigation';
import { useServices, useStore } from '#/hooks/useStore';
import { FamilyScreen } from '#/screens/family/FamilyScreen';
import { lazyScreen } from './lazyScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const challenges = lazyScreen('ChallengesScreen');
const leaderboards = lazyScreen('LeaderboardsScreen');
const settings = lazyScreen('SettingsScreen');

/**
 * Hides an unselected tab from the keyboard and screen readers. iOS does so by itself, and there
 * `display: 'none'` would drop the tab's native views at each switch.
 */
function HiddenUnlessSelected({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const selected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={selected ? styles.shown : styles.hidden}>{children}</View>;
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>) {
  const { formKeeper } = useServices();
  const unreadable = useStore(({ loadError }) => loadError !== undefined);

  // The tabs mount at launch and after the grown-up question, so a kept form never opens past it.
  useEffect(() => {
    if (unreadable) return;
    const { marks, editor } = formKeeper.prune();
    if (marks) navigation.navigate('EnterMarks', { id: marks.id, draft: marks.draft });
    if (editor) navigation.navigate('ChallengeEditor', { id: editor.id, draft: editor.draft });
  }, [formKeeper, navigation, unreadable]);

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={
        Platform.OS !== 'ios'
          ? ({ children }) => <HiddenUnlessSelected>{children}</HiddenUnlessSelected>
          : undefined
      }
    >
      <Tab.Screen name="Family" component={FamilyScreen} />
      <Tab.Screen name="Challenges" getComponent={challenges} />
      <Tab.Screen name="Leaderboards" getComponent={leaderboards} />
      <Tab.Screen name="Settings" getComponent={settings} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
