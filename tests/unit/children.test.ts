import { describe, expect, it } from 'vitest';
import { AVATAR_IDS } from '#/application/catalogue';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { readChildName } from '#/application/handlers/children';
import { selectFamily } from '#/application/selectors/family';
import { selectUnusedAvatar } from '#/application/selectors/suggestions';
import { Family, showcase } from '../support/family';

const titlesByChild = (family) =>
  selectFamily(family.state.records).map(({ child, running }) => [
    child.name,
    ...running.map(({ challenge }) => challenge.title),
  ]);

describe('a child’s name', () => {
  it.each([
    [' ', { code: 'required' }],
    ['x'.repeat(31), { code: 'tooLong', max: 30 }],
  ])('of "%s" is refused alike by the form and by Save', (name, error) => {
    const fieldErrors = new Map([['name', error]]);
    expect(fieldErrorsOf(readChildName(name))).toEqual(fieldErrors);
    expect(
      new Family().try({ type: 'child/save', id: 'new', name, avatarId: 'avatar-01' }).error,
    ).toEqual({ kind: 'invalid', fieldErrors });
  });

  it('may have 30 characters', () => {
    expect(fieldErrorsOf(readChildName('x'.repeat(30)))).toEqual(new Map());
  });
});

it('edits one child, who keeps their place and their challenges', () => {
  const family = showcase();
  const [nimal, sanduni] = family.state.records.children;
  family.do({ type: 'child/save', id: 'Nimal', name: ' Nimal Perera ', avatarId: 'avatar-24' });
  expect(family.state.records.children).toEqual([
    { id: 'Nimal', name: 'Nimal Perera', avatarId: 'avatar-24', createdAt: nimal.createdAt },
    sanduni,
  ]);
  expect(titlesByChild(family)[0]).toEqual(['Nimal Perera', 'Year-end test']);
});

it('keeps an optional field of the child that the form does not know', () => {
  const family = new Family().child('Nimal');
  family.state.records.children[0].school = 'Royal';
  family.do({ type: 'child/save', id: 'Nimal', name: 'Nimal Perera', avatarId: 'avatar-24' });
  expect(family.state.records.children).toMatchObject([{ name: 'Nimal Perera', school: 'Royal' }]);
});

it('deletes only the chosen challenge or child', () => {
  expect(titlesByChild(showcase().do({ type: 'challenge/delete', id: 'Home jobs' }))).toEqual([
    ['Nimal', 'Year-end test'],
    ['Sanduni', 'Scholarship mock'],
  ]);
  expect(titlesByChild(showcase().do({ type: 'child/delete', id: 'Nimal' }))).toEqual([
    ['Sanduni', 'Home jobs', 'Scholarship mock'],
  ]);
});

it.each([
  ['none', [], 'avatar-01'],
  ['1, 2 and 4', ['avatar-02', 'avatar-04', 'avatar-01'], 'avatar-03'],
  ['all', AVATAR_IDS, 'avatar-01'],
])('proposes the first free avatar when %s are in use', (_, used, proposed) => {
  const family = used.reduce((family, id) => family.child(id, id), new Family().premium());
  expect(selectUnusedAvatar(selectFamily(family.state.records))).toBe(proposed);
});
