import { useState, type ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '#/hooks/useLanguage';
import { typeStylesFor } from '#/theme/type';
import { Text } from './Text';
import { watchWordOverflow } from './wordOverflow';

interface Props extends Omit<ComponentProps<typeof Text>, 'onLayout' | 'onTextLayout'> {
  children: string;
}

/** Shorter words fit any box in the app. */
const LONG_WORD = /\S{7}/;
const MIN_FONT_SIZE = 9;
const MIN_SCALE = 0.5;

/** Text for names: its font shrinks until its longest word fits on a line, rather than split it. */
export const FitText = (props: Props) =>
  LONG_WORD.test(props.children) ? <ResetOnResize {...props} /> : <Text {...props} />;

function ResetOnResize(props: Props) {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize } = typeStylesFor(useLanguage())[props.variant ?? 'body'];
  return (
    <ShrinkingText
      key={[props.children, fontSize, width, fontScale].join()}
      {...props}
      maxSize={fontSize}
      minSize={Math.max(fontSize * MIN_SCALE, MIN_FONT_SIZE / fontScale)}
    />
  );
}

function ShrinkingText({
  maxSize,
  minSize,
  ...text
}: Props & { maxSize: number; minSize: number }) {
  const [fontSize, setFontSize] = useState(maxSize);
  const shrink = (ratio: number) => setFontSize(Math.max(minSize, fontSize * ratio));
  const watch = fontSize > minSize ? watchWordOverflow(shrink) : undefined;
  // The key has each size measured, even where the box stays the same.
  return (
    <Text key={fontSize} {...text} {...watch} style={[text.style, watch?.style, { fontSize }]} />
  );
}
