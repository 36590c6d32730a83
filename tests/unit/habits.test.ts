import { expect, it } from 'vitest';
import { countActivity, readCount, stepCount, takesAmounts } from '#/application/rules/counts';
import { selectOtherHabits } from '#/application/selectors/family';
import { formatActivity } from '#/i18n/formatDates';
import { translatorFor } from '#/i18n/translator';
import { Family } from '../support/family';

const line = (mark, maxMark) => ({
  subject: { maxMark },
  entry: mark === undefined ? undefined : { mark },
});
const reading = () =>
  new Family()
    .premium()
    .child('Nimal')
    .challenge('Books', { category: 'reading', subjects: { Pages: 140, Days: 7 } });

it.each([
  ['+5', 133, { count: 138, capped: false }],
  ['+7', 133, { count: 140, capped: false }],
  ['+23', 133, { count: 140, capped: true }],
  ['156', 133, { count: 140, capped: true }],
  ['100', 133, { count: 100, capped: false }],
  ['0', 133, { count: 0, capped: false }],
  ['+0,2', 0.1, { count: 0.3, capped: false }],
  ['+23', undefined, { count: 23, capped: false }],
  ['+', 133, { count: 133, capped: false }],
  ['+0', undefined, { count: undefined, capped: false }],
  ['', 133, { count: undefined, capped: false }],
  ['ab', 133, { code: 'notANumber' }],
  ['+-3', 133, { code: 'negative' }],
])('"%s" on top of %s of 140', (typed, saved, expected) => {
  const read = readCount(typed, line(saved, 140));
  expect(read.value ?? read.error).toEqual(expected);
});

it.each([
  ['3', 1, 3, '4'],
  ['', 1, undefined, '1'],
  ['', -1, undefined, ''],
  ['1', -1, undefined, ''],
  ['1', -1, 1, '0'],
  ['0', -1, 1, '0'],
  ['1,1', -1, 1, '0.1'],
  ['9.5', 1, 1, '10'],
  ['x', 1, 1, 'x'],
])('"%s" stepped by %d, with %s of 10 saved, is "%s"', (typed, step, saved, expected) =>
  expect(stepCount(typed, step, line(saved, 10))).toBe(expected),
);

it('stores today’s amount as a total, and averages over all the tasks', () => {
  const family = reading().marks('Books', { Pages: 133 }).marks('Books', { Pages: '+23' });
  expect(family.summary('Books')).toMatchObject({
    average: 50,
    lines: [{ entry: { mark: 140 } }, { entry: undefined }],
  });
  expect([31, 32].map((maxMark) => takesAmounts({ maxMark }))).toEqual([false, true]);
});

it('tells what was counted today, or when it last was', () => {
  const family = reading();
  family.now = new Date(2026, 2, 3, 23, 50).getTime();
  const words = (typed = {}) => {
    const { after } = family.preview('Books', typed);
    return formatActivity(
      translatorFor('en').t,
      countActivity(after, after.lines[1], family.today),
      family.today,
    );
  };
  expect([words(), words({ Days: 0 }), words({ Days: 1 })]).toEqual([
    'Not started',
    'Not started',
    '+1 today',
  ]);
  family.marks('Books', { Days: 1 }).marks('Books', { Days: 2 });
  expect(words()).toBe('+2 today');
  family.later(0.01);
  expect([words(), words({ Days: 3 }), words({ Days: 1 })]).toEqual([
    'Last counted yesterday',
    '+1 today',
    '−1 today',
  ]);
  family.marks('Books', { Pages: 9 }).later(5);
  expect(words()).toBe('Last counted Tuesday');
  family.later(1);
  expect(words()).toBe('Last counted 3 Mar 2026');
});

it('offers the child’s other running habits beside a running habit', () => {
  const family = reading()
    .challenge('Jobs', { category: 'chores' })
    .challenge('Term')
    .result('Old', 5, { category: 'chores' })
    .child('Kavi')
    .challenge('Hers', { category: 'chores' });
  const others = (title) =>
    selectOtherHabits(family.select(title)).map(({ challenge }) => challenge.title);
  expect(['Books', 'Term', 'Old'].map(others)).toEqual([['Jobs'], [], []]);
});
