import { argon2 } from 'react-native-quick-crypto';

import { toHex, toUtf8 } from '../../core/bytes';
import { ExplainedError } from '../../core/errors';
import type { Cryptography } from '../../core/ports/cryptography';

const KNOWN = {
  password: toUtf8('known password'),
  salt: toUtf8('known salt value'),
  cost: { memoryKiB: 256, passes: 3, lanes: 1 },
  answer: 'e5cf9b0e8e7b40587dce66fec0caf889b905b868a01f428d6eecc7dd5f0d9008',
};

const stretch: Cryptography['argon2id'] = (message, nonce, { memoryKiB, passes, lanes }) =>
  new Promise((resolve, reject) =>
    argon2(
      'argon2id',
      { message, nonce, memory: memoryKiB, passes, parallelism: lanes, tagLength: 32 },
      (error, key) => (error ? reject(error) : resolve(new Uint8Array(key))),
    ),
  );

/** Checks a known answer first: a build that stretched differently would make keys no other device can. */
export const argon2id: Cryptography['argon2id'] = async (password, salt, cost) => {
  if (toHex(await stretch(KNOWN.password, KNOWN.salt, KNOWN.cost)) !== KNOWN.answer) {
    throw new ExplainedError(
      'Sealbook’s encryption failed its self-check on this phone. Please contact support.',
    );
  }
  return stretch(password, salt, cost);
};
