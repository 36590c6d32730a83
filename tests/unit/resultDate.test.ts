import { afterEach, describe, expect, it, vi } from 'vitest';
import { readDocument, writeDocument } from '#/application/formats/document';
import { averageChange, lastTimeOf } from '#/application/rules/series';
import { isFutureDated } from '#/application/rules/summary';
import { formatDate } from '#/i18n/formatDates';
import { translatorFor } from '#/i18n/translator';
import { DAY, Family } from '../support/family';
import { errorCodes } from '../support/forms';

const THREE = { goal: 150, subjects: { A: 100, B: 100, C: 100 } };
const term = (options) => new Family().child('Nimal').challenge('Term 1', { ...THREE, ...options });
const finishedAt = (family) => Date.parse(family.summary('Term 1').challenge.finishedAt);
const reopen = (family, id = 'Term 1') => family.do({ type: 'challenge/reopen', id });
const titles = (family) => family.profile('Nimal').finished.map(({ challenge }) => challenge.title);
const at = (localTime, family) => Object.assign(family, { now: Date.parse(localTime) });
const shownDate = (family, id = 'Term 1') =>
  formatDate(translatorFor('en').t, family.summary(id).date);

function latestChange(family) {
  const profile = family.profile('Nimal');
  const [latest] = profile.challenges;
  return averageChange(latest, lastTimeOf(profile, latest));
}

describe('the date starts', () => {
  it('when the last paper came back, whatever is corrected or finished later', () => {
    const family = term().marks('Term 1', { B: 50 }).later(2).marks('Term 1', { A: 60 });
    const { now } = family;
    expect(
      finishedAt(family.later(5).marks('Term 1', { A: 61, B: 51 }).later(9).finish('Term 1')),
    ).toBe(now);
  });

  it('at the last count of a habit, and at now without marks', () => {
    const chores = term({ category: 'chores' })
      .marks('Term 1', { A: 1, B: 1 })
      .later(3)
      .marks('Term 1', { A: 2 });
    const { now } = chores;
    expect(finishedAt(chores.later(2).finish('Term 1'))).toBe(now);
    const empty = term().later(4).finish('Term 1');
    expect(finishedAt(empty)).toBe(empty.now);
  });

  it('anew for a challenge that was finished with no marks', () => {
    const family = reopen(term().finish('Term 1').later(30)).marks('Term 1', { A: 60 });
    const { now } = family;
    expect(finishedAt(family.later(2).finish('Term 1'))).toBe(now);
  });

  it('no later than today, and one after today is flagged', () => {
    const family = term().later(1).marks('Term 1', { A: 60 });
    const flagged = () => isFutureDated(family.summary('Term 1'), family.today);
    expect(flagged()).toBe(false);
    family.later(-1);
    expect(flagged()).toBe(true);
    expect([finishedAt(family.finish('Term 1')), flagged()]).toEqual([family.now, false]);
  });
});

it('can be set to any day up to today, then or later', () => {
  const family = term().result('Recent', 70).marks('Term 1', { A: 60 });
  family.finish('Term 1', { day: new Date(2025, 3, 9).getTime() });
  expect([titles(family), shownDate(family)]).toEqual([['Recent', 'Term 1'], '9 Apr 2025']);

  const setDate = (day) => family.try({ type: 'challenge/setDate', id: 'Term 1', day });
  family.later(1);
  for (const day of [family.today + DAY, NaN, Date.parse('0026-01-01')])
    expect(errorCodes(setDate(day))).toEqual({ date: 'badDate' });
  family.now = family.today;
  setDate(family.today);
  expect(titles(family)).toEqual(['Term 1', 'Recent']);

  reopen(family);
  expect(setDate(family.today).error.kind).toBe('missing');
  const finishTomorrow = { type: 'challenge/finish', id: 'Term 1', day: family.today + DAY };
  expect(errorCodes(family.try(finishTomorrow))).toEqual({ date: 'badDate' });
});

it('is the day that the challenge was made once its marks are cleared', () => {
  const family = term();
  const { today } = family;
  family.later(5).marks('Term 1', { A: 40 }).marks('Term 1', { A: '' });
  expect(family.summary('Term 1')).toMatchObject({ date: today, marked: 0, average: 0 });
});

describe('results of one day', () => {
  it.each([
    ['Term 1', 'Term 2'],
    ['Term 2', 'Term 1'],
  ])('give +15 from 60 to 75 when %s is finished before %s', (first, second) => {
    const family = term().challenge('Term 2', THREE);
    family.marks('Term 2', { A: 75 }).marks('Term 1', { A: 60 }).finish(first).finish(second);
    expect([titles(family), latestChange(family)]).toEqual([['Term 2', 'Term 1'], 15]);
  });

  it('keep their order, though made at the same instant, when the first is edited', () => {
    const family = term();
    family.try({ type: 'challenge/save', form: family.form('Term 2') });
    const { running } = family.marks('Term 1', { A: 40 }).profile('Nimal');
    expect(running.map(({ challenge }) => challenge.title)).toEqual(['Term 2', 'Term 1']);
  });
});

it.each([
  ['Correct marks', (family) => family.marks('Term 2', { C: 64 })],
  ['Reopen', (family) => reopen(family, 'Term 2').marks('Term 2', { C: 64 })],
  [
    'Reopen and Finish',
    (family) => reopen(family, 'Term 2').marks('Term 2', { C: 64 }).finish('Term 2'),
  ],
])('a late paper added by %s leaves Term 2 on 7 August, and the rise at 21', (_, addPaper) => {
  const family = at('2026-08-07T15:00', new Family()).child('Nimal');
  family.challenge('Term 2', THREE).marks('Term 2', { A: 60, B: 68 }).finish('Term 2');
  at('2026-12-01T15:00', family).challenge('Term 3', THREE);
  family.marks('Term 3', { A: 88, B: 82, C: 85 }).finish('Term 3').later(9);

  expect(addPaper(family).summary('Term 2')).toMatchObject({ marked: 3, average: 64 });
  expect([shownDate(family, 'Term 2'), latestChange(family)]).toEqual(['7 Aug 2026', 21]);
});

describe.each([
  ['Asia/Colombo', '09:00', 'America/Toronto', 30],
  ['America/Toronto', '21:00', 'Asia/Colombo', 2],
  ['Pacific/Auckland', '12:00', 'America/St_Johns', 30],
])('a result of 1 December in %s at %s, on a phone moved to %s', (home, time, away, dayThere) => {
  afterEach(() => vi.unstubAllEnvs());

  function moved(day) {
    vi.stubEnv('TZ', home);
    const family = at(`2026-12-01T${time}`, term()).marks('Term 1', { A: 60 });
    const { now } = family;
    const stored = writeDocument(family.later(9).finish('Term 1', { day: day?.() }).state);
    vi.stubEnv('TZ', away);
    // The zone has really changed: that moment is on another day there.
    expect(new Date(now).getDate()).toBe(dayThere);
    return Object.assign(family, { state: readDocument(stored).value });
  }

  it('stays on that day, also through a late paper and a second finish', () => {
    const family = moved();
    expect(shownDate(family)).toBe('1 Dec 2026');
    reopen(family).marks('Term 1', { B: 70 }).finish('Term 1');
    expect(shownDate(family)).toBe('1 Dec 2026');
  });

  it('stays on another day that the parent picked', () => {
    expect(shownDate(moved(() => new Date(2026, 10, 27).getTime()))).toBe('27 Nov 2026');
  });
});
