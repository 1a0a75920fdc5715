import { readFileSync } from 'node:fs';

import { signInViewer } from '../../../../dev/node/viewer';
import { SAMPLE_COMMISSION } from '../../../../dev/samples/entries';
import { rowsOfNotary } from '../../../../dev/server/rollback';
import { toBase64, toHex } from '../../bytes';
import { keepInSync } from '../keep-in-sync';
import { readSavedAccount } from '../saved-account';
import { saveCommission } from '../setup';
import { testInterrupted } from './interruptions';
import { NEW_PASSWORD, newEmail, PASSWORD, phonesAndServer } from './phones';

const world = phonesAndServer();
const { newPhone, newNotary, signedIn, reset } = world;

describe('signing up', () => {
  test('sends no password or key, and stores nothing readable', async () => {
    const [phone, email] = [await newPhone(), newEmail()];
    const requests = vi.spyOn(phone.device, 'transport');
    await phone.account.signUp(email, PASSWORD);
    await saveCommission(phone.journal, SAMPLE_COMMISSION);
    const recoveryKey = await phone.newRecoveryKey();
    await phone.sync();

    const { accountKey, databaseKey, token } = await readSavedAccount(phone.device.secrets);
    const keys = [accountKey, databaseKey].flatMap((key) => [toHex(key), toBase64(key)]);
    const sent = JSON.stringify(requests.mock.calls);
    for (const secret of [PASSWORD, recoveryKey, SAMPLE_COMMISSION.fullName, ...keys])
      expect(sent).not.toContain(secret);

    const { loginSecret, ownerProof } = JSON.parse(requests.mock.calls[0][0].body);
    const stored = JSON.stringify(await rowsOfNotary(world.server.database, phone.journal.notaryId));
    expect(stored).toContain(email);
    for (const secret of [loginSecret, ownerProof, token]) expect(stored).not.toContain(secret);

    expect([...phone.device.secrets.stored.values()].join()).not.toMatch(
      new RegExp(`${recoveryKey}|${loginSecret}`),
    );
    expect(readFileSync(phone.device.databasePath, 'latin1')).not.toMatch(/SQLite|Whitlock/);
  });

  test('refuses a taken address and a weak password, and harms nobody’s journal', async () => {
    const { email } = await newNotary();
    const phone = await newPhone();
    await expect(phone.account.signUp(email, NEW_PASSWORD)).rejects.toThrow('already has an account');
    await expect(phone.account.signUp(newEmail(), 'Password1234!')).rejects.toThrow('too easy');

    await phone.account.signIn(email, PASSWORD);
    expect(await phone.names()).toEqual(['First']);
  });

  testInterrupted('ends in one account that opens elsewhere', async (cut) => {
    const [phone, email] = [await newPhone(), newEmail()];
    const signUp = () => phone.account.signUp(email, PASSWORD);
    await cut(phone, signUp);
    if (phone.state.status !== 'open')
      await signUp().catch(({ message }) => {
        expect(message).toContain('Sign in instead');
        return phone.account.signIn(email, PASSWORD);
      });
    expect((await signedIn(email)).journal.notaryId).toBe(phone.journal.notaryId);
  });
});

