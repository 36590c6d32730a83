import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { marksTargets, markText } from '#/application/forms/marksForm';
import { lineIn } from '#/application/rules/series';
import { DAY, Family } from '../support/family';
import { enterMarks, errorCodes, marksOf, repeatForm } from '../support/forms';
import { countingIds } from '../support/memoryStorage';

const FIRST = 'Practice 7';
const NAMES = ['I', 'II', 'III', 'IV'];

/** The fields typed for "92 –", where a dash is a field left alone. */
const typed = (marks) =>
  Object.fromEntries(
    marks.split(' ').flatMap((mark, index) => (mark === '–' ? [] : [[NAMES[index], mark]])),
  );

function saved(marks, { max = 100, ...options } = {}) {
  const subjects = Object.fromEntries(marks.split(' ').map((_, index) => [NAMES[index], max]));
  return new Family()
    .child('Nimal')
    .challenge(FIRST, { goal: 150, subjects, rewards: ['Kite'], ...options })
    .marks(FIRST, typed(marks));
}

const saveUnasked = (family, marks, id = FIRST) =>
  family.try({ type: 'marks/save', id, edits: family.edits(id, marks) });

const saveAsNext = (family, marks, title = 'Next') =>
  family.try({
    type: 'marks/saveAsNext',
    id: FIRST,
    edits: family.edits(FIRST, marks),
    next: { id: 'next', title },
  });

const results = (family) => family.profile('Nimal').challenges.map(marksOf).reverse();

describe.each([
  ['92 –', '61 58', 7, '61 58'],
  ['95 80 90 –', '60 80 65 70', 90, '60 80 65 70'],
  ['95 80 90 –', '60 55 – –', 90, '60 55 90 –'],
  ['70 72', '75 80', 0, '75 80'],
  ['70 72', '75 80', -1, '75 80'],
])('with %s saved, %s typed %i days on', (old, marks, days, corrected) => {
  it('asks, and stores nothing without an answer', () => {
    const family = saved(old).later(days);
    expect(family.preview(FIRST, typed(marks)).asksIfNewPaper).toBe(true);
    expect(saveUnasked(family, typed(marks)).error).toEqual({ kind: 'alreadyMarked' });
    expect(results(family)).toEqual([old]);
  });

  it('gives two results as a new paper, and one as a correction', () => {
    expect(results(saved(old).later(days).newPaper(FIRST, typed(marks)))).toEqual([old, marks]);
    expect(results(saved(old).later(days).marks(FIRST, typed(marks)))).toEqual([corrected]);
  });
});

describe('under This paper', () => {
  it.each([
    ['filling a blank', { II: 58 }, '92 58'],
    ['clearing a field', { I: ' ' }, '– –'],
    ['saving untouched fields', {}, '92 –'],
  ])('%s never asks', (_, marks, stored) => {
    const family = saved('92 –').later(30);
    expect(family.preview(FIRST, marks).asksIfNewPaper).toBe(false);
    expect([saveUnasked(family, marks).ok, ...results(family)]).toEqual([true, stored]);
  });

  it('a refused field is told before anything is asked', () => {
    const [family, marks] = [saved('95 93'), { I: 80, II: 101 }];
    expect(family.preview(FIRST, marks).asksIfNewPaper).toBe(false);
    expect(errorCodes(saveUnasked(family, marks))).toEqual({ 'mark:Practice 7/II': 'aboveMax' });
  });

  it('the question knows what a correction would lock again', () => {
    expect(saved('95 93').preview(FIRST, typed('61 58'))).toMatchObject({
      asksIfNewPaper: true,
      effects: { relocks: 1 },
    });
  });
});

describe('a new paper', () => {
  it('is offered once a running challenge has a mark', () => {
    const families = [saved('– –'), saved('0 –'), saved('95 93').finish(FIRST)];
    expect(families.map((family) => marksTargets(family.summary(FIRST)))).toEqual([
      ['current'],
      ['current', 'next'],
      ['current'],
    ]);
  });

  it('keeps the 94% of a Saturday and a Thursday when 80 and 78 come on Saturday', () => {
    const family = saved('– –').later(5).marks(FIRST, { I: 95 }).later(5).marks(FIRST, { II: 93 });
    const thursday = family.today;
    expect(saveUnasked(family.later(2), typed('80 78')).error).toEqual({ kind: 'alreadyMarked' });
    expect(family.newPaper(FIRST, typed('80 78')).profile('Nimal').challenges).toMatchObject([
      {
        challenge: { title: 'Practice 8', status: 'goal_reached' },
        average: 79,
        date: family.today,
      },
      { challenge: { title: FIRST, status: 'finished' }, average: 94, date: thursday },
    ]);
  });

  it('stores a second 9 out of 10, which is a win of its own', () => {
    const family = saved('9', { max: 10, goal: 80 })
      .do({ type: 'childView/celebrate', challengeIds: [FIRST] })
      .later(7);
    expect(family.preview(FIRST, { I: 9 })).toMatchObject({ changed: true, asksIfNewPaper: true });
    expect(family.newPaper(FIRST, { I: 9 }).profile('Nimal').challenges).toMatchObject([
      { total: 90, challenge: { status: 'goal_reached', confettiShown: false } },
      { total: 90, challenge: { status: 'finished', confettiShown: true } },
    ]);
  });

  it.each([
    [['70 72', '92 –', '61 58', '75 80'], 100],
    [['8', '9', '9', '7'], 10],
  ])('each week makes four results of %j', (weeks, max) => {
    const family = saved(weeks[0], { max });
    for (const [week, marks] of weeks.slice(1).entries())
      family.later(7).newPaper(`Practice ${7 + week}`, typed(marks));
    expect(results(family)).toEqual(weeks);
  });

  it('has blank fields, each with last time’s mark beside it', () => {
    const { before, earlier } = enterMarks(saved('92 –'), FIRST, 'next').base;
    const lastMark = ({ subject }) => lineIn(earlier.at(-1), subject.name).entry?.mark;
    expect(before.lines.map((line) => [markText(line), lastMark(line)])).toEqual([
      ['', 92],
      ['', undefined],
    ]);
  });

  it('takes no result dated after today for last time', () => {
    const family = saved('92').later(400);
    family.challenge('Wrong clock', { subjects: { I: 100 } }).marks('Wrong clock', { I: 50 });
    family.finish('Wrong clock').later(-393);
    expect(enterMarks(family, FIRST, 'next').base.earlier.map(marksOf)).toEqual(['92']);
  });

  it('counts only the new marks: 80 typed over 60 and 93 is 80 points, not 173', () => {
    expect(saved('60 93').preview(FIRST, { I: 80 }, 'next')).toMatchObject({
      after: { total: 80, progress: 53 },
      asksIfNewPaper: false,
      effects: { reachesGoal: false, relocks: 0, removesMarks: 0 },
    });
  });

  it.each([
    ['no mark', { I: '' }, 'Next', 'noMarks'],
    ['a bad mark', { I: 80, II: 101 }, 'Next', 'invalid'],
    ['a blank title', { I: 80 }, ' ', 'invalid'],
  ])('with %s is refused, and finishes nothing', (_, marks, title, kind) => {
    const family = saved('95 93');
    expect(saveAsNext(family, marks, title).error.kind).toBe(kind);
    expect(family.state.records.challenges).toMatchObject([{ status: 'goal_reached' }]);
  });

  it('takes an edited title, and is saved once by a double tap', () => {
    const family = saved('95 93');
    saveAsNext(family, { I: 80 }, ' Model paper ');
    expect(saveAsNext(family, { I: 80 }).error.kind).toBe('readOnly');
    expect(family.state.records.challenges).toMatchObject([
      { title: FIRST },
      { title: 'Model paper' },
    ]);
  });
});

