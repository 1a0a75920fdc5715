import type * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Draft } from './draft';
import type { Amounts, CorrectionContent, EntryContent, ImageRef } from './entry';
import type { Items } from './items';
import type { JobReader } from './jobs';
import type { LoadedSettings, SettingName, Settings } from './settings';
import type { DateRange, JournalEntry, JournalSource, Preview } from './source';
import type { Unread } from '../formats/records/decode';

export type Watchable<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/** After corrections, and without voided entries. A line's fee counts on its signer's day, all else on the entry's. */
export interface DayTotals extends Required<Amounts> {
  localDate: string;
  entries: number;
}

export type CommissionTotals = Omit<DayTotals, 'localDate'> & { commissionId: string };

/** Something the notary must be told. It stays until dismissed. */
export interface Notice {
  id: string;
  title: string;
  message: string;
}

/** Entries that were made from one draft, by number. */
export interface Twins {
  draftId: string;
  entries: { id: string; seq: number }[];
}

export interface SyncStatus {
  online: boolean;
  running: boolean;
  /** This phone's file was found damaged, and is being made again. */
  repairing?: boolean;
  unsyncedEntries: number;
  unsyncedCorrections: number;
  /** Corrections, items and images that are waiting. */
  unsyncedChanges: number;
  /** Why the last try failed, fit to show. */
  error?: string;
  /** Present until this phone has caught up with a ledger it is far behind. `total` is 0 until it is known. */
  restoring?: { done: number; total: number };
  /** Records that this app cannot read, and that search and totals therefore lack. */
  unread: Record<Unread, number>;
  notices: Notice[];
}

export interface Sync {
  status: Watchable<SyncStatus>;
  /** From now on, syncs after each change, on the retry schedule, when the network or the app returns, and each minute in view. */
  start(): void;
  /** One whole round, begun after this call. Never rejects: a failure shows in `status`. */
  now(): Promise<void>;
  dismiss(noticeId: string): Promise<void>;
}

/** A small value that stays on this phone, inside the encrypted database. */
export interface DeviceValue<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

/** A draft that another device changed counts under `items` too. */
export type JournalTopic = 'entries' | 'drafts' | 'items';

/** The notary's journal on their phone. */
export interface Journal extends JournalSource {
  /** Includes what a restore has yet to bring and verify, so it is for showing only. */
  preview: Preview;
  items: Items;
  jobs: JobReader;
  drafts: {
    /** Soonest appointment first, then those with none, last changed first. */
    list(): Promise<Draft[]>;
    find(id: string): Promise<Draft | undefined>;
    /** Saves what has changed since `opened`, and deletes the images dropped. Does nothing once it is submitted. */
    save(draft: Draft, opened?: Draft): Promise<void>;
    /** The entries that were made from these drafts, on any phone. */
    entriesOf(ids: string[]): Promise<Twins['entries']>;
    /** Those that the notary has neither voided nor chosen to keep. */
    twins(): Promise<Twins[]>;
    keepTwins(draftId: string): Promise<void>;
    /** Its images go with it. */
    remove(id: string): Promise<void>;
    addImage(draftId: string, bytes: Uint8Array, type: ImageRef['type']): Promise<ImageRef>;
  };
  /**
   * Numbers, stamps, hashes and locks in one transaction, which also removes the draft and its unused images.
   * The content's id is the draft's. Submitting it again returns the entry it already made.
   */
  submit(content: EntryContent): Promise<JournalEntry>;
  correct(entryId: string, content: CorrectionContent): Promise<void>;
  /** One row for each day that has entries or fees, oldest first. */
  dayTotals(range: DateRange): Promise<DayTotals[]>;
  /** One row for each commission that entries name, even if they are all void. */
  commissionTotals(range: DateRange): Promise<CommissionTotals[]>;
  /** Loaded before the journal opens. One that was never saved is absent. */
  settings: Watchable<LoadedSettings>;
  /** Changes run in turn, and each saves all that it returns or nothing. */
  changeSettings(change: (current: LoadedSettings) => Partial<Settings>): Promise<void>;
  saveSetting<Name extends SettingName>(name: Name, value: Settings[Name]): Promise<void>;
  device: {
    /** Loaded before the journal opens, so a read never waits. The result is stable until the next write. */
    read<Value>(value: DeviceValue<Value>): Value | undefined;
    write<Value>(value: DeviceValue<Value>, content: Value | undefined): Promise<void>;
    subscribe(listener: () => void): () => void;
  };
  sync: Sync;
  onChange(listener: (topic: JournalTopic) => void): () => void;
  /** Stops syncing, waits for work under way, and closes the database. */
  close(): Promise<void>;
}
