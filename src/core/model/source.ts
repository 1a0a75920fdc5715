import type { ListedCommission } from './commissions';
import type { Commission, CorrectionRecord, EntryRecord, ImageRef } from './entry';
import type { FacetChoice } from './filters';
import type { ItemReader } from './items';
import type { LedgerHead, LedgerItem, Receipt, ServerKeys } from '../formats/ledger/chain';
import type { Unread } from '../formats/records/decode';

export type SyncState = 'local' | 'syncing' | 'synced' | 'error';

/** Local dates, both ends included. An entry is within them if any of its signers signed then. */
export interface DateRange {
  from?: string;
  to?: string;
}

export interface EntryFilter extends DateRange, FacetChoice {
  text?: string;
}

export interface PageRequest {
  order: 'newest' | 'oldest';
  limit: number;
  /** The `next` of the page before. */
  after?: string;
  /** Once it is aborted, the page may come short. */
  signal?: { aborted: boolean };
}

export interface Page<Item> {
  items: Item[];
  next?: string;
}

/** What the Journal's list and an entry's screen read. */
export interface Preview {
  /** `partial`: only some of the journal could be looked through. */
  summaries(
    filter: EntryFilter,
    page: PageRequest & { order: 'newest' },
  ): Promise<Page<EntrySummary> & { partial?: boolean }>;
  entry(id: string): Promise<JournalEntry | undefined>;
}

/** A row of the journal's list. */
export interface EntrySummary {
  id: string;
  seq: number;
  numberPending: boolean;
  /** Of the entry and its corrections together. */
  syncState: SyncState;
  localDate: string;
  /** The days on which someone signed, besides that one. */
  otherDates?: string[];
  /** These five are absent from a summary that release 1.0 stored. */
  commissionId?: string;
  at?: string;
  utcOffsetMinutes?: number;
  actCount?: number;
  late?: boolean;
  /** Each kind of act in the entry, once. */
  actNames: string[];
  signerNames: string[];
  firstTitle?: string;
  documentCount: number;
  declined: boolean;
  partlyDeclined?: true;
  voided: boolean;
  corrected: boolean;
  /** Nothing is known of it but its number and date. */
  unread?: Unread;
  unreadCorrection?: Unread;
}

export interface Kept<Record> {
  record: Record;
  hash: string;
  syncState: SyncState;
  /** Why it is not synced, fit to show. */
  syncError?: string;
  receivedAt?: string;
}

export interface JournalEntry extends Kept<EntryRecord> {
  seq: number;
  /** Numbers it was shown under before, oldest first. */
  formerSeqs: number[];
  /** In ledger order, with the unsynced ones last. */
  corrections: Kept<CorrectionRecord>[];
  /** It has a correction besides those, so what it now says is not known. */
  unreadCorrection?: Unread;
}

/** An entry that this app cannot read. It keeps its place wherever the journal is listed. */
export interface UnreadEntry {
  unread: Unread;
  id: string;
  seq: number;
  hash: string;
  /** The day that the server received it, where its own cannot be read. */
  localDate: string;
}

export interface EntryPage extends Page<JournalEntry> {
  unread: UnreadEntry[];
}

export interface LedgerRecord extends LedgerItem {
  /** The record's exact bytes. */
  bytes: Uint8Array;
}

/** What the server signed for and then lost, from where it parts from today's ledger up to its receipt. */
export interface SupersededLedger {
  receipt: Receipt;
  items: LedgerItem[];
}

/** What the journal's screens, printing and the archive read: the phone's store, or the API in the viewer. */
export interface JournalSource {
  notaryId: string;
  /** An archive holds none. */
  items?: ItemReader;
  /** The leading one's details. */
  commission(): Promise<Commission | undefined>;
  /** Past and present, oldest first. */
  commissions(): Promise<ListedCommission[]>;
  /** By number. */
  summaries(filter: EntryFilter, page: PageRequest): Promise<Page<EntrySummary>>;
  entries(filter: EntryFilter, page: PageRequest): Promise<EntryPage>;
  /** Rejects with `UnreadError` for one that this app cannot read. */
  entry(id: string): Promise<JournalEntry | undefined>;
  /**
   * Plain bytes by key, fetched where the device lacks them. An image that is lost, or does not match its
   * hash, is left out. Rejects with `UnreachableError` when one is needed from a server that does not answer.
   */
  images(refs: ImageRef[]): Promise<Map<string, Uint8Array>>;
  /** The items that follow `after`, as stored and unchecked; empty at the end. */
  ledger(after: LedgerHead, limit: number): Promise<LedgerRecord[]>;
  /** The newest receipt that `ledger` reaches. */
  receipt(): Promise<Receipt | undefined>;
  /** Oldest first. Only a phone that saw them has any. */
  superseded(): Promise<SupersededLedger[]>;
  /** The phone answers from its saved copy when offline. */
  serverKeys(): Promise<ServerKeys>;
  /** Records that are not in the ledger yet, oldest first. Always empty in the viewer. */
  unsynced(): Promise<Pick<LedgerRecord, 'kind' | 'id' | 'seq' | 'hash' | 'bytes'>[]>;
}
