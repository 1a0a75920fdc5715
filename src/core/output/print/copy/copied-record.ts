import { copyScope, type Added } from './scope';
import { suggesting, type Typed } from './suggest';
import { distinct } from '../../../lists';
import { revisionsOf } from '../../../model/corrected';
import type { EntryDocument, EntryLocation, EntryRecord, Person } from '../../../model/entry';
import type { Owners } from '../../../model/fields/keys';
import type { Addition, Scope } from '../../../model/fields/shape';
import { describe, heldBy, valuesIn, type Value } from '../../../model/fields/values';
import { phrases } from '../../../model/lines';
import { actsOf, peopleOf, type Act } from '../../../model/parts';
import type { JournalEntry } from '../../../model/source';
import { plainWords } from '../../../rules/typing/plain-words';

/** Without its reason, a line still says that it was late or declined. */
const REASONS: Addition[] = ['lateReason', 'declinedReason'];
const NO_REASON = 'The reason is left out of this copy.';
const NOWHERE: EntryLocation = { status: 'unavailable' };

/** Nothing for a value that cannot mention anyone. */
function typedAs({ field, type, usual }: Value, text: string): Typed | undefined {
  if (usual ? usual.includes(text) : type !== 'line' && type !== 'note') return undefined;
  const { copy, scope } = describe(field);
  return copy === 'held' && scope !== 'signer' ? 'subject' : 'prose';
}

/**
 * Makes, of any version of an entry, a record that holds only what the copy may show. It takes only what is
 * named, so that nothing reaches a copy by default. Other people and lines stay as blanks, to keep the numbers.
 */
export function copying(entry: JournalEntry, lines: number[], additions: Added[]) {
  const versions = [entry.record, ...revisionsOf(entry).map(({ after }) => after)];
  const current = versions.at(-1) ?? entry.record;
  const { acts, people, guarded, has } = copyScope(current, lines, additions);
  const shownIds = new Set([...people, ...acts.map(({ document }) => document)].map(({ id }) => id));
  const isShown = (id: string) => shownIds.has(id);

  // A name or an address is as private in its misspelled form.
  const everyone = distinct(versions.flatMap(peopleOf));
  const homes = everyone.filter(({ id }) => guarded.some((person) => person.id === id));
  const streets = phrases(...homes.map(({ street }) => street && plainWords(street)));
  const isGuarded = (id?: string) =>
    everyone.some(
      (one) => one.id === id && (homes.includes(one) || streets.includes(plainWords(one.street ?? ''))),
    );
  const suggest = suggesting(
    everyone.filter(({ id }) => !isShown(id)),
    everyone.filter(({ id }) => isShown(id)),
    homes.flatMap(({ street, city, postal }) => phrases(street, city, postal)),
  );

  /** A value that was first written under the wrong person belongs to whoever holds it now. */
  function isAnothers(value: Value, held: string) {
    const holders = peopleOf(current).filter((person) => heldBy(person, value) === held);
    const isText = !value.choices && value.type !== 'date';
    return isText && holders.length > 0 && !holders.some(({ id }) => isShown(id));
  }

  function fieldsCopy<In extends Scope>(scope: In, owner: Owners[In]) {
    const { id, customValues = {} } = owner as Partial<Person>;
    const values = valuesIn(scope).flatMap((value) => {
      const { copy } = describe(value.field);
      const held = heldBy(owner, value);
      if (copy === 'never') return [];
      if (copy !== 'held' && !has(copy))
        return held && REASONS.includes(copy) ? [[value.key, NO_REASON]] : [];
      if (value.field === 'address' && isGuarded(id)) return [];
      if (typeof held !== 'string') return [[value.key, held]];
      const typed = scope === 'signer' && isAnothers(value, held) ? 'elsewhere' : typedAs(value, held);
      return [[value.key, typed ? suggest(held, typed) : held]];
    });
    const own = Object.entries(has('ownFields') ? customValues : {}).map(([key, text]) => [
      key,
      suggest(text, 'prose'),
    ]);
    return { ...(Object.fromEntries(values) as Partial<Owners[In]>), customValues: Object.fromEntries(own) };
  }

  const located = <Where extends { location: EntryLocation }>(where?: Where) =>
    where && { ...where, location: has('location') ? where.location : NOWHERE };

  function personCopy(person: Person): Person {
    const { id, role, forIds, signedAt, idMethod, source, signature, signedByMark, signedOnPaper } = person;
    const part = {
      id,
      role,
      forIds: forIds?.filter(isShown),
      signedAt,
      signedWhere: located(person.signedWhere),
    };
    const blank: Person = {
      ...part,
      lastName: 'another person',
      idMethod: 'none',
      source: 'manual',
      customValues: {},
    };
    if (!isShown(id)) return blank;
    return {
      ...blank,
      ...fieldsCopy('signer', person),
      ...{ idMethod, source, signedByMark, signedOnPaper },
      signature: signedOnPaper && !has('paperLine') ? undefined : signature,
    };
  }

  function documentCopy(document: EntryDocument, allActs: Act[]): EntryDocument {
    const { id, title, actType, kind, oral } = document;
    const blankActs = document.acts.map(({ signerId }) => ({ signerId }));
    if (!isShown(id)) return { id, title: '', actType: 'other', kind: 'other', acts: blankActs };
    return {
      ...fieldsCopy('document', document),
      ...{ id, actType, kind, oral },
      title: suggest(title, 'title'),
      acts: allActs
        .filter((act) => act.document === document)
        .map((act) => ({
          ...(lines.includes(act.line) && fieldsCopy('act', act)),
          signerId: act.signerId,
        })),
    };
  }

  function copyOf(record: EntryRecord): EntryRecord {
    const { format, kind, id, draftId, notaryId, nonce, deviceSeq, commission, template, actType } = record;
    const { submittedAt, localDate, utcOffsetMinutes, timeZone } = record;
    const allActs = actsOf(record);
    return {
      ...fieldsCopy('entry', record),
      ...{ format, kind, id, draftId, notaryId, nonce, deviceSeq, commission, template, actType },
      ...{ submittedAt, localDate, utcOffsetMinutes, timeZone },
      performed: located(record.performed),
      location: has('location') ? record.location : NOWHERE,
      amounts: { feeCents: record.amounts.feeCents },
      signers: record.signers.map(personCopy),
      witnesses: record.witnesses.map(personCopy),
      documents: record.documents.map((document) => documentCopy(document, allActs)),
    };
  }

  return { copyOf, has, isShown, suggest };
}
