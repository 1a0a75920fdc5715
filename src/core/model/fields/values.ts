import { groupBy, keysOf } from '../../lists';
import { formatDate, formatMoney } from '../display';
import type { FieldKey, ValueKey } from './keys';
import type { Field, Part, Scope, ValueType } from './shape';
import { FIELDS } from './table';

/** One value of a built-in field. */
export interface Value extends Part {
  key: ValueKey;
  type: ValueType;
  field: FieldKey;
}

export const describe = (key: FieldKey): Field => FIELDS[key];

export const isField = (key: string): key is FieldKey => Object.hasOwn(FIELDS, key);

const VALUES = keysOf(FIELDS).flatMap((field) => {
  const { type = 'line', parts = { [field]: describe(field) } } = describe(field);
  return Object.entries(parts).map(([key, part]): Value => ({ type, ...part, key: key as ValueKey, field }));
});
const BY_FIELD = groupBy(VALUES, ({ field }) => field);
const BY_SCOPE = groupBy(VALUES, ({ field }) => describe(field).scope);
const KEYS_BY_SCOPE = groupBy(keysOf(FIELDS), (key) => describe(key).scope);

export const fieldKeysIn = (scope: Scope): FieldKey[] => KEYS_BY_SCOPE.get(scope) ?? [];
export const valuesOf = (field: FieldKey): Value[] => BY_FIELD.get(field) ?? [];
export const valuesIn = (scope: Scope): Value[] => BY_SCOPE.get(scope) ?? [];

/** What a person, act, document or entry holds for that value. */
export const heldBy = (owner: object, { key }: { key: string }): unknown =>
  (owner as Record<string, unknown>)[key];

export function formatValue(
  { type, choices }: Pick<Value, 'type' | 'choices'>,
  held: unknown,
): string | undefined {
  if (typeof held === 'boolean') return held ? 'Yes' : 'No';
  if (typeof held === 'number') return type === 'money' ? formatMoney(held) : String(held);
  if (typeof held !== 'string') return undefined;
  return type === 'date' ? formatDate(held) : (choices?.[held] ?? held);
}

/** A field in words, the same on screen and on paper. */
export function formatField(key: FieldKey, owner: object): string | undefined {
  const { show } = describe(key);
  if (show) return show(owner as never);
  const texts = valuesOf(key).flatMap((value) => formatValue(value, heldBy(owner, value)) ?? []);
  return texts.join(', ') || undefined;
}
