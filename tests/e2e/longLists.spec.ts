import { member } from '../support/boardFamilies';
import { expect, test } from './app';

/** Gives the last child "Test 1" to "Test N", by copying one result: the reducer would take a while. */
function withResults(family, count, name = 'Test') {
  const { records } = family.result(name, 70).state;
  const copies = (rows) =>
    rows.flatMap((row) => {
      if ((row.challengeId ?? row.id) !== name) return row;
      const text = JSON.stringify(row.subjectId ? { ...row, id: name } : row);
      return Array.from({ length: count }, (_, index) =>
        JSON.parse(text.replaceAll(`"${name}`, `"${name} ${index + 1}`)),
      );
    });
  const entries = Object.entries(records).map(([list, rows]) => [list, copies(rows)]);
  family.state = { ...family.state, records: Object.fromEntries(entries) };
  return family;
}

const scrollerOf = (row) =>
  row.evaluateHandle((node) => {
    while (getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
    return node;
  });

/** The numbers of the rows in the viewport, from the top. */
const rowsInView = (scroller) =>
  scroller.evaluate((node) =>
    [...node.querySelectorAll('[aria-label^="Test "][role=button]')]
      .filter(
        (row) =>
          row.getBoundingClientRect().bottom > 0 && row.getBoundingClientRect().top < innerHeight,
      )
      .map((row) => Number(row.ariaLabel.match(/\d+/)[0])),
  );

/** Scrolls to a share of the whole length, in steps one frame apart. */
const scrollTo = (scroller, share, steps) =>
  scroller.evaluate(
    async (node, [to, count]) => {
      const step = (node.scrollHeight * to - node.scrollTop) / count;
      for (let done = 0; done < count; done += 1) {
        node.scrollTop += step;
        await new Promise(requestAnimationFrame);
      }
    },
    [share, steps],
  );

test('History with 334 rows is never left blank by fast scrolling', async ({ app }) => {
  await app.open(withResults(member(), 334));
  await app.tap('Nimal’s history');
  const scroller = await scrollerOf(app.row('Test 334'));
  for (const share of [0.5, 0.9, 0.2, 0.7, 0.4]) {
    await scrollTo(scroller, share, 10);
    await expect.poll(() => rowsInView(scroller)).toContain(Math.round(334 * (1 - share)) - 2);
  }
});

test('Past with 1,000 rows jumps to its end, and to its middle', async ({ app }) => {
  await app.open(withResults(member(), 1000));
  await app.tab('Challenges').click();
  await app.tap('Past');
  const scroller = await scrollerOf(app.row('Test 1000'));
  await scrollTo(scroller, 1, 1);
  await expect(app.row('Test 1')).toBeInViewport();
  await scrollTo(scroller, 0.5, 1);
  await expect.poll(() => rowsInView(scroller)).toContain(498);
});

test('Past shows the second child beside the first one’s year, and all of that on request', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(withResults(withResults(member(), 60).child('Kavi'), 60, 'Week').premium(false));
  await app.tab('Challenges').click();
  await app.tap('Past');
  await expect(app.heading('Kavi')).toBeInViewport();
  await app.tap('Show all 60, Nimal');
  const scroller = await scrollerOf(app.row('Test 58'));
  await scrollTo(scroller, 1, 1);
  await expect(app.row('Test 1')).toBeVisible();
  await app.tap('Show fewer, Nimal');
  await expect(app.row('Test 58')).toHaveCount(0);
});
