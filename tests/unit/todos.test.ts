import { describe, expect, it } from 'vitest';
import { selectTodos } from '#/application/selectors/todos';
import { CHORES, member, paper, profiles } from '../support/boardFamilies';

const todos = (family) =>
  selectTodos(profiles(family), family.state.settings, family.today).map(
    ({ kind, selection, groups, results }) =>
      `${kind} ${selection?.summary.challenge.title ?? groups?.map(({ title }) => title) ?? results}`,
  );
const backedUp = (family) => family.do({ type: 'backup/record' });
const withJobs = (family = member(), title = 'Jobs') =>
  family.challenge(title, { ...CHORES, goal: 200, subjects: { Sweep: 7, Dishes: 7 } });

function withResults(count, family = member()) {
  for (let index = 0; index < count; index += 1) family.result(`Test ${family.now}`, 50);
  return family;
}

describe('a habit', () => {
  it('needs counting each day until one of its tasks goes up', () => {
    const family = withJobs();
    expect(todos(family)).toEqual(['count Jobs']);
    expect(todos(family.marks('Jobs', { Sweep: { steps: 1 } }))).toEqual([]);
    expect(todos(family.later(1))).toEqual(['count Jobs']);
  });

  it('is not counted today by yesterday’s tick, or by one that was taken back', () => {
    const family = withJobs().later(1);
    const step = (steps, options) => family.marks('Jobs', { Sweep: { steps } }, options);
    expect(todos(step(1, { target: 'yesterday' }))).toEqual(['count Jobs']);
    step(1);
    expect(todos(step(-1))).toEqual(['count Jobs']);
  });

  it('needs no count once it is finished, or every target is met', () => {
    expect(todos(withJobs().finish('Jobs'))).toEqual([]);
    expect(todos(withJobs().marks('Jobs', { Sweep: 7, Dishes: 7 }).later(1))).toEqual([]);
  });
});

describe('an unfinished challenge', () => {
  it('is listed two months after its last mark', () => {
    const family = backedUp(paper(member(), 'Term', { Maths: 50 }));
    expect(todos(family.later(59))).toEqual([]);
    expect(todos(family.later(1))).toEqual(['finish Term']);
    expect(todos(family.finish('Term'))).toEqual([]);
  });

  it('may wait all term for its first mark', () => {
    expect(todos(member().challenge('Term').later(120))).toEqual([]);
  });

  it('is to be finished, not counted, if it is a forgotten habit', () => {
    expect(todos(withJobs().later(60))).toEqual(['finish Jobs']);
  });
});

describe('a backup', () => {
  it('is asked for at the tenth result that is in none', () => {
    const family = withResults(9).challenge('Blank');
    expect(todos(family)).toEqual([]);
    expect(todos(withResults(1, family))).toEqual(['backUp 10']);
    expect(todos(withResults(9, backedUp(family)))).toEqual([]);
  });

  it('is asked for once one such result is over a month old', () => {
    const family = withResults(1, backedUp(withResults(3)));
    expect(todos(family.later(30))).toEqual([]);
    expect(todos(family.later(1))).toEqual(['backUp 1']);
  });

  it('is asked for when one long habit has been counted for over a month', () => {
    const family = member().challenge('Books', { category: 'reading', subjects: { Pages: 1000 } });
    for (let week = 0; week < 6; week += 1)
      family.later(7).marks('Books', { Pages: { amount: '20' } });
    expect(todos(family)).toEqual(['backUp 1']);
  });

  it('can be put off for a month', () => {
    const family = withResults(10).do({ type: 'backup/putOff' });
    expect([todos(family), todos(family.later(29))]).toEqual([[], []]);
    expect(todos(family.later(1))).toEqual(['backUp 10']);
  });

  it('is not put off for good by a clock that was years ahead', () => {
    const family = withResults(10).later(1000).do({ type: 'backup/putOff' });
    expect(todos(family.later(-1000))).toEqual(['backUp 10']);
  });

  it('is what a restored file counts as, on that file’s date', () => {
    const oldPhone = withResults(10);
    const exportedAt = new Date(oldPhone.now).toISOString();
    const family = member().later(90);
    family.do({ type: 'records/replace', records: oldPhone.state.records, exportedAt });
    expect([todos(family), family.state.settings.lastBackupAt]).toEqual([[], exportedAt]);
    expect(todos(withResults(1, family).later(31))).toEqual(['backUp 1']);
  });
});

describe('the card', () => {
  const owed = () => member().result('Won', 100, { rewards: ['Kite', 'Cake'] });

  it('has one line for all the rewards to give, until they are given', () => {
    const family = owed();
    expect(todos(family)).toEqual(['give Kite,Cake']);
    expect(todos(family.give('Won/Kite').give('Won/Cake'))).toEqual([]);
  });

  it('has three lines at most, and each kind has one before any has two', () => {
    const family = ['A', 'B', 'C'].reduce((built, title) => withJobs(built, title), owed());
    expect(todos(family)).toEqual(['count C', 'count B', 'give Kite,Cake']);
    expect(todos(family.later(31))).toEqual(['count C', 'give Kite,Cake', 'backUp 1']);
  });

  it('never drops the backup to make room', () => {
    const family = withJobs(withJobs(owed(), 'Old').later(62), 'New');
    expect(todos(family)).toEqual(['count New', 'give Kite,Cake', 'backUp 1']);
    expect(todos(backedUp(family))).toEqual(['count New', 'give Kite,Cake', 'finish Old']);
  });
});
