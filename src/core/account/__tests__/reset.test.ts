import { testInterrupted } from './interruptions';
import { NEW_PASSWORD, newEmail, PASSWORD, phonesAndServer } from './phones';
import { SAMPLE_COMMISSION } from '../../../../dev/samples/entries';
import { fromUtf8 } from '../../bytes';
import { formatRecoveryKey, newRecoveryKey } from '../../formats/encryption/recovery-key';
import { newDraft } from '../../model/draft';
import { createApi } from '../../sync/api/api';
import { recoverySheetText } from '../recovery-sheet';
import { saveCommission } from '../setup';

const world = phonesAndServer();
const { newPhone, newNotary, signedIn, mailedCode, mailsTo, reset } = world;

const opens = async (email, password) => (await signedIn(email, password)).state.status === 'open';

const WAYS_BACK = {
  'the recovery key': (recovery, { recoveryKey }) =>
    recovery.withRecoveryKey(formatRecoveryKey(recoveryKey).toLowerCase()),
  'the previous password': (recovery, { email }) => recovery.withPreviousPassword(email, PASSWORD),
  'another phone': (recovery, { phone }) => phone.session.resume(NEW_PASSWORD).then(recovery.fromOtherPhone),
};

describe.each(Object.entries(WAYS_BACK))('after a reset on a new phone, %s', (_, unlock) => {
  test('opens the journal, and from then on only the new password does', async () => {
    const notary = await newNotary();
    const phone = await reset(await newPhone(), notary.email);
    expect(phone.state.status).toBe('needs-key');

    await unlock(phone.state.recovery, notary);
    expect(await phone.names()).toEqual(['First']);
    expect(await opens(notary.email, NEW_PASSWORD)).toBe(true);
    await expect(signedIn(notary.email, PASSWORD)).rejects.toThrow('Wrong email or password');
  });
});

describe('a forgotten password', () => {
  let notary;
  let resets = 0;

  testInterrupted('is replaced with the code and the recovery key', async (cut) => {
    const { email, recoveryKey } = (notary ??= await newNotary());
    const [phone, password] = [await newPhone(), `${NEW_PASSWORD} ${++resets}`];
    const code = await mailedCode(phone, email);
    async function recover() {
      if (phone.state.status === 'signed-out') await phone.account.resetPassword(email, code, password);
      await phone.state.recovery?.withRecoveryKey(recoveryKey);
    }
    await cut(phone, recover);
    await recover();
    expect([phone.state.status, await opens(email, password)]).toEqual(['open', true]);
  });

  testInterrupted('is replaced on a phone that holds the journal, with no recovery key', async (cut) => {
    const { email } = (notary ??= await newNotary());
    const [phone, password] = [await reset(await newPhone(), email, PASSWORD), `${NEW_PASSWORD} ${++resets}`];
    await phone.state.recovery?.withRecoveryKey(notary.recoveryKey);
    const code = await mailedCode(phone, email);
    const setPassword = () => phone.account.resetPassword(email, code, password);
    await cut(phone, setPassword);
    await setPassword();
    expect(await phone.session.devices()).toContainEqual(expect.objectContaining({ current: true }));
    expect(await opens(email, password)).toBe(true);
  });
});

test('a wrong code changes nothing, and a used one cannot set another password', async () => {
  const { email } = await newNotary();
  const phone = await newPhone();
  const code = await mailedCode(phone, email);
  const wrong = code.replace(/.$/, (digit) => (Number(digit) + 1) % 10);
  await expect(phone.account.resetPassword(email, wrong, NEW_PASSWORD)).rejects.toMatchObject({
    field: 'code',
    message: expect.stringContaining('wrong or has expired'),
  });
  expect(await opens(email, PASSWORD)).toBe(true);

  await phone.account.resetPassword(email, mailsTo(email).at(-1).text, NEW_PASSWORD);
  await expect(phone.account.resetPassword(email, code, `other ${NEW_PASSWORD}`)).rejects.toThrow(
    'wrong or has expired',
  );
});

