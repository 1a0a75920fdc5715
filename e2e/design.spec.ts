import { arriveAt, button, fill, heading, openSetting, openTab, tap } from './support/controls';
import { expect, test } from './support/fixtures';
import { entryCards } from './support/journal';
import { newDraft } from '../src/core/model/draft';

const draft = (label, appointmentAt) => ({
  ...newDraft(crypto.randomUUID()),
  typed: { label },
  appointmentAt,
});

test('a double tap does one thing, whatever comes under the finger, and a quick tap elsewhere counts', async ({
  notary,
  openPhone,
}) => {
  for (const label of ['One', 'Two', 'Three']) await notary.journal.drafts.save(draft(label));
  const phone = await openPhone();
  const rows = phone.getByTestId('draft-card');
  await openTab(phone, 'Drafts');
  await expect(rows).toHaveCount(3);
  const { x, y } = await button(phone, /^Delete/)
    .first()
    .boundingBox();

  // With time stopped, the second tap is a double tap's however slow the machine. The tab's tap must be over
  // first, since a stopped clock cannot clear a real timer.
  await expect(phone.getByTestId('tap-guard')).toHaveCount(0);
  await phone.clock.install();
  await phone.clock.pauseAt(Date.now() + 60_000);
  await phone.mouse.click(x + 20, y + 30);
  await expect(async () => {
    await phone.clock.runFor(1);
    expect(await rows.count()).toBe(2);
  }).toPass({ intervals: [200] });
  await phone.mouse.click(x + 26, y + 24);

  await tap(phone, 'Undo');
  await phone.clock.resume();
  await expect(rows).toHaveCount(3);
});

test('seven entries fit the Journal, an error comes into view, and days stay true overnight', async ({
  notary,
  openPhone,
}) => {
  for (let count = 0; count < 7; count++) await notary.record();
  await notary.journal.drafts.save(draft('Closing', new Date(Date.now() + 86_400_000).toISOString()));
  const phone = await openPhone();
  await phone.clock.install();
  await phone.reload();
  await expect(button(phone, /^Entry 1,/)).toBeVisible();
  await expect(phone.getByText('Restoring your journal')).toBeHidden();
  const last = await button(phone, /^Entry 1,/).boundingBox();
  expect(last.y + last.height).toBeLessThan((await phone.getByRole('tablist').boundingBox()).y);

  await phone.setViewportSize({ width: 375, height: 667 });
  await entryCards(phone).first().click();
  await tap(phone, 'Add correction note');
  for (let tries = 0; tries < 2; tries++) {
    await phone
      .getByRole('dialog')
      .evaluate((sheet) => sheet.querySelectorAll('div').forEach((part) => (part.scrollTop = 9999)));
    await tap(phone.getByRole('dialog'), 'Add correction');
    await expect(phone.getByRole('alert')).toBeInViewport({ ratio: 0.9 });
  }

  await phone.goto('/settings');
  await expect(button(phone, /Subscription/)).toContainText('30 days');
  await openTab(phone, 'Drafts');
  await arriveAt(phone, 'Tomorrow');
  await phone.clock.fastForward('24:00:00');
  await arriveAt(phone, 'Today');
  await openTab(phone, 'Settings');
  await expect(button(phone, /Subscription/)).toContainText('29 days');
});

test('a late reply closes no other screen', async ({ phone, notary }) => {
  let reply;
  const asked = new Promise((resolve) => (reply = resolve));
  await phone.route('**/account/password', (route) => reply(() => route.continue()));
  await openSetting(phone, 'Change password');
  await fill(phone, { 'Current password': notary.password, 'New password': 'another quiet harbor kite' });
  await tap(phone, 'Save new password');
  const answer = await asked;
  await tap(phone, 'Back');
  await openSetting(phone, 'Template');

  await answer();
  await expect(phone.getByText('Password changed')).toBeVisible();
  await expect(phone.getByText('Password changed')).toBeHidden();
  await expect(heading(phone, 'Template')).toBeVisible();
});
