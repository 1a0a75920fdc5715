import { argon2id } from 'hash-wasm';

import type { Cryptography } from '../../../core/ports/cryptography';

/** Holds its thread until it is done. */
export const wasmArgon2id: Cryptography['argon2id'] = (password, salt, cost) =>
  argon2id({
    password,
    salt,
    memorySize: cost.memoryKiB,
    iterations: cost.passes,
    parallelism: cost.lanes,
    hashLength: 32,
    outputType: 'binary',
  });
