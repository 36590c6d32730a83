import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Icon } from './common/Icon';
import { PressableBase } from './common/PressableBase';

interface Props {
  label: string;
  options: string[];
  value: string;
  nameOf: (option: string, index: number) => string;
  draw: (option: string) => ReactNode;
  onChange: (option: string) => void;
}

/** A grid of pictures to choose one from. */
export const PictureRadioGroup = ({ label, options, value, nameOf, draw, onChange }: Props) => (
  <View role="radiogroup" aria-label={label} collapsable={false} style={styles.grid}>
    {options.map((option, index) => (
      <View key={option} style={styles.cell}>
        <PressableBase
          role="radio"
          label={nameOf(option, index)}
          selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.chosen]}
        >
          {draw(option)}
          {option === value && (
            <View style={styles.tick}>
              <Icon name="checkmark" size={14} color="onBrown" />
            </View>
          )}
        </PressableBase>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: '25%', alignItems: 'center' },
  option: {
    width: 66,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.brown },
  tick: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.brown,
  },
});
