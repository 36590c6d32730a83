import { describe, expect, it } from 'vitest';
import { CATEGORIES, LANGUAGES, REWARD_PRESETS } from '#/application/catalogue';
import { formOf, previewEdit, readChallengeForm } from '#/application/forms/challengeForm';
import { startOfDay } from '#/application/rules/dates';
import { explainGoal, GOAL_GRADES, goalAtPercent } from '#/application/rules/goal';
import { subjectKey, subjectNameIn, withoutTaken } from '#/application/rules/subjectNames';
import {
  selectLastTotal,
  selectRewardIdeas,
  selectSubjectNames,
  selectSubjectSets,
} from '#/application/selectors/suggestions';
import { KNOWN_SUBJECTS, usualSets } from '#/application/subjectCatalogue';
import { translatorFor } from '#/i18n/translator';
import { DAY, Family, subjectsNamed, term } from '../support/family';

const SEVEN = ['Maths', 'English', 'Science', 'Sinhala', 'Tamil', 'History', 'ICT'];
const NINE = Array(9).fill(100);

describe('the goal', () => {
  const explain = (goal, maxMarks) =>
    explainGoal({
      goalPoint: String(goal),
      subjects: maxMarks.map((max) => ({ maxMark: String(max) })),
    });

  it('is said in marks where the subjects share a max, and else as a percentage', () => {
    expect(explain(150, [200, 200])).toEqual({
      kind: 'reachable',
      goal: 150,
      possible: 200,
      each: { mark: 149, max: 200 },
    });
    expect(explain(150, [50, 100]).each).toEqual({ percent: 75 });
  });

  it('asks for a whole mark, the least that is enough', () => {
    expect(explain(75, [10]).each).toEqual({ mark: 8, max: 10 });
    expect(explain(115, [40, 40]).each).toEqual({ mark: 23, max: 40 });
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
    ['a percentage of six papers, three out of 50', 75, [100, 100, 100, 50, 50, 50], 450],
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
    const chips = GOAL_GRADES.map(({ grade, percent }) => `${grade} ${goalAtPercent(percent, 9)}`);
    expect(chips).toEqual(['C 450', 'B 585', 'A 675']);
  });
});

describe('changing the goal', () => {
  function preview(English, changes) {
    const family = term().marks('Term 1', { Maths: 40, English });
    const [selection, now] = [family.select('Term 1'), new Date(family.now)];
    const form = { ...formOf(selection.summary), ...changes };
    return previewEdit(readChallengeForm(form, selection.summary, now), selection, now);
  }

  it.each([
    [60, '141', { total: 140, reachesGoal: false, unlocks: 0 }],
    [60, '140', { total: 140, reachesGoal: true, unlocks: 1 }],
    [75, '155', { total: 155, reachesGoal: false, relocks: 0 }],
    [75, '156', { total: 155, relocks: 1 }],
  ])('with 80 and %i points, from 150 to %s, tells beforehand of %j', (English, goalPoint, told) =>
    expect(preview(English, { goalPoint })).toMatchObject(told),
  );

  it('counts the total over the subjects and max marks in the form', () => {
    const subjects = [{ id: 'Term 1/Maths', name: 'Maths', maxMark: '100' }];
    expect(preview(75, { subjects })).toMatchObject({ total: 40, relocks: 1 });
  });

  it('promises nothing while the form would be refused', () => {
    expect(preview(60, { goalPoint: '140', title: '' })).toBeUndefined();
  });
});

describe('the Last time chip', () => {
  const SIX = { subjects: subjectsNamed(6) };
  const lastTotal = (family, form, now = family.now) =>
    selectLastTotal(family.profile('Nimal'), form, startOfDay(now));

  it('offers 405 from six subjects to those six, and not to a new two-subject challenge', () => {
    const family = new Family().child('Nimal').challenge('Term', SIX);
    family.marks('Term', { ...subjectsNamed(6, 70), 'Paper 6': 55 }).finish('Term');
    const offered = () =>
      [6, 2].map((count) =>
        lastTotal(family, family.form('New', { subjects: subjectsNamed(count) })),
      );
    expect(offered()).toEqual([405, undefined]);
    family.challenge('Class', { subjects: subjectsNamed(2) }).marks('Class', subjectsNamed(2, 80));
    expect(offered()).toEqual([405, 160]);
  });

  it('offers the last whole result in the category, unless that is 0 or dated after today', () => {
    const family = new Family()
      .child('Nimal')
      .result('One', 60)
      .later(1)
      .result('Two', 72)
      .result('Books', 90, { category: 'reading' })
      .result('Nought', 0, { category: 'al' })
      .challenge('Unmarked')
      .finish('Unmarked');
    const offered = (category) => lastTotal(family, family.form('New', { category }));
    expect(['term_test', 'reading', 'ol', 'al'].map(offered)).toEqual([
      72,
      90,
      undefined,
      undefined,
    ]);
    expect(lastTotal(family, family.form('New'), family.now - DAY)).toBe(60);
  });

  it('offers a marked challenge the total before it, and not its own', () => {
    const family = new Family().child('Nimal').result('One', 60).challenge('Two');
    expect(lastTotal(family.marks('Two', { Maths: 72 }), formOf(family.summary('Two')))).toBe(60);
  });
});

