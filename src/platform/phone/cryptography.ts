import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { argon2, Ed } from 'react-native-quick-crypto';

import type { Cryptography } from '../../core/ports/cryptography';

export const cryptography: Cryptography = {
  // The library's other source of random bytes falls back to Math.random in development builds.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  randomId: randomUUID,
  fromBase64: toByteArray,
  toBase64: fromByteArray,
  // The key is its 32 raw bytes. In JavaScript, each receipt would hold up the screen for three frames.
  verifyEd25519: (signature, message, publicKey) =>
    new Ed('ed25519', {}).verifySync(signature, message, publicKey),
  sha256: async (data) =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, data as Uint8Array<ArrayBuffer>)),

  async aesGcm(keyBytes) {
    const key = await AESEncryptionKey.import(keyBytes);
    return {
      async encrypt(plain, additionalData) {
        // Without these lengths, Android leaves them to whichever provider the phone has.
        const options = { additionalData, nonce: { length: 12 }, tagLength: 16 } as const;
        return (await aesEncryptAsync(plain, key, options)).combined();
      },
      decrypt: async (sealed, additionalData) =>
        aesDecryptAsync(AESSealedData.fromCombined(sealed), key, { additionalData }),
    };
  },

  argon2id: (message, nonce, { memoryKiB, passes, lanes }) =>
    new Promise((resolve, reject) =>
      argon2(
        'argon2id',
        { message, nonce, memory: memoryKiB, passes, parallelism: lanes, tagLength: 32 },
        (error, key) => (error ? reject(error) : resolve(new Uint8Array(key))),
      ),
    ),
};
