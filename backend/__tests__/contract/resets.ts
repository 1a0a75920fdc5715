import { millisecondsInMinute } from 'date-fns/constants';

import { clientOf, mailsTo, newSignUp, randomHex, refused, requestCode, signUp, tryLogin } from '../client';

const WRONG_CODE = refused(400, 'wrong_code');

export function resetContract(server) {
  const confirm = ({ email }, code, loginSecret = randomHex()) =>
    clientOf(server).post('/auth/reset/confirm', { email, code, loginSecret, deviceName: 'New phone' });

  it('changes the login and ends all sessions, but opens and destroys nothing', async () => {
    const notary = await signUp(server);
    const loginSecret = randomHex();
    const { body } = await confirm(notary, await requestCode(server, notary), loginSecret);

    expect(body.keys).toEqual(notary.keys);
    expect(await clientOf(server, body.token).get('/entries')).toMatchObject(refused(403, 'proof_needed'));
    expect(await notary.get('/entries')).toMatchObject(refused(401, 'session_ended'));
    expect((await tryLogin(server, notary)).status).toBe(401);
    expect((await tryLogin(server, { ...notary, loginSecret })).status).toBe(200);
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
    expect(mailsTo(server, notary)).toHaveLength(2);
  });

  it('refuses a code that has expired or was replaced', async () => {
    const notary = await signUp(server);
    const [replaced, expired] = [await requestCode(server, notary), await requestCode(server, notary)];
    expect(await confirm(notary, replaced)).toMatchObject(WRONG_CODE);
    server.passTime(30 * millisecondsInMinute);
    expect(await confirm(notary, expired)).toMatchObject(WRONG_CODE);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong tries with %i', async (tries, status) => {
    const notary = await signUp(server);
    const code = await requestCode(server, notary);
    await Promise.all(Array.from({ length: tries }, () => confirm(notary, '00000000')));
    expect((await confirm(notary, code)).status).toBe(status);
  });
}
