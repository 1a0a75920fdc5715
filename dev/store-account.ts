import type { StoreAccount } from './billing.fake';
import { readSavedAccount } from '../src/core/account/saved-account';
import type { Secrets } from '../src/core/ports/secrets';

/** One store account for all of a notary's phones, kept by the development server. */
export function sharedStoreAccount(apiUrl: string, secrets: Secrets): StoreAccount {
  async function ask(request?: RequestInit) {
    const account = await readSavedAccount(secrets);
    if (account?.stage !== 'signed-in') return '';
    return (await fetch(`${apiUrl}/dev/store/${account.notaryId}`, request)).text();
  }

  // Like a real store, it answers from what it last knew when it cannot be reached.
  let known = '';
  return {
    read: async () => (known = await ask().catch(() => known)),
    async write(proof) {
      await ask({ method: 'PUT', body: proof });
      known = proof;
    },
  };
}
