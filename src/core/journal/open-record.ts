import { fromUtf8 } from '../bytes';
import { unseal } from '../encryption/envelope';
import { hashOf } from '../encryption/hash';
import { RECORD_FORMAT, type JournalRecord } from '../entry/record';
import type { SealedItem } from '../wire/journal';
import type { JournalAccess } from './context';

export interface HashedRecord<Record extends JournalRecord = JournalRecord> {
  record: Record;
  bytes: Uint8Array;
  hash: string;
}

/** Undefined when it does not decrypt. */
export async function unsealItem(
  { keys, cryptography }: JournalAccess,
  item: SealedItem,
): Promise<Uint8Array | undefined> {
  try {
    return await unseal(keys.content, item, cryptography.fromBase64(item.sealed));
  } catch {
    return undefined;
  }
}

/**
 * Undefined unless it is the very record that the ledger's item names. What decrypts was written by one of the
 * notary's own phones, which checked it against the schema then, so a restore need not do that again.
 */
export async function openRecord(access: JournalAccess, item: SealedItem): Promise<HashedRecord | undefined> {
  const bytes = await unsealItem(access, item);
  if (!bytes || (await hashOf(access, bytes)) !== item.hash) return undefined;

  const record = JSON.parse(fromUtf8(bytes)) as JournalRecord;
  const isAsNamed = record.kind === item.kind && record.id === item.id && record.notaryId === access.notaryId;
  return isAsNamed && record.format === RECORD_FORMAT ? { record, bytes, hash: item.hash } : undefined;
}

export const unreadableMessage = ({ kind, seq }: Pick<SealedItem, 'kind' | 'seq'>): string =>
  `The server’s copy of ${kind === 'entry' ? '' : 'a correction to '}entry ${seq} is damaged, or was saved by a newer version of Sealbook.`;
