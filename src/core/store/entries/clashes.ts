import { formatMoment } from '../../model/display';
import type { CorrectionRecord } from '../../model/entry';
import type { JournalEntry } from '../../model/source';
import { isUnread, type AnyEntry } from '../../model/unread';
import type { Tables } from '../database/database';
import { addNotice } from '../notices';

interface Arrived {
  /** The ids of the corrections that have just come from other phones. */
  theirs: string[];
  /** Those of this phone's that took their places beside them. */
  ours: string[];
}

const valuesSetBy = ({ amounts = {}, fields = [], void: voided }: CorrectionRecord) =>
  new Map<string, unknown>([
    ...Object.entries({ ...amounts, ...(voided !== undefined && { voided }) }),
    ...fields.map(({ ownerId, line, key, value }) => [[ownerId, line, key].join(), value] as const),
  ]);

/** A correction that now overrules one which its writer cannot have seen. */
function overruling({ corrections }: JournalEntry, { theirs, ours }: Arrived): CorrectionRecord | undefined {
  const all = corrections.map(({ record, syncState }) => ({
    record,
    values: valuesSetBy(record),
    isTheirs: theirs.includes(record.id),
    wasWaiting: syncState !== 'synced' || ours.includes(record.id),
  }));
  const lastToSet = new Map(
    all.flatMap((each) => Array.from(each.values.keys(), (key) => [key, each] as const)),
  );
  for (const [key, last] of lastToSet) {
    const overruled = all.filter(({ values }) => values.has(key) && values.get(key) !== last.values.get(key));
    const wasUnseen = ({ isTheirs, record }: typeof last) =>
      isTheirs ? last.wasWaiting : last.isTheirs && last.record.createdAt < record.createdAt;
    if (overruled.some(wasUnseen)) return last.record;
  }
  return undefined;
}

export async function noteClashes(tables: Tables, corrected: AnyEntry[], arrived: Arrived): Promise<void> {
  for (const entry of corrected) {
    const standing = !isUnread(entry) && entry.corrections.length > 1 && overruling(entry, arrived);
    if (!standing) continue;
    await addNotice(tables, {
      title: `Two corrections to entry ${entry.seq} disagree`,
      message: `They were made on different devices. The one from ${formatMoment(standing.createdAt, standing.utcOffsetMinutes, standing.timeZone)} is the last to sync, so it stands. Open the entry, and add a correction if that is wrong.`,
    });
  }
}
