export interface Place {
  rank: number;
  crowned: boolean;
}

export type Ranked<Row> = Row & Place;

/**
 * Highest value first, and equal values share a rank (1, 1, 3). A crown needs a rival, and never
 * goes to zero or a fall.
 */
export function rank<Row extends { value: number }>(rows: Row[]): Ranked<Row>[] {
  const sorted = [...rows].sort((a, b) => b.value - a.value);
  return sorted.map((row) => {
    const place = sorted.findIndex((other) => other.value === row.value) + 1;
    return { ...row, rank: place, crowned: place === 1 && row.value > 0 && rows.length > 1 };
  });
}
