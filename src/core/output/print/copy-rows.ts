import type { Addition } from './copy-additions';
import { correctionRow, marksOf, remarkRow } from './entry-rows';
import { labeled, lineRows, type LineContext } from './line-rows';
import type { EntryRows } from './paginate';
import { cell } from './table';
import { withholding } from './withhold';
import type { EntryDocument, Person } from '../../model/entry';
import { entryFacts, formatLocation } from '../../model/facts';
import type { Owners } from '../../model/fields/keys';
import type { Scope } from '../../model/fields/shape';
import { describe, heldBy, valuesIn } from '../../model/fields/values';
import { actsOf, peopleOf } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { COMMON_TITLES } from '../../rules/packages/common-titles';

export interface CopyChoice {
  /** Line 41.2 is 2. */
  lines: number[];
  additions: Addition[];
}

/** The chosen lines of an entry, for someone who may see nothing else. The table of fields says what they hold. */
export function copyRows(entry: JournalEntry, { lines, additions }: CopyChoice): EntryRows {
  const { seq, record } = entry;
  const added = <Value>(addition: Addition, value: Value) =>
    additions.includes(addition) ? value : undefined;
  const allActs = actsOf(record);
  const acts = allActs.filter(({ line }) => lines.includes(line));
  const witnesses = added('witnesses', record.witnesses) ?? [];
  const shown = [...new Set(acts.map(({ signer }) => signer)), ...witnesses];
  const withhold = withholding(
    peopleOf(record).filter((person) => !shown.includes(person)),
    shown,
  );
  const typed = (addition: Addition, text?: string) => added(addition, text && withhold(text));

  /** Takes only what is named, so that nothing reaches a copy by default. */
  function fieldsCopy<In extends Scope>(scope: In, owner: Owners[In]): Partial<Owners[In]> {
    const { customValues = {}, protectedAddress } = owner as Partial<Person>;
    const values = valuesIn(scope).flatMap((value) => {
      const { copy } = describe(value.field);
      const held = heldBy(owner, value);
      if (copy === 'never' || (copy !== 'held' && !additions.includes(copy))) return [];
      if (protectedAddress && value.field === 'address') return [];
      const isFreeText = typeof held === 'string' && (value.type === 'line' || value.type === 'note');
      return [[value.key, isFreeText ? withhold(held) : held]];
    });
    const own = Object.entries(added('ownFields', customValues) ?? {}).map(([key, text]) => [
      key,
      withhold(text),
    ]);
    return { ...Object.fromEntries(values), customValues: Object.fromEntries(own) };
  }

  const personCopy = (person: Person): Person => ({
    ...(fieldsCopy('signer', person) as Person),
    id: person.id,
    role: person.role,
    idMethod: person.idMethod,
    source: person.source,
    signature: person.signature,
    signedAt: person.signedAt,
    signedByMark: person.signedByMark,
    signedOnPaper: person.signedOnPaper,
  });

  const documentCopy = (document: EntryDocument) => ({
    ...fieldsCopy('document', document),
    // A signer named Grant is not mentioned by a Grant Deed.
    title: Object.hasOwn(COMMON_TITLES, document.title) ? document.title : withhold(document.title),
    actType: document.actType,
    kind: document.kind,
    oral: document.oral,
  });
  const { place, notes, declinedReason, actTypeOther, ...details } = fieldsCopy('entry', record);

  const context: LineContext = {
    submittedAt: record.submittedAt,
    localDate: record.localDate,
    utcOffsetMinutes: record.utcOffsetMinutes,
    place,
    actType: record.actType,
    actTypeOther,
    template: record.template,
    marks: marksOf(entry),
    entryFeeCents: record.amounts.feeCents,
    actCount: allActs.length,
  };
  const rows = lineRows(context, [
    ...acts.map((act) => ({
      number: `${seq}.${act.line}`,
      person: personCopy(act.signer),
      subject: documentCopy(act.document),
      act: { ...fieldsCopy('act', act), signerId: act.signerId },
    })),
    ...witnesses.map((person) => ({
      number: String(seq),
      person: personCopy(person),
      subject: 'witness' as const,
    })),
  ]);

  const remarks = {
    'Reason for declining': declinedReason,
    GPS: added('location', formatLocation(record.location)),
    Details: entryFacts({ ...details, template: record.template })
      .map(labeled)
      .join(' · '),
    Notes: notes,
  };
  for (const [heading, text] of Object.entries(remarks))
    if (text) rows.push(remarkRow(seq, heading, cell(text)));

  // A copy that hid a void mark or an amended fee would not be a true one.
  for (const { record: correction, syncState } of entry.corrections) {
    const printed = {
      createdAt: correction.createdAt,
      utcOffsetMinutes: correction.utcOffsetMinutes,
      amounts: { feeCents: correction.amounts?.feeCents },
      void: correction.void,
      text: typed('corrections', correction.text) ?? 'Its wording is left out of this copy.',
    };
    rows.push(correctionRow(seq, printed, syncState === 'synced'));
  }
  return { commission: record.commission, rows };
}
