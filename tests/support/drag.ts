import type { Locator } from '@playwright/test';

const MOVE_COUNT = 30;

async function getCenter(locator: Locator) {
  // A trial tap waits until the element has stopped moving.
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags `handle` up or down with one finger to where `target` is, and drops it after `waitBeforeDrop`. */
export async function dragHandle(
  handle: Locator,
  target: Locator,
  waitBeforeDrop?: () => Promise<void>,
) {
  const page = handle.page();
  const start = await getCenter(handle);
  const end = await getCenter(target);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: start.x, y: start.y + ((end.y - start.y) * moveIndex) / MOVE_COUNT }],
    });
  }
  await waitBeforeDrop?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
