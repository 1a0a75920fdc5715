import { grant } from '../../../src/core/formats/wire/accounts';
import {
  clientOf,
  mailsTo,
  newSignUp,
  randomHex,
  randomCiphertext,
  refused,
  replaceKeys,
  requestAddressCode,
  requestCode,
  signIn,
  signUp,
  tryLogin,
} from '../client';

export function accountContract(server) {
  const passwordChangeOf = ({ loginSecret }) => ({
    currentLoginSecret: loginSecret,
    loginSecret: randomHex(),
    byPassword: randomCiphertext(),
  });

  it('signs in with the address in any case and spacing, and returns the wrapped keys', async () => {
    const notary = await signUp(server);
    const { body } = await tryLogin(server, { ...notary, email: ` ${notary.email.toUpperCase()} ` });
    expect(grant.parse(body)).toMatchObject({ notaryId: notary.notaryId, keys: notary.keys });
  });

  it('derives the notary’s id from the owner proof, the same in every release', async () => {
    const notary = await signUp(server, { ...newSignUp(), ownerProof: 'ab'.repeat(32) });
    expect(notary.notaryId).toBe('d2df9c6a-186b-572c-b343-7431ae15956d');
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const notary = await signUp(server);
    const wrongPassword = await tryLogin(server, { ...notary, loginSecret: randomHex() });
    expect(wrongPassword).toMatchObject(refused(401, 'wrong_credentials'));
    expect(await tryLogin(server, newSignUp())).toEqual(wrongPassword);
  });

  it('makes one account of a sign-up that is sent twice', async () => {
    const request = newSignUp();
    const [first, second] = await Promise.all([signUp(server, request), signUp(server, request)]);
    expect(second.notaryId).toBe(first.notaryId);
    expect((await second.get('/settings')).status).toBe(200);
  });

  it.each(['email', 'loginSecret', 'ownerProof'])(
    'refuses the same sign-up with another %s',
    async (field) => {
      const request = newSignUp();
      const notary = await signUp(server, request);
      const other = newSignUp();
      const reply = await clientOf(server).post('/auth/signup', {
        ...request,
        keys: other.keys,
        [field]: other[field],
      });
      expect(reply).toMatchObject(refused(409, 'email_taken'));
      expect((await notary.get('/account/keys')).body).toEqual(request.keys);
    },
  );

  it('gives only the wrapped keys until the owner proof is shown', async () => {
    const notary = await signUp(server);
    const device = await signIn(server, notary, { prove: false });
    expect((await device.get('/account/keys')).body).toEqual(notary.keys);
    expect((await device.post('/auth/prove', { ownerProof: randomHex() })).status).toBe(401);
    expect(await device.get('/entries')).toMatchObject(refused(403, 'proof_needed'));

    await device.post('/auth/prove', { ownerProof: notary.ownerProof });
    expect((await device.get('/entries')).status).toBe(200);
  });

  it('changes the password, ends the other sessions, and announces it once however often it is sent', async () => {
    const notary = await signUp(server);
    const other = await signIn(server, notary);
    const change = passwordChangeOf(notary);
    expect((await notary.put('/account/password', change)).status).toBe(204);
    expect((await notary.put('/account/password', change)).status).toBe(204);

    expect(await other.get('/entries')).toMatchObject(refused(401, 'session_ended'));
    expect((await tryLogin(server, notary)).status).toBe(401);
    const { body } = await tryLogin(server, { ...notary, ...change });
    expect(body.keys).toEqual({ ...notary.keys, byPassword: change.byPassword });
    expect(mailsTo(server, notary)).toMatchObject([{ subject: 'Your Sealbook password was changed' }]);
  });

  it('changes nothing without the current password', async () => {
    const notary = await signUp(server);
    const reply = await notary.put('/account/password', passwordChangeOf(newSignUp()));
    expect(reply).toMatchObject(refused(401, 'wrong_credentials'));
    expect((await notary.get('/account/keys')).body).toEqual(notary.keys);
  });

  it('refuses a change whose two passwords are swapped', async () => {
    const notary = await signUp(server);
    const swapped = { ...passwordChangeOf(newSignUp()), loginSecret: notary.loginSecret };
    expect(await notary.put('/account/password', swapped)).toMatchObject(refused(401, 'wrong_credentials'));
  });

  it('replaces a recovery key only while it is the one that the caller knew', async () => {
    const notary = await signUp(server);
    const replace = () =>
      notary.put('/account/recovery-key', {
        byRecoveryKey: randomCiphertext(),
        replaces: notary.keys.byRecoveryKey,
      });
    const replies = await Promise.all([replace(), replace()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('takes new keys under the same id, after which no earlier session, code or proof works', async () => {
    const before = await signUp(server);
    const code = await requestCode(server, before);
    const after = await replaceKeys(server, before);
    expect(after.notaryId).toBe(before.notaryId);
    expect((await after.get('/account/keys')).body).toEqual(after.keys);

    expect(await before.get('/entries')).toMatchObject(refused(401, 'session_ended'));
    expect(await before.post('/auth/reset/confirm', { ...before, code })).toMatchObject(
      refused(400, 'wrong_code'),
    );
    const device = await signIn(server, before, { prove: false });
    expect((await device.post('/auth/prove', before)).status).toBe(401);
    const asRelease1 = { ownerProof: after.ownerProof };
    expect((await device.post('/auth/prove', asRelease1)).body.message).toContain('Update Sealbook');
    expect((await device.post('/auth/prove', after)).status).toBe(204);
  });

  it('moves to an address only with the code that went there, and tells the old one once', async () => {
    const [notary, { email }] = [await signUp(server), newSignUp()];
    const change = { ...passwordChangeOf(notary), email, code: await requestAddressCode(server, notary) };
    expect(await notary.put('/account/email', change)).toMatchObject(refused(400, 'wrong_code'));

    change.code = await requestAddressCode(server, notary, email);
    expect((await notary.put('/account/email', change)).status).toBe(204);
    expect((await notary.put('/account/email', change)).status).toBe(204);
    expect([await tryLogin(server, notary), await tryLogin(server, change)]).toMatchObject([
      { status: 401 },
      { status: 200 },
    ]);
    expect(mailsTo(server, notary).slice(1)).toMatchObject([
      { subject: 'Your Sealbook email address was changed' },
    ]);
  });

  it('only rewraps the key when the password stays the same', async () => {
    const notary = await signUp(server);
    const other = await signIn(server, notary);
    const change = { ...passwordChangeOf(notary), loginSecret: notary.loginSecret };
    await notary.put('/account/password', change);
    expect((await other.get('/account/keys')).body.byPassword).toBe(change.byPassword);
    expect(mailsTo(server, notary)).toEqual([]);
  });

  it('announces a replaced recovery key once, and the first not at all', async () => {
    const notary = await signUp(server, {
      ...newSignUp(),
      keys: { byPassword: randomCiphertext(), byRecoveryKey: null },
    });
    const second = randomCiphertext();
    for (const byRecoveryKey of [randomCiphertext(), second, second]) {
      expect((await notary.put('/account/recovery-key', { byRecoveryKey })).status).toBe(204);
    }
    expect((await notary.get('/account/keys')).body).toEqual({ ...notary.keys, byRecoveryKey: second });
    expect(mailsTo(server, notary)).toMatchObject([{ subject: 'Your Sealbook recovery key was changed' }]);
  });
}
