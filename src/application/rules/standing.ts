import type { Bundle } from '../bundles';
import type { Challenge, MarkEntry, Subject } from '../records';
import { pointsFor, progressOf, scoreOf } from './points';

export interface SubjectLine {
  subject: Subject;
  /** The subject's latest entry, if it has a mark. */
  entry: MarkEntry | undefined;
  points: number;
}

/** Where a challenge stands, derived from its records. */
export interface Standing extends Bundle {
  lines: SubjectLine[];
  marked: number;
  total: number;
  toGo: number;
  reached: boolean;
  progress: number;
  score: number;
  /** When it was finished or, until then, last marked or made, in epoch milliseconds. */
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

function dateOf({ challenge, markEntries }: Bundle): number {
  if (challenge.status === 'finished' && challenge.finishedAt)
    return Date.parse(challenge.finishedAt);
  if (markEntries.length === 0) return Date.parse(challenge.createdAt);
  return markEntries.reduce(
    (last, entry) => Math.max(last, Date.parse(entry.enteredAt)),
    -Infinity,
  );
}

const standingCache = new WeakMap<Bundle, Standing>();

export function standingOf(bundle: Bundle): Standing {
  const cached = standingCache.get(bundle);
  if (cached) return cached;

  const { challenge, subjects, rewards, markEntries } = bundle;
  const latest = latestEntries(markEntries);
  const lines = subjects.map((subject) => {
    const entry = latest.get(subject.id);
    return { subject, entry, points: entry ? pointsFor(entry.mark, subject.maxMark) : 0 };
  });
  const total = lines.reduce((sum, line) => sum + line.points, 0);
  const standing = {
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
    score: latest.size > 0 ? scoreOf(total, subjects.length) : 0,
    date: dateOf(bundle),
  };
  standingCache.set(bundle, standing);
  return standing;
}

export const unmarkedSubjects = ({ lines }: Standing) =>
  lines.filter((line) => !line.entry).map((line) => line.subject);
