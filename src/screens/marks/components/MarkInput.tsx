import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { NumberInput } from '#/components/common/Field';

interface Props extends ComponentProps<typeof NumberInput> {
  /** The text size setting, which the box grows with. */
  zoom: number;
}

/** A box for a mark or a count, wide enough for "999.5". */
export const MarkInput = ({ zoom, ...input }: Props) => (
  <NumberInput
    {...input}
    keyboardType="decimal-pad"
    style={[styles.input, { width: 26 + 48 * zoom }]}
  />
);

const styles = StyleSheet.create({ input: { textAlign: 'center' } });
