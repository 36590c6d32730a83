import { groupByChallenge } from '../challengeRecords';
import type { Records } from '../records';
import { latestEntries } from '../rules/summary';

const idsOf = (rows: { id: string }[]) => new Set(rows.map((row) => row.id));

/** Finds what a schema cannot: repeated ids, broken references and marks that do not fit. */
export function findIntegrityError(records: Records) {
  if (Object.values(records).some((rows) => idsOf(rows).size < rows.length)) return 'duplicateId';

  const childIds = idsOf(records.children);
  let ungrouped = records.subjects.length + records.rewards.length + records.markEntries.length;
  for (const { challenge, subjects, rewards, markEntries } of groupByChallenge(records).values()) {
    if (!childIds.has(challenge.childId)) return 'orphan';
    if (challenge.status !== 'draft' && subjects.length === 0) return 'noSubjects';

    const latest = latestEntries(markEntries);
    let marked = 0;
    for (const { id, maxMark } of subjects) {
      const entry = latest.get(id);
      if (!entry) continue;
      if (entry.mark > maxMark) return 'markAboveMax';
      marked += 1;
    }
    if (marked < latest.size) return 'orphan';
    ungrouped -= subjects.length + rewards.length + markEntries.length;
  }
  return ungrouped > 0 ? 'orphan' : undefined;
}
