import { clientOf, mailsTo, newSignUp, randomHex, refused, signUp } from './client';
import { startScratchServer, startServer } from '../../dev/server/start';
import { readCode } from '../../src/core/account/credentials';
import { RATE_LIMITS } from '../accounts/throttle';

const LIMITED = refused(429, 'rate_limited', { retryAfterSeconds: expect.any(Number) });

let first, second;
beforeAll(async () => {
  first = await startScratchServer({ rateLimits: RATE_LIMITS });
  second = await startServer({ databaseUrl: first.database.url, rateLimits: RATE_LIMITS });
});
afterAll(() => second.stop().then(first.stop));
beforeEach(() => first.database.query('DELETE FROM rate_limits'));

const from = (address, server = first) => clientOf(server, undefined, { 'x-forwarded-for': address });
const logIn = (client, { email, loginSecret = randomHex() }) =>
  client.post('/auth/login', { email, loginSecret, client: 'phone', deviceName: 'Phone' });
const register = (client) => client.post('/auth/signup', newSignUp());
const askForCode = (client, { email }) => client.post('/auth/reset', { email });
const tryCode = (client) => client.post('/auth/reset/confirm', { ...newSignUp(), code: '00000000' });

const oneCaller = () => '203.0.113.7';
const manyCallers = (turn) => `198.51.100.${turn}`;

/** Sends two more than the limit all at once, shared between the instances, and counts those let through. */
async function admittedOf({ points }, addressAt, attempt, servers = [first, second]) {
  const replies = await Promise.all(
    Array.from({ length: points + 2 }, (_, turn) =>
      attempt(from(addressAt(turn), servers[turn % servers.length])),
    ),
  );
  return replies.filter(({ status }) => status !== 429).length;
}

const { email } = newSignUp();

it.each([
  ['sign-ups by one caller', 'signUpsByCaller', oneCaller, register],
  ['sign-ups from one IPv6 network', 'signUpsByCaller', (turn) => `2001:db8:1:2::${turn}`, register],
  [
    'sign-ups by a caller who claims other addresses',
    'signUpsByCaller',
    (turn) => `192.0.2.${turn}, 203.0.113.7`,
    register,
  ],
  ['sign-ups from one address’s many ports', 'signUpsByCaller', (turn) => `203.0.113.7:${turn}`, register],
  ['sign-ins by one caller', 'signInsByCaller', oneCaller, (client) => logIn(client, newSignUp())],
  [
    'one caller’s guesses at an account',
    'guessesByCallerAtEmail',
    oneCaller,
    (client) => logIn(client, { email }),
  ],
  ['reset mails to one address', 'resetMailsToEmail', manyCallers, (client) => askForCode(client, { email })],
  ['reset codes tried by one caller', 'resetsByCaller', oneCaller, tryCode],
])('limits %s across instances', async (_what, name, addressAt, attempt) => {
  expect(await admittedOf(RATE_LIMITS[name], addressAt, attempt)).toBe(RATE_LIMITS[name].points);
});

it('does not let a stranger’s guesses lock the notary out', async () => {
  const notary = await signUp(first);
  await admittedOf(RATE_LIMITS.guessesByCallerAtEmail, oneCaller, (client) =>
    logIn(client, { email: notary.email }),
  );
  expect(await logIn(from(oneCaller()), notary)).toMatchObject(LIMITED);
  expect((await logIn(from(manyCallers(1)), notary)).status).toBe(200);
});

it('gives a signed-in device tries of its own, even at a stranger’s address', async () => {
  const notary = await signUp(first);
  const phone = clientOf(first, notary.token, { 'x-forwarded-for': oneCaller() });
  const givePassword = (loginSecret) =>
    phone.put('/account/password', {
      currentLoginSecret: loginSecret,
      loginSecret,
      byPassword: notary.keys.byPassword,
    });
  await admittedOf(RATE_LIMITS.guessesByCallerAtEmail, oneCaller, (client) =>
    logIn(client, { email: notary.email }),
  );
  expect((await givePassword(notary.loginSecret)).status).toBeLessThan(300);

  const limit = RATE_LIMITS.guessesBySession;
  expect(await admittedOf(limit, oneCaller, () => givePassword(randomHex()))).toBe(limit.points);
});

