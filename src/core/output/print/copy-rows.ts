import { copying, type CopyChoice } from './copied-record';
import {
  correctionRow,
  detailsOf,
  gpsInWords,
  marksOf,
  photoRows,
  reasonRows,
  remarkRows,
} from './entry-rows';
import { lineRows } from './line-rows';
import type { EntryRows } from './paginate';
import { revisionsOf } from '../../model/corrected';
import { labeled } from '../../model/facts';
import type { Line } from '../../model/lines';
import { peopleOf } from '../../model/parts';
import type { JournalEntry } from '../../model/source';

/** The chosen lines of an entry, for someone who may see nothing else. */
export function copyRows(entry: JournalEntry, choice: CopyChoice): EntryRows {
  const { seq } = entry;
  const { copyOf, has, isShown, withhold } = copying(entry, choice);

  // A copy that hid a void mark or a corrected value would not be a true one.
  const revisions = revisionsOf(entry).map(({ record: correction, before, after, ...kept }) => {
    const byLine = correction.fields?.some(({ key }) => key === 'feeCents');
    const text = has('corrections') ? withhold(correction.text) : 'Its wording is left out of this copy.';
    const record = { ...correction, text, amounts: byLine ? undefined : correction.amounts };
    return { ...kept, record, before: copyOf(before), after: copyOf(after) };
  });
  const original = copyOf(entry.record);
  const record = revisions.at(-1)?.after ?? original;
  const only = ({ person, act }: Line) => (act ? choice.lines.includes(act.line) : isShown(person.id));
  const signers = record.signers.filter(({ id }) => isShown(id));

  const rows = [
    ...lineRows({ seq, marks: marksOf(entry), record, original, only }),
    ...reasonRows(seq, record),
    ...remarkRows(seq, {
      GPS: has('location') ? gpsInWords(record, signers) : undefined,
      Details: detailsOf(record).map(labeled).join(' · '),
      Notes: record.notes,
    }),
    ...photoRows(seq, peopleOf(record)),
    ...revisions.map((revision) => correctionRow(seq, revision)),
  ];
  return { commission: record.commission, rows };
}
