import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { space } from '#/theme/metrics';

type Part = 'preview' | 'outcome' | 'row';

/**
 * Decides what stays pinned around the fields, from measured heights. A subject's name, box and
 * error come first: the outcome needs room for two such rows beside it, and the preview for one.
 */
export function usePinning() {
  const heights = useRef({ body: Infinity, preview: 0, outcome: 0, row: 0 });
  const [previewPinned, setPreviewPinned] = useState(true);
  const [outcomePinned, setOutcomePinned] = useState(true);

  function update(changes: Partial<typeof heights.current>) {
    const { body, preview, outcome, row } = Object.assign(heights.current, changes);
    const forRows = body - preview - space.md;
    setPreviewPinned(forRows >= row);
    setOutcomePinned(forRows - outcome >= 2 * row);
  }

  return {
    previewPinned,
    outcomePinned,
    onBodyLayout: (body: number) => update({ body }),
    /** A part counts at its tallest so far, so that nothing flips back and forth during typing. */
    onPartLayout: (part: Part, { nativeEvent }: LayoutChangeEvent) =>
      update({ [part]: Math.max(heights.current[part], nativeEvent.layout.height) }),
  };
}
