import { CHORES, member, paper, weeklyPapers, wonBeforeLastPaper } from '../support/boardFamilies';
import { subjectsNamed } from '../support/family';
import { expect, test } from './app';
import { openOnItsDay } from './familyDay';

async function openView(app, family) {
  await openOnItsDay(app, family);
  await app.tap('Open Nimal’s view');
  await expect(app.button('Exit')).toBeVisible();
}

const heightOf = async (locator) => (await locator.boundingBox()).height;
const barOf = (page, name) => page.getByRole('progressbar', { name, exact: true });

test('a win is one card, with its prize large and confetti, once', async ({ app, page }) => {
  await openView(app, wonBeforeLastPaper());
  await expect(page.getByTestId('confetti')).toBeVisible();
  const card = page.getByRole('alert').filter({ hasText: 'You did it!' });
  await expect(card).toContainText(/New bicycle.*Term 2.*You reached level 2!/);
  await expect(card).toBeInViewport({ ratio: 1 });
  await expect.poll(() => heightOf(card.getByText('🚲'))).toBeGreaterThanOrEqual(96);
  await expect(app.text(/Term|Not the goal/)).toHaveText(['Term 2']);

  await app.leaveChildView();
  await app.tap('Open Nimal’s view');
  await expect(barOf(page, 'Term 2')).toHaveAttribute('aria-valuenow', '100');
  await app.sees('Unlocked');
  // Counted at once, since confetti that played again would soon be gone too.
  expect([await page.getByTestId('confetti').count(), await card.count()]).toEqual([0, 0]);
});

test('several wins lead with the newest, and are told in words when nothing may move', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openView(app, weeklyPapers([80, 85, 90], { goal: 80, rewards: ['Kite'] }));
  await app.sees('And 2 more goals reached!');
  expect(await page.getByTestId('confetti').count()).toBe(0);
  await expect(app.text(/You did it|Practice/)).toHaveText(['You did it!', 'Practice 3']);
  await expect
    .poll(async () => (await app.stored()).challenges.map(({ confettiShown }) => confettiShown))
    .toEqual([true, true, true]);
});

test('a miss is told after its new best', async ({ app }) => {
  await openView(app, weeklyPapers([60, 70], { goal: 80, rewards: ['Ice cream'] }));
  await expect(app.text(/last time|Best yet|Not the goal|wait/)).toHaveText([
    '10 more than last time',
    'Best yet',
    /^Not the goal this time/,
  ]);
});

test('a small child sees a prize, pictures, a star for each count and a bar for pages', async ({
  app,
  page,
}) => {
  const subjects = { 'Make bed': 7, '🐕 Walk Rex': 3, Pages: 100 };
  const family = member()
    .challenge('Jobs', { ...CHORES, goal: 250, subjects, rewards: ['New bicycle'] })
    .marks('Jobs', { 'Make bed': 3, '🐕 Walk Rex': 1, Pages: 30 })
    .later(1)
    .marks('Jobs', { 'Make bed': { steps: 1 }, Pages: { amount: '15' } });
  await openView(app, family);
  const picture = (name) => page.getByRole('img', { name, exact: true });

  /** A task's stars as letters, with the same letter for those that look the same. */
  const starsOf = (task) =>
    task.getByText(/^[\ue000-\uf8ff]$/).evaluateAll((stars) => {
      const looks = stars.map(
        (star) => star.textContent + getComputedStyle(star.parentElement).backgroundColor,
      );
      return looks.map((look) => 'abc'[[...new Set(looks)].indexOf(look)]).join('');
    });

  for (const [name, text, stars] of [
    ['Make bed, 4 out of 7, +1 today', /^🛏️Make bed/, 'aaabccc'],
    ['🐕 Walk Rex, 1 out of 3', /^🐕Walk Rex/, 'abb'],
    ['Pages, 45 out of 100, +15 today', '📖Pages45+15', ''],
  ]) {
    await expect(picture(name)).toHaveText(text);
    expect(await starsOf(picture(name))).toBe(stars);
  }

  const [bar, prize] = [
    await barOf(page, 'Jobs').boundingBox(),
    await picture('New bicycle').boundingBox(),
  ];
  expect(prize.height).toBeGreaterThanOrEqual(48);
  expect(prize.x).toBeGreaterThan(bar.x + bar.width);
  expect(prize.y + prize.height / 2).toBeCloseTo(bar.y + bar.height / 2, 0);
});

test('the banner is low, and its ring changes with the level', async ({ app, page }) => {
  const levels = { Nimal: 1, Kavi: 8, Sanduni: 9 };
  const family = paper(member().child('Kavi'), 'A', subjectsNamed(36), { goal: 9999 });
  await openOnItsDay(app, paper(family.child('Sanduni'), 'B', subjectsNamed(41), { goal: 9999 }));
  const rings = new Set();
  for (const [name, level] of Object.entries(levels)) {
    await app.tap(`Open ${name}’s view`);
    await expect(barOf(page, `Level ${level}`)).toBeVisible();
    await app.sees(`Level ${level}`);
    const ring = page.getByTestId('level-ring');
    await expect(ring.locator('img')).toBeVisible();
    rings.add(await ring.evaluate((node) => getComputedStyle(node).border));
    const { y, height } = await app.text(/XP to level/).boundingBox();
    expect(y + height).toBeLessThan(844 / 5);
    await app.leaveChildView();
  }
  expect(rings.size).toBe(3);
});
