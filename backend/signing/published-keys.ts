import type { ServerKeys } from '../../src/core/formats/ledger/chain';
import type { Services } from '../services';

/** This instance's key first, even when a restored database has not heard of it. */
export async function publishedKeys({ signer, store }: Services): Promise<ServerKeys> {
  const others = (await store.signingKeys.all()).filter(({ keyId }) => keyId !== signer.key.keyId);
  return { keys: [signer.key, ...others] };
}
