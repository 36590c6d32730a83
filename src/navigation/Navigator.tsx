import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectViewingChild } from '#/application/selectors/childView';
import { useReducedMotion } from '#/hooks/useReducedMotion';
import { useStore } from '#/hooks/useStore';
import { ChildFormScreen } from '#/screens/childForm/ChildFormScreen';
import { ChildViewScreen } from '#/screens/childView/ChildViewScreen';
import { ChallengeDetailScreen } from '#/screens/detail/ChallengeDetailScreen';
import { ChallengeEditorScreen } from '#/screens/editor/ChallengeEditorScreen';
import { HistoryScreen } from '#/screens/history/HistoryScreen';
import { EnterMarksScreen } from '#/screens/marks/EnterMarksScreen';
import { PremiumScreen } from '#/screens/premium/PremiumScreen';
import { EditRewardsScreen } from '#/screens/rewards/EditRewardsScreen';
import { colors } from '#/theme/colors';
import { prefetchAssets } from '#/theme/prefetchAssets';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

/** With `getComponent` and Metro's inline requires, a screen's code first runs when it is opened. */
export function Navigator() {
  const { t } = useTranslation();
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
            getComponent={() => ChildViewScreen}
            options={{ gestureEnabled: false }}
          />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="ChildForm" getComponent={() => ChildFormScreen} />
            <Stack.Screen name="ChallengeEditor" getComponent={() => ChallengeEditorScreen} />
            <Stack.Screen name="ChallengeDetail" getComponent={() => ChallengeDetailScreen} />
            <Stack.Screen name="EnterMarks" getComponent={() => EnterMarksScreen} />
            <Stack.Screen name="EditRewards" getComponent={() => EditRewardsScreen} />
            <Stack.Screen name="History" getComponent={() => HistoryScreen} />
            <Stack.Screen name="Premium" getComponent={() => PremiumScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
