import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { clientOf, newEntry, newSignUp, randomHex, refused, signUp } from './client';
import { inMidWrite, until } from './waiting';
import { createFakeBilling } from '../../dev/billing.fake';
import { quickCryptography as cryptography } from '../../dev/node/cryptography';
import { signInNotary, signUpNotary } from '../../dev/node/notary';
import { startMailCatcher } from '../../dev/runner/mail-catcher';
import { dumpObstacle, runClientProgram } from '../../dev/server/client-programs';
import { databaseUrl, scratchDatabase } from '../../dev/server/database';
import { productionBuild } from '../../dev/server/production';
import { startServer } from '../../dev/server/start';
import { isSignedBy } from '../../src/core/formats/ledger/check-receipt';
import { checkJournal } from '../../src/core/output/verify/check-journal';
import { RATE_LIMITS } from '../accounts/throttle';

const SCRIPT = '_expo/static/js/viewer-1a2b.js';

let build, database, variables, server, twin;
const mails = [];

beforeAll(async () => {
  [build, database] = await Promise.all([productionBuild(), scratchDatabase()]);
  await mkdir(path.join(build.viewerDirectory, path.dirname(SCRIPT)), { recursive: true });
  for (const file of ['index.html', SCRIPT]) await writeFile(path.join(build.viewerDirectory, file), file);

  const SMTP_URL = await startMailCatcher((mail) => mails.push(mail));
  variables = { DATABASE_URL: database.url, SMTP_URL, SIGNING_KEY: randomHex() };
  [server, twin] = await Promise.all([build.start(variables), build.start(variables)]);
});
afterAll(() => build.discard().then(database.drop));

const operator = (...operands) => build.run('operator.js', operands, { DATABASE_URL: database.url });
const keysOf = async (instance) => (await clientOf(instance).get('/keys')).body;

it('runs as two instances that started together on an empty database', async () => {
  const notary = await signUp(server);
  expect((await clientOf(twin, notary.token).post('/entries/sync', newEntry(1))).status).toBe(200);
  expect((await notary.get('/entries')).body.entries).toHaveLength(1);
});

it('stops with one line that names the setting at fault, and quotes no secret', async () => {
  const noDatabase = Object.assign(new URL(database.url), { pathname: '/sealbook_absent' }).href;
  for (const [changes, line] of [
    [{ DATABASE_URL: undefined, SMTP_URL: ' ' }, /^DATABASE_URL is not set: .+ SMTP_URL is not set: .+\n$/],
    [{ SIGNING_KEY: 'hunter2' }, /^SIGNING_KEY is not valid: (?!.*hunter2).+new-key.+\n$/],
    [
      { DATABASE_URL: 'postgres://localhost:/hunter2@localhost/x' },
      /^DATABASE_URL is not valid: (?!.*hunter2).+percent.+\n$/,
    ],
    [{ DATABASE_URL: noDatabase }, /^PostgreSQL at [^@]+ used: .*sealbook_absent.* Check DATABASE_URL\.\n$/],
  ]) {
    const outcome = await build.run('main.js', [], { ...variables, ...changes });
    expect(outcome).toEqual({ status: 1, stdout: '', stderr: expect.stringMatching(line) });
  }
});

