import type { Page, Route } from '@playwright/test';

/** Leaves the page's calls to a function unanswered until they are aborted or resumed. */
export async function holdRequests(page: Page, functionName: 'executeQuery' | 'executeCommand') {
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await page.route(`**/${functionName}`, async (route) => {
    if (isHolding) heldRoutes.push(route);
    else await route.fallback();
  });

  async function releaseRoutes(releaseRoute: (route: Route) => Promise<void>) {
    isHolding = false;
    await Promise.all(heldRoutes.map(releaseRoute));
  }

  return {
    abort: () => releaseRoutes((route) => route.abort()),
    resume: () => releaseRoutes((route) => route.continue()),
  };
}
