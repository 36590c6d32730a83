import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

const styles = StyleSheet.create({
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
