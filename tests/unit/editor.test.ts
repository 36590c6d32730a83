import { describe, expect, it } from 'vitest';
import { CATEGORIES, LANGUAGES, REWARD_PRESETS } from '#/application/catalogue';
import { startOfDay } from '#/application/rules/dates';
import { explainGoal, goalAtPercent, GRADE_PERCENTS } from '#/application/rules/goal';
import { subjectKey, subjectNameIn, withoutTaken } from '#/application/rules/subjectNames';
import {
  selectLastTotal,
  selectRewardIdeas,
  selectSubjectNames,
} from '#/application/selectors/suggestions';
import { KNOWN_SUBJECTS, usualSets } from '#/application/subjectCatalogue';
import { translatorFor } from '#/i18n/translator';
import { DAY, Family, subjectsNamed } from '../support/family';

const SEVEN = ['Maths', 'English', 'Science', 'Sinhala', 'Tamil', 'History', 'ICT'];
const NINE = Array(9).fill(100);

describe('the goal', () => {
  const explain = (goal, maxMarks, category = 'term_test') =>
    explainGoal({
      category,
      goalPoint: String(goal),
      subjects: maxMarks.map((max) => ({ maxMark: String(max) })),
    });

  it('is said in marks where the subjects share a max, and else as a percentage', () => {
    expect(explain(150, [200, 200])).toEqual({
      kind: 'reachable',
      goal: 150,
      possible: 200,
      each: { mark: 150, max: 200 },
    });
    expect(explain(150, [50, 100]).each).toEqual({ percent: 75 });
  });

  it('asks a whole count of a task', () => {
    expect(explain(75, [10]).each).toEqual({ mark: 7.5, max: 10 });
    expect(explain(72, [10], 'chores').each).toEqual({ mark: 8, max: 10 });
    expect(explain(150, [10, 3], 'reading').each).toEqual({ percent: 75 });
  });

  it('is out of reach above the possible points, and very low below a pass', () => {
    expect([201, 200, 70, 69].map((goal) => explain(goal, [100, 100]).kind)).toEqual([
      'unreachable',
      'reachable',
      'reachable',
      'veryLow',
    ]);
    expect(explain(201, [100, 100]).possible).toBe(200);
  });

  it.each([
    ['a mark', 8, [10], 80],
    ['a mark in each', 75, NINE, 675],
    ['a mark in each small test', 8, [10, 10, 10], 240],
    ['a total of marks', 36, [20, 20], 180],
    ['a percentage', 60, [20, 20, 10], 180],
    ['full marks', 100, NINE, 900],
    ['a pass', 35, NINE, 315],
  ])('typed as %s (%i) is offered as meant', (_, goal, maxMarks, meant) => {
    const { kind, meantPercent } = explain(goal, maxMarks);
    expect([kind, goalAtPercent(meantPercent, maxMarks.length)]).toEqual(['veryLow', meant]);
  });

  it.each([34, 101])('%i across nine subjects warns, with nothing to guess', (goal) => {
    expect(explain(goal, NINE)).toMatchObject({ kind: 'veryLow', meantPercent: undefined });
  });

  it('is not explained until it and every max mark can be read', () => {
    expect([explain('x', [100]), explain(50, []), explain(50, [100, ''])]).toEqual(
      Array(3).fill(undefined),
    );
  });

  it('is offered at the C, B and A marks', () => {
    expect(GRADE_PERCENTS.map((percent) => goalAtPercent(percent, 9))).toEqual([450, 585, 675]);
  });

  it('is offered at the last finished total in the category, unless that is dated after today', () => {
    const family = new Family()
      .child('Nimal')
      .result('One', 60)
      .later(1)
      .result('Two', 72)
      .result('Books', 90, { category: 'reading' })
      .result('Nought', 0, { category: 'al' })
      .challenge('Unmarked')
      .finish('Unmarked');
    const lastTotal = (category, now = family.now) =>
      selectLastTotal(family.profile('Nimal'), category, startOfDay(now));
    expect(['term_test', 'reading', 'ol', 'al'].map((category) => lastTotal(category))).toEqual([
      72,
      90,
      undefined,
      undefined,
    ]);
    expect(lastTotal('term_test', family.now - DAY)).toBe(60);
  });
});

