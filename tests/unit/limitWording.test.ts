import { describe, expect, it } from 'vitest';
import { formatUsage } from '#/i18n/format';
import { translatorFor } from '#/i18n/translator';
import { formatOffer } from '#/screens/premium/formatOffer';
import { Family, subjectsNamed } from '../support/family';
import { repeatForm } from '../support/forms';

const { t } = translatorFor('en');

const lapsedWith = (titles, options) =>
  titles
    .reduce(
      (family, title) => family.challenge(title, options),
      new Family().premium().child('Nimal'),
    )
    .premium(false);

const repeat = (family) => family.try({ type: 'challenge/save', form: repeatForm(family, 'A') });

const offerFor = ({ error }, afterFinish) =>
  formatOffer(t, { ...error, reason: error.limit, afterFinish });

it.each([
  ['children', 2, '2 of 2'],
  ['children', 3, '3 (free plan allows 2)'],
  ['challenges', 2, '2 of 3 active'],
  ['challenges', 4, '4 active (free plan allows 3)'],
  ['rewards', 5, '5 (free plan allows 3)'],
  ['subjects', 8, '8 of 8'],
  ['subjects', 10, '10 (free plan allows 8)'],
])('the counter of %s at %d reads "%s"', (limit, used, text) => {
  expect(formatUsage(t, limit, used)).toBe(text);
});

describe('the Premium screen', () => {
  it('asks for as many finished challenges as it takes', () => {
    const family = lapsedWith(['A', 'B', 'C', 'D']);
    expect(offerFor(repeat(family))).toEqual({
      title: 'Run another challenge',
      body: 'The free plan allows 3 active challenges for the whole family. Finish 2 challenges to make room for another.',
    });
    expect(offerFor(repeat(family.finish('D'))).body).toContain('Finish 1 challenge to');
    expect(repeat(family.finish('C')).ok).toBe(true);
  });

  it('does not count the challenge that a new paper finishes itself', () => {
    const family = lapsedWith(['A', 'B', 'C', 'D']).marks('A', { Maths: 50 });
    const [edits, next] = [family.edits('A', { Maths: 60 }), { id: 'next', title: 'Next' }];
    const newPaper = () => family.try({ type: 'marks/saveAsNext', id: 'A', edits, next });
    expect(offerFor(newPaper()).body).toContain('Finish 1 challenge to');
    family.finish('D');
    expect(newPaper().ok).toBe(true);
  });

  it('says that two of a repeat’s ten subjects must go', () => {
    const family = lapsedWith(['A'], { subjects: subjectsNamed(10), rewards: ['Kite'] });
    expect(offerFor(repeat(family))).toEqual({
      title: 'Keep all 10 subjects',
      body: 'The free plan allows 8 subjects in each challenge. Remove 2 subjects to save this one. What you typed is kept.',
    });
  });

  it('names every limit that stands in the way of one Save', () => {
    const family = lapsedWith(['A', 'B', 'C'], {
      category: 'chores',
      subjects: subjectsNamed(9),
      rewards: ['1', '2', '3', '4', '5'],
    });
    expect(offerFor(repeat(family)).body).toMatch(
      /Finish 1 challenge .* allows 8 tasks .* Remove 1 task .* allows 3 rewards .* Remove 2 rewards/,
    );
  });

  it('speaks of nothing typed for Finish and start next, which changes nothing', () => {
    const family = lapsedWith(['A'], { subjects: subjectsNamed(9) });
    const refused = family.try({
      type: 'challenge/finish',
      id: 'A',
      next: { id: 'B', title: 'B' },
    });
    expect(offerFor(refused, true)).toEqual({
      title: 'Keep all 9 subjects',
      body: 'The free plan allows 8 subjects in each challenge. The next one would have to leave out 1 subject. Nothing has changed yet. To choose what goes, finish this one and then tap Repeat.',
    });
  });

  it.each([
    ['reading', 'tasks'],
    ['chores', 'tasks'],
    ['term_test', 'subjects'],
  ])('calls one more row under %s %s', (category, rows) => {
    expect(formatOffer(t, { reason: 'subjects', category })).toEqual({
      title: `Add more ${rows}`,
      body: `The free plan allows 8 ${rows} in each challenge. What you typed is kept.`,
    });
  });
});
