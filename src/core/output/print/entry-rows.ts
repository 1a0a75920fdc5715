import { lineRows } from './line-rows';
import type { EntryRows } from './paginate';
import { cell, COLUMNS, quiet, strong, type Cell, type Picture, type Row } from './table';
import { distinct } from '../../lists';
import { changeInWords, changesBy } from '../../model/changes';
import { revisionsOf, type Revision } from '../../model/corrected';
import { formatMoment } from '../../model/display';
import type { CorrectionRecord, EntryRecord, ImageRef, Person } from '../../model/entry';
import {
  amountFacts,
  entryFacts,
  formatLocation,
  labeled,
  withOriginals,
  type Fact,
} from '../../model/facts';
import { phrases } from '../../model/lines';
import { formatOccasion, occasionOf, recordedOn } from '../../model/occasion';
import { currentStanding, fullName, peopleOf } from '../../model/parts';
import type { JournalEntry, Kept } from '../../model/source';
import { isUnread, unreadSentence, type AnyEntry } from '../../model/unread';

export function marksOf(entry: JournalEntry): string[] {
  const { record, syncState, formerSeqs, corrections, unreadCorrection } = entry;
  return phrases(
    syncState !== 'synced' && 'Number pending',
    formerSeqs.length > 0 && `Formerly ${formerSeqs.join(', ')}`,
    record.lateReason && 'Late entry',
    record.declinedReason && 'Declined',
    corrections.length > 0 && (currentStanding(entry).voided ? 'VOID' : 'Corrected'),
    unreadCorrection && 'Lacks a correction',
  );
}

const remarkRow = (seq: number, heading: string, content: Cell): Row => ({
  kind: 'remark',
  cells: [cell(quiet(String(seq))), cell(strong(heading)), { ...content, span: COLUMNS.length - 2 }],
});

/** A row for each heading that has a text. */
export const remarkRows = (seq: number, texts: Record<string, string | undefined>): Row[] =>
  Object.entries(texts).flatMap(([heading, text]) => (text ? remarkRow(seq, heading, cell(text)) : []));

export const reasonRows = (seq: number, { lateReason, declinedReason }: EntryRecord): Row[] =>
  remarkRows(seq, { 'Why it is late': lateReason, 'Reason for declining': declinedReason });

export function correctionRow(seq: number, revision: Kept<CorrectionRecord> & Revision): Row {
  const { record, syncState } = revision;
  const heading = phrases(
    formatMoment(record.createdAt, record.utcOffsetMinutes, record.timeZone),
    record.void !== undefined && (record.void ? 'Entry marked void' : 'Void mark lifted'),
    syncState !== 'synced' && 'Not synced yet',
  );
  const changes = changesBy(seq, record, revision).map(changeInWords);
  return remarkRow(seq, 'Correction', cell(...[heading.join(' · '), ...changes].map(strong), record.text));
}

/** Large enough to be read. */
export function photoRows(seq: number, people: Person[]): Row[] {
  return people.flatMap((person) => {
    const row = (heading: string, kind: Picture['kind'], image?: ImageRef) =>
      image ? [remarkRow(seq, heading, { ...cell(fullName(person)), picture: { kind, image } })] : [];
    return [
      ...row('Paper line', 'paperLine', person.signedOnPaper && person.signature),
      ...row('ID photo', 'idPhoto', person.idPhoto),
    ];
  });
}

/** Where these signers signed, by name if that was not all in one spot. */
export function gpsInWords(record: EntryRecord, signers: Person[]): string {
  const fixes = signers.map((signer) => formatLocation(occasionOf(record, signer).location));
  if (distinct(fixes).length === 1) return distinct(fixes).join();
  return signers.map((signer, at) => `${fixes[at]} for ${fullName(signer)}`).join('; ');
}

const IN_OTHER_ROWS = ['place', 'notes', 'lateReason'];

export const detailsOf = (record: EntryRecord): Fact[] =>
  entryFacts(record).filter(({ key }) => !IN_OTHER_ROWS.includes(key));

function detailsRow({ seq, record: original, hash, receivedAt }: JournalEntry, record: EntryRecord): Row {
  const factsOf = (version: EntryRecord) => [...amountFacts(version.amounts), ...detailsOf(version)];
  const facts = record === original ? factsOf(record) : withOriginals(factsOf(record), factsOf(original));
  const [signedAt, recordedAt] = [gpsInWords(record, record.signers), formatLocation(record.location)];
  const details = phrases(
    ...facts.map(labeled),
    record.appointmentAt && `Appointment: ${formatOccasion(occasionOf(record), record.appointmentAt)}`,
    `GPS: ${signedAt}`,
    recordedAt !== signedAt && `GPS when recorded: ${recordedAt}`,
  );
  const received = receivedAt
    ? `Received by Sealbook ${formatOccasion(recordedOn(record), receivedAt)}`
    : 'Not synced yet';
  return remarkRow(seq, 'Details', cell(details.join(' · '), quiet(`${received} · Hash ${hash}`)));
}

function* rowsOf(entry: JournalEntry): Generator<Row> {
  const { seq, record: original, unreadCorrection } = entry;
  const revisions = revisionsOf(entry);
  const record = revisions.at(-1)?.after ?? original;
  yield* lineRows({ seq, marks: marksOf(entry), record, original });
  yield* [
    ...reasonRows(seq, record),
    detailsRow(entry, record),
    ...remarkRows(seq, { Notes: record.notes }),
    ...photoRows(seq, peopleOf(record)),
    ...revisions.map((revision) => correctionRow(seq, revision)),
    ...remarkRows(seq, { Correction: unreadCorrection && unreadSentence(unreadCorrection, 'correction') }),
  ];
}

/** Everything in an entry: a line for each act and for everyone else who took part, then its remarks. */
export const entryRows = (entry: AnyEntry): EntryRows =>
  isUnread(entry)
    ? { rows: remarkRows(entry.seq, { 'Not shown': unreadSentence(entry.unread, 'entry') }) }
    : { commission: entry.record.commission, rows: rowsOf(entry) };
