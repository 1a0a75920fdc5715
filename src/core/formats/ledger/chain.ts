import * as z from 'zod';

import { concatBytes, fromHex, toUtf8 } from '../../bytes';
import { digest, id, instant } from '../values';
import { canonicalBytes } from './canonical';

/** What the link of the first item builds on. */
export const EMPTY_LEDGER = { position: 0, link: '0'.repeat(64) };

export const ledgerItem = z.object({
  position: z.int32().positive(),
  /** `entry`, `correction`, or one that a later release adds. */
  kind: z.string().regex(/^[a-z][\w-]{0,39}$/),
  id,
  /** Only an entry takes a number. A correction carries its entry's, and any other kind the last one given. */
  seq: z.int32().min(0),
  hash: digest,
  receivedAt: instant,
  link: digest,
});

export const receipt = z.object({
  keyId: z.string().regex(/^[0-9a-f]{16}$/),
  notaryId: id,
  position: ledgerItem.shape.position,
  link: digest,
  /** Ed25519. */
  signature: z.string().regex(/^[0-9a-f]{128}$/),
});

/** The reply of `GET /keys`, and the content of a saved `server-key.json`. */
export const serverKeys = z.object({
  /** A key's id is the first 8 bytes of the SHA-256 of its 32 public bytes. */
  keys: z.array(z.object({ keyId: receipt.shape.keyId, publicKey: digest })).min(1),
});

export type LedgerItem = z.infer<typeof ledgerItem>;
export type LedgerHead = Pick<LedgerItem, 'position' | 'link'>;
export type Receipt = z.infer<typeof receipt>;
export type ServerKeys = z.infer<typeof serverKeys>;

/** An item's link is the SHA-256 of these bytes. */
export function linkInput(previousLink: string, item: Omit<LedgerItem, 'link'>): Uint8Array {
  const { position, kind, seq, hash, receivedAt } = item;
  return concatBytes(
    fromHex(previousLink),
    // With its keys in order, this is canonical already, and a restore does it for every record.
    toUtf8(JSON.stringify({ hash, id: item.id, kind, position, receivedAt, seq })),
  );
}

/** The bytes that a receipt's signature covers. */
export const receiptInput = ({ keyId, notaryId, position, link }: Omit<Receipt, 'signature'>): Uint8Array =>
  canonicalBytes({ keyId, notaryId, position, link });
