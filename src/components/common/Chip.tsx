import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { PressableBase, type PressableBaseProps } from './PressableBase';
import { Text } from './Text';

interface Props extends Pick<PressableBaseProps, 'label' | 'role' | 'selected' | 'onPress'> {
  /** The visible text, where it is shorter than the name. */
  text?: string;
  leading?: ReactNode;
}

export const Chip = ({ text, leading, ...pressable }: Props) => (
  <PressableBase {...pressable} style={[styles.chip, pressable.selected && styles.selected]}>
    {leading}
    <Text variant="tag" color={pressable.selected ? 'onBrown' : 'brown'}>
      {text ?? pressable.label}
    </Text>
  </PressableBase>
);

interface FilterProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One row of chips, which scrolls out to the screen's edges. A single choice shows none. */
export function FilterChips<Value>({ options, value, onChange }: FilterProps<Value>) {
  if (options.length < 2) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {options.map((option, index) => (
        <Chip
          key={index}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  row: { paddingHorizontal: space.lg, gap: space.sm },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  selected: { backgroundColor: colors.brown, borderColor: colors.brown },
});
