/** Where each row of a list lies: by its measured height, or by an estimate until it is drawn. */
export function createRowLayout() {
  const heights = new Map<string, number>();
  let headerHeight = 0;
  let summed: { keys: string[]; estimate: number; offsets: number[] } | undefined;

  function offsetsOf(keys: string[], estimate: number) {
    if (summed?.keys !== keys || summed.estimate !== estimate) {
      let end = 0;
      const ends = keys.map((key) => (end += heights.get(key) ?? estimate));
      summed = { keys, estimate, offsets: [0, ...ends] };
    }
    return summed.offsets;
  }

  // Everything on a hidden screen measures 0, which says nothing of its height when shown.
  return {
    measureHeader(height: number) {
      if (height > 0) headerHeight = height;
    },
    measureRow(key: string, height: number) {
      if (height === 0) return;
      heights.set(key, height);
      summed = undefined;
    },
    layoutOf(keys: string[], estimate: number, index: number) {
      const [start = 0, end = start] = offsetsOf(keys, estimate).slice(index, index + 2);
      return { index, offset: headerHeight + start, length: end - start };
    },
  };
}
