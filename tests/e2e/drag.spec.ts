import { subjectsNamed, term } from '../support/family';
import { expect, test } from './app';
import { openEditor, storedOrder } from './editor';
import { centreOf } from './taps';

const frames = (page, count) =>
  page.evaluate(async (left) => {
    while (left-- > 0) await new Promise(requestAnimationFrame);
  }, count);

/** Takes a subject's handle this far down, and keeps hold of it. */
async function drag(app, name, distance) {
  const { x, y } = await centreOf(app.button(`Move ${name}`));
  await app.page.mouse.move(x, y);
  await app.page.mouse.down();
  await app.page.mouse.move(x, y + distance, { steps: 8 });
}

/** Lets go, and presses a button in the next frame, however busy the machine is. */
async function dropAndPress(app, name) {
  await app.button(name).evaluate((button) => {
    const press = () => requestAnimationFrame(() => button.click());
    addEventListener('pointerup', press, { once: true });
  });
  await app.page.mouse.up();
}

test('a drop counts at once, before a removal or a Save that follows it', async ({ app }) => {
  await openEditor(app, term());
  await drag(app, 'Science', -56);
  await dropAndPress(app, 'Remove Maths');
  await expect(app.field('Subject 1 name')).toHaveValue('Science');
  await expect(app.field('Subject 2 name')).toHaveValue('English');
  await expect(app.sheet).toHaveCount(0);

  await app.tap('Add ICT');
  await drag(app, 'ICT', -300);
  await dropAndPress(app, 'Save');
  await expect.poll(() => storedOrder(app)).toEqual(['ICT', 'Science', 'English']);
});

test('a press of any length on the handle offers Move up and Move down', async ({ app }) => {
  await openEditor(app, term());
  for (const [name, delay, move] of [
    ['Science', 0, 'Move up'],
    ['Science', 220, 'Move up'],
    ['Maths', 700, 'Move down'],
  ]) {
    await app.button(`Move ${name}`).click({ delay });
    await app.confirm(move);
  }
  await app.tap('Save');
  await expect.poll(() => storedOrder(app)).toEqual(['Science', 'English', 'Maths']);
});

test('the page scrolls only towards the drag, and only to the end of the list', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openEditor(app, term({ subjects: subjectsNamed(12) }));
  const scroller = await app.button('Move Paper 2').evaluateHandle((handle) => {
    handle.scrollIntoView({ block: 'start' });
    return handle.parentElement.closest('[tabindex]');
  });
  const scrollTop = () => scroller.evaluate((view) => view.scrollTop);
  const viewport = await scroller.boundingBox();

  const underHeader = await scrollTop();
  await drag(app, 'Paper 2', 32);
  await frames(page, 10);
  await page.mouse.up();
  await expect(app.field('Subject 3 name')).toHaveValue('Paper 2');
  expect(await scrollTop()).toBe(underHeader);

  for (const [distance, end, edge] of [
    [viewport.height - 60, app.field('Subject 12 name'), viewport.y + viewport.height],
    [-viewport.height, app.field('Subject 1 name'), viewport.y],
  ]) {
    await expect(end).not.toBeInViewport();
    await drag(app, 'Paper 2', distance);
    await expect(end).toBeInViewport({ ratio: 1 });
    await frames(page, 20);
    const { y, height } = await end.boundingBox();
    expect(Math.abs(y + height / 2 - edge)).toBeLessThan(height);
    await page.mouse.up();
    await expect(end).toHaveValue('Paper 2');
  }
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a handle drags its row, and the rest of the row scrolls the page', async ({
    app,
    page,
  }) => {
    await openEditor(app, term({ subjects: subjectsNamed(6) }));
    const session = await page.context().newCDPSession(page);
    async function swipeUp(control) {
      const { x, y } = await centreOf(control);
      const touch = (type, touchPoints) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints });
      await touch('touchStart', [{ x, y }]);
      for (let moved = 20; moved <= 120; moved += 20)
        await touch('touchMove', [{ x, y: y - moved }]);
      await touch('touchEnd', []);
    }
    const titleTop = async () => (await app.field('Title').boundingBox()).y;
    const start = await titleTop();
    await swipeUp(app.button('Move Paper 3'));
    await expect(app.field('Subject 1 name')).toHaveValue('Paper 3');
    expect(await titleTop()).toBe(start);
    await swipeUp(app.button('Remove Paper 4'));
    await expect.poll(titleTop).toBeLessThan(start);
    await expect(app.field('Subject 4 name')).toHaveValue('Paper 4');
  });
});
