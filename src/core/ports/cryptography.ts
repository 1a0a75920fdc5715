/** AES-256-GCM under one key. A ciphertext is IV(12) ‖ data ‖ tag(16), with a fresh random IV. */
export interface Cipher {
  encrypt(plain: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the tag does not match. */
  decrypt(sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

export interface Argon2Cost {
  memoryKiB: number;
  passes: number;
  lanes: number;
}

export interface Cryptography {
  randomBytes(length: number): Uint8Array;
  randomId(): string;
  sha256(data: Uint8Array): Promise<Uint8Array>;
  /** These two are for megabytes, which a phone converts slowly in JavaScript. */
  fromBase64(text: string): Uint8Array;
  toBase64(bytes: Uint8Array): string;
  verifyEd25519(signature: Uint8Array, message: Uint8Array, publicKey: Uint8Array): boolean;
  aesGcm(key: Uint8Array): Promise<Cipher>;
  /** Resolves to 32 bytes. */
  argon2id(password: Uint8Array, salt: Uint8Array, cost: Argon2Cost): Promise<Uint8Array>;
}
