import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';

import { namedKey, unnamedKey, type EnvelopeKeys } from './envelope';
import { fromHex, toHex, toUtf8 } from '../../bytes';
import type { Cryptography } from '../../ports/cryptography';
import { KEY_ID_DIGITS } from '../wire/accounts';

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

export const KEY_BYTES = 32;

export const randomKey = <Kind extends AccountKey | DatabaseKey>(cryptography: Cryptography) =>
  cryptography.randomBytes(KEY_BYTES) as Kind;

export const deriveKey = <Purpose extends string>(secret: Uint8Array, label: Purpose) =>
  hkdf(sha256, secret, undefined, toUtf8(`sealbook/v1/${label}`), KEY_BYTES) as Key<Purpose>;

/** An open journal's are changed in place when the account gets a new key, so read them at each use. */
export interface JournalKeys {
  content: EnvelopeKeys;
  search: SearchKey;
  /** Entries sent before a phone was reported lost have tokens under one of these. */
  earlierSearch: SearchKey[];
}

/** What it takes to encrypt and decrypt one notary's journal. */
export interface Keyholder {
  keys: JournalKeys;
  cryptography: Cryptography;
  notaryId: string;
}

export const ownerProofOf = (accountKey: AccountKey): OwnerProof => deriveKey(accountKey, 'owner-proof');

/** The start of the hash that the server keeps of the owner proof, so both sides can name a key. */
export const keyIdOf = (accountKey: AccountKey): string =>
  toHex(sha256(toUtf8(toHex(ownerProofOf(accountKey))))).slice(0, KEY_ID_DIGITS);

/** `earlierKeys` start with the account's first. */
export async function journalKeysOf(
  cryptography: Cryptography,
  accountKey: AccountKey,
  earlierKeys: AccountKey[] = [],
): Promise<JournalKeys> {
  const [firstKey = accountKey] = earlierKeys;
  async function contentKeyOf(key: AccountKey) {
    const cipher = await cryptography.aesGcm(deriveKey(key, 'content'));
    return key === firstKey ? unnamedKey(cipher) : namedKey(cipher, fromHex(keyIdOf(key)));
  }
  return {
    content: await Promise.all([contentKeyOf(accountKey), ...earlierKeys.map(contentKeyOf)]),
    search: deriveKey(accountKey, 'search'),
    earlierSearch: earlierKeys.map((key) => deriveKey(key, 'search')),
  };
}
