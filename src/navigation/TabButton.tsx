import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Glyph';
import { Tap } from '../components/common/Tap';
import { Text } from '../components/common/Text';
import { useWords } from '../hooks/useWords';
import { colors } from '../theme/colors';
import { radius, space } from '../theme/metrics';
import { TAB_ICONS, type TabRoutes } from './routes';

interface Props {
  name: keyof TabRoutes;
  selected: boolean;
  onOpen: (name: string) => void;
}

export function TabButton({ name, selected, onOpen }: Props) {
  const t = useWords();
  const ink = selected ? 'brown' : 'quiet';
  return (
    <Tap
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
          color={ink}
        />
      </View>
      <Text variant="tab" color={ink}>
        {t(`tabs.${name}`)}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { paddingHorizontal: 11, paddingVertical: space.xs, borderRadius: radius.pill },
  iconSelected: { backgroundColor: colors.wash },
});
