import axe from 'axe-core';
import { Family } from '../support/family';
import { expect, test } from './app';
import { findMisfits } from './misfits';
import { tour } from './tour';

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  // axe takes a lone Sinhala or Tamil word for an icon's ligature. This has it compare all text.
  checks: { 'label-content-name-mismatch': { options: { pixelThreshold: Infinity } } },
};

const LONG_NAMES = {
  first: 'கார்த்திகேயன் பாலசுப்பிரமணியம்',
  second: 'මුදියන්සේලාගේ Wickramasinghe',
  reward: 'மிருகக்காட்சிச்சாலை',
};

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' }, viewport: { width: 320, height: 568 } });

  for (const language of ['en', 'si', 'ta']) {
    for (const textSize of [16, 32]) {
      test(`every screen and sheet is usable at 320 × 568 in ${language} with ${textSize} px text`, async ({
        app,
        page,
        context,
      }) => {
        test.slow();
        await page.addInitScript(axe.source);
        const devtools = await context.newCDPSession(page);
        await devtools.send('Page.enable');
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: textSize } });
        const check = expect.configure({ soft: true });

        await tour(app, language, LONG_NAMES, async (screen, mainAction) => {
          // A long name takes a few frames to shrink into its box.
          await check.poll(() => page.evaluate(findMisfits), screen).toEqual([]);
          await check(mainAction, screen).toBeInViewport({ ratio: 0.99 });
          if (process.env.TOUR_PICTURES)
            await page.screenshot({
              path: `${process.env.TOUR_PICTURES}/${language}-${textSize}-${screen}.png`,
            });
          const violations = await page.evaluate(
            async (options) =>
              (await window.axe.run(options)).violations.map(
                ({ id, nodes }) => `${id}: ${nodes[0].html}`,
              ),
            AXE_OPTIONS,
          );
          check(violations, screen).toEqual([]);
          if (screen === 'editor')
            await expect(page.getByRole('textbox').first()).toHaveCSS('font-size', `${textSize}px`);
        });
      });
    }
  }

  test('a reached goal is told in words, and no confetti ever falls', async ({ app, page }) => {
    await app.open(new Family().child('Nimal').challenge('Term 1').marks('Term 1', { Maths: 100 }));
    await page.evaluate(() => {
      window.confettiFell = false;
      new MutationObserver(() => {
        window.confettiFell ||= document.querySelector('[data-testid=confetti]') !== null;
      }).observe(document.body, { subtree: true, childList: true });
    });
    await app.tap('Open Nimal’s view');
    await expect(page.getByRole('alert')).toContainText(/You did it!.*Term 1/);
    await expect.poll(async () => (await app.stored()).challenges[0].confettiShown).toBe(true);
    expect(await page.evaluate(() => window.confettiFell)).toBe(false);
  });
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
    '60 of 80 points, 75% of goal',
  );
  await reach(app.button('Save'), ENTER);
  await reach(app.button('Mark as finished'), ENTER);
  await reach(app.button('Finish'), ENTER);
  await app.sees(/· Finished$/);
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
