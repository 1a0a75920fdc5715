import { concatBytes, toUtf8 } from '../../bytes';
import { ExplainedError } from '../../errors';
import type { Cipher } from '../../ports/cryptography';

/** Bound in as additional data, so that one ciphertext cannot stand in for another. */
export interface EncryptedAs {
  kind: 'entry' | 'correction' | 'image' | 'setting' | 'item' | 'account-key' | 'earlier-keys';
  id: string;
}

/** `header` starts each of its ciphertexts, and so says which key one needs. */
interface EnvelopeKey {
  header: Uint8Array;
  cipher: Cipher;
}

/** The first encrypts, and each decrypts what it once encrypted. */
export type EnvelopeKeys = [EnvelopeKey, ...EnvelopeKey[]];

/** Version 1 names no key, so it serves only where no other came before. */
export const unnamedKey = (cipher: Cipher): EnvelopeKey => ({ header: Uint8Array.of(1), cipher });

export const namedKey = (cipher: Cipher, keyId: Uint8Array): EnvelopeKey => ({
  header: Uint8Array.of(2, ...keyId),
  cipher,
});

export const isNewerEnvelope = (sealed: Uint8Array): boolean => (sealed[0] ?? 0) > 2;

export const isUnder = ({ header }: EnvelopeKey, sealed: Uint8Array): boolean =>
  header.every((byte, at) => byte === sealed[at]);

const additionalData = ([version]: Uint8Array, { kind, id }: EncryptedAs) =>
  toUtf8(`sealbook/v${version}/${kind}/${id}`);

/** header ‖ IV(12) ‖ data ‖ tag(16) */
export async function encrypt(
  [{ header, cipher }]: EnvelopeKeys,
  as: EncryptedAs,
  plain: Uint8Array,
): Promise<Uint8Array> {
  return concatBytes(header, await cipher.encrypt(plain, additionalData(header, as)));
}

export async function decrypt(keys: EnvelopeKeys, as: EncryptedAs, sealed: Uint8Array): Promise<Uint8Array> {
  const key = keys.find((each) => isUnder(each, sealed));
  if (!key) throw new ExplainedError('This is damaged, or was saved by a newer version of Sealbook.');
  return key.cipher.decrypt(sealed.subarray(key.header.length), additionalData(key.header, as));
}
