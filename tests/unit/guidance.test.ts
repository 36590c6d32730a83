import { describe, expect, it } from 'vitest';
import { selectFamily } from '#/application/selectors/family';
import { selectNextReward } from '#/application/selectors/nextReward';
import { formatNeed } from '#/i18n/formatNeed';
import { translatorFor } from '#/i18n/translator';
import { Family, showcase, subjectsNamed } from '../support/family';

describe('what is still needed', () => {
  const need = (options, marks) =>
    formatNeed(
      translatorFor('en').t,
      new Family()
        .premium()
        .child('Nimal')
        .challenge('Term', options)
        .marks('Term', marks)
        .summary('Term'),
    );
  const two = { Maths: 100, History: 50 };
  const chores = { category: 'chores', goal: 150, subjects: { Dishes: 10, Beds: 5 } };

  it.each([
    [
      { goal: 675, subjects: subjectsNamed(9) },
      { 'Paper 1': 80, 'Paper 2': 80, 'Paper 3': 80 },
      '435 to go: 73 out of 100 in each of the other 6',
    ],
    [{ goal: 150, subjects: two }, {}, '150 to go: 75% in each subject'],
    [
      { goal: 150, subjects: subjectsNamed(2, 200) },
      {},
      '150 to go: 150 out of 200 in each subject',
    ],
    [
      { goal: 146, subjects: subjectsNamed(2, 25) },
      {},
      '146 to go: 18.3 out of 25 in each subject',
    ],
    [
      { goal: 225, subjects: { Maths: 50, ...subjectsNamed(2, 200) } },
      { Maths: 40 },
      '145 to go: 146 out of 200 in each of the other 2',
    ],
    [{ goal: 150, subjects: two }, { Maths: 50 }, '100 to go: 49.8 out of 50 in History does it'],
    [{ goal: 150, subjects: two }, { Maths: 64 }, '86 to go: 42.8 out of 50 in History does it'],
    [
      { goal: 150, subjects: two },
      { Maths: 49 },
      '101 to go, but what is left can only bring the total to 149. The effort still counts.',
    ],
    [
      { goal: 150, subjects: two },
      { Maths: 70, History: 39 },
      '2 short of the goal this time. The effort still counts.',
    ],
    [{ goal: 150, subjects: two }, { Maths: 70, History: 40 }, 'Goal reached. Well done!'],
    [
      { goal: 500, subjects: two },
      {},
      'This goal can’t be reached: the subjects give at most 200 points.',
    ],
    [chores, { Dishes: 3, Beds: 1 }, '100 to go. Every step counts.'],
    [chores, { Dishes: 10, Beds: 1 }, '30 to go: 3 out of 5 in Beds does it'],
  ])('case %#', (options, marks, words) => expect(need(options, marks)).toBe(words));
});

it('highlights the challenge nearest its reward, not one that is won or out of reach', () => {
  const family = showcase().premium();
  family.challenge('Missed', { goal: 100, rewards: ['Kite'] }).marks('Missed', { Maths: 99 });
  expect(selectNextReward(selectFamily(family.state.records)).summary.challenge.title).toBe(
    'Year-end test',
  );
});
