import { addDays, format } from 'date-fns';
import { strFromU8, unzipSync } from 'fflate';

import {
  arriveAt,
  button,
  choose,
  field,
  fill,
  openSetting,
  openTab,
  pick,
  row,
  send,
  tap,
} from './support/controls';
import { downloadedBy } from './support/downloads';
import { handOverAndSign, lockedEntry, scanId, startEntry, submit } from './support/editor';
import { watchEffort } from './support/effort';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { expectListed } from './support/journal';
import { recordShown } from './support/other-phone';
import { printFromSheet } from './support/print';
import { SAMPLE_COMMISSION } from '../dev/samples/entries';
import { saveCommission } from '../src/core/account/setup';
import { CLIENT } from '../src/core/model/business';
import { PAPER_BOOK } from '../src/core/model/earlier';
import { newClient } from '../src/core/rules/business/clients';

const inDays = (days: number, as = 'yyyy-MM-dd') => format(addDays(new Date(), days), as);

test('day: two states', async ({ notary, openPhone }) => {
  await notary.record({
    signers: [{ lastName: 'Abara' }],
    documents: ['Affidavit'],
    amounts: { feeCents: 1500 },
  });
  const phone = await openPhone();
  await openSetting(phone, 'Profile and commission');
  await tap(phone, /^Add a state/);
  await expect(field(phone, 'Commission number')).toBeEmpty();
  await send(phone, { State: 'California' }, 'Continue');
  await expect(phone.getByText('You already hold a commission in California')).toBeVisible();
  await checkScreen(phone, 'add a state');
  await send(phone, { State: 'Arizona' }, 'Continue');
  await expect(phone.getByText('Arizona requires a paper journal')).toBeVisible();
  await tap(phone, 'Back');
  await send(
    phone,
    { State: 'Texas', 'Commission number': '13579', 'Commission expiration date': '3/1/2062' },
    'Continue',
  );
  await expect(phone.getByText('No ID number or thumbprint.')).toBeVisible();
  await tap(phone, 'Continue');
  await tap(phone, 'Keep both');
  await expect(phone.getByRole('group', { name: 'Texas' })).toContainText('No. 13579');
  await checkScreen(phone, 'commissions');
  await tap(phone, 'Back');
  await checkScreen(phone, 'settings with two states');

  // Scanned under the wrong state, which loses nothing until Submit.
  await startEntry(phone);
  await expect(row(phone, 'Commission')).toContainText('California');
  await scanId(phone, 'texas');
  const effort = await watchEffort(phone);
  await pick(phone, 'Commission', 'Texas');
  expect(await effort()).toEqual({ taps: 2, typed: 0 });
  await expect(phone.getByText(/will leave out.*ID number/)).toBeVisible();
  expect(await panel(phone).dumpDatabase()).toContain('48213975');
  await checkScreen(phone, 'editor with two states');
  await tap(phone, 'Add Vehicle Title');
  await tap(phone, 'Dated today');
  await tap(phone, 'State maximum $10.00');
  await handOverAndSign(phone);
  await submit(phone, 2);
  const texan = await recordShown(phone, notary);
  expect(texan.commission).toMatchObject({ state: 'TX', commissionNo: '13579' });
  expect(JSON.stringify(texan)).not.toContain('48213975');
  await tap(phone, 'Back');

  await startEntry(phone);
  await expect(row(phone, 'Commission')).toContainText('Texas');
  await pick(phone, 'Commission', 'California');
  await scanId(phone);
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'Usual $15.00');
  await handOverAndSign(phone);
  await submit(phone, 3);
  await tap(phone, 'Back');

  await openTab(phone, 'Journal');
  await tap(phone, 'Filter');
  await pick(phone, 'Commission', 'California');
  await tap(phone, 'Apply');
  await expectListed(phone, [3, 1]);
  await tap(phone, 'Print the journal');
  const { pages, text } = await printFromSheet(phone);
  expect(pages[0]).toMatch(
    /Notary Public, California.*left out \(No\. 2\) are under the notary’s other commissions.*Page 1 of/,
  );
  expect(text).toContain('D1234567');
  expect(text).not.toMatch(/Texas|Sampleton/i);

  await openTab(phone, 'Business');
  await phone.getByText(/No\. 13579.*1 entry · \$10\.00 notarial/s).scrollIntoViewIfNeeded();
  await expect(phone.getByText(/2 entries · \$30\.00 notarial/)).toBeVisible();
  await checkScreen(phone, 'totals by commission');
  await tap(phone, new RegExp(`^${inDays(0, 'MMMM yyyy')}`));
  await expectListed(phone, [3, 2, 1]);

  await openSetting(phone, 'Profile and commission');
  await tap(phone, /^Texas/);
  await expect(button(phone, /^Its entries/)).toContainText('1 entry · $10.00');
  await checkScreen(phone, 'commission');
  await tap(phone, /^Its entries/);
  await expectListed(phone, [2]);
});

