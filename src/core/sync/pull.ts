import { isRefusal } from './api/api';
import { fetchFeed } from './api/journal-requests';
import type { SyncedStore } from './context';
import { breather } from '../breather';
import { rewindToSharedHistory } from './fork';
import { openRecord, unreadableMessage } from './open-record';
import { noteOwedImages } from './owed-images';
import { checkReceipt, follows } from './receipts';
import type { LedgerHead } from '../formats/ledger/chain';
import { FEED_PAGE_ITEMS, type FeedPage, type EncryptedRecord } from '../formats/wire/journal';
import { chunksOf } from '../lists';
import { rowsFor } from '../store/entries/add-records';
import { appendToLedger, BadProofError, keepArrivals, type Arrival } from '../store/ledger/append';
import { renumberPending } from '../store/ledger/numbering';
import { ledgerHead, unopenedItems } from '../store/ledger/read-ledger';
import { readServerState, saveServerState } from '../store/ledger/server-state';
import { addNotice } from '../store/notices';
import { dropIndexAfter } from '../store/search/word-index';

/** Small, so that a new phone learns the server's last number at once, however weak its signal. */
const FIRST_PAGE_ITEMS = 50;
const ITEMS_PER_BREATH = 25;
const RETRIED_ITEMS = 200;

async function openItems(
  store: SyncedStore,
  after: LedgerHead,
  items: EncryptedRecord[],
): Promise<Arrival[]> {
  const breathe = breather(store.clock);
  const arrivals: Arrival[] = [];
  for (const chunk of chunksOf(items, ITEMS_PER_BREATH)) {
    const before = arrivals.at(-1)?.item ?? after;
    const opening = chunk.map(async (item, at) => {
      if (!(await follows(store, chunk[at - 1] ?? before, item))) throw new BadProofError();
      const opened = await openRecord(store, item);
      return { item, rows: opened && rowsFor(opened) };
    });
    arrivals.push(...(await Promise.all(opening)));
    await breathe();
  }
  return arrivals;
}

const hasMore = ({ receipt }: FeedPage, end: LedgerHead) => end.position < (receipt?.position ?? 0);

/** One transaction, so a restore that is cut off resumes at the page it was on. */
async function storePage(store: SyncedStore, after: LedgerHead, page: FeedPage): Promise<void> {
  const { items, receipt, lastSeq } = page;
  const end = items.at(-1) ?? after;
  if (receipt ? hasMore(page, end) && items.length === 0 : end.position > 0) throw new BadProofError();

  const known = await store.database.read(readServerState);
  const position = receipt?.position ?? 0;
  const isNews =
    items.length > 0 || position !== known.position || receipt?.signature !== known.receipt?.signature;
  if (!isNews) return;

  const arrivals = await openItems(store, after, items);
  const isLast = receipt && !hasMore(page, end);
  if (isLast) await checkReceipt(store, receipt, end);

  await store.database.write(async (tables) => {
    const [unread, ...others] = await appendToLedger(tables, arrivals);
    // No receipt covers `lastSeq`, so it counts only until the ledger itself is here.
    await saveServerState(
      tables,
      hasMore(page, end) ? { position, lastSeq } : { position, receipt, lastSeq: 0 },
    );
    if (!hasMore(page, end)) await renumberPending(tables);
    if (!unread) return;
    await addNotice(tables, {
      title: 'Part of your journal can’t be opened',
      message: `${unreadableMessage(unread)}${others.length > 0 ? ` The same goes for ${others.length} more.` : ''} Update the app. If it is still missing, contact support.`,
    });
  });
  await store.changed('entries');
}

async function readFeed(store: SyncedStore): Promise<void> {
  let head = await store.database.read(ledgerHead);
  let coming: Promise<FeedPage> | undefined = fetchFeed(store.api, head, FIRST_PAGE_ITEMS);
  while (coming) {
    const page: FeedPage = await coming;
    const end = page.items.at(-1) ?? head;
    // The next page travels while this one is stored. If storing fails, nobody awaits it.
    coming = hasMore(page, end) ? fetchFeed(store.api, end, FEED_PAGE_ITEMS) : undefined;
    coming?.catch(() => {});
    await noteOwedImages(store, page.awaitedImages);
    await storePage(store, head, page);
    head = end;
  }
}

/** Brings this phone's ledger level with the server's. */
export async function pull(store: SyncedStore): Promise<void> {
  try {
    await readFeed(store);
  } catch (error) {
    if (!isRefusal(error, 'forked')) throw error;
    await rewindToSharedHistory(store);
    await readFeed(store);
  }
}

/** An update of the app, or a repair on the server, may have made them readable. */
export async function retryUnreadItems(store: SyncedStore): Promise<void> {
  const { api, database } = store;
  const unread = await database.read((tables) => unopenedItems(tables, RETRIED_ITEMS));
  for (const { position, link, kind, seq } of unread) {
    const before = await database.read((tables) => ledgerHead(tables, position - 1));
    const { items } = await fetchFeed(api, before, 1);
    const arrivals = await openItems(
      store,
      before,
      items.filter((item) => item.link === link),
    );
    if (!arrivals[0]?.rows) continue;
    await database.write(async (tables) => {
      await keepArrivals(tables, arrivals);
      if (kind === 'entry') await dropIndexAfter(tables, seq - 1);
    });
    await store.changed('entries');
  }
}
