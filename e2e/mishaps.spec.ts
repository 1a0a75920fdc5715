import { signIn } from './support/account';
import { arriveAt, openTab, tap } from './support/controls';
import { startEntry, typeSigner } from './support/editor';
import { checkScreen, expect, panel, test } from './support/fixtures';
import { EMPTY_PAGE } from './support/profile';
import { STORAGE_KEYS } from '../dev/browser/storage-keys';

const ACCOUNT_SECRET = STORAGE_KEYS.secret('account');

test('a crash or a dead link shows a way back, and loses no draft', async ({ phone }) => {
  await phone.goto('/no/such/page');
  await arriveAt(phone, 'There’s nothing here');
  await checkScreen(phone, 'not found');
  await tap(phone, 'Back to the journal');

  await startEntry(phone);
  await typeSigner(phone, { 'Last name': 'Specimen' });
  await phone.evaluate(() => {
    const create = document.createElement.bind(document);
    document.createElement = (tag) => {
      if (tag === 'textarea') throw new Error('A fault that quotes Specimen');
      return create(tag);
    };
  });
  await tap(phone, 'Add documents');
  await arriveAt(phone, 'Something went wrong');
  await expect(phone.getByText('Specimen')).toHaveCount(0);
  await checkScreen(phone, 'crash');

  await tap(phone, 'Back to the journal');
  await arriveAt(phone, 'Journal');
  await openTab(phone, 'Drafts');
  await expect(phone.getByText('Specimen')).toBeVisible();
});

test('an unreadable key stops the app until it reads again, and a missing one leads to sign-in', async ({
  phone,
  notary,
}) => {
  const setSecret = (value) =>
    phone.evaluate(([name, text]) => localStorage.setItem(name, text), [ACCOUNT_SECRET, value]);
  const secret = await phone.evaluate((name) => localStorage.getItem(name), ACCOUNT_SECRET);

  // Closed first, since a running app may save its account again.
  await phone.goto(EMPTY_PAGE);
  await setSecret('garbled');
  await phone.goto('/');
  await arriveAt(phone, 'Sealbook can’t reach its keys');
  await checkScreen(phone, 'launch failed');
  await setSecret(secret);
  await tap(phone, 'Try again');
  await arriveAt(phone, 'Journal');

  await phone.goto(EMPTY_PAGE);
  await phone.evaluate((name) => localStorage.removeItem(name), ACCOUNT_SECRET);
  await phone.goto('/');
  await expect(phone.getByText('Sign in to restore your journal')).toBeVisible();

  // The signal fails between signing in, which asks for the settings once, and the first sync.
  let requests = 0;
  await phone.route(/\/items\b/, (route) => (++requests > 1 ? route.abort() : route.continue()));
  await signIn(phone, notary);
  await expect(phone.getByText('Sealbook can’t be reached')).toBeVisible();
  await checkScreen(phone, 'awaiting profile');
  await phone.unrouteAll({ behavior: 'wait' });
  await panel(phone).leaveFor(0);
  await arriveAt(phone, 'Journal');
});

test('a damaged file says so, waits for room, and is repaired with its entries', async ({
  notary,
  openPhone,
}) => {
  await notary.record({ signers: [{ lastName: 'Specimen' }] });
  const phone = await openPhone();
  await expect(phone.getByText('Specimen')).toBeVisible();
  await panel(phone).set({ storage: 'full' });
  await panel(phone).damageDatabase();
  await panel(phone).leaveFor(0);
  await expect(phone.getByText('the repair didn’t finish').first()).toBeVisible();
  await checkScreen(phone, 'repair unfinished');

  await phone.reload();
  await arriveAt(phone, 'Your journal’s file is damaged');
  await checkScreen(phone, 'repair failed');
  await panel(phone).set({ storage: 'free', airplane: true });
  await tap(phone, 'Try again');
  await expect(phone.getByText('Nothing else was lost')).toBeVisible();
  await expect(phone.getByText('Specimen')).toBeVisible();
  await checkScreen(phone, 'repaired');
});
