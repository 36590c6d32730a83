import { useBreakpoints } from './useBreakpoints';

const MIN_TALL_HEIGHT = 700;

/** Whether the screen, in units of text, is too short for a full-size hero card to lead it. */
export const useShortScreen = () => useBreakpoints().textHeight < MIN_TALL_HEIGHT;
