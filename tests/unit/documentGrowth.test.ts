import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { groupByChallenge } from '#/application/challengeRecords';
import { writeDocument } from '#/application/formats/document';
import { EMPTY_STATE } from '#/application/records';
import { reduce } from '#/application/reducer';
import { nextTitle } from '#/application/rules/titles';
import { DAY } from '../support/family';

const CHORES = ['Make bed', 'Wash dishes', 'Sweep', 'Water plants', 'Feed the dog'];

/** What each child has running, and what goes into each of its rows on how many days a week. */
const ROUTINES = [
  { title: 'Chores week 1', category: 'chores', names: CHORES, max: 7, days: 7, add: { steps: 1 } },
  {
    title: 'Reading week 1',
    category: 'reading',
    names: ['Pages'],
    days: 7,
    add: { amount: '12' },
  },
  {
    title: 'Scholarship practice 1',
    category: 'scholarship',
    names: ['Paper I', 'Paper II'],
    days: 1,
    add: { text: '78' },
  },
];

/** Three children who win and are given every reward. Ids are most of the size, so they are real. */
function heavyFamily(weeks) {
  let state = EMPTY_STATE;
  let now = new Date(2027, 0, 4, 19);
  function act(action) {
    const outcome = reduce(state, action, { now, newId: randomUUID, random: () => 0 });
    if (!outcome.ok) throw new Error(`${action.type} was refused: ${outcome.error.kind}`);
    state = outcome.value;
  }

  function start(childId, { title, category, names, max = 100, days, add }) {
    const id = randomUUID();
    const subjects = names.map((name) => ({ id: randomUUID(), name, maxMark: String(max) }));
    const rewards = [{ id: randomUUID(), title: 'Pocket money', icon: '💰' }];
    const goalPoint = String(names.length * 75);
    const form = { id, childId, title, category, goalPoint, subjects, rewards };
    act({ type: 'challenge/save', form });
    return { id, days, add };
  }

  function enter(routine, startsNext) {
    const { id, add } = routine;
    const { challenge, subjects, rewards } = groupByChallenge(state.records).get(id);
    const edits = Object.fromEntries(subjects.map((subject) => [subject.id, add]));
    if (!startsNext) return act({ type: 'marks/save', id, edits });
    routine.id = randomUUID();
    const next = { id: routine.id, title: nextTitle(challenge.title, []) };
    act({ type: 'rewards/setGiven', ids: [rewards[0].id], given: true });
    act({ type: 'marks/saveAsNext', id, edits, next });
  }

  act({ type: 'plan/record', active: true });
  const routines = ['Nimal', 'Sanduni', 'Kavi'].flatMap((name) => {
    const id = randomUUID();
    act({ type: 'child/save', id, name, avatarId: 'avatar-01' });
    return ROUTINES.map((routine) => start(id, routine));
  });
  for (let day = 0; day < weeks * 7; day += 1) {
    act({ type: 'plan/record', active: true });
    for (const routine of routines.filter(({ days }) => day % 7 < days))
      enter(routine, day > 0 && day % 7 === 0);
    now = new Date(now.getTime() + DAY);
  }
  return state;
}

it('a year of daily chores, reading and weekly papers for three children is under 0.8 MB', () => {
  const state = heavyFamily(53);
  const { challenges, rewards } = state.records;
  expect(challenges.filter(({ status }) => status === 'finished')).toHaveLength(52 * 9);
  expect(rewards.filter(({ givenAt }) => givenAt)).toHaveLength(52 * 9);
  expect(Buffer.byteLength(writeDocument(state))).toBeLessThan(800_000);
});
