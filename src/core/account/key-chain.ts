import { toHex } from '../bytes';
import { decryptEarlierKeys } from '../formats/encryption/earlier-keys';
import { keyIdOf, type AccountKey } from '../formats/encryption/keys';
import { unwrapKey, type WrappingKey } from '../formats/encryption/wrapped-key';
import type { WrappedKeys } from '../formats/wire/accounts';
import type { Cryptography } from '../ports/cryptography';

/** An account's key, and those that reports of a lost phone have replaced, starting with its first. */
export interface KeyChain {
  accountKey: AccountKey;
  earlierKeys: AccountKey[];
}

export type Wrapper = 'byPassword' | 'byRecoveryKey';

export const keysIn = ({ accountKey, earlierKeys }: KeyChain): AccountKey[] => [...earlierKeys, accountKey];

/** The notary's id derives from it. */
export const firstKeyOf = ({ accountKey, earlierKeys }: KeyChain): AccountKey => earlierKeys[0] ?? accountKey;

export const keyNamed = (chain: KeyChain, keyId: string): AccountKey | undefined =>
  keysIn(chain).find((key) => keyIdOf(key) === keyId);

export function withEarlier({ accountKey, earlierKeys }: KeyChain, more: AccountKey[]): KeyChain {
  const byHex = new Map([...earlierKeys, ...more].map((key) => [toHex(key), key]));
  byHex.delete(toHex(accountKey));
  return { accountKey, earlierKeys: [...byHex.values()] };
}

/** Undefined when it was wrapped under another key. */
export async function unwrapChain(
  cryptography: Cryptography,
  wrapping: WrappingKey,
  keys: WrappedKeys,
  which: Wrapper,
): Promise<KeyChain | undefined> {
  const accountKey = await unwrapKey(cryptography, wrapping, keys[which]);
  return (
    accountKey && {
      accountKey,
      earlierKeys: await decryptEarlierKeys(cryptography, accountKey, keys.earlier),
    }
  );
}
