import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { selectViewingChild } from '../application/selectors/childView';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useStored } from '../hooks/useStored';
import { useWords } from '../hooks/useWords';
import { colors } from '../theme/colors';
import { later } from './later';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const childForm = later('ChildFormScreen');
const editor = later('ChallengeEditorScreen');
const detail = later('ChallengeDetailScreen');
const marks = later('EnterMarksScreen');
const rewards = later('EditRewardsScreen');
const history = later('HistoryScreen');
const premium = later('PremiumScreen');
const childView = later('ChildViewScreen');

export function Navigator() {
  const t = useWords();
  const reducedMotion = useReducedMotion();
  const childIsViewing = useStored((state) => selectViewingChild(state) !== undefined);

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
      >
        {childIsViewing ? (
          // As the only route, Child View has nothing behind it to go back to.
          <Stack.Screen
            name="ChildView"
            getComponent={childView}
            options={{ gestureEnabled: false }}
          />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ChildForm" getComponent={childForm} />
            <Stack.Screen name="ChallengeEditor" getComponent={editor} />
            <Stack.Screen name="ChallengeDetail" getComponent={detail} />
            <Stack.Screen name="EnterMarks" getComponent={marks} />
            <Stack.Screen name="EditRewards" getComponent={rewards} />
            <Stack.Screen name="History" getComponent={history} />
            <Stack.Screen name="Premium" getComponent={premium} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
