import { sha256 } from '@noble/hashes/sha2';

import { fromHex, toHex, toUtf8 } from '../bytes';
import type { AccountKey } from '../formats/encryption/keys';
import type { Secrets } from '../ports/secrets';

// An account key kept apart from any session: from before a sign-up is sent, or after the database is gone.
// Alone it signs nobody in, but it may be the last way back after a reset, so each address has its own.

const nameFor = (email: string) => `held-key-${toHex(sha256(toUtf8(email)))}`;

export const holdKey = (secrets: Secrets, email: string, accountKey: AccountKey): Promise<void> =>
  secrets.write(nameFor(email), toHex(accountKey));

export const forgetHeldKey = (secrets: Secrets, email: string): Promise<void> =>
  secrets.remove(nameFor(email));

export async function heldKeyFor(secrets: Secrets, email: string): Promise<AccountKey | undefined> {
  const hex = await secrets.read(nameFor(email));
  return hex === null ? undefined : (fromHex(hex) as AccountKey);
}
