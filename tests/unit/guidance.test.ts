import { describe, expect, it } from 'vitest';
import { explainGoal, gradeGoals } from '../../src/application/rules/goal';
import { selectFamily } from '../../src/application/selectors/family';
import { selectHighlight } from '../../src/application/selectors/highlight';
import {
  selectLastTotal,
  selectSubjectNames,
  withoutTaken,
} from '../../src/application/selectors/suggestions';
import { sayNeed } from '../../src/i18n/phrases';
import { translatorFor } from '../../src/i18n/translator';
import { Family, showcase, subjectsNamed } from '../support/family';

describe('the goal', () => {
  it('is explained against the possible points', () => {
    expect(explainGoal('375', 5)).toEqual({ goal: 375, possible: 500, each: 75, reachable: true });
    expect([explainGoal('100', 1).reachable, explainGoal('160', 1).reachable]).toEqual([
      true,
      false,
    ]);
    expect([explainGoal('x', 5), explainGoal('50', 0)]).toEqual([undefined, undefined]);
  });

  it('is offered at the C, B and A marks', () => {
    expect(gradeGoals(9).map(({ goal }) => goal)).toEqual([450, 585, 675]);
    expect(gradeGoals(0)).toEqual([]);
  });

  it('is offered at the last finished total in the category', () => {
    const family = new Family()
      .child('Nimal')
      .result('One', 60)
      .result('Two', 72)
      .result('Books', 90, { category: 'reading' })
      .challenge('Unmarked')
      .finish('Unmarked');
    expect(
      ['term_test', 'reading', 'ol'].map((category) =>
        selectLastTotal(family.profile('Nimal'), category),
      ),
    ).toEqual([72, 90, undefined]);
  });
});

describe('what is still needed', () => {
  const need = (options, marks) =>
    sayNeed(
      translatorFor('en').t,
      new Family()
        .premium()
        .child('Nimal')
        .challenge('Term', options)
        .marks('Term', marks)
        .standing('Term'),
    );
  const two = { Maths: 100, History: 50 };
  const chores = { category: 'chores', goal: 150, subjects: { Dishes: 10, Beds: 5 } };

  it.each([
    [
      { goal: 675, subjects: subjectsNamed(9) },
      { 'Paper 1': 80, 'Paper 2': 80, 'Paper 3': 80 },
      '435 to go: about 73 in each of the other 6',
    ],
    [{ goal: 150, subjects: two }, {}, '150 to go: about 75 in each subject'],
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
  expect(selectHighlight(selectFamily(family.state.records)).standing.challenge.title).toBe(
    'Year-end test',
  );
});

it('offers the seven subjects, then those that this child has used', () => {
  const family = new Family()
    .child('Sanduni')
    .challenge('Hers', { subjects: { Dancing: 100 } })
    .child('Nimal')
    .challenge('Term', { subjects: { Religion: 100, Mathematics: 100 } })
    .challenge('Jobs', { category: 'chores', subjects: { Dishes: 5 } });
  const names = selectSubjectNames(family.profile('Nimal'), 'term_test', 'en');
  expect(names).toEqual([
    'Maths',
    'English',
    'Science',
    'Sinhala',
    'Tamil',
    'History',
    'ICT',
    'Religion',
  ]);
  expect(withoutTaken(names, [{ name: 'ගණිතය' }, { name: 'religion ' }])).toEqual(names.slice(1, 7));
});
