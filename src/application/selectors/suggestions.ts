import {
  AVATAR_IDS,
  DEFAULT_AVATAR,
  isHabit,
  kindOf,
  REWARD_PRESETS,
  type Category,
  type Language,
} from '../catalogue';
import type { RewardIdea } from '../forms/rewardsForm';
import { GOAL_POINT_RANGE } from '../ranges';
import { hasResult } from '../rules/personalBest';
import { subjectKey } from '../rules/subjectNames';
import { isFutureDated } from '../rules/summary';
import { foldName } from '../rules/text';
import { quickAddNames } from '../subjectCatalogue';
import type { Profile } from './family';

/** The first item of each key, in order. */
function uniqueBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => {
    const key = keyOf(item);
    return !seen.has(key) && seen.add(key);
  });
}

const RECENT_CHALLENGES = 10;
const MAX_RECENT_NAMES = 8;
const MAX_RECENT_REWARDS = 3;

/**
 * The quick-add subjects of a school category, then the child's own most recent names for this kind
 * of challenge, then any marked subject of the open one, so that it can always be brought back.
 */
export function selectSubjectNames(
  profile: Profile,
  category: Category,
  language: Language,
  marked: { name: string }[],
): string[] {
  const quickAdd = isHabit(category) ? [] : quickAddNames(language);
  const recent = profile.challenges
    .filter(({ challenge }) => kindOf(challenge.category) === kindOf(category))
    .slice(0, RECENT_CHALLENGES)
    .flatMap(({ subjects }) => subjects.map((subject) => subject.name));
  const offered = uniqueBy([...quickAdd, ...new Set(recent)], subjectKey);
  return uniqueBy(
    [...offered.slice(0, quickAdd.length + MAX_RECENT_NAMES), ...marked.map((row) => row.name)],
    subjectKey,
  );
}

/** The child's own most recent rewards, then the presets, less those that are listed already. */
export function selectRewardIdeas(
  profile: Profile,
  listed: RewardIdea[],
  presetTitle: (id: (typeof REWARD_PRESETS)[number]['id']) => string,
): RewardIdea[] {
  const presets = REWARD_PRESETS.map(({ id, icon }) => ({ icon, title: presetTitle(id) }));
  const keyOf = ({ title }: RewardIdea) => foldName(title);
  const taken = new Set(listed.map(keyOf));
  const recent = profile.challenges.slice(0, RECENT_CHALLENGES).flatMap(({ rewards }) => rewards);
  return uniqueBy([...uniqueBy(recent, keyOf).slice(0, MAX_RECENT_REWARDS), ...presets], keyOf)
    .filter((idea) => !taken.has(keyOf(idea)))
    .map(({ title, icon }) => ({ title, icon }));
}

/** The total of the child's last finished challenge in the category, if it can be a goal. */
export function selectLastTotal(
  profile: Profile,
  category: Category,
  today: number,
): number | undefined {
  const total = profile.finished.find(
    (summary) =>
      hasResult(summary) &&
      summary.challenge.category === category &&
      !isFutureDated(summary, today),
  )?.total;
  return total && total <= GOAL_POINT_RANGE.max ? total : undefined;
}

export const selectUnusedAvatar = (family: Profile[]) =>
  AVATAR_IDS.find((id) => family.every(({ child }) => child.avatarId !== id)) ?? DEFAULT_AVATAR;
