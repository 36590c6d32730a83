import { Family, showcase } from '../support/family';
import { expect, test } from './app';

test('History copes with no results, one and a hundred', async ({ app, page }) => {
  const family = new Family().premium().child('None').child('One').result('Only', 64).child('Many');
  for (let average = 1; average <= 100; average += 1) family.result(`Test ${average}`, average);
  await app.open(family);
  for (const [name, shown] of [
    ['None', app.text('Nothing finished yet')],
    ['One', page.getByRole('img', { name: /first 64%, last 64%/ })],
    ['Many', page.getByRole('img', { name: /first 1%, last 100%/ })],
  ]) {
    await app.tap(`${name}’s history`);
    await expect(shown).toBeVisible();
    await app.tap('Back');
  }
});

test('boards rank, narrow by category and open their source', async ({ app }) => {
  await app.open(showcase().premium());
  await app.tab('Leaderboards').click();
  await app.tab('Family board').click();
  await expect(app.button('Rank 1, Sanduni, Scholarship mock · ongoing, 78%')).toBeVisible();
  await expect(
    app.button('Rank 2, Nimal, Year-end test · 4 of 5 marked · ongoing, 72%'),
  ).toBeVisible();
  await app.sees('Not enough history');
  await app.tap('Term test');
  await app.sees('No marks in an active challenge');
  await app.tab('Subject boards').click();
  await app.button('Rank 1, Nimal, 40 / 50 · Year-end test · ongoing, 80%').click();
  await expect(app.heading('Year-end test')).toBeVisible();
});
