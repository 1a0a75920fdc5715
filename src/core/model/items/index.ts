import type * as z from 'zod';

import { ExplainedError } from '../../errors';
import type { ImageRef } from '../../formats/values';

export interface Item {
  /** The server sees it, so it is random, or another random id such as an entry's. */
  id: string;
}

/**
 * All that a new kind needs: sync has no list of them. Two phones' changes merge field by field, and element by
 * element in a list whose elements have an `id`. Each `ImageRef` in a value is one of its attachments.
 */
export interface ItemKind<Value extends Item> {
  /** What the notary calls one, in lower case with hyphens. The server sees it. */
  name: string;
  /** Not strict: what a newer app adds is hidden from this one, and survives its saves. */
  schema: z.ZodType<Value>;
  /** What lists are ordered and bounded by, such as a date. It is stored, so changing it takes a migration. */
  sortKey?(value: Value): string;
}

export interface ItemRange {
  /** Sort keys, both ends included. */
  from?: string;
  to?: string;
  descending?: boolean;
  limit?: number;
}

export interface ItemList<Value> {
  items: Value[];
  /** How many were left out because only a newer app can read them. */
  unread: number;
  /** Whether the limit left any out. */
  more: boolean;
}

export interface ItemReader {
  /** Rejects for one that only a newer app can read. */
  find<Value extends Item>(kind: ItemKind<Value>, id: string): Promise<Value | undefined>;
  list<Value extends Item>(kind: ItemKind<Value>, range?: ItemRange): Promise<ItemList<Value>>;
}

/** Each write is all or nothing, and never waits for the network. */
export interface Items extends ItemReader {
  /** A form gives the value that it `opened` with, so that only what was changed in it is saved. */
  save<Value extends Item>(kind: ItemKind<Value>, value: Value, opened?: Value): Promise<void>;
  saveAll<Value extends Item>(kind: ItemKind<Value>, values: Value[]): Promise<void>;
  /** Their attachments go with them. */
  remove(kind: { name: string }, ids: string[]): Promise<void>;
  /** For the item with this id. Unless a saved value names it, it goes at the next launch. */
  addImage(id: string, bytes: Uint8Array, type: ImageRef['type']): Promise<ImageRef>;
}

export const readItem = <Value extends Item>(kind: ItemKind<Value>, stored: unknown): Value | undefined =>
  kind.schema.safeParse(stored).data;

export const savedByNewerApp = () =>
  new ExplainedError('This was saved by a newer version of Sealbook. Update the app.');

/** Undefined only when there is none, so that nobody takes an unreadable item for a missing one. */
export function readOrRefuse<Value>(schema: z.ZodType<Value>, stored: unknown): Value | undefined {
  if (!stored) return undefined;
  const { success, data } = schema.safeParse(stored);
  if (!success) throw savedByNewerApp();
  return data;
}

export const sortKeyOf = <Value extends Item>(kind: ItemKind<Value>, value: Value): string =>
  kind.sortKey?.(value) ?? '';

/** `found` goes past the limit if there are more. */
export function listOf<Value>(found: Value[], unread: number, limit?: number): ItemList<Value> {
  const items = found.slice(0, limit);
  return { items, unread, more: found.length > items.length };
}
