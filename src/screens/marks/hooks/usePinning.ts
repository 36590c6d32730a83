import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { space } from '#/theme/metrics';

type Part = 'preview' | 'switch' | 'outcome' | 'row';

/** The switch goes by a fixed height, so that typing never swaps it with the preview. */
const MIN_HEIGHT_BELOW_SWITCH = 200;

/**
 * Decides what stays pinned around the fields, from measured heights. A subject's name, box and
 * error come first: the preview needs room for one such row beside it, and the outcome for two.
 */
export function usePinning() {
  const heights = useRef({ body: Infinity, preview: 0, switch: 0, outcome: 0, row: 0 });
  const [previewPinned, setPreviewPinned] = useState(true);
  const [switchPinned, setSwitchPinned] = useState(true);
  const [outcomePinned, setOutcomePinned] = useState(true);

  function update(changes: Partial<typeof heights.current>) {
    const measured = Object.assign(heights.current, changes);
    const forRows = measured.body - measured.preview - space.md;
    setPreviewPinned(forRows >= measured.row);
    setSwitchPinned(forRows - measured.switch >= Math.max(measured.row, MIN_HEIGHT_BELOW_SWITCH));
    setOutcomePinned(forRows - measured.switch - measured.outcome - space.md >= 2 * measured.row);
  }

  return {
    previewPinned,
    switchPinned,
    outcomePinned,
    onBodyLayout: (body: number) => update({ body }),
    /** A part counts at its tallest so far, so that nothing flips back and forth during typing. */
    onPartLayout: (part: Part, { nativeEvent }: LayoutChangeEvent) =>
      update({ [part]: Math.max(heights.current[part], nativeEvent.layout.height) }),
  };
}
