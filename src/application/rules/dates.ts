const DAY_MS = 24 * 60 * 60 * 1000;

/** The local midnight that starts a time's day, in epoch milliseconds. Days are compared by it. */
export const startOfDay = (time: number | string | Date) => new Date(time).setHours(0, 0, 0, 0);

/** Calendar days from one time to another. Rounding absorbs a change to or from summer time. */
export const daysBetween = (from: number | string, to: number) =>
  Math.round((startOfDay(to) - startOfDay(from)) / DAY_MS);

/** The local day as 2027-01-06. */
export function toIsoDay(time: number | Date): string {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}
