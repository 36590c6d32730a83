import { describe, expect, it } from 'vitest';
import {
  hasBoardResults,
  selectBoardFilters,
  selectFamilyBoard,
  selectStandings,
} from '#/application/selectors/boards';
import { selectHistory } from '#/application/selectors/history';
import {
  allAt,
  CHORES,
  choresBetweenTests,
  classPaperBetweenTerms,
  day,
  finishedPaper,
  member,
  misdated,
  on,
  paper,
  profiles,
  scopeOf,
  sweeping,
  terms,
  threeOfNine,
  weeklyPapers,
} from '../support/boardFamilies';

const chips = (family, chosen) => selectBoardFilters(profiles(family), chosen);
const personal = (family, chosen) => selectStandings(scopeOf(family, chosen))[0];
const familyBoard = (family, chosen) => selectFamilyBoard(scopeOf(family, chosen));
const history = (family) => selectHistory(profiles(family)[0], {}, family.today);
const table = (rows) =>
  rows.map(({ child, value, rank, crowned }) => [child.name, value, rank, crowned]);

/** The change on the child's own card, on the Family board and in History. */
const changes = (family) => [
  personal(family).improvement.value,
  familyBoard(family).mostImproved[0].value,
  history(family).trend.change,
];

function improvement(family, chosen) {
  const { from, summary, value } = personal(family, chosen).improvement;
  return [from.challenge.title, summary.challenge.title, value];
}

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
    expect(changes(paper(family, 'Running', { A: 5, B: 5, C: '' }))).toEqual([1, 1, 1]);
  });

  it('has a long view, back to the first result under the chosen chip', () => {
    const family = member().result('Mock', 40, { category: 'ol' });
    family.result('Term 1', 52).result('Term 2', 80).result('Term 3', 74);
    const longView = (chosen) => familyBoard(family, chosen).mostImproved[0].sinceFirst;
    expect([longView('all'), longView('term_test')]).toEqual([34, 22]);
  });
});

describe('Most improved', () => {
  it('is +12 for terms of 60 and 72 around a class paper of 95, and −23 under All', () => {
    const family = classPaperBetweenTerms();
    expect(changes(family)).toEqual([12, 12, 12]);
    expect(improvement(family, 'term_test')).toEqual(['Term 1 test', 'Term 2 test', 12]);
    expect(improvement(family, 'all')).toEqual(['Class paper 1', 'Term 2 test', -23]);
  });

  it('is +11 for a test, chores and a test, and −18 under All', () => {
    expect(changes(choresBetweenTests())).toEqual([11, 11, 11]);
    expect(improvement(choresBetweenTests(), 'all')).toEqual(['Jobs', 'Test 2', -18]);
  });

  it.each(['term_test', 'scholarship', 'chores'])(
    'is +15 for a test of 60 and a %s challenge of 75 that share no subject',
    (category) => {
      const family = finishedPaper(member().result('One', 60), 'Two', { Art: 75 }, { category });
      for (const chosen of [undefined, 'all'])
        expect(improvement(family, chosen)).toEqual(['One', 'Two', 15]);
    },
  );

  it('passes over a newer result that has no last time, and over newer chores', () => {
    const family = finishedPaper(terms({ Maths: [60, 75] }), 'Quiz', { Art: 20 });
    finishedPaper(family, 'Week 1', { Sweep: 10 }, CHORES);
    finishedPaper(family, 'Week 2', { Sweep: 90 }, CHORES);
    expect(improvement(family)).toEqual(['Term 1', 'Term 2', 15]);
  });

  it('looks at chores while fewer than two results are school', () => {
    const family = finishedPaper(member(), 'Week 1', { Sweep: 40 }, CHORES);
    finishedPaper(family, 'Week 2', { Sweep: 45 }, CHORES).result('Test', 90);
    expect(improvement(family)).toEqual(['Week 1', 'Week 2', 5]);
  });

  it('keeps to finished results after 70, 94 and 79, and names the one that it leaves out', () => {
    const family = weeklyPapers([70, 94, 79]);
    const uncounted = { challenge: { title: 'Practice 3' }, average: 79 };
    expect(personal(family)).toMatchObject({ improvement: { value: 24 }, uncounted });
    expect(familyBoard(family).mostImproved).toMatchObject([{ value: 24, uncounted }]);
    expect(personal(family.finish('Practice 3'))).toMatchObject({
      improvement: { value: -15 },
      uncounted: undefined,
    });
  });

  it('still names an unfinished term after a later class paper is finished', () => {
    const family = finishedPaper(member(), 'Term 1', allAt(60));
    paper(finishedPaper(family, 'Term 2', allAt(75)), 'Term 3', allAt(40));
    expect(personal(finishedPaper(family, 'Class paper', { Maths: 80 }))).toMatchObject({
      improvement: { value: 15 },
      uncounted: { challenge: { title: 'Term 3' } },
    });
  });

  it('neither counts nor names an older result that was never finished', () => {
    const family = paper(member().result('Term 1', 50), 'Term 2', { Maths: 90 });
    finishedPaper(family, 'Term 3', { Maths: 70 });
    expect(improvement(family, 'all')).toEqual(['Term 1', 'Term 3', 20]);
    finishedPaper(family, 'Jobs', { Sweep: 10 }, CHORES);
    expect(improvement(family, 'like')).toEqual(['Term 1', 'Term 3', 20]);
    expect(personal(family).uncounted).toBeUndefined();
  });
});

