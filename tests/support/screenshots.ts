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

/**
 * Scales text as a phone's text size setting does, which a browser lacks: fonts and line heights
 * grow, while icons and fixed dimensions do not. Returns the function that restores it.
 */
async function scaleText(page: Page, scale: number) {
  const styleElement = await page.evaluateHandle((fontScale) => {
    const rules = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span')].flatMap(
      (element, index) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (/ionicons/i.test(fontFamily)) return [];
        element.setAttribute('data-text-index', String(index));
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${fontScale}) !important;
          line-height: calc(${lineHeight} * ${fontScale}) !important;
        }`;
      },
    );
    const element = document.createElement('style');
    element.textContent = rules.join('\n');
    return document.head.appendChild(element);
  }, scale);
  return () => styleElement.evaluate((element) => element.remove());
}

/**
 * Saves `screenshots/<name>.dark.png`, `.light.png` and `.large-text.png` (130%); a main screen also
 * on a small phone and a tablet.
 */
export async function captureScreen(page: Page, name: string, { isMainScreen = false } = {}) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    // The app learns of the change in the next frame, and renders it in the one after.
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    await saveSettledScreenshot(page, `screenshots/${name}.${colorScheme}.png`);
  }
  const restoreText = await scaleText(page, 1.3);
  await saveSettledScreenshot(page, `screenshots/${name}.large-text.png`);
  await restoreText();
  if (!isMainScreen) return;
  for (const viewportName of ['small', 'tablet'] as const) {
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await saveSettledScreenshot(page, `screenshots/${name}.${viewportName}.png`);
  }
  await page.setViewportSize(VIEWPORTS.phone);
}
