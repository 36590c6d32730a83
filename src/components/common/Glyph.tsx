import { StyleSheet, Text } from 'react-native';
import glyphs from '../../theme/glyphs.json';
import { inks, type Ink } from '../../theme/inks';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Ink;
}

export const Icon = ({ name, size = 20, color = 'brown' }: IconProps) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[styles.icon, inks[color], { width: size, fontSize: size, lineHeight: size }]}
  >
    {String.fromCodePoint(glyphs[name])}
  </Text>
);

export const Emoji = ({ symbol, size }: { symbol: string; size: number }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[inks.text, { fontSize: size, lineHeight: size * 1.3 }]}
  >
    {symbol}
  </Text>
);

const styles = StyleSheet.create({
  icon: { fontFamily: 'Ionicons', flexShrink: 0, userSelect: 'none' },
});
