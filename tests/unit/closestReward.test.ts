import { expect, it } from 'vitest';
import { selectClosestReward } from '#/application/selectors/todos';
import { member, profiles } from '../support/boardFamilies';

/** From the first to be highlighted to the last: title, goal, the first of two marks, rewards. */
const IN_ORDER = [
  ['90%, 10 to go', 100, 90, ['Kite']],
  ['50%, 5 to go', 10, 5, ['Kite']],
  ['50%, 50 to go', 100, 50, ['Kite']],
  ['No reward', 100, 99, []],
  ['Won', 50, 50, ['Kite']],
  ['Out of reach', 200, 99, ['Kite']],
];

function highlighted(rows) {
  const family = member();
  for (const [title, goal, A, rewards] of rows) {
    family.challenge(title, { goal, rewards, subjects: { A: 100, B: 100 } }).marks(title, { A });
  }
  return selectClosestReward(profiles(family))?.summary.challenge.title;
}

it.each(IN_ORDER.map(([title], index) => [title, IN_ORDER.slice(index)]))(
  'highlights "%s" before the rest, whichever is newer',
  (title, rows) =>
    expect([highlighted(rows), highlighted([...rows].reverse())]).toEqual([title, title]),
);

it('highlights nothing without a running challenge', () => {
  expect(highlighted([])).toBeUndefined();
});

it('never highlights an empty bar', () => {
  const empty = [
    ['No mark yet', 100, '', ['Kite']],
    ['A mark of 0', 100, 0, ['Kite']],
  ];
  expect(highlighted(empty)).toBeUndefined();
  expect(highlighted([...empty, ['No reward', 100, 1, []]])).toBe('No reward');
});
