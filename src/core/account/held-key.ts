import { sha256 } from '@noble/hashes/sha2';

import { fromHex, toHex, toUtf8 } from '../bytes';
import type { AccountKey } from '../formats/encryption/keys';
import type { Secrets } from '../ports/secrets';

// A sign-up's key, kept from before it is sent so that it can be sent again. It signs nobody in.

const nameFor = (email: string) => `held-key-${toHex(sha256(toUtf8(email)))}`;

export const holdKey = (secrets: Secrets, email: string, accountKey: AccountKey): Promise<void> =>
  secrets.write(nameFor(email), toHex(accountKey));

export const forgetHeldKey = (secrets: Secrets, email: string): Promise<void> =>
  secrets.remove(nameFor(email));

export async function heldKeyFor(secrets: Secrets, email: string): Promise<AccountKey | undefined> {
  const hex = await secrets.read(nameFor(email));
  return hex === null ? undefined : (fromHex(hex) as AccountKey);
}
