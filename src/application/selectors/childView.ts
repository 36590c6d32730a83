import { groupBy, uniqueBy } from '../lists';
import type { Reward, State } from '../records';
import { DAY_MS, isOverAMonthOld, MONTH_DAYS } from '../rules/dates';
import { isOutOfReach } from '../rules/need';
import { levelOf } from '../rules/points';
import { earlierResults, isBestYet, seriesOf } from '../rules/series';
import { rewardsIn, rewardState } from '../rules/settle';
import {
  awaitsCelebration,
  entriesInOrder,
  hasResult,
  isFutureDated,
  isRunning,
  isSchool,
  isStillCounting,
  isWhole,
  lastEntryTime,
  type ChallengeSummary,
} from '../rules/summary';
import { foldName } from '../rules/text';
import { selectProfile, type Profile } from './family';

export const selectViewingChild = ({ records, settings }: State) =>
  selectProfile(records, settings.childViewChildId);

/** One reward, standing for all that have its title and its state. */
export interface GalleryItem {
  reward: Reward;
  count: number;
}

/** What is owed, what can still be won, what was given, and last what is out of reach. */
export function selectGallery({ running, challenges }: Profile): GalleryItem[] {
  const inOrder = [
    ...rewardsIn(challenges, 'unlocked'),
    ...rewardsIn(
      running.filter((summary) => !isOutOfReach(summary)),
      'locked',
    ),
    ...rewardsIn(challenges, 'given'),
    ...rewardsIn(running.filter(isOutOfReach), 'locked'),
  ];
  const groups = groupBy(inOrder, (reward) => `${rewardState(reward)}:${foldName(reward.title)}`);
  return [...groups.values()].map((rewards) => ({ reward: rewards[0], count: rewards.length }));
}

/** What a challenge's bar stands for: the rewards not yet handed over, or else those that it won. */
export function selectPrizes({ rewards, reached }: ChallengeSummary): Reward[] {
  const toCome = rewards.filter((reward) => rewardState(reward) !== 'given');
  return toCome.length === 0 && reached ? rewards : toCome;
}

/** The ids of the goals that have had no confetti yet, newest first. */
export const selectUncelebrated = ({ challenges }: Profile, today: number) =>
  challenges
    .filter((summary) => awaitsCelebration(summary, today))
    .map(({ challenge }) => challenge.id);

/** The challenge whose mark last took the child up to their present level. */
function findLevelUp({ challenges, xp, level }: Profile, today: number): string | undefined {
  const since = today - MONTH_DAYS * DAY_MS;
  const gains = challenges
    .filter((summary) => lastEntryTime(summary) >= since)
    .flatMap((summary) => summary.subjects.map((subject) => entriesInOrder(summary, subject)))
    .flatMap((entries) =>
      entries.map(({ challengeId, points, enteredAt }, index) => ({
        challengeId,
        time: Date.parse(enteredAt),
        points: points - (entries[index - 1]?.points ?? 0),
      })),
    )
    .filter(({ time }) => time >= since)
    .sort((a, b) => b.time - a.time);
  let before = xp;
  return gains.find(({ points }) => levelOf((before -= points)).number < level.number)?.challengeId;
}

/** The rise in points over as many subjects, and otherwise in the average. A fall is not told. */
function riseOver(summary: ChallengeSummary, lastTime: ChallengeSummary) {
  const rise =
    summary.averagedOver === lastTime.averagedOver
      ? ({ unit: 'points', amount: summary.total - lastTime.total } as const)
      : ({ unit: 'average', amount: summary.average - lastTime.average } as const);
  return rise.amount > 0 ? rise : undefined;
}

/** A challenge, with all that the child is told of it. */
export interface ChallengeNews {
  summary: ChallengeSummary;
  rise?: ReturnType<typeof riseOver>;
  bestYet?: boolean;
  newLevel?: number;
  missed?: boolean;
}

const hasGoodNews = ({ rise, bestYet, newLevel }: ChallengeNews) =>
  Boolean(rise || bestYet || newLevel);

function placeOf(news: ChallengeNews): number {
  const { summary, missed } = news;
  // Last week's words would push this week's stars out of a small child's view.
  const isLastWeek = !isSchool(summary) && !isRunning(summary.challenge);
  if (summary.reached || hasGoodNews(news)) return (isLastWeek ? 2 : 0) + (missed ? 1 : 0);
  return missed || isOutOfReach(summary) ? 4 : 2;
}

/**
 * Child View's cards, each result on one of them, good news first. The newest of the goals being
 * celebrated leads. Every running challenge has a card, and a finished one only while it is news.
 */
export function selectNews(profile: Profile, celebratedIds: string[], today: number) {
  const recent = profile.challenges.filter(
    (summary) =>
      !isOverAMonthOld(summary.date, today) && !isFutureDated(summary, today) && hasResult(summary),
  );
  const levelUpId = findLevelUp(profile, today);

  function newsOf(summary: ChallengeSummary): ChallengeNews {
    if (!recent.includes(summary)) return { summary };
    const earlier = earlierResults(profile, summary);
    const lastTime = earlier.at(-1);
    const over = !isRunning(summary.challenge) || isOutOfReach(summary);
    return {
      summary,
      rise: lastTime && isWhole(summary) ? riseOver(summary, lastTime) : undefined,
      bestYet: isBestYet(summary, earlier),
      newLevel: summary.challenge.id === levelUpId ? profile.level.number : undefined,
      missed: summary === recent[0] && over && !summary.reached,
    };
  }

  const [win, ...otherWins] = profile.challenges.filter(({ challenge }) =>
    celebratedIds.includes(challenge.id),
  );
  const finished = uniqueBy(
    recent.filter((summary) => !isStillCounting(summary)),
    (summary) => seriesOf(profile, summary),
  )
    .filter(({ challenge }) => !isRunning(challenge) && !celebratedIds.includes(challenge.id))
    .map(newsOf)
    .filter((news) => hasGoodNews(news) || news.summary === recent[0]);
  const running = profile.running.filter((summary) => summary !== win).map(newsOf);

  return {
    win: win && newsOf(win),
    otherWins: otherWins.length,
    cards: [...running, ...finished].sort((a, b) => placeOf(a) - placeOf(b)),
  };
}
