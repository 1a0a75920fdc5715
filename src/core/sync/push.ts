import { ExplainedError } from '../errors';
import { isRefusal, RefusedError } from './api/api';
import type { SyncedStore } from './context';
import { pull } from './pull';
import { checkReceipt, follows } from './receipts';
import { packEntries, sendEntries, sendUnnumbered } from './send';
import type { RefusalCode } from '../formats/wire/common';
import type { EntryUpload, SyncReply } from '../formats/wire/journal';
import { LIMITS } from '../limits';
import { appendToLedger } from '../store/ledger/append';
import { markRefused, nextToSend, type Waiting } from '../store/ledger/outbox';
import { ledgerHead } from '../store/ledger/read-ledger';
import { saveServerState } from '../store/ledger/server-state';

/** Refusals of what was sent, which sending it again would not cure. */
const CONTENT_REFUSALS: string[] = ['invalid', 'immutable', 'not_found', 'too_large'] satisfies RefusalCode[];
/** The server has moved on, or gone back. An upload names only images that were just sent to it. */
const OUT_OF_STEP: RefusalCode[] = ['seq_taken', 'forked', 'media_missing'];
/** Tries of one record in one round, while other devices keep taking its number. */
const TRIES = 5;

const refusesContent = (error: unknown): error is RefusedError =>
  error instanceof RefusedError && CONTENT_REFUSALS.includes(error.body.code);

/** A reply that continues this phone's ledger to the receipt saves asking the feed for the same items. */
async function settle(store: SyncedStore, { items, receipt }: SyncReply): Promise<void> {
  const head = await store.database.read(ledgerHead);
  const end = items.at(-1) ?? head;
  const linked = await Promise.all(items.map((item, at) => follows(store, items[at - 1] ?? head, item)));
  if (linked.includes(false) || receipt.position !== end.position) return pull(store);

  await checkReceipt(store, receipt, end);
  await store.database.write(async (tables) => {
    await appendToLedger(
      tables,
      items.map((item) => ({ item })),
    );
    await saveServerState(tables, { position: receipt.position, receipt });
  });
  await store.changed('entries');
}

interface Pusher {
  /** Images have no number, so those of the first batch need not wait for the pull. */
  packAhead(isWorthTrying: boolean): Promise<void>;
  /** Empties the outbox. It expects the ledger to have just been pulled. */
  push(): Promise<void>;
}

export function pusher(store: SyncedStore): Pusher {
  const { database } = store;
  // Halved by each failure. That finds the one entry at fault, and gets a backlog through a weak signal.
  let batchSize: number = LIMITS.entriesPerRequest;
  let ahead: { batch: Waiting[]; packing: Promise<EntryUpload[]> } | undefined;

  async function packAhead(isWorthTrying: boolean) {
    ahead = undefined;
    if (!isWorthTrying) return;
    const batch = await database.read((tables) => nextToSend(tables, batchSize, []));
    if (batch[0]?.kind === 'entry') ahead = { batch, packing: packEntries(store, batch) };
    await ahead?.packing;
  }

  /** What was packed ahead counts, failure included, unless the pull took some of it out of the outbox. */
  function pack(batch: Waiting[]): Promise<EntryUpload[]> {
    const early = ahead;
    ahead = undefined;
    return early?.batch.every(({ ref }, at) => ref === batch[at]?.ref)
      ? early.packing
      : packEntries(store, batch);
  }

  async function send(first: Waiting, batch: Waiting[]): Promise<RefusedError | undefined> {
    try {
      const sending =
        first.kind === 'entry' ? sendEntries(store, await pack(batch)) : sendUnnumbered(store, first);
      await settle(store, await sending);
      batchSize = Math.min(2 * batchSize, LIMITS.entriesPerRequest);
    } catch (error) {
      if (OUT_OF_STEP.some((code) => isRefusal(error, code))) return void (await pull(store));
      if (batch.length > 1) batchSize = Math.ceil(batch.length / 2);
      if (refusesContent(error)) return error;
      throw error;
    }
    return undefined;
  }

  async function setAside({ ref, kind }: Waiting, { message }: RefusedError) {
    const reason = `The server didn’t accept this ${kind}. ${message} It is safe on this phone.`;
    await database.write((tables) => markRefused(tables, ref, reason));
    await store.changed('entries');
  }

  async function push() {
    const tries = new Map<number, number>();
    const refusedOnce = new Set<number>();
    const passedOver: number[] = [];
    for (;;) {
      const batch = await database.read((tables) => nextToSend(tables, batchSize, passedOver));
      const [first] = batch;
      if (!first) break;
      const tried = tries.get(first.ref) ?? 0;
      if (tried === TRIES)
        throw new ExplainedError('The server didn’t confirm your entries. Sealbook will try again.');

      const refusal = await send(first, batch);
      if (!refusal) tries.set(first.ref, tried + 1);
      if (!refusal || batch.length > 1) continue;

      if (first.refusal || refusedOnce.has(first.ref)) {
        await setAside(first, refusal);
        passedOver.push(first.ref);
      } else {
        // The server may have just lost what this record needs, which a pull finds and queues again.
        refusedOnce.add(first.ref);
        await pull(store);
      }
    }
    batchSize = LIMITS.entriesPerRequest;
  }

  return { packAhead, push };
}
