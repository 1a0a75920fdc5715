import { readFile } from 'node:fs/promises';

import { codeByMail, NEW_PASSWORD, resetByMail, shownRecoveryKey, signIn } from './support/account';
import { alertSays, arriveAt, button, fill, openSetting, openTab, send, tap } from './support/controls';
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
  await resetByMail(phone, server, async () => {
    await tap(phone, 'Close');
    await tap(phone, 'Forgot your password?');
    await checkScreen(phone, 'reset in settings');
  });
  await arriveAt(phone, 'Settings');
  await expect(notary.session.resume(notary.password)).rejects.toThrow('different password now');
});

test('day: stolen phone', async ({ notary, openPhone, server, viewer }) => {
  const named = (firstName) => ({ signers: [{ firstName, middleName: undefined, lastName: 'Specimen' }] });
  await notary.record(named('Ada'));
  const [phone, stolen] = await Promise.all([openPhone(), openPhone()]);

  await openSetting(phone, 'Report lost');
  await expect(phone.getByText(/Tell the Secretary of State/)).toBeVisible();
  await checkScreen(phone, 'report lost');
  await send(phone, { 'Current password': notary.password }, 'Lock my other phones');
  const key = await shownRecoveryKey(phone);
  await tap(phone, 'I’ve saved it');
  await send(phone, { 'Recovery key': key }, 'Confirm key');
  await expect(phone.getByText('Your journal has new keys')).toBeVisible();
  await checkScreen(phone, 'reported');
  await tap(phone, 'Done');

  await stolen.reload();
  await arriveAt(stolen, 'A phone was reported lost');
  await expect(stolen.getByText('Ada Specimen')).toBeHidden();
  await checkScreen(stolen, 'locked by report');
  await tap(stolen, 'I didn’t report a phone');
  await checkScreen(stolen, 'dispute');
  await tap(stolen, 'Close');
  await tap(stolen, 'Forgot your password?');
  await resetByMail(stolen, server, () => fill(stolen, { 'Recovery key': notary.recoveryKey }));
  await alertSays(stolen, 'doesn’t open this journal');
  await tap(stolen, 'Close');

  const email = `safer.${notary.email}`;
  await openSetting(phone, 'Email address');
  await tap(phone, 'Change email');
  await fill(phone, { 'New email': email });
  await checkScreen(phone, 'change email');
  await fill(phone, { Code: await codeByMail(phone, server), Password: notary.password });
  await checkScreen(phone, 'change email code');
  await tap(phone, 'Change email');
  await alertSays(phone, 'Email changed');

  await notary.record(named('Bea'));
  await notary.session.resume(notary.password, email);
  await notary.sync();
  await send(stolen, { Email: email, Password: notary.password }, 'Continue');
  await expect(stolen.getByText('Bea Specimen')).toBeVisible();

  await signIn(viewer, { email, password: notary.password });
  await expect(viewer.getByText(/(Ada|Bea) Specimen/)).toHaveCount(2);
});

test('deleting the account states the duty, waits, and can be called off', async ({
  phone,
  notary,
  viewer,
}) => {
  await openSetting(phone, 'Delete account');
  await expect(phone.getByText(/Deliver the journal to/)).toBeVisible();
  await checkScreen(phone, 'delete account');
  await tap(phone, 'Delete my account');
  await checkScreen(phone, 'confirm deletion');
  await send(phone, { Password: notary.password }, 'Delete in 30 days');
  await alertSays(phone, 'Your account will be deleted on');

  await tap(phone, 'Back');
  await openTab(phone, 'Journal');
  await checkScreen(phone, 'deletion pending');
  await tap(phone, 'Keep my account');
  await alertSays(phone, 'Your account will be kept');
  await expect(button(phone, 'Keep my account')).toBeHidden();

  await viewer.getByRole('link', { name: 'Privacy' }).click();
  await expect(viewer.getByText('Delete your account')).toBeVisible();
});
