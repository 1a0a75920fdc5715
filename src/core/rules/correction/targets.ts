import { CORRECTABLE, toChangeText, type Correctable } from '../../model/corrected';
import type { EntryRecord, FieldChange, Person } from '../../model/entry';
import type { Scope, Situation } from '../../model/fields/shape';
import { describe, formatValue, heldBy, isField } from '../../model/fields/values';
import { actsOf, fullName, peopleOf, roleOf } from '../../model/parts';
import { documentSituation, type Input } from '../draft/fields';
import { fieldRule } from '../states/field-rules';

/** One value of an entry that the notary can pick as wrong. */
export interface Target extends Omit<FieldChange, 'value'> {
  /** The person, document or line that it belongs to. */
  of?: string;
  input: Input;
  /** What the entry says, as a correction would write it and as it is shown. */
  held?: string;
  shown?: string;
  /** The state does not allow it. The entry holds it all the same, so it can only be emptied. */
  barred: boolean;
}

export const isSameTarget = (one: Target, other: Target): boolean =>
  one.key === other.key && one.ownerId === other.ownerId && one.line === other.line;

/** Without these, a line would name nothing, or would lose its mark. */
const NEVER_EMPTY = ['lastName', 'title', 'actType', 'actTypeOther', 'mode', 'lateReason', 'declinedReason'];

interface Owner extends Pick<Target, 'ownerId' | 'line' | 'of'> {
  scope: Scope;
  values: object;
  situation?: Situation;
  /** Where the table does not say whether a value applies. */
  applies?: Record<string, boolean>;
  /** Those of its scope, whose values tell which of the notary's own fields are theirs. */
  peers?: Partial<Pick<Person, 'customValues'>>[];
}

function isAsked({ field }: Correctable, situation: Situation = {}): boolean {
  if (!isField(field)) return false;
  const { starts, asked, when } = describe(field);
  return !!(starts ?? asked) && (when?.(situation) ?? true);
}

function targetsIn({ template, commission }: EntryRecord, owner: Owner): Target[] {
  const { scope, values, situation, applies, peers = [], ...place } = owner;
  const builtIn = CORRECTABLE[scope].flatMap((value): Target | [] => {
    const { key, field, notInPart } = value;
    const held = heldBy(values, value) as string | number | boolean | undefined;
    const recorded = template.find((each) => each.key === field);
    const rule = fieldRule(commission.state, field);
    const barred =
      rule.barred || (rule.partial && (!!notInPart || (key === 'idNumber' && !recorded?.partial)));
    const leftOut = barred || (recorded ? recorded.partial && notInPart : rule.unconfirmed);
    if (held === undefined && (leftOut || !(applies?.[key] ?? isAsked(value, situation)))) return [];
    const input = { ...value, partial: recorded?.partial, required: NEVER_EMPTY.includes(key) };
    return { ...place, key, input, held: toChangeText(held), shown: formatValue(value, held), barred };
  });
  const own = template
    .filter(({ key }) => peers.some(({ customValues = {} }) => Object.hasOwn(customValues, key)))
    .map(({ key, label }): Target => {
      const held = (values as Partial<Person>).customValues?.[key];
      const input: Input = { key, label, field: key, type: 'line', required: false, own: true };
      return { ...place, key, input, held, shown: held, barred: false };
    });
  return [...builtIn, ...own];
}

/**
 * What can be corrected of a person, of a document and then each of its lines, or without `ownerId` of the entry
 * itself: what it holds, and what the editor could have asked for.
 */
export function targetsOf(seq: number, record: EntryRecord, ownerId?: string): Target[][] {
  const { mode, documents, signers, lateReason, declinedReason } = record;
  const people = peopleOf(record);
  const person = people.find(({ id }) => id === ownerId);
  const document = documents.find(({ id }) => id === ownerId);
  const owners: Owner[] = [];
  if (person) {
    const role = roleOf(person, record);
    const situation = { ...person, mode, role, apart: role === 'signer' && signers.length > 1 };
    const applies = person.thumbprint && { noThumbprintReason: false };
    owners.push({
      scope: 'signer',
      values: person,
      ownerId,
      of: fullName(person),
      situation,
      applies,
      peers: people,
    });
  } else if (document) {
    const situation = documentSituation({ ...document, typed: { title: document.title } });
    owners.push({
      scope: 'document',
      values: document,
      ownerId,
      of: document.title,
      situation,
      peers: documents,
    });
    for (const act of actsOf(record).filter((each) => each.document === document)) {
      const of = `Line ${seq}.${act.line}, ${fullName(act.signer)}`;
      const applies = { feeCents: !(declinedReason ?? act.declinedReason) };
      owners.push({ scope: 'act', values: act, line: act.line, of, applies });
    }
  } else {
    const situation = {
      mode,
      late: !!lateReason,
      otherAct: documents.some(({ actType }) => actType === 'other'),
    };
    owners.push({ scope: 'entry', values: record, situation, peers: [record] });
  }
  return owners.map((owner) => targetsIn(record, owner));
}
