import { groupBy, uniqueBy } from '../lists';
import type { Child } from '../records';
import { countedDays } from '../rules/counts';
import { daysBetween } from '../rules/dates';
import { isOutOfReach } from '../rules/need';
import { rewardsIn } from '../rules/settle';
import { isSchool, lastEntryTime, type ChallengeSummary } from '../rules/summary';
import { foldName } from '../rules/text';
import { countResultsToBackUp, type BackupDates } from './backup';
import { selectPrizes } from './childView';
import { selectRunning, type ChallengeWithChild, type Profile } from './family';

const MAX_TODOS = 3;
const UNFINISHED_DAYS = 60;

/** One child's rewards of one title that are won and still owed. */
export interface RewardGroup {
  child: Child;
  title: string;
  icon: string;
  /** Oldest first. */
  ids: string[];
}

export const selectRewardsToGive = (family: Profile[]): RewardGroup[] =>
  family.flatMap(({ child, challenges }) =>
    [...groupBy(rewardsIn(challenges, 'unlocked'), ({ title }) => foldName(title)).values()].map(
      (rewards) => ({
        child,
        title: rewards[0].title,
        icon: rewards[0].icon,
        ids: rewards.map(({ id }) => id).reverse(),
      }),
    ),
  );

export type Todo =
  | { kind: 'count' | 'finish'; selection: ChallengeWithChild }
  | { kind: 'give'; groups: RewardGroup[] }
  | { kind: 'backUp'; results: number };

/** A goal set at the start of a term rightly waits months for its first mark. */
function isLeftUnfinished({ summary }: ChallengeWithChild, today: number): boolean {
  if (isSchool(summary) && summary.marked === 0) return false;
  return (
    daysBetween(lastEntryTime(summary) || summary.challenge.createdAt, today) >= UNFINISHED_DAYS
  );
}

const needsCount = ({ summary }: ChallengeWithChild, today: number) =>
  !isSchool(summary) &&
  summary.lines.some(({ subject, entry }) => entry?.mark !== subject.maxMark) &&
  !countedDays(summary).includes(today);

/** What needs doing, most pressing first. Each kind gets a line before any gets a second. */
export function selectTodos(family: Profile[], backups: BackupDates, today: number): Todo[] {
  const running = selectRunning(family);
  const unfinished = running.filter((selection) => isLeftUnfinished(selection, today));
  const uncounted = running.filter(
    (selection) => !unfinished.includes(selection) && needsCount(selection, today),
  );
  const groups = selectRewardsToGive(family);
  const results = countResultsToBackUp(family, backups, today);
  const all: Todo[] = [
    ...uncounted.map((selection) => ({ kind: 'count', selection }) as const),
    ...(groups.length > 0 ? [{ kind: 'give', groups } as const] : []),
    ...(results > 0 ? [{ kind: 'backUp', results } as const] : []),
    ...unfinished.map((selection) => ({ kind: 'finish', selection }) as const),
  ];
  const shown = [...new Set([...uniqueBy(all, ({ kind }) => kind), ...all])].slice(0, MAX_TODOS);
  return all.filter((todo) => shown.includes(todo));
}

/** Lower comes first: a reward still to win, a goal without one, a goal won, one out of reach. */
function tierOf(summary: ChallengeSummary): number {
  if (summary.reached) return 2;
  if (isOutOfReach(summary)) return 3;
  return selectPrizes(summary).length > 0 ? 0 : 1;
}

/** The running challenge that is nearest its reward. One whose bar is empty is not near it. */
export const selectClosestReward = (family: Profile[]): ChallengeWithChild | undefined =>
  selectRunning(family)
    .filter(({ summary }) => summary.progress > 0)
    .sort(
      ({ summary: a }, { summary: b }) =>
        tierOf(a) - tierOf(b) || b.progress - a.progress || a.toGo - b.toGo,
    )[0];
