import nacl from 'tweetnacl';

import { receiptInput, type Receipt, type ServerKeys } from './chain';
import { fromHex } from '../../bytes';

export function isSignedBy({ keys }: ServerKeys, receipt: Receipt): boolean {
  const key = keys.find(({ keyId }) => keyId === receipt.keyId);
  if (!key) return false;
  return nacl.sign.detached.verify(receiptInput(receipt), fromHex(receipt.signature), fromHex(key.publicKey));
}
