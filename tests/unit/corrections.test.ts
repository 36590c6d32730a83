import { describe, expect, it } from 'vitest';
import { rewardState } from '#/application/rules/settle';
import { correctedFrom } from '#/application/rules/summary';
import { term } from '../support/family';
import { errorCodes } from '../support/forms';

describe('Correct marks, on a finished challenge with all three free slots in use', () => {
  const finished = (English) =>
    term()
      .marks('Term 1', { Maths: 40, English })
      .finish('Term 1')
      .challenge('A')
      .challenge('B')
      .challenge('C')
      .premium(false)
      .later(20);
  // The action carries no answer, as nothing is asked here.
  const correct = (family, marks) =>
    family.try({ type: 'marks/save', id: 'Term 1', edits: family.edits('Term 1', marks) });
  const standing = (family) => [
    rewardState(family.summary('Term 1').rewards[0]),
    family.profile('Nimal').xp,
  ];

  it('needs no Reopen and no answer, and leaves it finished on its date', () => {
    const family = finished(53);
    const { challenge } = family.summary('Term 1');
    expect(family.try({ type: 'challenge/reopen', id: 'Term 1' }).error.limit).toBe('challenges');
    expect(family.preview('Term 1', { English: 58 }).asksIfNewPaper).toBe(false);
    correct(family, { English: 58, Science: 1 });
    expect(family.summary('Term 1')).toMatchObject({ total: 139, challenge });
  });

  it('unlocks the reward and adds the XP', () => {
    const family = finished(53);
    expect(standing(family)).toEqual(['locked', 133]);
    expect(family.preview('Term 1', { English: 83 }).effects.unlocks).toBe(1);
    correct(family, { English: 83 });
    expect(standing(family)).toEqual(['unlocked', 163]);
  });

  it('tells of a re-lock beforehand, and takes the XP back', () => {
    const family = finished(83);
    expect(family.preview('Term 1', { English: 38 }).effects.relocks).toBe(1);
    correct(family, { English: 38 });
    expect(standing(family)).toEqual(['locked', 118]);
  });

  it('refuses a mark above its max', () => {
    expect(errorCodes(correct(finished(53), { Maths: 51 }))).toEqual({
      'mark:Term 1/Maths': 'aboveMax',
    });
  });
});

describe('the mark before a correction', () => {
  const after = (marks, options) =>
    marks.reduce((family, English) => family.marks('Term 1', { English }), term(options));
  function was(family) {
    const summary = family.summary('Term 1');
    return correctedFrom(summary, summary.subjects[1]);
  }

  it.each([
    [[53], undefined],
    [[53, 93], 53],
    [[0, 93], 0],
    [[53, 93, 93], 53],
    [[35, 53, 93], 53],
    [[53, '', 93], undefined],
  ])('after %j is %s', (marks, earlier) => expect(was(after(marks))).toBe(earlier));

  it('outlasts the finish, and is right with the clock set back', () => {
    expect(was(after([53, 93]).finish('Term 1'))).toBe(53);
    expect(was(after([53]).finish('Term 1').later(-9).marks('Term 1', { English: 93 }))).toBe(53);
  });

  it('is not shown for a count, which is meant to change', () => {
    expect(was(after([53, 93], { category: 'reading' }))).toBeUndefined();
  });
});
