import type { Category } from '../catalogue';
import { subjectKey } from './subjectNames';
import {
  isFutureDated,
  isRunning,
  isWhole,
  type ChallengeSummary,
  type SubjectLine,
} from './summary';
import { withoutCounter } from './titles';

// The one rule for "last time". Every screen compares a result with others through this file.

/** A child's challenges that can fairly be compared, such as their term tests. It is never stored. */
export interface Series {
  /** Its first challenge's id. */
  id: string;
  /** Oldest first. */
  challenges: ChallengeSummary[];
  newest: ChallengeSummary;
  /** The subjects of the newest challenge. */
  subjectKeys: ReadonlySet<string>;
}

/** All of one child's challenges, newest first. */
interface OwnChallenges {
  challenges: ChallengeSummary[];
}

export const subjectKeysOf = (subjects: { name: string }[]) =>
  new Set(subjects.map(({ name }) => subjectKey(name)));

/**
 * The series that a challenge joins. It has the category, and at least half of the longer of their
 * two subject lists. The closest match wins, and then the first in the list.
 */
export function findMatchingSeries(all: Series[], category: Category, keys: ReadonlySet<string>) {
  let best: Series | undefined;
  let bestShare = 0;
  for (const series of all) {
    if (series.newest.challenge.category !== category) continue;
    let shared = 0;
    for (const key of keys) if (series.subjectKeys.has(key)) shared += 1;
    const share = shared / Math.max(keys.size, series.subjectKeys.size);
    if (share < 0.5 || share <= bestShare) continue;
    best = series;
    bestShare = share;
  }
  return best;
}

const seriesCache = new WeakMap<ChallengeSummary[], ReturnType<typeof groupIntoSeries>>();

function groupIntoSeries(newestFirst: ChallengeSummary[]) {
  const all: Series[] = [];
  const byChallenge = new Map<string, Series>();
  for (const newest of [...newestFirst].reverse()) {
    const { id, category, status } = newest.challenge;
    if (status === 'draft') continue;
    const subjectKeys = subjectKeysOf(newest.subjects);
    const match = findMatchingSeries(all, category, subjectKeys);
    const series: Series = match ?? { id, challenges: [], newest, subjectKeys };
    series.challenges.push(newest);
    series.newest = newest;
    series.subjectKeys = subjectKeys;
    if (match) all.splice(all.indexOf(match), 1);
    all.unshift(series);
    byChallenge.set(id, series);
  }
  return { all, byChallenge };
}

function grouped({ challenges }: OwnChallenges) {
  const groups = seriesCache.get(challenges) ?? groupIntoSeries(challenges);
  seriesCache.set(challenges, groups);
  return groups;
}

/** A child's series, the one with the newest challenge first. */
export const allSeries = (child: OwnChallenges) => grouped(child).all;

export const seriesOf = (child: OwnChallenges, { challenge }: ChallengeSummary) =>
  grouped(child).byChallenge.get(challenge.id);

export const seriesName = ({ newest }: Series) => withoutCounter(newest.challenge.title);

/** A series' whole results up to today, oldest first. */
export const resultsOf = (series: Series | undefined, today: number) =>
  series?.challenges.filter((summary) => isWhole(summary) && !isFutureDated(summary, today)) ?? [];

/** The whole results before this one in its series, oldest first. */
export function earlierResults(child: OwnChallenges, summary: ChallengeSummary) {
  const challenges = seriesOf(child, summary)?.challenges ?? [];
  return challenges.slice(0, challenges.lastIndexOf(summary)).filter(isWhole);
}

export const lastTimeOf = (child: OwnChallenges, summary: ChallengeSummary) =>
  earlierResults(child, summary).at(-1);

/** Whether the challenge that follows this one has been started already. */
export function hasSuccessor(child: OwnChallenges, summary: ChallengeSummary) {
  const series = seriesOf(child, summary);
  // One that was set up in advance is dated before this one's last mark.
  const isWaiting = ({ challenge }: ChallengeSummary) =>
    isRunning(challenge) &&
    Date.parse(challenge.createdAt) > Date.parse(summary.challenge.createdAt);
  return series?.newest !== summary || series.challenges.some(isWaiting);
}

/** A subject's line in another challenge, under any of its names. */
export const lineIn = (summary: ChallengeSummary | undefined, name: string) =>
  // Version 1 let one challenge hold a subject under two of its names.
  summary?.lines.find(({ subject }) => subject.name === name) ??
  summary?.lines.find(({ subject }) => subjectKey(subject.name) === subjectKey(name));

/** A subject's change in points. It needs a mark both times. */
export function subjectChange(line: SubjectLine, lastTime: ChallengeSummary | undefined) {
  const before = lineIn(lastTime, line.subject.name);
  return line.entry && before?.entry ? line.points - before.points : undefined;
}

/** The change between the two shown averages. */
export const averageChange = (summary: ChallengeSummary, lastTime: ChallengeSummary | undefined) =>
  lastTime && summary.average - lastTime.average;

/** Compares exact averages, so that 211 of 300 beats 209. */
const beats = (summary: ChallengeSummary, rival: ChallengeSummary) =>
  summary.total * rival.averagedOver > rival.total * summary.averagedOver;

/** The highest average, and among equals the first in the list. */
export const bestOf = (summaries: ChallengeSummary[]) =>
  summaries.reduce<ChallengeSummary | undefined>(
    (best, summary) => (!best || beats(summary, best) ? summary : best),
    undefined,
  );

export const isBestYet = (summary: ChallengeSummary, earlier: ChallengeSummary[]) =>
  isWhole(summary) && earlier.length > 0 && earlier.every((rival) => beats(summary, rival));
