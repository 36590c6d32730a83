const { chromium } = require('@playwright/test');
const { existsSync } = require('node:fs');
const path = require('node:path');

/** The headless shell comes first, as it takes half the CPU time of the whole browser. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** The Chromium to test with: CHROME_PATH, Playwright's own, or one on the PATH. */
function findBrowser() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return [process.env.CHROME_PATH, chromium.executablePath(), ...onPath].find(
    (file) => file && existsSync(file),
  );
}

module.exports = { findBrowser };
