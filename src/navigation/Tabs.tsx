import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { later } from './later';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { WhileFocused } from './WhileFocused';

const Tab = createBottomTabNavigator<TabRoutes>();

const challenges = later('ChallengesScreen');
const leaderboards = later('LeaderboardsScreen');
const settings = later('SettingsScreen');

export const Tabs = () => (
  <Tab.Navigator
    tabBar={(props) => <TabBar {...props} />}
    screenOptions={{ headerShown: false }}
    screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
  >
    <Tab.Screen name="Family" component={FamilyScreen} />
    <Tab.Screen name="Challenges" getComponent={challenges} />
    <Tab.Screen name="Leaderboards" getComponent={leaderboards} />
    <Tab.Screen name="Settings" getComponent={settings} />
  </Tab.Navigator>
);
