import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/common/Icon';
import { PressableBase } from '#/components/common/PressableBase';
import { Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { TAB_ICONS, type TabId } from '#/theme/tabIcons';

interface Props {
  name: TabId;
  selected: boolean;
  onOpen: (name: string) => void;
}

export function TabButton({ name, selected, onOpen }: Props) {
  const t = useT();
  const textColor = selected ? 'brown' : 'quiet';
  return (
    <PressableBase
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
          color={textColor}
        />
      </View>
      <Text variant="tab" color={textColor}>
        {t(`tabs.${name}`)}
      </Text>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { paddingHorizontal: 11, paddingVertical: space.xs, borderRadius: radius.pill },
  iconSelected: { backgroundColor: colors.wash },
});
