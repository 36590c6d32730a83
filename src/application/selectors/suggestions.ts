import { AVATAR_IDS, isHabit, DEFAULT_AVATAR, type Category, type Language } from '../catalogue';
import { GOAL_POINT_RANGE } from '../ranges';
import { STANDARD_SUBJECTS, subjectKey } from '../rules/subjectNames';
import { selectResults, type Profile } from './family';

const MAX_RECENT_NAMES = 8;

/** The seven quick-add subjects, then the child's own most recent ones for this kind of challenge. */
export function selectSubjectNames(
  profile: Profile,
  category: Category,
  language: Language,
): string[] {
  const names = new Map(
    STANDARD_SUBJECTS.map((subject) => [subjectKey(subject.en), subject[language]]),
  );
  const used = profile.challenges
    .filter(({ challenge }) => isHabit(challenge.category) === isHabit(category))
    .flatMap(({ subjects }) => subjects.map((subject) => subject.name));
  for (const name of new Set(used)) {
    const key = subjectKey(name);
    if (!names.has(key)) names.set(key, name);
  }
  return [...names.values()].slice(0, STANDARD_SUBJECTS.length + MAX_RECENT_NAMES);
}

/** The names that the form does not hold yet, under any spelling. */
export function withoutTaken(names: string[], rows: { name: string }[]): string[] {
  const taken = new Set(rows.map((row) => subjectKey(row.name)));
  return names.filter((name) => !taken.has(subjectKey(name)));
}

/** The total of the child's last finished challenge in the category, if it can be a goal. */
export function selectLastTotal(profile: Profile, category: Category): number | undefined {
  const total = selectResults(profile).find(
    ({ challenge }) => challenge.category === category,
  )?.total;
  return total && total <= GOAL_POINT_RANGE.max ? total : undefined;
}

export const selectUnusedAvatar = (family: Profile[]) =>
  AVATAR_IDS.find((id) => family.every(({ child }) => child.avatarId !== id)) ?? DEFAULT_AVATAR;
