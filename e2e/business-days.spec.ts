import type { Page } from '@playwright/test';

import { exportedCsv, figure } from './support/business';
import {
  arriveAt,
  button,
  choose,
  field,
  fill,
  openTab,
  pick,
  row,
  tap,
  tapInMenu,
} from './support/controls';
import { addDocuments, handOverAndSign, scanId, sheet, startEntry, submit } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { entryCards, searchFor } from './support/journal';
import { printFromSheet } from './support/print';
import { signInToViewer } from './support/viewer';
import { bookkeeper } from '../dev/samples/business';
import { PAYMENT, EXPENSE } from '../src/core/model/business';
import { CONFIRMATIONS } from '../src/core/rules/orders/__tests__/confirmations';

const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function marksOf(notary) {
  await notary.sync();
  const { items } = await notary.journal.entries({}, { order: 'oldest', limit: 100 });
  return items.map(({ hash, corrections }) => [hash, corrections.length]);
}

const synced = (notary, kind, count) =>
  expect
    .poll(() => notary.sync().then(async () => (await notary.journal.items.list(kind)).items.length))
    .toBe(count);

async function save(page: Page, textByLabel: Record<string, string> = {}) {
  await fill(sheet(page), textByLabel);
  await tap(sheet(page), 'Save');
}

