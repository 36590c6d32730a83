import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATEGORIES, LANGUAGES } from '#/application/catalogue';
import { proposeTitle } from '#/application/forms/challengeDraft';
import { readText } from '#/application/rules/text';
import { nextTitle } from '#/application/rules/titles';
import { translatorFor } from '#/i18n/translator';
import { Family } from '../support/family';
import { repeatForm } from '../support/forms';

const follows = (title, next) => expect(nextTitle(title, [])).toBe(next);
const usualTitle = (language, category) => translatorFor(language).t(`usualTitle.${category}`);
const nimal = () => new Family().premium().child('Nimal');

it.each([
  ['Practice 7', 'Practice 8'],
  ['Practice 100', 'Practice 101'],
  ['Term 1 test', 'Term 2 test'],
  ['Spelling 4', 'Spelling 5'],
  ['Week 09', 'Week 10'],
  ['Week 01', 'Week 02'],
  ['Week 1study', 'Week 2study'],
  ['Week-3 reading', 'Week-4 reading'],
  ['Practice - 100', 'Practice - 101'],
  ['Paper: 3 of 10', 'Paper: 4 of 10'],
  ['Term test: 1st term', 'Term test: 2nd term'],
  ['Term 2 week 3', 'Term 2 week 4'],
  ['1st term test', '2nd term test'],
  ['2nd Term Test', '3rd Term Test'],
  ['1ST TERM TEST', '2ND TERM TEST'],
  ['3rd paper', '4th paper'],
  ['10th paper', '11th paper'],
  ['20th paper', '21st paper'],
  ['110th paper', '111th paper'],
  ['Paper 1 first', 'Paper 2 first'],
  ['Paper 1 with notes', 'Paper 2 with notes'],
  ['වාරය 2', 'වාරය 3'],
  ['1 වන වාර පරීක්ෂණය', '2 වන වාර පරීක්ෂණය'],
  ['3 වන සතිය', '4 වන සතිය'],
  ['பயிற்சி 19', 'பயிற்சி 20'],
  ['வாரம் 3 வாசிப்பு', 'வாரம் 4 வாசிப்பு'],
  ['1ஆம் தவணை', '2ஆம் தவணை'],
  ['1ம் தவணை', '2ம் தவணை'],
  ['1வது வாரம்', '2வது வாரம்'],
])('a counter counts on: %s, then %s', follows);

it.each([
  ['Week 1 of 4', 'Week 2 of 4'],
  ['Paper 1/10', 'Paper 2/10'],
  ['Term 1 test Gr 7', 'Term 2 test Gr 7'],
  ['Paper 3, Grade 10', 'Paper 4, Grade 10'],
  ['Term 1 Year 5', 'Term 2 Year 5'],
  ['2027 Term 1', '2027 Term 2'],
  ['Term 1 test 1999', 'Term 2 test 1999'],
  ['Term 1 2026/27', 'Term 2 2026/27'],
  ['Term 1 2026-2027', 'Term 2 2026-2027'],
  ['Term 1 test 75%', 'Term 2 test 75%'],
  ['Term 1 test: 9 As', 'Term 2 test: 9 As'],
  ['Week 1 test - 20 words', 'Week 2 test - 20 words'],
  ['Term 1 test 7B', 'Term 2 test 7B'],
  ['Term 1-2027', 'Term 2-2027'],
  ['Paper 3 March', 'Paper 4 March'],
  ['Practice 7 (12 Jan)', 'Practice 8 (12 Jan)'],
  ['Practice 7,12 Jan', 'Practice 8,12 Jan'],
  ['1 වාරය 7 ශ්‍රේණිය', '2 වාරය 7 ශ්‍රේණිය'],
  ['தவணை 1 தரம் 7', 'தவணை 2 தரம் 7'],
])('any other number stays: %s, then %s', follows);

it.each([
  ['Term 3 test', 'Term 1 test'],
  ['2027 Term 3', '2028 Term 1'],
  ['Term 3 2026/27', 'Term 1 2027/28'],
  ['Term 3-2027', 'Term 1-2028'],
  ['Term: 3 2027', 'Term: 1 2028'],
  ['3rd term test', '1st term test'],
  ['2027 3 වන වාරය', '2028 1 වන වාරය'],
  ['3ஆம் தவணை 2027', '1ஆம் தவணை 2028'],
  ['Week 4 of 4', 'Week 1 of 4'],
])('the last comes round to the first: %s, then %s', follows);

