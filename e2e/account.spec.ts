import { codeByMail, resetByMail, shownRecoveryKey, signIn } from './support/account';
import {
  alertSays,
  arriveAt,
  button,
  field,
  fill,
  openSetting,
  openTab,
  send,
  tap,
} from './support/controls';
import { lockedEntry, recordEntry, startEntry } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { printedBy } from './support/print';
import { SAMPLE_PASSWORD } from '../dev/node/notary';
import { forgetNotary } from '../dev/server/rollback';

const ADA = { signers: [{ firstName: 'Ada', middleName: undefined, lastName: 'Specimen' }] };

test('acceptance 1: a new account starts with no entries, and its first is number 1', async ({
  page,
  server,
}) => {
  await tap(page, 'Create an account');
  await send(
    page,
    { Email: `maria.de.los.angeles.${Date.now()}@example.com`, Password: 'Password1234!' },
    'Start free trial',
  );
  await alertSays(page, 'too easy to guess');
  await checkScreen(page, 'create account');
  await tap(page, /^Privacy/);
  await arriveAt(page, 'Privacy');
  await checkScreen(page, 'privacy');
  await tap(page, 'Back');
  await send(page, { Password: SAMPLE_PASSWORD }, 'Start free trial');

  await tap(page, 'Continue');
  await alertSays(page, 'Enter your name.');
  await fill(page, {
    'Full name': 'María de los Ángeles Featherstonehaugh-Núñez',
    State: 'ca',
    'Commission number': '2468013',
    'Commission expiration date': `June 30, ${new Date().getFullYear() + 3}`,
  });
  await checkScreen(page, 'setup commission');
  await tap(page, 'Continue');
  await arriveAt(page, 'Rules in California');
  await checkScreen(page, 'setup rules');
  await tap(page, 'Continue');

  const key = await shownRecoveryKey(page);
  await checkScreen(page, 'setup recovery key');
  const { pages } = await printedBy(page, () => tap(page, 'Print'));
  expect(pages.map((text) => text.replaceAll('-', ''))).toEqual([expect.stringContaining(key)]);
  await page.reload();
  expect(await shownRecoveryKey(page)).toBe(key);
  await tap(page, 'I’ve saved it');
  await send(page, { 'Recovery key': key.slice(1) }, 'Confirm key');
  await alertSays(page, 'typo');
  await checkScreen(page, 'setup confirm key');
  await send(page, { 'Recovery key': key }, 'Confirm key');

  await expect(page.getByText('No entries yet')).toBeVisible();
  await checkScreen(page, 'journal after setup');
  await tap(page, 'Confirm');
  await arriveAt(page, 'Email address');
  await checkScreen(page, 'email');
  await send(page, { Code: await codeByMail(page, server) }, 'Confirm email');
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await tap(page, 'Back');
  await arriveAt(page, 'Journal');
  await expect(button(page, 'Confirm')).toBeHidden();

  await recordEntry(page);
  await lockedEntry(page, 1);
});

test('day: lost phone', async ({ page, notary, server }) => {
  await notary.record(ADA);
  await notary.sync();

  const reply = page.waitForResponse('**/auth/login');
  await signIn(page, { email: notary.email, password: 'what was it again' });
  expect((await reply).status()).toBe(401);
  await alertSays(page, 'Wrong email or password.');
  await checkScreen(page, 'sign in');

  await tap(page, 'Forgot your password?');
  await arriveAt(page, 'Reset your password');
  await expect(field(page, 'Email')).toHaveValue(notary.email);
  await checkScreen(page, 'reset password');
  await resetByMail(page, server, async () => {
    await page.goto('/');
    await tap(page, 'Enter the code');
    await arriveAt(page, 'Check your email');
    await checkScreen(page, 'reset code');
  });

  await arriveAt(page, 'Unlock your journal');
  await checkScreen(page, 'unlock journal');
  for (const way of ['Use your previous password', 'Use another phone', 'If you have none of these']) {
    await tap(page, way);
    await checkScreen(page, way);
    await tap(page, 'Close');
  }
  await send(
    page,
    { 'Recovery key': notary.recoveryKey.toLowerCase().replaceAll('-', ' ') },
    'Unlock journal',
  );

  await page.getByText('Ada Specimen').click();
  await expect(page.getByRole('img', { name: 'Signature of Ada Specimen' }).first()).toBeVisible();
});

test('a password forgotten during Setup leads to a fresh start', async ({ page, newPhone, server }) => {
  const email = `forgetful.${Date.now()}@example.com`;
  await tap(page, 'Create an account');
  await send(page, { Email: email, Password: SAMPLE_PASSWORD }, 'Start free trial');
  await arriveAt(page, 'Your commission');

  const other = await newPhone();
  await send(other, { Email: email }, 'Forgot your password?');
  await resetByMail(other, server);
  await arriveAt(other, 'Start again');
  await checkScreen(other, 'start again');
  await tap(other, 'Set up my journal');
  await arriveAt(other, 'Your commission');
});

test('an ended session only asks for the password, even when the server has forgotten the account', async ({
  notary,
  openPhone,
  server,
}) => {
  await notary.record(ADA);
  const phone = await openPhone();
  await phone.getByText('Ada Specimen').click();
  await expect(phone.getByRole('img', { name: 'Signature of Ada Specimen' }).first()).toBeVisible();

  const { notaryId } = notary.journal;
  await forgetNotary(server.database, notaryId);
  // The phone finds out behind the lock.
  await panel(phone).set({ slowUnlock: true });
  await phone.goto('/');
  await expect(phone.getByText('Sync is paused')).toBeVisible();
  await expect(phone.getByText('Ada Specimen')).toBeVisible();
  await tap(phone, 'Enter password');
  await checkScreen(phone, 'ended session');
  await send(phone, { Password: notary.password }, 'Continue');

  await expect(phone.getByText('Sync is paused')).toBeHidden();
  await expect
    .poll(() => server.database.query('SELECT seq FROM entries WHERE notary_id = $1', [notaryId]))
    .toEqual([{ seq: 1 }]);
});

test('signing out waits for sync, can be cancelled on a slow link, and wipes the phone', async ({
  phone,
  notary,
}) => {
  await panel(phone).set({ airplane: true });
  await recordEntry(phone);
  await tap(phone, 'Back');
  await startEntry(phone);
  await tap(phone, 'Add Affidavit');
  await tap(phone, 'Save draft');

  await openSetting(phone, 'Sign out');
  await expect(phone.getByRole('dialog')).toContainText('1 entry is only on this phone');
  await expect(button(phone, 'Sign out of this phone')).toBeHidden();
  await checkScreen(phone, 'sign out blocked');

  await panel(phone).set({ airplane: false });
  await expect(button(phone, 'Sign out of this phone')).toBeEnabled();
  await checkScreen(phone, 'sign out');

  let answer;
  const answering = new Promise((resolve) => (answer = resolve));
  await phone.route('**/account', (route) => answering.then(() => route.continue()));
  await tap(phone, 'Sign out of this phone');
  await tap(phone, 'Cancel');
  await Promise.all([phone.waitForResponse('**/ledger?*'), answer()]);

  await tap(phone, 'Sign out');
  await tap(phone, 'Sign out of this phone');
  await arriveAt(phone, 'Sealbook');
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toContain('accountKey');

  await signIn(phone, notary);
  await expect(phone.getByTestId('entry-card')).toHaveCount(1);
  await openTab(phone, 'Drafts');
  await expect(phone.getByTestId('draft-card')).toHaveCount(1);
});
