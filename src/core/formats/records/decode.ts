import * as z from 'zod';

import * as format1 from './format-1';
import * as format2 from './format-2';
import type { JournalRecord } from './format-2';
import { outlineOf, type Outline } from './outline';
import { shapeCheck } from './shape';
import { upgradeFormat1 } from './upgrade-1';
import { fromUtf8, toUtf8 } from '../../bytes';

/** Why this app cannot say what a record says. */
export type Unread = 'newer' | 'damaged';

export type Decoded =
  | { status: 'read'; record: JournalRecord; outline?: undefined; sealed?: undefined }
  /** A newer record has its outline or, if its envelope is newer too, its ciphertext. */
  | { status: Unread; record?: undefined; outline?: Outline; sealed?: string };

/** Undefined when the record holds something that its format, as this app knows it, does not. */
type Operator = (json: unknown, isOwn: boolean) => JournalRecord | undefined;

function operator<Stored>(schema: z.ZodType<Stored>, upgrade: (stored: Stored) => JournalRecord): Operator {
  let hasShape: ReturnType<typeof shapeCheck> | undefined;
  return (json, isOwn) => {
    const fits = isOwn ? (hasShape ??= shapeCheck(schema))(json) : schema.safeParse(json).success;
    return fits ? upgrade(json as Stored) : undefined;
  };
}

const OPERATORS = new Map<unknown, Operator>([
  [1, operator(format1.record, upgradeFormat1)],
  [2, operator(format2.record, (record) => record)],
]);

const unopened = z.strictObject({ sealed: z.string() });

/** Stands for a record's bytes until an update can open its envelope. */
export const unopenedBytes = (sealed: string): Uint8Array => toUtf8(JSON.stringify({ sealed }));
export const UNOPENED_START = toUtf8('{"sealed":');

function jsonIn(bytes: Uint8Array): { format?: unknown } | null {
  try {
    return JSON.parse(fromUtf8(bytes));
  } catch {
    return null;
  }
}

function decode(bytes: Uint8Array, isOwn: boolean): Decoded {
  const json = jsonIn(bytes);
  const record = OPERATORS.get(json?.format)?.(json, isOwn);
  if (record) return { status: 'read', record };
  const [outline, sealed] = [outlineOf(json), unopened.safeParse(json).data?.sealed];
  return outline || sealed ? { status: 'newer', outline, sealed } : { status: 'damaged' };
}

/** For bytes from anywhere, such as an archive. Never throws. */
export const decodeRecord = (bytes: Uint8Array): Decoded => decode(bytes, false);

/** For bytes that the notary's key vouches for: the phone that wrote them checked their limits and patterns. */
export const decodeOwnRecord = (bytes: Uint8Array): Decoded => decode(bytes, true);
