import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeBarcodeVideo } from './support/barcode-video';
import { tap } from './support/controls';
import { addDocuments, fillDetails, handOverAndSign, startEntry, submit } from './support/editor';
import { checkScreen, expect, test } from './support/fixtures';
import { syncedRecord } from './support/other-phone';
import { SAMPLE_LICENSES } from '../dev/samples/licenses';

test.use({
  permissions: ['camera'],
  async launchOptions({ launchOptions }, provide) {
    const folder = await mkdtemp(path.join(tmpdir(), 'sealbook-camera-'));
    const video = path.join(folder, 'license.y4m');
    await writeBarcodeVideo(video, SAMPLE_LICENSES.borrower.payload);
    const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`];
    await provide({ ...launchOptions, args: [...(launchOptions.args ?? []), ...args] });
    await rm(folder, { recursive: true });
  },
});

test('acceptance 2: a barcode in front of the camera fills in the signer', async ({ phone, notary }) => {
  await startEntry(phone);
  await tap(phone, 'Scan ID');
  await expect(phone.getByRole('dialog', { name: 'Scan ID' })).toContainText(
    /JANE MARIE SPECIMEN.*2570 ALDER GROVE WAY.*D1234567.*Mar 7, 2025.*Apr 12, 2045/s,
  );
  await checkScreen(phone, 'scan confirmation');
  await tap(phone, 'Use these details');

  await addDocuments(phone, 'Affidavit');
  await fillDetails(phone, { 'Notarial fee': '10' });
  await handOverAndSign(phone);
  await submit(phone);
  const { signers } = await syncedRecord(notary);
  expect(signers).toMatchObject([
    {
      firstName: 'JANE',
      middleName: 'MARIE',
      lastName: 'SPECIMEN',
      street: '2570 ALDER GROVE WAY',
      city: 'SACRAMENTO',
      region: 'CA',
      postal: '95818',
      idType: 'drivers_license',
      idNumber: 'D1234567',
      idIssued: '2025-03-07',
      idExpires: '2045-04-12',
      source: 'scan',
    },
  ]);
  expect(signers[0], 'the birth date is off in the template').not.toHaveProperty('dob');
});
