import { millisecondsInMinute } from 'date-fns/constants';

import {
  clientOf,
  mailsTo,
  newSignUp,
  randomHex,
  refused,
  requestAddressCode,
  requestCode,
  signIn,
  signUp,
  tryLogin,
} from '../client';

const WRONG_CODE = refused(400, 'wrong_code');

export function resetContract(server) {
  const confirm = ({ email }, code, loginSecret = randomHex()) =>
    clientOf(server).post('/auth/reset/confirm', { email, code, loginSecret, deviceName: 'New phone' });

  it('changes nothing for the notary until the owner proof is shown', async () => {
    const notary = await signUp(server);
    const { body } = await confirm(notary, await requestCode(server, notary));
    const mailbox = clientOf(server, body.token);

    expect(body.keys).toEqual(notary.keys);
    expect((await mailbox.post('/auth/prove', { ownerProof: randomHex() })).status).toBe(401);
    expect(await mailbox.get('/entries')).toMatchObject(refused(403, 'proof_needed'));
    expect((await notary.get('/sessions')).body.sessions).toHaveLength(1);
    expect((await tryLogin(server, notary)).status).toBe(200);
    expect(mailsTo(server, notary)).toHaveLength(1);
  });

  it('then changes the login and ends the other sessions, on any device given the new password', async () => {
    const notary = await signUp(server);
    const renewed = { ...notary, loginSecret: randomHex() };
    await confirm(notary, await requestCode(server, notary), renewed.loginSecret);
    const device = await signIn(server, renewed);

    expect((await device.get('/account')).body).toMatchObject({ keys: notary.keys, emailConfirmed: true });
    expect(await notary.get('/entries')).toMatchObject(refused(401, 'session_ended'));
    expect((await tryLogin(server, notary)).status).toBe(401);
    expect((await tryLogin(server, renewed)).status).toBe(200);
    expect(mailsTo(server, notary).at(-1).subject).toBe('Your Sealbook password was changed');
  });

  it('answers the same for an unknown address', async () => {
    const [notary, stranger] = [await signUp(server), newSignUp()];
    const ask = ({ email }) => clientOf(server).post('/auth/reset', { email });
    expect(await ask(stranger)).toEqual({ ...(await ask(notary)), status: 202 });
    expect(await confirm(stranger, '00000000')).toEqual(await confirm(notary, '00000000'));
    expect(mailsTo(server, stranger)).toEqual([]);
  });

  it('lets a code set one password, even in a race', async () => {
    const notary = await signUp(server);
    const code = await requestCode(server, notary);
    const replies = await Promise.all([confirm(notary, code), confirm(notary, code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(await confirm(notary, code)).toMatchObject(WRONG_CODE);
  });

  it('answers a confirmation that is sent again', async () => {
    const notary = await signUp(server);
    const [code, loginSecret] = [await requestCode(server, notary), randomHex()];
    await confirm(notary, code, loginSecret);
    expect((await confirm(notary, code, loginSecret)).status).toBe(200);
    expect(mailsTo(server, notary)).toHaveLength(1);
  });

  it('keeps a code good when another is asked for, and for 30 minutes', async () => {
    const notary = await signUp(server);
    const [earlier, later] = [await requestCode(server, notary), await requestCode(server, notary)];
    server.passTime(29 * millisecondsInMinute);
    expect((await confirm(notary, earlier)).status).toBe(200);
    server.passTime(millisecondsInMinute);
    expect(await confirm(notary, later)).toMatchObject(WRONG_CODE);
  });

  it('takes no code that was sent to confirm an address, or to another notary', async () => {
    const [notary, other] = [await signUp(server), await signUp(server)];
    expect(await confirm(notary, await requestAddressCode(server, notary))).toMatchObject(WRONG_CODE);
    expect(await confirm(notary, await requestCode(server, other))).toMatchObject(WRONG_CODE);
  });
}
