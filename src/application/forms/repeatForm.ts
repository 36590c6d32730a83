import { nextTitle } from '../rules/nextTitle';
import type { ChallengeWithChild } from '../selectors/family';
import { formOf, type ChallengeForm } from './challengeForm';

/** The same challenge under the next title and new ids, and so without its marks or unlocks. */
export function repeatFormOf(
  { profile, summary }: ChallengeWithChild,
  newId: () => string,
): ChallengeForm {
  const form = formOf(summary);
  const withNewId = <Row extends { id: string }>(row: Row) => ({ ...row, id: newId() });
  const taken = profile.running.map(({ challenge }) => challenge.title);
  return {
    ...withNewId(form),
    title: nextTitle(form.title, taken),
    subjects: form.subjects.map(withNewId),
    rewards: form.rewards.map(withNewId),
  };
}
