import { describe, expect, it } from 'vitest';
import { startOfDay } from '#/application/rules/dates';
import {
  hasBoardResults,
  selectBoardFilters,
  selectFamilyBoard,
  selectPersonalBests,
} from '#/application/selectors/boards';
import { selectFamily } from '#/application/selectors/family';
import { selectHistory } from '#/application/selectors/history';
import {
  choresBetweenTests,
  day,
  finishedPaper,
  member,
  misdated,
  on,
  paper,
  threeOfNine,
} from '../support/boardFamilies';

const profiles = (family) => selectFamily(family.state.records);
const chips = (family, chosen) => selectBoardFilters(profiles(family), chosen);
const scopeOf = (family, chosen) => ({
  family: profiles(family),
  filter: chips(family, chosen).selected,
  today: startOfDay(family.now),
});
const personal = (family, chosen) => selectPersonalBests(scopeOf(family, chosen))[0];
const familyBoard = (family, chosen) => selectFamilyBoard(scopeOf(family, chosen));
const history = (family, filter) =>
  selectHistory(profiles(family)[0], { filter, today: startOfDay(family.now) });
const table = (rows) =>
  rows.map(({ child, value, rank, crowned }) => [child.name, value, rank, crowned]);

/** The change on the child's own card, on the Family board and in History. */
const changes = (family, chosen) => [
  personal(family, chosen).improvement.value,
  familyBoard(family, chosen).mostImproved[0].value,
  history(family, chosen).trend.sinceLast.value,
];

describe('the average', () => {
  it('is 85 while 88, 82 and 85 of nine papers are back', () => {
    expect(personal(threeOfNine()).best).toMatchObject({ average: 85, partial: true, marked: 3 });
    expect(familyBoard(threeOfNine()).topScorers[0].value).toBe(85);
  });

  it.each([
    ['', 64],
    [0, 43],
  ])('of 60, 68 and %j is %i', (Science, average) => {
    const family = finishedPaper(member(), 'Term 1', { Maths: 60, English: 68, Science });
    expect([personal(family).best.average, history(family).trend.best]).toEqual([average, average]);
  });
});

describe('the change since last time', () => {
  it('is +15 for 60 then 75, though they were finished in the other order', () => {
    const family = paper(paper(member(), 'Term 1', { Maths: 60 }), 'Term 2', { Maths: 75 });
    family.later(1).finish('Term 2').later(1).finish('Term 1');
    expect(changes(family)).toEqual([15, 15, 15]);
  });

  it('is +30 when a challenge finished empty in January gets 90 in April', () => {
    const family = on(member(), day(2027, 1)).challenge('First').finish('First');
    family.do({ type: 'challenge/reopen', id: 'First' });
    on(family, day(2027, 2)).result('February', 60);
    on(family, day(2027, 4)).marks('First', { Maths: 90 }).finish('First');
    expect(changes(family)).toEqual([30, 30, 30]);
  });

  it('goes by finish date, so an old report card typed in later takes its place', () => {
    const family = paper(member().result('This year', 75), 'Last year', { Maths: 60 });
    family.finish('Last year', { day: day(2025, 8) });
    expect(changes(family)).toEqual([15, 15, 15]);
  });

  it('is between the last two finished results, as their averages are shown', () => {
    const family = member().result('Old', 90);
    finishedPaper(family, 'Early', { A: 100, B: 81, C: 0 });
    finishedPaper(family, 'Late', { A: 100, B: 82, C: 0 }).challenge('Blank').finish('Blank');
    expect(changes(paper(family, 'Running', { Maths: 5 }))).toEqual([1, 1, 1]);
  });

  it('has a long view, back to the first result under the chosen chip', () => {
    const family = member().result('Mock', 40, { category: 'ol' });
    family.result('Term 1', 52).result('Term 2', 80).result('Term 3', 74);
    const longView = (chosen) => familyBoard(family, chosen).mostImproved[0].sinceFirst;
    expect([longView('all'), longView('term_test')]).toEqual([34, 22]);
  });
});

describe('the chips', () => {
  it('open on School for a test, chores and a test: +11, and −18 under All', () => {
    const family = choresBetweenTests();
    const offered = { options: ['all', 'school', 'term_test', 'chores'], selected: 'school' };
    expect([chips(family), history(family).filters]).toEqual([offered, offered]);
    expect([changes(family), changes(family, 'all')]).toEqual([
      [11, 11, 11],
      [-18, -18, -18],
    ]);
    expect(offered.options.map((chosen) => personal(family, chosen).best.average)).toEqual([
      89, 71, 71, 89,
    ]);
  });

  it('offer School only for two marked school challenges beside a marked habit', () => {
    const oneTest = member()
      .result('Test', 60)
      .challenge('Blank')
      .result('Books', 9, { category: 'reading' });
    const noHabit = member()
      .result('A', 60)
      .result('B', 70)
      .challenge('Jobs', { category: 'chores' });
    expect(chips(oneTest)).toEqual({ options: ['all', 'term_test', 'reading'], selected: 'all' });
    expect(chips(noHabit, 'chores')).toEqual({ options: ['all', 'term_test'], selected: 'all' });
  });
});

