import { millisecondsInMinute } from 'date-fns/constants';

import { alertSays, arriveAt, button, heading, openTab, send, tap } from './support/controls';
import { checkScreen, expect, panel, test } from './support/fixtures';

const LOCKED = 'Sealbook is locked';

/** A prompt that is still up takes the new answer, and then there is nothing left to tap. */
async function unlock(phone) {
  await panel(phone).set({ unlock: 'unlocked' });
  await expect(async () => {
    if (await heading(phone, LOCKED).isVisible()) await button(phone, 'Unlock').click({ timeout: 2_000 });
    await expect(heading(phone, LOCKED)).toBeHidden({ timeout: 2_000 });
  }).toPass();
}

test('the lock comes down at launch and after two minutes away, and stays down when unlock fails', async ({
  notary,
  openPhone,
}) => {
  const entry = await notary.record({ signers: [{ lastName: 'Specimen' }] });
  const phone = await openPhone({ switches: { slowUnlock: true } });
  const signer = phone.getByText('Specimen').filter({ visible: true });
  await panel(phone).set({ unlock: 'refused', phase: 'inactive' });
  await expect(phone.getByTestId('switcher-cover')).toBeVisible();
  await panel(phone).leaveFor(millisecondsInMinute);
  await signer.click({ trial: true });

  await panel(phone).leaveFor(2 * millisecondsInMinute);
  await tap(phone, 'Unlock');
  await checkScreen(phone, 'lock');
  await expect(signer).toHaveCount(0);

  await phone.goto(`/entry/${entry.record.id}`);
  await tap(phone, 'Unlock');
  await arriveAt(phone, LOCKED);
  await expect(signer).toHaveCount(0);
  await unlock(phone);
  await arriveAt(phone, 'Entry 1');

  await tap(phone, 'Back');
  await openTab(phone, 'Settings');
  const lock = phone.getByRole('switch', { name: 'Biometric lock' });
  await panel(phone).set({ unlock: 'refused' });
  await lock.click();
  await expect(phone.getByTestId('switcher-cover')).toBeHidden();
  await panel(phone).leaveFor(2 * millisecondsInMinute);
  await arriveAt(phone, LOCKED);
  await unlock(phone);
  await lock.click();
  await expect(lock).not.toBeChecked();
  await panel(phone).set({ unlock: 'refused' });
  await phone.reload();
  await arriveAt(phone, 'Settings');
});

test('a phone with no passcode takes the password or recovery key, and not a passcode that was just set', async ({
  phone,
  notary,
}) => {
  await panel(phone).set({ unlock: 'no_passcode', airplane: true });
  await panel(phone).leaveFor(2 * millisecondsInMinute);
  await send(phone, { Password: 'a guess' }, 'Continue');
  await alertSays(phone, 'That password isn’t right.');
  await tap(phone, 'Close');
  await arriveAt(phone, LOCKED);

  await panel(phone).set({ unlock: 'unlocked' });
  await tap(phone, 'Unlock');
  await expect(phone.getByRole('dialog')).toContainText('passcode is new');
  await tap(phone, 'Forgot your password?');
  await checkScreen(phone, 'lock without password');
  await send(phone, { 'Recovery key': notary.recoveryKey }, 'Continue');
  await arriveAt(phone, 'Journal');

  await phone.reload();
  await arriveAt(phone, 'Journal');
});