it.each([
  'Chores',
  'Gr 5 maths',
  'Get 9 As',
  '5 ශිෂ්‍යත්වය',
  'Cut-off 160',
  'Read 15 books',
  'O/L 2027',
  'Test 12.03.2027',
  'Test 5-3-2027',
  'Spelling test: 20 words',
  'grade5 mock',
  'Maths Gr 7',
  'Grade-5 paper',
  'Maths Grade: 5',
  '10 වන ශ්‍රේණිය',
  '5ශ්රේණිය',
  '5වනශ්‍රේණිය',
  '5 වසර පුහුණුව',
  'ගණිතය ශ්‍රේණිය 10',
  'தரம் 5 பயிற்சி',
  'கணிதம் தரம்-5',
  '5ஆம் தரம் பயிற்சி',
])('%s has no counter, so it gets one', (title) => {
  follows(title, `${title} 2`);
  follows(`${title} 2`, `${title} 3`);
});

it.each([
  ['x'.repeat(40), `${'x'.repeat(38)} 2`],
  [`${'x'.repeat(36)} y 9`, `${'x'.repeat(36)} 10`],
  [`${'x'.repeat(31)} week 9 y`, `${'x'.repeat(31)} week 10`],
  [`Term 9 ${'கா'.repeat(33)}`, `Term 10 ${'கா'.repeat(32)}`],
])('a full title loses letters, never its counter: %s', follows);

it('is always a legal title that is not taken', () => {
  expect(nextTitle('Chores', ['chores 2', 'Chores 3'])).toBe('Chores 4');
  const titleLike = fc.string({
    unit: fc.constantFrom(...'a 0129/', 'ශ්‍රී', '👨‍👩‍👧'),
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(
      titleLike.map((text) => readText(text, 40)).filter(({ ok }) => ok),
      ({ value: title }) => {
        const first = nextTitle(title, [title]);
        const second = nextTitle(title, [title, first]);
        expect([first, second].map((next) => readText(next, 40).value)).toEqual([first, second]);
        expect(new Set([title, first, second]).size).toBe(3);
      },
    ),
    { seed: 10, numRuns: 500 },
  );
});

describe.each(LANGUAGES)('in %s', (language) => {
  it('a new challenge counts on from the last finished one with the usual title', () => {
    for (const category of CATEGORIES) {
      const [family, usual] = [nimal(), usualTitle(language, category)];
      const proposed = () => proposeTitle(usual, family.profile('Nimal'));
      expect(proposed()).toBe(usual);
      family.result(usual, 60, { category });
      expect(proposed()).toBe(usual.replace('1', '2'));
    }
  });

  it('the terms come round again, though last year had the same titles', () => {
    const usual = usualTitle(language, 'term_test');
    const family = nimal().challenge(usual).marks(usual, { Maths: 60 });
    for (const id of ['a', 'b', 'c', 'd', 'e', 'f']) {
      const [{ challenge }] = family.later(120).profile('Nimal').running;
      family.newPaper(challenge.id, { Maths: 70 }, { id });
    }
    expect(family.state.records.challenges.map(({ title }) => title)).toEqual(
      [...'1231231'].map((term) => usual.replace('1', term)),
    );
  });
});

describe('a new challenge’s title', () => {
  const proposed = (family) => proposeTitle('Term 1 test', family.profile('Nimal'));

  it('is unlike those of the child’s running ones', () => {
    expect(proposed(nimal().challenge('Term 2 test').challenge('term 1 test'))).toBe('term 3 test');
  });

  it('counts on past a paper of another name in the same subjects', () => {
    const family = nimal().result('Term 1 test', 60).later(30).result('Monthly test', 70);
    expect(proposed(family)).toBe('Term 2 test');
  });

  it('is Term 1 again after a year whose Term 2 was never entered', () => {
    const family = nimal().result('Term 1 test', 60).later(240).result('Term 3 test', 70);
    expect(proposed(family)).toBe('Term 1 test');
  });

  it('takes no notice of a sibling’s', () => {
    expect(proposed(nimal().child('Sanduni').result('Term 1 test', 60))).toBe('Term 1 test');
  });
});

it('Term 1 test, repeated while Term 2 runs, is Term 2 for a sibling who has none', () => {
  const family = nimal().result('Term 1 test', 60).challenge('Term 2 test').child('Sanduni');
  const titleFor = (child) => repeatForm(family, 'Term 1 test', child).title;
  expect(['Nimal', 'Sanduni'].map(titleFor)).toEqual(['Term 3 test', 'Term 2 test']);
  family.do({ type: 'challenge/save', form: repeatForm(family, 'Term 1 test', 'Sanduni') });
  expect(titleFor('Sanduni')).toBe('Term 3 test');
});
