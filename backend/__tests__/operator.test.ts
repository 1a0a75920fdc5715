import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';

import { establishedNotary, newSignUp, refused, requestCode, signIn, signUp } from './client';
import { quickCryptography as cryptography } from '../../dev/node/cryptography';
import { nodeDevice } from '../../dev/node/devices';
import { signUpNotary } from '../../dev/node/notary';
import { startScratchServer } from '../../dev/server/start';
import { createAccount, sessionOf } from '../../src/core/account/account';
import { COMMANDS } from '../operator/commands';

let server;
beforeAll(async () => (server = await startScratchServer()));
afterAll(() => server.stop());

const run = (name, ...operands) => COMMANDS[name].run(async () => server.store, ...operands);
const subscriptionOf = async (notary) => (await notary.get('/subscription')).body;

it('adds a grant to the end of the trial, and the next grant to the end of that', async () => {
  const notary = await signUp(server);
  const afterTrial = addMonths((await subscriptionOf(notary)).trialEndsAt, 3);
  await run('grant', ` ${notary.email.toUpperCase()}`, 'Monthly', '3');
  expect(await subscriptionOf(notary)).toMatchObject({
    plan: 'monthly',
    paidThrough: afterTrial.toISOString(),
  });

  const paidThrough = addMonths(afterTrial, 12).toISOString();
  expect(await run('grant', notary.email, 'yearly')).toBe(
    `${notary.email}: yearly plan, paid through ${paidThrough}`,
  );
});

it('starts a lapsed account’s grant today', async () => {
  const notary = await establishedNotary(server);
  await server.setTrialEnd(notary.email, new Date('2020-01-01'));
  expect(await run('show', notary.email)).toBe(
    `Notary: ${notary.notaryId}\nEntries: 1\nSubscription: expired\nAddress: ${notary.email}, not confirmed`,
  );
  await run('grant', notary.email, 'monthly');
  expect(Date.parse((await subscriptionOf(notary)).paidThrough)).toBeGreaterThan(
    Date.now() + 27 * millisecondsInDay,
  );
});

it('moves a locked account aside with its journal, and frees the address', async () => {
  const locked = await establishedNotary(server);
  const { email } = newSignUp();
  await run('move', locked.email, email);
  expect(await locked.get('/entries')).toMatchObject(refused(401, 'session_ended'));

  const fresh = await signUp(server, { ...newSignUp(), email: locked.email });
  expect((await fresh.get('/entries')).body.entries).toEqual([]);
  const moved = await signIn(server, { ...locked, email });
  expect((await moved.get('/entries')).body.entries).toMatchObject([{ id: locked.entry.id }]);
  await expect(run('move', fresh.email, email)).rejects.toThrow(`${email} already has an account.`);
});

it('lets a moved journal be opened again when its recovery key turns up', async () => {
  const locked = await signUpNotary(server.url, { cryptography });
  const { record } = await locked.record();
  await locked.sync().finally(locked.close);
  const { email } = newSignUp();
  await run('move', locked.email, email);

  const device = nodeDevice({ server: server.url, cryptography });
  const account = createAccount(device);
  await account.start();
  await account.resetPassword(email, await requestCode(server, { email }), 'walnut harbor ribbon goat');
  await account.state.getState().recovery.withRecoveryKey(locked.recoveryKey);
  const { journal } = sessionOf(account);
  await journal.sync.now();
  expect((await journal.entry(record.id)).record).toEqual(record);
  await account.close().finally(device.discard);
});

it.each([
  [['show', 'nobody@example.com'], 'No account has the address nobody@example.com.'],
  [['move', 'nobody@example.com', 'aside'], '“aside” is not an email address.'],
  [['grant', 'nobody@example.com', 'weekly'], '“weekly” is not a plan: write monthly or yearly.'],
  [['grant', 'nobody@example.com', 'yearly', '2031'], '“2031” is not a count from 1 to 99.'],
  [['withdraw-key', 'abc'], 'No published key has the id abc.'],
])('explains what is wrong with %j', async (operands, message) => {
  await expect(run(...operands)).rejects.toThrow(message);
});
