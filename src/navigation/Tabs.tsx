import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FamilyScreen } from '#/screens/family/FamilyScreen';
import { lazyScreen } from './lazyScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabRoutes>();

const challenges = lazyScreen('ChallengesScreen');
const leaderboards = lazyScreen('LeaderboardsScreen');
const settings = lazyScreen('SettingsScreen');

export const Tabs = () => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <TabScene>{children}</TabScene>}
  >
    <Tab.Screen name="Family" component={FamilyScreen} />
    <Tab.Screen name="Challenges" getComponent={challenges} />
    <Tab.Screen name="Leaderboards" getComponent={leaderboards} />
    <Tab.Screen name="Settings" getComponent={settings} />
  </Tab.Navigator>
);
