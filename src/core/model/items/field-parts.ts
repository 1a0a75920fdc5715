import { fromMembers, isObject, membersOf } from './values';
import type { Parts, Shape } from './versioned';
import { distinct, groupBy } from '../../lists';

/** A field's value, a list's order, or `{}` for an object. A list's elements and an object's fields follow. */
type Part = string | number | boolean | null | { whole?: unknown; order?: string[] };

// Keys are JSON pointers, such as `/people/<id>/typed/lastName`.
const ROOT = '';
const keyOf = (holder: string, name: string) =>
  `${holder}/${name.replace(/[~/]/g, (sign) => (sign === '~' ? '~0' : '~1'))}`;
const nameOf = (key: string) =>
  key
    .slice(key.lastIndexOf('/') + 1)
    .replaceAll('~1', '/')
    .replaceAll('~0', '~');
const holderOf = (key: string) => (key === ROOT ? undefined : key.slice(0, key.lastIndexOf('/')));

function split(value: unknown, key = ROOT, parts: Parts = {}): Parts {
  const members = membersOf(value);
  if (members) parts[key] = Array.isArray(value) ? { order: [...members.keys()] } : {};
  else parts[key] = isObject(value) ? { whole: value } : value;
  members?.forEach((member, name) => split(member, keyOf(key, name), parts));
  return parts;
}

function join(parts: Parts): unknown {
  const heldBy = groupBy(Object.keys(parts), holderOf);
  function valueAt(key: string): unknown {
    const part = parts[key] as Part | undefined;
    if (typeof part !== 'object' || part === null) return part;
    if (part.whole) return part.whole;
    const names = distinct([...(part.order ?? []), ...(heldBy.get(key) ?? []).map(nameOf)]);
    return fromMembers(
      !!part.order,
      names.map((name) => [name, valueAt(keyOf(key, name))]),
    );
  }
  return valueAt(ROOT) ?? null;
}

const isOrder = (part: unknown) => isObject(part) && 'order' in part;

/** Any value, field by field. */
export const BY_FIELDS: Shape = {
  split: (value) => split(value),
  join,
  holderOf,
  describe(_key, kept, lost) {
    // Each phone added to the same list, which then holds both additions.
    if (isOrder(kept) && isOrder(lost)) return undefined;
    return typeof lost === 'string' ? `what read “${lost}” here` : 'the same detail';
  },
};
