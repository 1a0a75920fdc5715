import { createHash, createPrivateKey, createPublicKey, sign } from 'node:crypto';

import { receiptInput, type LedgerHead, type Receipt, type ServerKeys } from '../../src/core/ledger/chain';

/** What precedes an Ed25519 private key's 32 bytes in PKCS #8 (RFC 8410). */
const PKCS8_PREFIX = '302e020100300506032b657004220420';

export interface ReceiptSigner {
  keyId: string;
  publicKey: string;
  published: ServerKeys;
  sign(notaryId: string, head: LedgerHead): Receipt;
}

const keyIdOf = (publicKey: string) =>
  createHash('sha256').update(publicKey, 'hex').digest('hex').slice(0, 16);

/** Keys are 32 bytes in hex. */
export function createReceiptSigner(signingKey: string, otherPublicKeys: string[] = []): ReceiptSigner {
  const key = Buffer.from(PKCS8_PREFIX + signingKey, 'hex');
  const privateKey = createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  const spki = createPublicKey(privateKey).export({ format: 'der', type: 'spki' });
  const publicKey = spki.subarray(-32).toString('hex');
  const keyId = keyIdOf(publicKey);
  const publicKeys = [...new Set([publicKey, ...otherPublicKeys])];

  return {
    keyId,
    publicKey,
    published: { keys: publicKeys.map((each) => ({ keyId: keyIdOf(each), publicKey: each })) },
    sign(notaryId, { position, link }) {
      const statement = { keyId, notaryId, position, link };
      return { ...statement, signature: sign(null, receiptInput(statement), privateKey).toString('hex') };
    },
  };
}
