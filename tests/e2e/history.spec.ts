import {
  classPaperBetweenTerms,
  member,
  paper,
  terms,
  weeklyPapers,
} from '../support/boardFamilies';
import { subjectsNamed } from '../support/family';
import { expect, test } from './app';
import { openOnItsDay } from './familyDay';
import { figuresOf } from './figures';
import { findMisfits } from './misfits';
import { centreOf, quickTaps } from './taps';

async function openHistory(app, family) {
  await openOnItsDay(app, family);
  await app.tap('Nimal’s history');
}

const chartOn = (page) => figuresOf(page.getByRole('button', { name: /oldest to newest/ }));
const rowOf = (page, name) => page.getByRole('row', { name: new RegExp(`^${name},`) });
const cellsOf = (page, name) => rowOf(page, name).getByRole('cell');

test('History opens on the newest result’s series, which need not be finished', async ({
  app,
  page,
}) => {
  await openHistory(app, paper(classPaperBetweenTerms(), 'Class paper 2', { Maths: 80 }));
  await expect(app.button('Class paper')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('main')).toContainText('Best95%Latest80%Change−15%');
  await expect(app.button('Class paper 2, 80%, 30 Jun · not finished yet')).toBeVisible();
  await expect(app.button('Class paper 1, 95%, 1 May')).toBeVisible();
  await expect(app.row('Term \\d test')).toHaveCount(0);

  await app.tap('Term test');
  await expect(page.getByRole('main')).toContainText('Best72%Latest72%Change+12%');
  await expect(cellsOf(page, 'Maths')).toHaveText(['60C', '72B', '▲12']);
  await app.tap('All');
  const [scale, dots] = [
    ['100', '75', '50'],
    ['60', '95', '72', '80'],
  ];
  await expect(chartOn(page).getByText(/\d/)).toHaveText([...scale, ...dots]);
});

test('a tap on the chart shows that result, and leads to it', async ({ app, page }) => {
  await openHistory(app, weeklyPapers([70, 94, 79, 61, 88]));
  for (const [mark, by, result] of [
    ['61', 'touch', 'Practice 4, 22 Apr 2026 · 61%'],
    ['94', 'mouse', 'Practice 2, 8 Apr 2026 · 94%'],
  ]) {
    await chartOn(page).click({ trial: true });
    const { x, y, width, height } = await chartOn(page).getByText(mark).boundingBox();
    await quickTaps(page, [{ x: x + width / 2, y: y + height }], by);
    await expect(app.button(result)).toBeInViewport();
  }
  await expect(cellsOf(page, 'Average')).toHaveText(['70', '94', '▲24']);
  await app.tap('Practice 2, 8 Apr 2026 · 94%');
  await expect(app.heading('Practice 2')).toBeVisible();
});

test('History copes with no results and with one', async ({ app, page }) => {
  await app.open(member('None').child('One').result('Only', 64));
  await app.tap('None’s history');
  await app.sees('No results yet');
  await app.tap('Back');
  await app.tap('One’s history');
  await expect(chartOn(page).getByText('64')).toBeVisible();
  await expect(cellsOf(page, 'Maths')).toHaveText(['64C', '']);
  await expect(app.text(/^(Change|All)$/)).toHaveCount(0);
});

test.describe('the report card', () => {
  const threeTerms = (Maths = [81, 72, 63], English = [80, '', 85]) =>
    terms({ Art: [50, null, null], Maths, English });

  test('reads each row to a screen reader with its dates, grades and change', async ({
    app,
    page,
  }) => {
    await openHistory(app, threeTerms());
    await expect(page.getByRole('columnheader')).toHaveText(['1 Apr', '1 May', '31 May']);
    await expect(page.getByRole('rowheader')).toHaveText(['Maths', 'English', 'Art', 'Average']);
    for (const [name, spoken] of Object.entries({
      Maths: '1 Apr 2026: 81% A, 1 May 2026: 72% B, 31 May 2026: 63% C, down 9',
      English: '1 Apr 2026: 80% A, 1 May 2026: No mark, 31 May 2026: 85% A',
      Art: '1 Apr 2026: 50% C, 1 May 2026: Not taken, 31 May 2026: Not taken',
      Average: '1 Apr 2026: 70%, 1 May 2026: 72%, 31 May 2026: 74%, up 2',
    }))
      await expect(rowOf(page, name)).toHaveAccessibleName(`${name}, ${spoken}`);
    await expect(cellsOf(page, 'English')).toHaveText(['80A', '–', '85A', '']);
    await expect(cellsOf(page, 'Maths').last()).toHaveAccessibleName('down 9');
  });

  test('shows the free plan its shape and no value, and opens on subscribing', async ({
    app,
    page,
  }) => {
    const table = page.getByRole('table');
    async function markup(family) {
      await app.open(family.premium(false));
      await app.tap('Nimal’s history');
      await expect(table.getByRole('cell', { name: 'Locked' })).toHaveCount(12);
      return table.innerHTML();
    }
    expect(await markup(threeTerms([10, '', 99], [0, 40, 20]))).toBe(await markup(threeTerms()));

    await app.tap('See Premium');
    await app.sees('Open the report card');
    const benefit = 'Report card, term by term. Free: No. Premium: Yes.';
    await expect(page.getByRole('group', { name: benefit })).toBeVisible();
    await app.tap('Subscribe');
    await expect(cellsOf(page, 'Maths')).toHaveText(['81A', '72B', '63C', '▼9']);
  });

  test('fits 30 subjects at 320 px, from 0 to full marks', async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const family = paper(member(), 'Mock 1', subjectsNamed(30, 0));
    await openHistory(app, paper(family, 'Mock 2', subjectsNamed(30, 100)));
    await expect(page.getByRole('rowheader')).toHaveCount(31);
    await expect(cellsOf(page, 'Paper 30')).toHaveText(['0W', '100A', '▲100']);
    await expect.poll(() => page.evaluate(findMisfits)).toEqual([]);
  });

  test('starts at the newest of 300 weekly papers, and steps under a still thumb', async ({
    app,
    page,
  }) => {
    await openHistory(app, weeklyPapers(Array.from({ length: 300 }, (_, week) => week % 100)));
    await expect(cellsOf(page, 'Average')).toHaveText(['97', '98', '99', '▲1']);
    await expect(rowOf(page, 'Average')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Later result')).toBeDisabled();
    const point = await centreOf(app.button('Earlier result'));
    await quickTaps(page, [point, point, point]);
    await expect(cellsOf(page, 'Average')).toHaveText(['94', '95', '96', '▲1']);
    await app.tap('Later result');
    await expect(cellsOf(page, 'Average')).toHaveText(['95', '96', '97', '▲1']);
  });

  test('gives the year of a column that is not from this one', async ({ app, page }) => {
    await openHistory(app, member().result('Grade 9', 60).later(365).result('Grade 10', 70));
    await expect(page.getByRole('columnheader')).toHaveText(['2 Mar 2026', '2 Mar']);
  });
});
