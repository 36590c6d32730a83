import { selectBoardFilters } from '#/application/selectors/boards';
import { selectFamily } from '#/application/selectors/family';
import { Family, subjectsNamed } from './family';

export const CHORES = { category: 'chores' };

export const profiles = (family) => selectFamily(family.state.records);

/** What the boards are drawn from, under this chip or the one that they open on. */
export const scopeOf = (family, chosen) => ({
  family: profiles(family),
  filter: selectBoardFilters(profiles(family), chosen).selected,
  today: family.today,
});

export const member = (name = 'Nimal') => new Family().premium().child(name);

export const day = (year, month, date = 15) => new Date(year, month - 1, date, 12).getTime();

/** Moves the clock, and checks the subscription again there. */
export function on(family, time) {
  family.now = time;
  return family.later(0);
}

/** Adds a challenge with these marks out of 100, a month after the last one. */
export function paper(family, title, marks, options = {}) {
  const subjects = Object.fromEntries(Object.keys(marks).map((name) => [name, 100]));
  return family
    .later(30)
    .challenge(title, { subjects, ...options })
    .marks(title, marks);
}

export const finishedPaper = (family, title, marks, options) =>
  paper(family, title, marks, options).finish(title);

/** Adds a finished result while the clock says 2099. */
export function misdated(family, title, average) {
  const { now } = family;
  return on(on(family, day(2099, 6)).result(title, average), now);
}

export const threeOfNine = (family = member()) =>
  family
    .challenge('O/L mock', { subjects: subjectsNamed(9), goal: 675 })
    .marks('O/L mock', { 'Paper 1': 88, 'Paper 2': 82, 'Paper 3': 85 });

export const choresBetweenTests = () =>
  member()
    .result('Test 1', 60)
    .later(7)
    .challenge('Jobs', { category: 'chores', subjects: { 'Make bed': 100 } })
    .marks('Jobs', { 'Make bed': 89 })
    .finish('Jobs')
    .later(7)
    .result('Test 2', 71);

/** Maths at 55, 80 and 62 under three spellings, beside two other subjects. */
export function slippingMaths() {
  const family = member();
  finishedPaper(family, 'Term 1', { Mathematics: 55, Science: 60, English: 70 });
  finishedPaper(family, 'Term 2', { ගණිතය: 80, Science: 61, English: 75 });
  return finishedPaper(family, 'Term 3', { maths: 62, Science: 73, English: 72 });
}

/** The same mark in each of a term's three subjects. */
export const allAt = (mark) => ({ Maths: mark, English: mark, Science: mark });

/** Finished terms from "Term 1" on, given as each subject's marks. A null is a subject not taken. */
export function terms(marksBySubject, family = member(), options) {
  const subjects = Object.entries(marksBySubject);
  subjects[0][1].forEach((_, term) => {
    const taken = subjects.flatMap(([name, marks]) =>
      marks[term] === null ? [] : [[name, marks[term]]],
    );
    finishedPaper(family, `Term ${term + 1}`, Object.fromEntries(taken), options);
  });
  return family;
}

/** The class paper has the terms' category, so only its subject list sets it apart. */
export function classPaperBetweenTerms(first = 60, between = 95, second = 72) {
  const family = finishedPaper(member(), 'Term 1 test', allAt(first));
  finishedPaper(family, 'Class paper 1', { Maths: between });
  return finishedPaper(family, 'Term 2 test', allAt(second));
}

/** Weekly results typed under New paper, so that the last is not finished. */
export function weeklyPapers([first, ...others], options) {
  const family = paper(member(), 'Practice 1', { Maths: first }, options);
  others.forEach((Maths, week) => family.later(7).newPaper(`Practice ${week + 1}`, { Maths }));
  return family;
}

/** Sweep 5 of 10 finished, and 9 of 10 running. */
export const sweeping = () =>
  member()
    .challenge('Week 1', { ...CHORES, subjects: { Sweep: 10 } })
    .marks('Week 1', { Sweep: 5 })
    .later(7)
    .newPaper('Week 1', { Sweep: 9 });

/** Term 1 is missed on 250 XP. Term 2 is won, and passes 500 XP, before its last paper is back. */
export function wonBeforeLastPaper() {
  const options = { goal: 260, subjects: subjectsNamed(4), rewards: ['New bicycle'] };
  return member()
    .challenge('Term 1', options)
    .marks('Term 1', { ...subjectsNamed(3, 60), 'Paper 4': 70 })
    .later(20)
    .newPaper('Term 1', subjectsNamed(3, 90));
}
