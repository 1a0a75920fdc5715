import { addDays, format } from 'date-fns';

import { SAMPLE_COMMISSION } from '../dev/samples/entries';
import { SUPPORT_CONTACTS } from '../dev/support-contacts';
import { openTab, tap } from './support/controls';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { saveCommission } from '../src/core/account/setup';

test('Settings shows what is running out, and reaches support on any device', async ({
  notary,
  openPhone,
}) => {
  const commissionExpiry = format(addDays(new Date(), 20), 'yyyy-MM-dd');
  await saveCommission(notary.journal, { ...SAMPLE_COMMISSION, commissionExpiry });
  const phone = await openPhone();
  const row = (name) => phone.getByRole('button', { name });

  await openTab(phone, 'Settings');
  await expect(phone.getByRole('status').filter({ hasText: 'commission' })).toContainText('20 days');
  await expect(row('Subscription')).toContainText('30 days left in your free trial');
  await checkScreen(phone, 'settings');

  for (const name of ['Call support', 'Text support', 'Email support']) await row(name).click();
  const { phone: number, text, email } = SUPPORT_CONTACTS;
  await expect
    .poll(async () => (await panel(phone).events()).slice(-3))
    .toEqual([`Call: ${number}`, `Text: ${text}`, `Mail: ${email}`]);

  await panel(phone).set({ composers: false });
  await row('Email support').click();
  await expect(phone.getByRole('dialog')).toContainText(email);
  await checkScreen(phone, 'support address');
  await tap(phone, 'Copy');
  await expect.poll(panel(phone).events).toContain(`Copy: ${email}`);
});
