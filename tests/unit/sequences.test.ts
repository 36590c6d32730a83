import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { readDocument, writeDocument } from '#/application/formats/document';
import { formOf } from '#/application/forms/challengeForm';
import { marksBase, marksTargets, previewMarks } from '#/application/forms/marksForm';
import { rewardRowsOf } from '#/application/forms/rewardsForm';
import { needOf } from '#/application/rules/need';
import { planAt } from '#/application/rules/plan';
import { selectFamily } from '#/application/selectors/family';
import { DAY, Family, subjectsNamed } from '../support/family';
import { repeatForm } from '../support/forms';
import { countingIds } from '../support/memoryStorage';

const KINDS = [
  'child',
  'new',
  'new',
  'marks',
  'marks',
  'marks',
  'marks',
  'edit',
  'rewards',
  'repeat',
  'finish',
  'next',
  'give',
  'reopen',
  'delete',
  'plan',
  'clock',
  'leave',
];
const steps = fc.array(fc.tuple(fc.constantFrom(...KINDS), fc.nat(9999), fc.nat(9999)), {
  minLength: 30,
  maxLength: 60,
});

/** Turns a random step into an action on the family as it is now. */
function actionFor(family, [kind, a, b]) {
  const { children, challenges } = family.state.records;
  if (kind === 'clock') family.now += ((a % 21) - 10) * DAY;
  if (kind === 'plan') return { type: 'plan/record', active: a % 2 === 0 };
  if (kind === 'child' || children.length === 0)
    return { type: 'child/save', id: countingIds(), name: 'Nimal', avatarId: 'avatar-01' };
  const child = children[a % children.length].id;
  if (kind === 'leave' && b % 4 === 0) return { type: 'child/delete', id: child };
  if (kind === 'new' || challenges.length === 0) {
    const count = b % 3 === 0 ? 7 + (a % 3) : 1 + (a % 3);
    const options = {
      child,
      category: b % 4 === 0 ? 'chores' : 'term_test',
      goal: 1 + (b % (count * 80)),
      subjects: subjectsNamed(count, 1 + (a % 200)),
      rewards: ['A', 'B', 'C', 'D'].slice(0, b % 5),
    };
    return { type: 'challenge/save', form: family.form(countingIds(), options) };
  }

  const summary = family.summary(challenges[b % challenges.length].id);
  const { id } = summary.challenge;
  const form = formOf(summary);
  const markFor = ({ maxMark }, index) =>
    (a + index) % 7 === 0 ? '' : String(((a * (index + 3)) % (maxMark * 10 + 1)) / 10);
  const edits = Object.fromEntries(
    summary.subjects.map((subject, index) => [subject.id, { text: markFor(subject, index) }]),
  );
  const targets = marksTargets(summary);
  const target = targets[a % targets.length];
  const next = { id: countingIds(), title: family.nextTitle(id) };
  const changes = [
    { goalPoint: String(1 + (a % 300)) },
    { subjects: form.subjects.slice(1) },
    {
      subjects: [
        ...form.subjects.slice(b % 2),
        { id: countingIds(), name: countingIds(), maxMark: '20' },
      ],
    },
    {
      subjects: form.subjects.map((row) => ({ ...row, maxMark: String(1 + (b % 200)) })).reverse(),
    },
  ];
  return (
    {
      marks:
        target === 'next'
          ? { type: 'marks/saveAsNext', id, edits, next }
          : { type: 'marks/save', id, edits, target, correction: true },
      edit: { type: 'challenge/save', form: { ...form, ...changes[a % changes.length] } },
      rewards: {
        type: 'rewards/save',
        id,
        rewards: [
          ...rewardRowsOf(summary.rewards).slice(a % 2),
          { id: countingIds(), title: 'Kite', icon: '🎁' },
        ],
      },
      repeat: { type: 'challenge/save', form: repeatForm(family, id, child) },
      finish: { type: 'challenge/finish', id },
      next: { type: 'challenge/finish', id, next },
      give: {
        type: 'rewards/setGiven',
        ids: summary.rewards.map((reward) => reward.id),
        given: a % 3 > 0,
      },
      reopen: { type: 'challenge/reopen', id },
      delete: { type: 'challenge/delete', id },
    }[kind] ?? { type: 'childView/celebrate', challengeIds: [id] }
  );
}

