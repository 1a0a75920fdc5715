import { KNOWN_SUBSCRIPTION, PENDING_PURCHASE, type KnownSubscription } from './access';
import { subscription, type Subscription } from '../../formats/wire/subscription';
import type { Journal } from '../../model/journal';
import type { Billing } from '../../ports/billing';
import type { Clock } from '../../ports/clock';
import { isRefusal, type Api } from '../../sync/api/api';

export interface SubscriptionPorts {
  api: Api;
  billing: Billing;
  clock: Clock;
  device: Journal['device'];
}

async function remember({ device, clock }: SubscriptionPorts, answer: Subscription) {
  const known = { ...answer, checkedAt: clock.now().toISOString() };
  await device.write(KNOWN_SUBSCRIPTION, known);
  return known;
}

/** The purchase is pending until the server has counted or refused it. */
export async function claimPurchase(ports: SubscriptionPorts, proof: string): Promise<KnownSubscription> {
  const { api, device } = ports;
  // A full phone must not keep a purchase from the server.
  await device.write(PENDING_PURCHASE, proof).catch(() => undefined);
  try {
    const answer = await api.json(subscription, 'POST', '/subscription/purchase', { body: { proof } });
    const known = await remember(ports, answer);
    await device.write(PENDING_PURCHASE, undefined);
    return known;
  } catch (error) {
    if (isRefusal(error, 'purchase_refused')) await device.write(PENDING_PURCHASE, undefined);
    throw error;
  }
}

/** Passes on what the store holds, which is how a renewal or an interrupted purchase reaches the server. */
export async function refreshSubscription(ports: SubscriptionPorts): Promise<KnownSubscription> {
  const held = await ports.billing.getStatus().catch(() => undefined);
  const proof = ports.device.read(PENDING_PURCHASE) ?? held?.proof;
  if (proof) {
    try {
      const known = await claimPurchase(ports, proof);
      return held?.proof && held.proof !== proof ? await claimPurchase(ports, held.proof) : known;
    } catch (error) {
      if (!isRefusal(error, 'purchase_refused') && !isRefusal(error, 'no_store')) throw error;
    }
  }
  return remember(ports, await ports.api.json(subscription, 'GET', '/subscription'));
}
