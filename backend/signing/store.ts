import type { ServerKeys } from '../../src/core/formats/ledger/chain';

export type PublicKey = ServerKeys['keys'][number];

export interface SigningKeyStore {
  /** An instance adds its key before it signs anything, so every other instance publishes it in time. */
  add(key: PublicKey): Promise<void>;
  /** Newest first. */
  all(): Promise<PublicKey[]>;
  /** False when there is no such key. */
  remove(keyId: string): Promise<boolean>;
}
