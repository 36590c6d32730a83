import * as fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { readDocument, writeDocument } from '#/application/formats/document';
import { EMPTY_STATE } from '#/application/records';
import {
  drawQuestion,
  gateQuestion,
  lockSecondsLeft,
  lockTimeLeft,
} from '#/application/rules/gate';
import { selectViewingChild } from '#/application/selectors/childView';
import { DAY, Family } from '../support/family';

let family;
const answer = (typed) => family.try({ type: 'childView/answer', answer: typed });
const question = () => gateQuestion(family.state.settings);
const product = () => question().a * question().b;

beforeEach(() => {
  family = new Family().child('Nimal').child('Kavi').do({ type: 'childView/open', id: 'Nimal' });
});

it('opens only for a child who exists', () => {
  expect(family.try({ type: 'childView/open', id: 'Nobody' }).error.kind).toBe('missing');
  expect(selectViewingChild(family.state).child.name).toBe('Nimal');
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
  expect(drawQuestion(() => 0, { a: 7, b: 7 })).toEqual({ a: 6, b: 6 });
  expect(drawQuestion(() => 0.999, { a: 19, b: 19 })).toEqual({ a: 19, b: 6 });
});

it('stores the question on opening, and draws another only after a miss', () => {
  const first = family.state.settings.childViewQuestion;
  expect(first).toEqual({ a: 13, b: 13 });
  ['', 'abc'].forEach(answer);
  expect(gateQuestion(readDocument(writeDocument(family.state)).value.settings)).toEqual(first);
  answer('1');
  expect(question()).toEqual({ a: 13, b: 14 });
});

it('has a question for a Child View that version 1 left open', () => {
  family.state = {
    ...family.state,
    settings: { ...EMPTY_STATE.settings, childViewChildId: 'Nimal' },
  };
  answer(String(product()));
  expect(selectViewingChild(family.state)).toBeUndefined();
});

it('lets a right answer out, and takes a blank one or a word as no attempt', () => {
  expect([' ', 'abc'].map((typed) => answer(typed).error.fieldErrors.get('answer').code)).toEqual([
    'required',
    'notANumber',
  ]);
  expect(family.state.settings.childViewMisses).toBe(0);
  ['1', '2'].forEach(answer);
  expect(family.state.settings.childViewMisses).toBe(2);
  answer(` ${product()} `);
  expect([selectViewingChild(family.state), family.state.settings.childViewMisses]).toEqual([
    undefined,
    0,
  ]);
});

it('locks for 30 seconds after three misses, whichever way the clock is set', () => {
  ['1', '0', '2'].forEach(answer);
  const { childViewLockUntil, childViewMisses } = family.state.settings;
  expect(childViewMisses).toBe(0);
  expect(
    [0, 29_000, 30_000, DAY, -DAY].map((shift) =>
      lockTimeLeft(childViewLockUntil, family.now + shift),
    ),
  ).toEqual([30_000, 1000, 0, 0, 30_000]);
  family.now += 29_999;
  expect(answer(String(product())).error.kind).toBe('locked');
  family.now += 1;
  answer(String(product()));
  expect(selectViewingChild(family.state)).toBeUndefined();
});

it('takes an answer once unlocked, though the clock was set back', () => {
  ['1', '0', '2'].forEach(answer);
  family.later(-1).do({ type: 'childView/unlock' });
  expect(answer(String(product())).ok).toBe(true);
});

it.each([
  ['at its start', 0, 0, 0, 30],
  ['rounding up', 0, 29_001, 29_001, 1],
  ['with the clock set back meanwhile', 0, 25_000, 5000, 5],
  ['with the clock set back before a relaunch', -DAY, 31_000, -DAY + 31_000, 0],
  ['after sleep, which elapsed time leaves out', 0, 1000, 28_000, 2],
])('counts the lock down %s', (_, startedAt, elapsed, now, seconds) =>
  expect(lockSecondsLeft(new Date(30_000).toISOString(), { startedAt, elapsed, now })).toBe(
    seconds,
  ),
);
