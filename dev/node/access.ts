import { readSavedAccount, type SignedInAccount } from '../../src/core/account/saved-account';
import { createApi } from '../../src/core/api/api';
import { journalKeysOf } from '../../src/core/encryption/keys';
import type { JournalAccess } from '../../src/core/journal/context';
import type { NodeDevice } from './devices';

/** The keys and token of a signed-in phone, to ask the server past its journal. */
export async function accessOf({ secrets, cryptography, transport }: NodeDevice): Promise<JournalAccess> {
  const { notaryId, accountKey, token } = (await readSavedAccount(secrets)) as SignedInAccount;
  const keys = await journalKeysOf(cryptography, accountKey);
  return { notaryId, cryptography, keys, api: createApi(transport, { token: () => token }) };
}
