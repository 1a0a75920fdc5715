import type { Logger } from 'pino';

import type { SlowHasher } from './accounts/hashes';
import type { RateLimits } from './accounts/throttle';
import type { Mailer } from './mail/mailer';
import type { Quota } from './quota';
import type { ReceiptSigner } from './signing/receipt-signer';
import type { Store } from './store';
import type { PurchaseVerifier } from './subscriptions/subscriptions';

/** What an entry point hands to the app. */
export interface Services {
  store: Store;
  signer: ReceiptSigner;
  hasher: SlowHasher;
  mailer: Mailer;
  log: Logger;
  rateLimits: RateLimits;
  quota: Quota;
  now(): Date;
  /** Without one, no request can make an account active. */
  verifyPurchase?: PurchaseVerifier;
}
