import { translatorFor } from '#/i18n/translator';
import { day, member, on, paper, terms } from '../support/boardFamilies';
import { expect, test } from './app';

test.describe('at 320 px', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  /** The most lines that any of these texts takes, and the furthest that any passes its box. */
  const fitOf = (texts) =>
    texts.evaluateAll(async (nodes) => {
      await document.fonts.ready;
      const lines = (node) =>
        Math.round(node.offsetHeight / parseFloat(getComputedStyle(node).lineHeight));
      return [
        Math.max(...nodes.map(lines)),
        Math.max(...nodes.map((node) => node.scrollWidth - node.clientWidth)),
      ];
    });

  test('long names stay whole on cards and boards', async ({ app }) => {
    const names = ['Wickramasinghe', 'මුදියන්සේලාගේ', 'பாலசுப்பிரமணியம்'];
    const family = member('Kavi');
    for (const name of names)
      paper(family.child(name).result(`${name} 1`, 0).result(`${name} 2`, 100), name, {
        Maths: 100,
      });
    await app.open(family);
    for (const tab of ['Challenges', 'Leaderboards', 'Family board', 'Subject boards']) {
      await app.tab(tab).click();
      await expect(app.tab(tab)).toHaveAttribute('aria-selected', 'true');
      for (const name of names) await expect.poll(() => fitOf(app.text(name))).toEqual([1, 0]);
    }
  });

  test('a subject with a short name is laid out like one with a long name', async ({ app }) => {
    await app.open(terms({ Art: [50, 60], Buddhism: [50, 60] }));
    await app.tab('Leaderboards').click();
    await app.tab('Subject boards').click();
    const height = async (name) => (await app.row(`Nimal, ${name}`).boundingBox()).height;
    expect(await height('Art')).toBe(await height('Buddhism'));
  });

  for (const language of ['si', 'ta']) {
    test(`chips take one row, and the chart is legible from end to end, in ${language}`, async ({
      app,
      page,
    }) => {
      const { t } = translatorFor(language);
      // September and October have the longest names.
      const family = on(member(), day(2026, 9))
        .result('A', 60)
        .result('B', 50, { category: 'chores' });
      await app.open(family.later(30).result('C', 75).do({ type: 'language/choose', language }));
      await app.tab(t('tabs.Leaderboards')).click();
      const top = async (key) => (await app.button(t(key)).boundingBox()).y;
      expect.soft(await top('category.chores')).toBe(await top('boards.all'));

      await app.tab(t('tabs.Family')).click();
      await app.tap(t('family.history', { name: 'Nimal' }));
      const dates = app.text(/2026/);
      const [first, last] = [await dates.first().boundingBox(), await dates.nth(1).boundingBox()];
      expect.soft([first.x, last.x + last.width, last.y]).toEqual([40, 280, first.y]);
      const sizes = await page
        .getByRole('main')
        .getByText(/\d/)
        .evaluateAll((nodes) => nodes.map((node) => parseFloat(getComputedStyle(node).fontSize)));
      expect(Math.min(...sizes)).toBeGreaterThanOrEqual(12);
    });
  }
});
