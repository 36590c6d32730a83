import { bestValue } from '#/application/rules/trend';

interface Frame {
  width: number;
  /** Where 100% and the floor lie. */
  top: number;
  bottom: number;
  /** The room that one dot's value needs. */
  labelWidth: number;
}

/** The floor lies this far below the lowest value, so that the line fills the frame. */
const FLOOR_MARGIN = 20;

/**
 * Spreads percentages evenly across a frame. Each has a dot while all their values fit side by
 * side. Past that only the first, the latest and, where it has room, the best have one.
 */
export function layOutChart<Point extends { value: number }>(
  points: Point[],
  { width, top, bottom, labelWidth }: Frame,
) {
  const values = points.map(({ value }) => value);
  const floor = Math.max(values.reduce((a, b) => Math.min(a, b)) - FLOOR_MARGIN, 0);
  const best = values.lastIndexOf(bestValue(points));
  const last = points.length - 1;
  const span = width - labelWidth;
  const fitsLabel = (steps: number) => steps * span >= labelWidth * last;
  return points.map((point, index) => {
    const fromEnd = Math.min(index, last - index);
    return {
      ...point,
      x: labelWidth / 2 + span * (last === 0 ? 0.5 : index / last),
      y: bottom - ((bottom - top) * (point.value - floor)) / (100 - floor),
      hasDot: fitsLabel(1) || fromEnd === 0 || (index === best && fitsLabel(fromEnd)),
    };
  });
}
