import { testInterrupted } from './interruptions';
import { newEmail, PASSWORD, phonesAndServer } from './phones';
import { forgetNotary, snapshotNotary } from '../../../../dev/server/rollback';

const world = phonesAndServer();
const { newPhone, newNotary, signedIn } = world;

const isWiped = async ({ state, device }) =>
  state.status === 'signed-out' && device.secrets.stored.size === 0 && !(await device.sqlite.exists());

function goOffline(phone) {
  phone.device.network.set(false);
  phone.journal.sync.start();
}

test.each([
  ['an entry', (phone) => phone.record('Second'), '1 entry is only on this phone'],
  ['a setting', (phone) => phone.journal.saveSetting('packages', []), 'changes are only on this phone'],
  ['a recovery key', (phone) => phone.newRecoveryKey(), 'changes are only on this phone'],
])('signing out waits for %s to sync, then wipes the phone', async (_, change, refusal) => {
  const { phone } = await newNotary();
  goOffline(phone);
  await change(phone);
  await expect(phone.account.signOut()).rejects.toThrow(refusal);

  phone.device.network.set(true);
  await phone.account.signOut();
  expect(await isWiped(phone)).toBe(true);
});

test('a synced phone signs out offline, and the next notary finds nothing', async () => {
  const { phone } = await newNotary();
  goOffline(phone);
  await phone.account.signOut();
  expect(await isWiped(phone)).toBe(true);

  phone.device.network.set(true);
  await phone.account.signUp(newEmail(), PASSWORD);
  expect([await phone.names(), phone.journal.settings.getState()]).toEqual([[], {}]);
});

test('signing out first sends back what a restored server has lost', async () => {
  const { phone, email, notaryId } = await newNotary();
  const restoreBackup = await snapshotNotary(world.server.database, notaryId);
  await phone.record('Second');
  await phone.sync();
  await restoreBackup();

  await phone.account.signOut();
  expect(await (await signedIn(email)).names()).toEqual(['Second', 'First']);
});

test('a server that is failing, and may have lost something, holds up signing out', async () => {
  const { phone } = await newNotary();
  phone.device.transport = async () => ({ status: 502, body: new Uint8Array() });
  await expect(phone.account.signOut()).rejects.toThrow('couldn’t check');
});

test('the only copy of a forgotten account is not wiped, even offline after a restart', async () => {
  const { phone, notaryId } = await newNotary();
  await forgetNotary(world.server.database, notaryId);
  await expect(phone.account.signOut()).rejects.toThrow('Enter your password first');
  goOffline(await phone.launch());
  await expect(phone.account.signOut()).rejects.toThrow('Enter your password first');
});

test('before Setup there is nothing to lose, so nothing holds it up', async () => {
  const phone = await newPhone();
  await phone.account.signUp(newEmail(), PASSWORD);
  await forgetNotary(world.server.database, phone.journal.notaryId);
  await phone.sync();
  await phone.account.signOut();
  expect(await isWiped(phone)).toBe(true);
});

test('a reply that comes after signing out puts no key back', async () => {
  const { phone } = await newNotary();
  const { session } = phone;
  const key = await session.proposeRecoveryKey();
  await phone.account.signOut();
  await expect(session.confirmRecoveryKey(key)).rejects.toThrow('signed out');
  expect(await isWiped(phone)).toBe(true);
});

let notary;
testInterrupted('signing out leaves the whole journal or none of it', async (cut) => {
  notary ??= await newNotary();
  const phone = await signedIn(notary.email);
  await phone.sync();
  await cut(phone, () => phone.account.signOut());
  phone.device.network.set(false);
  if (phone.state.status === 'open') expect(await phone.names()).toEqual(['First']);
  else expect(await isWiped(phone)).toBe(true);
});
