import { translatorFor } from '#/i18n/translator';
import { showcase } from '../support/family';
import { appOn } from './app';
import { createChance } from './chance';
import { expect, test } from './cheapPhone';
import { watchInvariants } from './invariants';
import { walkSteps } from './walkSteps';

const SEED = Number(process.env.WALK_SEED ?? 9);
const STEPS = Number(process.env.WALK_STEPS ?? 14);
const KILL_EVERY = 4;

const OFTEN = { intervals: [20, 50, 100], timeout: 15_000 };
const SELECTED = '[aria-selected=true], [aria-pressed=true], [aria-checked=true]';
const TABS = '[role=tab]:not([role=main] *)';
const BOARDS = '[role=main] [role=tab]';
const CHIPS = '[role=main] :is([aria-pressed], [role=radio])';
const CHOICES_BY_TAB = {
  Family: [],
  Challenges: [CHIPS],
  Leaderboards: [BOARDS, CHIPS],
  Settings: [],
};

// The page is tall enough for every row of a list to be drawn.
test.use({ viewport: { width: 390, height: 2400 }, contextOptions: { reducedMotion: 'reduce' } });

/** All that is seen or spoken on screen, but for a passing toast. */
const readScreen = ({ page }, undoLabel) =>
  page.evaluate((undo) => {
    const spoken = [
      'aria-label',
      'aria-valuenow',
      'aria-valuetext',
      'aria-selected',
      'aria-pressed',
      'aria-checked',
      'aria-disabled',
    ];
    return [...document.querySelectorAll('#root *')]
      .filter(
        (node) => node.checkVisibility() && !node.closest(`[role=alert], [aria-label="${undo}"]`),
      )
      .flatMap((node) => [
        ...spoken.map((name) => node.getAttribute(name)),
        ...[...node.childNodes].map((child) => child.nodeValue),
      ])
      .filter(Boolean);
  }, undoLabel);

const namesOf = ({ page }, selector) =>
  page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));

/** Presses tabs and chips without Playwright's waits, which would take most of the walk's time. */
const select = ({ page }, names) =>
  page.waitForFunction(
    ({ names, choices, selected }) => {
      const shown = (selector) =>
        [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
      const choiceNamed = (name) => shown(choices).find((node) => node.ariaLabel === name);
      const next = names.find((name) => choiceNamed(name)?.matches(selected) === false);
      if (next) return void choiceNamed(next).click();
      return shown('[role=main]').length > 0 && names.every(choiceNamed);
    },
    { names, choices: [TABS, BOARDS, CHIPS].join(), selected: SELECTED },
  );

test('after every slow change, each tab, board and chip shows what a fresh load shows', async ({
  app,
  page,
  phone,
  browser,
}) => {
  test.setTimeout(STEPS * 20_000);
  const chance = createChance(SEED);
  const look = watchInvariants(page, showcase().state.records);
  const fresh = appOn(await browser.newPage());
  const translator = async () => translatorFor((await app.stored()).settings.language).t;

  const expectSameScreens = (t) =>
    expect(async () => {
      const [shown, expected] = await Promise.all(
        [app, fresh].map((each) => readScreen(each, t('common.undo'))),
      );
      expect(shown).toEqual(expected);
    }).toPass(OFTEN);

  async function compareWithFreshLoad() {
    const t = await translator();
    await fresh.open(await app.storedText());

    /** Looks before it presses anything further, as a press would redraw a stale screen. */
    async function visit(name, [choices, ...inner]) {
      await select(app, [name]);
      await select(fresh, await namesOf(app, SELECTED));
      await expectSameScreens(t);
      if (!choices) return;
      for (const choice of chance.shuffle(await namesOf(app, choices))) await visit(choice, inner);
    }

    for (const [tab, choices] of chance.shuffle(Object.entries(CHOICES_BY_TAB)))
      await visit(t(`tabs.${tab}`), choices);
  }

  /** Makes a change up to its write, which is held. Of a question it takes any choice but Cancel. */
  async function begin(change) {
    await phone.hold('writes');
    await change();
    await expect(async () => {
      const choices = (await app.sheet.getByRole('button').all()).slice(0, -1);
      if (choices.length > 0 && !(await phone.isBusy()))
        await chance.pick(choices).click({ timeout: 2000 });
      expect(await phone.isBusy()).toBe(true);
    }).toPass(OFTEN);
    return look();
  }

  /** Lets the held write end under a child's History, whose chart and report card must follow. */
  async function finishUnderHistory(childId) {
    async function openHistory(on) {
      const [t, { children }] = [await translator(), await app.stored()];
      const child = children.find(({ id }) => id === childId);
      await select(on, [t('tabs.Family')]);
      if (child) await on.tap(t('family.history', { name: child.name }));
    }
    await returnToTabs();
    await openHistory(app);
    await phone.mend('writes');
    await fresh.open(await app.storedText());
    await openHistory(fresh);
    await expectSameScreens(await translator());
  }

  async function returnToTabs() {
    const { t, inChildView } = await look();
    if (inChildView) {
      await phone.kill();
      expect(await look()).toMatchObject({ inChildView });
      await app.tap(t('childView.exit'));
      await app.field(t('gate.answer')).fill(String((await app.question()).product));
      await app.tap(t('gate.check'));
      await expect.poll(app.storedText).not.toContain('childViewChildId');
    }
    const back = app.button(t('common.back'));
    await expect(async () => {
      if (await back.isVisible()) await back.click({ timeout: 2000 });
      expect(await namesOf(app, TABS)).toHaveLength(4);
    }).toPass(OFTEN);
  }

  async function loseToAKill(change) {
    const before = await phone.storage();
    await begin(change);
    await phone.kill();
    await phone.mend('writes');
    await returnToTabs();
    expect(await phone.storage()).toEqual(before);
    // Only a tab that is already mounted can go stale.
    for (const tab of await namesOf(app, TABS)) await select(app, [tab]);
  }

  await page.addInitScript(() => (window.open = () => null));
  await app.open(showcase().do({ type: 'language/choose', language: 'en' }));
  await compareWithFreshLoad();

  const made = new Map();
  for (let step = 1; step <= STEPS; step += 1) {
    const before = await app.stored();
    const changes = Object.entries(walkSteps(app, before, chance, step));
    const timesMade = ([name]) => made.get(name) ?? 0;
    const [[name, change]] = chance
      .shuffle(changes.filter(([, possible]) => possible))
      .sort((a, b) => timesMade(a) - timesMade(b));
    made.set(name, timesMade([name]) + 1);

    await test.step(`seed ${SEED}, step ${step}: ${name}`, async () => {
      if (step % KILL_EVERY === 0) await loseToAKill(change);
      await begin(change);
      if (name === 'open a child’s view') {
        // The view shows once its small note is stored.
        await phone.finishOne();
        await expect.poll(async () => (await look()).inChildView).toBe(true);
      }
      const { names, t, inChildView } = await look();
      const canMoveOn = !inChildView && !names.includes(t('common.saving'));
      if (canMoveOn && before.children[0])
        await finishUnderHistory(chance.pick(before.children).id);
      else await phone.mend('writes');
      await returnToTabs();
      expect(await app.stored()).not.toEqual(before);
      await compareWithFreshLoad();
    });
    if (step === STEPS) expect(changes.filter((entry) => timesMade(entry) === 0)).toEqual([]);
  }
  await fresh.page.close();
});
