import { button, field, fill, openTab, pick, row, tap } from './support/controls';
import {
  addDocuments,
  handOverAndSign,
  lockedEntry,
  part,
  scanId,
  startEntry,
  submit,
  fillDetails,
  inSheet,
  sheet,
  typeSigner,
} from './support/editor';
import { checkScreen, expect, test } from './support/fixtures';
import { changeTemplate, recordShown } from './support/other-phone';
import { handedBack, sign } from './support/signing';
import { saveCommission } from '../src/core/account/setup';

test('acceptance 4: a required phone left empty blocks Submit and is highlighted', async ({
  openPhone,
  notary,
}) => {
  await changeTemplate(notary, { phone: { required: true }, idPhoto: { enabled: true } });
  const phone = await openPhone({ switches: { location: 'denied' } });
  await startEntry(phone);
  await tap(phone, 'Enter manually');
  await expect(field(phone, 'First name')).toBeFocused();
  await phone.keyboard.type('Zoë\n\n O’Neil \n12½ Elm St\nDavis\nca');
  await pick(phone, 'ID type', 'State ID');
  await fill(phone, {
    'ID number': 'Y123',
    'ID issuer': 'california',
    'ID issue date': 'Mar 7, 2021',
    'ID expiration date': '03072061',
  });
  await row(phone, 'ID photo').click();
  await expect(phone.getByRole('img', { name: 'ID photo' })).toBeVisible();
  await tap(phone, 'Done');
  await fillDetails(phone, { 'Fee for the job': ' 12.5 ' });
  await tap(phone, 'Add Affidavit');
  await handOverAndSign(phone);

  await tap(phone, 'Submit');
  await expect(field(phone, 'Phone')).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.getByText('Phone is required.')).toBeInViewport();
  await checkScreen(phone, 'editor with a missing field');

  await fill(phone, { Phone: '916 555 0142' });
  await expect(phone.getByText('Phone is required.')).toBeHidden();
  await tap(phone, 'Done');
  await submit(phone, 1);
  await expect(phone.getByText('Location unavailable')).toBeVisible();
  expect(await recordShown(phone, notary)).toMatchObject({
    location: { status: 'unavailable' },
    amounts: { feeCents: 1250 },
    signers: [
      {
        lastName: 'O’Neil',
        street: '12½ Elm St',
        region: 'CA',
        idIssuer: 'CA',
        idIssued: '2021-03-07',
        idExpires: '2061-03-07',
        idPhoto: { type: 'image/jpeg' },
        source: 'manual',
      },
    ],
  });
});

test('acceptance 5: Submit, even tapped twice, numbers, stamps and locks one entry', async ({
  openPhone,
  notary,
}) => {
  await notary.record();
  const phone = await openPhone();
  await expect(phone.getByTestId('entry-card')).toHaveCount(1);
  await startEntry(phone);
  await scanId(phone);
  await addDocuments(phone, 'Affidavit');
  await tap(phone, 'No charge');
  await handOverAndSign(phone);
  const draftUrl = phone.url();
  const before = Date.now();
  await button(phone, 'Submit').evaluate((control: HTMLElement) => [control.click(), control.click()]);

  await lockedEntry(phone, 2);
  await expect(phone.getByText('38.57661, -121.49342')).toBeVisible();
  await expect(phone.getByRole('textbox')).toHaveCount(0);
  await expect(phone.getByRole('button', { name: /Submit|Save draft|Remove|Scan ID/ })).toHaveCount(0);
  const submittedAt = Date.parse((await recordShown(phone, notary)).submittedAt);
  expect(submittedAt).toBeGreaterThanOrEqual(before);
  expect(submittedAt).toBeLessThanOrEqual(Date.now());

  await phone.goto(draftUrl);
  await lockedEntry(phone, 2);
  await tap(phone, 'Back');
  await expect(phone.getByTestId('entry-card')).toHaveCount(2);
  await openTab(phone, 'Drafts');
  await expect(phone.getByText('No drafts')).toBeVisible();
});

test('acceptance 7: one signature shows on all three of a signer’s documents', async ({ phone, notary }) => {
  await startEntry(phone);
  await checkScreen(phone, 'editor empty');
  await scanId(phone);
  await tap(phone, 'Add documents');
  await checkScreen(phone, 'add documents sheet');
  await fill(phone, { 'Document titles': '1. Name Affidavit\n\n2) Bill of Sale\n • Travel Consent' });
  await tap(phone, 'Add 3 documents');
  await tap(phone, 'No charge');
  await handOverAndSign(phone);

  // A print that comes as an afterthought costs no second signature.
  await part(phone, 'signer', 'Jane').click();
  await tap(phone, 'Take their thumbprint');
  for (const step of ['I agree', 'Take photo', 'Done']) await tap(phone, step);
  await handedBack(phone);
  await submit(phone, 1);

  const acts = phone.getByTestId('act');
  await expect(acts).toContainText([/1\.1\s*Name Affidavit/, /1\.2\s*Bill of Sale/, /1\.3\s*Travel Consent/]);
  await expect(acts.getByRole('img', { name: 'Signature of Jane Marie Specimen' })).toHaveCount(3);
  expect((await recordShown(phone, notary)).signers).toMatchObject([
    { thumbprint: { finger: 'right_thumb' } },
  ]);
});

