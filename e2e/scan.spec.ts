import { button, field, fill, tap } from './support/controls';
import { handOverAndSign, part, scanId, sheet, startEntry, submit } from './support/editor';
import { watchEffort } from './support/effort';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { printFromSheet } from './support/print';
import { SAMPLE_LICENSES } from '../dev/samples/licenses';
import { SAMPLE_PASSPORTS } from '../dev/samples/passports';

async function photograph(phone, sample: keyof typeof SAMPLE_PASSPORTS) {
  await panel(phone).showPassport(SAMPLE_PASSPORTS[sample].lines);
  await tap(phone, 'Take the picture');
}

async function finishAndPrint(phone, signers: number) {
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'No charge');
  for (let signer = 0; signer < signers; signer++) await handOverAndSign(phone);
  await submit(phone);
  await expect(phone.getByTestId('person')).toHaveCount(signers);
  const shown = await phone.getByTestId('person').allTextContents();
  await tap(phone, 'Print/Share PDF');
  return { shown, printed: (await printFromSheet(phone)).text };
}

test('acceptance 3: a denied camera is explained, and manual entry opens', async ({ phone }) => {
  await panel(phone).set({ camera: 'denied' });
  await startEntry(phone);
  await tap(phone, 'Scan ID');
  await expect(field(phone, 'Last name')).toBeVisible();
  await checkScreen(phone, 'scan camera denied');
  await expect(phone.getByText('Sealbook needs the camera to scan an ID')).toBeInViewport();
  await tap(phone, 'Open settings');
  expect(await panel(phone).events()).toContainEqual(expect.stringMatching(/settings/i));

  await fill(phone, { 'Last name': 'Abara' });
  await tap(phone, 'Done');
  await tap(phone, 'Scan ID');
  await expect(field(phone, 'Last name')).toHaveValue('Abara');
  await expect(phone.getByTestId('signer')).toHaveCount(1);
});

test('a scan that fails can be tried again, and an expired ID needs confirming', async ({ phone }) => {
  await panel(phone).set({ camera: 'broken' });
  await startEntry(phone);
  await tap(phone, 'Scan ID');
  await expect(phone.getByText('The camera didn’t start')).toBeVisible();

  await panel(phone).set({ camera: 'allowed' });
  await tap(phone, 'Try again');
  await phone.getByRole('switch', { name: 'Flashlight' }).check();
  await checkScreen(phone, 'scan viewfinder');
  await panel(phone).showLicense(SAMPLE_LICENSES.cutOff.payload);
  await expect(phone.getByText('Only part of the barcode could be read.')).toBeVisible();
  await checkScreen(phone, 'scan failed');

  await tap(phone, 'Try again');
  await panel(phone).showLicense(SAMPLE_LICENSES.expired.payload);
  await expect(phone.getByRole('alert')).toContainText(/ID expired.*Jun 30, 2019/);
  await expect(button(phone, 'Use these details')).toBeHidden();
  await checkScreen(phone, 'scan expired');
  await tap(phone, 'Continue with expired ID');
  await expect(part(phone, 'signer', 'WALTER J EXEMPLAR')).toContainText('ID expired');

  await tap(phone, 'Scan ID');
  await panel(phone).showLicense(SAMPLE_LICENSES.notALicense.payload);
  await expect(phone.getByText('not from a driver’s license')).toBeVisible();
  await tap(phone, 'Enter manually');
  await expect(field(phone, 'Last name')).toHaveValue('');
});

test('a passport goes from the scan to the printed page', async ({ phone }) => {
  await startEntry(phone);
  const effort = await watchEffort(phone);
  await tap(phone, 'Scan ID');
  await phone.getByRole('radio', { name: /^Passport/ }).check();
  await checkScreen(phone, 'scan passport');
  await photograph(phone, 'mexican');
  await expect(field(phone, 'ID number')).toHaveValue('G40517723');
  await checkScreen(phone, 'scan passport confirmation');
  await tap(phone, 'Use these details');
  await expect(field(phone, 'ID issue date')).toBeFocused();
  await checkScreen(phone, 'scan lacks');
  expect((await effort()).taps).toBe(4);
  await fill(phone, { 'ID issue date': '15 JUN 24', Street: '40 Elm St', City: 'Fresno' });
  await tap(phone, 'Done');

  expect(await panel(phone).dumpDatabase(), 'the birth date is off').not.toMatch(/Mar 7, 1984|1984-03|<<ANA/);
  const { printed } = await finishAndPrint(phone, 1);
  expect(printed).toMatch(/ANA SOFIA MUESTRA LUNA.*40 Elm St/);
  expect(printed).toMatch(/Passport, machine.*G40517723.*Mexico.*Jun 15, 2024.*Jun 15, 2044/);
});

test('on an iPhone a passport has its own button, and a misread name is put right', async ({ phone }) => {
  await panel(phone).set({ camera: 'system' });
  await startEntry(phone);
  await checkScreen(phone, 'editor on an iPhone');
  await scanId(phone);
  await tap(phone, 'Scan a passport');
  await photograph(phone, 'cutOff');
  await expect(phone.getByText('weren’t found whole')).toBeVisible();
  await tap(phone, 'Try again');
  await photograph(phone, 'child');
  await expect(sheet(phone)).toContainText(/under 18.*cut short/s);
  await checkScreen(phone, 'scan mentions');

  await tap(phone, 'Rescan');
  await photograph(phone, 'blurred');
  await expect(sheet(phone)).toContainText('could not confirm the name and number');
  await fill(phone, { 'Given names': 'LUC HENRI' });
  await tap(phone, 'Use these details');
  await tap(phone, 'Done');
  await expect(part(phone, 'signer', 'Luc Henri Exemple')).toContainText('Canada');
  await checkScreen(phone, 'editor on an iPhone with signers');
});

test('a signed and an altered barcode go from the scan to the printed page', async ({ phone }) => {
  let load;
  const loaded = new Promise((resolve) => (load = resolve));
  await phone.route(/cborg.*\.js$/, (route) => loaded.then(() => route.continue()));
  await startEntry(phone);
  await tap(phone, 'Scan ID');
  await panel(phone).showLicense(SAMPLE_LICENSES.altered.payload);
  await tap(phone, 'Use these details');
  await expect(part(phone, 'signer', 'Carla'), 'the check is still under way').not.toContainText('Check ID');
  load();
  await expect(part(phone, 'signer', 'Carla')).toContainText('Check ID');

  await tap(phone, 'Scan ID');
  await panel(phone).showLicense(SAMPLE_LICENSES.altered.payload);
  await expect(sheet(phone)).toContainText('The barcode could not be confirmed');
  await checkScreen(phone, 'scan not confirmed');
  await tap(phone, 'Rescan');
  await panel(phone).showLicense(SAMPLE_LICENSES.signed.payload);
  await expect(sheet(phone)).toContainText('Barcode signed by California’s DMV');
  await checkScreen(phone, 'scan signed');
  await tap(phone, 'Use these details');
  await checkScreen(phone, 'editor with checked barcodes');

  const { shown, printed } = await finishAndPrint(phone, 2);
  const both = /CARLA.*Barcode not confirmed.*CLARA.*Barcode signed by California’s DMV/;
  expect(shown.join()).toMatch(both);
  expect(printed).toMatch(both);
  expect(printed).not.toMatch(/genuine/i);
});
