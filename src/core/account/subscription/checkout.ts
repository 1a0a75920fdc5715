import { accessOf, needsPurchase, PENDING_PURCHASE } from './access';
import { claimPurchase, refreshSubscription, type SubscriptionPorts } from './refresh';
import { ExplainedError } from '../../errors';
import type { PlanName } from '../../formats/wire/subscription';

const NOT_PURCHASED = {
  canceled: 'You canceled, and nothing was charged.',
  nothing_to_restore:
    'Neither your Sealbook account nor the store’s account on this phone has a current subscription.',
};

const SERVER_UNASKED =
  'The store has no subscription for this phone, and Sealbook can’t be reached to check your account. Try again soon.';

/** Buys only what the notary lacks. Every outcome but these two is explained. */
export async function checkOut(
  ports: SubscriptionPorts,
  choice: PlanName | 'restore',
): Promise<'active' | 'pending'> {
  const { billing, clock, device } = ports;
  const restoring = choice === 'restore';
  // Another phone may have subscribed, through another store.
  const known = await refreshSubscription(ports).catch(() => undefined);
  if (known?.status === 'active' && (restoring || !needsPurchase(accessOf(known, clock.now()))))
    return 'active';
  if (device.read(PENDING_PURCHASE)) return 'pending';

  const outcome = await (restoring ? billing.restore() : billing.purchase(choice));
  if (outcome.status === 'refused') throw new ExplainedError(`${outcome.reason} Nothing was charged.`);
  if (outcome.status === 'nothing_to_restore' && !known) throw new ExplainedError(SERVER_UNASKED);
  if (outcome.status !== 'purchased') throw new ExplainedError(NOT_PURCHASED[outcome.status]);

  const claimed = await claimPurchase(ports, outcome.proof).catch((error: unknown) => {
    if (!device.read(PENDING_PURCHASE)) throw error;
  });
  if (!claimed) return 'pending';
  if (claimed.status !== 'active') throw new ExplainedError(NOT_PURCHASED.nothing_to_restore);
  return 'active';
}
