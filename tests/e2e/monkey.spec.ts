import { writeBackup } from '#/application/formats/backup';
import { showcase } from '../support/family';
import { createChance } from './chance';
import { expect, test } from './cheapPhone';
import { readWording, watchInvariants } from './invariants';
import { createMoves } from './monkeyMoves';
import { installFaults } from './monkeyPage';

const SEED = Number(process.env.MONKEY_SEED ?? 12);
const STEPS = Number(process.env.MONKEY_STEPS ?? 300);

/** Timing varies a run's path, so only a run of this length is sure to get everywhere. */
const LONG_RUN = 3000;

const titled =
  (key) =>
  ({ title = '', t }) =>
    readWording(title, t, key);
const holding =
  (key) =>
  ({ names, t }) =>
    names.includes(t(key));

/** The first that fits names the screen. */
const SCREENS = {
  'Child View': holding('childView.exit'),
  'Child form': holding('child.name'),
  Editor: holding('editor.goalPoint'),
  Detail: holding('detail.more'),
  'Edit rewards': titled('rewards.edit'),
  'Rewards to give': titled('giving.title'),
  'Enter marks': ({ fields }) => fields.length > 0,
  Family: titled('tabs.Family'),
  Challenges: titled('tabs.Challenges'),
  Leaderboards: titled('tabs.Leaderboards'),
  Settings: titled('tabs.Settings'),
  Premium: titled('premium.title'),
  'Report card': holding('history.earlier'),
  History: titled('family.history'),
};

const mustOutlastAKill = (seen) =>
  seen.inChildView ||
  (['Editor', 'Enter marks'].includes(seen.screen) && holding('leave.discard')(seen));

const MUST_COVER = [
  ...Object.keys(SCREENS),
  'double tap',
  'type',
  'drag',
  'back',
  'kill',
  'kill, losing writes',
  'fail writes',
  'finish a write',
  'leave Child View',
  'back after a kill',
  'toast checked',
  'tick checked',
  'field checked',
];

/** Whether the grown-up question is showing with its right answer typed. */
function isAnswered({ sheetText = '', controls }) {
  const [, a, b] = /(\d+) × (\d+)/.exec(sheetText) ?? [];
  return controls.some(({ value }) => value === String(a * b));
}

test.use({ acceptDownloads: false });

test('a monkey on a cheap phone meets no crash, loses nothing, and never slips past the gate', async ({
  app,
  page,
  phone,
}) => {
  test.setTimeout(STEPS * 1000);
  const chance = createChance(SEED);
  const movesOn = createMoves(page, phone, chance);
  const counts = new Map();
  const count = (name) => counts.set(name, (counts.get(name) ?? 0) + 1);
  const trail = [];
  let pageError, last, arrivedAt, answered, openedUnwritable;

  // A fourth result, so that the report card has an earlier one to step to.
  const family = showcase().newPaper('Year-end test', { Maths: 40, English: 68, Science: 23 });
  const look = watchInvariants(page, family.state.records);
  const { name, text } = writeBackup(family.state.records, new Date(family.now));
  let chooser;
  page.on('filechooser', (opened) => (chooser = opened));
  page.on('load', () => (chooser = undefined));
  page.on('pageerror', (error) => (pageError = error));
  await page.addInitScript(installFaults);
  await app.open(family);

  async function pickFile() {
    const buffer = Buffer.from(chance.oneIn(5) ? text.slice(0, -9) : text);
    await chooser.setFiles({ name, mimeType: 'application/json', buffer });
    chooser = undefined;
  }

  function checkArrival(screen, seen) {
    if (last.move === 'kill' && mustOutlastAKill(last)) {
      expect([screen, seen.fields], 'after a kill').toEqual([last.screen, last.fields]);
      count('back after a kill');
    }
    if (last.screen !== 'Child View' || screen === 'Child View') return;
    // The view opens even when nothing can be written, and the next launch then knows nothing of it.
    const neverStored =
      openedUnwritable &&
      seen.isNewLaunch &&
      last.move !== 'kill' &&
      !last.stored.settings.childViewChildId;
    expect(answered || neverStored, 'Child View was left by a right answer').toBe(true);
    count(answered ? 'leave Child View' : 'Child View lost with its write');
    answered = false;
  }

  async function step() {
    if (chooser) await pickFile();
    const seen = await look();
    if (pageError) throw pageError;
    const screen = Object.keys(SCREENS).find((key) => SCREENS[key](seen)) ?? 'other';
    if (last) checkArrival(screen, seen);
    if (screen !== last?.screen) arrivedAt = trail.length;

    const moves = movesOn(screen, seen, trail.length - arrivedAt);
    const move = chance.weighted(moves, ({ weight }) => weight);
    answered ||= move.name === 'answer rightly' || isAnswered(seen);
    if (screen !== 'Child View')
      openedUnwritable =
        move.name === 'fail writes' ||
        (await page.evaluate(() => sessionStorage.writes === 'fail'));
    last = { ...seen, screen, move: move.name };
    [screen, move.name, ...seen.checked.map((kind) => `${kind} checked`)].forEach(count);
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
  const expected =
    STEPS >= LONG_RUN ? MUST_COVER : ['tap', 'double tap', 'slow writes', 'document checked'];
  expect(expected.filter((name) => !counts.has(name))).toEqual([]);
});
