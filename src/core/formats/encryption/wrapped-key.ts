import { encrypt, decrypt, unnamedKey, type EncryptedAs } from './envelope';
import type { AccountKey, PasswordWrappingKey, RecoveryWrappingKey } from './keys';
import { concatBytes, fromBase64, fromHex, toBase64, toHex } from '../../bytes';
import type { Clock } from '../../ports/clock';
import type { Cryptography } from '../../ports/cryptography';

// A wrapped key is base64 of envelope ‖ serial(8, big-endian).
const SERIAL_BYTES = 8;

export type WrappingKey = PasswordWrappingKey | RecoveryWrappingKey;

const encryptedAs = (serial: number): EncryptedAs => ({ kind: 'account-key', id: String(serial) });

const serialOf = (wrapped: string | null) =>
  wrapped ? parseInt(toHex(fromBase64(wrapped).subarray(-SERIAL_BYTES)), 16) : 0;

/** Tells a change made on another phone from a server that has gone back to an old backup. */
export const isNewer = (wrapped: string | null, than: string | null): boolean =>
  serialOf(wrapped) > serialOf(than);

export async function wrapKey(
  { cryptography, clock }: { cryptography: Cryptography; clock: Clock },
  wrapping: WrappingKey,
  accountKey: AccountKey,
  replacing: (string | null)[] = [],
): Promise<string> {
  const serial = Math.max(clock.now().getTime(), 1, ...replacing.map((old) => serialOf(old) + 1));
  const envelope = await encrypt(
    [unnamedKey(await cryptography.aesGcm(wrapping))],
    encryptedAs(serial),
    accountKey,
  );
  return toBase64(concatBytes(envelope, fromHex(serial.toString(16).padStart(2 * SERIAL_BYTES, '0'))));
}

/** Undefined when it was wrapped under another key. */
export async function unwrapKey(
  cryptography: Cryptography,
  wrapping: WrappingKey,
  wrapped: string | null,
): Promise<AccountKey | undefined> {
  if (!wrapped) return undefined;
  const envelope = fromBase64(wrapped).subarray(0, -SERIAL_BYTES);
  return decrypt(
    [unnamedKey(await cryptography.aesGcm(wrapping))],
    encryptedAs(serialOf(wrapped)),
    envelope,
  ).then(
    (key) => key as AccountKey,
    () => undefined,
  );
}

/** Anyone can wrap some key under a password of their own, so that it opens is no proof by itself. */
export async function isWrappingOf(
  cryptography: Cryptography,
  wrapping: WrappingKey,
  wrapped: string | null,
  accountKey: AccountKey,
): Promise<boolean> {
  const inside = await unwrapKey(cryptography, wrapping, wrapped);
  return !!inside && toHex(inside) === toHex(accountKey);
}
