import { button, field, tap } from './support/controls';
import { part, startEntry } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { SAMPLE_LICENSES } from '../dev/samples/licenses';

test('acceptance 3: a denied camera is explained, and manual entry opens', async ({ phone }) => {
  await panel(phone).set({ camera: 'denied' });
  await startEntry(phone);
  await tap(phone, 'Scan ID');
  await expect(field(phone, 'Last name')).toBeVisible();
  await checkScreen(phone, 'scan camera denied');
  await expect(phone.getByText('Sealbook needs the camera to scan an ID')).toBeInViewport();
  await tap(phone, 'Open settings');
  expect(await panel(phone).events()).toContainEqual(expect.stringMatching(/settings/i));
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
