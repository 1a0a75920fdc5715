import { millisecondsInDay } from 'date-fns/constants';

import { mailsTo, newSignUp, refused, replaceKeys, requestCode, signIn, signUp } from './client';
import { forgetNotary, snapshotNotary } from '../../dev/server/rollback';
import { startScratchServer } from '../../dev/server/start';
import { COMMANDS } from '../operator/commands';

let server;
beforeAll(async () => (server = await startScratchServer()));
afterAll(() => server.stop());

const run = (name, ...operands) => COMMANDS[name].run(async () => server.store, ...operands);
const backUp = ({ notaryId }) => snapshotNotary(server.database, notaryId);
const snapshotOf = async (notary) => (await notary.get('/account')).body.snapshot;
const keyAfter = async ({ post, notaryId }, snapshot) =>
  (await post('/auth/check-in', { notaryId, snapshot })).body.keyId;

it('takes a snapshot only if it signed it, for that account, and has fallen behind it', async () => {
  const [first, other] = [await signUp(server), await signUp(server)];
  const [restore, older] = [await backUp(first), await snapshotOf(first)];
  const second = await replaceKeys(server, first);
  const newer = await snapshotOf(second);
  expect([await keyAfter(first, older), await keyAfter(first, newer)]).toEqual([second.keyId, second.keyId]);
  expect((await second.get('/entries')).status).toBe(200);

  await restore();
  expect(await keyAfter(first, { ...newer, signature: older.signature })).toBe(first.keyId);
  expect(await keyAfter(other, newer)).toBe(other.keyId);
  expect(await keyAfter(first, newer)).toBe(second.keyId);
  expect(await first.get('/entries')).toMatchObject(refused(401, 'session_ended'));

  await forgetNotary(server.database, first.notaryId);
  expect([await keyAfter(first, older), await keyAfter(first, newer)]).toEqual([first.keyId, second.keyId]);
});

it('puts the keys back even when the address has gone to another account, and support can then move it', async () => {
  const first = await signUp(server);
  const restore = await backUp(first);
  const second = await replaceKeys(server, first);
  const snapshot = await snapshotOf(second);
  await restore();
  await run('move', first.email, newSignUp().email);
  await signUp(server, { ...newSignUp(), email: first.email });

  expect(await keyAfter(first, snapshot)).toBe(second.keyId);
  const { email } = newSignUp();
  await run('move', first.notaryId, email);
  await signIn(server, { ...second, email });
});

it('has a command that ends every session and code, and deletes no account that may have been kept', async () => {
  const notary = await signUp(server);
  const code = await requestCode(server, notary);
  await server.database.query(`UPDATE notaries SET delete_at = '2020-01-01' WHERE id = $1`, [
    notary.notaryId,
  ]);
  expect(await run('after-restore')).toMatch(/Deletions that wait again.*: 1\n/);
  await server.upkeep();

  expect(await notary.get('/entries')).toMatchObject(refused(401, 'session_ended'));
  expect(await notary.post('/auth/reset/confirm', { ...notary, code })).toMatchObject(
    refused(400, 'wrong_code'),
  );
  const { deleteAt } = (await (await signIn(server, notary)).get('/account')).body;
  expect(Date.parse(deleteAt)).toBeGreaterThan(Date.now() + 29 * millisecondsInDay);
  expect(mailsTo(server, notary).at(-1).subject).toBe('Your Sealbook account will be deleted');
});
