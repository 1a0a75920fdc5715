import { checkArgon2 } from './check-argon2';
import { deriveKey, type LoginSecret, type PasswordWrappingKey } from './keys';
import { toUtf8 } from '../../bytes';
import type { Cryptography } from '../../ports/cryptography';

const COST = { memoryKiB: 64 * 1024, passes: 3, lanes: 1 };

export interface PasswordKeys {
  loginSecret: LoginSecret;
  wrapping: PasswordWrappingKey;
}

/** `email` is trimmed and in lower case. */
export async function passwordKeysOf(
  cryptography: Cryptography,
  email: string,
  password: string,
): Promise<PasswordKeys> {
  const [salt] = await Promise.all([
    cryptography.sha256(toUtf8(`sealbook/v1/salt/${email}`)),
    checkArgon2(cryptography),
  ]);
  const stretched = await cryptography.argon2id(toUtf8(password.normalize('NFKC')), salt, COST);
  return { loginSecret: deriveKey(stretched, 'login'), wrapping: deriveKey(stretched, 'password-wrapping') };
}
