import { button, fill, openTab, tap } from './support/controls';
import { addDocuments, handOverAndSign, inSheet, part, scanId, startEntry } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { draw, DRAWINGS, handedBack, signaturePad } from './support/signing';

const ink = (phone) => signaturePad(phone).locator('path');

test('acceptance 6: a signer sees nobody else, and only the notary’s unlock ends their turn', async ({
  notary,
  openPhone,
}) => {
  const earlier = await notary.record({ signers: [{ firstName: 'Ada', lastName: 'Yesterday' }] });
  const phone = await openPhone();
  await expect(phone.getByText(/Ada.*Yesterday/)).toBeVisible();
  // Signer mode has to hold without the app's lock.
  await openTab(phone, 'Settings');
  await phone.getByRole('switch', { name: /lock/i }).click();
  await expect(phone.getByRole('switch', { name: /lock/i })).not.toBeChecked();
  await startEntry(phone);
  await scanId(phone, 'borrower');
  await scanId(phone, 'texas');
  await addDocuments(phone, 'Occupancy Affidavit', 'Name Affidavit');
  await inSheet(part(phone, 'document', 'Name Affidavit'), (opened) =>
    opened.getByRole('checkbox', { name: 'Luis Sampleton' }).uncheck(),
  );
  await handOverAndSign(phone);

  async function expectOnlyLuis(heading = 'LUIS SAMPLETON') {
    await expect(phone.getByRole('heading', { name: heading })).toBeVisible();
    const others = /JANE|SPECIMEN|ALDER|D1234567|Name Affidavit|Yesterday|Settings|Submit/i;
    expect(await phone.locator('body').innerText()).not.toMatch(others);
    expect(await phone.locator('body').ariaSnapshot()).not.toMatch(others);
  }

  await panel(phone).set({ unlock: 'refused' });
  await tap(phone, 'Hand to Luis');
  await expectOnlyLuis();
  await expect(phone.getByRole('listitem')).toHaveText([/Occupancy Affidavit/]);
  await expect(ink(phone)).toHaveCount(0);

  await test.step('Back, a refused unlock, a link and a restart all stay in signer mode', async () => {
    await phone.goBack();
    await tap(phone, 'Notary unlock');
    await expectOnlyLuis();
    await phone.goto(`/entry/${earlier.record.id}`);
    await expectOnlyLuis();
    await draw(phone);
    await tap(phone, 'Done');
    await expectOnlyLuis('Thank you');
    await checkScreen(phone, 'signer done');
    await panel(phone).set({ unlock: 'no_passcode' });
    await phone.goto('/');
  });

  await test.step('a phone with no passcode asks for the account password', async () => {
    await tap(phone, 'Notary unlock');
    await fill(phone, { Password: 'a guess by the signer' });
    await tap(phone, 'Continue');
    await expect(phone.getByRole('alert')).toBeVisible();
    await expectOnlyLuis('Enter your password');
    await fill(phone, { Password: notary.password });
    await tap(phone, 'Continue');
    await handedBack(phone);
  });

  await expect(part(phone, 'signer', 'JANE')).toContainText('Signed');
  await expect(part(phone, 'signer', 'LUIS')).toContainText('Signed');
});

test('the pad refuses nothing and a dot, and keeps a signature when the phone turns', async ({ phone }) => {
  await startEntry(phone);
  await scanId(phone);
  await addDocuments(phone, 'Affidavit', 'Errors and Omissions and Compliance Agreement', 'Vehicle Title');
  await tap(phone, 'Hand to signer');

  await tap(phone, 'Done');
  await expect(phone.getByRole('alert')).toHaveText('Please sign here first.');
  await draw(phone, DRAWINGS.dot);
  await tap(phone, 'Done');
  await expect(phone.getByRole('alert')).toHaveText('That’s too small. Please sign larger.');
  await checkScreen(phone, 'signer upright');
  await tap(phone, 'Clear');
  await expect(ink(phone)).toHaveCount(0);

  await phone.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await signaturePad(phone).boundingBox()).x).toBeGreaterThan(300);
  await draw(phone);
  const wide = await ink(phone).boundingBox();

  await phone.setViewportSize({ width: 390, height: 844 });
  await expect(async () => {
    const narrow = await ink(phone).boundingBox();
    expect(narrow.x + narrow.width).toBeLessThan(390);
    expect(narrow.width / narrow.height).toBeCloseTo(wide.width / wide.height, 0);
  }).toPass();
  await tap(phone, 'Done');
  await handedBack(phone);
  await expect(part(phone, 'signer', 'JANE')).toContainText('Signed');
  await expect(button(phone, 'Hand to signer')).toBeHidden();
});
