import * as z from 'zod';

import { digest, fieldText, id, instant } from '../values';
import { ciphertext, WITHOUT_NUL } from './common';

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
const secret = digest;
const deviceName = fieldText.regex(WITHOUT_NUL);
/** The account key and an 8-byte serial. */
const wrappedKey = ciphertext(40);

export const KEY_ID_DIGITS = 8;

export const wrappedKeys = z.object({ byPassword: wrappedKey, byRecoveryKey: wrappedKey.nullable() });

/**
 * `POST /auth/signup` → 201 `grant`, already proven. The notary's id derives from the owner proof,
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

export const grant = z.object({ token: z.string(), notaryId: id, keys: wrappedKeys });

/** `POST /auth/prove` → 204. Until then a session has only this, `GET /account/keys` and `POST /auth/logout`. */
export const proveRequest = z.object({ ownerProof: secret });

/** `POST /auth/reset` → 202, whether or not the address is known. */
export const resetRequest = z.object({ email });

export const RESET_CODE_DIGITS = 8;

/** `POST /auth/reset/confirm` → `grant` for a phone. Ends every other session. */
export const resetConfirmation = z.object({
  email,
  code: z.string().regex(/^\d+$/).length(RESET_CODE_DIGITS),
  loginSecret: secret,
  deviceName,
});

/** `PUT /account/password` → 204. A changed secret ends every other session; the same one only rewraps. */
export const passwordChange = z.object({
  currentLoginSecret: secret,
  loginSecret: secret,
  byPassword: wrappedKey,
});

/** `PUT /account/recovery-key` → 204. */
export const recoveryKeyChange = z.object({ byRecoveryKey: wrappedKey });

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
export type WrappedKeys = z.infer<typeof wrappedKeys>;
export type Grant = z.infer<typeof grant>;
export type SignedInDevice = z.infer<typeof sessionList>['sessions'][number];
