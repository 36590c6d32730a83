import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { selectViewingChild } from '#/application/selectors/childView';
import { useT } from '#/hooks/useLanguage';
import { useReducedMotion } from '#/hooks/useReducedMotion';
import { useStore } from '#/hooks/useStore';
import { colors } from '#/theme/colors';
import { lazyScreen, prefetchAssets } from './lazyScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const childForm = lazyScreen('ChildFormScreen');
const editor = lazyScreen('ChallengeEditorScreen');
const detail = lazyScreen('ChallengeDetailScreen');
const marks = lazyScreen('EnterMarksScreen');
const rewards = lazyScreen('EditRewardsScreen');
const giving = lazyScreen('RewardsToGiveScreen');
const history = lazyScreen('HistoryScreen');
const premium = lazyScreen('PremiumScreen');
const childView = lazyScreen('ChildViewScreen');

export function Navigator() {
  const t = useT();
  const reducedMotion = useReducedMotion();
  const childIsViewing = useStore((state) => selectViewingChild(state) !== undefined);
  useEffect(() => prefetchAssets(), []);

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
            <Stack.Screen name="RewardsToGive" getComponent={giving} />
            <Stack.Screen name="History" getComponent={history} />
            <Stack.Screen name="Premium" getComponent={premium} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
