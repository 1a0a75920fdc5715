import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { parse } from 'papaparse';

import { tap } from './controls';

export const figure = (page: Page, label: string) =>
  page.getByTestId('figure').filter({ hasText: label, visible: true });

export async function exportedCsv(page: Page, way = 'Share') {
  const downloading = page.waitForEvent('download');
  await tap(page, 'Export CSV');
  await tap(page, way);
  const download = await downloading;
  const { data } = parse(readFileSync(await download.path(), 'utf8'), { header: true, skipEmptyLines: true });
  return { name: download.suggestedFilename(), rows: data };
}
