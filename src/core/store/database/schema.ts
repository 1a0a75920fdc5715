import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { Versioned } from '../../formats/item';
import type { LedgerItem, Receipt, ServerKeys } from '../../formats/ledger/chain';
import type { Unread } from '../../formats/records/decode';
import type { ImageRef } from '../../formats/values';
import type { Counted } from '../../model/days';
import type { StoredSummary } from '../../model/summary';

// After a change here, `npx tsx dev/node/add-migration.ts` adds the step that brings a phone's file along.

/** Drizzle's own blob needs `Buffer`, which phones lack. */
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
const json = <Value>() => text({ mode: 'json' }).$type<Value>();

/** The exact bytes of each record. Only a stand-in for them is ever replaced. `ref` is local to this file. */
export const records = sqliteTable('records', {
  ref: integer().primaryKey(),
  id: text().notNull().unique(),
  hash: text().notNull(),
  bytes: bytes().notNull(),
});

/** The records that this app could not read when it last tried. */
export const unread = sqliteTable('unread', {
  ref: integer().primaryKey(),
  kind: text().notNull(),
  reason: text().$type<Unread>().notNull(),
});

/** One row: the entries from `fromRef` on have the rows that this `version` of the app's reading gives them. */
export const reading = sqliteTable('reading', {
  one: integer().primaryKey(),
  version: integer().notNull(),
  fromRef: integer().notNull(),
});

export const entries = sqliteTable(
  'entries',
  {
    ref: integer().primaryKey(),
    /** Not unique: a pending number may turn out to be taken. */
    seq: integer().notNull(),
    localDate: text().notNull(),
    words: text().notNull(),
    summary: json<StoredSummary>().notNull(),
    formerSeqs: json<number[]>(),
    /** What `days` counts for it. Null while that is what its record says. */
    standing: json<Counted>(),
    /** Null when it is the record's own id, as in format 1. */
    draftId: text(),
    /** Null unless someone signed on another day than `localDate`. */
    otherDates: json<string[]>(),
  },
  (table) => [index('entries_by_seq').on(table.seq), index('entries_by_draft').on(table.draftId)],
);

/** Drafts that became more than one entry, until the notary chooses to keep them all. */
export const twinDrafts = sqliteTable('twin_drafts', { draftId: text().primaryKey() });

/** Jobs that may be owed or overpaid, so that Owed reads no others. */
export const unsettledJobs = sqliteTable('unsettled_jobs', { id: text().primaryKey() });

export const corrections = sqliteTable(
  'corrections',
  { ref: integer().primaryKey(), entryRef: integer().notNull() },
  (table) => [index('corrections_by_entry').on(table.entryRef)],
);

const ledgerColumns = () => ({
  kind: text().$type<LedgerItem['kind']>().notNull(),
  id: text().notNull(),
  seq: integer().notNull(),
  hash: text().notNull(),
  receivedAt: text().notNull(),
  link: text().notNull(),
});

/** The server's ledger, as far as its links have been checked. A record is either here or in the outbox. */
export const ledger = sqliteTable('ledger', {
  position: integer().primaryKey(),
  /** Null when the server's copy could not be opened. */
  ref: integer().unique(),
  ...ledgerColumns(),
});

export const outbox = sqliteTable(
  'outbox',
  {
    /** The order of sending. */
    turn: integer().primaryKey(),
    ref: integer().notNull().unique(),
    kind: text().$type<LedgerItem['kind']>().notNull(),
    refusal: text(),
    /** A second copy of a record that nothing else holds, so that one damaged page cannot lose it. */
    spare: bytes(),
  },
  (table) => [index('outbox_by_kind').on(table.kind)],
);

/** Second copies of the images of entries that could not be sent at once. */
export const spareImages = sqliteTable('spare_images', {
  ref: integer().notNull(),
  key: text().primaryKey(),
  sealed: bytes().notNull(),
});

/** Images on this phone that the server has asked for. */
export const imagesOwed = sqliteTable('images_owed', { key: text().primaryKey() });

