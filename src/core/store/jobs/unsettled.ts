import type { ItemName } from '../../formats/wire/items';
import { CHARGE, JOB, jobIdOf, PAYMENT } from '../../model/business';
import type { Tables } from '../database/database';

// A job is noted whenever its balance may have changed, and struck off once it is read and found settled.

const MONEY_KINDS = [JOB.name, PAYMENT.name, CHARGE.name];

export async function noteJobs(tables: Tables, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tables.selectRows(
    `insert or ignore into unsettled_jobs select held.id
     from json_each(?) as given cross join items as held on held.id = given.value and held.kind = ?`,
    [JSON.stringify(ids), JOB.name],
  );
}

export const noteJobsOfItems = (tables: Tables, changed: ItemName[]): Promise<void> =>
  noteJobs(tables, changed.filter(({ kind }) => MONEY_KINDS.includes(kind)).map(jobIdOf));

export async function noteEveryJob(tables: Tables): Promise<void> {
  await tables.selectRows('insert or ignore into unsettled_jobs select id from items where kind = ?', [
    JOB.name,
  ]);
}
