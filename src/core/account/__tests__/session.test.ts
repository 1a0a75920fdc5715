import { forgetNotary, snapshotNotary } from '../../../../dev/server/rollback';
import { wrapKey } from '../../formats/encryption/wrapped-key';
import { credentialsOf } from '../credentials';
import { readSavedAccount } from '../saved-account';
import { testInterrupted } from './interruptions';
import { NEW_PASSWORD, newEmail, PASSWORD, phonesAndServer } from './phones';

const world = phonesAndServer();
const { newPhone, newNotary, signedIn, mailsTo, reset } = world;

const subjectsTo = (email) => mailsTo(email).map(({ subject }) => subject);
const recoveryFor = async (email) => (await reset(await newPhone(), email)).state.recovery;

async function signedUp() {
  const [phone, email] = [await newPhone(), newEmail()];
  await phone.account.signUp(email, PASSWORD);
  return { phone, email };
}

describe('an ended session', () => {
  test('keeps recording, remembers that it ended, and syncs once it has the password', async () => {
    const { phone, email } = await newNotary();
    const tablet = await signedIn(email, PASSWORD, 'Tablet');
    const devices = await tablet.session.devices();
    expect(devices.find(({ current }) => current).deviceName).toBe('Tablet');
    await tablet.session.signOutDevice(devices.find(({ current }) => !current).id);

    await phone.record('Meanwhile');
    expect(await phone.names()).toEqual(['Meanwhile', 'First']);
    expect(await tablet.names()).toEqual(['First']);
    expect((await phone.launch()).status.ended).toBe(true);

    await expect(phone.session.resume(NEW_PASSWORD)).rejects.toThrow('isn’t right');
    await phone.session.resume(PASSWORD);
    await phone.sync();
    expect((await phone.launch()).status.ended).toBe(false);
    expect(await tablet.names()).toEqual(['Meanwhile', 'First']);
  });

  testInterrupted('signs a forgotten account up again', async (cut) => {
    const { phone, email } = await signedUp();
    await forgetNotary(world.server.database, phone.journal.notaryId);
    await cut(phone, () => phone.session.resume(PASSWORD));
    await phone.sync();
    if (phone.status.ended) await phone.session.resume(PASSWORD);
    expect((await signedIn(email)).journal.notaryId).toBe(phone.journal.notaryId);
  });

  test('brings back the entries, settings and recovery key of a forgotten account', async () => {
    const { phone, email, recoveryKey, notaryId } = await newNotary();
    await forgetNotary(world.server.database, notaryId);
    await phone.session.resume(PASSWORD);
    await phone.sync();

    const replacement = await reset(await newPhone(), email);
    await replacement.state.recovery.withRecoveryKey(recoveryKey);
    expect(await replacement.names()).toEqual(['First']);
    expect(replacement.journal.settings.getState()).toEqual(phone.journal.settings.getState());
  });

  test('never joins another account at its address, and comes back at a new one with the right password', async () => {
    const { phone, email, notaryId } = await newNotary();
    await forgetNotary(world.server.database, notaryId);
    const newcomer = await newPhone();
    await newcomer.account.signUp(email, PASSWORD);
    await expect(phone.session.resume(PASSWORD)).rejects.toThrow('different journal');
    expect([await phone.names(), await newcomer.names()]).toEqual([['First'], []]);

    const other = newEmail();
    await expect(phone.session.resume(NEW_PASSWORD, other)).rejects.toThrow('isn’t right');
    await phone.session.resume(PASSWORD, other);
    await phone.sync();
    expect(await (await signedIn(other)).names()).toEqual(['First']);
  });

  test('stays ended when a restore brings it back, once the phone that ended it connects', async () => {
    const { phone, email, notaryId } = await newNotary();
    const tablet = await signedIn(email);
    const restoreBackup = await snapshotNotary(world.server.database, notaryId);
    await phone.session.signOutDevice((await phone.session.devices()).find(({ current }) => !current).id);
    await restoreBackup();
    await phone.sync();
    await tablet.sync();
    expect(tablet.status.ended).toBe(true);
  });
});

