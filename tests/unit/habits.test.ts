import { describe, expect, it } from 'vitest';
import { readDocument, writeDocument } from '#/application/formats/document';
import { countDay, marksTargets } from '#/application/forms/marksForm';
import { dayNumber, readCount, stepCount, takesAmounts } from '#/application/rules/counts';
import { selectOtherHabits } from '#/application/selectors/family';
import { formatActivity, formatStage } from '#/i18n/formatDates';
import { translatorFor } from '#/i18n/translator';
import { Family } from '../support/family';
import { errorCodes, marksOf } from '../support/forms';

const { t } = translatorFor('en');
const WEEK = 'Week 1';
const TICK = { Days: { steps: 1 } };
const UNTICK = { Days: { steps: -1 } };
const YESTERDAY = { target: 'yesterday' };

const line = (mark, maxMark) => ({
  subject: { maxMark },
  entry: mark === undefined ? undefined : { mark },
});

/** It starts on a Tuesday. */
const reading = (localTime = '2026-01-06T19:00') =>
  Object.assign(new Family(), { now: Date.parse(localTime) })
    .premium()
    .child('Nimal')
    .challenge(WEEK, { category: 'reading', subjects: { Pages: 200, Days: 7 }, rewards: ['Kite'] });

/** What the Challenges row and the picker say. */
const stage = (family, id = WEEK) => formatStage(t, family.summary(id), family.today);

/** What Enter Marks says under Days. */
function caption(family, target = 'current', typed = {}) {
  const { after } = family.preview(WEEK, typed, target);
  return formatActivity(t, after, after.subjects[1], family.today, countDay(target, family.today));
}

describe('a count', () => {
  it.each([
    [{ amount: '5' }, 133, { count: 138, capped: false }],
    [{ amount: '+7' }, 133, { count: 140, capped: false }],
    [{ amount: '23' }, 133, { count: 140, capped: true }],
    [{ amount: '0,2' }, 0.1, { count: 0.3, capped: false }],
    [{ amount: '23' }, undefined, { count: 23, capped: false }],
    [{ amount: '+' }, 133, { count: 133, capped: false }],
    [{ amount: '0' }, undefined, { count: undefined, capped: false }],
    [{ amount: '-3' }, 133, { code: 'negative' }],
    [{ text: '100' }, 133, { count: 100, capped: false }],
    [{ text: '0' }, 133, { count: 0, capped: false }],
    [{ text: '' }, 133, { count: undefined, capped: false }],
    [{ text: '', amount: '15' }, 133, { count: 15, capped: false }],
    [{ text: '141' }, 133, { code: 'aboveMax', max: 140 }],
    [{ text: 'ab' }, 133, { code: 'notANumber' }],
  ])('takes %j on top of %s of 140', (edit, saved, expected) => {
    const read = readCount(edit, line(saved, 140));
    expect(read.value ?? read.error).toEqual(expected);
  });

  it.each([
    [3, undefined, [1], 4],
    [undefined, undefined, [1], 1],
    [undefined, undefined, [-1], undefined],
    [undefined, undefined, [1, -1], undefined],
    [1, undefined, [-1], 0],
    [1, undefined, [-1, -1, 1], 1],
    [9, undefined, [1, 1, -1], 9],
    [1, '1,1', [-1], 0.1],
    [1, '9.5', [1], 10],
  ])('of %s in 10, retyped as %s and stepped by %j, is %s', (saved, text, steps, count) => {
    const task = line(saved, 10);
    const edit = steps.reduce((current, step) => stepCount(current, step, task), { text });
    expect(readCount(edit, task).value).toEqual({ count, capped: false });
  });

  it('is not stepped while its text is refused, nor at all past a month of ticks', () => {
    expect(stepCount({ text: 'x' }, 1, line(1, 10))).toEqual({ text: 'x' });
    expect([31, 32].map((maxMark) => takesAmounts({ maxMark }))).toEqual([false, true]);
  });

  it('adds to the total in view: 50 retyped as 40, plus 15, is 55', () => {
    const family = reading().marks(WEEK, { Pages: 50 });
    family.marks(WEEK, { Pages: { text: '40', amount: '15' } }, { correction: false });
    expect(marksOf(family.summary(WEEK))).toBe('55 –');
  });

  it('refuses a total of 650 in 200, and promises no unlock', () => {
    const family = reading();
    const save = { type: 'marks/save', id: WEEK, edits: family.edits(WEEK, { Pages: 650 }) };
    expect(family.preview(WEEK, { Pages: 650 })).toMatchObject({
      after: { reached: false },
      effects: undefined,
    });
    expect(errorCodes(family.try(save))).toEqual({ 'mark:Week 1/Pages': 'aboveMax' });
  });

  it('stops an added 650 at the target, and averages over all the tasks', () => {
    const family = reading().marks(WEEK, { Pages: { amount: '650' } });
    expect([marksOf(family.summary(WEEK)), family.summary(WEEK).average]).toEqual(['200 –', 50]);
  });
});

