import { describe, expect, it } from 'vitest';
import { readDocument } from '#/application/formats/document';
import { marksBase, previewMarks } from '#/application/forms/marksForm';
import { hasSuccessor, lineIn } from '#/application/rules/series';
import { selectFamily } from '#/application/selectors/family';
import { Family, subjectsNamed, weeklyFamily } from '../support/family';
import { errorCodes, marksOf, repeatForm } from '../support/forms';

const FIRST = 'Practice 7';
const PAPERS = { goal: 150, category: 'scholarship', subjects: { I: 50, II: 100 } };
const practice = (options) =>
  new Family()
    .premium()
    .child('Nimal')
    .challenge(FIRST, { ...PAPERS, rewards: ['Kite'], ...options })
    .premium(false);

const WAYS = {
  'New paper': (family) => family.newPaper(FIRST, { I: 0 }, { id: 'next' }),
  'Finish and start next': (family) => family.finish(FIRST, { nextId: 'next' }),
  Repeat: (family) =>
    family.do({ type: 'challenge/save', form: { ...repeatForm(family, FIRST), id: 'next' } }),
};

it.each(Object.keys(WAYS))('%s copies the set-up, and no mark, unlock, Given or date', (way) => {
  const family = practice()
    .marks(FIRST, { I: 45, II: 90 })
    .give('Practice 7/Kite')
    .do({ type: 'childView/celebrate', challengeIds: [FIRST] })
    .finish(FIRST)
    .do({ type: 'challenge/reopen', id: FIRST })
    .later(7);
  const { subjects, rewards, markEntries } = family.summary(FIRST);
  const next = WAYS[way](family).summary('next');

  const row = { id: expect.not.stringContaining(FIRST), challengeId: 'next' };
  expect([next.total, next.challenge, ...next.subjects, ...next.rewards]).toEqual([
    0,
    {
      id: 'next',
      childId: 'Nimal',
      title: 'Practice 8',
      category: 'scholarship',
      goalPoint: 150,
      status: 'active',
      createdAt: new Date(family.now).toISOString(),
      confettiShown: false,
    },
    { ...row, name: 'I', maxMark: 50, order: 0 },
    { ...row, name: 'II', maxMark: 100, order: 1 },
    { ...row, title: 'Kite', icon: '🚲', order: 0 },
  ]);
  expect(family.summary(FIRST)).toMatchObject({ subjects, rewards, markEntries });
});

describe.each(['New paper', 'Finish and start next'])('%s', (way) => {
  it('needs no free slot, as it frees its own', () => {
    const family = practice().marks(FIRST, { I: 45 }).challenge('Second').challenge('Third');
    expect(WAYS[way](family).state.records.challenges.map(({ status }) => status)).toEqual([
      'finished',
      'active',
      'active',
      'active',
    ]);
  });

  it('carries on a version 1 challenge that has both "Art" and "චිත්‍ර"', () => {
    const family = practice({ subjects: { I: 100, Art: 100, Drawing: 100 } });
    const { records, settings } = family.marks(FIRST, { Art: 70, Drawing: 55 }).state;
    const text = JSON.stringify({ schemaVersion: 1, settings, ...records });
    family.state = readDocument(text.replace('"Drawing"', '"චිත්‍ර"')).value;

    const { subjects } = WAYS[way](family).summary('next');
    const lastMark = (name) => lineIn(family.summary(FIRST), name).entry.mark;
    expect(subjects.slice(1).map(({ name }) => [name, lastMark(name)])).toEqual([
      ['Art', 70],
      ['චිත්‍ර', 55],
    ]);
  });
});

it('Finish and start next takes an edited title, and finishes nothing without one', () => {
  const family = practice();
  const finish = (title) =>
    family.try({ type: 'challenge/finish', id: FIRST, next: { id: 'next', title } });
  expect(errorCodes(finish(''))).toEqual({ title: 'required' });
  finish('Model paper');
  expect(family.summary('next').challenge.title).toBe('Model paper');
});

