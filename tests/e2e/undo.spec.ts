import { readFileSync } from 'node:fs';
import { writeBackup } from '#/application/formats/backup';
import { Family } from '../support/family';
import { expect, test } from './cheapPhone';
import { centreOf, quickTaps } from './taps';

const NAMES = ['Nimal', 'Sanduni', 'Kavi', 'Amaya', 'Ravi', 'Tara', 'Dilan'];

/** Enough children and won rewards to fill a screen with controls. */
function winners() {
  const family = new Family().premium();
  for (const name of NAMES) {
    const rewards = [`Kite for ${name}`, `Book for ${name}`];
    family.child(name).challenge(name, { goal: 50, rewards }).marks(name, { Maths: 70 });
  }
  return family;
}

const term = () =>
  new Family()
    .child('Nimal')
    .challenge('Term 1', { goal: 50, subjects: { Maths: 100, Art: 100 }, rewards: ['Kite'] });
const backupOf = ({ state, now }) => writeBackup(state.records, new Date(now)).text;

async function deleteChild(app, name) {
  await app.tap(`Edit ${name}`);
  await app.tap('Delete');
  await app.confirm('Delete');
  await app.sees(`${name} deleted`);
}

/** Stops the app's timers, so that Undo's seconds pass only when a test says so. */
async function stopTheClock(page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
}

/** The name of the control that a tap at each point would press. */
const controlsAt = (page, points) =>
  page.evaluate(
    (all) =>
      all.map(({ x, y }) => document.elementFromPoint(x, y).closest('[aria-label]')?.ariaLabel),
    points,
  );

test('a tap that misses Undo by 5 px presses nothing', async ({ app, page }) => {
  await app.open(winners());
  const { children } = await app.stored();
  await deleteChild(app, 'Nimal');
  const { x, y, width, height } = await app.button('Undo').boundingBox();
  const misses = [
    { x: x - 5, y: y + height / 2 },
    { x: x + width + 5, y: y + height / 2 },
    { x: x + width / 2, y: y - 5 },
    { x: x + width / 2, y: y + height + 5 },
  ];
  const list = page.getByRole('main').locator('div[tabindex="0"]').first();
  for (let top = 0; top <= 200; top += 20) {
    await list.evaluate((node, value) => void (node.scrollTop = value), top);
    expect((await controlsAt(page, misses)).filter(Boolean)).toEqual([]);
  }
  await quickTaps(page, misses, 'mouse', 400);
  await app.tap('Undo');
  await expect(app.button('Edit Nimal')).toBeVisible();
  expect((await app.stored()).children).toEqual(children);
});

test('a list scrolls clear of the toast', async ({ app, page }) => {
  await app.open(winners());
  await deleteChild(app, 'Nimal');
  const last = page
    .getByRole('main')
    .getByRole('button', { name: /^(?!Undo)/ })
    .last();
  await last.evaluate((node) => node.scrollIntoView());
  const { y, height } = await last.boundingBox();
  expect(y + height).toBeLessThanOrEqual((await app.button('Undo').boundingBox()).y);
});

test('a ticked reward keeps its place, and Undo takes no other’s', async ({ app, page }) => {
  const prizes = ['Book for Dilan', 'Kite for Dilan', 'Book for Tara'];
  const labels = prizes.map((prize) => `Mark ${prize} as given`);
  await app.open(winners());
  await app.row('14 rewards to give').click();
  // The end of the list is where the toast comes.
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.button(labels[0])).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const ticks = [];
  for (const label of labels) ticks.push(await centreOf(app.button(label)));

  for (const [index, tick] of ticks.entries()) {
    await quickTaps(page, [tick]);
    await app.sees(new RegExp(`^Given to .*${prizes[index]}`));
    expect(await controlsAt(page, ticks)).toEqual(labels);
  }
  await app.tap('Undo');
  await expect(app.button(labels[2])).toHaveAttribute('aria-pressed', 'false');
  const given = (await app.stored()).rewards.filter(({ givenAt }) => givenAt);
  expect(given.map(({ title }) => title)).toEqual(['Kite for Dilan', 'Book for Dilan']);
});

test('the wrong file can be undone after a look at a child’s view, confetti and all', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.open(new Family().child('Kavi'));
  await app.tab('Settings').click();
  await app.pickBackup(backupOf(term().marks('Term 1', { Maths: 70 })));
  await app.confirm('Replace all data');
  await app.tab('Family').click();
  await app.tap('Open Nimal’s view');
  await app.sees('You did it!');
  await page.clock.runFor(12_000);
  await expect.poll(async () => (await app.stored()).challenges[0].confettiShown).toBe(true);
  await expect(app.button('Undo')).toHaveCount(0);

  await app.leaveChildView();
  await app.tap('Undo');
  await expect(app.button('Edit Kavi')).toBeVisible();
  expect(await app.stored()).toMatchObject({ children: [{ name: 'Kavi' }], challenges: [] });
});

test('Undo lasts 10 seconds of the parent’s time, through another toast', async ({
  app,
  page,
  phone,
}) => {
  await page.clock.install();
  await app.open(term());
  await app.tab('Settings').click();
  await expect(app.button('Restore purchase')).toBeVisible();
  await app.tab('Family').click();
  await stopTheClock(page);
  await deleteChild(app, 'Nimal');
  await app.tab('Settings').click();
  await app.tap('Restore purchase');
  await app.sees('There is no purchase to restore.');

  await phone.toBackground();
  await page.clock.runFor(60_000);
  await phone.toForeground();
  await page.clock.runFor(9500);
  await expect(app.button('Undo')).toBeVisible();
  await page.clock.runFor(1000);
  await expect(app.button('Undo')).toHaveCount(0);
});

test('an Undo whose write fails says so, and is offered again', async ({ app, phone }) => {
  await app.open(term());
  const before = await app.stored();
  await deleteChild(app, 'Nimal');
  await phone.hold('writes');
  await app.tap('Undo');
  await expect(app.button('Undo')).toBeDisabled();
  await phone.fail('writes');
  await app.sees(/^Not saved/);
  await phone.mend('writes');
  await app.tap('Undo');
  await expect(app.button('Edit Nimal')).toBeVisible();
  expect(await app.stored()).toEqual(before);
});

test('a restore says which marks and ticks it loses, and offers a backup first', async ({
  app,
  page,
}) => {
  await app.open(term().marks('Term 1', { Maths: 70, Art: 60 }).give('Term 1/Kite'));
  const { settings, ...records } = await app.stored();
  await app.tab('Settings').click();
  await app.pickBackup(backupOf(term()));
  await app.sees('Backup of 2 Mar 2026, 14:30: 1 child, 1 challenge.');
  await app.sees('2 marks on this phone are not in the backup, and will be lost.');
  await app.sees('1 Given tick on this phone is not in the backup, and will be lost.');

  const download = page.waitForEvent('download');
  await app.confirm('Save a backup first');
  const saved = readFileSync(await (await download).path(), 'utf8');
  expect(JSON.parse(saved)).toMatchObject(records);
  await app.confirm('Replace all data');
  await app.sees('Backup restored');
  expect((await app.stored()).markEntries).toEqual([]);
  await app.tap('Undo');
  await app.sees('Restore undone');
  expect(await app.stored()).toMatchObject({ settings, ...records });

  await app.pickBackup(saved);
  await expect(app.sheet).toContainText('Restore this backup?');
  await expect(app.sheet).not.toContainText(/will be lost|Save a backup first/);
});
