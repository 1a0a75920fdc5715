import type { Page } from '@playwright/test';

import { alertSays, button, openSetting, openTab, pick, row, send, tap } from './support/controls';
import { checkScreen, expect, test } from './support/fixtures';
import { chooseDates, expectListed, searchFor } from './support/journal';
import { printFromSheet } from './support/print';
import { signInToViewer } from './support/viewer';

const OLD_APP = `Journal of Dana Whitlock
Date,Signer,Type of act,Papers,Fee,Parking
3/7/2024 9:30 AM,"Specimen, Rosalind",Ack,Quitclaim Deed,$15,Level 4
ditto,Noor Haddad,Jurat,Affidavit of Support,N/C,
2/30/2024,Kim Lee,Ack,Will,$15,
Total,,,,$30,`;

async function chooseFile(phone: Page, name: string, text: string) {
  const [dialog] = await Promise.all([phone.waitForEvent('filechooser'), tap(phone, 'Import a CSV file')]);
  await dialog.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

const importedRows = (page: Page) => page.getByTestId('imported-row');

test('day: switching', async ({ notary, openPhone, viewer }) => {
  const signers = [{ firstName: 'Avery', middleName: undefined, lastName: 'Specimen' }];
  await notary.record({ signers, documents: ['Grant Deed'] });
  await notary.record({ signers, documents: ['Vehicle Title'], declinedReason: 'No acceptable ID' });
  const phone = await openPhone();

  await openSetting(phone, 'Earlier journals');
  await chooseFile(phone, 'old-app.csv', OLD_APP);
  await expect(phone.getByRole('dialog')).toContainText('Row 5“2/30/2024” is not a date.');
  await expect(row(phone, 'Papers')).toContainText('Kept as text');
  await checkScreen(phone, 'import preview');
  await pick(phone, 'Papers', 'Document');
  await expect(importedRows(phone).first()).toContainText('Mar 7, 2024 · Ack · Quitclaim Deed');
  await tap(phone, 'Import 2 rows');

  await chooseFile(phone, 'old-app (1).csv', OLD_APP);
  await expect(phone.getByText('Already imported')).toBeVisible();
  await tap(phone, 'Done');

  await tap(phone, 'Add a paper book');
  await send(phone, { Name: 'Book 2', 'First entry': '2/1/19', 'Last entry': '3/31/24' }, 'Save');
  await alertSays(phone, 'Say where it is kept.');
  await checkScreen(phone, 'paper book');
  await send(phone, { 'Kept at': 'Office safe' }, 'Save');
  await expect(phone.getByRole('dialog')).toBeHidden();
  await checkScreen(phone, 'earlier journals');

  await tap(phone, 'Back');
  await openTab(phone, 'Journal');
  await chooseDates(phone, '3/7/2024', '3/7/2024');
  await expect(phone.getByTestId('paper-book')).toContainText('Office safe');
  await expect(importedRows(phone)).toHaveCount(2);
  await checkScreen(phone, 'search of earlier journals');

  await tap(phone, 'Filter');
  await pick(phone, 'Status', 'Completed');
  await checkScreen(phone, 'filter');
  await send(phone, { From: '', To: '' }, 'Apply');
  await searchFor(phone, 'specimen');
  await expectListed(phone, [1]);
  await tap(phone, 'Print the journal');
  const completed = await printFromSheet(phone);
  expect(completed.text).toMatch(/Only entries with: Completed.*Grant Deed/);
  expect(completed.text).not.toContain('Vehicle Title');

  await tap(phone, 'Clear the status Completed');
  await expectListed(phone, [2, 1]);
  await expect(importedRows(phone)).toHaveText([/^Specimen, Rosalind.*Imported/]);
  await tap(phone, 'Print the journal');
  const { text } = await printFromSheet(phone);
  expect(text).toMatch(/2 entries.*Grant Deed.*Vehicle Title/);
  expect(text).not.toContain('Rosalind');

  await signInToViewer(viewer, notary);
  await searchFor(viewer, 'level 4 rosalind');
  await importedRows(viewer).click();
  await expect(viewer.getByRole('dialog')).toContainText(/Row 3 of old-app.csv.*ParkingLevel 4/);
  await checkScreen(viewer, 'imported row');
  await tap(viewer, 'Close');

  await openSetting(phone, 'Earlier journals');
  await tap(phone, /old-app\.csv/);
  await tap(phone, 'Undo import');
  await tap(phone, 'Remove the rows');
  await expect(button(phone, /old-app\.csv/)).toBeHidden();
  await expect(async () => {
    await tap(viewer, 'Refresh');
    await expect(viewer.getByText('No entries match')).toBeVisible({ timeout: 1_000 });
  }).toPass();
});

test('10,000 rows are imported with progress, and a file past the limit is refused', async ({ phone }) => {
  const rows = (count) =>
    ['Date,Name', ...Array.from({ length: count }, (_, at) => `3/7/24,Signer N${at}x`)].join('\n');
  await openSetting(phone, 'Earlier journals');
  await chooseFile(phone, 'career.csv', rows(20_001));
  await alertSays(phone, 'up to 20,000 rows');
  await tap(phone, 'Done');

  await chooseFile(phone, 'decade.csv', rows(10_000));
  await expect(button(phone, 'Import 10,000 rows')).toBeVisible();
  const progress = phone.waitForFunction(() => document.body.textContent.includes('Saving the rows'));
  await tap(phone, 'Import 10,000 rows');
  await progress;
  await expect(button(phone, /decade\.csv/)).toBeVisible();
  await tap(phone, 'Back');
  await openTab(phone, 'Journal');
  await searchFor(phone, 'n9999x');
  await expect(importedRows(phone)).toHaveCount(1);
});
