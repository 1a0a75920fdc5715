import { gt, min, sql } from 'drizzle-orm';

import { distinct } from '../../lists';
import type { Tables } from '../database/database';
import { forks, ledger, outbox, supersededLedger } from '../database/schema';
import { forgetRecords } from '../entries/forget';
import { addNotice } from '../notices';
import { lastSettledSeq, ledgerHead } from './read-ledger';
import { readServerState, saveServerState } from './server-state';
import { dropIndexAfter } from '../search/word-index';

async function keepEvidence(tables: Tables, shared: number, noticedAt: string): Promise<void> {
  const { receipt, keys } = await readServerState(tables);
  await tables.insert(forks).values({ noticedAt, receipt, keys });
  await tables.run(sql`
    insert into ${supersededLedger} (fork, position, kind, id, seq, hash, receivedAt, link)
    select (select max(fork) from ${forks}), position, kind, id, seq, hash, receivedAt, link
    from ${ledger} where position > ${shared}`);
}

/** A stand-in cannot be sent back, and nor can a correction without its entry. Resolves to their numbers. */
async function dropDamaged(tables: Tables, shared: number): Promise<number[]> {
  const rows = await tables.selectRows<[number, number]>(
    `select ref, seq from unread cross join ledger using (ref) where reason = 'damaged' and position > ?`,
    [shared],
  );
  await forgetRecords(
    tables,
    rows.map(([ref]) => ref),
  );
  return distinct(rows.map(([, seq]) => seq));
}

/** In their old order, and ahead of whatever was waiting already. */
async function returnToOutbox(tables: Tables, shared: number, last: number): Promise<void> {
  const [first] = await tables.select({ turn: min(outbox.turn) }).from(outbox);
  await tables.run(sql`
    insert into ${outbox} (turn, ref, kind)
    select position + ${(first?.turn ?? 0) - last - 1}, ref, kind
    from ${ledger} where position > ${shared} and ref is not null`);
  await tables.delete(ledger).where(gt(ledger.position, shared));
}

/** Everything after the `shared` position becomes unsynced again. */
export async function rewindLedger(tables: Tables, shared: number, noticedAt: string): Promise<void> {
  const head = await ledgerHead(tables);
  await keepEvidence(tables, shared, noticedAt);
  const damaged = await dropDamaged(tables, shared);
  await returnToOutbox(tables, shared, head.position);
  const lastSeq = await lastSettledSeq(tables);
  await dropIndexAfter(tables, lastSeq);
  await saveServerState(tables, { position: shared, lastSeq, receipt: null });
  const outcome =
    damaged.length > 0
      ? `Sealbook sends back what is missing, except what is damaged on this phone too: entry ${damaged.join(', ')}.`
      : 'Nothing on this phone was lost, and Sealbook sends back what is missing.';
  await addNotice(tables, {
    title: 'The server lost part of your journal',
    message: `Its copy no longer matches this phone’s${lastSeq ? ` after entry ${lastSeq}` : ''}, perhaps because it was restored from a backup. ${outcome} Open Sealbook on your other devices too.`,
  });
}
