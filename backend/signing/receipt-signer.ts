import { createHash, createPrivateKey, createPublicKey, sign } from 'node:crypto';
import { promisify } from 'node:util';

import type { PublicKey } from './store';
import { receiptInput, type LedgerHead, type Receipt } from '../../src/core/formats/ledger/chain';

/** What precedes an Ed25519 private key's 32 bytes in PKCS #8 (RFC 8410). */
const PKCS8_PREFIX = '302e020100300506032b657004220420';

const signAsync = promisify(sign);

export interface ReceiptSigner {
  key: PublicKey;
  sign(notaryId: string, head: LedgerHead): Receipt;
  /** Leaves the main thread free for other requests. */
  signInThreadPool(notaryId: string, head: LedgerHead): Promise<Receipt>;
  /** For what is not a receipt, and must begin unlike one. */
  signBytes(input: Uint8Array): Buffer;
}

/** Keys are 32 bytes in hex. */
export function createReceiptSigner(signingKey: string): ReceiptSigner {
  const key = Buffer.from(PKCS8_PREFIX + signingKey, 'hex');
  const privateKey = createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  const spki = createPublicKey(privateKey).export({ format: 'der', type: 'spki' });
  const publicKey = spki.subarray(-32).toString('hex');
  const keyId = createHash('sha256').update(publicKey, 'hex').digest('hex').slice(0, 16);

  function receiptFor(notaryId: string, { position, link }: LedgerHead) {
    const statement = { keyId, notaryId, position, link };
    const signedWith = (signature: Buffer) => ({ ...statement, signature: signature.toString('hex') });
    return { input: receiptInput(statement), signedWith };
  }

  return {
    key: { keyId, publicKey },
    signBytes: (input) => sign(null, input, privateKey),
    sign(notaryId, head) {
      const { input, signedWith } = receiptFor(notaryId, head);
      return signedWith(sign(null, input, privateKey));
    },
    async signInThreadPool(notaryId, head) {
      const { input, signedWith } = receiptFor(notaryId, head);
      return signedWith(await signAsync(null, input, privateKey));
    },
  };
}
