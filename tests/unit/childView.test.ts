import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '#/application/catalogue';
import { taskLook } from '#/application/rules/subjectNames';
import { selectNews, selectUncelebrated } from '#/application/selectors/childView';
import { usualSets } from '#/application/subjectCatalogue';
import {
  allAt,
  CHORES,
  classPaperBetweenTerms,
  member,
  misdated,
  paper,
  sweeping,
  terms,
  weeklyPapers,
  wonBeforeLastPaper,
} from '../support/boardFamilies';
import { DAY, subjectsNamed } from '../support/family';

const uncelebrated = (family) => selectUncelebrated(family.profile('Nimal'), family.today);
const celebrate = (family) =>
  family.do({ type: 'childView/celebrate', challengeIds: uncelebrated(family) });
const visit = (family) => selectNews(family.profile('Nimal'), uncelebrated(family), family.today);

/** The cards from the top, each as its title and all that it tells. */
function told(family) {
  const { win, cards } = visit(family);
  return [...(win ? [win] : []), ...cards].map((news) =>
    [
      news.summary.challenge.title,
      news === win && 'won',
      news.rise && `${news.rise.unit} +${news.rise.amount}`,
      news.bestYet && 'best yet',
      news.newLevel && `level ${news.newLevel}`,
      news.missed && 'missed',
    ]
      .filter(Boolean)
      .join(', '),
  );
}

describe('a win', () => {
  it('is celebrated once, even if it was finished first', () => {
    const family = member().result('Won', 100).result('Lost', 10).challenge('Now');
    expect(uncelebrated(family)).toEqual(['Won']);
    expect(uncelebrated(celebrate(family))).toEqual([]);
  });

  it.each([
    [30, ['Won, won']],
    [31, []],
  ])('finished with a date %i days back tells %j', (days, expected) => {
    const family = paper(member(), 'Won', { Maths: 100 });
    expect(told(family.finish('Won', { day: family.now - days * DAY }))).toEqual(expected);
  });

  it('is one card with all its news, running or finished', () => {
    const family = weeklyPapers([79, 83], { goal: 80 });
    const expected = ['Practice 2, won, points +4, best yet'];
    expect([told(family), told(family.finish('Practice 2'))]).toEqual([expected, expected]);
  });

  it('leads with the newest of several, and counts the rest', () => {
    const family = weeklyPapers([90, 85, 80], { goal: 80 });
    family.result('Quiz', 100, { category: 'other' }).finish('Practice 3');
    expect([told(family), visit(family).otherWins]).toEqual([['Quiz, won'], 3]);
  });

  it('leaves every active challenge its bar, then and afterwards', () => {
    const family = paper(member(), 'Art', { Art: 100 }).challenge('Blank');
    paper(family, 'Music', { Music: 100 });
    expect(told(family)).toEqual(['Music, won', 'Art', 'Blank']);
    expect(told(celebrate(family).later(365))).toEqual(['Music', 'Art', 'Blank']);
  });

  it('before the last paper is back takes the level, and ends the last term’s miss', () => {
    expect(told(wonBeforeLastPaper())).toEqual(['Term 2, won, level 2']);
  });
});

describe('a rise and a best', () => {
  it('are told from 626 to 634, short of the goal, before and after the finish', () => {
    const family = member();
    const mock = (total) =>
      paper(
        family,
        `Mock ${total}`,
        { ...subjectsNamed(8, 68), Art: total - 8 * 68 },
        { goal: 640 },
      );
    for (const total of [580, 626]) mock(total).finish(`Mock ${total}`);
    const expected = ['Mock 634, points +8, best yet, level 4, missed'];
    expect([told(mock(634)), told(family.finish('Mock 634'))]).toEqual([expected, expected]);
  });

  it('are not claimed for terms of 75 and 74 around a class paper of 68', () => {
    expect(told(classPaperBetweenTerms(75, 68, 74))).toEqual(['Term 2 test, won, level 2']);
  });

  it('are on the chores card for 20 then 25, after a term of 95', () => {
    const family = member().result('Term', 95).later(1).result('Week 1', 20, CHORES);
    family.later(7).result('Week 2', 25, CHORES);
    expect(told(family)).toEqual(['Week 2, points +5, best yet, missed']);
  });

  it.each([
    [[69, 71], { rise: { unit: 'points', amount: 2 }, bestYet: true }],
    [[71, 69], { rise: undefined, bestYet: false }],
    [[71, 71], { rise: undefined, bestYet: false }],
  ])('go by exact totals where Maths at %j leaves the average at 70', (Maths, expected) => {
    const family = terms({ Maths, English: [70, 70], Science: [70, 70] });
    expect(visit(family).win).toMatchObject(expected);
  });

  it('are not the same: a rise may stay below an earlier result', () => {
    expect(told(weeklyPapers([90, 50, 60]))).toEqual(['Practice 3, points +10, missed']);
  });

  it('go by averages where a different number of subjects was marked', () => {
    const rise = (marks) => visit(terms(marks)).win.rise;
    expect(rise({ Maths: [60, 66], English: [60, 66], Art: [60, ''] })).toEqual({
      unit: 'average',
      amount: 6,
    });
    expect(rise({ Maths: [60, 55], English: [60, 55], Art: ['', 55] })).toBeUndefined();
  });

  it('wait for the last paper, for a habit’s finish, and for a date that has come', () => {
    const early = paper(terms({ Maths: [10], Art: [10] }), 'Term 2', { Maths: 90, Art: '' });
    expect(told(early)).toEqual(['Term 2']);
    expect(told(sweeping())).toEqual(['Week 2']);
    expect(told(misdated(member().result('Test', 60), 'Wrong', 90))).toEqual(['Test, missed']);
  });
});

