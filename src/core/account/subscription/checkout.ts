import { claimPurchase, type SubscriptionPorts } from './refresh';
import { ExplainedError } from '../../errors';
import type { PlanName } from '../../formats/wire/subscription';
import { UnreachableError } from '../../sync/api/api';

const NOT_PURCHASED = {
  canceled: 'You canceled, and nothing was charged.',
  nothing_to_restore: 'The store has no current subscription for the account signed in to it.',
};

/** Resolves once the server counts the notary as subscribed. Every other outcome is explained. */
export async function checkOut(ports: SubscriptionPorts, choice: PlanName | 'restore'): Promise<void> {
  const outcome = await (choice === 'restore' ? ports.billing.restore() : ports.billing.purchase(choice));
  if (outcome.status === 'refused') throw new ExplainedError(`${outcome.reason} Nothing was charged.`);
  if (outcome.status !== 'purchased') throw new ExplainedError(NOT_PURCHASED[outcome.status]);

  const { status } = await claimPurchase(ports, outcome.proof).catch((error: unknown) => {
    if (!(error instanceof UnreachableError)) throw error;
    throw new ExplainedError(
      'The store has your purchase, but Sealbook can’t be reached. It takes effect once you are back online.',
    );
  });
  if (status !== 'active') throw new ExplainedError(NOT_PURCHASED.nothing_to_restore);
}
