import { describe, expect, it } from 'vitest';
import { subjectKey, subjectNameIn } from '#/application/rules/subjectNames';
import {
  selectBoardCategories,
  selectMostImproved,
  selectPersonalBests,
  selectSubjectBoards,
  selectTopScorers,
} from '#/application/selectors/boards';
import { selectFamily } from '#/application/selectors/family';
import { Family } from '../support/family';

const of = (family) => selectFamily(family.state.records);
const table = ({ rows }) =>
  rows.map(({ child, value, rank, crowned }) => [child.name, value, rank, crowned]);
const start = () => new Family().premium();

describe('Top scorer', () => {
  it('ranks by score, so an easy goal gives no edge, and ties share a rank', () => {
    const family = start();
    for (const [name, Maths, goal] of [
      ['Nimal', 40, 10],
      ['Sanduni', 78, 100],
      ['Kavi', 78, 90],
    ]) {
      family.child(name).challenge(name, { goal }).marks(name, { Maths });
    }
    expect(table(selectTopScorers(of(family), 'all'))).toEqual([
      ['Sanduni', 78, 1, true],
      ['Kavi', 78, 1, true],
      ['Nimal', 40, 3, false],
    ]);
  });

  it('leaves out finished and unmarked challenges', () => {
    const board = selectTopScorers(
      of(start().child('Nimal').result('Old', 90).challenge('New')),
      'all',
    );
    expect(board).toMatchObject({ rows: [], unranked: [{ name: 'Nimal' }] });
  });
});

describe('Most improved', () => {
  it('compares the last two finished challenges that have marks', () => {
    const family = start()
      .child('Nimal')
      .result('One', 90)
      .result('Two', 60)
      .result('Three', 75)
      .challenge('Blank')
      .finish('Blank')
      .child('Kavi')
      .result('Only', 50);
    const board = selectMostImproved(of(family), 'all');
    expect([table(board), board.unranked[0].name]).toEqual([[['Nimal', 15, 1, true]], 'Kavi']);
  });

  it('goes by finish date, and by the scores as they are shown', () => {
    const subjects = { A: 100, B: 100, C: 100 };
    const family = start()
      .child('Nimal')
      .challenge('Late', { subjects })
      .challenge('Early', { subjects });
    family
      .marks('Early', { A: 100, B: 81, C: 0 })
      .later(1)
      .marks('Late', { A: 100, B: 82, C: 0 })
      .finish('Early')
      .finish('Late');
    expect(selectMostImproved(of(family), 'all').rows[0].value).toBe(61 - 60);
  });

  it('shows zero and a fall, and crowns neither', () => {
    const family = start()
      .child('Nimal')
      .result('A', 70)
      .result('B', 60)
      .child('Kavi')
      .result('C', 50)
      .result('D', 50);
    expect(table(selectMostImproved(of(family), 'all'))).toEqual([
      ['Kavi', 0, 1, false],
      ['Nimal', -10, 2, false],
    ]);
  });
});

it('Personal best is ongoing or finished, and a category narrows it', () => {
  const family = start()
    .child('Nimal')
    .result('Term', 70)
    .challenge('Jobs', { category: 'chores' })
    .marks('Jobs', { Maths: 95 })
    .challenge('Blank', { category: 'al' });
  const best = (filter) => selectPersonalBests(of(family), filter)[0].best?.summary.challenge.title;
  expect(['all', 'term_test', 'al'].map(best)).toEqual(['Jobs', 'Term', undefined]);
  expect(selectBoardCategories(of(family))).toEqual(['term_test', 'chores']);
});

describe('Subject boards', () => {
  it('serve every name of a subject, from latest entries only', () => {
    const family = start();
    ['Maths', ' maths ', 'Mathematics', 'ගණිතය', 'கணிதம்'].forEach((name, index) => {
      family.child(`Child ${index}`).challenge(`T${index}`, { subjects: { [name]: 50, Art: 10 } });
      family.marks(`T${index}`, { [name]: 50 }).marks(`T${index}`, { [name]: 40 - index });
    });
    const boards = selectSubjectBoards(of(family), 'all');
    expect(boards.map(({ rows }) => rows.map((row) => row.value))).toEqual([[80, 78, 76, 74, 72]]);
  });

  it('match names whatever their joiners, composition or case', () => {
    expect(subjectKey('ඉංග්රීසි')).toBe(subjectKey('ENGLISH'));
    expect(subjectKey('Cafe\u0301  French')).toBe(subjectKey('café french'));
    expect([subjectNameIn('ta', 'Mathematics'), subjectNameIn('ta', 'constructor')]).toEqual([
      'கணிதம்',
      'constructor',
    ]);
  });
});