/** Calls `check` after each accepted, or each refused, action of many random lives. It returns true where it had something to check. */
function afterEachAction(check, { accepted = true } = {}) {
  let checked = 0;
  fc.assert(
    fc.property(steps, (life) => {
      const family = new Family();
      for (const step of life) {
        const action = actionFor(family, step);
        const beforeText = JSON.stringify(family.state);
        const before = Object.assign(new Family(), family);
        if (
          family.try(action).ok === accepted &&
          check({ family, before, action, beforeText }) !== false
        )
          checked += 1;
      }
    }),
    { seed: 2027, numRuns: 120 },
  );
  expect(checked).toBeGreaterThan(50);
}

/** A challenge's total from the raw lists, without the app's selectors. */
function totalOf({ subjects, markEntries }, challengeId) {
  const latest = subjects
    .filter((subject) => subject.challengeId === challengeId)
    .map((subject) => markEntries.findLast((entry) => entry.subjectId === subject.id));
  return latest.reduce((sum, entry) => sum + (entry?.points ?? 0), 0);
}

const previewOf = (family, id, edits, target = 'current') =>
  previewMarks(marksBase(family.select(id), target, {}, family.today), target, edits, family.today);

it('a refused action changes nothing', () =>
  afterEachAction(
    ({ family, beforeText }) => expect(JSON.stringify(family.state)).toBe(beforeText),
    { accepted: false },
  ));

it('the preview equals what Save stores', () =>
  afterEachAction(({ family, before, action }) => {
    const { id, edits, next, target = 'next' } = action;
    if (!edits) return false;
    const { after, effects } = previewOf(before, id, edits, target);
    const stored = family.summary(next?.id ?? id);
    const shown = ({ total, progress, challenge, lines, rewards }) => [
      total,
      progress,
      challenge.status,
      lines.map((line) => line.entry?.points),
      rewards.map((reward) => Boolean(reward.unlockedAt)),
    ];
    const unlocked = ({ rewards }) =>
      rewards.filter((reward) => reward.unlockedAt && !reward.givenAt).length;
    expect(shown(after)).toEqual(shown(stored));
    expect(effects.level).toBe(family.profile(stored.challenge.childId).level.number);
    expect(effects.unlocks - effects.relocks).toBe(
      unlocked(stored) - (next ? 0 : unlocked(before.summary(id))),
    );
  }));

it('status, unlocks and XP always agree with the latest points', () =>
  afterEachAction(
    ({
      family: {
        state: { records },
      },
    }) => {
      for (const { id, goalPoint, status } of records.challenges) {
        const reached = totalOf(records, id) >= goalPoint;
        expect(['finished', reached ? 'goal_reached' : 'active']).toContain(status);
        expect(
          records.rewards.filter(
            (reward) => reward.challengeId === id && Boolean(reward.unlockedAt) !== reached,
          ),
        ).toEqual([]);
      }
      for (const { child, xp } of selectFamily(records)) {
        const own = records.challenges.filter((challenge) => challenge.childId === child.id);
        expect(xp).toBe(own.reduce((sum, { id }) => sum + totalOf(records, id), 0));
      }
    },
  ));

it('whatever is stored passes the schema, has no orphan and reads back the same', () =>
  afterEachAction(({ family }) => {
    expect(readDocument(writeDocument(family.state))).toEqual({ ok: true, value: family.state });
  }));

it('the smallest mark reaches the goal, and one less does not', () =>
  afterEachAction(({ family }) => {
    const close = selectFamily(family.state.records)
      .flatMap((profile) => profile.running)
      .filter((summary) => needOf(summary).kind === 'lastSubject');
    for (const summary of close) {
      const { subject, mark } = needOf(summary);
      const reaches = (typed) =>
        previewOf(family, summary.challenge.id, { [subject.id]: { text: String(typed) } }).after
          .reached;
      expect([reaches(mark), reaches(mark - 1)]).toEqual([true, false]);
    }
    return close.length > 0;
  }));

it('nothing is added past a limit on the free plan', () =>
  afterEachAction(({ family, before }) => {
    if (planAt(before.state.settings, family.now) !== 'free') return false;
    const lists = ({ children, challenges, subjects, rewards }, id) => [
      [2, children],
      [3, challenges.filter(({ status }) => status !== 'finished')],
      [8, subjects.filter((row) => row.challengeId === id)],
      [3, rewards.filter((row) => row.challengeId === id)],
    ];
    for (const { id } of [{ id: '' }, ...family.state.records.challenges]) {
      const were = lists(before.state.records, id);
      lists(family.state.records, id).forEach(([limit, rows], index) => {
        const added = rows.some((row) => were[index][1].every((old) => old.id !== row.id));
        expect(added && rows.length > limit).toBe(false);
      });
    }
  }));

it('no change of plan alters a record', () =>
  afterEachAction(({ family, before, action }) => {
    if (action.type !== 'plan/record') return false;
    expect(family.state.records).toBe(before.state.records);
  }));
