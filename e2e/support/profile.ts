import type { BrowserContextOptions, BrowserType, LaunchOptions, Page } from '@playwright/test';

/** Every export has it, and it runs no script. */
export const EMPTY_PAGE = '/metadata.json';

/** A browser with a new profile on disk. In a private window, each of SQLite's writes passes through another process. */
export async function openProfile(chromium: BrowserType, options: BrowserContextOptions & LaunchOptions) {
  const page = (await chromium.launchPersistentContext('', options)).pages()[0]!;
  await page.goto(EMPTY_PAGE);
  return page;
}

export const fillStorage = (page: Page, stored: Record<string, string> = {}) =>
  page.evaluate((values) => values.forEach((pair) => localStorage.setItem(...pair)), Object.entries(stored));
