import type { AccountStore, CodeStore, SessionStore } from './accounts/store';
import type { LimiterFactory } from './accounts/throttle';
import type { ItemStore } from './items/store';
import type { LedgerStore, MediaStore } from './journal/store';
import type { UnsentMailStore } from './mail/store';
import type { SigningKeyStore } from './signing/store';
import type { SubscriptionStore } from './subscriptions/store';

/** Keeps and finds, each call atomically. The rules are all above it. */
export interface Store {
  accounts: AccountStore;
  sessions: SessionStore;
  codes: CodeStore;
  unsentMails: UnsentMailStore;
  ledger: LedgerStore;
  media: MediaStore;
  items: ItemStore;
  subscriptions: SubscriptionStore;
  signingKeys: SigningKeyStore;
  limiter: LimiterFactory;
  /** About how much room the notary's records, images and items take. */
  storedBytes(notaryId: string): Promise<number>;
  /** Of the instances that ask at the same time, one does the work and the rest skip it. */
  unlessBusyElsewhere(work: () => Promise<void>): Promise<void>;
  ping(): Promise<void>;
}