describe('switching', () => {
  function fields(...steps) {
    const { base, draft } = enterMarks(saved('60 93'), FIRST, ...steps);
    return base.before.lines.map((line) => markText(line, draft.edits[line.subject.id]));
  }

  it('keeps what was typed, either way', () => {
    expect(fields({ I: 80 }, 'next')).toEqual(['80', '']);
    expect(fields('next', { I: 80 }, 'current')).toEqual(['80', '93']);
  });

  it('clears no saved mark for a field that was emptied on the new paper', () => {
    expect(fields('next', { I: 8 }, { I: '' }, 'current')).toEqual(['60', '93']);
  });
});

it('over any weeks, no saved mark is replaced unless the parent chose a correction', () => {
  const CHOICES = ['next', 'newPaper', 'correction', 'noAnswer', 'finish', 'repeat', 'reopen'];
  // Few values, so that the same mark often comes twice running.
  const mark = fc.constantFrom('–', '–', '0', '9', '61', '92');
  const sitting = fc.record({
    gap: fc.constantFrom(0, 0, 0.01, 1, 2, 3, 7, 7, 120, -1, -400),
    pick: fc.nat(),
    choice: fc.constantFrom(...CHOICES),
    marks: fc.tuple(mark, mark, mark),
  });
  const BLANK = ['–', '–', '–'];
  const questions = { newPaper: 0, correction: 0, noAnswer: 0 };

  /** Takes one step in the app, and the same step by hand in the parent's own notebook. */
  function take({ gap, pick, choice, marks }, family, notebook) {
    family.now += gap * DAY;
    const { running, finished } = family.premium().profile('Nimal');
    const { id } = running[pick % running.length].challenge;
    const [nextId, fields, old] = [countingIds(), typed(marks.join(' ')), notebook[id]];

    if (choice === 'reopen') {
      const reopened = finished[pick % finished.length];
      if (reopened) family.do({ type: 'challenge/reopen', id: reopened.challenge.id });
    } else if (choice === 'finish') {
      family.finish(id, { nextId });
      notebook[nextId] = BLANK;
    } else if (choice === 'repeat') {
      family.do({ type: 'challenge/save', form: { ...repeatForm(family, id), id: nextId } });
      notebook[nextId] = BLANK;
    } else if (Object.keys(fields).length > 0) {
      const target = choice === 'next' ? 'next' : 'current';
      const asked = enterMarks(family, id, target, fields).preview.asksIfNewPaper;
      const typedOver = marks.some((text, index) => text !== '–' && old[index] !== '–');
      expect(asked).toBe(typedOver && target === 'current');
      if (asked) questions[choice] += 1;

      if (target === 'next' || (asked && choice === 'newPaper')) {
        family.newPaper(id, fields, { id: nextId });
        notebook[nextId] = marks;
      } else if (asked && choice === 'noAnswer') {
        saveUnasked(family, fields, id);
      } else {
        family.marks(id, fields, { correction: asked });
        notebook[id] = marks.map((text, index) => (text === '–' ? old[index] : text));
      }
    }
  }

  fc.assert(
    fc.property(fc.array(sitting, { minLength: 15, maxLength: 30 }), (sittings) => {
      const [family, notebook] = [saved(BLANK.join(' ')), { [FIRST]: BLANK }];
      for (const step of sittings) {
        take(step, family, notebook);
        const stored = family
          .profile('Nimal')
          .challenges.map((summary) => [summary.challenge.id, marksOf(summary).split(' ')]);
        expect(Object.fromEntries(stored)).toEqual(notebook);
      }
    }),
    { seed: 94, numRuns: 150 },
  );
  expect(Math.min(...Object.values(questions))).toBeGreaterThan(100);
});
