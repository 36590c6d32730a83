import { isHabit } from '../catalogue';
import type { ChallengeRecords } from '../challengeRecords';
import type { Challenge, MarkEntry, Subject } from '../records';
import { dayNamedBy, isOverAMonthOld, startOfDay } from './dates';
import { averageOf, pointsFor, progressOf } from './points';

export interface SubjectLine {
  subject: Subject;
  /** The subject's latest entry, if it has a mark. */
  entry: MarkEntry | undefined;
  points: number;
}

/** Where a challenge stands, derived from its records. */
export interface ChallengeSummary extends ChallengeRecords {
  lines: SubjectLine[];
  marked: number;
  total: number;
  toGo: number;
  reached: boolean;
  progress: number;
  average: number;
  /** How many subjects the average takes in: the marked ones, or all the tasks of a habit. */
  averagedOver: number;
  /** Whether it is unfinished and has subjects still to be marked. */
  partial: boolean;
  /** The day of the result, as `startOfDay` gives it. Without marks, the day that it was made. */
  date: number;
}

/** Whether a challenge takes marks, and one of the plan's slots. */
export const isRunning = ({ status }: Challenge) =>
  status === 'active' || status === 'goal_reached';

/** Each subject's entry with the last time, and among equals the last in the list. */
export function latestEntries(entries: MarkEntry[]): ReadonlyMap<string, MarkEntry> {
  const latest = new Map<string, MarkEntry>();
  for (const entry of entries) {
    const rival = latest.get(entry.subjectId);
    if (!rival || Date.parse(entry.enteredAt) >= Date.parse(rival.enteredAt)) {
      latest.set(entry.subjectId, entry);
    }
  }
  return latest;
}

/**
 * When the result came in: the last count of reading and chores, and otherwise the time at which
 * the last marked subject was first marked, so that a correction does not move it.
 */
export function markedTime({ challenge, markEntries }: ChallengeRecords): number | undefined {
  const pick = isHabit(challenge.category) ? Math.max : Math.min;
  const times = new Map<string, number>();
  for (const { subjectId, enteredAt } of markEntries) {
    const time = Date.parse(enteredAt);
    times.set(subjectId, pick(time, times.get(subjectId) ?? time));
  }
  return times.size > 0 ? [...times.values()].reduce((a, b) => Math.max(a, b)) : undefined;
}

const summaryCache = new WeakMap<ChallengeRecords, ChallengeSummary>();

export function summarize(group: ChallengeRecords): ChallengeSummary {
  const cached = summaryCache.get(group);
  if (cached) return cached;

  const { challenge, subjects, rewards, markEntries } = group;
  const latest = latestEntries(markEntries);
  const lines = subjects.map((subject) => {
    const entry = latest.get(subject.id);
    return { subject, entry, points: entry ? pointsFor(entry.mark, subject.maxMark) : 0 };
  });
  const total = lines.reduce((sum, line) => sum + line.points, 0);
  const averagedOver = isHabit(challenge.category) ? subjects.length : latest.size;
  const summary = {
    challenge,
    subjects,
    rewards,
    markEntries,
    lines,
    marked: latest.size,
    total,
    toGo: Math.max(challenge.goalPoint - total, 0),
    reached: total >= challenge.goalPoint,
    progress: progressOf(total, challenge.goalPoint),
    average: averageOf(total, averagedOver),
    averagedOver,
    partial: challenge.status !== 'finished' && latest.size < subjects.length,
    date: challenge.finishedAt
      ? dayNamedBy(challenge.finishedAt)
      : startOfDay(markedTime(group) ?? challenge.createdAt),
  };
  summaryCache.set(group, summary);
  return summary;
}

/** The average to one decimal, so that 199 of 200 does not read as 100%. */
export const averageInTenths = ({ total, averagedOver }: ChallengeSummary) =>
  (averageOf(total * 10, averagedOver) / 10).toFixed(1);

export const unmarkedSubjects = ({ lines }: ChallengeSummary) =>
  lines.filter((line) => !line.entry).map((line) => line.subject);

/** A wrong clock or a backup can date a result after today. It is flagged, and is never the latest. */
export const isFutureDated = ({ date }: ChallengeSummary, today: number) => date > today;

/** When a mark or a count was last entered, or 0 if none has been. */
export const lastEntryTime = ({ markEntries }: ChallengeRecords) =>
  markEntries.reduce((last, { enteredAt }) => Math.max(last, Date.parse(enteredAt)), 0);

/** A habit's count can grow until its challenge is finished. */
export const isStillCounting = ({ challenge }: ChallengeRecords) =>
  isHabit(challenge.category) && isRunning(challenge);

export const isSchool = ({ challenge }: ChallengeRecords) => !isHabit(challenge.category);

/** Whether a challenge counts on boards and charts. */
export const hasResult = ({ marked, challenge }: ChallengeSummary) =>
  marked > 0 && challenge.status !== 'draft';

/** Whether it is a result that can be compared: finished, or a fully marked school challenge. */
export const isWhole = (summary: ChallengeSummary) =>
  hasResult(summary) && !summary.partial && !isStillCounting(summary);

/** Whether a reached goal is still owed its confetti. An old report card is no news. */
export const awaitsCelebration = ({ challenge, reached, date }: ChallengeSummary, today: number) =>
  reached &&
  !challenge.confettiShown &&
  (isRunning(challenge) || (challenge.status === 'finished' && !isOverAMonthOld(date, today)));

/** A subject's entries, oldest first. */
export const entriesInOrder = ({ markEntries }: ChallengeRecords, { id }: Subject) =>
  markEntries
    .filter(({ subjectId }) => subjectId === id)
    .sort((a, b) => Date.parse(a.enteredAt) - Date.parse(b.enteredAt));

/** The school mark that a correction replaced. */
export const correctedFrom = (summary: ChallengeSummary, subject: Subject) =>
  isSchool(summary) ? entriesInOrder(summary, subject).at(-2)?.mark : undefined;
