import { groupByChallenge } from '../challengeRecords';
import type { Records } from '../records';
import { summarize } from '../rules/summary';
import type { LoadError } from './loadError';

const idsOf = (rows: { id: string }[]) => new Set(rows.map((row) => row.id));

/** Finds what a schema cannot: repeated ids, broken references and marks that do not fit. */
export function findIntegrityError(records: Records): LoadError['cause'] | undefined {
  const { children, challenges, subjects, rewards, markEntries } = records;
  if (Object.values(records).some((rows) => idsOf(rows).size < rows.length)) return 'duplicateId';

  const groups = groupByChallenge(records);
  const childIds = idsOf(children);
  const challengeOfSubject = new Map(subjects.map((subject) => [subject.id, subject.challengeId]));
  if (
    challenges.some((row) => !childIds.has(row.childId)) ||
    [...subjects, ...rewards].some((row) => !groups.has(row.challengeId)) ||
    markEntries.some((row) => challengeOfSubject.get(row.subjectId) !== row.challengeId)
  ) {
    return 'orphan';
  }
  for (const group of groups.values()) {
    if (group.challenge.status !== 'draft' && group.subjects.length === 0) return 'noSubjects';
    if (summarize(group).lines.some(({ subject, entry }) => entry && entry.mark > subject.maxMark))
      return 'markAboveMax';
  }
  return undefined;
}
