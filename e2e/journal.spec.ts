import { signIn } from './support/account';
import { arriveAt, button, fill, openTab, tap } from './support/controls';
import { recordEntry } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { chooseDates, entryCards, expectListed, searchFor } from './support/journal';

test('acceptance 8: two entries submitted in airplane mode are counted, and sync when the signal returns', async ({
  phone,
  notary,
}) => {
  await panel(phone).set({ airplane: true });
  for (const license of ['borrower', 'coBorrower']) {
    await recordEntry(phone, { license });
    await tap(phone, 'Back');
  }
  await expect(phone.getByTestId('sync-badge')).toHaveText(/2 to sync/);

  await phone.reload();
  await expect(phone.getByTestId('sync-badge')).toHaveText(/2 to sync/);
  await expect(button(phone, /Number pending.*Waiting to sync$/)).toHaveText([/Waiting/, /Waiting/]);
  await checkScreen(phone, 'journal offline');

  await panel(phone).set({ airplane: false });
  await expect(button(phone, /, Synced$/)).toHaveCount(2);
  await expect(phone.getByTestId('sync-badge')).toBeHidden();
  await notary.sync();
  expect((await notary.journal.receipt()).position).toBe(2);
});

test('an entry whose number another phone took is renumbered, and the notary is told', async ({
  phone,
  notary,
}) => {
  await panel(phone).set({ airplane: true });
  await notary.record();
  await notary.sync();
  await recordEntry(phone);
  await arriveAt(phone, 'Entry 1');

  await panel(phone).set({ airplane: false });
  await arriveAt(phone, 'Entry 2');
  await expect(phone.getByText('Recorded as entry 1, and now entry 2.')).toBeVisible();

  await phone.goto('/');
  await expectListed(phone, [2, 1]);
  await checkScreen(phone, 'journal renumbered');
  await tap(phone, 'Got it');
  await expect(button(phone, 'Got it')).toBeHidden();
});

test('an entry is found by name, ID number, title or date, and corrected', async ({ notary, openPhone }) => {
  await notary.record({
    at: '2026-03-07T20:00:00Z',
    signers: [{ firstName: 'José', lastName: 'O’Núñez-Featherstonehaugh', idNumber: 'D123-4567' }],
    documents: ['Grant Deed', 'Affidavit of Death of Joint Tenant'],
    thumbprints: true,
    amounts: { feeCents: 30_000, mileageTenths: 124, stampCount: 2 },
  });
  await notary.record({ at: '2026-05-02T20:00:00Z', signers: [{ lastName: 'Grant' }], documents: ['Will'] });
  const phone = await openPhone();
  await expectListed(phone, [2, 1]);

  for (const [text, numbers] of [
    ['JOSE nunez', [1]],
    ['grant', [2, 1]],
    [' d1234567', [1]],
    ['zebra', []],
  ]) {
    await searchFor(phone, text);
    await expectListed(phone, numbers);
  }
  await checkScreen(phone, 'journal no match');
  await tap(phone, 'Show all entries');
  await chooseDates(phone, '3/1/2026', 'Mar 31, 2026');
  await expectListed(phone, [1]);

  await entryCards(phone).click();
  await expect(phone.getByRole('img', { name: /^Thumbprint of José/ })).toBeVisible();
  await checkScreen(phone, 'entry');

  await tap(phone, 'Add correction note');
  const sheet = phone.getByRole('dialog');
  await tap(sheet, 'Amend fees, miles or stamps');
  await fill(sheet, { 'Notarial fee': '$30' });
  await tap(sheet, 'Add correction');
  await expect(sheet.getByRole('alert')).toBeVisible();
  await checkScreen(phone, 'correction');
  await fill(sheet, { 'Correction note': 'The fee was $30, not $300.' });
  await button(sheet, 'Add correction').dblclick();
  expect(await phone.evaluate(() => String(getSelection()))).toBe('');

  await expect(phone.getByTestId('correction')).toHaveText([/The fee was \$30, not \$300\..*Synced/]);
  await expect(phone.getByText('$30.00 (corrected from $300.00)')).toBeVisible();
});

test('while a journal is restoring, its newest entry opens, and part of it is not printed or totaled as the whole', async ({
  notary,
  page: phone,
}) => {
  await notary.recordSamples(55);
  await notary.sync();
  let finishRestore;
  const finished = new Promise((resolve) => (finishRestore = resolve));
  await phone.route(/\/ledger\?.*position=50\b/, (route) => finished.then(() => route.continue()));
  const firstPage = /\/ledger\?.*position=0\b/;
  await phone.route(firstPage, (route) => route.abort());
  await signIn(phone, notary);
  await expect(phone.getByText('Waiting for the server')).toBeVisible();
  await expect(phone.getByText('No entries yet')).toBeHidden();
  await checkScreen(phone, 'before the first page');
  await phone.unroute(firstPage);
  await panel(phone).leaveFor(0);
  await expect(phone.getByRole('progressbar', { name: 'Restoring your journal' })).toBeVisible();
  await searchFor(phone, '#55');
  await expectListed(phone, [55]);
  await entryCards(phone).click();
  await arriveAt(phone, 'Entry 55');
  await tap(phone, 'Print/Share PDF');
  await expect(phone.getByRole('dialog')).toContainText('still restoring');
  await phone.keyboard.press('Escape');
  await tap(phone, 'Back');

  await phone.route(/\/entries\?/, (route) => route.abort());
  await searchFor(phone, '#54');
  await expect(phone.getByText('Only the entries restored so far')).toBeVisible();
  await checkScreen(phone, 'journal partly restored');
  await searchFor(phone, '');

  await openTab(phone, 'Business');
  await arriveAt(phone, 'Your journal is still restoring');
  await expect(button(phone, 'Export CSV')).toBeHidden();
  await openTab(phone, 'Journal');
  await tap(phone, 'Print the journal');
  await expect(phone.getByRole('dialog')).toContainText('still restoring');
  await checkScreen(phone, 'journal restoring');

  finishRestore();
  await expect(phone.getByRole('dialog').getByRole('button', { name: /^Print/ })).toBeVisible();
});
