import type { Child } from '../records';
import { applyFilter, filterChoiceOf, type CategoryFilter } from '../rules/categoryFilter';
import { hasResult, highestAverage, personalBestOf } from '../rules/personalBest';
import { rank } from '../rules/ranking';
import { isFutureDated, type ChallengeSummary } from '../rules/summary';
import { averageValue, trendOf, type Change, type ResultValue } from '../rules/trend';
import type { Profile } from './family';

/** What every board is drawn from. */
export interface BoardScope {
  family: Profile[];
  filter: CategoryFilter;
  today: number;
}

/** A child's number on a board, and the challenge that it comes from. */
export type LeaderboardEntry = ResultValue & { child: Child };

export type Improvement = LeaderboardEntry & Change & { sinceFirst: number };

export interface Headline {
  /** `latest` stands in while no one is crowned. */
  kind: 'topScorer' | 'mostImproved' | 'latest';
  entry: LeaderboardEntry;
  tiedWith: Child[];
}

const resultsIn = (summaries: ChallengeSummary[], filter: CategoryFilter) =>
  applyFilter(summaries, filter).filter(hasResult);

const averageTrend = (summaries: ChallengeSummary[], { filter, today }: BoardScope) =>
  trendOf(resultsIn(summaries, filter).map(averageValue), today);

function improvementOf({ child, finished }: Profile, scope: BoardScope): Improvement | undefined {
  const trend = averageTrend(finished, scope);
  if (!trend?.sinceLast) return undefined;
  return { child, summary: trend.latest.summary, ...trend.sinceLast, sinceFirst: trend.sinceFirst };
}

export const selectBoardFilters = (family: Profile[], chosen: CategoryFilter | undefined) =>
  filterChoiceOf(
    family.flatMap(({ challenges }) => challenges),
    chosen,
  );

export const hasBoardResults = (family: Profile[]) =>
  family.some(({ challenges }) => challenges.some(hasResult));

/** Each child against their own record. */
export const selectPersonalBests = (scope: BoardScope) =>
  scope.family.map((profile) => {
    const results = resultsIn(profile.challenges, scope.filter);
    const best = personalBestOf(results);
    return {
      child: profile.child,
      best,
      improvement: improvementOf(profile, scope),
      /** A result that would go unseen, as its date keeps it out of the improvement. */
      misdated: results.find((result) => result !== best && isFutureDated(result, scope.today)),
    };
  });

function headlineOf(kind: Headline['kind'], [entry, ...tied]: LeaderboardEntry[]) {
  return entry && { kind, entry, tiedWith: tied.map(({ child }) => child) };
}

/** The children against each other. Those with no number for a board follow it, unranked. */
export function selectFamilyBoard(scope: BoardScope) {
  const children = scope.family.map((profile) => ({
    child: profile.child,
    active: highestAverage(resultsIn(profile.running, scope.filter)),
    latest: averageTrend(profile.challenges, scope)?.latest,
    improvement: improvementOf(profile, scope),
  }));
  const topScorers = rank(
    children.flatMap(({ child, active }) => (active ? { child, ...averageValue(active) } : [])),
  );
  const mostImproved = rank(children.flatMap(({ improvement }) => improvement ?? []));
  const newestFirst = children
    .flatMap(({ child, latest }) => (latest ? { child, ...latest } : []))
    .sort((a, b) => b.summary.date - a.summary.date);
  const crowned = (row: { crowned: boolean }) => row.crowned;

  return {
    headline:
      headlineOf('topScorer', topScorers.filter(crowned)) ??
      headlineOf('mostImproved', mostImproved.filter(crowned)) ??
      headlineOf('latest', newestFirst.slice(0, 1)),
    topScorers,
    withoutActive: children.filter(({ active }) => !active),
    mostImproved,
    withoutHistory: children.filter(({ improvement }) => !improvement),
  };
}
