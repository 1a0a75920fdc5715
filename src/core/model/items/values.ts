import canonicalize from 'canonicalize';

import type { ImageRef } from '../../formats/values';
import { distinct } from '../../lists';

// What can be done with an item's value without knowing its kind.

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

export const isImage = (value: unknown): value is ImageRef =>
  isObject(value) && typeof value.key === 'string' && typeof value.sha256 === 'string';

export const isSame = (one: unknown, other: unknown): boolean =>
  one === other || (isObject(one) && isObject(other) && canonicalize(one) === canonicalize(other));

export function imagesIn(value: unknown): ImageRef[] {
  if (isImage(value)) return [value];
  return isObject(value) ? Object.values(value).flatMap(imagesIn) : [];
}

export type Members = Map<string, unknown>;

/** An object's fields, or a list's elements by their `id` or `key`. Anything else only changes whole. */
export function membersOf(value: unknown): Members | undefined {
  if (!isObject(value) || isImage(value)) return undefined;
  if (!Array.isArray(value)) return new Map(Object.entries(value).filter(([, field]) => field !== undefined));

  const members: Members = new Map();
  for (const element of value) {
    const name = isObject(element) && (element.id ?? element.key);
    if (typeof name !== 'string' || members.has(name)) return undefined;
    members.set(name, element);
  }
  return members;
}

export function fromMembers(isList: boolean, members: [string, unknown][]): unknown {
  const present = members.filter(([, member]) => member !== undefined);
  return isList ? present.map(([, member]) => member) : Object.fromEntries(present);
}

/** Makes in `current` the changes that turned `before` into `after`, and leaves the rest of it alone. */
export function withChanges<Value>(current: unknown, before: unknown, after: Value): Value {
  const [now, old, edited] = [membersOf(current), membersOf(before), membersOf(after)];
  if (before === after || !now || !old || !edited) return isSame(before, after) ? (current as Value) : after;

  const isReordered = [...old.keys()].join() !== [...edited.keys()].join();
  const names = distinct([...(isReordered ? edited : now).keys(), ...now.keys(), ...edited.keys()]);
  return fromMembers(
    Array.isArray(after),
    names.map((name) => [name, withChanges(now.get(name), old.get(name), edited.get(name))]),
  ) as Value;
}
