import { testInterrupted } from './interruptions';
import { newEmail, PASSWORD, phonesAndServer } from './phones';
import { forgetNotary, snapshotNotary } from '../../../../dev/server/rollback';
import { endLeftoverSession } from '../leftover-session';

const world = phonesAndServer();
const { newPhone, newNotary, signedIn, reset } = world;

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

test('a phone that looks synced is not wiped offline, since the server may have lost its entries', async () => {
  const { phone, notaryId } = await newNotary();
  const restoreBackup = await snapshotNotary(world.server.database, notaryId);
  await phone.record('Second');
  await phone.sync();
  await restoreBackup();
  goOffline(phone);
  await expect(phone.account.signOut()).rejects.toThrow('Connect to the internet');
  expect(await phone.names()).toEqual(['Second', 'First']);
});

test('cancelling while the server is slow to answer wipes nothing', async () => {
  const { phone } = await newNotary();
  const { transport } = phone.device;
  const cancel = new AbortController();
  phone.device.transport = (request) => transport(request).finally(() => cancel.abort());
  await phone.account.signOut(cancel.signal);
  expect([await phone.names(), phone.status.ended]).toEqual([['First'], false]);
});

test('a phone that signed out is no longer listed, and the next notary finds nothing on it', async () => {
  const { phone, email } = await newNotary();
  await reset(phone, email, PASSWORD);
  await phone.account.signOut();
  expect(await isWiped(phone)).toBe(true);
  expect(await (await signedIn(email)).session.devices()).toHaveLength(1);

  await phone.account.signUp(newEmail(), PASSWORD);
  expect([await phone.names(), phone.journal.settings.getState()]).toEqual([[], { held: [] }]);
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
testInterrupted('signing out leaves the whole journal, or none of it and no session', async (cut) => {
  notary ??= await newNotary();
  const phone = await signedIn(notary.email);
  const { id } = (await phone.session.devices()).find(({ current }) => current);
  await phone.sync();
  await cut(phone, () => phone.account.signOut());
  if (phone.state.status === 'open') {
    phone.device.network.set(false);
    expect(await phone.names()).toEqual(['First']);
  } else {
    await endLeftoverSession(phone.device);
    expect(await isWiped(phone)).toBe(true);
    expect(await world.server.store.sessions.ofNotary(notary.notaryId)).not.toContainEqual(
      expect.objectContaining({ id }),
    );
  }
});
