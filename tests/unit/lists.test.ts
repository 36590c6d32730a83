import { describe, expect, it } from 'vitest';
import { selectChallengeRows } from '#/application/selectors/challengeList';
import { selectFamily } from '#/application/selectors/family';
import { createRowLayout } from '#/components/layout/rowLayout';
import { Family } from '../support/family';

describe('the Challenges list', () => {
  function rowsOf(counts, list, unfoldedIds = []) {
    const family = new Family().premium();
    for (const [name, count] of Object.entries(counts)) {
      family.child(name);
      for (let number = 1; number <= count; number += 1) {
        family.challenge(name + number);
        if (list === 'past') family.finish(name + number);
      }
    }
    return selectChallengeRows(selectFamily(family.state.records), list, unfoldedIds)
      .map((row) => row.challenge?.title ?? `(${row.count} ${row.fold ?? 'whole'})`)
      .join(' ');
  }

  it('folds a long past to its latest two, so that the next child is in view', () => {
    expect(rowsOf({ A: 4, B: 3 }, 'past')).toBe('(4 folded) A4 A3 (3 whole) B3 B2 B1');
    expect(rowsOf({ A: 4, B: 5 }, 'past', ['A'])).toBe('(4 unfolded) A4 A3 A2 A1 (5 folded) B5 B4');
  });

  it('folds neither Active nor the only child with a past', () => {
    expect(rowsOf({ A: 4, B: 1 }, 'active')).toBe('(4 whole) A4 A3 A2 A1 (1 whole) B1');
    expect(rowsOf({ A: 4, B: 0 }, 'past')).toBe('(4 whole) A4 A3 A2 A1');
  });
});

it('a list’s rows lie by their measured heights, which hiding the screen does not erase', () => {
  const layout = createRowLayout();
  const keys = ['a', 'b', 'c'];
  expect(layout.layoutOf(keys, 100, 2)).toEqual({ index: 2, offset: 200, length: 100 });
  for (const height of [40, 0]) {
    layout.measureHeader(height);
    layout.measureRow('a', height);
  }
  expect(layout.layoutOf(keys, 100, 2)).toEqual({ index: 2, offset: 180, length: 100 });
  expect(layout.layoutOf(keys, 120, 2).offset).toBe(200);
  expect(layout.layoutOf(['b', 'a'], 120, 1)).toEqual({ index: 1, offset: 160, length: 40 });
});
