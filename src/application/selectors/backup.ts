import type { Records } from '../records';
import { latestEntries } from '../rules/summary';

/** How many of the phone's marks a restore would lose. One that the backup has since corrected is in it. */
export function countMarksNotIn(backup: Records, phone: Records): number {
  const backupMarks = latestEntries(backup.markEntries);
  const backupIds = new Set(backup.markEntries.map((entry) => entry.id));
  return [...latestEntries(phone.markEntries).values()].filter(
    ({ id, subjectId, mark }) => !backupIds.has(id) && backupMarks.get(subjectId)?.mark !== mark,
  ).length;
}
