import { describe, expect, it } from 'vitest';
import { formOf } from '#/application/forms/challengeForm';
import { isOutdatedAnswer, membershipAt, nextReviewIn } from '#/application/rules/membership';
import { hasPremiumViews, planAt, showsAds } from '#/application/rules/plan';
import { DAY, Family, subjectsNamed } from '../support/family';
import { repeatForm } from '../support/forms';

const save = (family, form) => family.try({ type: 'challenge/save', form }).error?.limit ?? 'saved';
const threeRunning = () =>
  new Family()
    .child('Nimal')
    .result('Old', 50)
    .challenge('A')
    .challenge('B')
    .marks('B', { Maths: 100 })
    .child('Sanduni')
    .challenge('C');

describe('the free plan', () => {
  it('has two children', () => {
    const outcome = threeRunning().try({
      type: 'child/save',
      id: 'Kavi',
      name: 'Kavi',
      avatarId: 'avatar-01',
    });
    expect(outcome.error).toEqual({ kind: 'limit', limit: 'children' });
  });

  it('has three running challenges for the whole family, on every path', () => {
    const family = threeRunning();
    expect(save(family, family.form('D'))).toBe('challenges');
    expect(save(family, repeatForm(family, 'Old'))).toBe('challenges');
    expect(family.try({ type: 'challenge/reopen', id: 'Old' }).error.limit).toBe('challenges');
    expect(family.finish('A').try({ type: 'challenge/reopen', id: 'Old' }).ok).toBe(true);
  });

  it('has eight subjects and three rewards', () => {
    const family = new Family().child('Nimal');
    expect(save(family, family.form('A', { subjects: subjectsNamed(9) }))).toBe('subjects');
    expect(
      save(family, family.form('A', { subjects: subjectsNamed(8), rewards: ['1', '2', '3'] })),
    ).toBe('saved');
    const { rewards } = family.form('A', { rewards: ['1', '2', '3', '4'] });
    expect(family.try({ type: 'rewards/save', id: 'A', rewards }).error.limit).toBe('rewards');
  });

  it('gives a restored draft a slot only once it is saved', () => {
    const family = threeRunning();
    const { records } = family.state;
    const challenges = records.challenges.map((row) =>
      row.id === 'Old' ? { ...row, status: 'draft' } : row,
    );
    family.do({ type: 'records/replace', records: { ...records, challenges } });
    expect(save(family, formOf(family.summary('Old')))).toBe('challenges');
    expect(save(family.finish('A'), formOf(family.summary('Old')))).toBe('saved');
    expect(family.summary('Old').challenge.status).toBe('active');
  });
});

it('after a lapse everything can be edited, and only additions are blocked', () => {
  const family = new Family()
    .premium()
    .child('Nimal')
    .child('Sanduni')
    .child('Kavi')
    .challenge('O/L', { subjects: subjectsNamed(9) })
    .premium(false);
  family
    .marks('O/L', { 'Paper 9': 70 })
    .do({ type: 'child/save', id: 'Kavi', name: 'Kavindu', avatarId: 'avatar-02' })
    .challenge('More');
  const form = formOf(family.summary('O/L'));
  const swapped = [...form.subjects.slice(1), { id: 'art', name: 'Art', maxMark: '100' }];
  expect(save(family, { ...form, title: 'Renamed' })).toBe('saved');
  expect(save(family, { ...form, subjects: swapped })).toBe('subjects');
  expect(save(family, repeatForm(family, 'O/L'))).toBe('subjects');
});

describe('the last known state', () => {
  const { state, now } = new Family().premium();

  it.each([
    [0, 'active', 'premium'],
    [7 * DAY, 'active', 'premium'],
    [7 * DAY + 1, 'unconfirmed', 'free'],
    [-1, 'unconfirmed', 'free'],
  ])('%d ms after its check is %s', (age, membership, plan) => {
    expect(membershipAt(state.settings, now + age)).toBe(membership);
    expect(planAt(state.settings, now + age)).toBe(plan);
  });

  it('is unconfirmed with no check time, and none without the flag', () => {
    expect(membershipAt({ isPremium: true }, now)).toBe('unconfirmed');
    expect(membershipAt({ ...state.settings, isPremium: false }, now)).toBe('none');
  });

  it.each([
    [0, 60_000],
    [7 * DAY - 5000, 5001],
    [7 * DAY, 1],
    [7 * DAY + 1, 60_000],
  ])('%d ms after its check is looked at again in %d ms', (age, wait) => {
    expect(nextReviewIn(state.settings, now + age)).toBe(wait);
    expect(nextReviewIn({ ...state.settings, isPremium: false }, now + age)).toBeUndefined();
  });

  it.each([
    [-1, 0, true],
    [0, 0, false],
    [-1, -1, false],
    [-1, 8 * DAY, false],
  ])(
    'outdates an answer %d ms from its check, asked after %d ms: %s',
    (answered, asked, outdated) => {
      const checkedAt = new Date(now + answered).toISOString();
      expect(isOutdatedAnswer(checkedAt, state.settings, now + asked)).toBe(outdated);
    },
  );

  it('runs from the time that the store gives', () => {
    const checkedAt = new Date(now - DAY).toISOString();
    const family = new Family().do({ type: 'plan/record', active: true, checkedAt });
    expect(family.state.settings.premiumCheckedAt).toBe(checkedAt);
  });

  it('is trusted again after a check, with the clock moved either way', () => {
    for (const shift of [30 * DAY, -30 * DAY]) {
      const family = new Family().premium();
      family.now += shift;
      expect([planAt(family.state.settings, family.now), family.state.settings.isPremium]).toEqual([
        'free',
        true,
      ]);
      expect(planAt(family.premium().state.settings, family.now)).toBe('premium');
    }
  });

  it('counts a check from a store whose clock is ahead', () => {
    const family = new Family().do({
      type: 'plan/record',
      active: true,
      checkedAt: '2030-01-01T00:00:00Z',
    });
    expect(planAt(family.state.settings, family.now)).toBe('premium');
  });
});

it('the free plan has the ads, and Premium the ranked boards and the report card', () => {
  expect(['free', 'premium'].map(showsAds)).toEqual([true, false]);
  expect(['free', 'premium'].map(hasPremiumViews)).toEqual([false, true]);
});
