import type { Page } from '@playwright/test';

import { exportedCsv, figure } from './support/business';
import { button, field, pick, tap } from './support/controls';
import { checkScreen, expect, test } from './support/fixtures';
import { searchFor } from './support/journal';

// Far from where the acts below were done.
test.use({ timezoneId: 'Pacific/Guam' });
const GUAM_OFFSET_MINUTES = 600;

async function chooseDates(phone: Page, from: string, to: string) {
  await pick(phone, 'Period', 'Custom');
  await field(phone, 'From').fill(from);
  await field(phone, 'To').fill(to);
  await tap(phone, 'Apply');
}

test('acceptance 10: fees of $25 and $150 total $175.00 for their month', async ({ notary, openPhone }) => {
  notary.device.clock.set(new Date(), GUAM_OFFSET_MINUTES);
  await notary.record({ amounts: { feeCents: 2500, stampCount: 1 } });
  await notary.record({ amounts: { feeCents: 15000, stampCount: 10, mileageTenths: 124 } });
  const phone = await openPhone();

  await phone.getByRole('tab', { name: 'Business' }).click();
  await pick(phone, 'Period', 'This month');
  await expect(phone.getByRole('img', { name: /^Fees by day: .*\$175\.00$/ })).toBeVisible();
  await expect(figure(phone, 'Total fees')).toContainText('$175.00');
  await expect(figure(phone, 'Miles')).toContainText('12.4');
  await expect(figure(phone, 'Stamps')).toContainText('11');
  await checkScreen(phone, 'business');

  await pick(phone, 'Period', 'Last year');
  await expect(phone.getByText('No entries in this period')).toBeVisible();
  await expect(button(phone, 'Export CSV')).toBeHidden();
  await checkScreen(phone, 'business empty');
  await tap(phone, 'Show all dates');
  await expect(figure(phone, 'Total fees')).toContainText('$175.00');
});

test('at tax time, a mistyped fee is found by its month and corrected, and the CSV adds up', async ({
  notary,
  openPhone,
}) => {
  const acts = [
    ['2023-05-04T10:00', 'Early', { feeCents: 1500, mileageTenths: 200 }],
    ['2026-06-30T10:00', 'Mistyped', { feeCents: 15000, travelFeeCents: 4000, mileageTenths: 100 }],
    ['2026-12-31T23:30', 'Midnight', { feeCents: 3000, otherFeeCents: 650, mileageTenths: 100 }],
    ['2027-01-01T00:30', 'Later', { feeCents: 99900 }],
  ] as const;
  for (const [at, lastName, amounts] of acts) {
    notary.device.clock.set(`${at}-08:00`, -480);
    await notary.record({ signers: [{ lastName }], amounts, place: 'Café Peña, Davis, CA' });
  }
  notary.device.clock.set();
  const phone = await openPhone();
  await searchFor(phone, 'Midnight');
  await phone.getByRole('tab', { name: 'Business' }).click();
  await chooseDates(phone, '', 'Dec 31, 2026');
  await expect(figure(phone, 'Total fees')).toContainText('$241.50');
  await expect(button(phone, /^December 2026/)).toContainText('$36.50');

  await tap(phone, /^June 2026/);
  await expect(phone).toHaveURL('/?from=2026-06-01&to=2026-06-30');
  await expect(phone.getByTestId('entry-card').filter({ visible: true })).toHaveText([/Mistyped/]);
  await tap(phone, /Mistyped/);
  await tap(phone, /correction/);
  await field(phone, 'Correction note').fill('One zero too many.');
  await tap(phone, 'Amend fees, miles or stamps');
  await field(phone, 'Notarial fee').fill('15');
  await phone.getByRole('dialog').getByRole('button', { name: 'Add correction' }).click();
  await tap(phone, 'Back');
  await phone.getByRole('tab', { name: 'Business' }).click();
  await expect(figure(phone, 'Total fees')).toContainText('$106.50');
  await expect(figure(phone, 'Notarial fees')).toContainText('$60.00');

  await expect(phone.getByText('10.0 mi at 72.5¢')).toBeVisible();
  await expect(phone.getByText('10.0 mi at 76¢')).toBeVisible();
  await tap(phone, 'Enter rate');
  await field(phone, 'Cents per mile').fill('655');
  await tap(phone, 'Save');
  await expect(phone.getByText('Enter the rate in cents')).toBeVisible();
  await checkScreen(phone, 'mileage rate');
  await field(phone, 'Cents per mile').fill('$0.655');
  await tap(phone, 'Save');
  await expect(button(phone, /Your rate for 2023/)).toContainText('$13.10');
  await expect(phone.getByText('$27.95')).toBeVisible();

  const { name, rows } = await exportedCsv(phone);
  await checkScreen(phone, 'Export CSV');
  expect(name).toBe('sealbook-business-to-2026-12-31.csv');
  expect(rows).toMatchObject([
    { Date: '2023-05-04', 'Total fees': '15.00', 'Mileage deduction': '13.10', Town: 'Davis, CA' },
    { Date: '2026-06-30', 'Total fees': '55.00', 'Mileage deduction': '7.25' },
    { Date: '2026-12-31', 'Total fees': '36.50', 'Mileage deduction': '7.60' },
  ]);
});