/** One row: what this phone last learned from the server. */
export const server = sqliteTable('server', {
  one: integer().primaryKey(),
  position: integer().notNull().default(0),
  lastSeq: integer().notNull().default(0),
  /** The last record whose images were asked for. */
  imagesFetchedThrough: integer().notNull().default(0),
  receipt: json<Receipt>(),
  keys: json<ServerKeys>(),
  /** The ledger's length has been learned, even if it was 0. */
  heard: integer({ mode: 'boolean' }).notNull().default(false),
  /** The position that items have been read through, and the mark of the last reply about them. */
  itemsThrough: integer().notNull().default(0),
  itemsMark: text(),
  /** The server has said that it has items beyond those. */
  moreItems: integer({ mode: 'boolean' }).notNull().default(false),
});

/** What the server had signed, each time before it lost or changed history. */
export const forks = sqliteTable('forks', {
  fork: integer().primaryKey(),
  noticedAt: text().notNull(),
  receipt: json<Receipt>(),
  keys: json<ServerKeys>(),
});

export const supersededLedger = sqliteTable('superseded_ledger', {
  fork: integer().notNull(),
  position: integer().notNull(),
  ...ledgerColumns(),
});

/** Runs of entry numbers whose words are in `terms`. */
export const blocks = sqliteTable('blocks', {
  block: integer().primaryKey(),
  firstDate: text().notNull(),
  lastDate: text().notNull(),
});

export const terms = sqliteTable(
  'terms',
  {
    /** A run of blocks. Coming first, it keeps a search of recent years from reading through the rest. */
    shelf: integer().notNull(),
    term: text().notNull(),
    block: integer().notNull(),
    /** One character for each entry of the block that has the term. */
    members: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.shelf, table.term, table.block] })],
);

export const days = sqliteTable(
  'days',
  {
    localDate: text().notNull(),
    /** Empty for what release 1.0 counted, until its entries have been read again. */
    commissionId: text().notNull().default(''),
    entries: integer().notNull(),
    feeCents: integer().notNull(),
    travelFeeCents: integer().notNull(),
    otherFeeCents: integer().notNull(),
    mileageTenths: integer().notNull(),
    stampCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.localDate, table.commissionId] })],
);

/** Encrypted once, so that sending one again sends the same bytes. */
export const images = sqliteTable('images', { key: text().primaryKey(), sealed: bytes().notNull() });

/** Whatever syncs besides the ledger. Each index is partial, so that a quiet round reads no rows. */
export const items = sqliteTable(
  'items',
  {
    /** Counts changes, since a clock can jump. */
    turn: integer().primaryKey(),
    kind: text().notNull(),
    id: text().notNull(),
    /** Null once it is deleted. The row stays, so that an older copy cannot bring it back. */
    value: json<unknown>(),
    seen: json<Versioned['seen']>().notNull(),
    edits: json<Versioned['edits']>().notNull(),
    sortKey: text(),
    /** The server's, or 0. */
    revision: integer().notNull(),
    unsynced: integer({ mode: 'boolean' }).notNull(),
    /** The server's ciphertext, while this app cannot read it. */
    unopened: text(),
  },
  (table) => [
    uniqueIndex('items_by_name').on(table.id, table.kind),
    index('items_in_order')
      .on(table.kind, table.sortKey, table.id)
      .where(sql`value is not null`),
    index('items_unsynced')
      .on(table.turn)
      .where(sql`unsynced`),
    index('items_unopened')
      .on(table.turn)
      .where(sql`unopened is not null`),
  ],
);

/** The images that items name. */
export const attachments = sqliteTable(
  'attachments',
  {
    key: text().notNull(),
    kind: text().notNull(),
    id: text().notNull(),
    sha256: text().notNull(),
    type: text().$type<ImageRef['type']>().notNull(),
    /** This phone or the server may lack it. */
    due: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.key, table.kind, table.id] }),
    index('attachments_due')
      .on(table.key)
      .where(sql`due`),
  ],
);

/** Images that belong to no entry, and so go once no item names them. */
export const looseImages = sqliteTable(
  'loose_images',
  {
    key: text().primaryKey(),
    /** The id of the item that has yet to name it. */
    madeFor: text(),
  },
  (table) => [
    index('loose_images_unnamed')
      .on(table.madeFor)
      .where(sql`madeFor is not null`),
  ],
);

export const deviceValues = sqliteTable('device_values', {
  name: text().primaryKey(),
  json: text().notNull(),
});

export const notices = sqliteTable('notices', {
  id: integer().primaryKey({ autoIncrement: true }),
  title: text().notNull(),
  message: text().notNull(),
});
