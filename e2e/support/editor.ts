import { expect, type Locator, type Page } from '@playwright/test';

import { choose, fill, openTab, tap } from './controls';
import { panel } from './panel';
import { sign } from './signing';
import { SAMPLE_LICENSES } from '../../dev/samples/licenses';

/** A person's card or a document's row. */
export const part = (page: Page, kind: 'signer' | 'witness' | 'document', text: string) =>
  page.getByTestId(kind).filter({ hasText: text });

/** Opens a person's or a document's fields, or shuts them. */
export const toggle = (shown: Locator) => shown.getByRole('button').first().click();

export async function startEntry(page: Page) {
  await openTab(page, 'New');
  await expect(page.getByRole('heading', { name: 'New entry' })).toBeVisible();
}

export async function scanId(
  page: Page,
  license: keyof typeof SAMPLE_LICENSES = 'borrower',
  via = 'Scan ID',
) {
  await tap(page, via);
  await panel(page).showLicense(SAMPLE_LICENSES[license].payload);
  await tap(page, license === 'expired' ? 'Continue with expired ID' : 'Use these details');
}

/** `identifiedBy` is a kind of ID, "Personal knowledge" or "Credible witnesses". Returns the open card. */
export async function typeSigner(page: Page, textByLabel: Record<string, string>, identifiedBy = 'Passport') {
  await tap(page, 'Enter manually');
  const card = page.getByTestId('signer').last();
  await choose(card, identifiedBy);
  await fill(card, textByLabel);
  return card;
}

export async function addDocuments(page: Page, ...titles: string[]) {
  await tap(page, 'Add documents');
  await fill(page, { 'Document titles': titles.join('\n') });
  await tap(page, /^Add \d+ documents?$/);
}

/** Hands the phone to whoever is next, who signs and hands it back. */
export async function handOverAndSign(page: Page, turn?: Parameters<typeof sign>[1]) {
  await tap(page, /^Hand to/);
  await sign(page, turn);
}

export const lockedEntry = (page: Page, seq?: number) =>
  expect(page.getByRole('heading', { name: new RegExp(`^Entry ${seq ?? '\\d+'}$`) })).toBeVisible();

export async function submit(page: Page, seq?: number) {
  await tap(page, 'Submit');
  await lockedEntry(page, seq);
}

interface SimpleEntry {
  license?: keyof typeof SAMPLE_LICENSES;
  documents?: string[];
  fee?: string;
}

/** From a tab to the locked entry's screen. */
export async function recordEntry(
  page: Page,
  { license, documents = ['Affidavit'], fee = '10' }: SimpleEntry = {},
) {
  await startEntry(page);
  await scanId(page, license);
  await addDocuments(page, ...documents);
  await fill(page, { 'Notarial fee': fee });
  await handOverAndSign(page);
  await submit(page);
}
