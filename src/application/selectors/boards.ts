import { CATEGORIES, isHabit, type Category } from '../catalogue';
import type { Child } from '../records';
import { isOverAMonthOld } from '../rules/dates';
import { allSeries, averageChange, bestOf, earlierResults, lastTimeOf } from '../rules/series';
import {
  hasResult,
  isFutureDated,
  isRunning,
  isSchool,
  isWhole,
  type ChallengeSummary,
} from '../rules/summary';
import { averageValue, type ResultValue } from '../rules/trend';
import type { Profile } from './family';

export type BoardFilter = 'like' | 'all' | Category;

/** What every board is drawn from. */
export interface BoardScope {
  family: Profile[];
  filter: BoardFilter;
  today: number;
}

/** A child's number on a board, and the challenge that it comes from. */
export type BoardEntry = ResultValue & { child: Child };

/** Its value is the change of average since `from`. */
export type Improvement = BoardEntry & { from: ChallengeSummary; sinceFirst: number | undefined };

export interface Place {
  rank: number;
  crowned: boolean;
}

export interface Headline {
  /** `latest` is shown while no one is crowned. */
  kind: 'leading' | 'topScorer' | 'mostImproved' | 'latest';
  entry: BoardEntry;
  tiedWith: Child[];
}

/**
 * Highest value first, and equal values share a rank (1, 1, 3). A crown needs a rival, and never
 * goes to zero or a fall.
 */
export function rank<Row extends { value: number }>(rows: Row[]): (Row & Place)[] {
  const sorted = [...rows].sort((a, b) => b.value - a.value);
  return sorted.map((row) => {
    const place = sorted.findIndex((other) => other.value === row.value) + 1;
    return { ...row, rank: place, crowned: place === 1 && row.value > 0 && rows.length > 1 };
  });
}

export const categoryOf = (filter: BoardFilter) =>
  filter === 'like' || filter === 'all' ? undefined : filter;

/** A child's challenges that have marks, in this category or in all, newest first. */
export const resultsIn = ({ challenges }: Profile, category?: Category) =>
  challenges.filter(
    (summary) => hasResult(summary) && (!category || summary.challenge.category === category),
  );

/** The chips, and the one in use: `chosen` while it is among them, and otherwise the first. */
export function selectBoardFilters(family: Profile[], chosen: BoardFilter | undefined) {
  const used = new Set(
    family.flatMap((profile) => resultsIn(profile).map(({ challenge }) => challenge.category)),
  );
  const categories = CATEGORIES.filter((category) => used.has(category));
  const mixed =
    (categories.some(isHabit) && !categories.every(isHabit)) ||
    family.some(
      (profile) =>
        allSeries(profile).filter(({ challenges }) => challenges.some(hasResult)).length > 1,
    );
  const usual: BoardFilter = mixed ? 'like' : 'all';
  const options: BoardFilter[] = mixed ? ['like', 'all'] : ['all'];
  if (mixed || categories.length > 1) options.push(...categories);
  return { options, selected: options.find((option) => option === chosen) ?? usual };
}

export const hasBoardResults = (family: Profile[]) =>
  family.some(({ challenges }) => challenges.some(hasResult));

/** The school results if there are at least this many, and otherwise all. Under All, always all. */
function preferSchool(results: ChallengeSummary[], filter: BoardFilter, least = 1) {
  const school = results.filter(isSchool);
  return filter !== 'all' && school.length >= least ? school : results;
}

function improvementOf(
  profile: Profile,
  results: ChallengeSummary[],
  filter: BoardFilter,
): Improvement | undefined {
  const finished = preferSchool(
    results.filter(({ challenge }) => !isRunning(challenge)),
    filter,
    2,
  );
  const lastTimeAmongThem = (result: ChallengeSummary) => {
    const lastTime = lastTimeOf(profile, result);
    return lastTime && finished.includes(lastTime) ? lastTime : undefined;
  };
  const paired = filter === 'all' ? undefined : finished.find(lastTimeAmongThem);
  const [summary, from] = paired ? [paired, lastTimeAmongThem(paired)] : finished;
  if (!summary || !from) return undefined;
  const first = filter === 'all' ? finished.at(-1) : paired && earlierResults(profile, paired)[0];
  return {
    child: profile.child,
    summary,
    from,
    value: summary.average - from.average,
    sinceFirst: first === from ? undefined : averageChange(summary, first),
  };
}

/** All that the Personal and Family boards say of one child. */
function standingOf(profile: Profile, { filter, today }: BoardScope) {
  const all = resultsIn(profile, categoryOf(filter));
  const own = preferSchool(all, filter);
  const isDated = (summary: ChallengeSummary) => !isFutureDated(summary, today);
  const whole = own.filter((summary) => isWhole(summary) && isDated(summary));
  const improvement = improvementOf(profile, all.filter(isDated), filter);
  const isNewer = (summary: ChallengeSummary) =>
    !improvement || all.indexOf(summary) < all.indexOf(improvement.summary);
  // A partly marked challenge is used only when there is no whole result.
  const best = bestOf(own.filter(isWhole)) ?? bestOf(own);
  return {
    child: profile.child,
    best,
    active: bestOf(own.filter(({ challenge }) => isRunning(challenge))),
    latest: whole[0] ?? own.find(isDated),
    improvement,
    /** A newer result, which Most improved leaves out for not being finished. */
    uncounted: whole.find((summary) => isRunning(summary.challenge) && isNewer(summary)),
    /** A result that would go unseen, as its date keeps it out of the improvement. */
    misdated: all.find((result) => result !== best && !isDated(result)),
  };
}

/** Each child against their own record. */
export const selectStandings = (scope: BoardScope) =>
  scope.family.map((profile) => standingOf(profile, scope));

function headlineOf(kind: Headline['kind'], [entry, ...tied]: BoardEntry[]) {
  return entry && { kind, entry, tiedWith: tied.map(({ child }) => child) };
}

/** The children against each other. Those with no number for a board follow it, unranked. */
export function selectFamilyBoard(scope: BoardScope) {
  const standings = selectStandings(scope);
  const ranksSchoolOnly =
    scope.filter !== 'all' && standings.some(({ best }) => best && isSchool(best));
  const isRanked = (summary: ChallengeSummary) => !ranksSchoolOnly || isSchool(summary);

  const topScorers = rank(
    standings.flatMap(({ child, active }) =>
      active && isRanked(active) ? { child, ...averageValue(active) } : [],
    ),
  );
  const mostImproved = rank(
    standings.flatMap(({ improvement, uncounted }) =>
      improvement && isRanked(improvement.summary) && isRanked(improvement.from)
        ? { ...improvement, uncounted }
        : [],
    ),
  );
  const newestFirst = standings
    .flatMap(({ child, latest }) => (latest ? { child, ...averageValue(latest) } : []))
    .sort((a, b) => b.summary.date - a.summary.date);
  const leftOutOf = (rows: BoardEntry[]) =>
    standings.filter(({ child }) => rows.every((row) => row.child !== child));
  const leaders = topScorers.filter((row) => row.crowned);
  const leadIsOld = leaders.some(({ summary }) => isOverAMonthOld(summary.date, scope.today));

  return {
    headline:
      headlineOf(leadIsOld ? 'topScorer' : 'leading', leaders) ??
      headlineOf(
        'mostImproved',
        mostImproved.filter((row) => row.crowned),
      ) ??
      headlineOf('latest', newestFirst.slice(0, 1)),
    topScorers,
    unrankedScorers: leftOutOf(topScorers),
    mostImproved,
    unrankedImprovers: leftOutOf(mostImproved),
  };
}
