import { expect, type Page } from '@playwright/test';

const HANDLE = { x: 22, y: 28 };

const rowOf = (page: Page, title: string) =>
  page.getByTestId('sortable-row').filter({ visible: true, has: page.getByText(title, { exact: true }) });

/** Expects the rows with these titles to stand in this order, from the top. */
export async function expectOrder(page: Page, titles: string[], timeout = 20_000) {
  await expect(async () => {
    const rows = await Promise.all(
      titles.map(async (title) => ({ title, ...(await rowOf(page, title).boundingBox()) })),
    );
    expect(rows.sort((one, other) => one.y - other.y).map(({ title }) => title)).toEqual(titles);
  }).toPass({ timeout });
}

/** Drags a row by its handle until it is above another. A list that has only just appeared picks nothing up. */
export const dragAbove = (page: Page, title: string, other: string) =>
  expect(async () => {
    await rowOf(page, title).hover({ position: HANDLE });
    const { x, y } = await rowOf(page, other).boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + HANDLE.x, y, { steps: 20 });
    await expectOrder(page, [title, other], 5_000).finally(() => page.mouse.up());
  }).toPass({ timeout: 30_000 });