describe('the usual sets', () => {
  const names = (category, language = 'en') =>
    usualSets(category, language).map((set) => set.names);

  it('are those of each category', () => {
    const sets = CATEGORIES.flatMap((category) =>
      usualSets(category, 'en').map((set) => `${category} ${set.id}: ${set.names.join(', ')}`),
    );
    expect(sets).toEqual([
      'term_test term: Maths, English, Science, Sinhala, History, Religion',
      'scholarship scholarship: Paper I, Paper II',
      'ol ol: Maths, English, Science, Sinhala, History, Religion, Geography, Art, ICT',
      'al physical: Combined Maths, Physics, Chemistry',
      'al biological: Biology, Physics, Chemistry',
      'al commerce: Accounting, Business Studies, Economics',
      'reading reading: Pages, Books, Read aloud',
      'chores chores: Make bed, Wash dishes, Sweep, Water plants',
    ]);
  });

  it('hold the first language of the family', () => {
    expect(LANGUAGES.map((language) => names('ol', language)[0][3])).toEqual([
      'Sinhala',
      'සිංහල',
      'தமிழ்',
    ]);
  });

  it.each(Object.values(KNOWN_SUBJECTS))('know $en under each of its names', (subject) => {
    for (const name of [subject.en, subject.si, subject.ta, ...(subject.aliases ?? [])]) {
      expect(name).not.toBe('');
      expect(subjectKey(` ${name.toUpperCase()} `)).toBe(subject.en);
      expect(subjectNameIn('ta', name)).toBe(subject.ta);
    }
  });
});

describe('the quick-add chips', () => {
  const chips = (family, category, marked = []) =>
    selectSubjectNames(family.profile('Nimal'), category, 'en', marked);

  it('are the seven subjects for school only, then those that this child has used', () => {
    const family = new Family()
      .child('Sanduni')
      .challenge('Hers', { subjects: { Dancing: 100 } })
      .child('Nimal')
      .challenge('Term', { subjects: { Religion: 100, Mathematics: 100 } })
      .challenge('Jobs', { category: 'chores', subjects: { Dishes: 5 } });
    const names = chips(family, 'ol');
    expect(names).toEqual([...SEVEN, 'Religion']);
    expect([chips(family, 'chores'), chips(family, 'reading')]).toEqual([['Dishes'], []]);
    expect(withoutTaken(names, [{ name: 'ගණිතය' }, { name: 'சமயம் ' }])).toEqual(SEVEN.slice(1));
  });

  it('stop at eight of the child’s own, but never leave out a marked subject', () => {
    const subjects = subjectsNamed(10);
    const family = new Family().premium().child('Nimal').challenge('Term', { subjects });
    expect(chips(family, 'term_test', [{ name: 'Paper 10' }, { name: 'Paper 1' }])).toEqual([
      ...SEVEN,
      ...Object.keys(subjects).slice(0, 8),
      'Paper 10',
    ]);
  });
});

it('offers the child’s three latest rewards with their icons, then the presets not yet listed', () => {
  const family = new Family()
    .child('Nimal')
    .challenge('Old', { rewards: ['Zoo', 'Cake'] })
    .challenge('New', { rewards: ['Kite', 'ice cream', 'kite'] })
    .child('Sanduni')
    .challenge('Hers', { rewards: ['Paints'] });
  const presetTitle = (id) => translatorFor('en').t(`rewardPreset.${id}`);
  expect(
    selectRewardIdeas(family.profile('Nimal'), [{ title: ' new bicycle' }], presetTitle),
  ).toEqual([
    { title: 'Kite', icon: '🚲' },
    { title: 'ice cream', icon: '🍦' },
    { title: 'Zoo', icon: '🚲' },
    { title: 'Story book', icon: '📚' },
    { title: 'Beach day', icon: '🏖️' },
  ]);
});

it('forgets the subjects and rewards from before the last ten challenges', () => {
  const family = new Family().premium().child('Nimal');
  family.challenge('First', { subjects: { Dancing: 100 }, rewards: ['Kite'] });
  const offered = () => [
    ...selectSubjectNames(family.profile('Nimal'), 'ol', 'en', []).slice(SEVEN.length),
    ...selectRewardIdeas(family.profile('Nimal'), [], String)
      .slice(0, -REWARD_PRESETS.length)
      .map(({ title }) => title),
  ];
  for (let count = 2; count <= 10; count += 1) family.challenge(`Term ${count}`);
  expect(offered()).toEqual(['Dancing', 'Kite']);
  family.challenge('Term 11');
  expect(offered()).toEqual([]);
});
