import type { TextProps } from 'react-native';

const ENDS_BETWEEN_WORDS = /[\s/–—-]$/;
const SHRINK_STEP = 0.92;

/** Props for a text that ask for a smaller font, by a ratio, while a word is wider than its box. */
export const useWordOverflow = (shrink?: (ratio: number) => void): TextProps | undefined =>
  shrink && {
    onTextLayout({ nativeEvent: { lines } }) {
      if (lines.slice(0, -1).some(({ text }) => !ENDS_BETWEEN_WORDS.test(text)))
        shrink(SHRINK_STEP);
    },
  };
