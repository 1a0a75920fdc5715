import * as z from 'zod';

import { ciphertext } from './common';
import { LIMITS } from '../../limits';
import { id } from '../values';

export const ITEMS_PER_REQUEST = 1_000;
export const ATTACHMENTS_PER_ITEM = 200;
export const AWAITED_PER_REPLY = 200;

/** The server reads both, so neither may say anything of what the item holds. */
export const itemName = z.object({
  kind: z.string().regex(/^[a-z][a-z-]{0,31}$/),
  id: z.string().regex(/^[\w-]{1,80}$/),
});

const sealed = ciphertext(LIMITS.itemBytes);

/** `mark` is from this phone's last reply. A server that does not know it answers `forked`. */
export const itemWriteQuery = z.object({ mark: id.optional() });

/** `GET /items` → `itemPage`: the items that were last changed after a position, in that order. */
export const itemQuery = itemWriteQuery
  .extend(itemName.partial().shape)
  .extend({ after: z.coerce.number().pipe(z.int32().min(0)).default(0) })
  .refine((query) => query.kind || !query.id, 'An id needs a kind.');

/** Where the notary's items stand after the latest write. */
export const itemHead = z.object({
  position: z.int32().min(0),
  /** Random, since a server restored from a backup gives the same positions out again. */
  mark: id.nullable(),
  /** Some of the attachments that items name and no device has sent yet. */
  awaited: z.array(id).max(AWAITED_PER_REPLY),
});

const storedItem = itemName.extend({
  revision: z.int32().positive(),
  position: z.int32().positive(),
  sealed,
});

/** A page stops near 5 MB. */
export const itemPage = itemHead.extend({ items: z.array(storedItem), more: z.boolean() });

const itemChange = itemName.extend({
  /** 0 for a new item. */
  baseRevision: z.int32().min(0),
  sealed,
  attachments: z.array(id).max(ATTACHMENTS_PER_ITEM),
});

/** `POST /items` → `itemHead`. All are saved or, if any base is not current, none: `stale_revision`. */
export const itemChanges = z
  .array(itemChange)
  .min(1)
  .max(ITEMS_PER_REQUEST)
  .refine((changes) => new Set(changes.map(pathOf)).size === changes.length, 'An item is there twice.');

export const pathOf = ({ kind, id }: ItemName): string => `${kind}/${id}`;

export type ItemName = z.infer<typeof itemName>;
export type ItemQuery = z.infer<typeof itemQuery>;
export type ItemHead = z.infer<typeof itemHead>;
export type StoredItem = z.infer<typeof storedItem>;
export type ItemPage = z.infer<typeof itemPage>;
export type ItemChange = z.infer<typeof itemChange>;
