import {
  AVATAR_IDS,
  DEFAULT_AVATAR,
  isHabit,
  REWARD_PRESETS,
  type Category,
  type Language,
} from '../catalogue';
import type { ChallengeForm } from '../forms/challengeForm';
import { removedRewards, type RewardIdea, type RewardRow } from '../forms/rewardsForm';
import { uniqueBy } from '../lists';
import { GOAL_POINT_RANGE } from '../ranges';
import type { Reward } from '../records';
import {
  allSeries,
  findMatchingSeries,
  lastTimeOf,
  resultsOf,
  subjectKeysOf,
} from '../rules/series';
import { subjectKey } from '../rules/subjectNames';
import { foldName } from '../rules/text';
import { quickAddNames, usualSets, type SubjectSet } from '../subjectCatalogue';
import type { Profile } from './family';

const RECENT_CHALLENGES = 10;
const MAX_RECENT_NAMES = 8;
const MAX_RECENT_REWARDS = 3;
const MAX_OWN_SETS = 3;

/** Any two school challenges share their subjects' names, while reading and chores keep their own. */
const kindOf = (category: Category) => (isHabit(category) ? category : 'school');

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
  const quickAdd = quickAddNames(category, language);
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

/** The subjects of the child's own series in this category. Without any, the category's usual ones. */
export function selectSubjectSets(
  profile: Profile,
  category: Category,
  language: Language,
): SubjectSet[] {
  const own = allSeries(profile)
    .filter(({ newest }) => newest.challenge.category === category)
    .slice(0, MAX_OWN_SETS)
    .map(({ newest }): SubjectSet => ({
      id: 'own',
      title: newest.challenge.title,
      rows: newest.subjects.map(({ name, maxMark }) => ({ name, maxMark: String(maxMark) })),
    }));
  return own.length > 0 ? own : usualSets(category, language);
}

/** What the form has removed, the child's most recent rewards and the presets, less those listed. */
export function selectRewardIdeas(
  profile: Profile,
  listed: RewardRow[],
  stored: Reward[],
  presetTitle: (id: (typeof REWARD_PRESETS)[number]['id']) => string,
): RewardIdea[] {
  const presets = REWARD_PRESETS.map(({ id, icon }) => ({ icon, title: presetTitle(id) }));
  const keyOf = ({ title }: RewardIdea) => foldName(title);
  const taken = new Set(listed.map(keyOf));
  const recent = profile.challenges.slice(0, RECENT_CHALLENGES).flatMap(({ rewards }) => rewards);
  return uniqueBy(
    [
      ...removedRewards(listed, stored),
      ...uniqueBy(recent, keyOf).slice(0, MAX_RECENT_REWARDS),
      ...presets,
    ],
    keyOf,
  )
    .filter((idea) => !taken.has(keyOf(idea)))
    .map(({ title, icon }) => ({ title, icon }));
}

/** Last time's total in the series that the form would join, if it can be a goal. */
export function selectLastTotal(
  profile: Profile,
  { id, category, subjects }: ChallengeForm,
  today: number,
) {
  const series = findMatchingSeries(allSeries(profile), category, subjectKeysOf(subjects));
  const stored = series?.challenges.find(({ challenge }) => challenge.id === id);
  const total = (stored ? lastTimeOf(profile, stored) : resultsOf(series, today).at(-1))?.total;
  return total && total <= GOAL_POINT_RANGE.max ? total : undefined;
}

export const selectUnusedAvatar = (family: Profile[]) =>
  AVATAR_IDS.find((id) => family.every(({ child }) => child.avatarId !== id)) ?? DEFAULT_AVATAR;