describe('the chips', () => {
  it('open on Like with like when a child has two series', () => {
    expect(chips(classPaperBetweenTerms())).toEqual({
      options: ['like', 'all', 'term_test'],
      selected: 'like',
    });
  });

  it('open on Like with like when one child has school and another has habits', () => {
    const family = member().result('Test', 60).child('Kavi').result('Jobs', 9, CHORES);
    expect(chips(family)).toEqual({
      options: ['like', 'all', 'term_test', 'chores'],
      selected: 'like',
    });
  });

  it('open on All when each child has one school series', () => {
    const family = member().result('Test', 60).child('Kavi').result('Mock', 9, { category: 'ol' });
    expect(chips(family)).toEqual({ options: ['all', 'term_test', 'ol'], selected: 'all' });
  });

  it('are a single choice while only one series has marks', () => {
    const family = member().result('A', 60).result('B', 70).challenge('Jobs', CHORES);
    expect(chips(family, 'chores')).toEqual({ options: ['all'], selected: 'all' });
  });

  it('narrow the personal best', () => {
    const best = (chosen) => personal(choresBetweenTests(), chosen).best.average;
    expect(['like', 'all', 'term_test', 'chores'].map(best)).toEqual([71, 89, 71, 89]);
  });
});

it.each([[[71, 69]], [[69, 71]]])('211 of 300 is a better best than 209, in order %j', (Maths) => {
  const family = terms({ Maths, English: [70, 70], Science: [70, 70] });
  expect(personal(family).best).toMatchObject({ total: 211, average: 70 });
});

it('a fully marked paper can be the personal best, and a running habit cannot', () => {
  expect(personal(weeklyPapers([70, 94])).best.average).toBe(94);
  expect(personal(sweeping()).best.average).toBe(50);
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
      kind: 'leading',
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
    expect(board.unrankedImprovers).toMatchObject([{ child: { name: 'Kavi' } }]);
  });

  it('shows a finished 94 unranked, and leads with the newest result', () => {
    const family = paper(member('Kavi'), 'Running', { Maths: 50 }).child('Nimal').result('Old', 99);
    const board = familyBoard(family.later(1).result('Done', 94).later(1).challenge('Blank'));
    expect(table(board.topScorers)).toEqual([['Kavi', 50, 1, false]]);
    expect(board.unrankedScorers).toMatchObject([
      { child: { name: 'Nimal' }, latest: { average: 94 } },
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

  it('calls a lead "now" for 30 days', () => {
    const family = paper(paper(member(), 'A', { Maths: 50 }).child('Kavi'), 'B', { Maths: 80 });
    expect(familyBoard(family.later(30)).headline.kind).toBe('leading');
    expect(familyBoard(family.later(1)).headline.kind).toBe('topScorer');
  });

  describe('with a child who has only chores', () => {
    function withKavi(family) {
      paper(family.child('Kavi'), 'Jobs 1', { Sweep: 60 }, CHORES);
      return family.newPaper('Jobs 1', { Sweep: 90 }).newPaper('Jobs 2', { Sweep: 95 });
    }

    it('shows their results unranked beside school ones', () => {
      const board = familyBoard(withKavi(weeklyPapers([50, 55, 70])));
      expect(table([...board.topScorers, ...board.mostImproved])).toEqual([
        ['Nimal', 70, 1, false],
        ['Nimal', 5, 1, false],
      ]);
      const kavi = { best: { average: 90 }, latest: { average: 90 }, improvement: { value: 30 } };
      expect([board.unrankedScorers, board.unrankedImprovers]).toMatchObject([[kavi], [kavi]]);
    });

    it('ranks them under All, and in a family with no school result', () => {
      const leader = (family, chosen) => table(familyBoard(withKavi(family), chosen).topScorers)[0];
      const habitsOnly = sweeping().result('Books', 5, { category: 'reading' });
      expect(leader(weeklyPapers([50, 55, 70]), 'all')).toEqual(['Kavi', 95, 1, true]);
      expect(leader(habitsOnly, 'like')).toEqual(['Kavi', 95, 1, true]);
    });
  });
});

describe('a result dated 2099', () => {
  const withWrongDate = (average) =>
    misdated(member().result('Term 1', 60), 'Wrong', average).result('Term 2', 75);

  it('is never the latest, and is listed so that it can be corrected', () => {
    const family = withWrongDate(20);
    expect(changes(family)).toEqual([15, 15, 15]);
    expect(familyBoard(family).unrankedScorers[0].latest.average).toBe(75);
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