describe('a change of password', () => {
  test('needs the current one, is announced, and is asked for on other phones', async () => {
    const { phone, email, recoveryKey } = await newNotary();
    const tablet = await signedIn(email);
    const refusalOf = (...passwords) =>
      phone.session.changePassword(...passwords).catch(({ field }) => field);
    expect(await refusalOf('not my password', NEW_PASSWORD)).toBe('password');
    expect(await refusalOf(PASSWORD, PASSWORD)).toBe('newPassword');
    expect(await refusalOf(PASSWORD, 'short')).toBe('newPassword');
    await expect(phone.session.changePassword(NEW_PASSWORD, PASSWORD)).rejects.toThrow('swapped');

    await phone.session.changePassword(PASSWORD, NEW_PASSWORD);
    expect(subjectsTo(email)).toEqual(['Your Sealbook password was changed']);
    await Promise.all([phone.sync(), tablet.sync()]);
    expect([phone.status.ended, tablet.status.ended]).toEqual([false, true]);
    await expect(tablet.session.resume(PASSWORD)).rejects.toThrow('different password now');
    await tablet.session.checkPassword(NEW_PASSWORD);
    expect(await tablet.names()).toEqual(['First']);

    const replacement = await reset(await newPhone(), email, `third ${PASSWORD}`);
    await replacement.state.recovery.withRecoveryKey(recoveryKey);
  });

  testInterrupted('leaves the new one working on the server and the phone', async (cut) => {
    const { phone, email } = await signedUp();
    const change = () => phone.session.changePassword(PASSWORD, NEW_PASSWORD);
    await cut(phone, change);
    await change().catch(({ message }) => expect(message).toContain('your password already'));
    expect((await signedIn(email, NEW_PASSWORD)).state.status).toBe('open');
    expect(subjectsTo(email)).toHaveLength(1);

    phone.device.network.set(false);
    await phone.session.checkPassword(NEW_PASSWORD);
    await expect(phone.session.checkPassword(PASSWORD)).rejects.toThrow('isn’t right');
  });

  test('that a restored server has lost is put back', async () => {
    const { phone, email, notaryId } = await newNotary();
    const restoreBackup = await snapshotNotary(world.server.database, notaryId);
    await phone.session.changePassword(PASSWORD, NEW_PASSWORD);
    await restoreBackup();
    await phone.sync();
    await expect(signedIn(email, PASSWORD)).rejects.toThrow('Wrong email or password');
    expect(await (await signedIn(email, NEW_PASSWORD)).names()).toEqual(['First']);
  });

  test('that cannot be put back is reported until the notary settles it', async () => {
    const { phone, email, notaryId } = await newNotary();
    const restoreBackup = await snapshotNotary(world.server.database, notaryId);
    await phone.session.changePassword(PASSWORD, NEW_PASSWORD);
    await restoreBackup();
    await phone.spoilSnapshot();
    await phone.sync();
    expect((await phone.launch()).status.passwordRolledBack).toBe(true);
    await expect(phone.account.signOut()).rejects.toThrow('Enter your password first');

    await reset(phone, email);
    await phone.sync();
    expect(phone.status.passwordRolledBack).toBe(false);
    expect(await (await signedIn(email, NEW_PASSWORD)).names()).toEqual(['First']);
  });
});

describe('a phone with no passcode', () => {
  test('is not unlocked by a password that was only set by email', async () => {
    const { phone, email, recoveryKey } = await newNotary();
    await phone.session.api.send('POST', '/auth/logout');
    await reset(await newPhone(), email);
    await phone.sync();
    await expect(phone.session.checkPassword(NEW_PASSWORD)).rejects.toThrow('set by email');

    phone.device.network.set(false);
    await phone.session.checkRecoveryKey(recoveryKey);
    await expect(phone.session.proposeRecoveryKey().then(phone.session.checkRecoveryKey)).rejects.toThrow(
      'doesn’t open',
    );
  });

  test('is not unlocked by the password of a wrapped key that the server got from another account', async () => {
    const [{ phone, email }, other] = [await signedUp(), await signedUp()];
    const { wrapping } = await credentialsOf(phone.device.cryptography, email, NEW_PASSWORD);
    const { accountKey } = await readSavedAccount(other.phone.device.secrets);
    const misplaced = await wrapKey(phone.device, wrapping, accountKey);
    await world.server.database.query('UPDATE notaries SET key_by_password = $2 WHERE email = $1', [
      email,
      misplaced,
    ]);
    await phone.sync();
    await expect(phone.session.checkPassword(NEW_PASSWORD)).rejects.toThrow('isn’t right');
  });
});

describe('a new recovery key', () => {
  test('does nothing until it is confirmed', async () => {
    const { phone, email, recoveryKey } = await newNotary();
    const proposed = await phone.session.proposeRecoveryKey();
    await phone.sync();
    const recovery = await recoveryFor(email);
    await expect(recovery.withRecoveryKey(proposed)).rejects.toThrow('doesn’t open');
    await recovery.withRecoveryKey(recoveryKey);
  });

  test('replaces the old one for good, even from a phone whose clock is years behind', async () => {
    const { phone, email, recoveryKey, notaryId } = await newNotary();
    const tablet = await signedIn(email);
    const restoreBackup = await snapshotNotary(world.server.database, notaryId);
    tablet.device.clock.set('2001-01-01');
    const newKey = await tablet.newRecoveryKey();
    expect(subjectsTo(email)).toEqual(['Your Sealbook recovery key was changed']);

    await phone.sync();
    await restoreBackup();
    await phone.sync();
    const recovery = await recoveryFor(email);
    await expect(recovery.withRecoveryKey(recoveryKey)).rejects.toThrow('Look for a newer one');
    await recovery.withRecoveryKey(newKey);
  });

  test.each(['2001-01-01', '2099-01-01'])(
    'made offline in %s yields to one that another phone was told is ready, and says so',
    async (today) => {
      const { phone, email } = await newNotary();
      const tablet = await signedIn(email);
      phone.device.clock.set(today);
      phone.device.network.set(false);
      const [offline, ready] = [await phone.newRecoveryKey(), await tablet.newRecoveryKey()];
      expect([phone.status.recoveryKey, tablet.status.recoveryKey]).toEqual(['unsent', 'in-effect']);

      phone.device.network.set(true);
      await phone.sync();
      await phone.sync();
      expect((await phone.launch()).status.recoveryKey).toBe('overtaken');
      await phone.session.checkRecoveryKey(ready);
      const recovery = await recoveryFor(email);
      await expect(recovery.withRecoveryKey(offline)).rejects.toThrow('doesn’t open');
      await recovery.withRecoveryKey(ready);
    },
  );

  testInterrupted('is on the server exactly when it is on the phone', async (cut) => {
    const { phone, email } = await signedUp();
    const [oldKey, newKey] = [await phone.newRecoveryKey(), await phone.session.proposeRecoveryKey()];
    await cut(phone, () => phone.session.confirmRecoveryKey(newKey));
    await phone.session.syncKeys();
    expect(phone.status.recoveryKey).toBe('in-effect');

    const inEffect = await phone.session.checkRecoveryKey(newKey).then(
      () => newKey,
      () => oldKey,
    );
    await (await recoveryFor(email)).withRecoveryKey(inEffect);
  });
});