describe('last counted', () => {
  it('is told for each task, or what was counted today', () => {
    const family = reading('2026-01-06T23:50');
    const words = (typed) => caption(family, 'current', typed);
    expect([{}, { Days: 0 }, TICK].map(words)).toEqual(['Not started', 'Not started', '+1 today']);
    family.marks(WEEK, TICK).marks(WEEK, TICK);
    expect(words()).toBe('+2 today');
    family.later(0.01);
    expect([{}, TICK, UNTICK].map(words)).toEqual([
      'Last counted yesterday',
      '+1 today',
      '−1 today',
    ]);
    family.marks(WEEK, { Pages: 9 }).later(5);
    expect([words(), stage(family)]).toEqual(['Last counted Tuesday', 'Last counted Wednesday']);
    family.later(1);
    expect(words()).toBe('Last counted 6 Jan 2026');
  });

  it('is not today after +1, Save, −1, Save', () => {
    const takenBack = (family) => stage(family.marks(WEEK, TICK).marks(WEEK, UNTICK));
    expect(takenBack(reading())).toBe('Not started');
    expect(takenBack(reading().marks(WEEK, TICK).later(1))).toBe('Last counted yesterday');
  });

  it('is not a day on which the count only fell', () => {
    const family = reading().marks(WEEK, { Pages: 50 }).later(1).marks(WEEK, { Pages: 40 });
    expect(stage(family)).toBe('Last counted yesterday');
  });

  it('moves on for a reopened habit, whose date does not', () => {
    const family = reading().marks(WEEK, TICK).finish(WEEK);
    const { today } = family;
    family.later(10).do({ type: 'challenge/reopen', id: WEEK }).marks(WEEK, TICK);
    expect([stage(family), family.summary(WEEK).date]).toEqual(['Last counted today', today]);
  });

  it('does not tell a reopened habit’s whole count as one day’s', () => {
    const family = reading().marks(WEEK, { Days: 4 }).later(1).marks(WEEK, TICK).finish(WEEK);
    family.do({ type: 'challenge/reopen', id: WEEK });
    expect(caption(family)).toBe('Last counted today');
    expect(caption(family.marks(WEEK, TICK, YESTERDAY))).toBe('Last counted today');
    expect(caption(family.later(1).marks(WEEK, TICK))).toBe('+1 today');
  });
});

