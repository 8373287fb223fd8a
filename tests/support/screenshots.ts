import type { Page } from '@playwright/test';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1180, height: 820 },
};

/** Waits until two pictures in a row are equal, which is when motion and layout have settled. */
async function saveSettledScreenshot(page: Page, path: string) {
  let previousImage: Buffer = Buffer.alloc(0);
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

/** Saves `screenshots/<name>.dark.png` and `.light.png`; a main screen also on a small phone and a tablet. */
export async function captureScreen(page: Page, name: string, { isMainScreen = false } = {}) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // The app learns of the change in the next frame, and renders it in the one after.
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await saveSettledScreenshot(page, `screenshots/${name}.${colorScheme}.png`);
  }
  if (!isMainScreen) return;
  for (const viewportName of ['small', 'tablet'] as const) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await saveSettledScreenshot(page, `screenshots/${name}.${viewportName}.png`);
  }
  await page.setViewportSize(VIEWPORTS.phone);
}
