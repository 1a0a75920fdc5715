import { decrypt, encrypt, unnamedKey, type EncryptedAs, type EnvelopeKeys } from './envelope';
import { deriveKey, KEY_BYTES, keyIdOf, type AccountKey } from './keys';
import { concatBytes, fromBase64, toBase64 } from '../../bytes';
import { chunksOf } from '../../lists';
import type { Cryptography } from '../../ports/cryptography';

const under = async (
  cryptography: Cryptography,
  accountKey: AccountKey,
): Promise<[EnvelopeKeys, EncryptedAs]> => [
  [unnamedKey(await cryptography.aesGcm(deriveKey(accountKey, 'earlier-keys')))],
  { kind: 'earlier-keys', id: keyIdOf(accountKey) },
];

export const encryptEarlierKeys = async (
  cryptography: Cryptography,
  accountKey: AccountKey,
  earlierKeys: AccountKey[],
): Promise<string> =>
  toBase64(await encrypt(...(await under(cryptography, accountKey)), concatBytes(...earlierKeys)));

export async function decryptEarlierKeys(
  cryptography: Cryptography,
  accountKey: AccountKey,
  encrypted?: string,
): Promise<AccountKey[]> {
  if (!encrypted) return [];
  const bytes = await decrypt(...(await under(cryptography, accountKey)), fromBase64(encrypted));
  return chunksOf([...bytes], KEY_BYTES).map((key) => Uint8Array.from(key) as AccountKey);
}
