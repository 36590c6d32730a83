import { ISO_TIMESTAMP_REGEX } from 'valibot';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** The local midnight that starts a time's day, in epoch milliseconds. Days are compared by it. */
export const startOfDay = (time: number | string | Date) => new Date(time).setHours(0, 0, 0, 0);

export const endOfDay = (time: number) => new Date(time).setHours(23, 59, 59, 999);

/** Calendar days from one time to another. Rounding absorbs a change to or from summer time. */
export const daysBetween = (from: number | string, to: number) =>
  Math.round((startOfDay(to) - startOfDay(from)) / DAY_MS);

/** Another clock may run ahead of this phone's, and a time in the future is not trusted. */
export const notAfter = (time: string | Date, now: Date) =>
  (new Date(time) < now ? new Date(time) : now).toISOString();

export const MONTH_DAYS = 30;

export const isOverAMonthOld = (time: number, today: number) =>
  daysBetween(time, today) > MONTH_DAYS;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** The local day as 2027-01-06. */
export function toIsoDay(time: number | Date): string {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(twoDigits).join('-');
}

/** A time with the phone's zone, as 2026-12-01T09:00:00.000+05:30. */
export function toLocalTimestamp(time: number): string {
  const minutes = -Math.round(new Date(time).getTimezoneOffset());
  const zone = `${twoDigits(Math.floor(Math.abs(minutes) / 60))}:${twoDigits(Math.abs(minutes) % 60)}`;
  return new Date(time + minutes * 60_000)
    .toISOString()
    .replace('Z', (minutes < 0 ? '-' : '+') + zone);
}

/** The day that a timestamp names in its own zone, as `startOfDay` gives it. */
export const dayNamedBy = (timestamp: string) =>
  Date.parse(`${timestamp.slice(0, 'YYYY-MM-DD'.length)}T00:00`);

/** Whether `Date` reads it as an ISO time with a zone. It reads 30 February as a day in March. */
const isParsable = (text: string) =>
  ISO_TIMESTAMP_REGEX.test(text) && !Number.isNaN(Date.parse(text));

function dayExists(text: string): boolean {
  const day = text.slice(0, 'YYYY-MM-DD'.length);
  return new Date(day).toISOString().startsWith(day);
}

export const isTimestamp = (text: string) => isParsable(text) && dayExists(text);

/** Spells a time as `Date` reads it, which moves a day that does not exist into the next month. */
export const normalizeTimestamp = (text: string) =>
  isParsable(text) && !dayExists(text) ? new Date(text).toISOString() : text;
