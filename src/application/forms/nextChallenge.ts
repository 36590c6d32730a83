import type { ChallengeRecords } from '../challengeRecords';
import { collectFieldErrors, rowField, type FieldErrors } from '../fieldErrors';
import { MAX_LENGTH, MAX_MARK_RANGE } from '../ranges';
import { fail, type Result } from '../result';
import { readWhole } from '../rules/numbers';
import { isRunning, type ChallengeSummary } from '../rules/summary';
import { readText } from '../rules/text';
import { nextTitle } from '../rules/titles';
import type { Profile } from '../selectors/family';

// New paper, Start next, Finish and start next, and Repeat all make the next challenge here.

/** How the next challenge's rows differ from this one's. */
export interface RowChanges {
  /** The ids of subjects and rewards that it does without, to fit the free plan. */
  leftOut?: string[];
  /** Its own max marks as they were typed, by subject id. */
  maxMarks?: Record<string, string>;
}

/** What the parent chose for the next challenge. */
export interface NextChallenge extends RowChanges {
  id: string;
  title: string;
}

/** The title that follows a challenge's, for its own child or for a sibling. */
export function nextTitleFor({ challenges }: Profile, source: ChallengeSummary): string {
  // The child's own older titles are free again: last year had a Term 1 too.
  const place = challenges.indexOf(source);
  const taken = challenges.filter(
    ({ challenge }, index) => place < 0 || index < place || (index > place && isRunning(challenge)),
  );
  return nextTitle(
    source.challenge.title,
    taken.map(({ challenge }) => challenge.title),
  );
}

export function readMaxMarks({ leftOut = [], maxMarks = {} }: RowChanges) {
  const { fieldErrors, take } = collectFieldErrors();
  const values = new Map<string, number | undefined>();
  for (const [id, typed] of Object.entries(maxMarks)) {
    if (leftOut.includes(id)) continue;
    values.set(id, take(rowField('maxMark', id), readWhole(typed, MAX_MARK_RANGE), undefined));
  }
  return { values, fieldErrors };
}

/** The same subjects, goal and rewards with no mark, unlock or Given. Its rows keep their ids for now. */
export function blankCopyOf(
  { challenge, subjects, rewards }: ChallengeRecords,
  now: Date,
  changes: RowChanges = {},
): ChallengeRecords {
  const isKept = ({ id }: { id: string }) => !changes.leftOut?.includes(id);
  const kept = subjects.filter(isKept);
  const maxMarks = readMaxMarks(changes).values;
  return {
    challenge: {
      ...challenge,
      // With fewer subjects, the goal still asks the same of each.
      goalPoint: Math.round((challenge.goalPoint * kept.length) / subjects.length) || 1,
      status: 'active',
      createdAt: now.toISOString(),
      finishedAt: undefined,
      confettiShown: false,
    },
    subjects: kept.map((row) => ({ ...row, maxMark: maxMarks.get(row.id) ?? row.maxMark })),
    rewards: rewards
      .filter(isKept)
      .map((reward) => ({ ...reward, unlockedAt: undefined, givenAt: undefined })),
    markEntries: [],
  };
}

export function withNewIds(
  group: ChallengeRecords,
  challengeId: string,
  newId: () => string,
): ChallengeRecords {
  const ids = new Map(group.subjects.map(({ id }) => [id, newId()]));
  const subjectId = (id: string) => ids.get(id) ?? id;
  return {
    challenge: { ...group.challenge, id: challengeId },
    subjects: group.subjects.map((row, order) => ({
      ...row,
      id: subjectId(row.id),
      challengeId,
      order,
    })),
    rewards: group.rewards.map((row, order) => ({ ...row, id: newId(), challengeId, order })),
    markEntries: group.markEntries.map((row) => ({
      ...row,
      challengeId,
      subjectId: subjectId(row.subjectId),
    })),
  };
}

export function readNextTitle(typed: string): Result<string, FieldErrors> {
  const read = readText(typed, MAX_LENGTH.title);
  return read.ok ? read : fail(new Map([['title', read.error]]));
}
