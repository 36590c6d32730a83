import { describe, expect, it } from 'vitest';
import { selectChallengeRows } from '#/application/selectors/challengeList';
import { selectFamily } from '#/application/selectors/family';
import { selectHistory } from '#/application/selectors/history';
import { layOutChart } from '#/components/chartLayout';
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

describe('the chart', () => {
  const frame = { width: 240, top: 30, bottom: 130, labelWidth: 26 };
  const plot = (values) =>
    layOutChart(
      values.map((value) => ({ value })),
      frame,
    );

  it('runs from edge to edge and from 0 to 100, and centres a single result', () => {
    expect(plot([0, 50, 100])).toMatchObject([
      { x: 13, y: 130 },
      { x: 120, y: 80 },
      { x: 227, y: 30 },
    ]);
    expect(plot([80])).toEqual([{ value: 80, x: 120, y: 80, hasDot: true }]);
  });

  it.each([
    [9, 4, [0, 1, 2, 3, 4, 5, 6, 7, 8]],
    [10, 4, [0, 4, 9]],
    [334, 200, [0, 200, 333]],
    [334, 330, [0, 333]],
  ])('of %i results with the best at %i, gives dots to %j', (count, best, dotted) => {
    const points = plot(Array(count).fill(50).with(best, 90));
    expect(points.flatMap(({ hasDot }, index) => (hasDot ? index : []))).toEqual(dotted);
  });
});

it('History lists a challenge finished with no marks, and leaves it off the chart', () => {
  const family = new Family().child('Nimal').result('Only', 64).challenge('Blank').finish('Blank');
  const { entries, trend } = selectHistory(family.profile('Nimal'), { today: family.now });
  expect(entries.map(({ summary }) => summary.challenge.title)).toEqual(['Blank', 'Only']);
  expect(trend).toMatchObject({
    results: [{ value: 64 }],
    first: { value: 64 },
    sinceLast: undefined,
  });
});
