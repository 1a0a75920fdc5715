import canonicalize from 'canonicalize';

import type { Parts, Shape } from './setting-parts';
import { distinct } from '../lists';

/** Who saved, and their count of saves so far. */
export type Edit = [editor: string, count: number];

/**
 * A setting that carries its own history. The server's revision cannot tell which of two copies is newer,
 * because a server restored from a backup gives the same revisions out again.
 */
export interface Versioned<Value> {
  value: Value;
  /** Each editor's last save that this copy has taken in. */
  seen: Record<string, number>;
  /** The save that last changed each part. */
  edits: Record<string, Edit>;
}

const isSame = (one: unknown, other: unknown) => canonicalize(one) === canonicalize(other);

const hasSeen = ({ seen }: Versioned<unknown>, edit?: Edit) => !edit || (seen[edit[0]] ?? 0) >= edit[1];

/** Whether `copy` has taken in every save that `other` has. */
export const includes = (copy: Versioned<unknown>, other: Versioned<unknown>): boolean =>
  Object.entries(other.seen).every((edit) => hasSeen(copy, edit));

export function edited<Value>(
  shape: Shape<Value>,
  before: Versioned<Value> | undefined,
  value: Value,
  edit: Edit,
): Versioned<Value> {
  const oldParts = before ? shape.split(before.value) : {};
  const edits = Object.entries(shape.split(value)).map(([key, part]) => [
    key,
    (isSame(part, oldParts[key]) && before?.edits[key]) || edit,
  ]);
  return { value, seen: { ...before?.seen, [edit[0]]: edit[1] }, edits: Object.fromEntries(edits) };
}

/** Takes each part from the copy that changed it last. Where both did, `preferred` wins and the part is named. */
export function merged<Value>(
  shape: Shape<Value>,
  preferred: Versioned<Value>,
  other: Versioned<Value>,
): { copy: Versioned<Value>; clashes: string[] } {
  if (includes(preferred, other)) return { copy: preferred, clashes: [] };
  if (includes(other, preferred)) return { copy: other, clashes: [] };

  const [preferredParts, otherParts] = [shape.split(preferred.value), shape.split(other.value)];
  const parts: Parts = {};
  const edits: Record<string, Edit> = {};
  const clashes: (string | undefined)[] = [];

  for (const key of distinct([...Object.keys(preferredParts), ...Object.keys(otherParts)])) {
    const [ours, theirs] = [preferredParts[key], otherParts[key]];
    const isOursNew = !hasSeen(other, preferred.edits[key]);
    const isTheirsNew = !hasSeen(preferred, other.edits[key]);
    // One copy lacks a part that it has seen, so it was deleted there. A change since outlives that.
    if ((ours === undefined || theirs === undefined) && !isOursNew && !isTheirsNew) continue;

    const takesTheirs = isTheirsNew && !isOursNew;
    parts[key] = takesTheirs ? theirs : ours;
    edits[key] = (takesTheirs ? other : preferred).edits[key] as Edit;
    if (isOursNew && isTheirsNew && !isSame(ours, theirs)) clashes.push(shape.describe(key, ours, theirs));
  }

  const seen = { ...preferred.seen };
  for (const [editor, count] of Object.entries(other.seen)) seen[editor] = Math.max(count, seen[editor] ?? 0);
  return {
    copy: { value: shape.join(parts), seen, edits },
    clashes: clashes.filter((name) => name !== undefined),
  };
}
