import * as z from 'zod';

import { ARCHIVE_FORMAT } from './layout';
import { ledgerItem, receipt } from '../../formats/ledger/chain';

const format1 = z.strictObject({ format: z.literal(1), receipt: receipt.strict().nullable() });

const format2 = format1.extend({
  format: z.literal(ARCHIVE_FORMAT),
  layout: z.string().regex(/^[0-9a-f]{16}$/),
  /** It is shown to readers and nothing vouches for it, so it has no room for a sentence. */
  verifyAt: z.string().regex(/^https?:\/\/[\w.:[\]-]{1,100}\/verify$/),
  /** One for each file of `superseded/`. */
  supersededReceipts: z.array(receipt.strict()),
});

export const manifest = z.discriminatedUnion('format', [format1, format2]);

export const unsyncedItem = ledgerItem.pick({ kind: true, id: true, seq: true, hash: true });

export type Manifest = z.infer<typeof format2>;