describe('the usual sets', () => {
  const names = ({ rows }) => rows.map(({ name }) => name);

  it('are those of each category', () => {
    const sets = CATEGORIES.flatMap((category) =>
      usualSets(category, 'en').map((set) => `${category} ${set.id}: ${names(set).join(', ')}`),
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
    expect(LANGUAGES.map((language) => names(usualSets('ol', language)[0])[3])).toEqual([
      'Sinhala',
      'සිංහල',
      'தமிழ்',
    ]);
  });

  it('give way to the child’s own subjects and max marks in that category', () => {
    const own = { Maths: 100, Tamil: 100, Commerce: 100 };
    const family = new Family()
      .child('Nimal')
      .child('Sanduni')
      .challenge('Term 1', { category: 'ol', subjects: { ...own, Music: 100 } })
      .challenge('Term 2', { category: 'ol', subjects: { ...own, Dancing: 50 } })
      .challenge('Tuition', { category: 'ol', subjects: { Maths: 40 } });
    const sets = (child, category) => selectSubjectSets(family.profile(child), category, 'en');
    expect(
      sets('Sanduni', 'ol').map(({ title, rows }) => [
        title,
        rows.map(({ name, maxMark }) => `${name} ${maxMark}`).join(', '),
      ]),
    ).toEqual([
      ['Tuition', 'Maths 40'],
      ['Term 2', 'Maths 100, Tamil 100, Commerce 100, Dancing 50'],
    ]);
    expect(sets('Sanduni', 'al')).toEqual(usualSets('al', 'en'));
    expect(sets('Nimal', 'ol')).toEqual(usualSets('ol', 'en'));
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
    const names = chips(family, 'scholarship');
    expect(names).toEqual([...SEVEN, 'Religion']);
    expect([chips(family, 'chores'), chips(family, 'reading')]).toEqual([['Dishes'], []]);
    expect(withoutTaken(names, [{ name: 'ගණිතය' }, { name: 'சமயம் ' }])).toEqual(SEVEN.slice(1));
  });

  it('add O/L’s other common choices', () => {
    const choices = ['Commerce', 'Civics', 'Music', 'Dancing', 'Health'];
    expect(chips(new Family().child('Nimal'), 'ol')).toEqual([...SEVEN, ...choices]);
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
    selectRewardIdeas(family.profile('Nimal'), [{ title: ' new bicycle' }], [], presetTitle),
  ).toEqual([
    { title: 'Kite', icon: '🚲' },
    { title: 'ice cream', icon: '🍦' },
    { title: 'Zoo', icon: '🚲' },
    { title: 'Story book', icon: '📚' },
    { title: 'Beach day', icon: '🏖️' },
    { title: 'Pocket money', icon: '💰' },
  ]);
});

it('forgets the subjects and rewards from before the last ten challenges', () => {
  const family = new Family().premium().child('Nimal');
  family.challenge('First', { subjects: { Dancing: 100 }, rewards: ['Kite'] });
  const offered = () => [
    ...selectSubjectNames(family.profile('Nimal'), 'term_test', 'en', []).slice(SEVEN.length),
    ...selectRewardIdeas(family.profile('Nimal'), [], [], String)
      .slice(0, -REWARD_PRESETS.length)
      .map(({ title }) => title),
  ];
  for (let count = 2; count <= 10; count += 1) family.challenge(`Term ${count}`);
  expect(offered()).toEqual(['Dancing', 'Kite']);
  family.challenge('Term 11');
  expect(offered()).toEqual([]);
});
