import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../components/common/Card';
import { Icon } from '../components/common/Glyph';
import { Tap } from '../components/common/Tap';
import { Text } from '../components/common/Text';
import { colors } from '../theme/colors';
import { radius, shadow, space, WIDEST_COLUMN } from '../theme/metrics';
import { TAB_ICONS, type TabRoutes } from './routes';
import { useEnterMarks } from './useEnterMarks';

const SIDES = [
  ['Family', 'Challenges'],
  ['Leaderboards', 'Settings'],
] as const;
const CENTRE = 60;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const enterMarks = useEnterMarks();
  const current = state.routes[state.index]?.name;

  const tab = (name: keyof TabRoutes) => {
    const selected = name === current;
    const ink = selected ? 'brown' : 'quiet';
    return (
      <Tap
        key={name}
        role="tab"
        label={t(`tabs.${name}`)}
        selected={selected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.icon, selected && styles.iconSelected]}>
          <Icon
            name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={22}
            color={ink}
          />
        </View>
        <Text variant="tab" color={ink}>
          {t(`tabs.${name}`)}
        </Text>
      </Tap>
    );
  };

  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.host}
    >
      <BlurView intensity={24} tint="light" style={[StyleSheet.absoluteFill, styles.glass]}>
        <View style={styles.frost} />
      </BlurView>
      <View role="tablist" style={[styles.tabs, { marginBottom: insets.bottom }]}>
        {SIDES.map((names) => (
          <View key={names[0]} style={styles.side}>
            {names.map(tab)}
          </View>
        ))}
      </View>
      <Tap label={t('marks.enter')} onPress={enterMarks} style={styles.centre}>
        <HeroCard style={styles.disc}>
          <View style={styles.ring}>
            <Icon name="pencil" size={24} color="onBrown" />
          </View>
        </HeroCard>
      </Tap>
    </View>
  );
}

const shoulders = { borderTopLeftRadius: radius.tabBar, borderTopRightRadius: radius.tabBar };

const styles = StyleSheet.create({
  host: {
    ...shoulders,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    boxShadow: shadow.tabBar,
  },
  glass: { ...shoulders, overflow: 'hidden' },
  frost: { flex: 1, backgroundColor: colors.frostedBar },
  tabs: {
    flexDirection: 'row',
    gap: CENTRE,
    height: 68,
    width: '100%',
    maxWidth: WIDEST_COLUMN,
    alignSelf: 'center',
    paddingHorizontal: 2,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { paddingHorizontal: 11, paddingVertical: space.xs, borderRadius: radius.pill },
  iconSelected: { backgroundColor: colors.wash },
  centre: {
    position: 'absolute',
    top: -space.xs,
    alignSelf: 'center',
    borderRadius: radius.pill,
    boxShadow: shadow.raised,
  },
  disc: { width: CENTRE, height: CENTRE, padding: space.xs, borderRadius: radius.pill },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.washOnBrown,
  },
});
