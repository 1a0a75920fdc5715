import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';

import { toUtf8 } from '../../bytes';
import type { Cipher, Cryptography } from '../../ports/cryptography';

declare const purpose: unique symbol;

/** 32 bytes that the compiler keeps to one purpose. */
export type Key<Purpose extends string> = Uint8Array & { readonly [purpose]: Purpose };

export type AccountKey = Key<'account'>;
export type SearchKey = Key<'search'>;
type OwnerProof = Key<'owner-proof'>;
export type LoginSecret = Key<'login'>;
export type PasswordWrappingKey = Key<'password-wrapping'>;
export type RecoveryWrappingKey = Key<'recovery-wrapping'>;
export type DatabaseKey = Key<'database'>;

const KEY_BYTES = 32;

export const randomKey = <Kind extends AccountKey | DatabaseKey>(cryptography: Cryptography) =>
  cryptography.randomBytes(KEY_BYTES) as Kind;

export const deriveKey = <Purpose extends string>(secret: Uint8Array, label: Purpose) =>
  hkdf(sha256, secret, undefined, toUtf8(`sealbook/v1/${label}`), KEY_BYTES) as Key<Purpose>;

export interface JournalKeys {
  content: Cipher;
  search: SearchKey;
}

/** What it takes to encrypt and decrypt one notary's journal. */
export interface Keyholder {
  keys: JournalKeys;
  cryptography: Cryptography;
  notaryId: string;
}

export async function journalKeysOf(
  cryptography: Cryptography,
  accountKey: AccountKey,
): Promise<JournalKeys> {
  return {
    content: await cryptography.aesGcm(deriveKey(accountKey, 'content')),
    search: deriveKey(accountKey, 'search'),
  };
}

export const ownerProofOf = (accountKey: AccountKey): OwnerProof => deriveKey(accountKey, 'owner-proof');
