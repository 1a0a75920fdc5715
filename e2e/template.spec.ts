import type { Page } from '@playwright/test';

import { arriveAt, button, choose, field, openSetting, pick, tap } from './support/controls';
import { startEntry, typeSigner } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { dragAbove, expectOrder } from './support/sortable';

const fieldSwitch = (phone: Page, name: string) => phone.getByRole('switch', { name, exact: true });

test('a changed template shapes the next entry, and leaves submitted ones as they were', async ({
  notary,
  openPhone,
}) => {
  await notary.record({ signers: [{ lastName: 'Earlier', phone: '(916) 555-0142' }] });
  const phone = await openPhone();
  await openSetting(phone, /^Template/);
  await expect(fieldSwitch(phone, 'Name')).toBeDisabled();
  await checkScreen(phone, 'template');

  await fieldSwitch(phone, 'Phone').click();
  await fieldSwitch(phone, 'Date of birth').click();
  await dragAbove(phone, 'Date of birth', 'Name');
  await expectOrder(phone, ['Date of birth', 'Name', 'Address']);

  await tap(phone, 'Add field');
  await field(phone, 'Field name').fill(' email');
  await tap(phone, 'Save');
  await expect(phone.getByText('There is already a field named Email.')).toBeVisible();
  await checkScreen(phone, 'template new field');
  await field(phone, 'Field name').fill('Title');
  await choose(phone, 'For each signer');
  await tap(phone, 'Save');

  await tap(phone, /^Title/);
  await tap(phone, 'Rename');
  await field(phone, 'Field name').fill('Capacity');
  await tap(phone, 'Save');
  await phone.getByRole('switch', { name: /^Required/ }).click();
  for (const place of [15, 14, 13, 12, 11, 10, 9]) {
    await tap(phone, 'Move up');
    await expect(phone.getByText(`${place} of 16`)).toBeVisible();
  }
  await checkScreen(phone, 'template field');

  await phone.goto('/');
  await tap(phone, /Earlier/);
  await expect(phone.getByText('(916) 555-0142')).toBeVisible();
  await tap(phone, 'Back');

  await startEntry(phone);
  await (await typeSigner(phone, { 'Last name': 'Later', Capacity: 'Trustee' })).click();
  await expect(field(phone, 'Capacity')).toHaveAttribute('aria-required', 'true');
  const asked = await phone.getByRole('textbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
  expect(asked.join()).toMatch(/Date of birth,First name,.*Street,.*Capacity,ID expiration date/);
  expect(asked).not.toContain('Phone');

  await tap(phone, 'Done');
  await tap(phone, 'Save draft');
  await expect.poll(panel(phone).dumpDatabase).toContain('Trustee');
  await openSetting(phone, /^Template/);
  await tap(phone, /^Capacity/);
  await tap(phone, 'Remove field');
  await tap(phone, 'Remove');
  await tap(phone.getByRole('dialog', { name: 'Erase details from 1 draft?' }), 'Erase and continue');
  await expect(phone.getByText('Capacity')).toHaveCount(0);
  await expect.poll(panel(phone).dumpDatabase).not.toContain('Trustee');
});

test('a notary who moves to Texas gets its preset, and has the last word', async ({ phone }) => {
  await openSetting(phone, /^State rules/);
  await expect(phone.getByText('You may still need a paper journal')).toBeVisible();
  await expect(phone.getByText('At most $15.00 per act.')).toBeVisible();
  await expect(phone.getByText(/not legal advice/)).toHaveCount(1);
  await phone.getByRole('link', { name: /^Open the official page/ }).click();
  await expect.poll(panel(phone).events).toContain('Browse: https://www.sos.ca.gov/notary');

  await tap(phone, 'Add another state');
  await tap(phone, 'Choose from a list');
  await checkScreen(phone, 'state list');
  await tap(phone, 'Texas');
  await tap(phone, 'Continue');
  await arriveAt(phone, 'Rules in Texas');
  await tap(phone, 'Continue');
  await tap(phone, 'I have left California');
  await pick(phone, 'Reason', 'Moved out of the state');
  await tap(phone, 'Close commission');
  await arriveAt(phone, 'Commission closed');

  await phone.goto('/');
  await openSetting(phone, /^State rules/);
  await expect(phone.getByText('No ID number or thumbprint.')).toBeVisible();
  await checkScreen(phone, 'state rules');
  await expect(phone.getByText('Your template goes against')).toHaveCount(0);

  await tap(phone, 'Edit your template');
  await expect(fieldSwitch(phone, 'Thumbprint')).not.toBeChecked();
  await fieldSwitch(phone, 'ID number').click();
  await expect(phone.getByRole('dialog')).toContainText(
    /Texas does not allow a signer’s ID number.*1 TAC §§ 87\.50/s,
  );
  await tap(phone, 'Follow the rule');
  await expect(button(phone, /^ID number/)).toContainText('Not allowed in Texas');
  await fieldSwitch(phone, 'ID number').click();
  await tap(phone, 'Change it anyway');
  await expect(fieldSwitch(phone, 'ID number')).toBeChecked();
  await expect(button(phone, /^ID number/)).toContainText('Against a state rule');
});
