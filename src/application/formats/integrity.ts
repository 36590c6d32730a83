import { groupByChallenge } from '../challengeRecords';
import type { Records } from '../records';
import { summarize } from '../rules/summary';

const idsOf = (rows: { id: string }[]) => new Set(rows.map((row) => row.id));

/** Finds what a schema cannot: repeated ids, broken references and marks that do not fit. */
export function findIntegrityError(records: Records) {
  if (Object.values(records).some((rows) => idsOf(rows).size < rows.length)) return 'duplicateId';

  const childIds = idsOf(records.children);
  let ungrouped = records.subjects.length + records.rewards.length + records.markEntries.length;
  for (const group of groupByChallenge(records).values()) {
    const { challenge, subjects, rewards, markEntries, lines, marked } = summarize(group);
    if (!childIds.has(challenge.childId)) return 'orphan';
    if (challenge.status !== 'draft' && subjects.length === 0) return 'noSubjects';
    if (lines.some(({ entry, subject }) => entry && entry.mark > subject.maxMark))
      return 'markAboveMax';
    // `marked` counts an entry's subject even if it is not one of the challenge's.
    if (lines.filter(({ entry }) => entry).length < marked) return 'orphan';
    ungrouped -= subjects.length + rewards.length + markEntries.length;
  }
  return ungrouped > 0 ? 'orphan' : undefined;
}
