import { ISO_TIMESTAMP_REGEX } from 'valibot';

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
