import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { sessionList } from '../../../src/core/formats/wire/accounts';
import { newSignUp, refused, signIn, signUp } from '../client';

export function sessionContract(server) {
  async function statusAfter(milliseconds, device) {
    server.passTime(milliseconds);
    return (await device.get('/settings')).status;
  }

  it('lists the signed-in devices, and signs one out', async () => {
    const notary = await signUp(server);
    await notary.get('/account');
    server.passTime(millisecondsInMinute);
    const viewer = await signIn(server, notary, { client: 'viewer' });
    const { sessions } = sessionList.parse((await notary.get('/sessions')).body);
    expect(sessions).toMatchObject([
      { deviceName: 'Another viewer', client: 'viewer', current: false },
      { deviceName: 'First phone', client: 'phone', current: true },
    ]);

    const signOut = () => notary.send('DELETE', `/sessions/${sessions[0].id}`);
    expect([await signOut(), await signOut()]).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect(await viewer.get('/entries')).toMatchObject(refused(401, 'session_ended'));
  });

  it('lists no session whose reply was lost, or that was never proven', async () => {
    const request = newSignUp();
    await signUp(server, request);
    const notary = await signUp(server, request);
    await (await signIn(server, notary, { prove: false })).get('/account/keys');
    expect((await notary.get('/sessions')).body.sessions).toMatchObject([{ current: true }]);
  });

  it.each(['phone', 'viewer'])('lets a %s end its own session, and no other', async (client) => {
    const notary = await signUp(server);
    const device = await signIn(server, notary, { client });
    expect((await device.post('/auth/logout')).status).toBe(204);
    expect([await statusAfter(0, device), await statusAfter(0, notary)]).toEqual([401, 200]);
  });

  it('keeps a phone signed in for as long as it is used', async () => {
    const phone = await signUp(server);
    expect(await statusAfter(179 * millisecondsInDay, phone)).toBe(200);
    expect(await statusAfter(179 * millisecondsInDay, phone)).toBe(200);
    expect(await statusAfter(180 * millisecondsInDay, phone)).toBe(401);
  });

  it('ends a viewer’s session after an idle hour, and stops listing it', async () => {
    const notary = await signUp(server);
    const viewer = await signIn(server, notary, { client: 'viewer' });
    expect(await statusAfter(60 * millisecondsInMinute, viewer)).toBe(401);
    expect((await notary.get('/sessions')).body.sessions).toMatchObject([{ current: true }]);
  });

  it('ends a busy viewer’s session after twelve hours', async () => {
    const viewer = await signIn(server, await signUp(server), { client: 'viewer' });
    for (let step = 1; step < 16; step++)
      expect(await statusAfter(45 * millisecondsInMinute, viewer)).toBe(200);
    expect(await statusAfter(45 * millisecondsInMinute, viewer)).toBe(401);
  });
}