test('a phone remembers over a restart that it awaits a code, while the code lasts', async () => {
  const [{ email }, phone] = [await newNotary(), await newPhone()];
  const code = await mailedCode(phone, email);
  expect(await (await phone.launch()).account.resetAwaited()).toBe(email);
  phone.device.clock.set(new Date(Date.now() + 31 * 60_000));
  expect(await phone.account.resetAwaited()).toBeNull();

  await mailedCode(phone, email);
  await phone.account.resetPassword(email, code, NEW_PASSWORD);
  expect([phone.state.status, await phone.account.resetAwaited()]).toEqual(['needs-key', null]);
});

describe('a reset before Setup has made a recovery key', () => {
  async function halfSetUp() {
    const [first, email] = [await newPhone(), newEmail()];
    await first.account.signUp(email, PASSWORD);
    await saveCommission(first.journal, SAMPLE_COMMISSION);
    await first.sync();
    return { first, email, phone: await reset(await newPhone(), email) };
  }

  testInterrupted('can start again at the same address', async (cut) => {
    const { first, email, phone } = await halfSetUp();
    await cut(phone, phone.state.recovery.startAgain);
    if (phone.state.status === 'signed-out')
      await phone.account.signIn(email, NEW_PASSWORD).catch(() => phone.account.signUp(email, NEW_PASSWORD));
    await phone.state.recovery?.startAgain();
    expect(phone.journal.notaryId).not.toBe(first.journal.notaryId);
    expect((await signedIn(email, NEW_PASSWORD)).session.expectsProfile).toBe(false);
  });

  test('cannot once a draft is stored', async () => {
    const { first, phone } = await halfSetUp();
    await first.journal.drafts.save(newDraft(first.journal.notaryId));
    await first.sync();
    await expect(phone.state.recovery.startAgain()).rejects.toThrow('holds a journal');
  });

  test('cannot once an entry is stored', async () => {
    const { first, email, phone } = await halfSetUp();
    await first.record('First');
    await first.sync();
    await expect(phone.state.recovery.startAgain()).rejects.toThrow('holds a journal');
    expect(await (await signedIn(email)).names()).toEqual(['First']);
  });
});

test('the mailbox alone neither reads nor destroys', async () => {
  const { email, recoveryKey } = await newNotary();
  const other = await newPhone();
  await expect(other.account.signUp(email, NEW_PASSWORD)).rejects.toThrow('already has an account');
  const requests = vi.spyOn(other.device, 'transport');
  const { recovery, cancel } = (await reset(other, email)).state;

  expect(recovery.startAgain).toBeUndefined();
  await expect(recovery.fromOtherPhone()).rejects.toThrow('Not unlocked yet');
  await expect(recovery.withPreviousPassword(email, NEW_PASSWORD)).rejects.toThrow('doesn’t open');
  await expect(recovery.withRecoveryKey(newRecoveryKey(other.device.cryptography))).rejects.toThrow(
    'doesn’t open',
  );
  await expect(recovery.withRecoveryKey(recoveryKey.slice(1))).rejects.toThrow('typo');

  const { token, keys } = JSON.parse(fromUtf8((await requests.mock.results[1].value).body));
  const api = createApi(other.device.transport, { token: () => token });
  await expect(api.send('GET', '/entries')).rejects.toMatchObject({ status: 403 });
  const body = { byRecoveryKey: keys.byPassword };
  await expect(api.send('PUT', '/account/recovery-key', { body })).rejects.toMatchObject({ status: 403 });
  await cancel();
  expect(other.state.status).toBe('signed-out');

  const own = await reset(await newPhone(), email, `my own ${NEW_PASSWORD}`);
  await own.state.recovery.withRecoveryKey(
    recoverySheetText({ key: recoveryKey, email, madeOn: '2027-01-07' }),
  );
  expect(await own.names()).toEqual(['First']);
});

test('a journal that support moved aside still opens with the password it had at its old address', async () => {
  const { email } = await newNotary();
  const aside = newEmail();
  await world.server.database.query('UPDATE notaries SET email = $2 WHERE email = $1', [email, aside]);

  const fresh = await newPhone();
  await fresh.account.signUp(email, NEW_PASSWORD);
  expect(await fresh.names()).toEqual([]);

  const later = await reset(await newPhone(), aside);
  await later.state.recovery.withPreviousPassword(email, PASSWORD);
  expect(await later.names()).toEqual(['First']);
});
