/** A browser does not report a text's lines, so the word is left to overflow, and is measured. */
export const watchWordOverflow = (shrink: (ratio: number) => void) => ({
  style: { wordWrap: 'normal' },
  async onLayout({ nativeEvent: { target } }: { nativeEvent: { target: HTMLElement } }) {
    await document.fonts.ready;
    const { clientWidth, scrollWidth } = target;
    // Both are rounded, so a pixel is kept in hand.
    if (scrollWidth > clientWidth) shrink((clientWidth - 1) / scrollWidth);
  },
});
