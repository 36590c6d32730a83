import { writeBackup } from '#/application/formats/backup';
import { readDocument, writeDocument } from '#/application/formats/document';
import { translatorFor } from '#/i18n/translator';
import { DOCUMENT_KEY } from '#/services/storage/store';
import { showcase } from '../support/family';
import { expect, test } from './app';
import { createChance } from './chance';
import { createMoves, isWordedAs } from './monkeyMoves';
import { installFaults, survey } from './monkeyPage';

const SEED = Number(process.env.MONKEY_SEED ?? 12);
const STEPS = Number(process.env.MONKEY_STEPS ?? 300);

/** Timing varies a run's path, so only a run of this length is sure to get everywhere. */
const LONG_RUN = 3000;

const titled =
  (key) =>
  ({ title }, t) =>
    title === t(key);
const holding =
  (key) =>
  ({ names }, t) =>
    names.includes(t(key));

/** The first that fits names the screen. */
const SCREENS = {
  'Child View': holding('childView.exit'),
  'Child form': holding('child.name'),
  Editor: holding('editor.goalPoint'),
  Detail: holding('detail.repeat'),
  'Edit rewards': titled('rewards.edit'),
  'Enter marks': holding('common.save'),
  Family: titled('tabs.Family'),
  Challenges: titled('tabs.Challenges'),
  Leaderboards: titled('tabs.Leaderboards'),
  Settings: titled('tabs.Settings'),
  Premium: titled('premium.title'),
  History: ({ title = '' }, t) => isWordedAs(title, t, 'family.history'),
};

const MUST_COVER = [
  ...Object.keys(SCREENS),
  'double tap',
  'type',
  'drag',
  'back',
  'reload',
  'fail writes',
  'leave Child View',
];

test.use({ acceptDownloads: false });

/** Reading repairs some faults, so a sound document must also read back as it was written. */
function expectSoundDocument(text) {
  const read = readDocument(text);
  expect(read.error, 'the stored document’s fault').toBeUndefined();
  expect(JSON.parse(writeDocument(read.value))).toEqual(JSON.parse(text));
}

test('a monkey meets no crash, and never spoils the stored document', async ({ app, page }) => {
  test.setTimeout(STEPS * 1000);
  const chance = createChance(SEED);
  const movesOn = createMoves(page, chance);
  const counts = new Map();
  const count = (name) => counts.set(name, (counts.get(name) ?? 0) + 1);
  const trail = [];
  let pageError, lastScreen, arrivedAt;

  const family = showcase();
  const { name, text } = writeBackup(family.state.records, new Date(family.now));
  let chooser;
  page.on('filechooser', (opened) => (chooser = opened));
  page.on('pageerror', (error) => (pageError = error));
  await page.addInitScript(installFaults);
  await app.open(family);

  async function pickFile() {
    const buffer = Buffer.from(chance.oneIn(5) ? text.slice(0, -9) : text);
    await chooser.setFiles({ name, mimeType: 'application/json', buffer });
    chooser = undefined;
  }

  async function step() {
    if (chooser) await pickFile();
    const seen = await page.evaluate(survey, DOCUMENT_KEY);
    const { t } = translatorFor(seen.language);
    if (pageError) throw pageError;
    if (seen.title === t('crash.title')) throw new Error('The crash screen is showing');
    if (seen.controls.length === 0) throw new Error('Nothing on screen can be used');
    if (seen.stored !== undefined) {
      expectSoundDocument(seen.stored);
      count('documents checked');
    }

    const screen = Object.keys(SCREENS).find((key) => SCREENS[key](seen, t)) ?? 'other';
    if (lastScreen === 'Child View' && screen === 'Family') count('leave Child View');
    if (screen !== lastScreen) arrivedAt = trail.length;
    lastScreen = screen;
    const moves = movesOn(screen, seen, t, trail.length - arrivedAt);
    const move = chance.weighted(moves, ({ weight }) => weight);
    [screen, move.name].forEach(count);
    trail.push(`${trail.length + 1}. ${screen}: ${move.name} ${(await move.make()) ?? ''}`);
  }

  try {
    while (trail.length < STEPS) await step();
  } catch (error) {
    console.log(trail.slice(-30).join('\n'));
    throw error;
  } finally {
    const reached = Object.keys(SCREENS).filter((screen) => counts.has(screen));
    const tally = [...counts]
      .sort()
      .map((entry) => entry.join(' '))
      .join(', ');
    console.log(
      `Seed ${SEED}, ${trail.length} steps, ${reached.length} of ${Object.keys(SCREENS).length} screens: ${tally}`,
    );
  }
  const expected = STEPS >= LONG_RUN ? MUST_COVER : ['tap', 'double tap', 'documents checked'];
  expect(expected.filter((name) => !counts.has(name))).toEqual([]);
});