describe('a new paper with a max mark of its own', () => {
  const save = (family, mark, max) =>
    family.try({
      type: 'marks/saveAsNext',
      id: FIRST,
      edits: family.edits(FIRST, { I: mark }),
      next: { id: 'next', title: 'Next', maxMarks: { 'Practice 7/I': max } },
    });

  it('is marked out of that, and the last one keeps its points', () => {
    const family = practice().marks(FIRST, { I: 35 });
    save(family, 60, '80');
    expect([FIRST, 'next'].map((id) => family.select(id)?.summary.total)).toEqual([70, 75]);
    expect(family.summary('next').subjects.map(({ maxMark }) => maxMark)).toEqual([80, 100]);
  });

  it('is left out of the preview while that is refused, and no unlock is promised', () => {
    const family = practice().marks(FIRST, { I: 35 });
    const maxMarks = { 'Practice 7/I': '' };
    const base = marksBase(family.select(FIRST), 'next', { maxMarks }, family.today);
    const edits = family.edits(FIRST, { I: 50, II: 90 });
    expect(previewMarks(base, 'next', edits, family.today)).toMatchObject({
      after: { total: 90 },
      effects: undefined,
    });
  });

  it.each([
    ['', { 'maxMark:Practice 7/I': 'required' }],
    ['0', { 'maxMark:Practice 7/I': 'outOfRange' }],
    ['20', { 'mark:Practice 7/I': 'aboveMax' }],
  ])('finishes nothing with 30 out of "%s"', (max, errors) => {
    const family = practice().marks(FIRST, { I: 35 });
    expect(errorCodes(save(family, 30, max))).toEqual(errors);
    expect(family.state.records.challenges).toMatchObject([{ status: 'active' }]);
  });
});

describe('after a lapse', () => {
  const nine = subjectsNamed(9);
  const marks = Object.fromEntries(Object.keys(nine).map((name, index) => [name, 61 + index]));

  it('nothing is finished while the next one is past a limit', () => {
    const family = practice({ subjects: nine }).marks(FIRST, nine);
    const [edits, next] = [family.edits(FIRST, marks), { id: 'next', title: 'Next' }];
    for (const type of ['challenge/finish', 'marks/saveAsNext']) {
      expect(family.try({ type, id: FIRST, edits, next }).error).toMatchObject({
        limit: 'subjects',
        excess: { subjects: 1 },
      });
    }
    expect(family.state.records.challenges).toMatchObject([{ status: 'goal_reached' }]);
  });

  it('a new nine-subject paper leaves one out, and keeps the other typed marks', () => {
    const family = practice({ subjects: nine, rewards: ['A', 'B', 'C', 'D'] }).marks(FIRST, nine);
    const leftOut = ['Practice 7/Paper 3', 'Practice 7/B'];
    const { before } = marksBase(family.select(FIRST), 'next', { leftOut }, family.today);
    const next = family.newPaper(FIRST, marks, { leftOut }).summary('Practice 8');
    expect([before.lines.length, marksOf(next)]).toEqual([8, '61 62 64 65 66 67 68 69']);
    expect(next.rewards.map(({ title }) => title)).toEqual(['A', 'C', 'D']);
    expect(family.summary(FIRST).total).toBe(900);
  });

  it('the goal asks the same of each subject that is kept', () => {
    const family = practice({ subjects: nine, goal: 675 }).marks(FIRST, nine);
    family.newPaper(FIRST, subjectsNamed(9, 75), { leftOut: ['Practice 7/Paper 3'] });
    expect(family.summary('Practice 8').challenge).toMatchObject({
      goalPoint: 600,
      status: 'goal_reached',
    });
  });
});

describe('a successor', () => {
  const isFollowed = (family, id) => hasSuccessor(family.profile('Nimal'), family.summary(id));

  it('is known when Practice 7 is finished again, and no second Practice 8 is proposed', () => {
    const family = practice().marks(FIRST, { I: 45 }).later(7).challenge('Term 1');
    expect(isFollowed(family, FIRST)).toBe(false);
    family.newPaper(FIRST, { I: 40 }).later(2).do({ type: 'challenge/reopen', id: FIRST });
    family.marks(FIRST, { II: 70 });
    expect([FIRST, 'Practice 8'].map((id) => isFollowed(family, id))).toEqual([true, false]);
    expect(family.nextTitle(FIRST)).toBe('Practice 9');
    expect(isFollowed(family.finish('Practice 8'), FIRST)).toBe(true);
  });

  it('is known when it was set up before the last paper came back', () => {
    const family = WAYS.Repeat(practice()).later(3).marks(FIRST, { I: 45, II: 90 });
    expect(isFollowed(family, FIRST)).toBe(true);
  });
});

it('runs thirty weeks of papers and chores on the free plan', () => {
  expect(
    selectFamily(weeklyFamily(30).state.records).map(({ running, finished }) => [
      running.map(({ challenge }) => challenge.title).sort(),
      finished.length,
    ]),
  ).toEqual([
    [['Chores 31', 'Practice 31'], 60],
    [['Week 31'], 30],
  ]);
});
