import { readFile } from 'node:fs/promises';

import { NEW_PASSWORD, resetByMail, shownRecoveryKey } from './support/account';
import { alertSays, arriveAt, button, field, fill, openSetting, send, tap } from './support/controls';
import { checkScreen, expect, test } from './support/fixtures';

test('the notary signs out another device, and changes the recovery key and the password', async ({
  phone,
  notary,
  server,
}) => {
  const { session } = notary;
  await openSetting(phone, 'Signed-in devices');
  await expect(phone.getByText('This phone', { exact: true })).toBeVisible();
  await checkScreen(phone, 'devices');
  await tap(phone, 'Sign out Test phone');
  await tap(phone, 'Sign it out');
  await expect(phone.getByText('Test phone')).toHaveCount(0);
  await expect(notary.sync()).rejects.toThrow('signed out');
  await tap(phone, 'Back');

  await openSetting(phone, 'New recovery key');
  await tap(phone, 'Make a new key');
  const key = await shownRecoveryKey(phone);
  const [download] = await Promise.all([phone.waitForEvent('download'), tap(phone, 'Save')]);
  await expect(phone.getByText('is in the folder you chose')).toBeVisible();
  await checkScreen(phone, 'recovery key saved');
  await tap(phone, 'I’ve saved it');
  await send(phone, { 'Recovery key': notary.recoveryKey }, 'Confirm key');
  await alertSays(phone, 'a different key');
  await send(phone, { 'Recovery key': await readFile(await download.path(), 'utf8') }, 'Confirm key');
  await expect(phone.getByText('Your new key is ready')).toBeVisible();
  await checkScreen(phone, 'recovery key');
  await tap(phone, 'Done');

  await openSetting(phone, 'Change password');
  await send(
    phone,
    { 'Current password': notary.password, 'New password': NEW_PASSWORD },
    'Save new password',
  );
  await alertSays(phone, 'Password changed');

  expect(server.mails.filter(({ to }) => to === notary.email).map(({ subject }) => subject)).toEqual([
    'Your Sealbook recovery key was changed',
    'Your Sealbook password was changed',
  ]);
  await session.resume(NEW_PASSWORD);
  await notary.sync();
  await session.checkRecoveryKey(key);
});

test('a forgotten password is replaced from Settings with no recovery key', async ({
  phone,
  notary,
  server,
}) => {
  await openSetting(phone, 'Change password');
  await expect(button(phone, 'Save new password')).toBeVisible();
  await checkScreen(phone, 'change password');
  await tap(phone, 'Forgot your password?');
  await resetByMail(phone, server, () => checkScreen(phone, 'reset in settings'));
  await arriveAt(phone, 'Settings');
  await expect(notary.session.resume(notary.password)).rejects.toThrow('different password now');
});

test('a renewed commission is saved and synced, and a change is not dropped without a question', async ({
  phone,
  notary,
}) => {
  await openSetting(phone, 'Profile and commission');
  await expect(field(phone, 'State')).toHaveValue('California');
  await fill(phone, { 'Commission number': '9753100' });
  await checkScreen(phone, 'profile');
  await tap(phone, 'Back');
  await tap(phone, 'Keep editing');
  await tap(phone, 'Save');
  await expect(phone.getByText('CA 9753100')).toBeVisible();
  await expect
    .poll(() => notary.sync().then(notary.journal.commission))
    .toMatchObject({ commissionNo: '9753100' });
});
