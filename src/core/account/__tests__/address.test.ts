import { testInterrupted } from './interruptions';
import { NEW_PASSWORD, newEmail, PASSWORD, phonesAndServer } from './phones';
import { COMMANDS } from '../../../../backend/operator/commands';

const world = phonesAndServer();
const { newPhone, newNotary, signedIn, reset, lastCodeTo } = world;

async function codeFor(phone, email) {
  await phone.session.mailAddressCode(email);
  return lastCodeTo(email);
}

test('an address is confirmed by its code, after Setup, and other phones learn of it', async () => {
  const { phone, email } = await newNotary();
  const tablet = await signedIn(email);
  const code = await codeFor(phone, email);
  await expect(phone.session.confirmEmail('0000 0000')).rejects.toMatchObject({ field: 'code' });
  expect(phone.status.emailConfirmed).toBe(false);

  await phone.session.confirmEmail(code);
  await tablet.sync();
  expect([phone.status, tablet.status]).toMatchObject(Array(2).fill({ emailConfirmed: true, ended: false }));
});

test('the real owner of a mistyped address strands nobody, and gets it back when the notary corrects it', async () => {
  const { phone, email: mistyped, recoveryKey } = await newNotary();
  const [tablet, owner, email] = [await signedIn(mistyped), await newPhone(), newEmail()];
  await reset(owner, mistyped);
  await phone.record('Second');
  await phone.sync();
  expect(await tablet.names()).toEqual(['Second', 'First']);

  const code = await codeFor(phone, email);
  await expect(phone.session.changeEmail(email, code, NEW_PASSWORD)).rejects.toMatchObject({
    field: 'password',
  });
  await phone.session.changeEmail(` ${email.toUpperCase()}`, code, PASSWORD);
  expect((await phone.launch()).status).toMatchObject({ email, emailConfirmed: true });
  await phone.session.checkPassword(PASSWORD);
  await (await signedIn(email)).session.checkRecoveryKey(recoveryKey);

  await expect(tablet.session.resume(PASSWORD)).rejects.toThrow('different address');
  await tablet.session.resume(PASSWORD, email);
  expect(tablet.status).toMatchObject({ email, ended: false });
  await owner.account.signUp(mistyped, NEW_PASSWORD);
  await expect(phone.session.mailAddressCode(mistyped)).rejects.toMatchObject({ field: 'email' });
});

testInterrupted('a change of address leaves the same one on the phone and the server', async (cut) => {
  const [phone, email] = [await newPhone(), newEmail()];
  await phone.account.signUp(newEmail(), PASSWORD);
  const code = await codeFor(phone, email);
  await cut(phone, () => phone.session.changeEmail(email, code, PASSWORD));
  await phone.sync();
  await phone.session.checkPassword(PASSWORD);
  expect((await signedIn(phone.session.email)).state.status).toBe('open');

  await phone.session.changeEmail(email, code, PASSWORD);
  expect(phone.status).toMatchObject({ email, ended: false, passwordRolledBack: false });
});

test.each([
  ['its password', (phone, email) => phone.session.resume(PASSWORD, email), PASSWORD],
  ['a reset', reset, NEW_PASSWORD],
])('a phone follows an account that support has moved, with %s', async (_, follow, password) => {
  const [{ phone, email: former }, email] = [await newNotary(), newEmail()];
  await phone.record('Unsent');
  await COMMANDS.move.run(async () => world.server.store, former, email);
  await phone.sync();
  await follow(phone, email);
  await phone.sync();
  expect(await (await signedIn(email, password)).names()).toEqual(['Unsent', 'First']);
});
