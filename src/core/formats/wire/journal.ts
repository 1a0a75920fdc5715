import * as z from 'zod';

import { LIMITS } from '../../limits';
import { EMPTY_LEDGER, ledgerItem, receipt } from '../ledger/chain';
import { digest, entryNumber, id, isoDate } from '../values';
import { ciphertext } from './common';

export const FEED_PAGE_ITEMS = 1_000;
export const MEDIA_BATCH_ITEMS = 500;
export const MEDIA_QUERY_KEYS = 100;
export const ENTRY_PAGE_ITEMS = 200;
export const ENTRY_TOKENS = 30_000;
export const QUERY_TOKENS = 12;

const PEOPLE = LIMITS.signers + LIMITS.witnesses;
const IMAGES_PER_PERSON = 3;
/** Leaves room to count on from it in 32 bits. */
const LAST_POSITION = 2_000_000_000;

const recordCiphertext = ciphertext(LIMITS.recordBytes);
/** The first 6 bytes of an HMAC of a word's start. */
const searchToken = z.string().regex(/^[0-9a-f]{12}$/);
const searchTokens = z.array(searchToken).max(ENTRY_TOKENS);
/** ISO 8601 has a year 0, but PostgreSQL does not. */
const localDate = isoDate.regex(/^(?!0000)/);
const dateFilter = localDate.or(z.literal('').transform(() => undefined)).optional();

const commaList = <Item>(item: z.ZodType<Item, string>, most: number) =>
  z
    .string()
    .default('')
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(item).max(most));

/** `POST /entries/sync` takes one or an array → `syncReply`. All of an array is accepted, or none. */
export const entryUpload = z.object({
  id,
  seq: entryNumber,
  hash: digest,
  localDate,
  /** The days on which someone signed, besides that one. */
  otherDates: z.array(localDate).max(LIMITS.signers).optional(),
  sealed: recordCiphertext,
  /** Signers, then witnesses. */
  signers: z
    .array(
      z.object({ id, signatureKey: id.nullable(), thumbprintKey: id.nullable(), idPhotoKey: id.nullable() }),
    )
    .min(1)
    .max(PEOPLE),
  documents: z
    .array(z.object({ id, signerIds: z.array(id).min(1).max(LIMITS.signers) }))
    .max(LIMITS.documents),
  searchTokens,
  /** The tokens cover all that is searched. Release 1.0's cover names, ID numbers and titles. */
  allTokens: z.boolean().optional(),
  /** Images that the record names but the sender lacks, as after a restore from backup. Their keys above are null. */
  awaitedImages: z
    .array(id)
    .max(PEOPLE * IMAGES_PER_PERSON)
    .optional(),
});

/** The ledger's items for what was sent, in the order sent, and a receipt for the ledger's head. */
export const syncReply = z.object({ items: z.array(ledgerItem), receipt });

/** `POST /entries/:id/corrections` → `syncReply`. */
export const correctionUpload = z.object({ id, hash: digest, sealed: recordCiphertext });

/** `POST /ledger` → `syncReply`, for a kind of record that has no route of its own. */
export const otherUpload = correctionUpload.extend({
  kind: ledgerItem.shape.kind.refine((kind) => kind !== 'entry' && kind !== 'correction'),
});

/** Decrypting checks `sealed`, so a reply's schema does not read through it. */
export const encryptedRecord = ledgerItem.extend({ sealed: z.string() });

/** `GET /ledger` → `feedPage`, or `forked` when the server has no such link at that position. */
export const feedQuery = z.object({
  position: z.coerce.number().pipe(z.int32().min(0).max(LAST_POSITION)),
  link: digest,
  limit: z.coerce.number().int().min(0).max(FEED_PAGE_ITEMS).default(FEED_PAGE_ITEMS),
});

/** An upload may name the sender's last link. It is then `forked` rather than added to another history. */
export const uploadQuery = z.object({
  position: feedQuery.shape.position.default(EMPTY_LEDGER.position),
  link: digest.default(EMPTY_LEDGER.link),
});