describe('a miss', () => {
  it('is told for 30 days at most', () => {
    const [finished, running] = [member().result('Test', 60), weeklyPapers([60])];
    const after = (days) => [finished, running].flatMap((family) => told(family.later(days)));
    expect(after(30)).toEqual(['Test, missed', 'Practice 1, missed']);
    expect(after(1)).toEqual(['Practice 1']);
  });

  it('is told only while it is the newest result', () => {
    const family = weeklyPapers([60]).later(1).challenge('Quiz', { category: 'other' });
    expect(told(family)).toEqual(['Quiz', 'Practice 1, missed']);
    expect(told(family.marks('Quiz', { Maths: 100 }))).toEqual(['Quiz, won', 'Practice 1']);
  });

  it.each([
    [40, 'Quiz 3, missed'],
    [60, 'Quiz 3, points +10, missed'],
  ])('of %i stands below another result’s new best', (mark, card) => {
    const family = member();
    const quiz = { category: 'other' };
    family.result('Quiz 1', 90, quiz).result('Quiz 2', 50, quiz);
    family.result('Test 1', 60).result('Test 2', 70).challenge('Quiz 3', quiz);
    expect(told(family.marks('Quiz 3', { Maths: mark }))).toEqual([
      'Test 2, points +10, best yet',
      card,
    ]);
  });
});

describe('a level', () => {
  const levels = (family) => told(celebrate(family)).filter((card) => card.includes('level'));
  const on480 = () => paper(member(), 'Mock', subjectsNamed(6, 80), { category: 'ol' }).later(1);

  it('stays with the result that crossed it when a newer one comes', () => {
    const family = on480().result('Quiz', 20).later(1).result('Jobs', 90, CHORES);
    expect(levels(family)).toEqual(['Quiz, level 2']);
  });

  it('goes to an older result whose correction crossed it', () => {
    const family = on480().result('Quiz', 10).marks('Mock', { 'Paper 1': 95 });
    expect(levels(family)).toEqual(['Mock, level 2']);
  });

  it('is not taken by a later correction, and goes when one undoes it', () => {
    const family = on480().result('Quiz', 40, { goal: 40 });
    expect(levels(family.marks('Mock', { 'Paper 1': 81 }))).toEqual(['Quiz, level 2']);
    expect(levels(family.marks('Mock', { 'Paper 1': 40 }))).toEqual([]);
  });

  it('is not handed on once the result that crossed it is old', () => {
    expect(levels(paper(on480().result('Quiz', 40).later(5), 'Term', allAt(50)))).toEqual([]);
  });
});

it('this week’s stars come before last week’s news', () => {
  const family = sweeping().later(7).newPaper('Week 2', { Sweep: 1 });
  expect(told(family)).toEqual(['Week 3', 'Week 2, points +40, best yet']);
});

describe('a task’s picture', () => {
  it.each(LANGUAGES)('is its own for each usual task, in %s', (language) => {
    const pictures = ['reading', 'chores']
      .flatMap((category) => usualSets(category, language)[0].rows)
      .map(({ name }) => taskLook(name).picture);
    expect(pictures).toEqual(['📖', '📚', '🗣️', '🛏️', '🍽️', '🧹', '🌱']);
  });

  it.each([
    ['🐕 Walk Rex', '🐕', 'Walk Rex'],
    ['👨‍👩‍👧‍👦Family time', '👨‍👩‍👧‍👦', 'Family time'],
    ['🙏🏽 Pray', '🙏🏽', 'Pray'],
    ['🇱🇰 Anthem', '🇱🇰', 'Anthem'],
    ['Feed the cat 🐈', '📌', 'Feed the cat 🐈'],
    ['10 sums', '📌', '10 sums'],
  ])('of a parent’s own "%s" is %s', (name, picture, words) =>
    expect(taskLook(name)).toEqual({ picture, words }),
  );
});
