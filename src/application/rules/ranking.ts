export type Ranked<Row> = Row & { rank: number; crowned: boolean };

/** Highest value first. Equal values share a rank (1, 1, 3), and zero or a fall is never crowned. */
export function rank<Row extends { value: number }>(rows: Row[]): Ranked<Row>[] {
  const sorted = [...rows].sort((a, b) => b.value - a.value);
  return sorted.map((row) => {
    const place = sorted.findIndex((other) => other.value === row.value) + 1;
    return { ...row, rank: place, crowned: place === 1 && row.value > 0 };
  });
}
