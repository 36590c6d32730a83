import type { Records, Settings } from '../records';
import { daysBetween, isOverAMonthOld, MONTH_DAYS } from '../rules/dates';
import { rewardState } from '../rules/settle';
import { latestEntries } from '../rules/summary';
import type { Profile } from './family';

/** The backup is asked for at this many results that are in none. */
const UNSAVED_RESULTS_LIMIT = 10;

/** The marks and Given ticks that a restore would lose. A mark that the backup has since corrected is in it. */
export function countLostByRestore(backup: Records, phone: Records) {
  const backupMarks = latestEntries(backup.markEntries);
  const backupIds = new Set(backup.markEntries.map((entry) => entry.id));
  const marks = [...latestEntries(phone.markEntries).values()].filter(
    ({ id, subjectId, mark }) => !backupIds.has(id) && backupMarks.get(subjectId)?.mark !== mark,
  );
  const givenIn = ({ rewards }: Records) =>
    rewards.filter((reward) => rewardState(reward) === 'given').map(({ id }) => id);
  const backupTicks = new Set(givenIn(backup));
  return { marks: marks.length, ticks: givenIn(phone).filter((id) => !backupTicks.has(id)).length };
}

export type BackupDates = Pick<Settings, 'lastBackupAt' | 'backupPutOffAt'>;

/** How many results are in no backup, once that is worth saying, and until then 0. */
export function countResultsToBackUp(
  family: Profile[],
  { lastBackupAt, backupPutOffAt }: BackupDates,
  today: number,
): number {
  if (backupPutOffAt && Math.abs(daysBetween(backupPutOffAt, today)) < MONTH_DAYS) return 0;
  const backedUp = lastBackupAt ? Date.parse(lastBackupAt) : 0;
  // Each result's first mark since the backup, as a later count or correction makes it no safer.
  const entries = family
    .flatMap(({ challenges }) => challenges)
    .flatMap(
      ({ markEntries }) =>
        markEntries.find(({ enteredAt }) => Date.parse(enteredAt) > backedUp) ?? [],
    );
  const due =
    entries.length >= UNSAVED_RESULTS_LIMIT ||
    entries.some(({ enteredAt }) => isOverAMonthOld(Date.parse(enteredAt), today));
  return due ? entries.length : 0;
}
