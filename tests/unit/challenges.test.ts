import { beforeEach, describe, expect, it } from 'vitest';
import { formOf } from '#/application/forms/challengeForm';
import { rewardRowsOf } from '#/application/forms/rewardsForm';
import { EMPTY_STATE } from '#/application/records';
import { rewardState } from '#/application/rules/settle';
import { DAY, Family } from '../support/family';
import { errorCodes, repeatForm } from '../support/forms';

let family;
const term = () => family.summary('Term');
const entries = () => family.state.records.markEntries.map((entry) => entry.mark);
const unlocks = () => term().rewards.map((reward) => reward.unlockedAt);
const edited = (change) => {
  const form = structuredClone(formOf(term()));
  change(form);
  return form;
};
const edit = (change) => family.try({ type: 'challenge/save', form: edited(change) });

beforeEach(() => {
  family = new Family().child('Nimal').challenge('Term', {
    goal: 150,
    subjects: { Maths: 50, English: 100 },
    rewards: ['Bike', 'Cake'],
  });
});

describe('marks', () => {
  it('are recorded only where they changed', () => {
    family.marks('Term', { Maths: 40, English: 60 }).marks('Term', { Maths: '40.0', English: 61 });
    expect(entries()).toEqual([40, 60, 61]);
  });

  it('include zero, and a cleared field brings back no older one', () => {
    family.marks('Term', { Maths: 40 }).marks('Term', { Maths: 0 });
    expect(term()).toMatchObject({ marked: 1, total: 0 });
    family.marks('Term', { Maths: '' });
    expect(entries()).toEqual([]);
  });

  it('are not hidden by a clock that was set back', () => {
    family.marks('Term', { Maths: 40 });
    family.now -= 30 * DAY;
    family.marks('Term', { Maths: 10 });
    const [first, second] = term().markEntries;
    expect([term().total, second.enteredAt]).toEqual([20, first.enteredAt]);
  });

  it('are all refused if one is bad', () => {
    const outcome = family.try({
      type: 'marks/save',
      id: 'Term',
      edits: family.edits('Term', { Maths: 51, English: 70 }),
    });
    expect(errorCodes(outcome)).toEqual({ 'mark:Term/Maths': 'aboveMax' });
    expect(entries()).toEqual([]);
  });
});

describe('editing', () => {
  beforeEach(
    () => void family.marks('Term', { Maths: 45 }).marks('Term', { Maths: 40, English: 75 }),
  );

  it('recomputes points for a new max, and refuses one below the mark', () => {
    expect(errorCodes(edit((form) => (form.subjects[0].maxMark = '39')))).toEqual({
      'maxMark:Term/Maths': 'belowMark',
    });
    edit((form) => (form.subjects[0].maxMark = '40'));
    expect(term().lines[0].entry).toMatchObject({ mark: 40, points: 100 });
  });

  it('keeps marks through renaming and reordering', () => {
    edit((form) => (form.subjects.reverse()[1].name = 'Algebra'));
    expect(term().lines.map((line) => [line.subject.name, line.points])).toEqual([
      ['English', 75],
      ['Algebra', 80],
    ]);
  });

  it('drops the entries of a removed subject', () => {
    edit((form) => form.subjects.shift());
    expect([entries(), term().challenge.status]).toEqual([[75], 'active']);
  });

  it('fixes the child once there are marks', () => {
    family.child('Sanduni');
    expect(errorCodes(edit((form) => (form.childId = 'Sanduni')))).toEqual({
      child: 'childFixed',
    });
    family.marks('Term', { Maths: '', English: '' });
    expect(edit((form) => (form.childId = 'Sanduni')).ok).toBe(true);
  });

  it('names every problem at once', () => {
    const outcome = edit((form) => {
      Object.assign(form, { title: ' ', goalPoint: '0' });
      form.subjects[1].name = ' maths ';
      form.rewards[0].title = 'x'.repeat(41);
    });
    expect(errorCodes(outcome)).toEqual({
      title: 'required',
      goalPoint: 'outOfRange',
      'name:Term/English': 'duplicateSubject',
      'reward:Term/Bike': 'tooLong',
    });
  });

  it('needs a subject, but no reward and no reachable goal', () => {
    expect(errorCodes(edit((form) => (form.subjects = [])))).toEqual({ subjects: 'noSubjects' });
    expect(edit((form) => Object.assign(form, { rewards: [], goalPoint: '900' })).ok).toBe(true);
  });

  it('changes only the title of a renamed challenge, so its confetti does not play again', () => {
    family.do({ type: 'childView/celebrate', challengeIds: ['Term'] }).later(1);
    const { challenge } = term();
    edit((form) => (form.title = 'Mock'));
    expect(term().challenge).toEqual({ ...challenge, title: 'Mock', confettiShown: true });
  });

  it('keeps an optional field that the form does not know, on every row', () => {
    const records = structuredClone(family.state.records);
    for (const row of Object.values(records).flat()) row.note = row.id;
    family.state = { ...family.state, records };
    edit((form) => {
      form.title = 'Mock';
      form.subjects.reverse()[1].name = 'Algebra';
      form.rewards[0].title = 'Kite';
    });
    expect(term()).toMatchObject({
      challenge: { title: 'Mock', note: 'Term' },
      subjects: [{ note: 'Term/English' }, { name: 'Algebra', note: 'Term/Maths' }],
      rewards: [{ title: 'Kite', note: 'Term/Bike' }, { note: 'Term/Cake' }],
    });
  });
});

