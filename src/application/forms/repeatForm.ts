import { nextTitle } from '../rules/nextTitle';
import type { ChallengeWithChild } from '../selectors/family';
import { formOf, type ChallengeForm } from './challengeForm';

/** The title that follows this challenge's, and that none of the child's active ones has. */
export const nextTitleOf = ({ profile, summary }: ChallengeWithChild) =>
  nextTitle(
    summary.challenge.title,
    profile.running.map(({ challenge }) => challenge.title),
  );

/** The same challenge under the next title and new ids, and so without its marks or unlocks. */
export function repeatFormOf(selection: ChallengeWithChild, newId: () => string): ChallengeForm {
  const form = formOf(selection.summary);
  const withNewId = <Row extends { id: string }>(row: Row) => ({ ...row, id: newId() });
  return {
    ...withNewId(form),
    title: nextTitleOf(selection),
    subjects: form.subjects.map(withNewId),
    rewards: form.rewards.map(withNewId),
  };
}
