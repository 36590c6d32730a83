import { useWindowDimensions } from 'react-native';
import { TEXT_ZOOM } from '#/theme/fonts';
import { BAR_SIZES, MAX_CONTENT_WIDTH, space } from '#/theme/metrics';
import { useLanguage } from './useLanguage';

/** Nothing stands side by side at `small`, two things can at `medium`, and three at `large`. */
type Width = 'small' | 'medium' | 'large';

/** The screen's size in units of text, so that large text lays out as a small screen does. */
export function useBreakpoints() {
  const window = useWindowDimensions();
  const zoom = window.fontScale * TEXT_ZOOM;
  const wordZoom = zoom * (useLanguage() === 'en' ? 1 : 1.2);
  const columnWidth = Math.min(window.width, MAX_CONTENT_WIDTH);
  const textWidth = columnWidth / wordZoom;
  const width: Width = textWidth < 260 ? 'small' : textWidth < 350 ? 'medium' : 'large';
  const short = window.height / zoom < 700;
  return {
    zoom,
    /** How much wider than English at its usual size a word is. */
    wordZoom,
    width,
    /** The points that there are across the inside of a card. */
    cardWidth: columnWidth - 2 * (space.lg + space.md),
    /** No room for full-size bars and hero cards. */
    short,
    bars: BAR_SIZES[short ? 'compact' : 'regular'],
  };
}
