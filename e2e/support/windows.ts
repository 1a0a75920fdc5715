import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

/** Every export has it, and it runs no script. */
export const EMPTY_PAGE = '/metadata.json';

/** Playwright cannot give a window its real clock back. */
const hasRealClock = (page: Page) => page.evaluate(() => `${setTimeout}`.includes('[native code]'));

async function wipe(page: Page, { baseURL, viewport }: BrowserContextOptions) {
  const context = page.context();
  for (const tab of context.pages()) if (tab !== page) await tab.close();
  for (const routed of [page, context]) await routed.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  await page.goto(EMPTY_PAGE);
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: 'light' });

  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'all' });
  await devTools.send('Page.resetNavigationHistory');
  await devTools.detach();
}

/** A tab keeps its compiled code while it stays on a site, which halves a launch. So windows are wiped and lent again. */
export function windowLender(browser: Browser) {
  const spares: Record<string, Page[]> = {};

  return async function borrow({ storageState, ...options }: BrowserContextOptions) {
    const alike = (spares[JSON.stringify(options)] ??= []);
    const spare = alike.pop();
    await spare?.evaluate(
      (values) => values.forEach(({ name, value }) => localStorage.setItem(name, value)),
      storageState?.origins[0].localStorage ?? [],
    );
    const page = spare ?? (await (await browser.newContext({ storageState, ...options })).newPage());

    async function giveBack() {
      if (page.isClosed() || !(await hasRealClock(page))) return page.context().close();
      await wipe(page, options);
      alike.push(page);
    }
    return { page, giveBack };
  };
}
