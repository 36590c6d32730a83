export interface Span {
  top: number;
  bottom: number;
}

interface RowSpan extends Span {
  id: string;
}

/** Where things were on the screen when a drag began. */
export interface DragLayout {
  fingerY: number;
  list: Span;
  rows: RowSpan[];
  dragged: RowSpan;
}

const EDGE_HEIGHT = 56;
const MAX_SCROLL_PER_FRAME = 12;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** Keeps the dragged row inside the list. */
export const dragOffset = ({ list, dragged }: DragLayout, distance: number) =>
  clamp(distance, list.top - dragged.top, list.bottom - dragged.bottom);

/** Which way a row steps aside, once the dragged row's edge has passed its middle: -1 is up. */
export function stepAside(row: Span, dragged: Span, offset: number): number {
  'worklet';
  const middle = (row.top + row.bottom) / 2;
  if (row.top > dragged.top && dragged.bottom + offset > middle) return -1;
  return row.top < dragged.top && dragged.top + offset < middle ? 1 : 0;
}

export const dropIndex = ({ rows, dragged }: DragLayout, offset: number) =>
  rows.reduce((index, row) => index - stepAside(row, dragged, offset), rows.indexOf(dragged));

/**
 * How far the page has scrolled after one more frame. It scrolls only towards an edge that the
 * finger has moved to, and only until that end of the list is in view.
 */
export function nextScroll(
  { fingerY, list }: DragLayout,
  viewport: Span,
  moved: number,
  scrolled: number,
) {
  const y = fingerY + moved;
  const upperEdge = Math.min(viewport.top + EDGE_HEIGHT, fingerY);
  const lowerEdge = Math.max(viewport.bottom - EDGE_HEIGHT, fingerY);
  const depth = clamp((y - clamp(y, upperEdge, lowerEdge)) / EDGE_HEIGHT, -1, 1);
  return clamp(
    scrolled + depth * MAX_SCROLL_PER_FRAME,
    Math.min(list.top - viewport.top, scrolled),
    Math.max(list.bottom - viewport.bottom, scrolled),
  );
}
