import { KNOWN_SUBSCRIPTION, type KnownSubscription } from './access';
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

async function remember({ device, clock }: SubscriptionPorts, answer: Subscription, renews: boolean) {
  const known = { ...answer, renews, checkedAt: clock.now().toISOString() };
  await device.write(KNOWN_SUBSCRIPTION, known);
  return known;
}

export async function claimPurchase(ports: SubscriptionPorts, proof: string): Promise<KnownSubscription> {
  return remember(
    ports,
    await ports.api.json(subscription, 'POST', '/subscription/purchase', { body: { proof } }),
    true,
  );
}

/** Passes on what the store holds, which is how a renewal or an interrupted purchase reaches the server. */
export async function refreshSubscription(ports: SubscriptionPorts): Promise<KnownSubscription> {
  const { proof } = await ports.billing.getStatus();
  if (proof) {
    try {
      return await claimPurchase(ports, proof);
    } catch (error) {
      if (!isRefusal(error, 'purchase_refused') && !isRefusal(error, 'no_store')) throw error;
    }
  }
  return remember(ports, await ports.api.json(subscription, 'GET', '/subscription'), false);
}
