import { Family, subjectsNamed } from './family';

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
