import { useLayoutEffect, useRef } from 'react';

/** A browser does not report a text's lines, so the word is left to overflow, and is measured. */
export function useWordOverflow(shrink?: (ratio: number) => void) {
  const ref = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    const text = ref.current;
    if (!text || !shrink) return;
    const observer = new ResizeObserver(async () => {
      await document.fonts.ready;
      // Both widths are rounded, so a pixel is kept in hand.
      if (text.scrollWidth > text.clientWidth) shrink((text.clientWidth - 1) / text.scrollWidth);
    });
    observer.observe(text);
    return () => observer.disconnect();
  }, [shrink]);

  return shrink && { ref, style: { wordWrap: 'normal' } };
}
