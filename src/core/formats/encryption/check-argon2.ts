import { toHex, toUtf8 } from '../../bytes';
import { ExplainedError } from '../../errors';
import type { Cryptography } from '../../ports/cryptography';

// A test vector of Argon2's reference implementation.
const COST = { memoryKiB: 256, passes: 2, lanes: 1 };
const ANSWER = '9dfeb910e80bad0311fee20f9c0e2b12c17987b4cac90c2ef54d5b3021c68bfe';

/** A key wrapped by a faulty Argon2id would open on no other device. */
export async function checkArgon2(cryptography: Cryptography): Promise<void> {
  const answer = await cryptography.argon2id(toUtf8('password'), toUtf8('somesalt'), COST);
  if (toHex(answer) !== ANSWER) {
    throw new ExplainedError(
      'Encryption isn’t working properly on this device, so your password was not used. Update Sealbook or contact support.',
    );
  }
}
