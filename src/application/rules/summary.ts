import { isHabit } from '../catalogue';
import type { ChallengeRecords } from '../challengeRecords';
import type { Challenge, MarkEntry, Subject } from '../records';
import { startOfDay } from './dates';
import { pointsFor, progressOf, averageOf } from './points';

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
export function resultTime({ challenge, markEntries }: ChallengeRecords): number | undefined {
  if (challenge.finishedAt) return Date.parse(challenge.finishedAt);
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
    date: startOfDay(resultTime(group) ?? challenge.createdAt),
  };
  summaryCache.set(group, summary);
  return summary;
}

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
