import { useWindowDimensions } from 'react-native';
import { TEXT_ZOOM } from '#/theme/fonts';
import { BAR_SIZES, MAX_CONTENT_WIDTH } from '#/theme/metrics';
import { useLanguage } from './useLanguage';

/** The screen's size in units of text, so that large text lays out as a small screen does. */
export function useBreakpoints() {
  const { width, height, fontScale } = useWindowDimensions();
  const zoom = fontScale * TEXT_ZOOM;
  const wordLength = useLanguage() === 'en' ? 1 : 1.2;
  const textWidth = Math.min(width, MAX_CONTENT_WIDTH) / zoom / wordLength;
  const short = height / zoom < 700;
  return {
    zoom,
    /** How much wider than English at its usual size a word is. */
    wordZoom: zoom * wordLength,
    textHeight: height / zoom,
    /** No room for full-size bars and hero cards. */
    short,
    bars: BAR_SIZES[short ? 'compact' : 'regular'],
    /** Room for two tiles across, but not three. */
    narrow: textWidth < 350,
    /** No room for three columns of words. */
    tight: textWidth < 290,
    /** No room for things side by side. */
    cramped: textWidth < 260,
  };
}
