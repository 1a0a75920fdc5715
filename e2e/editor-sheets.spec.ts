import { button, choose, fill, pick, row, swipeAway, tap, tapInMenu } from './support/controls';
import {
  addDocuments,
  handOverAndSign,
  inSheet,
  inWhenAndHow,
  part,
  pickTime,
  scanId,
  sheet,
  startEntry,
  submit,
  typeSigner,
} from './support/editor';
import { checkScreen, expect, test } from './support/fixtures';
import { recordShown } from './support/other-phone';
import { sign } from './support/signing';

test('two signers and three documents fit one screen, and a swipe removes one', async ({ phone }) => {
  await startEntry(phone);
  await scanId(phone, 'borrower');
  await scanId(phone, 'coBorrower');
  await tap(phone, 'Package');
  await tap(phone, /^Refinance/);
  for (const offer of (await sheet(phone).getByRole('checkbox').all()).slice(4)) await offer.uncheck();
  await checkScreen(phone, 'package tick list');
  await tap(phone, 'Add 4 documents');
  await swipeAway(phone.getByTestId('document').last());
  await expect(phone.getByTestId('document')).toHaveCount(3);

  await inSheet(part(phone, 'signer', 'Robert'), async (opened) => {
    await tap(opened, 'Signs for someone else');
    await tap(opened, 'Trustee');
    await fill(opened, { 'For whom': 'Specimen Family Trust' });
    await checkScreen(phone, 'editor with a signer open');
  });
  await expect(button(phone, 'No charge')).toBeInViewport({ ratio: 1 });
  await inSheet(phone.getByTestId('details'), async (opened) => {
    await fill(opened, { 'Fee for the job': '150' });
    await checkScreen(phone, 'editor with the fees open');
  });
  await expect(phone.getByText('$90.00 notarial + $60.00 other services')).toBeInViewport({ ratio: 1 });
  await expect(row(phone, 'Act type')).toBeInViewport({ ratio: 0.9 });
  await checkScreen(phone, 'editor summary');
});

test('a scan asks whose ID it is, and a title that the app does not know is asked about once', async ({
  phone,
  notary,
}) => {
  await startEntry(phone);
  await typeSigner(phone, { 'First name': 'Bob', 'Last name': 'Specimen' });
  await addDocuments(phone, 'Re: Form 7-B; Annex');
  await tap(phone, 'No charge');
  await tap(phone, 'Hand to signer');
  await checkScreen(phone, 'unknown title');
  await choose(phone, 'Neither');
  await sign(phone);

  await scanId(phone, 'coBorrower');
  await checkScreen(phone, 'same person');
  await choose(phone, 'Same person as Bob Specimen');
  await expect(phone.getByTestId('signer')).toHaveText([/Robert Alan Specimen.*Signed/]);
  await submit(phone, 1);
  expect(await recordShown(phone, notary)).toMatchObject({
    signers: [{ firstName: 'ROBERT', source: 'scan', signedAs: 'Bob Specimen' }],
    documents: [{ title: 'Re: Form 7-B; Annex' }],
  });

  await tap(phone, 'Back');
  await startEntry(phone);
  await scanId(phone);
  await inSheet(part(phone, 'signer', 'Jane'), async (opened) => {
    await pick(phone, 'ID type', 'Passport');
    await tap(phone, 'Use another ID');
    await fill(opened, { 'ID expiration date': '07 03 2061', 'ID issuer': 'Mexico', 'ID number': 'G55' });
    await tap(opened, 'Mar 7, 2061');
  });
  await addDocuments(phone, 're: form 7-b; annex');
  await tap(phone, 'No charge');
  await handOverAndSign(phone);
  await submit(phone, 2);
  const [{ source, idIssued, idExpires }] = (await recordShown(phone, notary)).signers;
  expect({ source, idIssued, idExpires }).toEqual({ source: 'manual', idExpires: '2061-03-07' });
});

test('a late entry takes a photo in place of a signature, and a wrong clock is asked about', async ({
  phone,
  notary,
}) => {
  await startEntry(phone);
  await inWhenAndHow(phone, async (opened) => {
    await opened.getByRole('switch', { name: 'Late entry' }).click();
    await pickTime(phone, '2026-12-05T14:00');
    await checkScreen(phone, 'when and how');
    await tap(opened, 'Phones were not allowed');
  });
  await typeSigner(
    phone,
    { 'Last name': 'Okafor', 'ID number': 'K7', 'ID issuer': 'CDCR', 'ID expiration date': '1/1/2061' },
    'Inmate ID',
  );
  await tapInMenu(phone, 'Add someone else');
  await choose(phone, 'Interpreter');
  await fill(phone, { 'Last name': 'Ruiz' });
  await tap(phone, 'Done');
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'No charge');
  await inSheet(row(phone, 'Place'), (opened) => fill(opened, { Place: 'County jail' }));
  await tap(phone, 'Photograph Okafor’s line');
  await expect(part(phone, 'signer', 'Okafor')).toContainText('Signed');
  await checkScreen(phone, 'editor late');

  await phone.clock.setSystemTime(0);
  await tap(phone, 'Submit');
  await expect(phone.getByRole('dialog', { name: 'Is this phone’s clock right?' })).toContainText(
    /1969|1970/,
  );
  await tap(phone, 'Go back');
  await phone.clock.setSystemTime(Date.now());
  await submit(phone, 1);
  expect(await recordShown(phone, notary)).toMatchObject({
    localDate: '2026-12-05',
    signers: [{ signedOnPaper: true, signature: { type: 'image/jpeg' } }],
    witnesses: [{ role: 'interpreter' }],
  });
});
