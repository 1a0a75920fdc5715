import type { Api } from '../api/api';
import { toHex } from '../bytes';
import { ownerProofOf, type AccountKey } from '../encryption/keys';

export async function proveOwnership(api: Api, accountKey: AccountKey): Promise<void> {
  await api.send('POST', '/auth/prove', { body: { ownerProof: toHex(ownerProofOf(accountKey)) } });
}
