import { keepEarlierCommissions } from './earlier-commissions';
import { toHex } from '../bytes';
import { tokenizer } from '../formats/search/tokens';
import { SETTING } from '../formats/wire/settings';
import { IMPORT_PART, UNDONE_IMPORT } from '../model/earlier';
import { chosenIn, type FacetChoice } from '../model/filters';
import type { Journal, JournalTopic } from '../model/journal';
import { imagesOf } from '../model/parts';
import type { JournalEntry } from '../model/source';
import { entryPageOf, mustRead } from '../model/unread';
import type { Lifecycle } from '../ports/lifecycle';
import type { NetworkState } from '../ports/network';
import { removeUndoneParts } from '../rules/imports/undo';
import type { Tables } from '../store/database/database';
import { openDeviceValues } from '../store/device-values';
import { draftsOf } from '../store/drafts';
import { readCommissionTotals, readDayTotals } from '../store/entries/day-totals';
import { findEntry, progressOf, readEntries } from '../store/entries/read-entries';
import { rereadRecords } from '../store/entries/reread';
import { MissingImageError, submitCorrection, submitEntry } from '../store/entries/submit';
import { itemsOf } from '../store/items';
import { deleteOrphanImages } from '../store/items/attachments';
import { jobsOf } from '../store/jobs';
import { ledgerHead, readLedger, readUnsynced } from '../store/ledger/read-ledger';
import { readServerState } from '../store/ledger/server-state';
import { readSuperseded } from '../store/ledger/superseded';
import { openFile, type RepairableDatabase } from '../store/repair/open-file';
import type { JournalFile } from '../store/repair/rebuild';
import { listEntries, listUnsent } from '../store/search/list-entries';
import type { ListedEntry } from '../store/search/select-entries';
import { openSettings } from '../store/settings';
import { stoppable } from '../sync/api/stoppable';
import type { JournalAccess, SyncedStore } from '../sync/context';
import { gatherImages, readImages } from '../sync/fetch-images';
import { itemSync } from '../sync/items/exchange';
import { previewOf } from '../sync/preview';
import { currentServerKeys } from '../sync/receipts';
import { createRightOfWay } from '../sync/right-of-way';
import { openStatus, waitingProgress } from '../sync/status';
import { createSync } from '../sync/sync';

interface JournalParts extends JournalAccess, JournalFile {
  network: NetworkState;
  lifecycle: Lifecycle;
  /** The account was in use before this phone, so an empty file does not mean an empty journal. */
  expectsJournal?: boolean;
}

