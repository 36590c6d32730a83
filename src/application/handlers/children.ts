import type { Handler } from '../actions';
import { groupByChallenge, recordsFrom } from '../challengeRecords';
import type { FieldErrors } from '../fieldErrors';
import { MAX_LENGTH } from '../ranges';
import { fail, ok, type Result } from '../result';
import { familyUsage, hasRoom, planAt } from '../rules/plan';
import { readText } from '../rules/text';

export function readChildName(typed: string): Result<string, FieldErrors> {
  const read = readText(typed, MAX_LENGTH.childName);
  return read.ok ? read : fail(new Map([['name', read.error]]));
}

export const saveChild: Handler<'child/save'> = (state, { id, name, avatarId }, { now }) => {
  const read = readChildName(name);
  if (!read.ok) return fail({ kind: 'invalid', fieldErrors: read.error });

  const { records, settings } = state;
  const before = records.children.find((child) => child.id === id);
  if (
    !before &&
    !hasRoom(planAt(settings, now.getTime()), 'children', familyUsage(records).children)
  ) {
    return fail({ kind: 'limit', limit: 'children' });
  }

  const saved = { createdAt: now.toISOString(), ...before, id, name: read.value, avatarId };
  const children = before
    ? records.children.map((child) => (child === before ? saved : child))
    : [...records.children, saved];
  return ok({ settings, records: recordsFrom(children, groupByChallenge(records).values()) });
};

export const deleteChild: Handler<'child/delete'> = (state, { id }) => {
  const { records } = state;
  const children = records.children.filter((child) => child.id !== id);
  if (children.length === records.children.length) return ok(state);
  const kept = [...groupByChallenge(records).values()].filter(
    ({ challenge }) => challenge.childId !== id,
  );
  return ok({ ...state, records: recordsFrom(children, kept) });
};
