import type { JournalAccess } from './context';
import { decrypt } from '../formats/encryption/envelope';
import { hashOf } from '../formats/encryption/hash';
import { decodeRecord } from '../formats/records/decode';
import type { EncryptedRecord } from '../formats/wire/journal';
import type { HashedRecord } from '../model/record-bytes';

/** Undefined when it does not decrypt. */
export async function decryptRecord(
  { keys, cryptography }: JournalAccess,
  item: EncryptedRecord,
): Promise<Uint8Array | undefined> {
  try {
    return await decrypt(keys.content, item, cryptography.fromBase64(item.sealed));
  } catch {
    return undefined;
  }
}

/** Undefined unless it is the very record that the ledger's item names. */
export async function openRecord(
  access: JournalAccess,
  item: EncryptedRecord,
): Promise<HashedRecord | undefined> {
  const bytes = await decryptRecord(access, item);
  if (!bytes || (await hashOf(access, bytes)) !== item.hash) return undefined;

  const decoded = decodeRecord(bytes);
  if (decoded.status !== 'read') return undefined;
  const { record } = decoded;
  const isAsNamed = record.kind === item.kind && record.id === item.id && record.notaryId === access.notaryId;
  return isAsNamed ? { record, bytes, hash: item.hash } : undefined;
}

export const unreadableMessage = ({ kind, seq }: Pick<EncryptedRecord, 'kind' | 'seq'>): string =>
  `The server’s copy of ${kind === 'entry' ? '' : 'a correction to '}entry ${seq} is damaged, or was saved by a newer version of Sealbook.`;