it('leaves the notary a few tries after strangers have spent everyone’s, and the strangers none', async () => {
  const notary = await signUp(first);
  const guess = (client) => logIn(client, { email: notary.email });
  const { guessesAtEmail, spareGuessesByCallerAtEmail: spare } = RATE_LIMITS;
  expect(await admittedOf(guessesAtEmail, (turn) => manyCallers(turn % 11), guess)).toBe(
    guessesAtEmail.points,
  );
  expect(await admittedOf(spare, () => manyCallers(50), guess)).toBe(spare.points);

  expect((await guess(from(oneCaller()))).status).toBe(401);
  expect((await logIn(from(oneCaller()), notary)).status).toBe(200);
});

it('limits even those few tries, however many addresses the strangers have', async () => {
  const five = { points: 5, duration: 3600 };
  const rateLimits = { ...RATE_LIMITS, guessesAtEmail: five, spareGuessesAtEmail: five };
  const strict = await startServer({ databaseUrl: first.database.url, rateLimits });
  const guessing = admittedOf({ points: 20 }, manyCallers, (client) => logIn(client, { email }), [strict]);
  expect(await guessing.finally(strict.stop)).toBe(10);
});

it('lets an office of 30 sign up together', async () => {
  const replies = await Promise.all(Array.from({ length: 30 }, () => register(from(oneCaller()))));
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(30);
});

it.each([
  ['203.0.113.7:51234', '203.0.113.8:51234'],
  ['[2001:db8:1::7]:51234', '[2001:db8:2::7]:51234'],
  ['[2001:db8:1::7]', '[2001:db8:2::7]'],
  ['2001:db8:1::7:51234', '2001:db8:2::7:51234'],
  ['203.0.113.7:51234, 10.0.0.5:443', '203.0.113.8:51234, 10.0.0.5:443'],
])('gives %s and %s a limit each', async (one, other) => {
  await admittedOf(
    RATE_LIMITS.guessesByCallerAtEmail,
    () => one,
    (client) => logIn(client, { email }),
  );
  expect(await logIn(from(one), { email })).toMatchObject(LIMITED);
  expect((await logIn(from(other), { email })).status).toBe(401);
});

it('leaves the notary a code that works, whatever strangers ask for and guess', async () => {
  const notary = await signUp(first);
  const enter = (client, code) => client.post('/auth/reset/confirm', { ...notary, code });
  const guess = (client) => enter(client, '00000000');
  const home = from('192.0.2.1');
  await admittedOf(RATE_LIMITS.resetMailsToEmail, oneCaller, (client) => askForCode(client, notary), [first]);
  expect((await askForCode(home, notary)).body.message).toContain('any of them will do');
  const [one, another, third] = mailsTo(first, notary).map(({ text }) => text);

  const { shortCodesByCallerAtEmail: each, shortCodesAtEmail: all } = RATE_LIMITS;
  expect(await admittedOf(each, oneCaller, guess)).toBe(each.points);
  expect((await enter(home, /\d{8}/.exec(one)[0])).status).toBe(200);

  expect(await admittedOf(all, manyCallers, guess)).toBe(all.points - each.points - 1);
  expect((await enter(home, /\d{8}/.exec(another)[0])).body.message).toContain('long code');
  expect((await enter(home, readCode(third))).status).toBe(200);
});

it('ignores X-Forwarded-For from anyone but a trusted proxy', async () => {
  const hosting = { databaseUrl: first.database.url, trustedProxies: ['10.0.0.1'] };
  const exposed = await startServer({ ...hosting, rateLimits: RATE_LIMITS });
  const limit = RATE_LIMITS.signUpsByCaller;
  expect(await admittedOf(limit, manyCallers, register, [exposed]).finally(exposed.stop)).toBe(limit.points);
});
