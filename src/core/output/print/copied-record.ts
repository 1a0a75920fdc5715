import { withholding } from './withhold';
import { distinct } from '../../lists';
import { revisionsOf } from '../../model/corrected';
import type { EntryDocument, EntryLocation, EntryRecord, Person } from '../../model/entry';
import type { Owners } from '../../model/fields/keys';
import type { Addition, Scope } from '../../model/fields/shape';
import { describe, heldBy, valuesIn } from '../../model/fields/values';
import { othersFor, phrases } from '../../model/lines';
import { actsOf, peopleOf, type Act } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { COMMON_TITLES } from '../../rules/packages/common-titles';
import { plainWords } from '../../rules/typing/plain-words';

export interface CopyChoice {
  /** Line 41.2 is 2. */
  lines: number[];
  additions: Addition[];
}

/** These could give away a protected address, and no word can be taken out of them. */
const GIVE_AWAYS: Addition[] = ['location', 'paperLine'];
/** Without its reason, a line still says that it was late or declined. */
const REASONS: Addition[] = ['lateReason', 'declinedReason'];
const NO_REASON = 'The reason is left out of this copy.';
const NOWHERE: EntryLocation = { status: 'unavailable' };

/** Whom and what a copy of these lines is about. */
export function copyScope(record: EntryRecord, { lines, additions }: CopyChoice) {
  const acts = actsOf(record).filter(({ line }) => lines.includes(line));
  const signers = distinct(acts.map(({ signer }) => signer));
  const others = distinct(signers.flatMap((signer) => othersFor(signer, record)));
  const guarded = peopleOf(record).filter(({ protectedAddress }) => protectedAddress);
  const mayAdd = (addition: Addition) => guarded.length === 0 || !GIVE_AWAYS.includes(addition);
  const people = additions.includes('witnesses') ? [...signers, ...others] : signers;
  return { acts, signers, others, people, guarded, mayAdd };
}

/**
 * Makes, of any version of an entry, a record that holds only what the copy may show. It takes only what is
 * named, so that nothing reaches a copy by default. Other people and lines stay as blanks, to keep the numbers.
 */
export function copying(entry: JournalEntry, choice: CopyChoice) {
  const versions = [entry.record, ...revisionsOf(entry).map(({ after }) => after)];
  const { acts, people, guarded, mayAdd } = copyScope(versions.at(-1) ?? entry.record, choice);
  const has = (addition: Addition) => choice.additions.includes(addition) && mayAdd(addition);
  const isShown = (id: string) => people.some((person) => person.id === id);

  // A name or an address is as private in its misspelled form.
  const everyone = distinct(versions.flatMap(peopleOf));
  const homes = everyone.filter(({ id }) => guarded.some((person) => person.id === id));
  const streets = phrases(...homes.map(({ street }) => street && plainWords(street)));
  const isGuarded = (id?: string) =>
    everyone.some(
      (one) => one.id === id && (homes.includes(one) || streets.includes(plainWords(one.street ?? ''))),
    );
  const withhold = withholding(
    everyone.filter(({ id }) => !isShown(id)),
    everyone.filter(({ id }) => isShown(id)),
    homes.flatMap(({ street, city, postal }) => phrases(street, city, postal)),
  );

  function fieldsCopy<In extends Scope>(scope: In, owner: Owners[In]) {
    const { id, customValues = {} } = owner as Partial<Person>;
    const values = valuesIn(scope).flatMap((value) => {
      const { copy } = describe(value.field);
      const held = heldBy(owner, value);
      if (copy === 'never') return [];
      if (copy !== 'held' && !has(copy))
        return held && REASONS.includes(copy) ? [[value.key, NO_REASON]] : [];
      if (value.field === 'address' && isGuarded(id)) return [];
      const isFreeText = typeof held === 'string' && (value.type === 'line' || value.type === 'note');
      return [[value.key, isFreeText ? withhold(held) : held]];
    });
    const own = Object.entries(has('ownFields') ? customValues : {}).map(([key, text]) => [
      key,
      withhold(text),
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
    if (!acts.some((act) => act.document.id === id))
      return { id, title: '', actType: 'other', kind: 'other', acts: blankActs };
    return {
      ...fieldsCopy('document', document),
      ...{ id, actType, kind, oral },
      // A signer named Grant is not mentioned by a Grant Deed.
      title: Object.hasOwn(COMMON_TITLES, title) ? title : withhold(title),
      acts: allActs
        .filter((act) => act.document === document)
        .map((act) => ({
          ...(choice.lines.includes(act.line) && fieldsCopy('act', act)),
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

  return { copyOf, has, isShown, withhold };
}
