import * as fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { drawQuestion, lockTimeLeft } from '#/application/rules/gate';
import {
  selectGallery,
  selectUncelebrated,
  selectViewingChild,
} from '#/application/selectors/childView';
import { DAY, Family } from '../support/family';

let family;
const answer = (typed) =>
  family.try({ type: 'childView/answer', question: { a: 7, b: 13 }, answer: typed });

beforeEach(() => {
  family = new Family().child('Nimal').do({ type: 'childView/open', id: 'Nimal' });
});

it('asks for two numbers from 6 to 19, and never the same answer twice running', () => {
  const chance = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  fc.assert(
    fc.property(chance, (value) => {
      const first = drawQuestion(() => value);
      const second = drawQuestion(() => value, first);
      expect(
        [first.a, first.b, second.a, second.b].filter((factor) => factor < 6 || factor > 19),
      ).toEqual([]);
      expect(second.a * second.b).not.toBe(first.a * first.b);
    }),
    { seed: 6 },
  );
  expect([drawQuestion(() => 0).a, drawQuestion(() => 0.999).a]).toEqual([6, 19]);
});

it('lets a right answer out, and takes a blank one as no attempt', () => {
  expect([answer(' ').ok, family.state.settings.childViewMisses]).toEqual([false, 0]);
  answer('90');
  answer(' 91 ');
  expect([selectViewingChild(family.state), family.state.settings.childViewMisses]).toEqual([
    undefined,
    0,
  ]);
});

it('locks for 30 seconds after three misses, whichever way the clock is set', () => {
  ['1', '0', '92'].forEach(answer);
  expect(
    [0, 29_000, 30_000, -DAY].map((shift) =>
      lockTimeLeft(family.state.settings, family.now + shift),
    ),
  ).toEqual([30_000, 1000, 0, 30_000]);
  expect(answer('91').error.kind).toBe('locked');
  family.now += 30_000;
  answer('91');
  expect(selectViewingChild(family.state)).toBeUndefined();
});

it('celebrates each goal once, even if it was finished first, and keeps earned rewards', () => {
  family
    .result('Won', 100, { rewards: ['Kite'] })
    .result('Lost', 10, { rewards: ['Phone'] })
    .challenge('Now', { rewards: ['Bike'] });
  expect(selectGallery(family.profile('Nimal')).map((reward) => reward.title)).toEqual([
    'Bike',
    'Kite',
  ]);
  const waiting = () =>
    selectUncelebrated(family.profile('Nimal')).map(({ challenge }) => challenge.id);
  expect(waiting()).toEqual(['Won']);
  family.do({ type: 'childView/celebrate', challengeIds: waiting() });
  expect(waiting()).toEqual([]);
});
