import type { Page } from '@playwright/test';

import { button, fill, heading, openTab, pick, row, swipeAway, tap } from './support/controls';
import {
  fillDetails,
  handOverAndSign,
  inWhenAndHow,
  pickTime,
  scanId,
  startEntry,
  submit,
  typeSigner,
} from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';

async function prepare(page: Page, label: string, appointment: string) {
  await startEntry(page);
  await inWhenAndHow(page, async (opened) => {
    await fill(opened, { Label: label });
    await row(opened, 'Appointment').click();
    await pickTime(page, appointment);
  });
  await tap(page, 'Save draft');
}

test('drafts are listed soonest first, never empty, and a swipe deletes one with undo', async ({ phone }) => {
  const cards = phone.getByTestId('draft-card');
  await openTab(phone, 'Drafts');
  await tap(phone, 'Start a draft');
  await pick(phone, 'Act type', 'Jurat');
  await tap(phone, 'Enter manually');
  await tap(phone, 'Done');
  await tap(phone, 'Back');

  await prepare(phone, 'Nguyen refinance', '2061-03-08T15:00');
  await prepare(phone, 'Hospital visit', '2061-03-07T09:30');
  await expect(cards).toHaveText([/Hospital visit.*9:30/, /Nguyen refinance/]);
  await expect(heading(phone, 'Mar 7, 2061')).toBeVisible();
  await checkScreen(phone, 'drafts');

  await swipeAway(cards.first());
  await expect(cards).toHaveText([/Nguyen refinance/]);
  await tap(phone, 'Undo');
  await expect(cards).toHaveText([/Hospital visit/, /Nguyen refinance/]);
  await cards.first().click();
  await expect(button(phone, /Mar 7, 2061, 9:30.*Hospital visit/)).toBeInViewport();
});

test('a draft outlives a killed app, a delete that is undone and the end of the trial', async ({ phone }) => {
  await startEntry(phone);
  await typeSigner(phone, { 'First name': 'Jane', 'Last name': 'Specimen', Phone: '916 555 0142' });
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'No charge');
  await fillDetails(phone, { Notes: 'Ring the side doo' });
  await expect.poll(panel(phone).dumpDatabase).toContain('Ring the side doo');

  await phone.goto('/drafts');
  await phone.getByTestId('draft-card').click();
  await expect(phone.getByTestId('details')).toContainText('Ring the side doo');
  await scanId(phone);
  await expect(phone.getByTestId('signer')).toHaveText([/Jane Marie Specimen/i]);
  await handOverAndSign(phone);

  await panel(phone).endTrialIn(-1);
  await expect(phone.getByRole('button', { name: 'See plans' })).toBeVisible();
  await tap(phone, 'Submit');
  await expect(phone).toHaveURL('/paywall');

  await phone.goto('/');
  await expect(phone.getByText('1 signed entry is not submitted')).toBeVisible();
  await openTab(phone, 'Drafts');
  await expect(heading(phone, 'Signed, not submitted')).toBeVisible();
  await swipeAway(phone.getByTestId('draft-card'));
  await tap(phone, 'Keep it');
  await phone.getByRole('button', { name: 'Delete Jane' }).click();
  await tap(phone, 'Delete draft');
  await expect(phone.getByText('No drafts')).toBeVisible();
  await tap(phone, 'Undo');
  await phone.getByTestId('draft-card').click();
  await tap(phone, 'Submit');
  await tap(phone, /^Subscribe/);
  await submit(phone, 1);
  await expect(phone.getByText('(916) 555-0142')).toBeVisible();
  await expect(phone.getByTestId('act').getByRole('img', { name: /^Signature of/ })).toBeVisible();
});
