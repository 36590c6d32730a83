import { Family } from '../support/family';
import { expect } from './app';

/** Nimal's weekly two papers, "Practice 7", with these marks saved. */
export const practice = (marks, family = new Family()) =>
  family
    .child('Nimal')
    .challenge('Practice 7', {
      category: 'scholarship',
      goal: 150,
      subjects: { 'Paper I': 100, 'Paper II': 100 },
      rewards: ['Kite'],
    })
    .marks('Practice 7', marks);

/** Opens the app at the family's own time, so that no date depends on when the test runs. */
export async function openToday(app, family) {
  await app.page.clock.setSystemTime(family.now);
  await app.open(family);
}

/** Each stored challenge by its title: its status, then its latest marks, with null for a blank. */
export async function storedResults(app) {
  const { challenges, subjects, markEntries } = await app.stored();
  const markOf = ({ id }) => markEntries.findLast((entry) => entry.subjectId === id)?.mark ?? null;
  return challenges.map(({ id, title, status }) => [
    title,
    status,
    ...subjects.filter((subject) => subject.challengeId === id).map(markOf),
  ]);
}

export async function wholeInView(...parts) {
  for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.99 });
}

export const buttonNames = (within) =>
  within.getByRole('button').evaluateAll((all) => all.map((button) => button.ariaLabel));

/** The names of the filled buttons, which a parent takes for the main action. */
export const leadingButtons = (within) =>
  within
    .getByRole('button')
    .evaluateAll((all) =>
      all
        .filter((button) => getComputedStyle(button).backgroundColor.startsWith('rgb('))
        .map((button) => button.ariaLabel),
    );
