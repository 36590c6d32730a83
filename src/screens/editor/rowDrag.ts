import type { View } from 'react-native';
import { State as GestureState, type PanGestureHandlerProps } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import type { ScrollAreaControls } from '#/components/common/ScrollArea';
import { MIN_TOUCH_SIZE } from '#/theme/metrics';
import { dragOffset, dropIndex, nextScroll, type DragLayout, type Span } from './dragLayout';

export interface Drag {
  layout: DragLayout;
  /** How far the dragged row is from its place. */
  offset: SharedValue<number>;
}

interface Options {
  scrollArea: ScrollAreaControls;
  /** Called when a row is lifted, and with nothing when it is let go. */
  onLift: (drag: Drag | undefined) => void;
  onDrop: (id: string, toIndex: number) => void;
}

/** Less than a scroll view waits for, so that the drag wins on a handle. */
const START_DISTANCE = 6;

function measureLayout(list: View, yInList: number): DragLayout | undefined {
  const { top, bottom } = list.getBoundingClientRect();
  const fingerY = top + yInList;
  const rows = Array.from(list.children, (row) => {
    const box = row.getBoundingClientRect();
    return { id: row.id, top: box.top, bottom: box.bottom };
  });
  const dragged = rows.find((row) => fingerY < row.bottom);
  return dragged && { fingerY, list: { top, bottom }, rows, dragged };
}

/**
 * Drags a list's rows by the handles down its left side, with one gesture for them all. Each row's
 * view has the row's `id`.
 */
export function createRowDrag({ scrollArea, onLift, onDrop }: Options) {
  let list: View | null = null;
  let touchDown = { y: 0, absoluteY: 0 };
  let current: (Drag & { moved: number; scrolled: number }) | undefined;
  let justDropped = false;

  async function scrollAtEdges(drag: NonNullable<typeof current>) {
    const startOffset = scrollArea.getOffset();
    const onFrame = (viewport: Span) => {
      if (drag !== current || !list) return;
      const scrolled = nextScroll(drag.layout, viewport, drag.moved, drag.scrolled);
      if (scrolled !== drag.scrolled) {
        drag.scrolled = scrolled;
        drag.offset.set(dragOffset(drag.layout, drag.moved + scrolled));
        scrollArea.scrollTo(startOffset + scrolled);
      }
      requestAnimationFrame(() => onFrame(viewport));
    };
    onFrame(await scrollArea.measureViewport());
  }

  function lift() {
    const layout = list && measureLayout(list, touchDown.y);
    if (!layout) return;
    current = { layout, offset: makeMutable(0), moved: 0, scrolled: 0 };
    onLift({ layout, offset: current.offset });
    void scrollAtEdges(current);
  }

  function letGo(released: boolean) {
    if (!current) return;
    const { layout, moved, scrolled } = current;
    current = undefined;
    onLift(undefined);
    if (released) onDrop(layout.dragged.id, dropIndex(layout, moved + scrolled));
    justDropped = true;
    setTimeout(() => (justDropped = false));
  }

  const gesture: PanGestureHandlerProps = {
    testID: 'row-drag',
    hitSlop: { left: 0, width: MIN_TOUCH_SIZE },
    activeOffsetY: [-START_DISTANCE, START_DISTANCE],
    onHandlerStateChange({ nativeEvent: { state, y, absoluteY } }) {
      if (state === GestureState.BEGAN) touchDown = { y, absoluteY };
      else if (state === GestureState.ACTIVE) lift();
      else letGo(state === GestureState.END);
    },
    onGestureEvent({ nativeEvent: { absoluteY } }) {
      if (!current) return;
      current.moved = absoluteY - touchDown.absoluteY;
      current.offset.set(dragOffset(current.layout, current.moved + current.scrolled));
    },
  };

  return {
    gesture,
    setList: (view: View | null) => void (list = view),
    /** A browser follows a mouse's drop with a click on the handle. */
    isDropClick: () => justDropped,
  };
}
