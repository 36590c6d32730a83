import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { inks, type Ink } from '../../theme/inks';
import { MOST_ZOOM, typeStylesFor, type Variant } from '../../theme/type';

interface Props extends TextProps {
  variant?: Variant;
  color?: Ink;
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
      maxFontSizeMultiplier={MOST_ZOOM[variant]}
      style={[
        typeStylesFor(language)[variant],
        styles.text,
        inks[color],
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
