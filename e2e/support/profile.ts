import type { BrowserContextOptions, BrowserType, LaunchOptions, Page } from '@playwright/test';

import type { emptyPhone } from './phone-storage';

/** Every export has it, and it runs no script. */
export const EMPTY_PAGE = '/metadata.json';

/** A browser with a new profile on disk. In a private window, each of SQLite's writes passes through another process. */
export async function openProfile(chromium: BrowserType, options: BrowserContextOptions & LaunchOptions) {
  const page = (await chromium.launchPersistentContext('', options)).pages()[0]!;
  await page.goto(EMPTY_PAGE);
  return page;
}

/** Playwright takes a `storageState` only for a private window. */
export const fillStorage = (page: Page, state?: ReturnType<typeof emptyPhone>) =>
  page.evaluate(
    (values) => values.forEach(({ name, value }) => localStorage.setItem(name, value)),
    state?.origins[0]?.localStorage ?? [],
  );
