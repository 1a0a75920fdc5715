import { concatBytes, toUtf8 } from '../../bytes';
import { ExplainedError } from '../../errors';
import type { Cipher } from '../../ports/cryptography';

const ENVELOPE_VERSION = 1;

/** Bound in as additional data, so that one ciphertext cannot stand in for another. */
export interface EncryptedAs {
  kind: 'entry' | 'correction' | 'image' | 'setting' | 'account-key';
  id: string;
}

const additionalData = ({ kind, id }: EncryptedAs) => toUtf8(`sealbook/v${ENVELOPE_VERSION}/${kind}/${id}`);

/** version(1) ‖ IV(12) ‖ data ‖ tag(16) */
export async function encrypt(cipher: Cipher, as: EncryptedAs, plain: Uint8Array): Promise<Uint8Array> {
  return concatBytes(Uint8Array.of(ENVELOPE_VERSION), await cipher.encrypt(plain, additionalData(as)));
}

export async function decrypt(cipher: Cipher, as: EncryptedAs, sealed: Uint8Array): Promise<Uint8Array> {
  if (sealed[0] !== ENVELOPE_VERSION) {
    throw new ExplainedError('This is damaged, or was saved by a newer version of Sealbook.');
  }
  return cipher.decrypt(sealed.subarray(1), additionalData(as));
}
