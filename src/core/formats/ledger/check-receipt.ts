import { receiptInput, type Receipt, type ServerKeys } from './chain';
import { fromHex } from '../../bytes';
import type { Cryptography } from '../../ports/cryptography';

export function isSignedBy(
  cryptography: Pick<Cryptography, 'verifyEd25519'>,
  { keys }: ServerKeys,
  receipt: Receipt,
): boolean {
  const key = keys.find(({ keyId }) => keyId === receipt.keyId);
  if (!key) return false;
  return cryptography.verifyEd25519(
    fromHex(receipt.signature),
    receiptInput(receipt),
    fromHex(key.publicKey),
  );
}
