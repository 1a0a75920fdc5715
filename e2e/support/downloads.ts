import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses a button, and gives the file that it saves. */
export async function downloadedBy(page: Page, name: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  return { name: download.suggestedFilename(), mimeType: '', buffer: await readFile(await download.path()) };
}
