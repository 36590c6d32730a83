interface Frame {
  width: number;
  /** Where 100% and 0% lie. */
  top: number;
  bottom: number;
  /** The room that one dot's value needs. */
  labelWidth: number;
}

/**
 * Spreads percentages evenly across a frame. Each has a dot while all their values fit side by
 * side. Past that the dots thin out, counting back from the latest.
 */
export function layOutChart<Point extends { value: number }>(
  points: Point[],
  { width, top, bottom, labelWidth }: Frame,
) {
  const last = points.length - 1;
  const span = width - labelWidth;
  const stride = Math.max(Math.ceil((labelWidth * last) / span), 1);
  return points.map((point, index) => ({
    ...point,
    x: labelWidth / 2 + span * (last === 0 ? 0.5 : index / last),
    y: bottom - ((bottom - top) * point.value) / 100,
    hasDot: (last - index) % stride === 0,
  }));
}