test('a list that changes after signing asks first, and only its signer signs again', async ({ phone }) => {
  await startEntry(phone);
  await scanId(phone, 'borrower');
  await scanId(phone, 'coBorrower');
  await addDocuments(phone, 'Name Affidavit', 'Lease');
  const lease = phone.getByTestId('document').last();
  await inSheet(lease, async (opened) => {
    await opened.getByRole('checkbox', { name: 'Robert' }).click();
    await checkScreen(phone, 'editor with a document open');
  });
  await inSheet(lease, () => pick(phone, 'Kind', 'Other'));
  await tap(phone, 'No charge');
  await handOverAndSign(phone);
  await handOverAndSign(phone);
  const signers = phone.getByTestId('signer');

  await lease.click();
  await fill(phone, { 'Document title': 'Sublease' });
  await tap(phone, 'Leave it as signed');
  await expect(field(phone, 'Document title')).toHaveValue('Lease');
  await expect(signers).toContainText(['Signed', 'Signed']);

  await fill(phone, { 'Document title': 'Sublease' });
  await tap(phone, 'Change and sign again');
  await tap(phone, 'Done');
  await expect(signers).toContainText(['To sign', 'Signed']);
  await tap(phone, 'Submit');
  await expect(part(phone, 'signer', 'Jane').getByText('A signature is required.')).toBeInViewport();
  await handOverAndSign(phone);
  await submit(phone, 1);
  await expect(phone.getByTestId('act')).toContainText([
    /Affidavit.*Jane/i,
    /Sublease.*Jane/i,
    /Affidavit.*Robert/i,
  ]);
});

test('each warning is raised once, at the moment it matters', async ({ openPhone, notary }) => {
  const { commission } = notary.journal.settings.getState().profile;
  await saveCommission(notary.journal, { ...commission, commissionExpiry: '2024-12-31' });
  const phone = await openPhone();
  const answer = (question: RegExp, label = 'Continue anyway') =>
    tap(phone.getByRole('dialog', { name: question }), label);
  await startEntry(phone);
  const signer = await typeSigner(phone, { 'Last name': 'Okafor', 'ID expiration date': 'Jan 2 2020' });
  await expect(signer).toContainText('ID expired');
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'Hand to signer');
  await answer(/ID expired/, 'Go back');

  await inSheet(signer, () => pick(phone, 'Identified by', 'Personal knowledge'));
  await tap(phone, 'Hand to signer');
  await answer(/personal knowledge/i);
  await sign(phone);

  await inSheet(part(phone, 'document', 'Affidavit'), () => pick(phone, 'Kind', 'Real property'));
  await inSheet(phone.getByTestId('details'), async (opened) => {
    await fill(opened, { 'Notarial fee': '$1,000' });
    await expect(opened.getByText('This is above the state maximum of $15.00.')).toBeVisible();
  });
  await tap(phone, 'Submit');
  for (const question of [/commission has expired/, /thumbprint/, /fee/]) await answer(question);
  await lockedEntry(phone, 1);
});

test('a returning signer is found from a few letters, and their ID is checked again', async ({
  openPhone,
  notary,
}) => {
  const walter = {
    firstName: 'Walter',
    lastName: 'Núñez',
    idMethod: 'id',
    idIssued: '2016-05-01',
    idExpires: '2024-05-01',
  } as const;
  await notary.record({
    at: '2023-03-01T18:00:00Z',
    signers: [walter],
    documents: ['Lien Waiver'],
    amounts: { feeCents: 1200 },
  });
  await notary.record({
    signers: [{ firstName: 'Priya', lastName: 'Raman' }],
    documents: ['Will of Priya Raman'],
    amounts: { feeCents: 1200 },
  });
  const phone = await openPhone();
  await expect(phone.getByTestId('entry-card')).toHaveCount(2);
  await startEntry(phone);
  await tap(phone, 'Add Lien Waiver');
  expect(await phone.locator('body').ariaSnapshot()).not.toMatch(/Raman|Núñez/);

  await tap(phone, 'Returning signer');
  const found = phone.getByRole('dialog', { name: 'Returning signer' });
  await expect(found).not.toContainText(/Raman|Núñez/);
  await found.getByRole('searchbox').fill('nun');
  await expect(found.getByRole('button', { name: 'Núñez' })).toContainText('ID expired');
  await expect(found).not.toContainText('Raman');
  await checkScreen(phone, 'returning signer sheet');
  await found.getByRole('button', { name: 'Núñez' }).click();

  await expect(sheet(phone).getByRole('alert')).toContainText('It expired on May 1, 2024');
  await tap(phone, 'Done');
  await expect(phone.getByTestId('details')).toContainText('$12.00');
  await tap(phone, 'Hand to signer');
  await expect(phone.getByRole('dialog', { name: 'ID expired' })).toBeVisible();
});

test('a double tap on a question’s answer does not reach Submit beneath it', async ({ phone }) => {
  await startEntry(phone);
  await scanId(phone, 'borrower');
  await scanId(phone, 'coBorrower');
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'No charge');
  await handOverAndSign(phone);
  await part(phone, 'signer', 'Robert').click();
  await tap(phone, 'Remove signer');
  await button(phone.getByRole('dialog'), 'Remove').dblclick({ delay: 20 });

  await fillDetails(phone, { Notes: 'The co-borrower stayed away.' });
  await submit(phone, 1);
  await expect(phone.getByText('The co-borrower stayed away.')).toBeVisible();
});
