import { encryptItem, fetchItems, openItem } from './encrypted-item';
import { breather } from '../../breather';
import { ExplainedError } from '../../errors';
import { keysOfImages, underNewestKey } from '../../formats/encryption/images';
import { AWAITED_PER_REPLY, itemHead, ITEMS_PER_REQUEST, type ItemChange } from '../../formats/wire/items';
import { SETTING } from '../../formats/wire/settings';
import { chunksOf } from '../../lists';
import { imagesIn } from '../../model/items/values';
import { heldImages } from '../../store/images';
import { dueAttachments, keepAttachments, markAttached } from '../../store/items/attachments';
import { copyOf, type Row } from '../../store/items/rows';
import { takeIn, type ServerCopy } from '../../store/items/take-in';
import {
  countHeldForUpdate,
  forgetServerItems,
  itemsToSend,
  unopenedAfter,
} from '../../store/items/unsynced';
import { readServerState, saveServerState, type ServerState } from '../../store/ledger/server-state';
import { isRefusal } from '../api/api';
import { BATCH_BYTES } from '../api/journal-requests';
import type { SyncedStore } from '../context';
import { downloadImages } from '../image-transfers';

const TRIES = 3;
const IMAGES_PER_STEP = 25;

export interface ItemSync {
  /** Takes in what has changed on the server since last time. */
  pull(): Promise<void>;
  /** Sends what the server lacks, then trades attachments. It expects a pull to have just ended. */
  push(): Promise<void>;
}

/** `onArrival` is told which kinds another device has changed. */
export function itemSync(store: SyncedStore, onArrival: (kinds: string[]) => Promise<void>): ItemSync {
  const { api, database } = store;
  let awaited: string[] = [];
  let keysTried = 0;

  async function open(stored: Omit<ServerCopy, 'copy'>[]): Promise<ServerCopy[]> {
    const breathe = breather(store.clock);
    const copies = [];
    for (const item of stored) {
      copies.push({ ...item, copy: await openItem(store, item) });
      await breathe();
    }
    return copies;
  }

  /** One transaction, so a restore that is cut off resumes at the page it was on. */
  async function keep(copies: ServerCopy[], learned?: Partial<ServerState>) {
    const kinds = await database.write(async (tables) => {
      if (learned) await saveServerState(tables, learned);
      return takeIn(store, tables, copies);
    });
    await (kinds.length > 0 ? onArrival(kinds) : store.changed());
  }

  async function readChanges() {
    for (let moreItems = true; moreItems;) {
      const known = await database.read(readServerState);
      const page = await fetchItems(api, { after: known.itemsThrough, mark: known.itemsMark ?? undefined });
      const itemsThrough = page.items.at(-1)?.position ?? known.itemsThrough;
      const hasMoved = itemsThrough > known.itemsThrough;
      [moreItems, awaited] = [page.more && hasMoved, page.awaited];
      if (hasMoved || known.moreItems)
        await keep(await open(page.items), { itemsMark: page.mark, itemsThrough, moreItems });
    }
  }

  /** A new phone can do nothing without them, and they may be the last of 100,000. */
  async function readSettings(mark?: string) {
    const page = await fetchItems(api, { kind: SETTING, mark });
    if (page.items.length > 0) await keep(await open(page.items), { itemsMark: page.mark, moreItems: true });
  }

  /** An update of the app may have made them readable. */
  async function retryUnopened(after = 0) {
    const rows = await database.read((tables) => unopenedAfter(tables, after, ITEMS_PER_REQUEST));
    if (rows.length === 0) return;
    await keep(await open(rows));
    await retryUnopened(rows.at(-1)?.turn);
  }

  async function pull(): Promise<void> {
    const keys = store.keys.content.length;
    if (!keysTried) await retryUnopened();
    // What seemed damaged may open with a key that this phone has just learned.
    else if (keys > keysTried) await database.write((tables) => saveServerState(tables, { itemsThrough: 0 }));
    keysTried = keys;
    try {
      const { itemsThrough, itemsMark } = await database.read(readServerState);
      if (itemsThrough === 0) await readSettings(itemsMark ?? undefined);
      await readChanges();
    } catch (error) {
      if (!isRefusal(error, 'forked')) throw error;
      await database.write(forgetServerItems);
      await store.changed();
      await readChanges();
    }
  }

  /** Sends as many as fit in one request, and resolves to how many that was. */
  async function send(rows: Row[]): Promise<number> {
    const breathe = breather(store.clock);
    const body: ItemChange[] = [];
    const sent: ServerCopy[] = [];
    let bytes = 0;
    for (const row of rows) {
      const item = { kind: row.kind, id: row.id, sealed: await encryptItem(store, row, copyOf(row)) };
      const change = { ...item, baseRevision: row.revision, attachments: keysOfImages(imagesIn(row.value)) };
      bytes += JSON.stringify(change).length + 1;
      if (bytes > BATCH_BYTES && body.length > 0) break;
      body.push(change);
      sent.push({ ...item, revision: row.revision + 1, copy: copyOf(row) });
      await breathe();
    }

    const { itemsThrough, itemsMark } = await database.read(readServerState);
    const head = await api.json(itemHead, 'POST', '/items', {
      query: { mark: itemsMark ?? undefined },
      body,
    });
    const isOnlyWriter = head.position === itemsThrough + sent.length;
    await keep(sent, { itemsMark: head.mark, itemsThrough: isOnlyWriter ? head.position : itemsThrough });
    awaited = head.awaited;
    return sent.length;
  }

  /** What is changed meanwhile waits for its own round, so that typing does not keep this one going. */
  async function sendChanges(tries = 1): Promise<void> {
    try {
      const rows = await database.read((tables) => itemsToSend(tables, ITEMS_PER_REQUEST + 1));
      if (rows.length === 0 || (await send(rows.slice(0, ITEMS_PER_REQUEST))) === rows.length) return;
    } catch (error) {
      if (tries === TRIES || !(isRefusal(error, 'stale_revision') || isRefusal(error, 'forked'))) throw error;
      await pull();
      return sendChanges(tries + 1);
    }
    return sendChanges();
  }

  async function tradeAttachments(): Promise<void> {
    const { toSend, toFetch } = await database.write((tables) => dueAttachments(tables, awaited));
    for (const { key } of toSend) {
      const [image] = await database.read((tables) => heldImages(tables, [{ key }]));
      if (image)
        await api.send('PUT', `/attachments/${key}`, { body: (await underNewestKey(store, image)).sealed });
      await database.write((tables) => markAttached(tables, [key]));
    }
    if (toSend.length > 0 && awaited.length === AWAITED_PER_REPLY)
      return readChanges().then(tradeAttachments);

    for (const step of chunksOf(toFetch, IMAGES_PER_STEP)) {
      const fetched = await downloadImages(store, step);
      await database.write((tables) => keepAttachments(tables, fetched));
    }
  }

  async function push() {
    await sendChanges();
    await tradeAttachments().finally(store.changed);
    if ((await database.read(countHeldForUpdate)) > 0) {
      throw new ExplainedError(
        'Some changes are waiting, because another device has a newer version of Sealbook. Update the app.',
      );
    }
  }

  return { pull, push };
}
