import { writeBackup } from '#/application/formats/backup';
import { CHORES, classPaperBetweenTerms, member, weeklyPapers } from '../support/boardFamilies';
import { expect, test } from './app';
import { openOnItsDay } from './familyDay';
import { figuresOf } from './figures';

const backedUp = (family) => family.do({ type: 'backup/record' });
const pocketMoney = () => weeklyPapers([90, 90, 90, 90, 90], { goal: 80, rewards: ['Rs. 200'] });

test('what needs doing is in view on a small phone, and each line leads to its job', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const family = pocketMoney().later(60).child('Kavi');
  family.challenge('Jobs', { ...CHORES, subjects: { Sweep: 7 } }).marks('Jobs', { Sweep: 1 });
  await openOnItsDay(app, family.later(1).premium(false));
  const count = app.button('Count Kavi’s chores, Last counted yesterday');
  const finish = app.button('Finish “Practice 5”, Nimal · left open since 29 Apr');
  for (const line of [count, app.button('5 rewards to give, Rs. 200 ×5'), app.row('Save a backup')])
    await expect(line).toBeInViewport({ ratio: 1 });
  await expect(finish).toHaveCount(0);

  await count.click();
  await app.tap('+1 for Sweep');
  await app.tap('Save');
  await expect(app.heading('Jobs')).toBeVisible();
  await app.tap('Back');
  await expect(finish).toBeInViewport({ ratio: 1 });
  await expect(app.row('Count Kavi’s chores')).toHaveCount(0);
  await finish.click();
  await expect(app.button('Mark as finished')).toBeInViewport();
});

test('rewards are grouped by child and prize, and given one at a time or all at once', async ({
  app,
  page,
}) => {
  const family = pocketMoney().child('Kavi');
  await openOnItsDay(app, family.result('Quiz', 100, { rewards: ['Kite'] }));
  const given = async () => (await app.stored()).rewards.filter(({ givenAt }) => givenAt).length;
  await app.tap('6 rewards to give, Rs. 200 ×5, Kite');
  await expect(app.heading('Rewards to give')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/Nimal.*Rs\. 200 ×5.*Kavi.*Kite/);

  await app.tap('Mark Rs. 200 as given');
  await app.sees('1 of 5 given');
  expect(await given()).toBe(1);
  await app.tap('Mark all 5 of Rs. 200 as given');
  await app.sees('5 of 5 given');
  expect(await given()).toBe(5);
  await app.tap('Back');
  await expect(app.button('1 reward to give, Kite')).toBeVisible();
});

test('the backup line can be put off for a month, and goes with a backup', async ({
  app,
  page,
}) => {
  const family = member().result('Term 1', 60).later(330);
  await openOnItsDay(app, family);
  const line = app.button('Save a backup, 1 result is only on this phone');
  const nothingToDo = app.button('New challenge');
  await line.click();
  await app.sees(/If this phone is lost/);
  await app.confirm('Remind me in a month');
  await expect(nothingToDo).toBeVisible();

  for (const [days, shown] of [
    [29, nothingToDo],
    [1, line],
  ]) {
    await page.clock.setSystemTime(family.later(days).now);
    await page.reload();
    await expect(shown).toBeVisible();
  }
  await line.click();
  const download = page.waitForEvent('download');
  await app.confirm('Save backup');
  expect((await download).suggestedFilename()).toMatch(/\.json$/);
  await expect(nothingToDo).toBeVisible();
});

test('a restored file counts as a backup of its date', async ({ app }) => {
  const { state, now } = member().result('Term 1', 60);
  await app.open();
  await app.pickBackup(writeBackup(state.records, new Date(now)).text);
  await app.confirm('Replace all data');
  await expect(app.button('Edit Nimal')).toBeVisible();
  await expect(app.row('Save a backup')).toHaveCount(0);
  await app.tab('Settings').click();
  await app.sees(/^Last backup made 2 Mar 2026, 14:30/);
});

test('the closest reward waits for a first mark, as an empty bar is close to nothing', async ({
  app,
}) => {
  const options = { goal: 150, subjects: { Maths: 100, Art: 100 }, rewards: ['Kite'] };
  await openOnItsDay(app, member().challenge('Term 1', options));
  await expect(app.row('Ready for the first marks')).toBeVisible();
  await expect(app.text('Closest to a reward')).toHaveCount(0);
  await app.row('Ready for the first marks').click();
  await app.typeMarks({ Maths: 70 });
  await app.tap('Save');
  await expect(app.heading('Term 1')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('Closest to a reward')).toContainText(/Nimal needs 80 more points.*Kite/);
});

test('a child’s card shows their latest result, which opens History', async ({ app, page }) => {
  await openOnItsDay(app, backedUp(classPaperBetweenTerms()).child('Kavi'));
  await expect(figuresOf(app.button('Kavi’s history'))).toContainText('No result yet');
  await expect(figuresOf(app.button('Nimal’s history'))).toContainText('Latest 72%▲12');
  await expect(page.getByRole('img', { name: 'Latest 72%, up 12' })).toBeVisible();
  await app.tap('Nimal’s history');
  await expect(app.heading('Nimal’s history')).toBeVisible();
});
