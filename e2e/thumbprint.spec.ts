import { decode } from 'fast-png';

import { button, choose, fill, openTab, tap } from './support/controls';
import { addDocuments, part, scanId, startEntry, submit, toggle } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { syncedRecord } from './support/other-phone';
import { draw, handedBack, thumbprintPreview } from './support/signing';
import { SIMULATED_READER } from '../dev/reader/simulator';
import { drawThumbprint } from '../dev/reader/thumbprint';

async function prepareDeed(phone, ...licenses) {
  await startEntry(phone);
  for (const license of licenses) await scanId(phone, license);
  await addDocuments(phone, 'Grant Deed');
  await fill(phone, { 'Notarial fee': '15' });
}

async function signUpToThumbprint(phone) {
  await tap(phone, 'Hand to signer');
  await draw(phone);
  await tap(phone, 'Next: thumbprint');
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
  await signUpToThumbprint(phone);
  await expect(phone.getByText('proof that it was you who signed')).toBeVisible();
  await checkScreen(phone, 'thumbprint consent');
  await tap(phone, 'I agree');
  await expect(thumbprintPreview(phone)).toBeVisible();
  await checkScreen(phone, 'thumbprint preview');

  await test.step('a retake that drops or is canceled keeps the first print', async () => {
    await panel(phone).set({ reader: 'dropped' });
    await tap(phone, 'Retake with reader');
    await expect(phone.getByText('The connection to the reader dropped')).toBeVisible();
    await panel(phone).set({ reader: 'untouched' });
    await tap(phone, 'Retake with reader');
    await expect(phone.getByRole('status')).toHaveText('Press your right thumb flat on the reader');
    await checkScreen(phone, 'thumbprint waiting');
    await tap(phone, 'Cancel');
    await expect(thumbprintPreview(phone)).toBeVisible();
  });

  await tap(phone, 'Done');
  await handedBack(phone);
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
  await signUpToThumbprint(phone);
  await tap(phone, 'I agree');
  await choose(phone, 'Left thumb');
  await panel(phone).set({ camera: 'denied', unlock: 'refused' });
  await tap(phone, 'Photograph an inked print');
  await tap(phone, 'Open settings');
  await checkScreen(phone, 'thumbprint camera denied');
  expect((await panel(phone).events()).at(-1)).toMatch(/^Unlock: Only the notary can open/);

  await panel(phone).set({ camera: 'allowed', unlock: 'unlocked' });
  await tap(phone, 'Photograph an inked print');
  await expect(thumbprintPreview(phone)).toBeVisible();
  await tap(phone, 'Done');
  await handedBack(phone);

  await test.step('signing again keeps the print', async () => {
    await toggle(part(phone, 'signer', 'JANE'));
    await tap(phone, 'Have them sign again');
    await draw(phone);
    await tap(phone, /thumbprint$/);
    await expect(button(phone, 'I agree')).toBeVisible();
    await tap(phone, 'Notary unlock');
    await handedBack(phone);
  });

  await signUpToThumbprint(phone);
  await tap(phone, 'No thumbprint');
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
