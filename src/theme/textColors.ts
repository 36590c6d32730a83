import { StyleSheet } from 'react-native';
import { colors } from './colors';

/** The colours that text and icons may take. */
export const textColors = StyleSheet.create({
  text: { color: colors.text },
  quiet: { color: colors.quiet },
  brown: { color: colors.brown },
  deepBrown: { color: colors.deepBrown },
  onBrown: { color: colors.onBrown },
  gold: { color: colors.gold },
  reached: { color: colors.reached },
  error: { color: colors.error },
});

export type TextColor = keyof typeof textColors;
