import { millisecondsInDay } from 'date-fns/constants';

import { fill, openTab, tap } from './support/controls';
import { downloadedBy } from './support/downloads';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { printFromSheet } from './support/print';

async function chooseFile(page, name, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name }).click(),
  ]);
  await chooser.setFiles(file);
}

test.beforeEach(async ({ notary, server }) => {
  await notary.recordSamples(8);
  await notary.sync();
  await server.setTrialEnd(notary.email, new Date(Date.now() - millisecondsInDay));
});

test('after the trial, the phone checks and exports a journal that anyone can verify', async ({
  phone,
  viewer,
}) => {
  await expect(phone.getByText(/trial has ended/i)).toBeVisible();
  await expect(phone.getByTestId('entry-card').first()).toBeVisible();
  await openTab(phone, 'Settings');
  await tap(phone, /^Check journal/);
  await checkScreen(phone, 'Check journal');
  await tap(phone, 'Check now');
  await expect(phone.getByText('Your journal is intact')).toBeVisible();
  await checkScreen(phone, 'Journal intact');
  await tap(phone, 'Back');

  await tap(phone, /^Export archive/);
  await expect(phone.getByText('The archive is not encrypted')).toBeVisible();
  await panel(phone).set({ unlock: 'refused' });
  await tap(phone, 'Save to a folder');
  await expect(phone.getByText('Only the notary can export')).toBeVisible();
  await panel(phone).set({ unlock: 'unlocked', sheets: 'canceled' });
  await tap(phone, 'Save to a folder');
  await expect(phone.getByText('No folder was chosen')).toBeVisible();
  await tap(phone, 'Share');
  await expect(phone.getByText('If you sent it, check that it arrived')).toBeVisible();
  await panel(phone).set({ sheets: 'completed' });
  const archive = await downloadedBy(phone, 'Save to a folder');
  await expect(
    phone.getByText(`“${archive.name}” is in the folder you chose. The archive holds 8 entries.`),
  ).toBeVisible();
  await checkScreen(phone, 'Export archive');

  const requests = [];
  viewer.on('request', (request) => {
    if (request.postData() || request.resourceType() === 'fetch')
      requests.push(`${request.method()} ${new URL(request.url()).pathname}`);
  });
  await viewer.getByRole('link', { name: 'Verify an archive' }).click();
  const changed = { ...archive, buffer: Buffer.from(archive.buffer) };
  changed.buffer[changed.buffer.indexOf('Specimen')]++;
  await chooseFile(viewer, 'Choose an archive', changed);
  await expect(viewer.getByRole('alert')).toContainText('Entry 1 is missing, or was changed');
  await checkScreen(viewer, 'Not verified');

  await chooseFile(viewer, 'Choose an archive', archive);
  for (const fact of [
    /^Verified$/,
    /^Dana Whitlock/,
    /^8 entries, 1 correction/,
    /^Entry 1 reached/,
    /pages, spreadsheet and README match/,
  ]) {
    await expect(viewer.getByText(fact)).toBeVisible();
  }
  await checkScreen(viewer, 'Verified');
  await viewer.getByLabel('Search the journal').fill('avery specimen');
  await tap(viewer, /Avery Specimen/);
  await expect(viewer.getByRole('img', { name: 'Signature of Avery Specimen' }).first()).toBeVisible();
  await tap(viewer, 'Print this entry');
  expect((await printFromSheet(viewer)).text).toContain('3.24');
  expect(requests).toEqual(['GET /keys', 'GET /keys']);
});

test('the viewer checks and exports too, and a saved key verifies with no server', async ({
  notary,
  viewer,
}) => {
  await fill(viewer, { Email: notary.email, Password: notary.password });
  await tap(viewer, 'Sign in');
  await tap(viewer, 'Check journal');
  await tap(viewer, 'Check now');
  const receiptCode = await viewer.getByText(/^([0-9a-f]{8} ?){8}$/).innerText();

  await tap(viewer, 'Export archive');
  await tap(viewer, /^Save the server key/);
  const key = await downloadedBy(viewer, 'Download');
  await tap(viewer, 'Close');
  await tap(viewer, 'Unlock and export');
  await fill(viewer, { Password: notary.password });
  const archive = await downloadedBy(viewer, 'Continue');
  await tap(viewer, 'Sign out');

  await viewer.getByRole('link', { name: 'Verify an archive' }).click();
  await chooseFile(viewer, /^Use a saved server key/, key);
  await viewer.context().setOffline(true);
  await fill(viewer, { 'Receipt code': receiptCode.slice(1) });
  await tap(viewer, 'Choose an archive');
  await expect(viewer.getByText('A receipt code has 64 characters')).toBeVisible();
  await fill(viewer, { 'Receipt code': receiptCode.toUpperCase() });
  await chooseFile(viewer, 'Choose an archive', archive);
  await expect(viewer.getByText('It reaches the receipt code that you gave.')).toBeVisible();

  await tap(viewer, 'Back');
  await fill(viewer, { 'Receipt code': '' });
  await tap(viewer, 'Remove the key file');
  await chooseFile(viewer, /^Use a saved server key/, 'dev/fixtures/1.0/server-key.json');
  await chooseFile(viewer, 'Choose an archive', 'dev/fixtures/1.0/archive.zip');
  await expect(viewer.getByText('Only the records were checked')).toBeVisible();
  await checkScreen(viewer, 'Only the records checked');
});
