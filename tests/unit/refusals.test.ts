import { expect, it } from 'vitest';
import { formOf } from '#/application/forms/challengeForm';
import { term } from '../support/family';

it.each([
  { type: 'challenge/reopen' },
  { type: 'challenge/finish' },
  { type: 'challenge/setDate', day: 0 },
  { type: 'marks/save', edits: {} },
  { type: 'marks/saveAsNext', edits: {}, next: { id: 'next', title: 'Next' } },
  { type: 'rewards/save', rewards: [] },
])('refuses $type for a challenge that was deleted meanwhile', (action) => {
  const family = term().do({ type: 'challenge/delete', id: 'Term 1' });
  expect(family.try({ ...action, id: 'Term 1' }).error).toEqual({ kind: 'missing' });
});

it('saves no challenge for a child who was deleted meanwhile', () => {
  const family = term().child('Sanduni');
  const form = formOf(family.summary('Term 1'));
  family.do({ type: 'child/delete', id: 'Nimal' });
  expect(family.try({ type: 'challenge/save', form }).error).toEqual({ kind: 'missing' });
});

it('celebrates the goals that are left when one was deleted meanwhile', () => {
  const family = term().marks('Term 1', { Maths: 50, English: 50 });
  family.do({ type: 'childView/celebrate', challengeIds: ['Deleted', 'Term 1'] });
  expect(family.state.records.challenges).toMatchObject([{ id: 'Term 1', confettiShown: true }]);
});

it.each([
  { type: 'challenge/reopen' },
  { type: 'marks/save', edits: { 'Term 1/Maths': { text: '40' } }, correction: true },
])('leaves nothing to write when $type finds its work done', (action) => {
  const family = term().marks('Term 1', { Maths: 40 });
  const { state } = family;
  expect(family.do({ ...action, id: 'Term 1' }).state).toBe(state);
});

const invalid = (codes) => ({
  kind: 'invalid',
  fieldErrors: new Map(Object.entries(codes).map(([field, code]) => [field, { code }])),
});

it('asks for two blank subjects’ names, and calls neither a duplicate', () => {
  const family = term();
  const subjects = ['a', 'b'].map((id) => ({ id, name: ' ', maxMark: '100' }));
  expect(
    family.try({ type: 'challenge/save', form: { ...family.form('New'), subjects } }).error,
  ).toEqual(invalid({ 'name:a': 'required', 'name:b': 'required' }));
});

it('saves no reward without a title', () => {
  const rewards = [{ id: 'new', title: ' ', icon: '🎁' }];
  expect(term().try({ type: 'rewards/save', id: 'Term 1', rewards }).error).toEqual(
    invalid({ 'reward:new': 'required' }),
  );
});

it('tells a limit from a mistake in the form, and how many rows must go', () => {
  const family = term().premium(false);
  const form = family.form('Jobs', { category: 'chores', rewards: ['A', 'B', 'C', 'D'] });
  expect(family.try({ type: 'challenge/save', form }).error).toEqual({
    kind: 'limit',
    limit: 'rewards',
    category: 'chores',
    toFinish: 0,
    excess: { subjects: 0, rewards: 1 },
  });
});

it.each(['-169', '16.9'])('takes %s at the gate for no number, and so no attempt', (answer) => {
  const family = term().do({ type: 'childView/open', id: 'Nimal' });
  expect(family.try({ type: 'childView/answer', answer }).error).toEqual(
    invalid({ answer: 'notANumber' }),
  );
});
