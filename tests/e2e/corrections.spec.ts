import { Family, term } from '../support/family';
import { expect, test } from './app';
import { openToday, practice, storedResults } from './results';

test('a subject’s row opens its field, and the corrected mark says what it was', async ({
  app,
  page,
}) => {
  await openToday(app, term({ goal: 250 }).marks('Term 1', { English: 78, Science: 53 }));
  await app.openChallenge('Term 1');
  await app.row('Science').click();
  await expect(app.field('Mark for Science')).toBeFocused();
  await expect.poll(() => page.evaluate(() => getSelection().toString())).toBe('53');
  await page.keyboard.type('83');
  await app.tap('Save');
  await app.confirm('Correction');
  await expect(app.row('Science')).toHaveAccessibleName('Science, 83 out of 100, was 53');
  await expect(app.text(/^was /)).toHaveText(['was 53']);
});

test('Correct marks needs no slot, moves unlocks and XP, and asks only before a re-lock', async ({
  app,
}) => {
  const family = practice({ 'Paper I': 53, 'Paper II': 70 }).finish('Practice 7');
  await openToday(app, family.challenge('A').challenge('B').challenge('C'));
  await app.openChallenge('Practice 7', 'Past');
  await app.tap('Correct marks');
  await app.typeMarks({ 'Paper I': 83 });
  await expect(app.tab('New paper')).toHaveCount(0);
  await app.sees('Saving unlocks 1 reward.');
  await app.tap('Save');
  await app.sees('Unlocked');
  await app.sees('was 53');
  await app.tap('Show to child');
  await app.sees('153 XP');
  await app.leaveChildView();

  await app.openChallenge('Practice 7', 'Past');
  await app.tap('Correct marks');
  await app.typeMarks({ 'Paper I': 38 });
  await app.tap('Save');
  await expect(app.heading('Lock the rewards again?')).toBeVisible();
  expect(await storedResults(app)).toContainEqual(['Practice 7', 'finished', 83, 70]);
  await app.confirm('Save and lock');
  await app.sees('Locked');
  expect(await storedResults(app)).toContainEqual(['Practice 7', 'finished', 38, 70]);
});

test('a late paper leaves its term’s date, and so the rise, as they were', async ({ app }) => {
  const subjects = { Maths: 100, English: 100, Science: 100 };
  const family = new Family();
  family.now = Date.parse('2026-08-07T09:00:00Z');
  family
    .child('Nimal')
    .challenge('Term 2', { goal: 300, subjects })
    .marks('Term 2', { Maths: 60, English: 68 })
    .finish('Term 2')
    .later(110)
    .challenge('Term 3', { goal: 300, subjects })
    .marks('Term 3', { Maths: 85, English: 85, Science: 85 })
    .finish('Term 3');
  await openToday(app, family.later(3));
  await app.openChallenge('Term 2', 'Past');
  await app.tap('Correct marks');
  await expect(app.field('Mark for Science')).toBeFocused();
  await app.typeMarks({ Science: 64 });
  await app.tap('Save');
  await app.sees('64 / 100');
  await app.sees('Nimal · Term test · 7 Aug · Finished');
  await app.tap('Back');
  await app.tab('Leaderboards').click();
  await expect(app.row('Most improved')).toContainText('+21%');
});

for (const [form, open] of Object.entries({
  'Edit rewards': (app) => app.tap('Edit rewards'),
  'the editor': (app) => app.more('Edit challenge'),
})) {
  test(`in ${form}, another title takes a reward’s Given tick away, in view`, async ({ app }) => {
    const family = term({ rewards: ['Ice cream'] }).marks('Term 1', { Maths: 40, English: 75 });
    await openToday(app, family.give('Term 1/Ice cream'));
    await app.openChallenge('Term 1');
    await open(app);
    for (const [title, ticks] of [
      ['Ice cream', 1],
      ['Ice', 0],
      ['Ice cream', 1],
      ['New bicycle', 0],
    ]) {
      await app.field('Reward 1 title').fill(title);
      await expect(app.text('Given')).toHaveCount(ticks);
    }
    await app.tap('Save');
    await expect(app.button('Mark New bicycle as given')).toHaveAttribute('aria-pressed', 'false');
    await app.sees('Unlocked');
  });
}
