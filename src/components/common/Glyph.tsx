import { StyleSheet, Text } from 'react-native';
import { colors, type ColorName } from '../../theme/colors';
import glyphs from '../../theme/glyphs.json';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = ({ name, size = 20, color = 'brown' }: IconProps) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[styles.icon, { width: size, fontSize: size, lineHeight: size, color: colors[color] }]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

export const Emoji = ({ symbol, size }: { symbol: string; size: number }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={{ fontSize: size, lineHeight: size * 1.3, color: colors.text }}
  >
    {symbol}
  </Text>
);

const styles = StyleSheet.create({
  icon: { fontFamily: 'Ionicons', flexShrink: 0, userSelect: 'none' },
});
