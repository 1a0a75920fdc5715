import { labeled, lineRows, type LineContext } from './line-rows';
import type { EntryRows } from './paginate';
import { cell, COLUMNS, quiet, strong, type Cell, type Row } from './table';
import { formatMoment } from '../../model/display';
import type { CorrectionRecord } from '../../model/entry';
import { amountFacts, entryFacts, formatLocation } from '../../model/facts';
import { actsOf, currentStanding, fullName, peopleOf } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { isUnread, unreadSentence, type AnyEntry } from '../../model/unread';

export function marksOf({
  record,
  syncState,
  formerSeqs,
  corrections,
  unreadCorrection,
}: JournalEntry): string[] {
  const { voided } = currentStanding({ record, corrections });
  return [
    syncState !== 'synced' && 'Number pending',
    formerSeqs.length > 0 && `Formerly ${formerSeqs.join(', ')}`,
    !!record.declinedReason && 'Declined',
    corrections.length > 0 && (voided ? 'VOID' : 'Corrected'),
    !!unreadCorrection && 'Lacks a correction',
  ].filter((mark) => mark !== false);
}

export const remarkRow = (seq: number, heading: string, content: Cell): Row => ({
  kind: 'remark',
  cells: [cell(quiet(String(seq))), cell(strong(heading)), { ...content, span: COLUMNS.length - 2 }],
});

type PrintedCorrection = Pick<
  CorrectionRecord,
  'createdAt' | 'utcOffsetMinutes' | 'text' | 'amounts' | 'void'
>;

export function correctionRow(seq: number, correction: PrintedCorrection, synced: boolean): Row {
  const effects = [
    formatMoment(correction.createdAt, correction.utcOffsetMinutes),
    ...amountFacts(correction.amounts ?? {}).map(({ label, value }) => `${label} changed to ${value}`),
    correction.void !== undefined && (correction.void ? 'Entry marked void' : 'Void mark lifted'),
    !synced && 'Not synced yet',
  ];
  return remarkRow(seq, 'Correction', cell(strong(effects.filter(Boolean).join(' · ')), correction.text));
}

function detailsRow({ seq, record, hash, receivedAt }: JournalEntry): Row {
  const moment = (at: string) => formatMoment(at, record.utcOffsetMinutes);
  const facts = entryFacts(record).filter(({ key }) => key !== 'place' && key !== 'notes');
  const details = [
    ...[...amountFacts(record.amounts), ...facts].map(labeled),
    record.appointmentAt && `Appointment: ${moment(record.appointmentAt)}`,
    `GPS: ${formatLocation(record.location)}`,
  ];
  const received = receivedAt ? `Received by Sealbook ${moment(receivedAt)}` : 'Not synced yet';
  return remarkRow(
    seq,
    'Details',
    cell(details.filter(Boolean).join(' · '), quiet(`${received} · Hash ${hash}`)),
  );
}

/** Everything in an entry: a line for each act and witness, then its remarks. */
export function entryRows(entry: AnyEntry): EntryRows {
  if (isUnread(entry))
    return { rows: [remarkRow(entry.seq, 'Not shown', cell(unreadSentence(entry.unread, 'entry')))] };
  const { seq, record } = entry;
  const acts = actsOf(record);
  const context: LineContext = {
    ...record,
    marks: marksOf(entry),
    entryFeeCents: record.amounts.feeCents,
    actCount: acts.length,
  };
  const signersWithoutActs = record.signers.filter((person) => !acts.some(({ signer }) => signer === person));
  const rows = lineRows(context, [
    ...acts.map((act) => ({ number: `${seq}.${act.line}`, person: act.signer, subject: act.document, act })),
    ...signersWithoutActs.map((person) => ({ number: String(seq), person })),
    ...record.witnesses.map((person) => ({ number: String(seq), person, subject: 'witness' as const })),
  ]);

  if (record.declinedReason) rows.push(remarkRow(seq, 'Reason for declining', cell(record.declinedReason)));
  rows.push(detailsRow(entry));
  if (record.notes) rows.push(remarkRow(seq, 'Notes', cell(record.notes)));
  for (const { idPhoto: image, ...name } of peopleOf(record)) {
    if (image)
      rows.push(remarkRow(seq, 'ID photo', { ...cell(fullName(name)), picture: { kind: 'idPhoto', image } }));
  }
  for (const { record: correction, syncState } of entry.corrections) {
    rows.push(correctionRow(seq, correction, syncState === 'synced'));
  }
  if (entry.unreadCorrection)
    rows.push(remarkRow(seq, 'Correction', cell(unreadSentence(entry.unreadCorrection, 'correction'))));
  return { commission: record.commission, rows };
}
