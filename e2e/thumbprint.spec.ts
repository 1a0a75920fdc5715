import { decode } from 'fast-png';

import { arriveAt, button, fill, openTab, pick, row, tap } from './support/controls';
import { addDocuments, fillDetails, handOverAndSign, scanId, startEntry, submit } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { syncedRecord } from './support/other-phone';
import { draw, handedBack, thumbprintPreview } from './support/signing';
import { SIMULATED_READER } from '../dev/reader/simulator';
import { drawThumbprint } from '../dev/reader/thumbprint';

async function prepareDeed(phone, ...licenses) {
  await startEntry(phone);
  for (const license of licenses) await scanId(phone, license);
  await addDocuments(phone, 'Grant Deed');
  await fillDetails(phone, { 'Notarial fee': '15' });
}

async function handOverAndDraw(phone) {
  await tap(phone, /^Hand to/);
  await draw(phone);
}

test('acceptance 9: a paired reader’s print is previewed and stored with the signer', async ({
  phone,
  notary,
}) => {
  await openTab(phone, 'Settings');
  await phone.getByRole('button', { name: 'Thumbprint reader' }).click();
  await panel(phone).set({ reader: 'off' });
  await tap(phone, 'Pair a reader');
  await expect(phone.getByText('Bluetooth is off')).toBeVisible();
  await panel(phone).set({ reader: 'none' });
  await tap(phone, 'Search again');
  await expect(button(phone, SIMULATED_READER.name)).toBeVisible();
  await checkScreen(phone, 'reader pairing');
  await tap(phone, SIMULATED_READER.name);
  await expect(button(phone, 'Take a test print')).toBeVisible();
  await checkScreen(phone, 'reader paired');

  await phone.goto('/');
  await prepareDeed(phone, 'borrower');
  await handOverAndDraw(phone);
  await expect(phone.getByText('proof that it was you who signed')).toBeVisible();
  await checkScreen(phone, 'thumbprint consent');
  await tap(phone, 'I agree');
  await expect(thumbprintPreview(phone)).toBeVisible();
  await checkScreen(phone, 'thumbprint preview');

  await test.step('a retake that drops or is canceled keeps the first print', async () => {
    await panel(phone).set({ reader: 'dropped' });
    await tap(phone, 'Retake');
    await expect(phone.getByText('The connection to the reader dropped')).toBeVisible();
    await panel(phone).set({ reader: 'untouched' });
    await tap(phone, 'Retake');
    await arriveAt(phone, 'Press your right thumb on the reader');
    await expect(phone.getByRole('status')).toHaveText('The reader is ready');
    await checkScreen(phone, 'thumbprint waiting');
    await tap(phone, 'Cancel');
    await expect(thumbprintPreview(phone)).toBeVisible();
  });

  await test.step('so does going back and signing again', async () => {
    await tap(phone, 'Back');
    await tap(phone, 'Done');
    await handedBack(phone);
  });

  await submit(phone);
  await expect(phone.getByRole('img', { name: 'Thumbprint of JANE MARIE SPECIMEN' })).toBeVisible();
  const [{ thumbprint }] = (await syncedRecord(notary)).signers;
  expect(thumbprint).toMatchObject({ finger: 'right_thumb', consentedAt: expect.any(String) });
  const [png] = (await notary.journal.images([thumbprint.image])).values();
  expect(Buffer.compare(decode(png).data, drawThumbprint(1))).toBe(0);
});

test('one signer’s inked print is photographed, and the other’s reason for none is recorded', async ({
  phone,
  notary,
}) => {
  await prepareDeed(phone, 'borrower', 'coBorrower');
  await handOverAndDraw(phone);
  await tap(phone, 'I agree');
  await pick(phone, 'Finger', 'Right index finger');
  await panel(phone).set({ camera: 'denied', unlock: 'refused' });
  await tap(phone, 'Take photo');
  await tap(phone, 'Open settings');
  await checkScreen(phone, 'thumbprint camera denied');
  expect((await panel(phone).events()).at(-1)).toMatch(/^Unlock: Only the notary can open/);

  await panel(phone).set({ camera: 'allowed', unlock: 'unlocked' });
  await tap(phone, 'Take photo');
  await expect(thumbprintPreview(phone)).toBeVisible();
  await pick(phone, 'Finger', 'Left thumb');
  await expect(row(phone, 'Finger')).toContainText('Left thumb');
  // The notary takes the phone back before Done.
  await tap(phone, 'Notary unlock');
  await handedBack(phone);

  await handOverAndDraw(phone);
  await tap(phone, 'No thumbprint');
  await arriveAt(phone, 'Why no thumbprint?');
  await checkScreen(phone, 'thumbprint reasons');
  await tap(phone, 'Another reason');
  await tap(phone, 'Record reason');
  await expect(phone.getByRole('alert')).toHaveText('Write the reason.');
  await fill(phone, { Reason: ' Both hands  bandaged ' });
  await tap(phone, 'Record reason');
  await handedBack(phone);

  await submit(phone);
  const [jane, robert] = (await syncedRecord(notary)).signers;
  expect(jane.thumbprint).toMatchObject({ finger: 'left_thumb', image: { type: 'image/jpeg' } });
  expect(robert.noThumbprintReason).toBe('Both hands bandaged');
  expect(robert).not.toHaveProperty('thumbprint');
});

test('a signer reads Spanish, and the next starts in English with the same way of taking prints', async ({
  phone,
  notary,
}) => {
  await prepareDeed(phone, 'borrower', 'coBorrower');
  await handOverAndDraw(phone);
  await tap(phone, 'Español');
  await arriveAt(phone, 'Firme abajo con el dedo');
  await expect(phone.getByRole('listitem')).toHaveText(/Grant Deed.*Reconocimiento de firma/);
  await checkScreen(phone, 'signer in Spanish');
  await tap(phone, 'Acepto');
  await panel(phone).set({ reader: 'untouched' });
  await pick(phone, 'Método', 'Lector Bluetooth');
  await tap(phone, SIMULATED_READER.name);
  await arriveAt(phone, 'Ponga el pulgar derecho sobre el lector');
  await pick(phone, 'Método', 'Foto de una huella en tinta');
  await tap(phone, 'Sin huella');
  await tap(phone, 'No deseo darla');
  await handedBack(phone);

  await handOverAndSign(phone, { thumbprint: 'photo' });
  await submit(phone);
  expect((await syncedRecord(notary)).signers).toMatchObject([
    { language: 'es', noThumbprintReason: 'Signer declined' },
    { language: 'en', thumbprint: { image: { type: 'image/jpeg' } } },
  ]);
});
