import * as v from 'valibot';
import { isTimestamp, toLocalTimestamp } from '../rules/dates';
import { isRow } from './listSchema';

/** A parsed document or backup that has not been validated, so any part of it may be damaged. */
type Json = Record<string, unknown>;

export const rowsOf = (list: unknown): unknown[] => (Array.isArray(list) ? list : []);

const reopenedSchema = v.object({
  status: v.picklist(['active', 'goal_reached']),
  id: v.string(),
  finishedAt: v.string(),
});
const isReopened = (row: unknown): row is v.InferOutput<typeof reopenedSchema> =>
  isRow(row) && row.status !== 'finished' && v.is(reopenedSchema, row);

const entrySchema = v.object({ challengeId: v.string(), enteredAt: v.string() });

/** Drops the date of each reopened challenge that has no entry for which `wasThere` holds. */
function withoutEmptyResultDates(
  json: Json,
  wasThere: (enteredAt: string, finishedAt: string) => boolean,
): Json {
  const reopened = new Map(
    rowsOf(json.challenges)
      .filter(isReopened)
      .map((row) => [row.id, row]),
  );
  if (reopened.size === 0) return json;
  for (const entry of rowsOf(json.markEntries).filter((row) => v.is(entrySchema, row))) {
    const challenge = reopened.get(entry.challengeId);
    if (challenge && wasThere(entry.enteredAt, challenge.finishedAt)) reopened.delete(challenge.id);
  }
  const challenges = rowsOf(json.challenges).map((row) =>
    isReopened(row) && reopened.has(row.id) ? { ...row, finishedAt: undefined } : row,
  );
  return { ...json, challenges };
}

/** Version 2 adds optional fields, such as `givenAt`, and makes `finishedAt` the result's date. */
const toVersion2 = (json: Json) =>
  withoutEmptyResultDates(
    json,
    (enteredAt, finishedAt) => Date.parse(enteredAt) <= Date.parse(finishedAt),
  );

function withLocalDate(row: unknown) {
  if (!isRow(row) || typeof row.finishedAt !== 'string' || !isTimestamp(row.finishedAt)) return row;
  const finishedAt = toLocalTimestamp(Date.parse(row.finishedAt));
  // At the very ends of the calendar, the local day has no four-digit year.
  return /^\d/.test(finishedAt) ? { ...row, finishedAt } : row;
}

/** In version 3 a result's day is the one that `finishedAt` names, so it takes the phone's zone. */
function toVersion3(older: Json): Json {
  const json = withoutEmptyResultDates(older, () => true);
  return Array.isArray(json.challenges)
    ? { ...json, challenges: json.challenges.map(withLocalDate) }
    : json;
}

/** Each step takes the version before it, starting from 1. A new version is one more entry. */
const MIGRATIONS = [toVersion2, toVersion3];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Brings a stored document or a backup up to the current version, before it is validated. */
export const migrate = (json: Json & { schemaVersion: number }) =>
  MIGRATIONS.slice(json.schemaVersion - 1).reduce<Json>((older, step) => step(older), json);
