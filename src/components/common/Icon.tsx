import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import iconCodes from '#/theme/iconCodes.json';
import { textColors, type TextColor } from '#/theme/type';

export type IconName = keyof typeof iconCodes;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

export const Icon = ({ name, size = 20, color = 'brown' }: IconProps) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[styles.icon, textColors[color], { width: size, fontSize: size, lineHeight: size }]}
  >
    {String.fromCodePoint(iconCodes[name])}
  </Text>
);

export const Emoji = ({ symbol, size }: { symbol: string; size: number }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    style={[textColors.text, { fontSize: size, lineHeight: size * 1.3 }]}
  >
    {symbol}
  </Text>
);

export function Spinner({ color = 'brown' }: { color?: TextColor }) {
  const t = useT();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />;
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'Ionicons', flexShrink: 0, userSelect: 'none' },
});
