import type { ItemChange, ItemHead, ItemPage, ItemQuery } from '../../src/core/formats/wire/items';

/** A phone that has been away for longer reads every item again. */
export const MARKS_KEPT = 10_000;

/** Each answers `forked` to a mark that it did not give out, or no longer keeps. */
export interface ItemStore {
  /** Stops after the item that reaches `maxBytes`. */
  read(notaryId: string, query: ItemQuery, maxBytes: number): Promise<ItemPage | 'forked'>;
  /** All or none, under a new mark. An attachment goes once no item names it. */
  write(notaryId: string, changes: ItemChange[], mark?: string): Promise<ItemHead | 'forked' | 'stale'>;
  /** Does nothing unless it is awaited. */
  attach(notaryId: string, key: string, sealed: Buffer): Promise<void>;
}
