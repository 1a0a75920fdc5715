import type { BrowserContextOptions, BrowserType, Page } from '@playwright/test';

import { EMPTY_PAGE, fillStorage, openProfile } from './profile';

/** `stored` goes into its local storage. */
export type WindowOptions = BrowserContextOptions & { stored?: Record<string, string> };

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
export function windowLender(chromium: BrowserType) {
  const spares: Record<string, Page[]> = {};

  async function borrow({ stored, ...options }: WindowOptions) {
    const alike = (spares[JSON.stringify(options)] ??= []);
    const page = alike.pop() ?? (await openProfile(chromium, options));
    await fillStorage(page, stored);

    async function giveBack() {
      if (page.isClosed() || !(await hasRealClock(page))) return page.context().close();
      await wipe(page, options);
      alike.push(page);
    }
    return { page, giveBack };
  }

  const closeAll = () =>
    Promise.all(Object.values(spares).flatMap((alike) => alike.map((page) => page.context().close())));
  return { borrow, closeAll };
}
