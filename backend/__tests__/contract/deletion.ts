import { millisecondsInDay } from 'date-fns/constants';

import { establishedNotary, mailsTo, newSignUp, refused, signUp, tryLogin } from '../client';

export function deletionContract(server) {
  const subjectsTo = (notary) =>
    mailsTo(server, notary).map(({ subject }) => subject.replace('Your Sealbook account ', ''));

  function passDays(days) {
    server.passTime(days * millisecondsInDay);
    return server.upkeep();
  }

  it('needs the password, waits 30 days from the first request, and leaves nothing to come back to', async () => {
    const notary = await establishedNotary(server);
    expect(await notary.put('/account/deletion', newSignUp())).toMatchObject(
      refused(401, 'wrong_credentials'),
    );
    await notary.put('/account/deletion', notary);
    await passDays(29);
    await notary.put('/account/deletion', notary);
    expect((await notary.get('/entries')).body.entries).toHaveLength(1);
    const { snapshot } = (await notary.get('/account')).body;

    await passDays(1);
    expect(await notary.get('/entries')).toMatchObject(refused(401, 'session_ended'));
    const { notaryId, email, loginSecret, ownerProof, keys, deviceName } = notary;
    expect((await notary.post('/auth/check-in', { notaryId, snapshot })).body).toEqual({
      keyId: null,
      deleted: true,
    });
    expect((await tryLogin(server, notary)).status).toBe(401);
    expect(subjectsTo(notary)).toEqual(['will be deleted', 'was deleted']);

    const again = await signUp(server, { email, loginSecret, ownerProof, keys, deviceName });
    expect([
      again.notaryId,
      (await again.get('/entries')).body.entries,
      (await again.get('/settings')).body,
    ]).toEqual([notaryId, [], {}]);
    expect((await again.get(`/media/${notary.image.key}`)).status).toBe(404);
  });

  it('can be called off', async () => {
    const notary = await establishedNotary(server);
    await notary.put('/account/deletion', notary);
    await passDays(29);
    await notary.send('DELETE', '/account/deletion');
    await passDays(2);
    expect((await notary.get('/entries')).body.entries).toHaveLength(1);
    expect(subjectsTo(notary)).toEqual(['will be deleted', 'will be kept']);
  });

  it('skips the wait only before there is a recovery key', async () => {
    const [finished, request] = [await signUp(server), newSignUp()];
    expect(await finished.send('DELETE', '/account')).toMatchObject(refused(403, 'immutable'));

    const unfinished = await signUp(server, { ...request, keys: { ...request.keys, byRecoveryKey: null } });
    expect((await unfinished.send('DELETE', '/account')).status).toBe(204);
    await signUp(server, { ...newSignUp(), email: request.email });
  });
}
