import { expect, type Locator, type Page } from '@playwright/test';

import { button, fill, openTab, pick, row, tap } from './controls';
import { panel } from './panel';
import { sign } from './signing';
import { SAMPLE_LICENSES } from '../../dev/samples/licenses';
import { ID_METHODS } from '../../src/core/model/vocabulary';

/** A person's or a document's row. */
export const part = (page: Page, kind: 'signer' | 'witness' | 'document', text: string) =>
  page.getByTestId(kind).filter({ hasText: text });

/** The sheet on top. */
export const sheet = (page: Page) => page.getByRole('dialog');

/** Opens the sheet behind a row, does something in it, and closes it. */
export async function inSheet(opener: Locator, work: (opened: Locator) => Promise<unknown>) {
  await opener.click();
  await work(sheet(opener.page()));
  await tap(sheet(opener.page()), 'Done');
}

/** The fees, mileage, stamps, notes and the notary's own fields. */
export const fillDetails = (page: Page, textByLabel: Record<string, string>) =>
  inSheet(page.getByTestId('details'), (opened) => fill(opened, textByLabel));

export const inWhenAndHow = (page: Page, work: Parameters<typeof inSheet>[1]) =>
  inSheet(row(page, 'When and how'), work);

/** Answers the date picker that is open, with a local time such as 2027-01-05T14:00. */
export async function pickTime(page: Page, time: string) {
  await sheet(page).locator('input[type=datetime-local]').fill(time);
  await tap(page, 'Use this date');
}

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

/** `identifiedBy` is a kind of ID, "Personal knowledge" or "Credible witnesses". Returns their row. */
export async function typeSigner(page: Page, textByLabel: Record<string, string>, identifiedBy = 'Passport') {
  await inSheet(button(page, 'Enter manually'), async (opened) => {
    await pick(
      page,
      Object.values(ID_METHODS).includes(identifiedBy) ? 'Identified by' : 'ID type',
      identifiedBy,
    );
    await fill(opened, textByLabel);
  });
  return page.getByTestId('signer').last();
}

/** One of the notary's first two packages, whole, as the first documents of an entry. */
export const addPackage = (page: Page, name: string) => tap(page, `Add the ${name} package`);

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
  await fillDetails(page, { 'Notarial fee': fee });
  await handOverAndSign(page);
  await submit(page);
}
