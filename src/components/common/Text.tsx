import { useState, type ComponentProps } from 'react';
import {
  Dimensions,
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps,
} from 'react-native';
import { useLanguage } from '#/hooks/useLanguage';
import { TEXT_ZOOM } from '#/theme/fonts';
import {
  MAX_FONT_SCALE,
  textColors,
  typeStylesFor,
  type TextColor,
  type Variant,
} from '#/theme/type';
import { useWordOverflow } from './useWordOverflow';

interface Props extends TextProps {
  variant?: Variant;
  color?: TextColor;
  center?: boolean;
  /** Takes the free width of a row. */
  grow?: boolean;
  heading?: 1 | 2;
}

const MIN_FONT_SIZE = 10;
const MIN_SCALE = 0.4;

/**
 * With `fit`, and always when the text size setting is raised, the font shrinks until the longest
 * word fits on a line, rather than split it.
 */
export const Text = ({ fit, ...props }: Props & { fit?: boolean }) =>
  fit || Dimensions.get('window').fontScale * TEXT_ZOOM > 1 ? (
    <ShrinkingText {...props} />
  ) : (
    <StyledText {...props} />
  );

function ShrinkingText(props: Props) {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = typeStylesFor(useLanguage())[props.variant ?? 'body'];
  const minScale = Math.max(MIN_SCALE, MIN_FONT_SIZE / (fontSize * fontScale));

  // Another text, type size or window starts again from the full size.
  const layoutKey = [props.children, fontSize, fontScale, width].join();
  const [shrunk, setShrunk] = useState({ layoutKey, scale: 1 });
  const scale = shrunk.layoutKey === layoutKey ? shrunk.scale : 1;
  const shrink = (ratio: number) =>
    setShrunk({ layoutKey, scale: Math.max(minScale, scale * ratio) });
  const watch = useWordOverflow(scale > minScale ? shrink : undefined);

  const size = scale < 1 && {
    fontSize: fontSize * scale,
    lineHeight: Math.ceil(lineHeight * scale),
  };
  return <StyledText {...props} {...watch} style={[props.style, watch?.style, size]} />;
}

function StyledText({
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

/** Small, quiet text. */
export const Caption = (props: ComponentProps<typeof Text>) => (
  <Text variant="caption" color="quiet" {...props} />
);

/** At the usual text size, shorter words fit any box in the app. */
const LONG_WORD = /\S{7}/;

/** Text that may hold a name, which must not be split. A short one is not even measured. */
export const FitText = (props: ComponentProps<typeof Text> & { children: string }) => (
  <Text {...props} fit={LONG_WORD.test(props.children)} />
);

/** The length of the longest word in these texts: a rough guide to the column that they need. */
export const longestWord = (texts: string[]) =>
  texts.flatMap((text) => text.split(' ')).reduce((most, word) => Math.max(most, word.length), 0);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
