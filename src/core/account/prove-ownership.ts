import { toHex } from '../bytes';
import { keyIdOf, ownerProofOf, type AccountKey } from '../formats/encryption/keys';
import type { Api } from '../sync/api/api';

export async function proveOwnership(api: Api, accountKey: AccountKey): Promise<void> {
  const body = { ownerProof: toHex(ownerProofOf(accountKey)), keyId: keyIdOf(accountKey) };
  await api.send('POST', '/auth/prove', { body });
}
