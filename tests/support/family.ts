import { blankForm } from '#/application/forms/challengeForm';
import { marksBase, previewMarks } from '#/application/forms/marksForm';
import { nextTitleFor } from '#/application/forms/nextChallenge';
import { EMPTY_STATE } from '#/application/records';
import { reduce } from '#/application/reducer';
import { startOfDay } from '#/application/rules/dates';
import {
  selectChallenge,
  selectFamily,
  selectProfile,
  selectRunning,
} from '#/application/selectors/family';

export const DAY = 24 * 60 * 60 * 1000;

/**
 * A family driven through the real reducer, on a clock that a test can move. A child's id is their
 * name, a challenge's is its title, and a subject's or reward's is `title/name`.
 */
export class Family {
  state = EMPTY_STATE;
  now = Date.parse('2026-03-02T09:00:00Z');
  ids = 0;

  try(action) {
    const outcome = reduce(this.state, action, {
      now: new Date(this.now),
      random: () => 0.5,
      newId: () => `id-${++this.ids}`,
    });
    if (outcome.ok) this.state = outcome.value;
    return outcome;
  }

  do(action) {
    this.now += 1000;
    const outcome = this.try(action);
    if (!outcome.ok) throw new Error(`${action.type} was refused: ${outcome.error.kind}`);
    return this;
  }

  premium(active = true) {
    return this.do({ type: 'plan/record', active });
  }

  later(days) {
    this.now += days * DAY;
    return this.state.settings.isPremium ? this.premium() : this;
  }

  child(name, avatarId = `avatar-0${(this.state.records.children.length % 9) + 1}`) {
    return this.do({ type: 'child/save', id: name, name, avatarId });
  }

  form(
    title,
    { child, goal = 100, subjects = { Maths: 100 }, rewards = [], category = 'term_test' } = {},
  ) {
    return {
      ...blankForm(title, child ?? this.state.records.children.at(-1).id),
      title,
      category,
      goalPoint: String(goal),
      subjects: Object.entries(subjects).map(([name, max]) => ({
        id: `${title}/${name}`,
        name,
        maxMark: String(max),
      })),
      rewards: rewards.map((name, index) => ({
        id: `${title}/${name}`,
        title: name,
        icon: ['🚲', '🍦', '🏖️'][index % 3],
      })),
    };
  }

  challenge(title, options) {
    return this.do({ type: 'challenge/save', form: this.form(title, options) });
  }

  /** Each mark is what is typed, or a task's edit such as `{ amount: '15' }` or `{ steps: 1 }`. */
  edits(title, marks) {
    const idOf = (name) =>
      this.select(title)?.summary.subjects.find((row) => row.name === name)?.id;
    return Object.fromEntries(
      Object.entries(marks).map(([name, mark]) => [
        idOf(name) ?? `${title}/${name}`,
        typeof mark === 'object' ? mark : { text: String(mark) },
      ]),
    );
  }

  /** Saves marks in this challenge, as a correction of any that it has. */
  marks(title, marks, options) {
    const edits = this.edits(title, marks);
    return this.do({ type: 'marks/save', id: title, edits, correction: true, ...options });
  }

  nextTitle(title) {
    const { profile, summary } = this.select(title);
    return nextTitleFor(profile, summary);
  }

  /** Saves marks as a new paper, or a habit's next week. Its id is its title. */
  newPaper(title, marks, next) {
    const id = this.nextTitle(title);
    const edits = this.edits(title, marks);
    return this.do({
      type: 'marks/saveAsNext',
      id: title,
      edits,
      next: { id, title: id, ...next },
    });
  }

  /** `nextId` starts the next challenge under that id. */
  finish(title, { day, nextId } = {}) {
    const next = nextId && { id: nextId, title: this.nextTitle(title) };
    return this.do({ type: 'challenge/finish', id: title, day, next });
  }

  /** A finished one-subject challenge with this average. */
  result(title, average, options = {}) {
    return this.challenge(title, options).marks(title, { Maths: average }).finish(title);
  }

