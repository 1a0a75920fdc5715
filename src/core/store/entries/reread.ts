import { desc, eq, lt } from 'drizzle-orm';

import { READING_VERSION } from './derived';
import { refreshEntries } from './refresh';
import { noteTwins } from './twins';
import { breather } from '../../breather';
import { decodeOwnRecord, type Decoded } from '../../formats/records/decode';
import { openRecord } from '../../formats/records/open';
import { among, type Tables } from '../database/database';
import { corrections, entries, reading, records, unread } from '../database/schema';
import { fetchImagesAgainFrom } from '../ledger/server-state';
import type { Store } from '../store';

const RECORDS_PER_STEP = 100;
const NEWEST = Number.MAX_SAFE_INTEGER;

interface Reread {
  ref: number;
  bytes: Uint8Array;
  status: Decoded['status'];
}

/** For records that were unread, and that an update or a good copy has since changed. */
export async function replaceUnread(tables: Tables, reread: Reread[]): Promise<void> {
  if (reread.length === 0) return;
  for (const { ref, bytes, status } of reread) {
    await tables.update(records).set({ bytes }).where(eq(records.ref, ref));
    if (status === 'read') await tables.delete(unread).where(eq(unread.ref, ref));
    else await tables.update(unread).set({ reason: status }).where(eq(unread.ref, ref));
  }
  const refs = reread.map(({ ref }) => ref);
  const notes = await tables.select().from(corrections).where(among(corrections.ref, refs));
  await refreshEntries(tables, [...refs, ...notes.map(({ entryRef }) => entryRef)]);
  await noteTwins(tables, Math.min(...refs));
  await fetchImagesAgainFrom(tables, Math.min(...refs));
}

const unreadBefore = (tables: Tables, ref: number) =>
  tables
    .select({
      ref: unread.ref,
      kind: unread.kind,
      reason: unread.reason,
      id: records.id,
      hash: records.hash,
      bytes: records.bytes,
    })
    .from(unread)
    .innerJoin(records, eq(records.ref, unread.ref))
    .where(lt(unread.ref, ref))
    .orderBy(desc(unread.ref))
    .limit(RECORDS_PER_STEP);

async function retryUnread(store: Store, breathe: () => Promise<void>): Promise<void> {
  for (let before: number | undefined = NEWEST; before; await breathe()) {
    const from: number = before;
    const rows = await store.database.read((tables) => unreadBefore(tables, from));
    const reread: Reread[] = [];
    for (const row of rows) {
      const held = { bytes: row.bytes, decoded: decodeOwnRecord(row.bytes) };
      const { sealed } = held.decoded;
      const { bytes, decoded } = sealed ? await openRecord(store, { ...row, sealed }) : held;
      if (decoded.status !== row.reason || (sealed && !decoded.sealed))
        reread.push({ ref: row.ref, bytes, status: decoded.status });
    }
    before = rows.at(-1)?.ref;
    if (reread.length === 0) continue;
    await store.database.write((tables) => replaceUnread(tables, reread));
    await store.changed('entries');
  }
}

async function outdatedRefs(tables: Tables): Promise<number[] | undefined> {
  const saved = await tables.select().from(reading).get();
  const fromRef = saved?.version === READING_VERSION ? saved.fromRef : NEWEST;
  if (fromRef === 0) return undefined;
  const rows = await tables
    .select({ ref: entries.ref })
    .from(entries)
    .where(lt(entries.ref, fromRef))
    .orderBy(desc(entries.ref))
    .limit(RECORDS_PER_STEP);
  return rows.map(({ ref }) => ref);
}

async function refreshOutdated({ database, changed }: Store, breathe: () => Promise<void>): Promise<boolean> {
  let steps = 0;
  for (let refs; (refs = await database.read(outdatedRefs)); steps++) {
    const step = refs;
    await database.write(async (tables) => {
      await refreshEntries(tables, step);
      await tables.delete(reading);
      await tables.insertRows(reading, [{ version: READING_VERSION, fromRef: step.at(-1) ?? 0 }]);
    });
    // The screens are told of the newest entries, which are in view, and of the end.
    if (steps === 0 ? step.length > 0 : step.length === 0) await changed('entries');
    await breathe();
  }
  return steps > 0;
}

/**
 * Catches the tables up with an update of the app, newest entries first. Each step is a transaction, so the
 * journal stays in use, and the next launch goes on from where this one was cut off. Resolves to whether
 * the tables were behind.
 */
export async function rereadRecords(store: Store): Promise<boolean> {
  const breathe = breather(store.clock);
  const [wereBehind] = await Promise.all([refreshOutdated(store, breathe), retryUnread(store, breathe)]);
  return wereBehind;
}
