import { toHex } from '../bytes';
import { ownerProofOf, type AccountKey } from '../formats/encryption/keys';
import type { Api } from '../sync/api/api';

export async function proveOwnership(api: Api, accountKey: AccountKey): Promise<void> {
  await api.send('POST', '/auth/prove', { body: { ownerProof: toHex(ownerProofOf(accountKey)) } });
}
