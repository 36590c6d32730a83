// Makes the README's strip of screenshots from the web build.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { appOn } from '../tests/e2e/app';
import { tour } from '../tests/e2e/tour';
import { findBrowser } from './browser';
import { exportProject } from './expo';
import { serve } from './serve';

const SCREENS = ['family', 'marks', 'reached', 'child-view', 'subject-boards'];
const NAMES = { first: 'Nimal', second: 'Sanduni', reward: 'New bicycle' };
const viewport = { width: 390, height: 844 };
const GAP = 16;

async function main() {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  const page = await browser.newPage({ baseURL: await serve(exportProject('web')), viewport });
  const shots = [];
  await tour(appOn(page), 'en', NAMES, async (screen) => {
    if (!SCREENS.includes(screen)) return;
    // Child View's alert is its celebration. Any other is a toast from an earlier stop.
    if (screen !== 'child-view') await page.getByRole('alert').waitFor({ state: 'hidden' });
    await page.waitForTimeout(1100);
    shots.push({
      input: await page.screenshot(),
      top: 0,
      left: shots.length * (viewport.width + GAP),
    });
  });
  await browser.close();

  const width = shots.length * (viewport.width + GAP) - GAP;
  await sharp({ create: { width, height: viewport.height, channels: 4, background: '#0000' } })
    .composite(shots)
    .webp({ quality: 88 })
    .toFile('docs/screens.webp');
}

main();