describe('Setup', () => {
  test('can be finished offline and over a restart, and then syncs by itself', async () => {
    const [phone, email] = [await newPhone(), newEmail()];
    await phone.account.signUp(email, PASSWORD);
    phone.device.network.set(false);
    await saveCommission(phone.journal, SAMPLE_COMMISSION);
    const printed = await phone.session.proposeRecoveryKey();

    await phone.account.close();
    keepInSync(phone.account);
    await phone.account.start();
    expect(phone.status.recoveryKey).toBe('none');
    expect(await phone.newRecoveryKey()).toBe(printed);
    expect(phone.status.recoveryKey).toBe('unsent');
    expect((await phone.record('First')).seq).toBe(1);

    phone.device.network.set(true);
    await new Promise((sent) =>
      phone.session.status.subscribe((now) => now.recoveryKey === 'in-effect' && sent()),
    );
    const replacement = await reset(await newPhone(), email);
    await replacement.state.recovery.withRecoveryKey(printed);
    expect(await replacement.names()).toEqual(['First']);
  });

  test('sets the state’s template once, and a later commission leaves it and old entries alone', async () => {
    const { phone } = await newNotary();
    const { template } = phone.journal.settings.getState();
    const earlier = await phone.record('Earlier');
    await saveCommission(phone.journal, { ...SAMPLE_COMMISSION, state: 'TX' });

    expect(phone.journal.settings.getState().template).toBe(template);
    expect((await phone.record('Later')).record.commission.state).toBe('TX');
    expect((await phone.journal.entry(earlier.record.id)).record.commission.state).toBe('CA');
  });
});

describe('signing in', () => {
  test('takes the address in any case, and tells Setup that a profile is coming', async () => {
    const { email } = await newNotary();
    const second = await signedIn(` ${email.toUpperCase()} `);
    expect(second.session.expectsProfile).toBe(true);
    expect(await second.names()).toEqual(['First']);
  });

  test('asks for the commission again when the server’s copy is damaged', async () => {
    const { email, notaryId } = await newNotary();
    await world.server.database.query(
      "UPDATE items SET sealed = overlay(sealed PLACING 'AAAAAAAA' FROM 9) WHERE id = 'profile' AND notary_id = $1",
      [notaryId],
    );
    expect((await signedIn(email)).session.expectsProfile).toBe(false);
  });

  test('answers a wrong password and an unknown address alike, and saves nothing', async () => {
    const { email } = await newNotary();
    const { account, device } = await newPhone();
    const refused = { status: 401, message: 'Wrong email or password.' };
    await expect(account.signIn(email, NEW_PASSWORD)).rejects.toMatchObject(refused);
    await expect(account.signIn(newEmail(), PASSWORD)).rejects.toMatchObject(refused);
    expect([device.secrets.stored.size, await device.sqlite.exists()]).toEqual([0, false]);
  });

  test('never runs over an open journal', async () => {
    const [{ phone }, other] = [await newNotary(), await newNotary()];
    await phone.record('Unsynced');
    await expect(phone.account.signIn(other.email, PASSWORD)).rejects.toThrow('already holds a journal');
    await expect(phone.account.signUp(newEmail(), PASSWORD)).rejects.toThrow('already holds a journal');
    await expect(reset(phone, other.email)).rejects.toThrow('different journal');

    expect(await (await phone.launch()).names()).toEqual(['Unsynced', 'First']);
    expect(await (await signedIn(other.email)).names()).toEqual(['First']);
  });

  let notary;
  testInterrupted('restores the journal, and is listed once', async (cut) => {
    notary ??= await newNotary();
    const name = newEmail();
    const phone = await newPhone(name);
    const signIn = () => phone.account.signIn(notary.email, PASSWORD);
    await cut(phone, signIn);
    if (phone.state.status !== 'open') await signIn();
    expect(await phone.names()).toEqual(['First']);
    expect((await phone.session.devices()).filter(({ deviceName }) => deviceName === name)).toHaveLength(1);
  });
});

test('the viewer reads with the password, not with one set by mail, and is shut out by a reset', async () => {
  const { phone, email, recoveryKey } = await newNotary();
  const onEnded = vi.fn();
  const { source } = await signInViewer(phone.device, email, PASSWORD, onEnded);
  expect((await source.summaries({}, { limit: 5 })).items).toHaveLength(1);

  const { recovery } = (await reset(await newPhone(), email)).state;
  await expect(signInViewer(phone.device, email, NEW_PASSWORD, onEnded)).rejects.toThrow(
    'Unlock your journal',
  );
  await recovery.withRecoveryKey(recoveryKey);
  await expect(source.summaries({}, { limit: 5 })).rejects.toThrow('signed out');
  expect(onEnded).toHaveBeenCalled();
});