  select(title) {
    return selectChallenge(this.state.records, title);
  }

  summary(title) {
    return this.select(title).summary;
  }

  get today() {
    return startOfDay(this.now);
  }

  preview(title, marks, target = 'current') {
    const base = marksBase(this.select(title), target, {}, this.today);
    return previewMarks(base, target, this.edits(title, marks), this.today);
  }

  give(id, given = true) {
    return this.do({ type: 'rewards/setGiven', ids: [id], given });
  }

  profile(name) {
    return selectProfile(this.state.records, name);
  }
}

export const subjectsNamed = (count, max = 100) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`Paper ${index + 1}`, max]));

/** Two children, some terms behind them, and three challenges under way. */
export function showcase() {
  const term = { Maths: 50, English: 100, Science: 40, Sinhala: 100, History: 50 };
  const family = new Family().child('Nimal');
  for (const [title, share] of [
    ['Term 3 test', 0.55],
    ['Term 1 test', 0.6],
    ['Term 2 test', 0.75],
  ]) {
    const marks = Object.fromEntries(
      Object.entries(term).map(([name, max]) => [name, Math.round(max * share * 10) / 10]),
    );
    family
      .challenge(title, { goal: 300, subjects: term, rewards: ['Story book'] })
      .marks(title, marks)
      .finish(title)
      .later(75);
  }
  return family
    .challenge('Year-end test', {
      goal: 375,
      subjects: term,
      rewards: ['New bicycle', 'Ice cream', 'Beach day'],
    })
    .marks('Year-end test', { Maths: 40, English: 68, Science: 23, Sinhala: 83 })
    .child('Sanduni')
    .challenge('Scholarship mock', {
      goal: 150,
      category: 'scholarship',
      subjects: { Maths: 100, Sinhala: 100 },
      rewards: ['Paint set'],
    })
    .marks('Scholarship mock', { Maths: 80, Sinhala: 75 })
    .challenge('Home jobs', {
      goal: 150,
      category: 'chores',
      subjects: { Dishes: 10, Sweeping: 5 },
    })
    .marks('Home jobs', { Dishes: 3 });
}

/** A member with one three-subject challenge, "Term 1". */
export const term = (options = {}) =>
  new Family()
    .premium()
    .child('Nimal')
    .challenge('Term 1', {
      goal: 150,
      subjects: { Maths: 50, English: 100, Science: 100 },
      rewards: ['Bicycle'],
      ...options,
    });

/**
 * Two children on the free plan, with all three slots in use, after this many weeks of papers and
 * chores that end today. Any action that would have opened Premium throws.
 */
export function weeklyFamily(weeks) {
  const papers = {
    goal: 140,
    category: 'scholarship',
    subjects: { 'Paper I': 100, 'Paper II': 100 },
  };
  const family = new Family();
  family.now = Date.now() - (weeks * 7 + 1) * DAY;
  family
    .child('Nimal')
    .challenge('Practice 1', { ...papers, rewards: ['Kite', 'Ice cream'] })
    .challenge('Chores', {
      goal: 120,
      category: 'chores',
      subjects: { 'Make bed': 7, Dishes: 7 },
      rewards: ['Bike ride'],
    })
    .child('Sanduni')
    .challenge('Week 01', { ...papers, rewards: ['Paint set'] });

  for (let week = 0; week < weeks; week += 1) {
    family.later(7);
    for (const [turn, { summary }] of selectRunning(selectFamily(family.state.records)).entries()) {
      const { id } = summary.challenge;
      const share = (index) => (58 + ((week * 11 + turn * 7 + index * 5) % 38)) / 100;
      const edits = Object.fromEntries(
        summary.subjects.map((subject, index) => [
          subject.id,
          { text: String(Math.round(subject.maxMark * share(index))) },
        ]),
      );
      family.do({ type: 'marks/save', id, edits }).finish(id, { nextId: `week-${week}-${turn}` });
    }
  }
  return family;
}
