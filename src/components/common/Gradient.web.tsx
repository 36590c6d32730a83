import { StyleSheet, View } from 'react-native';
import { gradients } from '#/theme/colors';
import type { GradientProps } from './Gradient';

/** Plain CSS, since in a browser expo-linear-gradient measures each view and then draws it again. */
export const Gradient = ({ tone, style, ...rest }: GradientProps) => (
  <View {...rest} style={[styles[tone], style]} />
);

const styles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(gradients).map(([tone, stops]) => [
      tone,
      { backgroundImage: `linear-gradient(to bottom right, ${stops.join()})` },
    ]),
  ),
);
