interface Frame {
  left: number;
  right: number;
  /** Where 100% and the floor lie. */
  top: number;
  bottom: number;
  /** The room that one dot's value needs. */
  labelWidth: number;
}

const SCALE_STEP = 25;

/**
 * Spreads percentages evenly across a frame, over a scale from 100 down to just below the lowest.
 * Each has a dot while all their values fit side by side. Past that only the first, the latest and,
 * where it has room, the best have one.
 */
export function layOutChart<Point extends { value: number }>(
  results: Point[],
  { left, right, top, bottom, labelWidth }: Frame,
) {
  const values = results.map(({ value }) => value);
  const lowest = values.reduce((a, b) => Math.min(a, b), 100 - 2 * SCALE_STEP);
  const steps = Math.ceil((100 - lowest) / SCALE_STEP);
  const yOf = (value: number) => top + ((bottom - top) * (100 - value)) / (steps * SCALE_STEP);

  const best = values.lastIndexOf(values.reduce((a, b) => Math.max(a, b), 0));
  const last = results.length - 1;
  const span = right - left - labelWidth;
  const fitsLabel = (apart: number) => apart * span >= labelWidth * last;
  return {
    scale: Array.from({ length: steps + 1 }, (_, step) => 100 - step * SCALE_STEP).map((value) => ({
      value,
      y: yOf(value),
    })),
    points: results.map((result, index) => {
      const fromEnd = Math.min(index, last - index);
      return {
        result,
        x: left + labelWidth / 2 + span * (last === 0 ? 0.5 : index / last),
        y: yOf(result.value),
        hasDot: fitsLabel(1) || fromEnd === 0 || (index === best && fitsLabel(fromEnd)),
      };
    }),
  };
}
