import type { NodeDevice } from './devices';
import { readSavedAccount, type SignedInAccount } from '../../src/core/account/saved-account';
import { journalKeysOf } from '../../src/core/formats/encryption/keys';
import { createApi } from '../../src/core/sync/api/api';
import type { JournalAccess } from '../../src/core/sync/context';

/** The keys and token of a signed-in phone, to ask the server past its journal. */
export async function accessOf({ secrets, cryptography, transport }: NodeDevice): Promise<JournalAccess> {
  const { notaryId, accountKey, earlierKeys, token } = (await readSavedAccount(secrets)) as SignedInAccount;
  const keys = await journalKeysOf(cryptography, accountKey, earlierKeys);
  return { notaryId, cryptography, keys, api: createApi(transport, { token: () => token }) };
}
