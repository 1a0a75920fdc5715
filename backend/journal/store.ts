import type { LedgerHead, LedgerItem } from '../../src/core/formats/ledger/chain';
import type {
  EntryQuery,
  EntryUpload,
  EncryptedRecord,
  TokenUpload,
  UnindexedPage,
  UnindexedQuery,
} from '../../src/core/formats/wire/journal';

export interface JournalHead extends LedgerHead {
  nextSeq: number;
}

export type NewEntry = EncryptedRecord & EntryUpload & { kind: 'entry' };
export type NewItem = NewEntry | EncryptedRecord;

export const isEntry = (item: NewItem): item is NewEntry => item.kind === 'entry';

export interface LedgerStore {
  /** The head, and the items that have these ids, as of one moment. */
  lookUp(notaryId: string, ids: string[]): Promise<{ head: JournalHead; known: LedgerItem[] }>;
  /** Adds all of the items and moves the head, or does nothing. */
  append(
    notaryId: string,
    change: { from: JournalHead; to: JournalHead; items: NewItem[] },
  ): Promise<'appended' | 'head_moved' | 'id_taken' | 'media_missing'>;
  linkAt(notaryId: string, position: number): Promise<string | undefined>;
  /** In the order asked. Stops with the item that reaches `maxBytes`. */
  read(notaryId: string, positions: number[], maxBytes: number): Promise<EncryptedRecord[]>;
  /** The positions of the entries that match. */
  search(notaryId: string, query: EntryQuery): Promise<number[]>;
  /** By position. */
  unindexed(notaryId: string, query: UnindexedQuery): Promise<UnindexedPage['entries']>;
  /** Completes the tokens of those that are unindexed and have no correction past `through`. Ignores the rest. */
  addTokens(notaryId: string, through: number, uploads: TokenUpload[]): Promise<void>;
  /** The first `limit` of: each entry's position, followed by those of its corrections that lie past `after`. */
  withCorrections(notaryId: string, positions: number[], after: number, limit: number): Promise<number[]>;
}

export interface EncryptedImage {
  key: string;
  sealed: Buffer;
}

export interface MediaStore {
  /** Stores those that are new. Resolves to the keys that hold other bytes already. */
  add(notaryId: string, images: EncryptedImage[], at: Date): Promise<string[]>;
  /** Those it has, in the order asked. Stops with the image that reaches `maxBytes`. */
  read(notaryId: string, keys: string[], maxBytes: number): Promise<EncryptedImage[]>;
  missing(notaryId: string, keys: string[]): Promise<string[]>;
  /** Keys that entries await and that are not stored. Picked at random, so that those lost for good hide no others. */
  awaited(notaryId: string, limit: number): Promise<string[]>;
  /** Removes some of the images that were stored before then, and that no entry names or awaits. */
  removeUnnamed(addedBefore: Date): Promise<void>;
}
