import { expect, it } from 'vitest';
import { nextTitle } from '#/application/rules/nextTitle';

it.each([
  ['Paper 1 with notes', 'Paper 2 with notes'],
  ['Week 1study', 'Week 2study'],
  ['Paper 3 March', 'Paper 4 March'],
  ['110th paper', '111th paper'],
  ['Practice 7,12 Jan', 'Practice 8,12 Jan'],
  ['5වනශ්‍රේණිය', '5වනශ්‍රේණිය 2'],
  [`${'x'.repeat(36)} 9 y`, `${'x'.repeat(36)} 10`],
])('however it is spaced, the title after %s is %s', (title, next) =>
  expect(nextTitle(title, [])).toBe(next),
);
