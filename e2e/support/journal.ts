import { expect, type Page } from '@playwright/test';

import { send, tap } from './controls';

export const entryCards = (page: Page) => page.getByTestId('entry-card');
export const searchFor = (page: Page, text: string) => page.getByRole('searchbox').fill(text);

/** Waits until a new phone shows its Journal, and has all of it. */
export async function restored(page: Page) {
  await entryCards(page).or(page.getByText('No entries yet')).first().waitFor();
  await page.getByText('Restoring your journal').waitFor({ state: 'hidden' });
}

/** From the top down. The list recycles its rows, so their order in the document says nothing. */
export const expectListed = (page: Page, numbers: number[]) =>
  expect
    .poll(() =>
      entryCards(page).evaluateAll((cards) =>
        cards
          .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
          .map((card) => Number(/^Entry (\d+)/.exec(card.ariaLabel!)?.[1])),
      ),
    )
    .toEqual(numbers);

export async function chooseDates(page: Page, From: string, To: string) {
  await tap(page, 'Filter');
  await send(page, { From, To }, 'Apply');
}