test('Submit catches what Texas bars after a move that kept the old template', async ({ notary, phone }) => {
  await startEntry(phone);
  await expect(row(phone, 'Commission')).toHaveCount(0);
  await scanId(phone, 'texas');
  await tap(phone, 'Add Vehicle Title');
  await tap(phone, 'No charge');
  await handOverAndSign(phone, { thumbprint: 'pair' });
  await tap(phone, 'Save draft');

  // As a phone on release 1.0 does it.
  await saveCommission(notary.journal, { ...SAMPLE_COMMISSION, state: 'TX' });
  await notary.sync();
  await panel(phone).leaveFor(0);
  await openSetting(phone, /^State rules.*Texas/);
  await tap(phone, 'Review');
  await expect(phone.getByRole('dialog')).toContainText(
    /more than Texas allows: the ID number and thumbprint/,
  );
  await tap(phone, 'Use the preset');
  await tap(phone.getByRole('dialog', { name: 'Erase details from 1 draft?' }), 'Keep my template');
  await expect(phone.getByText('Your template was not changed')).toBeVisible();
  await tap(phone, 'Back');

  await openTab(phone, 'Drafts');
  await phone.getByTestId('draft-card').click();
  await tap(phone, 'Submit');
  await expect(phone.getByRole('dialog')).toContainText(/ID number.*thumbprint.*1 TAC/);
  await checkScreen(phone, 'barred fields');
  await choose(phone, 'Leave it out');
  await lockedEntry(phone, 1);
  const record = await recordShown(phone, notary);
  expect(record.commission.state).toBe('TX');
  expect(JSON.stringify(record)).not.toMatch(/48213975|thumbprint/);
});

test('day: retiring', async ({ notary, openPhone }) => {
  await saveCommission(notary.journal, {
    ...SAMPLE_COMMISSION,
    commissionNo: '1111111',
    commissionExpiry: '2022-05-01',
  });
  await notary.record({ signers: [{ lastName: 'Abara' }] });
  await saveCommission(notary.journal, { ...SAMPLE_COMMISSION, commissionExpiry: inDays(20) });
  await notary.record({ signers: [{ lastName: 'Nguyen' }] });
  const { randomId } = notary.device.cryptography;
  await notary.journal.items.save(CLIENT, newClient(randomId(), 'Harbor Title'));
  await notary.journal.items.save(PAPER_BOOK, {
    id: randomId(),
    name: 'Book 1',
    from: '2015-01-05',
    keptAt: 'Attic safe',
  });
  const phone = await openPhone();
  const warning = phone.getByText('Your commission expires in 20 days');
  await expect(warning).toBeVisible();

  await tap(phone, 'Renew or close');
  await tap(phone, /^Close this commission/);
  await tap(phone, 'Close commission');
  await expect(phone.getByText('Choose why it ended.')).toBeVisible();
  await pick(phone, 'Reason', 'Resigned or retired');
  await checkScreen(phone, 'close commission');
  await tap(phone, 'Close commission');
  await arriveAt(phone, 'Commission closed');
  const duty = `Deliver the journal to the county clerk by ${inDays(30, 'MMM d, yyyy')}.`;
  await expect(phone.getByText(duty)).toBeVisible();
  await checkScreen(phone, 'commission closed');

  await tap(phone, /^Closing statement/);
  const statement = await printFromSheet(phone);
  expect(statement.pages).toHaveLength(1);
  expect(statement.text).toMatch(/No\. 1111111.*Resigned or retired.*2 entries.*No\. 1 of.*No\. 2 of/);
  expect(statement.text).toContain(duty);
  expect(statement.text).not.toMatch(/Abara|Nguyen/);

  await tap(phone, /^The journal as a PDF/);
  const journal = await printFromSheet(phone);
  expect(journal.text).toMatch(/Abara.*Nguyen/);
  const receiptCode = (text: string) => /Receipt code ([0-9a-f ]{64,})/i.exec(text)![1];
  expect(receiptCode(journal.text)).toBe(receiptCode(statement.text));

  await tap(phone, /^The archive/);
  const savedText = async () =>
    Object.values(unzipSync((await downloadedBy(phone, 'Save to a folder')).buffer))
      .map((file) => strFromU8(file))
      .join();
  const archive = await savedText();
  await expect(phone.getByText('The archive holds 2 entries.')).toBeVisible();
  expect([/Nguyen/.test(archive), /Harbor Title|Attic safe/.test(archive)]).toEqual([true, false]);
  await tap(phone, /^Your private records/);
  expect(await savedText()).toMatch(/Harbor Title.*Attic safe/s);
  await expect(phone.getByText('It holds 3 spreadsheets.')).toBeVisible();
  await checkScreen(phone, 'private records');

  await phone.goto('/');
  await expectListed(phone, [2, 1]);
  await expect(warning).toHaveCount(0);
  await startEntry(phone);
  await expect(phone.getByText('Your California commission is closed')).toBeVisible();
});

test('a renewal needs its new date, keeps the old term, and is not dropped without a question', async ({
  phone,
  notary,
}) => {
  await openSetting(phone, 'Profile and commission');
  await tap(phone, 'Renew');
  await send(phone, { 'Commission number': '9753100' }, 'Save');
  await expect(phone.getByText(/^Enter the new date/)).toBeVisible();
  await fill(phone, { 'Commission expiration date': '6/30/2064' });
  await checkScreen(phone, 'renew');
  await tap(phone, 'Back');
  await tap(phone, 'Keep editing');
  await tap(phone, 'Save');
  await expect(button(phone, /^California/)).toHaveText([
    /9753100/,
    new RegExp(SAMPLE_COMMISSION.commissionNo),
  ]);
  await expect
    .poll(() => notary.sync().then(notary.journal.commission))
    .toMatchObject({ commissionNo: '9753100' });
});
