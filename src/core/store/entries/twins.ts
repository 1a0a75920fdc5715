import type { Twins } from '../../model/journal';
import type { Tables } from '../database/database';
import { noteJobs } from '../jobs/unsettled';

/** Notes each entry from `firstRef` on that was made from the same draft as an earlier one. */
export async function noteTwins(tables: Tables, firstRef: number): Promise<void> {
  const noted = await tables.selectRows<[string]>(
    `insert or replace into twin_drafts select draftId from entries as later where ref >= ?
       and exists (select 1 from entries where draftId = later.draftId and ref < later.ref) returning draftId`,
    [firstRef],
  );
  await noteJobs(tables, noted.flat());
}

export async function readTwins(tables: Tables): Promise<Twins[]> {
  const rows = await tables.selectRows<[string, string]>(
    `select draftId, json_group_array(json_object('id', id, 'seq', seq))
     from twin_drafts cross join entries using (draftId) cross join records using (ref)
     where not json_extract(summary, '$.voided') group by draftId having count(*) > 1`,
  );
  return rows.map(([draftId, entries]) => ({
    draftId,
    entries: (JSON.parse(entries) as Twins['entries']).sort((one, other) => one.seq - other.seq),
  }));
}

export async function forgetTwins(tables: Tables, draftId: string): Promise<void> {
  await tables.selectRows('delete from twin_drafts where draftId = ?', [draftId]);
}
