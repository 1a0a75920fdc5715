import * as z from 'zod';

import { fromHex, toHex } from '../bytes';
import type { AccountKey, DatabaseKey } from '../formats/encryption/keys';
import { digest, id } from '../formats/values';
import { accountDetails, wrappedKeys } from '../formats/wire/accounts';
import type { Secrets } from '../ports/secrets';

// One secret holds it all, so that each change is atomic and a database can belong to only one account.
const SECRET_NAME = 'account';
const VERSION = 1;

const hexKey = <Kind extends Uint8Array>() =>
  z.codec(digest, z.custom<Kind>(), { decode: (hex) => fromHex(hex) as Kind, encode: (key) => toHex(key) });

const signedIn = z.object({
  stage: z.literal('signed-in'),
  email: z.string(),
  accountKey: hexKey<AccountKey>(),
  earlierKeys: z.array(hexKey<AccountKey>()).default([]),
  databaseKey: hexKey<DatabaseKey>(),
  notaryId: id,
  token: z.string(),
  keys: wrappedKeys,
  /** As the server last gave them. */
  details: accountDetails
    .pick({ emailConfirmed: true, deleteAt: true, changedAt: true, snapshot: true })
    .optional(),
  /** The server had a profile at sign-in, so Setup must wait for it rather than ask again. */
  expectsProfile: z.boolean(),
  /** Setup showed this key, and it may already be on paper. */
  proposedRecoveryKey: z.string().optional(),
  recoveryKeyUnsent: z.boolean(),
  /** What the server had when the unsent key was made. */
  recoveryKeyReplaces: z.string().nullish(),
  recoveryKeyOvertaken: z.boolean().optional(),
  ended: z.boolean(),
  /** The account has a key that this phone lacks. */
  reported: z.enum(['locked', 'disputed']).optional(),
  deleted: z.boolean().optional(),
  passwordRolledBack: z.boolean(),
});

const savedAccount = z.discriminatedUnion('stage', [
  signedIn,
  z.object({ stage: z.literal('signing-out'), email: z.string() }),
]);

const stored = z.object({ version: z.literal(VERSION), account: savedAccount });

type SavedAccount = z.infer<typeof savedAccount>;
export type SignedInAccount = z.infer<typeof signedIn>;

/** Undefined only when nothing is stored. A secret that cannot be read or understood rejects. */
export async function readSavedAccount(secrets: Secrets): Promise<SavedAccount | undefined> {
  const text = await secrets.read(SECRET_NAME);
  return text === null ? undefined : stored.parse(JSON.parse(text)).account;
}

export const saveAccount = (secrets: Secrets, account: SavedAccount): Promise<void> =>
  secrets.write(SECRET_NAME, JSON.stringify(stored.encode({ version: VERSION, account })));

export const forgetAccount = (secrets: Secrets): Promise<void> => secrets.remove(SECRET_NAME);