/** A page stops near 5 MB. `receipt` is for the ledger's head, and null while it is empty. */
export const feedPage = z.object({
  items: z.array(encryptedRecord),
  receipt: receipt.nullable(),
  /** The highest entry number at the head, or 0. */
  lastSeq: z.int32().min(0),
  /** Some of the awaited images that no device has sent yet. One that holds any should send them. */
  awaitedImages: z.array(id).max(MEDIA_BATCH_ITEMS),
});

/** `GET /entries` → `entryPage`. `q` is search tokens joined by commas; an entry must have them all. */
export const entryQuery = z.object({
  q: commaList(searchToken, QUERY_TOKENS),
  /** Only the entries with these numbers, whatever `q` is. */
  seqs: commaList(z.coerce.number<string>().pipe(entryNumber), ENTRY_PAGE_ITEMS),
  from: dateFilter,
  to: dateFilter,
  order: z.enum(['newest', 'oldest']).default('newest'),
  /** The last number of the page before. */
  after: z.coerce.number().pipe(entryNumber).optional(),
  limit: z.coerce.number().int().min(1).max(ENTRY_PAGE_ITEMS).default(50),
});

/** `GET /search/unindexed` → `unindexedPage`. `after` is a position. */
export const unindexedQuery = z.object({
  after: feedQuery.shape.position.default(0),
  limit: feedQuery.shape.limit,
});

/** Entries whose tokens are incomplete, by the position of the last record that they do not cover. */
export const unindexedPage = z.object({
  entries: z.array(ledgerItem.pick({ seq: true, position: true })),
  more: z.boolean(),
});

/** `POST /search/tokens` → 204. All the tokens of each entry, with its corrections up to the sender's last link. */
export const tokenUploads = z
  .array(z.object({ seq: entryNumber, searchTokens }))
  .min(1)
  .max(LIMITS.entriesPerRequest);

/** `GET /entries/:id` → `encryptedEntry`. `after` is the position of the last correction that the caller has. */
export const correctionQuery = z.object({ after: feedQuery.shape.position.default(0) });

export const encryptedEntry = encryptedRecord.extend({
  corrections: z.array(encryptedRecord),
  /** Its corrections stop near 5 MB, and more follow. */
  moreCorrections: z.literal(true).optional(),
});

/** A page stops near 5 MB, so one with `more` can be shorter than its limit. */
export const entryPage = z.object({ entries: z.array(encryptedEntry), more: z.boolean() });

/**
 * `PUT` and `GET /media/:key` carry one encrypted image as bytes. To save round trips, `POST /media` takes
 * this batch (→ 204), and `GET /media?keys=` returns one: those it has, in order, stopping near 5 MB.
 */
export const mediaBatch = z.object({
  images: z.array(z.object({ key: id, sealed: ciphertext(LIMITS.imageBytes) })).max(MEDIA_BATCH_ITEMS),
});
/** With `as=cbor`, the same batch comes as CBOR, which spares a phone megabytes of text. */
export const mediaBytes = z.object({
  images: z.array(z.object({ key: id, sealed: z.instanceof(Uint8Array) })).max(MEDIA_QUERY_KEYS),
});
export const mediaQuery = z.object({
  keys: commaList(id, MEDIA_QUERY_KEYS),
  as: z.literal('cbor').optional(),
});
export const mediaPath = z.object({ key: id });

export type EntryUpload = z.infer<typeof entryUpload>;
export type CorrectionUpload = z.infer<typeof correctionUpload>;
export type OtherUpload = z.infer<typeof otherUpload>;
export type SyncReply = z.infer<typeof syncReply>;
export type EncryptedRecord = z.infer<typeof encryptedRecord>;
export type EncryptedEntry = z.infer<typeof encryptedEntry>;
export type EntryQuery = z.infer<typeof entryQuery>;
export type EntryPage = z.infer<typeof entryPage>;
export type UnindexedQuery = z.infer<typeof unindexedQuery>;
export type UnindexedPage = z.infer<typeof unindexedPage>;
export type TokenUpload = z.infer<typeof tokenUploads>[number];
export type FeedQuery = z.infer<typeof feedQuery>;
export type FeedPage = z.infer<typeof feedPage>;
