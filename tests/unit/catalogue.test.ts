import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import { AVATAR_IDS, REWARD_ICONS, REWARD_PRESETS } from '#/application/catalogue';
import { BLANK_REWARD } from '#/application/forms/rewardsForm';
import { subjectKey } from '#/application/rules/subjectNames';

it('has 24 avatars, each with a bundled picture', () => {
  expect(AVATAR_IDS).toHaveLength(24);
  expect(AVATAR_IDS.map((id) => `${id}.webp`)).toEqual(
    readdirSync(new URL('../../assets/avatars', import.meta.url)).sort(),
  );
});

it('offers each reward icon once, as one emoji', () => {
  expect(REWARD_ICONS.filter((icon) => !/^\p{Extended_Pictographic}\ufe0f?$/u.test(icon))).toEqual(
    [],
  );
  expect(new Set(REWARD_ICONS).size).toBe(REWARD_ICONS.length);
});

it('starts every reward with an icon that the picker can show as chosen', () => {
  for (const { icon } of [BLANK_REWARD, ...REWARD_PRESETS]) expect(REWARD_ICONS).toContain(icon);
});

it.each([
  ['Math', 'Maths'],
  ['அறிவியல்', 'Science'],
  ['Sinhalese', 'Sinhala'],
  ['දෙමල', 'Tamil'],
  ['i.c.t.', 'ICT'],
  ['Paper  II', 'II පත්‍රය'],
])('takes %s for %s', (spelling, name) => expect(subjectKey(spelling)).toBe(subjectKey(name)));

it('keeps names apart that differ by a space', () => {
  expect(subjectKey('Unit 1 2')).not.toBe(subjectKey('Unit 12'));
});