describe('status', () => {
  beforeEach(() => void family.marks('Term', { Maths: 40, English: 75 }));

  it('unlocks every reward at the goal, and they keep their time', () => {
    const time = new Date(family.now).toISOString();
    family.marks('Term', { English: 90 });
    expect([term().challenge.status, unlocks()]).toEqual(['goal_reached', [time, time]]);
  });

  it.each([
    ['a lower mark', () => family.marks('Term', { English: 69 })],
    ['a higher goal', () => edit((form) => (form.goalPoint = '156'))],
    ['a higher max', () => edit((form) => (form.subjects[0].maxMark = '100'))],
  ])('falls back to active after %s', (_, change) => {
    family.do({ type: 'childView/celebrate', challengeIds: ['Term'] });
    expect(term().challenge.confettiShown).toBe(true);
    change();
    expect(term().challenge).toMatchObject({ status: 'active', confettiShown: false });
    expect(unlocks()).toEqual([undefined, undefined]);
  });

  it('unlocks a reward that is added after the goal', () => {
    family.do({
      type: 'rewards/save',
      id: 'Term',
      rewards: [...rewardRowsOf(term().rewards), { id: 'kite', title: 'Kite', icon: '🎁' }],
    });
    expect(unlocks()[2]).toBe(new Date(family.now).toISOString());
  });

  it('keeps Given through a re-lock and a second unlock, until it is unticked', () => {
    const states = () => term().rewards.map(rewardState);
    family.give('Term/Bike').marks('Term', { English: 0 }).give('Term/Cake');
    expect(states()).toEqual(['given', 'locked']);
    family.marks('Term', { English: 75 }).finish('Term');
    expect(states()).toEqual(['given', 'unlocked']);
    family.give('Term/Bike', false).give('Term/Cake');
    expect(states()).toEqual(['unlocked', 'given']);
  });

  it('keeps a finished challenge’s unlocks, and takes no edit of it or its rewards', () => {
    const before = unlocks();
    family.finish('Term');
    const refusals = [
      family.try({ type: 'rewards/save', id: 'Term', rewards: [] }),
      edit((form) => (form.title = 'Other')),
    ];
    expect(refusals.map((outcome) => outcome.error.kind)).toEqual(['readOnly', 'readOnly']);
    expect(unlocks()).toEqual(before);
  });

  it('reopens to where it stood, and keeps the first finish date', () => {
    const { finishedAt } = family.finish('Term').summary('Term').challenge;
    family.later(9).do({ type: 'challenge/reopen', id: 'Term' });
    expect(term().challenge.status).toBe('goal_reached');
    expect(family.finish('Term').summary('Term').challenge.finishedAt).toBe(finishedAt);
  });

  it('repeats for a sibling without marks or unlocks', () => {
    family.finish('Term').child('Sanduni');
    const form = repeatForm(family, 'Term', 'Sanduni');
    family.do({ type: 'challenge/save', form });
    expect(family.summary(form.id)).toMatchObject({
      marked: 0,
      challenge: { title: 'Term 2', goalPoint: 150, status: 'active' },
      subjects: [{ name: 'Maths', maxMark: 50 }, { name: 'English' }],
      rewards: [{ unlockedAt: undefined }, { unlockedAt: undefined }],
    });
    expect(term().total).toBe(155);
  });

  it('leaves nothing behind a deleted challenge or child', () => {
    const withChild = family.state;
    expect({
      ...family.do({ type: 'challenge/delete', id: 'Term' }).state.records,
      children: [],
    }).toEqual(EMPTY_STATE.records);
    family.state = withChild;
    expect(family.do({ type: 'child/delete', id: 'Nimal' }).state.records).toEqual(
      EMPTY_STATE.records,
    );
  });
});