it('serves the viewer at any page’s address, under a strict content security policy', async () => {
  const page = await fetch(`${server.url}/entry/41`, { headers: { accept: 'text/html,*/*;q=0.8' } });
  expect(await page.text()).toBe('index.html');
  expect(page.headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self'",
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(page.headers.get('strict-transport-security')).toMatch(/^max-age=\d{8}/);

  const cachingOf = async (address) => (await fetch(server.url + address)).headers.get('cache-control');
  expect(await cachingOf('/')).toMatch('max-age=0');
  expect(await cachingOf(`/${SCRIPT}`)).toMatch('immutable');
  expect(await cachingOf('/keys')).toBe('no-store');
  expect(await clientOf(server).get('/_expo/static/gone.js')).toMatchObject(refused(404, 'not_found'));
});

it('tells apart the callers behind a TLS proxy', async () => {
  const askFrom = (address) =>
    clientOf(server, undefined, { 'x-forwarded-for': address, 'x-forwarded-proto': 'https' }).post(
      '/auth/reset',
      newSignUp(),
    );
  await askFrom('203.0.113.7');
  await database.query(`UPDATE rate_limits SET points = $1 WHERE key LIKE 'resetsByCaller%'`, [
    RATE_LIMITS.resetsByCaller.points,
  ]);
  expect([await askFrom('203.0.113.7'), await askFrom('203.0.113.8')]).toMatchObject([
    { status: 429 },
    { status: 202 },
  ]);
});

it('finishes the request and the mail under way when told to stop, and takes no more', async () => {
  const leaving = await build.start(variables);
  const notary = await signUp(leaving);
  await notary.post('/auth/reset', { email: notary.email });

  let stopped;
  const reply = await inMidWrite(
    database,
    () => notary.post('/entries/sync', newEntry(1)),
    async () => {
      stopped = leaving.stop();
      await until(() => leaving.log.some(({ msg }) => msg === 'stopping'));
      await expect(notary.get('/health')).rejects.toThrow('fetch failed');
    },
  );
  expect([reply.status, await stopped]).toEqual([200, 0]);
  expect(mails).toContainEqual({
    to: notary.email,
    subject: 'Your Sealbook reset code',
    text: expect.stringMatching(/\d{8}/),
  });
});

it('believes no purchase, but the operator can grant a subscription', async () => {
  const notary = await signUp(server);
  const { proof } = await createFakeBilling({ now: () => new Date() }).purchase('yearly');
  expect(await notary.post('/subscription/purchase', { proof })).toMatchObject(refused(501, 'no_store'));
  expect((await notary.get('/subscription')).body.status).toBe('trial');

  expect(await operator('grant', notary.email)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Usage/),
  });
  expect((await operator('grant', notary.email, 'yearly')).status).toBe(0);
  expect((await notary.get('/subscription')).body).toMatchObject({ status: 'active', plan: 'yearly' });
});

it('verifies old receipts after the signing key is replaced, until that key is withdrawn', async () => {
  const notary = await signUp(server);
  const { stdout: SIGNING_KEY } = await build.run('operator.js', ['new-key'], {});
  const successor = await build.start({ ...variables, SIGNING_KEY });
  const older = (await notary.post('/entries/sync', newEntry(1))).body.receipt;
  const newer = (await clientOf(successor, notary.token).post('/entries/sync', newEntry(2))).body.receipt;
  const verifiedBy = (keys) => [older, newer].map((receipt) => isSignedBy(cryptography, keys, receipt));

  expect(newer.keyId).not.toBe(older.keyId);
  expect(verifiedBy(await keysOf(successor))).toEqual([true, true]);
  expect(verifiedBy(await keysOf(server))).toEqual([true, true]);

  await operator('withdraw-key', older.keyId);
  expect(verifiedBy(await keysOf(successor))).toEqual([false, true]);
});

it('does not come to publish the development key when that server is run on its database', async () => {
  const before = await keysOf(server);
  await (await startServer({ databaseUrl: database.url })).stop();
  expect(await keysOf(server)).toEqual(before);
});

const obstacle = dumpObstacle(databaseUrl);
if (obstacle) process.stderr.write(`The backup test is skipped: ${obstacle}\n`);

(obstacle ? it.skip : it)(
  'restores from pg_dump a journal that a new phone verifies and adds to',
  async () => {
    const lost = await signUpNotary(server.url, { cryptography });
    const { record } = await lost.record({ signers: [{}, {}], thumbprints: true });
    await lost.journal.correct(record.id, { text: 'Parking was left out.' });
    await lost.sync();
    const receipt = await lost.journal.receipt().finally(lost.close);

    const restored = await scratchDatabase();
    const backup = path.join(build.viewerDirectory, '../backup.dump');
    try {
      await runClientProgram('pg_dump', ['--format=custom', '--file', backup, database.url]);
      await runClientProgram('pg_restore', [
        '--no-owner',
        '--single-transaction',
        '--dbname',
        restored.url,
        backup,
      ]);
      await expect(restored.query('DELETE FROM ledger')).rejects.toThrow('append-only');

      const revived = await build.start({ ...variables, DATABASE_URL: restored.url });
      const phone = await signInNotary(revived.url, lost, { cryptography });
      await phone.sync();
      const { findings } = await checkJournal(phone.journal, { cryptography, report() {} });
      expect(findings).toMatchObject({ receipt, entries: 1, corrections: 1, images: 4 });
      expect((await phone.record()).seq).toBe(2);
      await phone.sync().finally(phone.close);
    } finally {
      await restored.drop();
    }
  },
);
