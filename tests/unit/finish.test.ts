import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { repeatFormOf } from '#/application/forms/repeatForm';
import { nextSteps } from '#/application/rules/nextSteps';
import { nextTitle } from '#/application/rules/nextTitle';
import { isFutureDated, unmarkedSubjects } from '#/application/rules/summary';
import { readText } from '#/application/rules/text';
import { DAY, Family, subjectsNamed } from '../support/family';
import { countingIds } from '../support/memoryStorage';

const TWO = { goal: 150, subjects: { A: 100, B: 100 }, rewards: ['Kite'] };
const term = (options) => new Family().child('Nimal').challenge('Term 1', { ...TWO, ...options });
const finishedAt = (family) => Date.parse(family.summary('Term 1').challenge.finishedAt);
const reopen = (family) => family.do({ type: 'challenge/reopen', id: 'Term 1' });
const titles = (family) => family.profile('Nimal').finished.map(({ challenge }) => challenge.title);

describe('the result’s date', () => {
  it('starts when the last paper came back, whatever is corrected or finished later', () => {
    const family = term().marks('Term 1', { B: 50 }).later(2).marks('Term 1', { A: 60 });
    const { now } = family;
    expect(
      finishedAt(family.later(5).marks('Term 1', { A: 61, B: 51 }).later(9).finish('Term 1')),
    ).toBe(now);
  });

  it('starts at the last count of a habit, and at now without marks', () => {
    const chores = term({ category: 'chores' })
      .marks('Term 1', { A: 1, B: 1 })
      .later(3)
      .marks('Term 1', { A: 2 });
    const { now } = chores;
    expect(finishedAt(chores.later(2).finish('Term 1'))).toBe(now);
    const empty = term().later(4).finish('Term 1');
    expect(finishedAt(empty)).toBe(empty.now);
  });

  it('can be set to any day up to today, then or later', () => {
    const family = term().result('Recent', 70).marks('Term 1', { A: 60 });
    const lastYear = new Date(2025, 3, 9).getTime();
    family.finish('Term 1', { day: lastYear });
    expect([titles(family), finishedAt(family)]).toEqual([
      ['Recent', 'Term 1'],
      new Date(2025, 3, 9, 12).getTime(),
    ]);

    const setDate = (day) => family.try({ type: 'challenge/setDate', id: 'Term 1', day });
    family.later(1);
    for (const day of [family.today + DAY, NaN, Date.parse('0026-01-01')]) {
      expect(setDate(day).error).toEqual({
        kind: 'invalid',
        fieldErrors: new Map([['date', { code: 'badDate' }]]),
      });
    }
    family.now = family.today;
    setDate(family.today);
    expect(titles(family)).toEqual(['Term 1', 'Recent']);
    reopen(family);
    expect(setDate(family.today).error.kind).toBe('missing');
    expect(
      family.try({
        type: 'challenge/finish',
        id: 'Term 1',
        day: family.today + DAY,
        nextId: 'next',
      }).ok,
    ).toBe(false);
  });

  it('keeps results of one day in the order that they were made', () => {
    const family = term()
      .challenge('Term 2')
      .marks('Term 2', { Maths: 75 })
      .marks('Term 1', { A: 60 });
    expect(titles(family.finish('Term 2').finish('Term 1'))).toEqual(['Term 2', 'Term 1']);
  });

  it('outlasts a reopening, unless a subject gets its first mark', () => {
    const family = term().marks('Term 1', { A: 60 });
    const chosen = finishedAt(family.finish('Term 1', { day: family.now - 30 * DAY }));
    expect(finishedAt(reopen(family.later(9)).marks('Term 1', { A: 61 }).finish('Term 1'))).toBe(
      chosen,
    );
    const { now } = reopen(family).marks('Term 1', { B: 70 });
    expect(finishedAt(family.finish('Term 1'))).toBe(now);
  });

  it('is flagged, and never proposed, after today', () => {
    const family = term().later(1).marks('Term 1', { A: 60 });
    const flagged = () => isFutureDated(family.summary('Term 1'), family.today);
    expect(flagged()).toBe(false);
    family.later(-1);
    expect(flagged()).toBe(true);
    expect([finishedAt(family.finish('Term 1')), flagged()]).toEqual([family.now, false]);
  });
});

