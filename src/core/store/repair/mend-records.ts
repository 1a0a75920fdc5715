import { gt, sql } from 'drizzle-orm';

import { lostRecords } from './losses';
import { breather } from '../../breather';
import { hashOf } from '../../formats/encryption/hash';
import { decodeOwnRecord } from '../../formats/records/decode';
import { chunksOf } from '../../lists';
import type { Tables } from '../database/database';
import { corrections, entries, ledger, outbox, records, unread } from '../database/schema';
import { rowsFor } from '../entries/add-records';
import { UNCOUNTED } from '../entries/derived';
import { forgetRecords } from '../entries/forget';
import { findEntry } from '../entries/read-entries';
import { refreshEntries } from '../entries/refresh';
import { findSettled } from '../ledger/append';
import { ledgerHead } from '../ledger/read-ledger';
import { readServerState, saveServerState } from '../ledger/server-state';
import type { Store } from '../store';

// Each fact about a record is in two tables or on the server, so what one table lost the others put back.

const RECORDS_PER_STEP = 100;

export type Mender = Pick<Store, 'clock' | 'cryptography'>;

const refsFrom = async (tables: Tables, query: string) => (await tables.selectRows<[number]>(query)).flat();

async function takeSpares(mender: Mender, tables: Tables): Promise<void> {
  const spares = await tables.selectRows<[number, Uint8Array]>(
    'select ref, spare from outbox where spare is not null and ref not in (select ref from records)',
  );
  for (const [ref, bytes] of spares) {
    const { record } = decodeOwnRecord(bytes);
    if (record)
      await tables.insertRows(records, [{ ref, id: record.id, hash: await hashOf(mender, bytes), bytes }]);
  }
  await tables.run(sql`insert or ignore into images select key, sealed from spare_images`);
}

/** It ends at its first gap, and sync fetches the rest. A lost record gets a stand-in, which sync replaces. */
async function mendLedger(tables: Tables): Promise<void> {
  const [whole] = await tables.get<[number]>(sql`
    select min(position) from (select 0 as position union all select position from ledger)
    where position + 1 not in (select position from ledger)`);
  await tables.delete(ledger).where(gt(ledger.position, whole));
  await tables.run(
    sql`insert or ignore into records select ref, id, hash, x'' from ledger where ref is not null`,
  );

  const { receipt } = await readServerState(tables);
  const { position } = await ledgerHead(tables);
  if (receipt && receipt.position > position) await saveServerState(tables, { receipt: null, position });
}

type Found = [
  ref: number,
  id: string,
  hash: string,
  bytes: Uint8Array,
  kind: string | null,
  seq: number | null,
];

/** Gives a record the rows that it lacks. Resolves to false if nothing says any longer what it is. */
async function relist(
  tables: Tables,
  [ref, id, hash, bytes, listedKind, listedSeq]: Found,
): Promise<boolean> {
  const decoded = decodeOwnRecord(bytes);
  const { status, record, outline } = decoded;
  const kind = listedKind ?? (record ?? outline)?.kind;
  if (!kind) return false;
  if (!listedKind) await tables.insertRows(outbox, [{ ref, kind }]);
  if (status !== 'read') await tables.insertRows(unread, [{ ref, kind, reason: status }]);

  const seq = listedSeq ?? (record?.kind === 'entry' ? record.deviceSeq : 0);
  const { entry } = rowsFor({ kind, id, seq, hash }, { bytes, decoded });
  if (entry) await tables.insertRows(entries, [{ ...entry, ref }], 'do nothing');
  if (kind !== 'correction') return true;

  const [corrected] =
    record?.kind === 'correction'
      ? [await findEntry(tables, record.entryId)]
      : await findSettled(tables, [seq]);
  if (corrected) await tables.insertRows(corrections, [{ ref, entryRef: corrected.ref }], 'do nothing');
  return !!corrected;
}

/** Makes the tables of records agree again, after some of their rows were lost. Names the records that are gone. */
export async function mendRecords(mender: Mender, tables: Tables, damaged: string[]): Promise<string[]> {
  const breathe = breather(mender.clock);
  await takeSpares(mender, tables);
  const gone = await lostRecords(tables, damaged.includes('outbox'));
  await mendLedger(tables);

  const queued = await tables.$count(outbox);
  const lost = await refsFrom(
    tables,
    'select ref from entries union select ref from corrections union select ref from outbox except select ref from records',
  );
  for (const refs of chunksOf(
    await refsFrom(tables, 'select ref from records order by ref'),
    RECORDS_PER_STEP,
  )) {
    const step = await tables.selectRows<Found>(
      `select ref, records.id, records.hash, bytes, coalesce(ledger.kind, outbox.kind), seq
       from records left join ledger using (ref) left join outbox using (ref) where ref between ? and ? order by ref`,
      [Math.min(...refs), Math.max(...refs)],
    );
    for (const found of step) if (!(await relist(tables, found))) lost.push(found[0]);
    await breathe();
  }
  if ((await tables.$count(outbox)) > queued) {
    // Refs are in the order that records were made or came, which is all that is left of the old order.
    const waiting = await tables.select().from(outbox).orderBy(outbox.ref);
    await tables.delete(outbox);
    await tables.insertRows(
      outbox,
      waiting.map((row, turn) => ({ ...row, turn })),
    );
  }

  await tables.update(entries).set({ standing: UNCOUNTED });
  await forgetRecords(tables, lost);
  for (const refs of chunksOf(await refsFrom(tables, 'select ref from entries'), RECORDS_PER_STEP)) {
    await refreshEntries(tables, refs);
    await breathe();
  }
  return gone;
}
