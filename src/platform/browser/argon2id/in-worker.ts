import { Mutex } from 'async-mutex';

import { codeNotLoaded } from '../../../core/errors';
import type { Cryptography } from '../../../core/ports/cryptography';

const turns = new Mutex();
let idleWorker: Worker | undefined;

/** Leaves the page free meanwhile. */
export const argon2idInWorker: Cryptography['argon2id'] = (...inputs) =>
  turns.runExclusive(() => {
    const worker = idleWorker ?? new Worker(new URL('./worker', window.location.href));
    idleWorker = undefined;
    return new Promise<Uint8Array>((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<Uint8Array>) => {
        idleWorker = worker;
        resolve(data);
      };
      worker.onerror = () => {
        worker.terminate();
        reject(codeNotLoaded());
      };
      worker.postMessage(inputs);
    });
  });
