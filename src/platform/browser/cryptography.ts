import { sign } from 'tweetnacl';

import { argon2idInWorker } from './argon2id/in-worker';
import { concatBytes, fromBase64, toBase64 } from '../../core/bytes';
import type { Cryptography } from '../../core/ports/cryptography';

const IV_BYTES = 12;

// WebCrypto's types rule out shared memory, which nothing here uses.
const unshared = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;
const randomBytes = (length: number) => crypto.getRandomValues(new Uint8Array(length));
const gcm = (iv: Uint8Array, additionalData: Uint8Array) => ({
  name: 'AES-GCM',
  iv: unshared(iv),
  additionalData: unshared(additionalData),
});

export const webCryptography: Cryptography = {
  randomBytes,
  randomId: () => crypto.randomUUID(),
  fromBase64,
  toBase64,
  argon2id: argon2idInWorker,
  verifyEd25519: (signature, message, publicKey) => sign.detached.verify(message, signature, publicKey),
  sha256: async (data) => new Uint8Array(await crypto.subtle.digest('SHA-256', unshared(data))),

  async aesGcm(keyBytes) {
    const key = await crypto.subtle.importKey('raw', unshared(keyBytes), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      async encrypt(plain, additionalData) {
        const iv = randomBytes(IV_BYTES);
        return concatBytes(
          iv,
          new Uint8Array(await crypto.subtle.encrypt(gcm(iv, additionalData), key, unshared(plain))),
        );
      },
      async decrypt(sealed, additionalData) {
        const algorithm = gcm(sealed.subarray(0, IV_BYTES), additionalData);
        return new Uint8Array(
          await crypto.subtle.decrypt(algorithm, key, unshared(sealed.subarray(IV_BYTES))),
        );
      },
    };
  },
};
