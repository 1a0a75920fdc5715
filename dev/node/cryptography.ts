import { createCipheriv, createDecipheriv, createSecretKey, hash, randomBytes, verify } from 'node:crypto';

import { concatBytes } from '../../src/core/bytes';
import type { Cryptography } from '../../src/core/ports/cryptography';
import { wasmArgon2id } from '../../src/platform/browser/argon2id/wasm';
import { webCryptography } from '../../src/platform/browser/cryptography';

const IV_BYTES = 12;
const TAG_BYTES = 16;

/** A phone has no `Buffer`, whose `slice` and `toJSON` differ from a plain array's. */
export const plainBytes = (buffer: Uint8Array): Uint8Array =>
  new Uint8Array(buffer.buffer, buffer.byteOffset, buffer.length);

/** Native like a phone's, without the thread hop that WebCrypto makes for each call. */
export const nodeCryptography: Cryptography = {
  ...webCryptography,
  argon2id: wasmArgon2id,
  fromBase64: (text) => plainBytes(Buffer.from(text, 'base64')),
  toBase64: ({ buffer, byteOffset, length }) => Buffer.from(buffer, byteOffset, length).toString('base64'),
  verifyEd25519(signature, message, publicKey) {
    const key = { kty: 'OKP', crv: 'Ed25519', x: Buffer.from(publicKey).toString('base64url') };
    return verify(null, message, { key, format: 'jwk' }, signature);
  },
  sha256: async (data) => plainBytes(hash('sha256', data, 'buffer')),

  async aesGcm(keyBytes) {
    const key = createSecretKey(keyBytes);
    return {
      async encrypt(plain, additionalData) {
        const iv = randomBytes(IV_BYTES);
        const cipher = createCipheriv('aes-256-gcm', key, iv).setAAD(additionalData);
        return concatBytes(
          ...[iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()].map(plainBytes),
        );
      },
      async decrypt(sealed, additionalData) {
        const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, IV_BYTES), {
          authTagLength: TAG_BYTES,
        });
        decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
        const plain = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES));
        decipher.final();
        return plainBytes(plain);
      },
    };
  },
};

/** Barely stretches a password. An account made with it cannot sign in from the app or the viewer. */
export const quickCryptography: Cryptography = {
  ...nodeCryptography,
  argon2id: (password, salt, cost) => nodeCryptography.argon2id(password, salt, { ...cost, memoryKiB: 256 }),
};
