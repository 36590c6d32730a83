import { term } from '../support/family';
import { expect, test } from './app';

const order = async (app) => (await app.stored()).subjects.map((subject) => subject.name);

async function openEditor(app, family) {
  await app.open(family);
  await app.openChallenge('Term 1');
  await app.tap('Edit challenge');
}

for (const [where, overshoot] of [
  ['past', 10],
  ['exactly on', 0],
]) {
  test(`subjects reorder without dragging, and by a drop ${where} the new place`, async ({
    app,
    page,
  }) => {
    await openEditor(app, term());
    const box = (name) => app.button(`Move ${name}`).boundingBox();
    const [from, to] = [await box('Maths'), await box('Science')];
    await page.mouse.move(from.x + 20, from.y + 20);
    await page.mouse.down();
    // The row lifts once the handle has been held.
    await expect.poll(async () => (await box('Maths')).x).toBeLessThan(from.x - 2);
    // The drag is measured from the first move that is long enough to count as one.
    await page.mouse.move(from.x + 20, from.y + 30);
    await page.mouse.move(to.x + 20, to.y + 30 + overshoot, { steps: 16 });
    await expect.poll(async () => (await box('Science')).y).toBeLessThan(to.y - 50);
    await page.mouse.up();
    await expect(app.field('Subject 3 name')).toHaveValue('Maths');
    await expect
      .poll(async () => [(await box('English')).y, (await box('Maths')).y])
      .toEqual([from.y, to.y]);
    await app.tap('Move Science');
    await app.confirm('Move up');
    await app.tap('Save');
    await expect.poll(() => order(app)).toEqual(['Science', 'English', 'Maths']);
  });
}

test('editing asks before it removes a mark or locks a reward', async ({ app }) => {
  await openEditor(app, term().marks('Term 1', { Maths: 40, English: 75 }));
  await app.field('Max mark for Maths').fill('30');
  await app.tap('Save');
  await app.sees('This can’t be below the 40 already entered.');
  await app.tap('Remove Maths');
  await app.sees(/its mark and 80 points are removed/);
  await app.confirm('Remove');
  await app.tap('Save');
  await app.confirm('Save and lock');
  await app.sees('Locked');
  expect(await order(app)).toEqual(['English', 'Science']);
});

test('a restored draft opens in the editor, where it can be deleted', async ({ app }) => {
  const family = term();
  family.state.records.challenges[0].status = 'draft';
  await app.open(family);
  await app.tab('Challenges').click();
  await app.row('Term 1, Draft').click();
  await expect(app.field('Title')).toHaveValue('Term 1');
  await app.tap('Delete');
  await app.confirm('Delete');
  await app.sees('No active challenge');
});
