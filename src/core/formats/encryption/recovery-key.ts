import { sha256 } from '@noble/hashes/sha2';

import { deriveKey, type RecoveryWrappingKey } from './keys';
import { toHex, toUtf8 } from '../../bytes';
import { ExplainedError } from '../../errors';
import type { Cryptography } from '../../ports/cryptography';

const ALPHABET = '0123456789ACEFHJKMNPRTVWXY';
/** Each letter that the alphabet leaves out is read as the character it is mistaken for in handwriting. */
const LOOK_ALIKES: Record<string, string> = {
  B: '8',
  D: '0',
  G: '6',
  I: '1',
  L: '1',
  O: '0',
  Q: '0',
  S: '5',
  U: 'V',
  Z: '2',
};

/** 131 bits. */
const RANDOM_CHARACTERS = 28;
const CHECK_CHARACTERS = 4;
const KEY_CHARACTERS = RANDOM_CHARACTERS + CHECK_CHARACTERS;

declare const checked: unique symbol;

/** The characters alone, with a checksum that holds. */
export type RecoveryKey = string & { readonly [checked]: true };

/** The last digits of a big-endian number, written in the alphabet. */
function spell(bytes: Uint8Array, length: number): string {
  const digits = BigInt(`0x${toHex(bytes)}`).toString(ALPHABET.length);
  return digits
    .padStart(length, '0')
    .slice(-length)
    .replace(/./g, (digit) => ALPHABET.charAt(parseInt(digit, ALPHABET.length)));
}

const withChecksum = (random: string) =>
  (random + spell(sha256(toUtf8(random)), CHECK_CHARACTERS)) as RecoveryKey;

export const newRecoveryKey = (cryptography: Cryptography): RecoveryKey =>
  withChecksum(spell(cryptography.randomBytes(32), RANDOM_CHARACTERS));

export const groupsOf = (key: RecoveryKey): string[] => key.match(/.{4}/g) ?? [];

export const formatRecoveryKey = (key: RecoveryKey): string => groupsOf(key).join('-');

const AS_PRINTED = /^\w{4}(-\w{4}){7}$/m;

/** Takes any case and spacing, or the whole sheet that was saved, and names a typo as one. */
export function readRecoveryKey(typed: string): RecoveryKey {
  const characters = (AS_PRINTED.exec(typed)?.[0] ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/./g, (character) => LOOK_ALIKES[character] ?? character);
  if (!characters) throw new ExplainedError('Enter your recovery key.');
  if (characters.length !== KEY_CHARACTERS) {
    throw new ExplainedError(
      `A recovery key has ${KEY_CHARACTERS} letters and digits, and this has ${characters.length}. Check for a typo.`,
    );
  }
  const key = withChecksum(characters.slice(0, RANDOM_CHARACTERS));
  if (key !== characters) throw new ExplainedError('There is a typo in this key. Check each group again.');
  return key;
}

export const recoveryWrappingKeyOf = (key: RecoveryKey): RecoveryWrappingKey =>
  deriveKey(toUtf8(key), 'recovery-wrapping');