test('day: payday', async ({ notary, openPhone, viewer }) => {
  test.slow();
  const at = new Date(Date.now() - 40 * 86_400_000);
  await notary.record({
    at,
    signers: [{ firstName: 'Hana', middleName: undefined, lastName: 'Novak' }],
    amounts: { feeCents: 3000, otherFeeCents: 9000 },
  });
  const phone = await openPhone();

  await openTab(phone, 'Drafts');
  await tap(phone, 'Paste an order');
  await field(phone, 'Confirmation').fill(CONFIRMATIONS['a signing service’s form'][0]);
  await checkScreen(phone, 'paste an order');
  await tap(phone, 'Review');
  await expect(field(phone, 'Fee')).toHaveValue('$150.00');
  await expect(phone.getByTestId('unplaced')).toContainText('Scanbacks required');
  await checkScreen(phone, 'check the order');
  await tap(phone, 'Make the draft');
  await expect(phone.getByText('Check the order')).toBeHidden();

  await expect(phone.getByTestId('job')).toContainText('Bluebird Signing Services');
  await checkScreen(phone, 'draft from an order');
  await tap(phone, 'Directions');
  await tap(phone, 'Call');
  await choose(phone, 'Robert Specimen');
  await expect.poll(async () => JSON.stringify(await panel(phone).events())).toContain('(916) 555-0177');
  expect(JSON.stringify(await panel(phone).events())).toContain('2570 Alder Grove Way, Sacramento');
  await scanId(phone, 'borrower');
  await scanId(phone, 'coBorrower');
  await addDocuments(phone, 'Occupancy Affidavit');
  await handOverAndSign(phone);
  await handOverAndSign(phone);
  await submit(phone, 2);

  await tap(phone, /^Invoice and payments/);
  await tap(phone, 'Add a charge');
  await pick(phone, 'For', 'Scanbacks');
  await save(phone, { Amount: '20' });
  await tap(phone, 'Add miles');
  await save(phone, { Miles: '14.5' });
  await expect(figure(phone, 'Unpaid')).toContainText('$170.00');
  await checkScreen(phone, 'job');
  await tap(phone, 'Invoice');
  const invoice = await printFromSheet(phone);
  expect(invoice.pages).toHaveLength(1);
  for (const words of [
    'Bluebird Signing Services',
    '4471902',
    'Jurat 2 $15.00 $30.00',
    'Scanbacks $20.00',
    'Balance due $170.00',
  ])
    expect(invoice.text).toContain(words);
  expect(invoice.text).not.toContain('D1234567');
  await tap(phone, 'Back');
  await tap(phone, 'Back');

  // A call from the same company: the draft takes its usual fee.
  await startEntry(phone);
  await tapInMenu(phone, 'Bill a client');
  await pick(phone, 'Client', 'Bluebird Signing Services');
  await checkScreen(phone, 'who pays');
  await save(phone, { 'Order number': '4471950' });
  await scanId(phone, 'borrower');
  await addDocuments(phone, 'Affidavit');
  await handOverAndSign(phone);
  await submit(phone, 3);
  await shown(phone, 'Received by Sealbook');
  const marks = await marksOf(notary);

  const second = await openPhone();
  await entryCards(second).filter({ hasText: 'Novak' }).click();
  await tap(second, 'Receipt, client and miles');
  await row(second, 'Client').click();
  await pick(second, 'Client', 'Bluebird Signing Services');
  await save(second);
  await shown(second, '10 days overdue');
  await tap(second, 'Back');
  await tap(second, 'Back');
  await openTab(second, 'Business');
  await expect(figure(second, 'Unpaid')).toHaveText(/\$440\.00.*\$120\.00 overdue/);
  await checkScreen(second, 'business owed');

  await tap(second, 'Mark paid: Hana Novak');
  await expect(figure(second, 'Unpaid')).toHaveText('Unpaid$320.00');
  await tap(second, 'Undo');
  await expect(figure(second, 'Unpaid')).toContainText('$440.00');
  await tap(second, 'See all');
  await arriveAt(second, 'Bluebird Signing Services');
  await checkScreen(second, 'owed');
  await tap(second, 'Add a payment');
  await tap(second, 'Select all');
  await expect(field(second, 'Amount')).toHaveValue('$440.00');
  await checkScreen(second, 'payment');
  await save(second, { 'Check number': '90417' });
  await arriveAt(second, 'Nothing is owed');
  await synced(notary, PAYMENT, 3);

  await phone.goto('/');
  await searchFor(phone, '4471902');
  await tap(phone, /^Order 4471902/);
  await tap(phone, 'Receipt');
  const receipt = await printFromSheet(phone);
  expect(receipt.text).toContain('Check 90417 -$170.00');
  await tap(phone, /^Entry 2\b/);
  await tap(phone, 'Print/Share PDF');
  expect((await printFromSheet(phone)).text).not.toMatch(/Bluebird|4471902|Check 90417|Scanbacks/);

  await signInToViewer(viewer, notary);
  await searchFor(viewer, 'bluebird');
  await tap(viewer, /^Bluebird Signing Services/);
  await expect(viewer.getByTestId('job')).toHaveText([/Paid/, /Paid/, /Novak.*\$120\.00 · Paid/]);
  await checkScreen(viewer, 'viewer client');
  expect(await marksOf(notary)).toEqual(marks);
  expect(marks.map(([, corrections]) => corrections)).toEqual([0, 0, 0]);
});

