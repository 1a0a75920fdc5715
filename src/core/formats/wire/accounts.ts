import * as z from 'zod';

import { digest, fieldText, id, instant } from '../values';
import { ciphertext, WITHOUT_NUL } from './common';

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
const secret = digest;
const deviceName = fieldText.regex(WITHOUT_NUL);
/** The account key and an 8-byte serial. */
const wrappedKey = ciphertext(40);

export const KEY_ID_DIGITS = 8;
const keyId = z.string().length(KEY_ID_DIGITS);
/** Up to 200 account keys, encrypted under the one that replaced them. */
const earlierKeys = ciphertext(200 * 32).optional();

export const wrappedKeys = z.object({
  byPassword: wrappedKey,
  byRecoveryKey: wrappedKey.nullable(),
  earlier: earlierKeys,
});

export const CODE_DIGITS = 8;
export const LONG_CODE_DIGITS = 20;
export const CODE_MINUTES = 30;
const code = z.string().regex(new RegExp(`^(\\d{${CODE_DIGITS}}|\\d{${LONG_CODE_DIGITS}})$`));

export const DELETION_DAYS = 30;

/**
 * `POST /auth/signup` → 201 `grant`, already proven. The notary's id derives from the first owner proof,
 * so a phone can bring back an account that the server has forgotten.
 */
export const signupRequest = z.object({
  email,
  loginSecret: secret,
  ownerProof: secret,
  keys: wrappedKeys,
  deviceName,
});

/** `POST /auth/login` → `grant`. */
export const loginRequest = z.object({
  email,
  loginSecret: secret,
  client: z.enum(['phone', 'viewer']),
  deviceName,
});

/** `keyId` names the account key whose owner proof the server expects. */
export const grant = z.object({ token: z.string(), notaryId: id, keys: wrappedKeys, keyId });

/** The account as the server had it, over the server's signature. A phone keeps it unread. */
const accountSnapshot = z.object({
  text: z.string().regex(WITHOUT_NUL),
  signature: z.base64().length(88),
});

/** `GET /account`. `changedAt` is in milliseconds, and grows with each change. */
export const accountDetails = z.object({
  email,
  keys: wrappedKeys,
  /** Made on a restored server that did not know of an earlier report, and set aside when it learned. */
  displacedKeys: z.array(wrappedKeys),
  emailConfirmed: z.boolean(),
  deleteAt: instant.nullable(),
  changedAt: z.number(),
  snapshot: accountSnapshot,
});

/** `POST /auth/check-in` → `checkInReply`. A snapshot that the server has fallen behind takes effect. */
export const checkInRequest = z.object({ notaryId: id, snapshot: accountSnapshot.optional() });

/** `keyId` is null when the server has no such account. */
export const checkInReply = z.object({ keyId: keyId.nullable(), deleted: z.boolean() });

/** `POST /auth/prove` → 204. Until then a session gets nothing but the wrapped keys. */
export const proveRequest = z.object({
  ownerProof: secret,
  /** Release 1.0 names no key, since it knows of only one. */
  keyId: keyId.optional(),
});

/** `POST /auth/reset` → 202, whether or not the address is known. */
export const resetRequest = z.object({ email });

/** `POST /auth/reset/confirm` → `grant` for a phone. The login changes once that session is proven. */
export const resetConfirmation = z.object({ email, code, loginSecret: secret, deviceName });

const newLogin = z.object({ currentLoginSecret: secret, loginSecret: secret });

/** `PUT /account/password` → 204. A changed secret ends every other session; the same one only rewraps. */
export const passwordChange = newLogin.extend({ byPassword: wrappedKey, earlier: earlierKeys });

/** `PUT /account/keys` → `grant`, already proven. Ends every session that there was. */
export const keyChange = newLogin.extend({ ownerProof: secret, keys: wrappedKeys.required() });

/** `PUT /account/recovery-key` → 204, or `stale_revision` when the server's is not the one it `replaces`. */
export const recoveryKeyChange = z.object({ byRecoveryKey: wrappedKey, replaces: wrappedKey.nullish() });

/** `POST /account/email/code` → 202. For the account's address, or the one it is to have. */
export const emailCodeRequest = z.object({ email });

/** `POST /account/email/confirm` → 204. */
export const emailConfirmation = z.object({ code });

/** `PUT /account/email` → 204. The address salts the password, so the login and wrapping change with it. */
export const emailChange = newLogin.extend({ email, code, byPassword: wrappedKey });

/** `PUT /account/deletion` → 204. `DELETE /account/deletion` calls it off. */
export const deletionRequest = z.object({ loginSecret: secret });

/** `GET /sessions`. `DELETE /sessions/:id` ends one. */
export const sessionList = z.object({
  sessions: z.array(
    z.object({
      id,
      deviceName,
      client: loginRequest.shape.client,
      createdAt: instant,
      lastSeenAt: instant,
      current: z.boolean(),
    }),
  ),
});

export type SignupRequest = z.infer<typeof signupRequest>;
export type LoginRequest = z.infer<typeof loginRequest>;
export type ResetConfirmation = z.infer<typeof resetConfirmation>;
export type PasswordChange = z.infer<typeof passwordChange>;
export type KeyChange = z.infer<typeof keyChange>;
export type RecoveryKeyChange = z.infer<typeof recoveryKeyChange>;
export type EmailChange = z.infer<typeof emailChange>;
export type AccountSnapshot = z.infer<typeof accountSnapshot>;
export type AccountDetails = z.infer<typeof accountDetails>;
export type CheckInRequest = z.infer<typeof checkInRequest>;
export type ProveRequest = z.infer<typeof proveRequest>;
export type CheckInReply = z.infer<typeof checkInReply>;
export type WrappedKeys = z.infer<typeof wrappedKeys>;
export type Grant = z.infer<typeof grant>;
export type SignedInDevice = z.infer<typeof sessionList>['sessions'][number];
