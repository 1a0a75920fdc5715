import { decodeOwnRecord, unopenedBytes, type Decoded } from './decode';
import { decrypt, isNewerEnvelope, type EncryptedAs } from '../encryption/envelope';
import { hashOf } from '../encryption/hash';
import type { Keyholder } from '../encryption/keys';
import type { EncryptedRecord } from '../wire/journal';

type Named = Pick<EncryptedRecord, 'kind' | 'id' | 'hash' | 'sealed'>;

export interface OpenedRecord {
  /** Empty when they are not the ones that the ledger names. */
  bytes: Uint8Array;
  decoded: Decoded;
}

const LOST_RECORD: OpenedRecord = { bytes: new Uint8Array(), decoded: { status: 'damaged' } };

/** Empty when it does not decrypt. */
export async function decryptRecord({ keys, cryptography }: Keyholder, item: Named): Promise<Uint8Array> {
  try {
    const sealed = cryptography.fromBase64(item.sealed);
    if (isNewerEnvelope(sealed)) return unopenedBytes(item.sealed);
    return await decrypt(keys.content, item as EncryptedAs, sealed);
  } catch {
    return LOST_RECORD.bytes;
  }
}

export async function openRecord(access: Keyholder, item: Named): Promise<OpenedRecord> {
  const bytes = await decryptRecord(access, item);
  const decoded = decodeOwnRecord(bytes);
  if (decoded.sealed) return { bytes, decoded };

  const head = decoded.record ?? decoded.outline;
  const isAsNamed =
    !head || (head.kind === item.kind && head.id === item.id && head.notaryId === access.notaryId);
  return isAsNamed && (await hashOf(access, bytes)) === item.hash ? { bytes, decoded } : LOST_RECORD;
}
