import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { gradients } from '#/theme/colors';

export interface GradientProps extends ViewProps {
  tone: keyof typeof gradients;
}

export const Gradient = ({ tone, ...rest }: GradientProps) => (
  <LinearGradient {...rest} colors={gradients[tone]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} />
);
