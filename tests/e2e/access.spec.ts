import axe from 'axe-core';
import { Family } from '../support/family';
import { expect, test } from './app';
import { tour } from './tour';

/** Texts that leave the screen's width or are cut off by their own box, and controls under 44 px. */
function findMisfits() {
  const shown = [...document.querySelectorAll('body *')].filter((node) => node.checkVisibility());
  // Word by word, as the space at the end of a wrapped line hangs outside its box.
  const sticksOut = (text, { 0: word, index }) => {
    const range = document.createRange();
    range.setStart(text, index);
    range.setEnd(text, index + word.length);
    const ink = range.getBoundingClientRect();
    const box = text.parentElement.parentElement.getBoundingClientRect();
    return ink.left < Math.max(box.left, 0) - 1 || ink.right > Math.min(box.right, innerWidth) + 1;
  };
  const clipped = shown
    .filter((node) => node.tagName !== 'NOSCRIPT')
    .flatMap((node) => [...node.childNodes].filter((child) => child.nodeType === Node.TEXT_NODE))
    .filter((text) => [...text.data.matchAll(/\S+/g)].some((word) => sticksOut(text, word)))
    .map((text) => text.parentElement);
  const controls = shown.filter(
    (node) => node.matches('button, input, [role=tab], [role=radio]') && node.type !== 'file',
  );
  const small = controls.filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44);
  return [...clipped, ...small].map((node) => node.getAttribute('aria-label') ?? node.textContent);
}

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('axe finds no violation on any screen or sheet', async ({ app, page }) => {
    await page.addInitScript(axe.source);
    const found = [];
    await tour(app, 'en', async (screen) => {
      const { violations } = await page.evaluate(() => window.axe.run());
      found.push(
        ...violations.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html.slice(0, 160)}`),
      );
      if (screen === 'child-view') await expect(page.getByTestId('confetti')).toHaveCount(0);
    });
    expect(found).toEqual([]);
  });

  for (const language of ['en', 'si', 'ta']) {
    for (const textSize of [16, 32]) {
      test(`nothing clips at 320 px in ${language} with ${textSize} px text`, async ({
        app,
        page,
        context,
      }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        const devtools = await context.newCDPSession(page);
        await devtools.send('Page.enable');
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
        const found = [];
        await tour(app, language, async (screen) => {
          await page.evaluate(() => document.fonts.ready);
          found.push(...(await page.evaluate(findMisfits)).map((text) => `${screen}: ${text}`));
          if (screen === 'editor')
            await expect(page.getByRole('textbox').first()).toHaveCSS('font-size', `${textSize}px`);
        });
        expect(found).toEqual([]);
      });
    }
  }
});

test('the core job works by keyboard alone, with spoken values', async ({ app, page }) => {
  async function reach(control, key) {
    await expect(control).toBeVisible();
    for (
      let presses = 0;
      presses < 60 && !(await control.evaluate((node) => node === document.activeElement));
      presses += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await page.keyboard.type(key);
  }
  const ENTER = '\n';

  await app.open();
  await reach(app.button('Add child'), ENTER);
  await reach(app.field('Name'), 'Nimal');
  await reach(app.radio('Avatar 3'), ENTER);
  await reach(app.button('Save'), ' ');
  await reach(app.tab('Challenges'), ENTER);
  await reach(app.button('New challenge'), ENTER);
  await reach(app.field('Title'), 'Term 1');
  await reach(app.button('Add Maths'), ENTER);
  await reach(app.field('Goal Point'), '80');
  await reach(app.button('Save'), ENTER);
  await reach(app.button('Enter marks'), ENTER);
  await reach(app.field('Mark for Maths'), '60');
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toHaveAttribute(
    'aria-valuetext',
    '60 of 80 points, 75%',
  );
  await reach(app.button('Save'), ENTER);
  await reach(app.button('Mark as finished'), ENTER);
  await reach(app.button('Finish'), ENTER);
  await app.sees(/^Finished on/);
  expect((await app.stored()).children[0].avatarId).toBe('avatar-03');
});

test.describe('on a phone set to Sinhala', () => {
  test.use({ locale: 'si-LK' });

  test('the app follows it until another language is chosen', async ({ app, page }) => {
    await app.open(new Family());
    await expect(page.locator('html')).toHaveAttribute('lang', 'si');
    await page.getByRole('tab').last().click();
    await app.row('භාෂාව').click();
    await app.confirm('தமிழ்');
    await expect(app.tab('குடும்பம்')).toBeVisible();
    await page.reload();
    await expect(app.heading('குடும்பம்')).toBeVisible();
  });
});
