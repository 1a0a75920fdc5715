import { millisecondsInDay } from 'date-fns/constants';

import { arriveAt, button, choose, openTab, tap } from './support/controls';
import { addDocuments, fillDetails, handOverAndSign, scanId, startEntry, submit } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { entryCards, expectListed, searchFor } from './support/journal';
import { printFromSheet } from './support/print';

test('acceptance 11: after the trial, New opens the Paywall and the Journal still opens', async ({
  notary,
  server,
  openPhone,
}) => {
  await notary.record({ signers: [{ lastName: 'Specimen' }] });
  await server.setTrialEnd(notary.email, new Date(Date.now() - millisecondsInDay));
  const phone = await openPhone();
  await expect(phone.getByText('Your free trial has ended')).toBeVisible();

  await openTab(phone, 'New');
  await arriveAt(phone, 'Your free trial has ended');
  await expect(phone.getByRole('radio')).toHaveText([/Monthly/, /Yearly/]);
  await checkScreen(phone, 'paywall');

  await tap(phone, 'Back');
  await searchFor(phone, 'specimen');
  await expectListed(phone, [1]);
  await entryCards(phone).click();
  await tap(phone, 'Print/Share PDF');
  expect((await printFromSheet(phone)).text).toContain('Specimen');
});

test('a trial that ends at the table keeps the draft, which is submitted after subscribing', async ({
  phone,
  notary,
  server,
  openPhone,
}) => {
  await openTab(phone, 'Settings');
  await expect(phone.getByText('30 days left in your free trial')).toBeVisible();
  await openTab(phone, 'Journal');
  await panel(phone).endTrialIn(3);
  await expect(phone.getByRole('status')).toContainText('3 days left in your free trial');

  await startEntry(phone);
  await scanId(phone);
  await addDocuments(phone, 'Affidavit');
  await fillDetails(phone, { 'Notarial fee': '10' });
  await handOverAndSign(phone);
  await panel(phone).endTrialIn(-1);
  await expect(phone.getByText('Your free trial has ended').first()).toBeAttached();
  await tap(phone, 'Submit');

  await panel(phone).set({ store: 'refuse' });
  await tap(phone, 'Subscribe');
  await expect(phone.getByText('The payment method was declined. Nothing was charged.')).toBeVisible();
  await panel(phone).set({ store: 'accept' });
  await choose(phone, 'Yearly, $99.99 a year');
  await phone.route('**/subscription/purchase', (route) => route.fulfill({ status: 500 }));
  await tap(phone, 'Subscribe');
  await expect(phone.getByText('Your purchase is pending')).toBeVisible();
  await expect(button(phone, 'Subscribe')).toBeHidden();
  await checkScreen(phone, 'purchase pending');
  await phone.unrouteAll();
  await tap(phone, 'Try again');
  await expect(phone.getByText('Your plan is yearly')).toBeVisible();
  await tap(phone, 'Back');
  await submit(phone, 1);

  // The server forgets the purchase, and a second phone gets it from the store.
  await server.setTrialEnd(notary.email, new Date(Date.now() - millisecondsInDay));
  const second = await openPhone();
  await openTab(second, 'Settings');
  await expect(second.getByText('Your subscription is active')).toBeVisible();
});
