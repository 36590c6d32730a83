/**
 * Playwright clicks faster than a thumb can, so two deliberate clicks at one spot would read as a
 * double tap. Rather than wait, this moves the events' clock on a second before each single click.
 */
export const spaceOutClicks = (page) =>
  page.addInitScript(() => {
    if (window.tapClock) return;
    const clock = (window.tapClock = { skipped: 0, held: false });
    addEventListener(
      'mousedown',
      ({ detail }) => {
        if (detail === 1 && !clock.held) clock.skipped += 1000;
      },
      true,
    );
    for (const type of ['mouseup', 'touchend', 'click'])
      addEventListener(
        type,
        (event) =>
          Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + clock.skipped }),
        true,
      );
  });

export async function centreOf(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Real taps at these points, by 'touch' or 'mouse'. The screen is redrawn after each, and their
 * timestamps are `gap` milliseconds apart however busy the machine is.
 */
export async function quickTaps(page, points, by = 'mouse', gap = 150) {
  const session = await page.context().newCDPSession(page);
  const holdClock = (held) =>
    page.evaluate((held) => {
      window.tapClock.held = held;
      window.tapClock.skipped += 10_000;
    }, held);
  await holdClock(true);
  const start = Date.now();
  for (const [index, point] of points.entries()) {
    const timestamp = (start + index * gap) / 1000;
    if (by === 'touch') {
      const touch = (type, touchPoints) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
      await touch('touchStart', [point]);
      await touch('touchEnd', []);
    } else {
      const click = { ...point, button: 'left', clickCount: 1, timestamp };
      for (const type of ['mousePressed', 'mouseReleased'])
        await session.send('Input.dispatchMouseEvent', { ...click, type });
    }
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
  }
  await holdClock(false);
  await session.detach();
}
