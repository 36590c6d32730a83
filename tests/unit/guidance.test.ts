import { describe, expect, it } from 'vitest';
import { nextSteps } from '#/application/rules/nextSteps';
import { unmarkedSubjects } from '#/application/rules/summary';
import { formatNeed } from '#/i18n/formatNeed';
import { translatorFor } from '#/i18n/translator';
import { Family, subjectsNamed } from '../support/family';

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
      '435 points to go: 73 out of 100 in each of the other 6.',
    ],
    [{ goal: 150, subjects: two }, {}, '150 points to go: 75% in each subject.'],
    [
      { goal: 150, subjects: subjectsNamed(2, 200) },
      {},
      '150 points to go: 149 out of 200 in each subject.',
    ],
    [
      { goal: 146, subjects: subjectsNamed(2, 25) },
      {},
      '146 points to go: 19 out of 25 in each subject.',
    ],
    [
      { goal: 225, subjects: { Maths: 50, ...subjectsNamed(2, 200) } },
      { Maths: 40 },
      '145 points to go: 145 out of 200 in each of the other 2.',
    ],
    [
      { goal: 150, subjects: two },
      { Maths: 50 },
      '100 points to go: 50 out of 50 in History does it.',
    ],
    [
      { goal: 150, subjects: two },
      { Maths: 64 },
      '86 points to go: 43 out of 50 in History does it.',
    ],
    [
      { goal: 150, subjects: two },
      { Maths: 49 },
      '101 points to go, but what is left can only bring the total to 149.',
    ],
    [
      { goal: 150, subjects: two },
      { Maths: 70, History: 39 },
      '2 points short of the goal. The effort still counts.',
    ],
    [{ goal: 150, subjects: two }, { Maths: 70, History: 40 }, 'Goal reached. Well done!'],
    [
      { goal: 500, subjects: two },
      {},
      'This goal can’t be reached: the subjects give at most 200 points.',
    ],
    [
      { goal: 150, subjects: subjectsNamed(2, 40) },
      { 'Paper 1': 30 },
      '75 points to go: 30 out of 40 in Paper 2 does it.',
    ],
    [
      { goal: 115, subjects: subjectsNamed(2, 40) },
      {},
      '115 points to go: 23 out of 40 in each subject.',
    ],
    [
      { goal: 101, subjects: two },
      { Maths: 100 },
      '1 point to go: 1 out of 50 in History does it.',
    ],
    [
      { category: 'reading', goal: 100, subjects: { Pages: 200, Books: 3 } },
      { Pages: 50 },
      '75 points to go. Every step counts.',
    ],
    [chores, { Dishes: 3, Beds: 1 }, '100 points to go. Every step counts.'],
    [chores, { Dishes: 10, Beds: 1 }, '30 points to go: 3 out of 5 in Beds does it.'],
  ])('case %#', (options, marks, words) => expect(need(options, marks)).toBe(words));
});

const term = (marks, options) =>
  new Family()
    .child('Nimal')
    .challenge('Term', { goal: 150, subjects: { A: 100, B: 100 }, ...options })
    .marks('Term', marks);

describe('the next steps', () => {
  const RUNNING = ['edit', 'repeat', 'remove'];
  const FINISHED = ['repeat', 'changeDate', 'reopen', 'remove'];
  const won = () => term({ A: 90, B: 90 });

  it.each([
    ['no marks', term({}), ['enterMarks', 'finish'], RUNNING],
    ['a goal out of reach', term({ A: 10 }), ['enterMarks', 'finish'], ['changeGoal', ...RUNNING]],
    [
      'an early win',
      term({ A: 60 }, { goal: 50 }),
      ['showToChild', 'enterMarks'],
      ['finish', ...RUNNING],
    ],
    ['a win', won(), ['showToChild', 'finish'], ['enterMarks', ...RUNNING]],
    ['a miss', term({ A: 60, B: 60 }), ['finish', 'enterMarks'], ['changeGoal', ...RUNNING]],
    ['counting', term({ A: 1, B: 1 }, { category: 'chores' }), ['enterMarks', 'finish'], RUNNING],
    ['a finished miss', term({ A: 60 }).finish('Term'), ['correctMarks'], FINISHED],
    ['a finished win', won().finish('Term'), ['showToChild', 'correctMarks'], FINISHED],
    ['an old win', won().finish('Term').later(31), ['correctMarks'], FINISHED],
  ])('after %s', (_, family, main, more) =>
    expect(nextSteps(family.summary('Term'), family.today)).toEqual({ main, more }),
  );
});

it('names the subjects that have no mark', () => {
  expect(unmarkedSubjects(term({ A: 0 }).summary('Term'))).toMatchObject([{ name: 'B' }]);
});