it('one early paper is the personal best only while the child has no other', () => {
  const family = paper(member(), 'New term', { Maths: 98, English: '' });
  expect(personal(family).best.average).toBe(98);
  expect(personal(family.result('Old term', 70)).best.average).toBe(70);
});

it('the boards begin with any child’s first mark', () => {
  const family = member().child('Kavi').challenge('Blank').challenge('Test');
  expect(hasBoardResults(profiles(family))).toBe(false);
  expect(familyBoard(family).headline).toBeUndefined();
  expect(hasBoardResults(profiles(family.marks('Test', { Maths: 0 })))).toBe(true);
});

describe('the Family board', () => {
  it('ranks by average, so an easy goal gives no edge, and ties share a rank and the hero', () => {
    const family = paper(member(), 'Easy', { Maths: 40 }, { goal: 10 });
    paper(family.child('Sanduni'), 'Hard', { Maths: 78 });
    const { topScorers, headline } = familyBoard(
      paper(family.child('Kavi'), 'Fair', { Maths: 78 }, { goal: 90 }),
    );
    expect(table(topScorers)).toEqual([
      ['Sanduni', 78, 1, true],
      ['Kavi', 78, 1, true],
      ['Nimal', 40, 3, false],
    ]);
    expect(headline).toMatchObject({
      kind: 'topScorer',
      entry: { child: { name: 'Sanduni' } },
      tiedWith: [{ name: 'Kavi' }],
    });
  });

  it('crowns no one without a rival', () => {
    const board = familyBoard(
      paper(member().result('A', 60).result('B', 75), 'C', { Maths: 80 }).child('Kavi'),
    );
    expect(table([...board.topScorers, ...board.mostImproved])).toEqual([
      ['Nimal', 80, 1, false],
      ['Nimal', 15, 1, false],
    ]);
    expect(board.headline).toMatchObject({ kind: 'latest', entry: { value: 80 } });
    expect(board.withoutHistory).toMatchObject([{ child: { name: 'Kavi' } }]);
  });

  it('shows a finished 94 unranked, and leads with the newest result', () => {
    const family = paper(member('Kavi'), 'Running', { Maths: 50 }).child('Nimal').result('Old', 99);
    const board = familyBoard(family.later(1).result('Done', 94).later(1).challenge('Blank'));
    expect(table(board.topScorers)).toEqual([['Kavi', 50, 1, false]]);
    expect(board.withoutActive).toMatchObject([
      { child: { name: 'Nimal' }, latest: { value: 94 } },
    ]);
    expect(board.headline).toMatchObject({ kind: 'latest', entry: { value: 94 }, tiedWith: [] });
  });

  it.each([
    [0, false, 'latest'],
    [1, true, 'mostImproved'],
  ])('shows a change of %i beside a fall, crowned: %s', (change, crowned, kind) => {
    const family = member().result('A', 70).result('B', 60);
    const board = familyBoard(
      family
        .child('Kavi')
        .result('C', 50)
        .result('D', 50 + change),
    );
    expect(table(board.mostImproved)).toEqual([
      ['Kavi', change, 1, crowned],
      ['Nimal', -10, 2, false],
    ]);
    expect(board.headline.kind).toBe(kind);
  });
});

describe('a result dated 2099', () => {
  const withWrongDate = (average) =>
    misdated(member().result('Term 1', 60), 'Wrong', average).result('Term 2', 75);

  it('is never the latest, and is listed so that it can be corrected', () => {
    const family = withWrongDate(20);
    expect(changes(family)).toEqual([15, 15, 15]);
    expect(familyBoard(family).withoutActive[0].latest.value).toBe(75);
    expect(history(family).trend.results.map(({ value }) => value)).toEqual([60, 75]);
    expect(history(family).entries.map(({ value }) => value)).toEqual([20, 75, 60]);
    expect(personal(family).misdated.challenge.title).toBe('Wrong');
  });

  it('can still be the personal best, and then is listed once', () => {
    expect(personal(withWrongDate(90))).toMatchObject({
      best: { average: 90 },
      misdated: undefined,
    });
  });
});
