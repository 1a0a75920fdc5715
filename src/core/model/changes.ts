import { groupBy, keysOf } from '../lists';
import { CORRECTABLE, type Revision } from './corrected';
import type { CorrectionContent, EntryRecord, FieldChange, Person } from './entry';
import { AMOUNT_LABELS, formatAmount } from './facts';
import type { Scope } from './fields/shape';
import { formatValue, heldBy } from './fields/values';
import { actsOf, fullName, peopleOf, type Act } from './parts';

/** One value that a correction changed, in words. */
export interface Change {
  label: string;
  /** The person, document or line that it belongs to. */
  of?: string;
  from?: string;
  to?: string;
}

interface Owner {
  scope: Scope;
  values: object;
  name?: string;
}

function ownerOf(record: EntryRecord, acts: Act[], { ownerId, line }: FieldChange): Owner | undefined {
  if (line) return { scope: 'act', values: acts[line - 1] ?? {} };
  if (!ownerId) return { scope: 'entry', values: record };
  const person = peopleOf(record).find(({ id }) => id === ownerId);
  if (person) return { scope: 'signer', values: person, name: fullName(person) };
  const document = record.documents.find(({ id }) => id === ownerId);
  return document && { scope: 'document', values: document, name: document.title };
}

function readerOf(record: EntryRecord) {
  const acts = actsOf(record);
  return (change: FieldChange) => {
    const owner = ownerOf(record, acts, change);
    if (!owner) return {};
    const { scope, values, name } = owner;
    const value = CORRECTABLE[scope].find(({ key }) => key === change.key);
    if (value) return { label: value.label, name, text: formatValue(value, heldBy(values, value)) };
    const own = Object.entries((values as Partial<Person>).customValues ?? {});
    const label = record.template.find(({ key }) => key === change.key)?.label;
    return { label, name, text: own.find(([key]) => key === change.key)?.[1] };
  };
}

const LINES_NAMED = 4;

function linesInWords(seq: number, lines: number[]): string {
  if (lines.length > LINES_NAMED) return `${lines.length} lines`;
  return `${lines.length > 1 ? 'lines' : 'line'} ${lines.map((line) => `${seq}.${line}`).join(', ')}`;
}

function fieldChanges(seq: number, fields: FieldChange[], { before, after }: Revision): Change[] {
  const [readBefore, readAfter] = [readerOf(before), readerOf(after)];
  const changes = fields.flatMap((field) => {
    const [{ text: from }, { text: to, label, name }] = [readBefore(field), readAfter(field)];
    return label && from !== to ? { ...field, label, of: name === to ? undefined : name, from, to } : [];
  });
  // The same change to many lines is said once.
  const alike = groupBy(changes, ({ ownerId, line, key, from, to }) =>
    JSON.stringify([ownerId, !line, key, from, to]),
  );
  return [...alike.values()].flatMap((group) => {
    const lines = group.flatMap(({ line }) => line ?? []);
    return group
      .slice(0, 1)
      .map(({ label, of, from, to }) => ({ label, from, to, of: lines[0] ? linesInWords(seq, lines) : of }));
  });
}

/** What a correction of entry `seq` changed. A value that neither version holds, as in a copy, is not named. */
export function changesBy(
  seq: number,
  { fields = [], amounts = {} }: Partial<CorrectionContent>,
  revision: Revision,
): Change[] {
  const { before, after } = revision;
  const ofAmounts = keysOf(AMOUNT_LABELS).flatMap((key) => {
    const [from, to] = [before, after].map(({ amounts: { [key]: amount } }) =>
      amount === undefined ? undefined : formatAmount(key, amount),
    );
    const ofMany = key === 'feeCents' && actsOf(after).length > 1;
    const label = AMOUNT_LABELS[key] + (ofMany ? ' for the whole entry' : '');
    return amounts[key] === undefined || !to ? [] : { label, from, to };
  });
  return [...fieldChanges(seq, fields, revision), ...ofAmounts];
}

/** "Last name (Ann Smith) changed to Smith, from Smyth" */
export function changeInWords({ label, of, from, to }: Change): string {
  const subject = of ? `${label} (${of})` : label;
  return to ? `${subject} changed to ${to}, from ${from ?? 'none'}` : `${subject} removed: it said ${from}`;
}
