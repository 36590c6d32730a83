import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChallengesScreen } from '#/screens/challenges/ChallengesScreen';
import { FamilyScreen } from '#/screens/family/FamilyScreen';
import { LeaderboardsScreen } from '#/screens/leaderboards/LeaderboardsScreen';
import { SettingsScreen } from '#/screens/settings/SettingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabRoutes>();

export const Tabs = () => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <TabScene>{children}</TabScene>}
  >
    <Tab.Screen name="Family" component={FamilyScreen} />
    <Tab.Screen name="Challenges" getComponent={() => ChallengesScreen} />
    <Tab.Screen name="Leaderboards" getComponent={() => LeaderboardsScreen} />
    <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
  </Tab.Navigator>
);
