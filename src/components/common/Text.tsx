import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useLanguage } from '#/hooks/useLanguage';
import { textColors, type TextColor } from '#/theme/textColors';
import { MAX_FONT_SCALE, typeStylesFor, type Variant } from '#/theme/type';

interface Props extends TextProps {
  variant?: Variant;
  color?: TextColor;
  center?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  heading?: 1 | 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  grow,
  heading,
  style,
  ...rest
}: Props) {
  const language = useLanguage();
  return (
    <NativeText
      {...rest}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      style={[
        typeStylesFor(language)[variant],
        styles.text,
        textColors[color],
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
