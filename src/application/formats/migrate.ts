import * as v from 'valibot';

/** A parsed document or backup that has not been validated, so any part of it may be damaged. */
type Json = Record<string, unknown>;

const rowsOf = (list: unknown): unknown[] => (Array.isArray(list) ? list : []);

const reopenedSchema = v.object({
  status: v.picklist(['active', 'goal_reached']),
  id: v.string(),
  finishedAt: v.string(),
});
const entrySchema = v.object({
  challengeId: v.string(),
  subjectId: v.string(),
  enteredAt: v.string(),
});

/**
 * Version 2 adds only optional fields, such as `givenAt`. And a reopened challenge loses its date
 * once a subject gets its first mark, where version 1 kept it.
 */
function toVersion2(json: Json): Json {
  const reopened = rowsOf(json.challenges).filter((row) => v.is(reopenedSchema, row));
  if (reopened.length === 0) return json;

  const finishTimes = new Map(reopened.map((row) => [row.id, Date.parse(row.finishedAt)]));
  const entries = rowsOf(json.markEntries).filter((row) => v.is(entrySchema, row));
  const isAfterFinish = ({ challengeId, enteredAt }: v.InferOutput<typeof entrySchema>) =>
    Date.parse(enteredAt) > (finishTimes.get(challengeId) ?? Infinity);
  const markedBefore = new Set(
    entries.filter((row) => !isAfterFinish(row)).map((row) => row.subjectId),
  );
  const outdated = new Set(
    entries.filter((row) => !markedBefore.has(row.subjectId)).map((row) => row.challengeId),
  );
  const challenges = rowsOf(json.challenges).map((row) =>
    v.is(reopenedSchema, row) && outdated.has(row.id) ? { ...row, finishedAt: undefined } : row,
  );
  return { ...json, challenges };
}

/** Each step takes the version before it, starting from 1. A new version is one more entry. */
const MIGRATIONS = [toVersion2];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Brings a stored document or a backup up to the current version, before it is validated. */
export const migrate = (json: Json & { schemaVersion: number }) =>
  MIGRATIONS.slice(json.schemaVersion - 1).reduce<Json>((older, step) => step(older), json);
