import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formOfDraft } from '#/application/forms/challengeDraft';
import { formOf } from '#/application/forms/challengeForm';
import {
  addSet,
  addSubjects,
  changeRewards,
  chooseCategory,
  editSubject,
  moveSubject,
  namesWithinPlan,
  offeredSets,
  removeSubject,
  setFields,
} from '#/application/forms/draftEdits';
import { BLANK_REWARD } from '#/application/forms/rewardsForm';
import { usualSets } from '#/application/subjectCatalogue';
import { Family, subjectsNamed, term } from '../support/family';
import { openEditor } from '../support/forms';
import { countingIds } from '../support/memoryStorage';

const MATHS = 'Term 1/Maths';

const blank = () => openEditor(new Family().child('Nimal').child('Sanduni'));
const edited = (draft, ...edits) => edits.reduce((current, edit) => edit(current), draft);
const formAfter = (draft, ...edits) => formOfDraft(edited(draft, ...edits), 'Proposed');
const rows = (names) => names.map((name) => ({ id: name, name }));
const add = (...names) => addSubjects(rows(names));
const column = ({ subjects }, key) => subjects.map((row) => row[key]);

describe('the editor opens', () => {
  it('blank, for the first child', () => {
    expect(formAfter(blank())).toEqual({
      id: expect.any(String),
      childId: 'Nimal',
      title: 'Proposed',
      category: 'term_test',
      goalPoint: '',
      subjects: [],
      rewards: [],
    });
    expect(openEditor(new Family()).childId).toBe('');
  });

  it('on a stored challenge as it is, or on a copy that has no marks to bring back', () => {
    const family = term().marks('Term 1', { Maths: 40 });
    expect(formAfter(openEditor(family, { id: 'Term 1' }))).toEqual(
      formOf(family.summary('Term 1')),
    );
    const copy = openEditor(family, { repeatId: 'Term 1' });
    expect(copy).toMatchObject({ title: undefined, repeatId: 'Term 1', marked: [] });
    expect(column(copy, 'maxMark')).toEqual(['50', '100', '100']);
  });
});

it('proposes no title once one is typed, even a blank one', () => {
  const titles = ['Mock', ''].map((title) => formAfter(blank(), setFields({ title })).title);
  expect(titles).toEqual(['Mock', '']);
});

it('starts a daily task’s target at 7, and lets it follow the category unless it was typed', () => {
  const chores = edited(
    blank(),
    chooseCategory('chores'),
    add('Dishes', 'Sweep', 'පොත්', 'Garden'),
    editSubject('Garden', { maxMark: '10' }),
  );
  expect(column(formAfter(chores), 'maxMark')).toEqual(['7', '7', '3', '10']);
  const test = formAfter(chores, chooseCategory('term_test'));
  expect(column(test, 'maxMark')).toEqual(['100', '100', '100', '10']);
});

it('lets a goal picked as a percentage follow the subjects, until one is typed', () => {
  const steps = [
    setFields({ goal: { percent: 75 } }),
    add('Maths', 'Art', 'ICT'),
    removeSubject('Art'),
    setFields({ goal: { typed: '150' } }),
    add('Art'),
  ];
  const goals = steps.map((_, last) => formAfter(blank(), ...steps.slice(0, last + 1)).goalPoint);
  expect(goals).toEqual(['', '225', '150', '150', '150']);
});

it('reports a refused form’s problems in the order of the screen', () => {
  const reward = changeRewards((all) => [...all, { id: 'gift', ...BLANK_REWARD }]);
  const form = formAfter(blank(), setFields({ title: '' }), reward);
  const { error } = new Family().child('Nimal').try({ type: 'challenge/save', form });
  expect([...error.fieldErrors.keys()]).toEqual(['title', 'subjects', 'goalPoint', 'reward:gift']);
});

describe('a usual set', () => {
  function offered(...steps) {
    const draft = edited(...steps);
    const sets = offeredSets(draft, usualSets(draft.category, 'en'));
    return sets.map((set) => set.rows.map(({ name }) => name));
  }
  const addFirstSet = (draft) => addSet(rows(offered(draft)[0]))(draft);
  const scholarship = () => edited(blank(), chooseCategory('scholarship'));

  it('leaves out what is listed in any language', () => {
    expect(offered(scholarship(), add('வினாத்தாள் I'))).toEqual([['Paper II']]);
    expect(offered(scholarship(), add('I පත්‍රය', 'paper ii'))).toEqual([]);
    expect(offered(blank(), add('Maths'))[0]).toHaveLength(5);
  });

  it('replaces an earlier set, so a scholarship has two papers and not eight', () => {
    const draft = edited(blank(), addFirstSet, chooseCategory('scholarship'));
    expect(draft.subjects).toHaveLength(6);
    expect(column(addFirstSet(draft), 'name')).toEqual(['Paper I', 'Paper II']);
  });

  it('replaces no row that the parent has edited, added or saved', () => {
    const namesAfter = (...steps) =>
      column(edited(...steps, chooseCategory('scholarship'), addFirstSet), 'name').join();
    const touched = [addFirstSet, editSubject('Science', { maxMark: '50' }), add('Chess')];
    expect(namesAfter(blank(), ...touched)).toBe('Science,Chess,Paper I,Paper II');
    expect(namesAfter(openEditor(term(), { id: 'Term 1' }))).toBe(
      'Maths,English,Science,Paper I,Paper II',
    );
  });

  it('can be swapped for another A/L stream, which keeps the subjects that they share', () => {
    expect(offered(blank(), chooseCategory('al'), addFirstSet)).toEqual([
      ['Biology', 'Physics', 'Chemistry'],
      ['Accounting', 'Business Studies', 'Economics'],
    ]);
  });

  it('is still offered after a much smaller one that it holds', () => {
    const draft = edited(blank(), chooseCategory('ol'), addSet(rows(['Maths'])));
    expect(offered(draft).map((set) => set.length)).toEqual([9]);
  });

  it('is offered for an empty list or a newly chosen category', () => {
    const added = edited(scholarship(), addSet(rows(['Paper I'])));
    expect(offered(added)).toEqual([]);
    expect(offered(added, removeSubject('Paper I'))).toEqual([['Paper I', 'Paper II']]);
    const stored = openEditor(term(), { id: 'Term 1' });
    expect([offered(stored).length, offered(stored, chooseCategory('al')).length]).toEqual([0, 3]);
  });

  it('fits up to eight subjects on the free plan', () => {
    const draft = edited(blank(), chooseCategory('ol'), add('Dancing'));
    const [nine] = offered(draft);
    expect(namesWithinPlan(draft, nine, 'free')).toEqual(nine.slice(0, 7));
    expect(namesWithinPlan(draft, nine, 'premium')).toEqual(nine);
  });
});

