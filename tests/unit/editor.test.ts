import { describe, expect, it } from 'vitest';
import { explainGoal, gradeGoals } from '#/application/rules/goal';
import {
  selectLastTotal,
  selectSubjectNames,
  withoutTaken,
} from '#/application/selectors/suggestions';
import { Family } from '../support/family';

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