test('day: taxes', async ({ notary, openPhone, viewer }) => {
  test.slow();
  const books = bookkeeper(notary.journal);
  const harbor = await books.client('Harbor Title', { usualFeeCents: 15000 });
  const signers = [{ firstName: 'Marisol', middleName: undefined, lastName: 'Quintero' }];
  const dayIn = (month: number, day: number) => new Date(Date.UTC(2026, month, day, 18));

  // From December 2025 on, each month has a walk-in, and a signing that is paid in the next.
  for (let month = -1; month < 12; month++) {
    await notary.record({ at: dayIn(month, 3), documents: ['Letter'], amounts: { feeCents: 1500 } });
    const amounts = { feeCents: 4500, otherFeeCents: 10500, mileageTenths: 200 };
    const signing = await notary.record({
      at: dayIn(month, 10),
      documents: ['Note'],
      signers,
      amounts,
      place: '17 Larkspur Way, Davis, CA 95616',
    });
    await books.pay(
      [await books.bill(signing, { clientId: harbor })],
      dayIn(month + 1, 5)
        .toISOString()
        .slice(0, 10),
    );
  }
  const late = await notary.record({
    at: dayIn(11, 20),
    documents: ['Note'],
    amounts: { feeCents: 1500, otherFeeCents: 8500 },
  });
  await books.bill(late, { clientId: harbor });
  const marks = await marksOf(notary);

  const phone = await openPhone();
  await openTab(phone, 'Business');
  await tap(phone, 'Clients');
  await shown(phone, 'Owes $100.00');
  await checkScreen(phone, 'clients');
  await tap(phone, 'New client');
  await save(phone, { Name: 'harbor title inc.' });
  await shown(phone, 'Harbor Title is already a client.');
  await checkScreen(phone, 'new client');
  await save(phone, { Name: 'Summit Signings' });
  await tap(phone, 'Back');

  await tap(phone, 'Trips and expenses');
  await tap(phone, 'Add a trip');
  await save(phone, { Miles: '10', Date: '3/2/2026', Town: 'Woodland' });
  await tap(phone, 'Add a cancellation fee');
  await save(phone, { Amount: '50', Date: '8/14/2026' });
  await tap(phone, 'Add an expense');
  await save(phone, { Amount: '89.99', Date: '2/1/2026', 'Paid to': 'Paper Barn' });
  await tap(phone, 'Add an expense');
  await pick(phone, 'Kind', 'Equipment');
  await save(phone, { Amount: '1,200', Date: '5/6/2062' });
  await shown(phone, 'That date is still to come.');
  await checkScreen(phone, 'expense');
  await save(phone, { Date: '5/6/2026' });
  await expect(sheet(phone)).toBeHidden();
  await checkScreen(phone, 'trips and expenses');
  await synced(notary, EXPENSE, 2);

  const income = 12 * 15 + 12 * 150 + 50;
  const notarial = 12 * 15 + 12 * 45;
  const deduction = (6 * 20 + 10) * 0.725 + 6 * 20 * 0.76;
  const expenses = 89.99 + 1200;
  const dollars = (amount: number) => amount.toLocaleString('en-US', { style: 'currency', currency: 'USD' });

  const second = await openPhone();
  await openTab(second, 'Business');
  await signInToViewer(viewer, notary);
  await tap(viewer, 'Business');
  await expect(figure(viewer, 'Unpaid')).toContainText('$100.00');
  await expect(button(viewer, /^Mark paid|^Add /)).toHaveCount(0);
  await checkScreen(viewer, 'viewer business');

  for (const page of [second, viewer]) {
    await tap(page, 'Tax year');
    await pick(page, 'Year', '2026');
    const expected = {
      'Income received': income,
      'Notarial fees': notarial,
      'Harbor Title': 1800,
      'Charged in 2026': income + 100,
      'Not paid in 2026': -250,
    };
    for (const [label, amount] of Object.entries(expected))
      await expect(figure(page, label)).toContainText(dollars(amount));
    for (const amount of [deduction, expenses]) await shown(page, dollars(amount));
    if (page === second) await checkScreen(page, 'tax year');

    await tap(page, 'Print or PDF');
    const { text, pages } = await printFromSheet(page);
    expect(text).toContain(`Total income ${[notarial, income - notarial, income].map(dollars).join(' ')}`);
    expect(text).toContain(`Total 250.0 ${dollars(deduction)}`);
    expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);

    const { rows } = await exportedCsv(page, page === viewer ? 'Download' : 'Share');
    const sumOf = (column: string) =>
      dollars(rows.reduce((total, cells) => total + Number(cells[column]), 0));
    expect(['Income', 'Notarial income', 'Mileage deduction', 'Expense'].map(sumOf)).toEqual(
      [income, notarial, deduction, expenses].map(dollars),
    );
    expect(JSON.stringify(rows) + text).not.toMatch(/Marisol|Quintero|Larkspur/);
  }
  expect(await marksOf(notary)).toEqual(marks);
});