/** Asks nothing of the server, and does not start syncing. */
export async function openJournal(parts: JournalParts): Promise<Journal> {
  const database = await openFile(parts);
  try {
    return await journalIn(database, parts).catch(async (error: unknown) => {
      if (!database.isDamaged()) throw error;
      await database.repair();
      return journalIn(database, parts);
    });
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function journalIn(
  database: RepairableDatabase,
  { network, lifecycle, expectsJournal = false, ...parts }: JournalParts,
): Promise<Journal> {
  // A full phone must still launch.
  await database.write(deleteOrphanImages).catch(() => {});

  const listeners = new Set<(topic: JournalTopic) => void>();
  const announce = (topic: JournalTopic) => listeners.forEach((listener) => listener(topic));
  const status = await openStatus(database, expectsJournal);
  const api = stoppable(parts.api);
  // New each time, so that a phone restored from its own backup never repeats a count.
  const editor = toHex(parts.cryptography.randomBytes(6));
  let saves = 0;
  const store: SyncedStore = {
    ...parts,
    api,
    database,
    rightOfWay: createRightOfWay(parts.clock),
    get tokens() {
      return tokenizer(parts.keys.search);
    },
    nextEdit: () => [editor, ++saves],
    async changed(...topics) {
      await status.recount();
      topics.forEach(announce);
    },
  };
  const settings = await openSettings(store);
  const items = itemSync(store, async (kinds) => {
    if (kinds.includes(SETTING)) await settings.reload();
    if ([IMPORT_PART, UNDONE_IMPORT].some(({ name }) => kinds.includes(name)))
      await removeUndoneParts(journal.items);
    await store.changed('items', 'drafts');
  });
  const device = await openDeviceValues(database);
  const repair = {
    isDue: database.isDamaged,
    async run() {
      await database.repair().finally(() => store.changed('entries', 'items', 'drafts'));
    },
  };
  let lookedThrough = 0;
  async function afterReading() {
    const { position } = await database.read(ledgerHead);
    if (position !== lookedThrough) await keepEarlierCommissions(journal);
    lookedThrough = position;
  }
  const sync = createSync(store, { items, repair, afterReading, status, network, lifecycle });
  database.onDamage(() => void sync.now());
  // Closing the journal or a full phone cuts it off, and the next launch goes on.
  let reread = rereadRecords(store);
  reread.then(async (wereBehind) => wereBehind && keepEarlierCommissions(journal)).catch(() => {});

  const finishRereading = () => (reread = reread.catch(() => rereadRecords(store)));

  /** Until then, a printout or a closing statement would take some of a commission's entries for all of them. */
  async function rereadFor(filter: FacetChoice) {
    if (chosenIn(filter).length > 0) await finishRereading();
  }

  const changeSettings: Journal['changeSettings'] = (change) => settings.change(change).then(sync.soon);
  const waiting = () => waitingProgress(status.getState());
  const whole = (tables: Tables, rows: { ref: number }[]) =>
    readEntries(
      tables,
      rows.map(({ ref }) => ref),
      waiting(),
    );
  const summaryOf = (row: ListedEntry) =>
    Object.assign(row.summary, {
      seq: row.seq,
      numberPending: row.numberPending,
      syncState: progressOf(row, waiting()).syncState,
    });

  const journal: Journal = {
    notaryId: parts.notaryId,
    sync,
    items: itemsOf(store, sync.soon),
    jobs: jobsOf(store),
    drafts: draftsOf(store, sync, () => announce('drafts')),
    device,
    settings: settings.values,
    commission: async () => settings.values.getState().profile?.commission,
    changeSettings,
    saveSetting: (name, value) => changeSettings(() => ({ [name]: value })),

    async commissions() {
      // A closing statement can be asked for before sync has had a pause to note them. A full phone still prints.
      await finishRereading()
        .then(() => keepEarlierCommissions(journal))
        .catch(() => {});
      return settings.values.getState().held;
    },

    async submit(content) {
      const lock = () =>
        database.write(async (tables) => whole(tables, [{ ref: await submitEntry(store, tables, content) }]));
      const [entry] = await lock().catch(async (error: unknown) => {
        if (!(error instanceof MissingImageError)) throw error;
        await gatherImages(store, imagesOf(content)).catch(() => {});
        return lock();
      });
      await store.changed('entries', 'drafts');
      sync.soon();
      return mustRead(entry) as JournalEntry;
    },

    async correct(entryId, content) {
      await database.write((tables) => submitCorrection(store, tables, entryId, content));
      await store.changed('entries');
      sync.soon();
    },

    async summaries(filter, page) {
      await rereadFor(filter);
      const { items, next } = await database.read((tables) => listEntries(tables, filter, page));
      return { items: items.map(summaryOf), next };
    },

    async entries(filter, page) {
      await rereadFor(filter);
      return database.read(async (tables) => {
        const { items, next } = await listEntries(tables, filter, page);
        return entryPageOf(await whole(tables, items), next);
      });
    },

    entry: (id) =>
      database.read(async (tables) => {
        const found = await findEntry(tables, id);
        return found && mustRead((await whole(tables, [found]))[0]);
      }),

    preview: previewOf(store, status, {
      summaries: (filter, page) => journal.summaries(filter, page),
      entry: (id) => journal.entry(id),
      unsent: async (filter) => (await database.read((tables) => listUnsent(tables, filter))).map(summaryOf),
    }),

    images: (refs) => readImages(store, refs),
    dayTotals: (range) => database.read((tables) => readDayTotals(tables, range)),
    commissionTotals: (range) => database.read((tables) => readCommissionTotals(tables, range)),
    ledger: (after, limit) => database.read((tables) => readLedger(tables, after, limit)),
    unsynced: () => database.read(readUnsynced),
    receipt: async () => (await database.read(readServerState)).receipt ?? undefined,
    superseded: () => database.read(readSuperseded),
    serverKeys: () => currentServerKeys(store),

    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    async close() {
      const stopped = sync.stop();
      api.stop();
      await stopped;
      await database.close();
    },
  };
  return journal;
}