describe('a marked subject that is removed', () => {
  function saved(...edits) {
    const family = term().marks('Term 1', { Maths: 40, English: 75 });
    const form = formAfter(openEditor(family, { id: 'Term 1' }), ...edits);
    const { lines } = family.do({ type: 'challenge/save', form }).summary('Term 1');
    return lines.map(({ subject, entry }) => `${subject.name} ${entry?.mark}/${subject.maxMark}`);
  }

  it.each(['Maths', 'mathematics', 'ගණිතය'])('comes back as %s with its mark and max', (name) => {
    expect(saved(removeSubject(MATHS), add(name)).at(-1)).toBe(`${name} 40/50`);
  });

  it('comes back in a row that is given its name, unless that row has a mark of its own', () => {
    const renamed = (id) => saved(removeSubject(MATHS), editSubject(id, { name: 'Maths' }));
    expect(renamed('Term 1/Science')).toEqual(['English 75/100', 'Maths 40/100']);
    expect(renamed('Term 1/English')).toEqual(['Maths 75/100', 'Science undefined/100']);
  });

  it('comes back under the name that it was given before, or its stored one', () => {
    const steps = [editSubject(MATHS, { name: 'Algebra', maxMark: '80' }), removeSubject(MATHS)];
    expect(saved(...steps, add('Algebra', 'Maths')).slice(2)).toEqual([
      'Algebra 40/80',
      'Maths undefined/100',
    ]);
    expect(saved(...steps, add('Maths')).at(-1)).toBe('Maths 40/50');
  });

  it('lends its mark to no other name', () => {
    const typedOn = editSubject('Maths', { name: 'Maths II' });
    expect(saved(removeSubject(MATHS), add('Maths'), typedOn).at(-1)).toBe(
      'Maths II undefined/100',
    );
  });

  it('is no addition after a lapse', () => {
    const family = term({ subjects: subjectsNamed(9) }).marks('Term 1', { 'Paper 9': 70 });
    const draft = edited(openEditor(family, { id: 'Term 1' }), removeSubject('Term 1/Paper 9'));
    const { subjects } = family.summary('Term 1');
    expect(namesWithinPlan(draft, ['ICT', 'Paper 9'], 'free', subjects)).toEqual(['Paper 9']);
  });

  it('keeps its own mark through any removals, returns and moves', () => {
    const stored = { Maths: 'Maths 40/50', English: 'English 75/100' };
    const step = fc.tuple(fc.constantFrom('Maths', 'English'), fc.option(fc.nat(3)));
    const toEdit =
      ([name, to]) =>
      (draft) => {
        const row = draft.subjects.find((subject) => subject.name === name);
        if (!row) return addSubjects([{ id: countingIds(), name }])(draft);
        return (to === null ? removeSubject(row.id) : moveSubject(row.id, to))(draft);
      };
    fc.assert(
      fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
        for (const line of saved(...steps.map(toEdit)))
          expect(line).toBe(stored[line.split(' ')[0]] ?? 'Science undefined/100');
      }),
      { seed: 12 },
    );
  });
});

it('gives no new row the mark of a subject that is still listed', () => {
  const draft = openEditor(term().marks('Term 1', { Maths: 40 }), { id: 'Term 1' });
  const form = formAfter(draft, add('Maths'), moveSubject('Maths', 0));
  expect(column(form, 'id').slice(0, 2)).toEqual(['Maths', MATHS]);
});

it('moves a subject by its id, whatever was removed meanwhile', () => {
  const order = (...edits) =>
    column(edited(blank(), add('A', 'B', 'C'), ...edits), 'name').join('');
  expect([
    order(moveSubject('C', 0)),
    order(moveSubject('A', 1)),
    order(removeSubject('A'), moveSubject('C', 0)),
    order(removeSubject('C'), moveSubject('C', 0)),
  ]).toEqual(['CAB', 'BAC', 'CB', 'AB']);
});
