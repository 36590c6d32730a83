import { expect, it } from 'vitest';
import { formOf } from '#/application/forms/challengeForm';
import { needOf } from '#/application/rules/need';
import { personalBestOf } from '#/application/rules/personalBest';
import { member } from '../support/boardFamilies';
import { term } from '../support/family';

it('tells beforehand that correcting 520 XP to 480 costs a level', () => {
  const family = member();
  for (const title of ['A', 'B', 'C', 'D', 'E']) family.result(title, 90);
  family.challenge('Term').marks('Term', { Maths: 70 });
  expect(family.preview('Term', { Maths: 30 }).effects).toMatchObject({
    level: 1,
    levelChange: -1,
    removesMarks: 0,
  });
});

it('does not call a first result a new best for beating its own uncorrected mark', () => {
  const family = member().challenge('Term').marks('Term', { Maths: 70 });
  expect(family.preview('Term', { Maths: 80 }).effects.newBest).toBe(false);
});

it('names the newer result as the personal best once it equals the older', () => {
  const family = member().result('Old', 80).later(30).challenge('New');
  const bestAfter = (Maths) =>
    personalBestOf(family.marks('New', { Maths }).profile('Nimal').challenges).challenge.title;
  expect([79, 80].map(bestAfter)).toEqual(['Old', 'New']);
});

it('leaves a task only the points that its count has not yet earned', () => {
  const family = term({ category: 'chores', goal: 201, subjects: { Dishes: 10, Beds: 5 } });
  expect(needOf(family.marks('Term 1', { Dishes: 3 }).summary('Term 1'))).toEqual({
    kind: 'outOfReach',
    open: 2,
    bestTotal: 200,
  });
});

it('changes only the title of a renamed challenge, so its confetti does not play again', () => {
  const family = term()
    .marks('Term 1', { Maths: 50, English: 50 })
    .do({ type: 'childView/celebrate', challengeIds: ['Term 1'] });
  const before = family.summary('Term 1');
  family.later(1).do({ type: 'challenge/save', form: { ...formOf(before), title: 'Mock' } });
  expect(family.summary('Term 1').challenge).toEqual({
    ...before.challenge,
    title: 'Mock',
    confettiShown: true,
  });
});

it('takes an edit of a running challenge while all three free slots are in use', () => {
  const family = term().challenge('Second').challenge('Third').premium(false);
  const form = { ...formOf(family.summary('Term 1')), goalPoint: '200' };
  expect(family.try({ type: 'challenge/save', form }).ok).toBe(true);
  expect(family.try({ type: 'rewards/save', id: 'Term 1', rewards: [] }).ok).toBe(true);
});

it('dates a challenge by the day that it was made once its marks are cleared', () => {
  const family = term();
  const { today } = family;
  family.later(5).marks('Term 1', { Maths: 40 }).marks('Term 1', { Maths: '' });
  expect(family.summary('Term 1')).toMatchObject({ date: today, marked: 0, average: 0 });
});

it('keeps the order of two challenges made at the same instant when the first is edited', () => {
  const family = term();
  family.try({ type: 'challenge/save', form: family.form('Term 2') });
  const { running } = family.marks('Term 1', { Maths: 40 }).profile('Nimal');
  expect(running.map(({ challenge }) => challenge.title)).toEqual(['Term 2', 'Term 1']);
});
