import { isRefusal, RefusedError } from '../api/api';
import { ExplainedError } from '../errors';
import type { Store } from '../journal/context';
import { ledgerHead } from '../journal/read-ledger';
import { LIMITS } from '../limits';
import type { RefusalCode } from '../wire/common';
import type { SyncReply } from '../wire/journal';
import { appendToLedger } from './append';
import { renumberPending } from './numbering';
import { markRefused, waitingIn, type Lane } from './outbox';
import { pull } from './pull';
import { checkReceipt, follows } from './receipts';
import { sendCorrection, sendEntries } from './send';
import { saveServerState } from './server-state';

/** Refusals of what was sent, which sending it again would not cure. */
const CONTENT_REFUSALS: string[] = [
  'invalid',
  'immutable',
  'not_found',
  'too_large',
  'media_missing',
] satisfies RefusalCode[];
/** Tries of one record in one round, while other devices keep taking its number. */
const TRIES = 5;

export const refusesContent = (error: unknown): error is RefusedError =>
  error instanceof RefusedError && CONTENT_REFUSALS.includes(error.body.code);

/** A reply that continues this phone's ledger to the receipt saves asking the feed for the same items. */
async function settle(store: Store, { items, receipt }: SyncReply): Promise<void> {
  const head = await store.database.read(ledgerHead);
  const end = items.at(-1) ?? head;
  const linked = await Promise.all(items.map((item, at) => follows(store, items[at - 1] ?? head, item)));
  if (linked.includes(false) || receipt.position !== end.position) return pull(store);

  await checkReceipt(store, receipt, end);
  await store.database.write(async (tables) => {
    await appendToLedger(
      tables,
      items.map((item) => ({ item })),
      'own upload',
    );
    await saveServerState(tables, { position: receipt.position, receipt });
  });
  await store.changed('entries');
}

/** Returns the step that empties the outbox. It expects the ledger to have just been pulled. */
export function pusher(store: Store): () => Promise<void> {
  const { database } = store;
  // Halved by each failure. That finds the one entry at fault, and gets a backlog through a weak signal.
  let batchSize: number = LIMITS.entriesPerRequest;

  async function closeNumbering() {
    if (await database.write(renumberPending)) await store.changed('entries');
  }

  async function drain(lane: Lane): Promise<void> {
    const isBatched = lane.kind === 'entry' && !lane.refused;
    let refusedTurn: number | undefined;
    let [triedTurn, tries] = [NaN, 0];
    for (;;) {
      const waiting = await database.read((tables) =>
        waitingIn(tables, lane, isBatched ? batchSize : 1, refusedTurn),
      );
      const [first] = waiting;
      if (!first) return;
      [triedTurn, tries] = [first.turn, first.turn === triedTurn ? tries + 1 : 1];
      if (tries > TRIES)
        throw new ExplainedError('The server didn’t confirm your entries. Sealbook will try again.');
      if (isBatched) await closeNumbering();

      try {
        await settle(
          store,
          await (lane.kind === 'entry' ? sendEntries(store, waiting) : sendCorrection(store, first)),
        );
        batchSize = Math.min(2 * batchSize, LIMITS.entriesPerRequest);
      } catch (error) {
        if (isRefusal(error, 'seq_taken')) {
          await pull(store);
          continue;
        }
        if (waiting.length > 1) batchSize = Math.ceil(waiting.length / 2);
        if (!refusesContent(error)) throw error;
        tries = 0;
        if (waiting.length > 1) continue;

        const reason = `The server didn’t accept this ${lane.kind}. ${error.message} It is safe on this phone.`;
        await database.write((tables) => markRefused(tables, first.turn, reason));
        await store.changed('entries');
        refusedTurn = first.turn;
      }
    }
  }

  return async () => {
    for (const kind of ['entry', 'correction'] as const) {
      const refusedBefore = await database.read((tables) => waitingIn(tables, { kind, refused: true }, 1));
      await drain({ kind, refused: false });
      if (refusedBefore.length > 0) await drain({ kind, refused: true });
    }
    batchSize = LIMITS.entriesPerRequest;
  };
}
