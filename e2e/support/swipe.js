const MOVE_COUNT = 12;
// Lifting a moving finger starts a fling, and Chromium then uses the next tap to stop it.
const HOLD_DURATION_MS = 150;

/**
 * Drags one finger from the center of `locator`, with real touch events.
 * @param {import('@playwright/test').Locator} locator
 * @param {{ x?: number, y?: number }} distance in dp; negative is left or up
 */
export async function swipe(locator, { x = 0, y = 0 }) {
  // A trial tap scrolls to the element and waits until it is stable, without touching it.
  await locator.tap({ trial: true });
  const box = await locator.boundingBox();
  const page = locator.page();
  const session = await page.context().newCDPSession(page);

  function dispatchTouch(type, progress) {
    const point = {
      x: box.x + box.width / 2 + x * progress,
      y: box.y + box.height / 2 + y * progress,
    };
    return session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }

  await dispatchTouch('touchStart', 0);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    await dispatchTouch('touchMove', moveIndex / MOVE_COUNT);
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