describe('Yesterday', () => {
  const captions = (family) => ['yesterday', 'current'].map((target) => caption(family, target));

  it('takes a forgotten evening, and leaves today uncounted', () => {
    const family = reading().marks(WEEK, TICK).later(2);
    expect(caption(family, 'yesterday', TICK)).toBe('+1 yesterday');
    family.marks(WEEK, TICK, YESTERDAY);
    expect([caption(family), stage(family)]).toEqual(Array(2).fill('Last counted yesterday'));
    expect(captions(family.marks(WEEK, TICK))).toEqual(['+1 yesterday', '+1 today']);
    expect(marksOf(family.summary(WEEK))).toBe('– 3');
  });

  it.each([
    ['', '– 2'],
    [3, '– 5'],
  ])('after today’s count, on top of "%s", leaves today’s as it is', (Days, total) => {
    const family = reading().marks(WEEK, { Days }).later(2).marks(WEEK, TICK);
    expect(caption(family, 'yesterday', TICK)).toBe('+1 yesterday');
    expect(captions(family.marks(WEEK, TICK, YESTERDAY))).toEqual(['+1 yesterday', '+1 today']);
    expect([marksOf(family.summary(WEEK)), stage(family)]).toEqual([total, 'Last counted today']);
  });

  it('can be counted twice, and taken back', () => {
    const family = reading().later(1).marks(WEEK, TICK);
    family.marks(WEEK, TICK, YESTERDAY).marks(WEEK, TICK, YESTERDAY);
    expect(captions(family)).toEqual(['+2 yesterday', '+1 today']);
    expect(captions(family.marks(WEEK, UNTICK, YESTERDAY))).toEqual(['+1 yesterday', '+1 today']);
  });
});

describe('the day of the challenge', () => {
  const day = (family, target) =>
    dayNumber(family.preview(WEEK, {}, target).after, countDay(target, family.today));

  it('shows in February that January’s week is still open, under each tab', () => {
    const family = reading().marks(WEEK, TICK).later(28);
    expect(
      marksTargets(family.summary(WEEK)).map((target) => [target, day(family, target)]),
    ).toEqual([
      ['current', 29],
      ['yesterday', 28],
      ['next', 1],
    ]);
  });

  it('counts from a tick given for the day before it was made', () => {
    expect([day(reading(), 'current'), day(reading(), 'yesterday')]).toEqual([1, 1]);
    expect(day(reading().marks(WEEK, TICK, YESTERDAY), 'current')).toBe(2);
  });
});

it.each([
  [TICK, '– 1', 'Last counted today'],
  [{}, '– –', 'Not started'],
])('Start next with %j counts from nothing, and keeps the old week', (typed, counts, words) => {
  const family = reading().marks(WEEK, { Pages: 90, Days: 6 }).later(7).newPaper(WEEK, typed);
  expect(family.profile('Nimal').challenges.map(marksOf)).toEqual([counts, '90 6']);
  expect(stage(family, 'Week 2')).toBe(words);
});

describe('the earlier counts', () => {
  const counted = () =>
    [30, 60, 120].reduce(
      (family, Pages) => family.later(1).marks(WEEK, { Pages, ...TICK }),
      reading(),
    );

  it.each([
    ['Finish', (family) => family.finish(WEEK)],
    ['Start next', (family) => family.newPaper(WEEK, TICK)],
  ])('go at %s, which changes no figure, unlock or date', (_, finish) => {
    const family = counted();
    const { markEntries, total, rewards, date } = family.summary(WEEK);
    expect(markEntries.map(({ mark }) => mark)).toEqual([30, 1, 60, 2, 120, 3]);
    expect(finish(family.later(2)).summary(WEEK)).toMatchObject({
      markEntries: markEntries.slice(-2),
      total,
      rewards,
      date,
    });
  });

  it('stay in a habit that an earlier version finished', () => {
    const family = counted();
    const json = JSON.parse(writeDocument(family.state));
    Object.assign(json.challenges[0], { status: 'finished', finishedAt: new Date(family.now) });
    const { records } = readDocument(JSON.stringify({ ...json, schemaVersion: 2 })).value;
    family.do({ type: 'records/replace', records }).give('Week 1/Kite').later(1);
    family.do({ type: 'challenge/setDate', id: WEEK, day: family.today });
    expect(family.state.records.markEntries).toEqual(json.markEntries);
  });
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
  expect([WEEK, 'Term', 'Old'].map(others)).toEqual([['Jobs'], [], []]);
});
