export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 40 } as const;

/** Between the cards of a screen. */
export const CARD_GAP = 12;

export const radius = {
  control: 12,
  card: 18,
  hero: 22,
  sheet: 24,
  tabBar: 28,
  pill: 999,
} as const;

/** The smallest side of anything that can be tapped. */
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** The header's and tab bar's heights, and the space around a footer and the ad. */
export const BAR_SIZES = {
  regular: { header: 60, tabs: 68, footerGap: space.sm },
  compact: { header: 48, tabs: 60, footerGap: 6 },
} as const;

/** Wider screens centre a column of this width. */
export const MAX_CONTENT_WIDTH = 560;

/** The least room inside a card for three columns of English words at their usual size. */
export const THREE_COLUMNS_WIDTH = 220;

export const motion = { pressScale: 0.96, slideMs: 200, fillMs: 350 } as const;

export const shadow = {
  raised: '0 6px 16px rgba(67, 38, 23, 0.3)',
  tabBar: '0 -6px 20px rgba(30, 19, 14, 0.1)',
} as const;
