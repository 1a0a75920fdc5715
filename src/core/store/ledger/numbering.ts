import { and, eq, max } from 'drizzle-orm';

import { IS_PENDING_ENTRY } from './outbox';
import { lastSettledSeq } from './read-ledger';
import { readServerState } from './server-state';
import type { Tables } from '../database/database';
import { entries, outbox } from '../database/schema';
import { addNotice } from '../notices';

const RUNS_NAMED = 5;

// SQLite keeps a cross join in the order written, so these read the outbox and never the whole journal.
const IS_PENDING = and(eq(entries.ref, outbox.ref), IS_PENDING_ENTRY);
export const NUMBERED = { ref: entries.ref, seq: entries.seq, formerSeqs: entries.formerSeqs };

interface Renumbering extends Pick<typeof entries.$inferSelect, keyof typeof NUMBERED> {
  to: number;
}

/** Counts on from the server's last number, even while a restore has not got that far. */
export async function nextSeq(tables: Tables): Promise<number> {
  const [pending] = await tables
    .select({ seq: max(entries.seq) })
    .from(outbox)
    .crossJoin(entries)
    .where(IS_PENDING);
  const { lastSeq } = await readServerState(tables);
  return Math.max(pending?.seq ?? 0, lastSeq, await lastSettledSeq(tables)) + 1;
}

/** "Entry 5 is now entry 7. Entries 8–10 are now 9–11." */
function inWords(moved: Renumbering[]): string {
  const runs: { seq: number; to: number; more: number }[] = [];
  for (const { seq, to } of moved) {
    const run = runs.at(-1);
    if (run && seq === run.seq + run.more + 1 && to === run.to + run.more + 1) run.more++;
    else runs.push({ seq, to, more: 0 });
  }
  const sentences = runs.map(({ seq, to, more }) =>
    more ? `Entries ${seq}–${seq + more} are now ${to}–${to + more}.` : `Entry ${seq} is now entry ${to}.`,
  );
  if (sentences.length > RUNS_NAMED) sentences.splice(RUNS_NAMED, Infinity, 'Others after them moved too.');
  return sentences.join(' ');
}

/** Passes over those that have their number already. */
export async function renumber(tables: Tables, changes: Renumbering[]): Promise<void> {
  const moved = changes.filter(({ seq, to }) => seq !== to);
  if (moved.length === 0) return;

  for (const { ref, seq, formerSeqs, to } of moved) {
    const former = [...(formerSeqs ?? []), seq].filter((number) => number !== to);
    await tables.update(entries).set({ seq: to, formerSeqs: former }).where(eq(entries.ref, ref));
  }
  await addNotice(tables, {
    title: moved.length === 1 ? 'An entry was renumbered' : `${moved.length} entries were renumbered`,
    message: `${inWords(moved)} This keeps your journal in one sequence on all your devices. Times and contents are unchanged.`,
  });
}

/** Gives the waiting entries the numbers that follow the ledger's, in order. */
export async function renumberPending(tables: Tables): Promise<void> {
  const first = (await lastSettledSeq(tables)) + 1;
  const pending = await tables
    .select(NUMBERED)
    .from(outbox)
    .crossJoin(entries)
    .where(IS_PENDING)
    .orderBy(outbox.turn);
  await renumber(
    tables,
    pending.map((entry, at) => ({ ...entry, to: first + at })),
  );
}
