import type { Attempt } from './salvage';
import { decodeOwnRecord } from '../../formats/records/decode';
import { distinct } from '../../lists';
import { formatCount, formatDate } from '../../model/display';
import type { Notice } from '../../model/journal';
import { imagesNamedBy } from '../../model/record-bytes';
import type { StoredSummary } from '../../model/summary';
import type { Tables } from '../database/database';
import { lackingImages } from '../images';

// Each of these names something that only this phone held.

const RECEIPTS = 'any receipts from before the server was restored';
const UNSYNCED_DRAFTS = 'any draft or change that had not synced and is missing now';
const BY_TABLE: Partial<Record<string, string>> = {
  device_values: 'this phone’s own choices, such as its lock and thumbprint reader',
  notices: 'any notice that you had not read',
  forks: RECEIPTS,
  superseded_ledger: RECEIPTS,
  // Release 1.0's tables, for a file that was damaged before the update.
  drafts: UNSYNCED_DRAFTS,
  settings: UNSYNCED_DRAFTS,
};

export const lostTables = (damaged: string[]): string[] =>
  distinct(damaged.flatMap((table) => BY_TABLE[table] ?? []));

/** Where the outbox cannot say, any record that the ledger does not list counts as unsent. */
export async function lostRecords(tables: Tables, isOutboxDamaged: boolean): Promise<string[]> {
  const rows = await tables.selectRows<[number, number | null, string | null]>(
    `select entryRef is null and coalesce(kind, 'entry') = 'entry', seq, summary
     from (select ref from outbox union select ref from entries union select ref from corrections
           except select ref from records except select ref from ledger) as lost
       left join outbox using (ref) left join corrections using (ref)
       left join entries on entries.ref = coalesce(entryRef, lost.ref)
     where turn is not null or ? order by lost.ref`,
    [Number(isOutboxDamaged)],
  );
  return rows.map(([isEntry, seq, summary]) => {
    if (!summary) return isEntry ? 'an entry' : 'a correction';
    const { signerNames, localDate } = JSON.parse(summary) as StoredSummary;
    return `${isEntry ? '' : 'a correction to '}entry ${seq} (${[...signerNames, formatDate(localDate)].join(', ')})`;
  });
}

export async function lostImages(tables: Tables): Promise<string[]> {
  const unsent = await tables.selectRows<[number, Uint8Array]>(
    'select seq, bytes from outbox cross join entries using (ref) cross join records using (ref) order by turn',
  );
  const lost: string[] = [];
  for (const [seq, bytes] of unsent) {
    const { length } = await lackingImages(tables, imagesNamedBy(decodeOwnRecord(bytes)));
    if (length > 0)
      lost.push(`${formatCount(length, 'signature or image', 'signatures or images')} of entry ${seq}`);
  }
  const unattached = await tables.selectRows(
    'select 1 from attachments where due and key not in (select key from images)',
  );
  return unattached.length > 0 ? [...lost, 'a signature or image in a draft'] : lost;
}

/** The rows are gone, but the table's indexes still say what they were. A deletion holds no work. */
export async function lostItems(attempt: Attempt, tables: Tables): Promise<string[]> {
  const unsynced = await attempt(
    `select turn, kind from items indexed by items_in_order
     where value is not null and +turn in (select turn from items indexed by items_unsynced where unsynced)`,
  );
  if (!unsynced) return [UNSYNCED_DRAFTS];
  const kept = new Set((await tables.selectRows('select turn from items where unsynced')).flat());
  const kinds = unsynced.flatMap(([turn = null, kind]) => (kept.has(turn) ? [] : [kind]));
  const drafts = kinds.filter((kind) => kind === 'draft').length;
  const others = kinds.length - drafts;
  return [
    drafts > 0 && `your latest work on ${formatCount(drafts, 'draft')}`,
    others > 0 && `${formatCount(others, 'change')} to settings or other details`,
  ].filter((loss) => loss !== false);
}

const TITLE = 'The journal’s file on this phone was damaged';

export const repairNotice = (losses: string[]): Omit<Notice, 'id'> => ({
  title: TITLE,
  message: `Sealbook has repaired it, and fetches again what had synced. ${
    losses.length > 0 ? `This had not synced, and is gone: ${losses.join('; ')}.` : 'Nothing else was lost.'
  }`,
});

export const UNREADABLE_NOTICE: Omit<Notice, 'id'> = {
  title: TITLE,
  message:
    'None of it could be read. Sealbook fetches again what had synced, but any entry or draft that had not is missing. The damaged file is kept on this phone: contact support before you sign out.',
};
