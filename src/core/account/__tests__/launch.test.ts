import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { toHex } from '../../bytes';
import { NotEncryptedError } from '../../ports/sqlite';
import { readSavedAccount } from '../saved-account';
import { testInterrupted } from './interruptions';
import { PASSWORD, phonesAndServer } from './phones';

const { newNotary, signedIn, reset } = phonesAndServer();

function filesOn({ device }) {
  const folder = dirname(device.databasePath);
  return readdirSync(folder).map((name) => readFileSync(join(folder, name), 'base64'));
}

async function closedWithUnsyncedEntry() {
  const notary = await newNotary();
  await notary.phone.record('Unsynced');
  await notary.phone.account.close();
  return notary;
}

test('a cold start asks nothing of the server', async () => {
  const { phone } = await closedWithUnsyncedEntry();
  const requests = vi.spyOn(phone.device, 'transport');
  expect((await phone.launch()).state).toMatchObject({ status: 'open', justSignedIn: false });
  expect((await phone.record('Third')).seq).toBe(3);
  expect(requests).not.toHaveBeenCalled();
});

test.each([
  [
    'secure storage does not answer',
    'keys-unreadable',
    ({ secrets }) => vi.spyOn(secrets, 'read').mockRejectedValue(new Error()),
  ],
  [
    'the secret makes no sense',
    'keys-unreadable',
    ({ secrets }) => vi.spyOn(secrets, 'read').mockResolvedValue('{}'),
  ],
  [
    'the build has no cipher',
    'not-encrypted',
    ({ sqlite }) => vi.spyOn(sqlite, 'open').mockRejectedValue(new NotEncryptedError()),
  ],
  [
    'the disk fails',
    'journal-unreadable',
    ({ sqlite }) => vi.spyOn(sqlite, 'open').mockRejectedValue(new Error()),
  ],
])('when %s, the app stops and touches nothing', async (_, fault, breakDevice) => {
  const { phone, email } = await closedWithUnsyncedEntry();
  const stored = () => [filesOn(phone), [...phone.device.secrets.stored]];
  const before = stored();
  const broken = breakDevice(phone.device);

  expect((await phone.launch()).state).toEqual({ status: 'failed', fault });
  await expect(phone.account.signIn(email, PASSWORD)).rejects.toThrow('already holds a journal');
  expect(stored()).toEqual(before);

  broken.mockRestore();
  await phone.account.start();
  expect(await phone.names()).toEqual(['Unsynced', 'First']);
});

test('a database whose key is gone is set aside for good, and signing in restores the journal', async () => {
  const { phone, email } = await closedWithUnsyncedEntry();
  const file = readFileSync(phone.device.databasePath, 'base64');
  phone.device.secrets.stored.clear();

  expect((await phone.launch()).state).toEqual({ status: 'signed-out', setAside: true });
  await phone.account.signIn(email, PASSWORD);
  expect(await phone.names()).toEqual(['First']);
  await phone.account.signOut();
  expect(filesOn(phone)).toContain(file);
});

let notary;
testInterrupted(
  'a damaged database is set aside, and the phone stays signed in with its key',
  async (cut) => {
    notary ??= await newNotary();
    const phone = await signedIn(notary.email);
    await phone.account.close();
    const { databasePath, secrets } = phone.device;
    const { databaseKey } = await readSavedAccount(secrets);
    const damaged = readFileSync(databasePath).fill(0, 100, 200);
    writeFileSync(databasePath, damaged);

    await cut(phone, phone.account.start);
    expect(phone.state.status).toBe('open');
    expect(filesOn(phone)).toContain(damaged.toString('base64'));
    expect(await readSavedAccount(secrets)).toMatchObject({ databaseKey });
    expect(phone.journal.sync.status.getState().notices).toHaveLength(1);
  },
);

test('an app installed again must sign in, and the mailbox alone will not do', async () => {
  const { phone, email, recoveryKey } = await newNotary();
  const { accountKey } = await readSavedAccount(phone.device.secrets);
  await phone.account.close();
  await phone.device.sqlite.erase();
  expect((await phone.launch()).state).toEqual({ status: 'signed-out', setAside: false });
  expect([...phone.device.secrets.stored.values()].join()).not.toContain(toHex(accountKey));

  expect((await reset(phone, email)).state.status).toBe('needs-key');
  await phone.state.recovery.withRecoveryKey(recoveryKey);
  expect(await phone.names()).toEqual(['First']);
  expect(await phone.session.devices()).toHaveLength(1);
  await phone.account.signOut();
  expect(phone.device.secrets.stored.size).toBe(0);
});
