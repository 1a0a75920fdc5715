import { copying } from './copied-record';
import type { Added } from './scope';
import { revisionsOf } from '../../../model/corrected';
import type { CorrectionContent } from '../../../model/entry';
import { labeled } from '../../../model/facts';
import type { Line } from '../../../model/lines';
import { peopleOf } from '../../../model/parts';
import type { JournalEntry } from '../../../model/source';
import {
  correctionRow,
  detailsOf,
  gpsInWords,
  marksOf,
  photoRows,
  reasonRows,
  remarkRows,
} from '../entry-rows';
import { lineRows } from '../line-rows';
import type { Row } from '../table';

/** The chosen lines of an entry, for someone who may see nothing else. The words to withhold are only marked. */
export function copyRows(entry: JournalEntry, lines: number[], additions: Added[]): Row[] {
  const { seq } = entry;
  const { copyOf, has, isShown, suggest } = copying(entry, lines, additions);

  function wordingOf({ text, fields }: CorrectionContent) {
    if (!has('corrections')) return 'Its wording is left out of this copy.';
    const ofOtherLines = fields?.every(({ ownerId, line }) =>
      line ? !lines.includes(line) : ownerId && !isShown(ownerId),
    );
    return suggest(text, ofOtherLines ? 'elsewhere' : 'prose');
  }

  // A copy that hid a void mark or a corrected value would not be a true one.
  const revisions = revisionsOf(entry).map(({ record: correction, before, after, ...kept }) => {
    const byLine = correction.fields?.some(({ key }) => key === 'feeCents');
    const text = wordingOf(correction);
    const record = { ...correction, text, amounts: byLine ? undefined : correction.amounts };
    return { ...kept, record, before: copyOf(before), after: copyOf(after) };
  });
  const original = copyOf(entry.record);
  const record = revisions.at(-1)?.after ?? original;
  const only = ({ person, act }: Line) => (act ? lines.includes(act.line) : isShown(person.id));
  const signers = record.signers.filter(({ id }) => isShown(id));

  return [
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
}
