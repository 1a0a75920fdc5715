import { openRecord } from '../../formats/records/open';
import {
  encryptedEntry,
  entryPage,
  unindexedPage,
  type EncryptedEntry,
  type EncryptedRecord,
} from '../../formats/wire/journal';
import { LIMITS } from '../../limits';
import { entryFrom } from '../../model/listed-entry';
import type { AnyEntry } from '../../model/unread';
import { timeoutFor } from '../api/api';
import type { JournalAccess } from '../context';

export const fetchEntry = ({ api }: JournalAccess, id: string, after?: number) =>
  api.json(encryptedEntry, 'GET', `/entries/${encodeURIComponent(id)}`, { query: { after } });

export const fetchEntries = ({ api }: JournalAccess, query: Record<string, string | number | undefined>) =>
  api.json(entryPage, 'GET', '/entries', { query, timeoutMs: timeoutFor(LIMITS.recordBytes) });

export const fetchUnindexed = ({ api }: JournalAccess, after: number, limit: number) =>
  api.json(unindexedPage, 'GET', '/search/unindexed', { query: { after, limit } });

async function allCorrections(access: JournalAccess, item: EncryptedEntry) {
  const corrections = [...item.corrections];
  for (let part = item; part.moreCorrections; corrections.push(...part.corrections)) {
    part = await fetchEntry(access, item.id, corrections.at(-1)?.position);
  }
  return corrections;
}

export async function openEntry(access: JournalAccess, item: EncryptedEntry): Promise<AnyEntry> {
  const open = async (record: EncryptedRecord) => ({ ...record, ...(await openRecord(access, record)) });
  return entryFrom(await open(item), await Promise.all((await allCorrections(access, item)).map(open)));
}