describe('Finish and start next', () => {
  it('needs no free slot, and copies no mark, unlock or gift', () => {
    const family = term()
      .challenge('Term 2')
      .challenge('Other')
      .marks('Term 1', { A: 90, B: 90 })
      .give('Term 1/Kite');
    const repeated = repeatFormOf(family.select('Term 1'), countingIds);
    family.finish('Term 1', { nextId: 'next' });
    expect(family.summary('Term 1')).toMatchObject({
      total: 180,
      challenge: { status: 'finished' },
    });
    expect(family.summary('next')).toMatchObject({
      marked: 0,
      challenge: { title: 'Term 3', childId: 'Nimal', goalPoint: 150, status: 'active' },
      subjects: [{ name: 'A' }, { name: 'B' }],
    });
    expect(family.summary('next').rewards).toEqual([
      { id: expect.any(String), challengeId: 'next', title: 'Kite', icon: '🚲', order: 0 },
    ]);
    expect(repeated.title).toBe('Term 3');
  });

  it('finishes nothing if the next one is past a limit', () => {
    const family = new Family()
      .premium()
      .child('Nimal')
      .challenge('O/L', { subjects: subjectsNamed(9) })
      .premium(false);
    expect(family.try({ type: 'challenge/finish', id: 'O/L', nextId: 'next' }).error.limit).toBe(
      'subjects',
    );
    expect(family.summary('O/L').challenge.status).toBe('active');
    expect(family.try({ type: 'challenge/finish', id: 'deleted' }).error.kind).toBe('missing');
  });
});

describe('the next title', () => {
  it.each([
    ['Practice 7', 'Practice 8'],
    ['Term 1 test', 'Term 2 test'],
    ['වාරය 2', 'වාරය 3'],
    ['1ஆம் தவணை', '2ஆம் தவணை'],
    ['பயிற்சி 19', 'பயிற்சி 20'],
    ['Week 09', 'Week 10'],
    ['Week 01', 'Week 02'],
    ['Term 2 week 3', 'Term 2 week 4'],
    ['2027 Term 1', '2027 Term 2'],
    ['Term 1 1999', 'Term 2 1999'],
    ['Term 1 2026/27', 'Term 2 2026/27'],
    ['Term 1 2026-2027', 'Term 2 2026-2027'],
    ['O/L 2027', 'O/L 2027 2'],
    ['Paper 3, Grade 10', 'Paper 4, Grade 10'],
    ['grade5 mock', 'grade5 mock 2'],
    ['10 වන ශ්‍රේණිය', '10 වන ශ්‍රේණිය 2'],
    ['5ශ්රේණිය', '5ශ්රේණිය 2'],
    ['தரம் 5 பயிற்சி', 'தரம் 5 பயிற்சி 2'],
    ['Chores', 'Chores 2'],
    ['x'.repeat(40), `${'x'.repeat(38)} 2`],
    [`${'x'.repeat(36)} y 9`, `${'x'.repeat(36)} 10`],
    [`Term 9 ${'கா'.repeat(33)}`, `Term 10 ${'கா'.repeat(32)}`],
    ['9'.repeat(40), '0'.repeat(40)],
  ])('after %s is %s', (title, next) => expect(nextTitle(title, [])).toBe(next));

  it('is always a legal title that is not taken', () => {
    expect(nextTitle('Chores', ['chores 2', 'Chores 3'])).toBe('Chores 4');
    const titleLike = fc.string({
      unit: fc.constantFrom(...'a 0129/', 'ශ්‍රී', '👨‍👩‍👧'),
      maxLength: 40,
      size: 'max',
    });
    fc.assert(
      fc.property(
        titleLike.map((text) => readText(text, 40)).filter(({ ok }) => ok),
        ({ value: title }) => {
          const first = nextTitle(title, [title]);
          const second = nextTitle(title, [title, first]);
          expect([first, second].map((next) => readText(next, 40).value)).toEqual([first, second]);
          expect(new Set([title, first, second]).size).toBe(3);
        },
      ),
      { seed: 10, numRuns: 500 },
    );
  });
});

it.each([
  ['no marks', term(), ['enterMarks'], ['finish', 'repeat']],
  [
    'a goal out of reach',
    term().marks('Term 1', { A: 10 }),
    ['enterMarks'],
    ['changeGoal', 'finish', 'repeat'],
  ],
  [
    'an early win',
    term({ goal: 50 }).marks('Term 1', { A: 60 }),
    ['showToChild'],
    ['enterMarks', 'finish', 'repeat'],
  ],
  [
    'a win',
    term().marks('Term 1', { A: 90, B: 90 }),
    ['showToChild', 'finish'],
    ['enterMarks', 'repeat'],
  ],
  [
    'a miss',
    term().marks('Term 1', { A: 60, B: 60 }),
    ['finish'],
    ['enterMarks', 'changeGoal', 'repeat'],
  ],
  [
    'counting',
    term({ category: 'chores' }).marks('Term 1', { A: 1, B: 1 }),
    ['enterMarks', 'finish'],
    ['repeat'],
  ],
  ['finishing', term().finish('Term 1'), ['repeat'], ['reopen']],
])('the next steps after %s', (_, family, main, other) =>
  expect(nextSteps(family.summary('Term 1'))).toEqual({ main, other }),
);

it('names the subjects that have no mark', () => {
  expect(unmarkedSubjects(term().marks('Term 1', { A: 0 }).summary('Term 1'))).toMatchObject([
    { name: 'B' },
  ]);
});
