/** Draws a screenful of a list first, and keeps only the rows near the viewport. */
export const LONG_LIST = { initialNumToRender: 6, maxToRenderPerBatch: 4, windowSize: 5 } as const;
