import { isSame } from './values';
import type { Edit, Versioned } from '../../formats/item';
import { distinct } from '../../lists';

/** A value as the pieces that two devices can change without disturbing each other, by key. */
export type Parts = Record<string, unknown>;

export interface Shape<Value = unknown> {
  split(value: Value): Parts;
  join(parts: Parts): Value;
  /** The part that this one lies within. */
  holderOf?(key: string): string | undefined;
  /** What the notary calls one part. Undefined for a difference not worth a notice. */
  describe(key: string, kept: unknown, lost: unknown): string | undefined;
}

export const NEVER_SAVED: Versioned = { value: null, seen: {}, edits: {} };

const partsOf = (shape: Shape, value: unknown): Parts => (value === null ? {} : shape.split(value));

const hasSeen = ({ seen }: Versioned, edit?: Edit) => !edit || (seen[edit[0]] ?? 0) >= edit[1];

/** Whether `copy` has taken in every save that `other` has. */
export const includes = (copy: Versioned, other: Versioned): boolean =>
  Object.entries(other.seen).every((edit) => hasSeen(copy, edit));

export function edited(shape: Shape, before: Versioned, value: unknown, edit: Edit): Versioned {
  const oldParts = partsOf(shape, before.value);
  const edits: Versioned['edits'] = {};
  for (const [key, part] of Object.entries(partsOf(shape, value))) {
    const last = isSame(part, oldParts[key]) ? before.edits[key] : edit;
    if (last) edits[key] = last;
  }
  return { value, seen: { ...before.seen, [edit[0]]: edit[1] }, edits };
}

const withHolders = (shape: Shape, key?: string): string[] =>
  key === undefined ? [] : [key, ...withHolders(shape, shape.holderOf?.(key))];

/** Takes each part from the copy that changed it last. Where both did, `preferred` wins and the part is named. */
export function merged(
  shape: Shape,
  preferred: Versioned,
  other: Versioned,
): { copy: Versioned; clashes: string[] } {
  const [preferredParts, otherParts] = [partsOf(shape, preferred.value), partsOf(shape, other.value)];
  const keys = distinct([...Object.keys(preferredParts), ...Object.keys(otherParts)]);
  const isNewInPreferred = (key: string) => !hasSeen(other, preferred.edits[key]);
  const isNewInOther = (key: string) => !hasSeen(preferred, other.edits[key]);
  const isInOneOnly = (key: string) => preferredParts[key] === undefined || otherParts[key] === undefined;

  // A copy that lacks a part it has seen deleted it. A change since outlives that, with all that held it.
  const outliving = new Set(
    keys
      .filter((key) => isNewInPreferred(key) || isNewInOther(key))
      .flatMap((key) => withHolders(shape, key))
      .filter(isInOneOnly),
  );

  const parts: Parts = {};
  const edits: Versioned['edits'] = {};
  const clashes: (string | undefined)[] = [];
  for (const key of keys) {
    if (isInOneOnly(key) && !withHolders(shape, key).some((holder) => outliving.has(holder))) continue;

    const [first, second] = [preferredParts[key], otherParts[key]];
    const takesOther = first === undefined || (isNewInOther(key) && !isNewInPreferred(key));
    parts[key] = takesOther ? second : first;
    const last = (takesOther ? other : preferred).edits[key];
    if (last) edits[key] = last;
    if (isNewInPreferred(key) && isNewInOther(key) && !isSame(first, second)) {
      clashes.push(shape.describe(key, first, second));
    }
  }

  const seen = { ...preferred.seen };
  for (const [editor, count] of Object.entries(other.seen)) seen[editor] = Math.max(count, seen[editor] ?? 0);
  return {
    copy: { value: shape.join(parts), seen, edits },
    clashes: distinct(clashes.filter((name) => name !== undefined)),
  };
}
