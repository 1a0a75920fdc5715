import { isRefusal } from './api/api';
import { fetchFeed } from './api/journal-requests';
import type { SyncedStore } from './context';
import { breather } from '../breather';
import { rewindToSharedHistory } from './fork';
import { overlapped } from './overlapped';
import { noteOwedImages } from './owed-images';
import { checkReceipt, follows } from './receipts';
import type { LedgerHead, LedgerItem } from '../formats/ledger/chain';
import { openRecord } from '../formats/records/open';
import type { FeedPage, EncryptedRecord } from '../formats/wire/journal';
import { chunksOf } from '../lists';
import { rowsFor } from '../store/entries/add-records';
import { appendToLedger, BadProofError, keepReopened, type Arrival } from '../store/ledger/append';
import { renumberPending } from '../store/ledger/numbering';
import { lastSettledSeq, ledgerHead, unopenedPositions } from '../store/ledger/read-ledger';
import { readServerState, saveServerState } from '../store/ledger/server-state';
import { addNotice } from '../store/notices';
import { indexThrough } from '../store/search/word-index';

/** Small, so that a new phone learns the server's last number at once, however weak its signal. */
const FIRST_PAGE_ITEMS = 50;
/** A page is parsed in one go, and twice this many would hold up the screen. */
const PAGE_ITEMS = 500;
const PAGES_WAITING = 4;
const ITEMS_PER_BREATH = 25;
/** A restore indexes as it goes, but seldom, since each time rewrites the index's newest shelf. */
const ITEMS_PER_INDEXING = 4_000;
const RETRIED_ITEMS = 200;

/** Several pages may wait to be stored, and their ciphertext would double the memory that they hold. */
function withoutCiphertext({ position, kind, id, seq, hash, receivedAt, link }: LedgerItem): LedgerItem {
  return { position, kind, id, seq, hash, receivedAt, link };
}

async function openItems(
  store: SyncedStore,
  after: LedgerHead,
  items: EncryptedRecord[],
  breathe = breather(store.clock),
): Promise<Required<Arrival>[]> {
  const arrivals: Required<Arrival>[] = [];
  for (const chunk of chunksOf(items, ITEMS_PER_BREATH)) {
    await store.rightOfWay.give();
    await breathe();
    const before = arrivals.at(-1)?.item ?? after;
    const opening = chunk.map(async (item, at) => {
      if (!(await follows(store, chunk[at - 1] ?? before, item))) throw new BadProofError();
      return { item: withoutCiphertext(item), rows: rowsFor(item, await openRecord(store, item)) };
    });
    arrivals.push(...(await Promise.all(opening)));
  }
  return arrivals;
}

const hasMore = ({ receipt }: Pick<FeedPage, 'receipt'>, end: LedgerHead) =>
  end.position < (receipt?.position ?? 0);

const damageNotice = ({ kind, seq }: LedgerItem, more: number) => ({
  title: 'Part of your journal can’t be opened',
  message: `The server’s copy of ${kind === 'entry' ? '' : kind === 'correction' ? 'a correction to ' : 'a record after '}entry ${seq} is damaged.${more > 0 ? ` The same goes for ${more} more.` : ''} Keep any device or archive that holds it, and contact support.`,
});

interface OpenedPage extends Omit<FeedPage, 'items'> {
  end: LedgerHead;
  arrivals: Arrival[];
}

async function* openFeed(store: SyncedStore): AsyncGenerator<OpenedPage> {
  // One for all pages, so that the time spent parsing each counts too.
  const breathe = breather(store.clock);
  let head = await store.database.read(ledgerHead);
  let coming: Promise<FeedPage> | undefined = fetchFeed(store.api, head, FIRST_PAGE_ITEMS);
  while (coming) {
    const { items, ...page }: FeedPage = await coming;
    const end: LedgerHead = items.at(-1) ?? head;
    await store.rightOfWay.give();
    // The next page travels while this one is opened. If that fails, nobody awaits it.
    coming = hasMore(page, end) ? fetchFeed(store.api, end, PAGE_ITEMS) : undefined;
    coming?.catch(() => {});
    yield { ...page, end, arrivals: await openItems(store, head, items, breathe) };
    head = end;
  }
}

/** One transaction, so a restore that is cut off resumes at the page it was on. */
async function storePage(store: SyncedStore, page: OpenedPage): Promise<void> {
  const { end, arrivals, receipt, lastSeq } = page;
  await noteOwedImages(store, page.awaitedImages);
  if (receipt ? hasMore(page, end) && arrivals.length === 0 : end.position > 0) throw new BadProofError();

  const known = await store.database.read(readServerState);
  const position = receipt?.position ?? 0;
  const isNews =
    !known.heard ||
    arrivals.length > 0 ||
    position !== known.position ||
    receipt?.signature !== known.receipt?.signature;
  if (!isNews) return;

  const isLast = receipt && !hasMore(page, end);
  if (isLast) await checkReceipt(store, receipt, end);

  await store.database.write(async (tables) => {
    const [damaged, ...others] = await appendToLedger(tables, arrivals);
    // No receipt covers `lastSeq`, so it counts only until the ledger itself is here.
    await saveServerState(tables, {
      heard: true,
      position,
      ...(hasMore(page, end) ? { lastSeq } : { receipt, lastSeq: 0 }),
    });
    if (!hasMore(page, end)) await renumberPending(tables);
    if (damaged) await addNotice(tables, damageNotice(damaged, others.length));
  });
  await store.changed('entries');
}

const join = (earlier: OpenedPage, later: OpenedPage): OpenedPage => ({
  ...later,
  arrivals: earlier.arrivals.concat(later.arrivals),
});

export const indexSettled = async ({ database, clock }: SyncedStore): Promise<void> =>
  indexThrough(database, await database.read(lastSettledSeq), breather(clock));

function readFeed(store: SyncedStore): Promise<void> {
  let unindexed = 0;
  return overlapped(openFeed(store), { mostWaiting: PAGES_WAITING, join }, async (opened) => {
    await storePage(store, opened);
    unindexed += opened.arrivals.length;
    if (unindexed < ITEMS_PER_INDEXING) return;
    unindexed = 0;
    await indexSettled(store);
  });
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

/** The server's copy may be whole where this phone's is not, or may have been repaired. */
export async function refetchUnopened(store: SyncedStore): Promise<void> {
  const { api, database } = store;
  let wanted = await database.read(unopenedPositions);
  for (let first; (first = wanted[0]);) {
    const from = first - 1;
    const near = wanted.filter((position) => position <= from + RETRIED_ITEMS);
    const before = await database.read((tables) => ledgerHead(tables, from));
    const { items } = await fetchFeed(api, before, Math.max(...near) - from);
    const arrivals = await openItems(store, before, items);

    const end = items.at(-1);
    const known = await database.read((tables) => ledgerHead(tables, end?.position));
    if (end?.link !== known.link) throw new BadProofError();
    const reopened = arrivals.filter(({ item }) => near.includes(item.position));
    await database.write((tables) => keepReopened(tables, reopened));
    await store.changed('entries');
    wanted = wanted.filter((position) => position > end.position);
  }
}
