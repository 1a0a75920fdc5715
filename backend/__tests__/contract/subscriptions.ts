import { randomUUID } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInDay } from 'date-fns/constants';

import { newEntry, refused, signUp } from '../client';

const sold = new Map();
export const verifyPurchase = (proof) => sold.get(proof);

export function subscriptionContract(server) {
  const inDays = (days) => addMilliseconds(server.now(), days * millisecondsInDay).toISOString();
  const statusOf = async (notary) => (await notary.get('/subscription')).body;
  const claim = (notary, proof) => notary.post('/subscription/purchase', { proof });

  function buy(plan, days, purchaseId = randomUUID()) {
    const proof = randomUUID();
    sold.set(proof, { purchaseId, plan, paidThrough: new Date(inDays(days)) });
    return proof;
  }

  it('runs a trial for 30 days from sign-up, and still takes entries after it', async () => {
    const notary = await signUp(server);
    expect(await statusOf(notary)).toEqual({
      status: 'trial',
      serverTime: inDays(0),
      trialEndsAt: inDays(30),
      plan: null,
      paidThrough: null,
      renews: false,
    });
    server.passTime(30 * millisecondsInDay - 1);
    expect((await statusOf(notary)).status).toBe('trial');
    server.passTime(1);
    expect((await statusOf(notary)).status).toBe('expired');
    expect((await notary.post('/entries/sync', newEntry(1))).status).toBe(200);
  });

  it('follows a purchase through lapse and renewal, and is not shortened by an old proof', async () => {
    const [notary, purchaseId] = [await signUp(server), randomUUID()];
    const first = buy('monthly', 31, purchaseId);
    expect((await claim(notary, first)).body).toMatchObject({ status: 'active', plan: 'monthly' });
    server.passTime(31 * millisecondsInDay);
    expect((await statusOf(notary)).status).toBe('expired');

    await claim(notary, buy('yearly', 365, purchaseId));
    const { body } = await claim(notary, first);
    expect(body).toMatchObject({ status: 'active', plan: 'yearly', paidThrough: inDays(365), renews: true });
  });

  it('refuses a proof that the store does not vouch for', async () => {
    expect(await claim(await signUp(server), 'forged')).toMatchObject(refused(402, 'purchase_refused'));
  });

  it('lets one purchase activate one account', async () => {
    const notaries = [await signUp(server), await signUp(server)];
    const proof = buy('yearly', 365);
    const replies = await Promise.all(notaries.map((notary) => claim(notary, proof)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 402]);
    const subscriptions = await Promise.all(notaries.map(statusOf));
    expect(subscriptions.map(({ status }) => status).sort()).toEqual(['active', 'trial']);
  });
}
