import { selectFamily } from '#/application/selectors/family';
import { selectRewardsToGive } from '#/application/selectors/todos';
import { DAY, Family } from './family';

const TERMS = {
  Maths: [70, 74, 78, 81, 72, 63],
  English: [71, 76, 78, 80, 84, 85],
  Science: [69, 72, 74, 76, 64, 53],
  Sinhala: [66, 69, 68, 70, 74, 76],
  History: [64, 70, 71, 72, 75, 77],
  Buddhism: [80, 82, 83, 84, 86, 88],
  Commerce: [60, 62, 66, 68, 73, 79],
  Art: [72, 75, 74, 77, 76, 69],
  ICT: [55, 58, 61, 63, 73, 82],
};
const WEEKS = 90;
const WEEKS_A_TERM = WEEKS / 6;

const outOf = (max, names) => Object.fromEntries(names.map((name) => [name, max]));
const termMarks = (term) =>
  Object.fromEntries(Object.entries(TERMS).map(([name, marks]) => [name, marks[term]]));

/** The id of the running challenge whose title starts so. */
export const runningId = (family, start) =>
  family.state.records.challenges.find(
    ({ title, status }) => status !== 'finished' && title.startsWith(start),
  ).id;

function start(family, title, [reward, icon], options) {
  const form = family.form(title, { rewards: reward ? [reward] : [], ...options });
  return family.do({
    type: 'challenge/save',
    form: { ...form, rewards: form.rewards.map((row) => ({ ...row, icon })) },
  });
}

/** Hands over all that is won, and has the children see their confetti. */
function settleUp(family) {
  const { challenges } = family.state.records;
  const ids = selectRewardsToGive(selectFamily(family.state.records)).flatMap((group) => group.ids);
  family.do({ type: 'rewards/setGiven', ids, given: true });
  family.do({ type: 'childView/celebrate', challengeIds: challenges.map(({ id }) => id) });
}

/**
 * A Premium family at the end of its second year. Sanduni has six terms of nine O/L subjects and
 * Maths class papers between them, Nimal has weekly scholarship papers, and Kavi has chores and
 * reading. Sanduni has just won her bicycle, Nimal is owed pocket money, and Kavi's week is under way.
 */
export function secondYear(now = Date.now()) {
  const family = new Family();
  family.now = now - (WEEKS * 7 + 4) * DAY - 20 * 60_000;
  family.premium().child('Sanduni', 'avatar-05');
  start(family, 'Term 1 test', ['Story book', '📚'], {
    category: 'ol',
    goal: 675,
    subjects: outOf(100, Object.keys(TERMS)),
  });
  start(family, 'Tuition maths 1', [], { category: 'ol', goal: 75, subjects: { Maths: 40 } });
  family.child('Nimal', 'avatar-03');
  start(family, 'Practice 1', ['Rs. 200', '💰'], {
    category: 'scholarship',
    goal: 150,
    subjects: outOf(100, ['Paper I', 'Paper II']),
  });
  start(family, 'English class 1', [], { category: 'other', goal: 80, subjects: { English: 100 } });
  family.child('Kavi', 'avatar-12');
  start(family, 'Chores week 1', ['Ice cream', '🍦'], {
    category: 'chores',
    goal: 200,
    subjects: outOf(7, ['Make bed', 'Sweep', 'Water plants']),
  });
  start(family, 'Reading week 1', ['Teddy', '🧸'], {
    category: 'reading',
    goal: 80,
    subjects: { Pages: 100 },
  });

  function enter(title, marks) {
    const id = runningId(family, title);
    if (family.summary(id).marked === 0) family.marks(id, marks);
    else family.newPaper(id, marks, { id: `${title} ${family.now}` });
  }

  for (let week = 1; week <= WEEKS; week += 1) {
    family.later(7);
    const wobble = (step, range) => (week * step) % range;
    const level = 55 + Math.floor(week / 4);
    enter('Practice', { 'Paper I': level + wobble(7, 11), 'Paper II': level + wobble(5, 13) });
    if (week % 4 === 1) enter('Tuition', { Maths: 24 + wobble(5, 9) });
    if (week % 20 === 8) enter('English', { English: 78 + wobble(3, 13) });
    if (week % WEEKS_A_TERM === 0) enter('Term', termMarks(week / WEEKS_A_TERM - 1));
    if (week > WEEKS - 20 && week < WEEKS) {
      enter('Chores', {
        'Make bed': 5 + wobble(1, 3),
        Sweep: 3 + wobble(3, 5),
        'Water plants': 2 + wobble(5, 6),
      });
      enter('Reading', { Pages: 55 + wobble(13, 40) });
    }
    if (week === WEEKS - 5) settleUp(family);
  }

  const term = runningId(family, 'Term');
  const [{ id }] = family.summary(term).rewards;
  family.do({
    type: 'rewards/save',
    id: term,
    rewards: [{ id, title: 'New bicycle', icon: '🚲' }],
  });
  family.marks(term, { Art: 79 });

  const tick = { steps: 1 };
  enter('Chores', { 'Make bed': tick, 'Water plants': tick });
  enter('Reading', { Pages: 12 });
  for (const others of [{ 'Water plants': tick }, {}, {}]) {
    family
      .later(1)
      .marks(runningId(family, 'Chores'), { 'Make bed': tick, Sweep: tick, ...others });
  }
  return family.later(1).marks(runningId(family, 'Reading'), { Pages: 45 });
}
