import { isHabit } from '../catalogue';
import type { Reward, State } from '../records';
import { beatsAll, comparableResults, isFinal, riseOver } from '../rules/comparison';
import { daysBetween } from '../rules/dates';
import { isOutOfReach } from '../rules/need';
import { levelOf } from '../rules/points';
import { rewardState, type RewardState } from '../rules/settle';
import { isFutureDated, type ChallengeSummary } from '../rules/summary';
import { selectProfile, type Profile } from './family';

/** The child whose view is open. While there is one, no parent screen can be reached. */
export const selectViewingChild = ({ records, settings }: State) =>
  selectProfile(records, settings.childViewChildId);

/** One reward, standing for all that have its title and its state. */
export interface GalleryItem {
  reward: Reward;
  count: number;
}

const rewardsIn = (summaries: ChallengeSummary[], state: RewardState) =>
  summaries.flatMap(({ rewards }) => rewards.filter((reward) => rewardState(reward) === state));

/** What is owed, what can still be won, what was given, and last what is out of reach. */
export function selectGallery({ running, finished }: Profile): GalleryItem[] {
  const all = [...running, ...finished];
  const inOrder = [
    ...rewardsIn(all, 'unlocked'),
    ...rewardsIn(
      running.filter((summary) => !isOutOfReach(summary)),
      'locked',
    ),
    ...rewardsIn(all, 'given'),
    ...rewardsIn(running.filter(isOutOfReach), 'locked'),
  ];
  const items = new Map<string, GalleryItem>();
  for (const reward of inOrder) {
    const key = `${rewardState(reward)}:${reward.title.toLowerCase()}`;
    const item = items.get(key);
    if (item) item.count += 1;
    else items.set(key, { reward, count: 1 });
  }
  return [...items.values()];
}

/** The rewards that a challenge's bar stands for: those not yet handed over. */
export const selectPrizes = ({ rewards }: ChallengeSummary) =>
  rewards.filter((reward) => rewardState(reward) !== 'given');

/** For this long a school result is not displaced by a week of chores. */
const SCHOOL_NEWS_DAYS = 30;

/** The child's latest whole result, with whatever there is to be proud of in it. */
export function selectLatestResult({ challenges, xp, level }: Profile, today: number) {
  const results = challenges.filter((result) => isFinal(result) && !isFutureDated(result, today));
  const school = results.find(({ challenge }) => !isHabit(challenge.category));
  const summary =
    school && daysBetween(school.date, today) <= SCHOOL_NEWS_DAYS ? school : results[0];
  if (!summary) return undefined;
  const rivals = comparableResults(summary, results.slice(results.indexOf(summary)));
  return {
    summary,
    rise: rivals[0] && riseOver(summary, rivals[0]),
    newBest: beatsAll(summary, rivals),
    newLevel: level.number > levelOf(xp - summary.total).number ? level.number : undefined,
  };
}

/** Goals that were reached and have had no confetti yet. */
export const selectUncelebrated = ({ running, finished }: Profile) =>
  [...running, ...finished].filter(({ reached, challenge }) => reached && !challenge.confettiShown);
