import type { Addition } from './copy-additions';
import { correctionRow, marksOf, remarkRow } from './entry-rows';
import { labeled, lineRows, type LineContext } from './line-rows';
import type { EntryRows } from './paginate';
import { cell } from './table';
import { withholding } from './withhold';
import type { EntryDocument, Person } from '../../model/entry';
import { entryFacts, formatLocation } from '../../model/facts';
import { actsOf, peopleOf } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { COMMON_TITLES } from '../../rules/packages/common-titles';

export interface CopyChoice {
  /** Line 41.2 is 2. */
  lines: number[];
  additions: Addition[];
}

/**
 * The chosen lines of an entry, for someone who may see nothing else. Every value is named here, so a field
 * that records gain later stays out of copies until it is added.
 */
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

  const personCopy = (person: Person): Person => ({
    id: person.id,
    firstName: person.firstName,
    middleName: person.middleName,
    lastName: person.lastName,
    street: person.street,
    city: person.city,
    region: person.region,
    postal: person.postal,
    idMethod: person.idMethod,
    source: person.source,
    idType: person.idType,
    idIssuer: person.idIssuer,
    idIssued: person.idIssued,
    idExpires: person.idExpires,
    signature: person.signature,
    signedAt: person.signedAt,
    signedByMark: person.signedByMark,
    idNumber: added('idNumber', person.idNumber),
    dob: added('dob', person.dob),
    phone: added('contact', person.phone),
    email: added('contact', person.email),
    thumbprint: added('thumbprint', person.thumbprint),
    noThumbprintReason: typed('thumbprint', person.noThumbprintReason),
    customValues: Object.fromEntries(
      Object.entries(added('ownFields', person.customValues) ?? {}).map(([key, value]) => [
        key,
        withhold(value),
      ]),
    ),
  });

  // A signer named Grant is not mentioned by a Grant Deed.
  const documentCopy = ({ title, actType, kind, docDate, pages, actFeeCents }: EntryDocument) => ({
    title: Object.hasOwn(COMMON_TITLES, title) ? title : withhold(title),
    actType,
    kind,
    docDate,
    pages,
    actFeeCents,
  });

  const context: LineContext = {
    submittedAt: record.submittedAt,
    localDate: record.localDate,
    utcOffsetMinutes: record.utcOffsetMinutes,
    place: typed('place', record.place),
    actType: record.actType,
    actTypeOther: record.actTypeOther && withhold(record.actTypeOther),
    template: record.template,
    marks: marksOf(entry),
    entryFeeCents: record.amounts.feeCents,
    actCount: allActs.length,
  };
  const rows = lineRows(context, [
    ...acts.map(({ line, signer, document }) => ({
      number: `${seq}.${line}`,
      person: personCopy(signer),
      subject: documentCopy(document),
    })),
    ...witnesses.map((person) => ({
      number: String(seq),
      person: personCopy(person),
      subject: 'witness' as const,
    })),
  ]);

  const ownFields = entryFacts(record).filter(({ key }) => key in record.customValues);
  const remarks = {
    'Reason for declining': typed('declinedReason', record.declinedReason),
    GPS: added('location', formatLocation(record.location)),
    Details: typed('ownFields', ownFields.map(labeled).join(' · ')),
    Notes: typed('notes', record.notes),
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
