import { useRef, useState } from 'react';
import type { ReorderableListReorderEvent as Move } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

/** Longer than the list takes to settle a dropped row. */
const SETTLE_MS = 400;

/**
 * Reports each drop once. The list calls no `onReorder` for a row let go exactly on its new place,
 * though it shows the row there. Such a drop is finished here, and `round` renews the rows' keys.
 */
export function useDrop(onMove: (move: Move) => void) {
  const unsettled = useRef<Move>(undefined);
  const [round, setRound] = useState(0);

  function settle() {
    const move = unsettled.current;
    unsettled.current = undefined;
    if (move) onMove(move);
  }

  function expect(move: Move) {
    if (move.from === move.to) return;
    unsettled.current = move;
    setTimeout(() => {
      if (unsettled.current !== move) return;
      settle();
      setRound((count) => count + 1);
    }, SETTLE_MS);
  }

  function onDragEnd({ from, to }: Move) {
    'worklet';
    scheduleOnRN(expect, { from, to });
  }

  return { round, onDragEnd, onReorder: settle };
}
