import * as z from 'zod';

import * as format1 from './format-1';
import * as format2 from './format-2';
import type { JournalRecord } from './format-2';
import { upgradeFormat1 } from './upgrade-1';
import { fromUtf8 } from '../../bytes';

/** Undefined when the record holds something that its format, as this app knows it, does not. */
type Operator = (json: unknown) => JournalRecord | undefined;

const operator =
  <Stored>(schema: z.ZodType<Stored>, upgrade: (stored: Stored) => JournalRecord): Operator =>
  (json) => {
    const parsed = schema.safeParse(json);
    return parsed.success ? upgrade(parsed.data) : undefined;
  };

const OPERATORS: Partial<Record<number, Operator>> = {
  1: operator(format1.record, upgradeFormat1),
  2: operator(format2.record, (record) => record),
};

/** What every format says, those still to come included. */
const recordHead = z.object({
  format: z.int().positive(),
  kind: z.string(),
  id: z.string(),
  notaryId: z.string(),
});

export type Decoded =
  | { status: 'read'; record: JournalRecord }
  | { status: 'newer'; head: z.infer<typeof recordHead> }
  | { status: 'damaged' };

function jsonIn(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(fromUtf8(bytes));
  } catch {
    return undefined;
  }
}

/** The only way from a record's bytes to what it says. Never throws. */
export function decodeRecord(bytes: Uint8Array): Decoded {
  const json = jsonIn(bytes);
  const head = recordHead.safeParse(json).data;
  if (!head) return { status: 'damaged' };
  const record = OPERATORS[head.format]?.(json);
  return record ? { status: 'read', record } : { status: 'newer', head };
}
