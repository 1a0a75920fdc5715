import type { ItemName } from '../../formats/wire/items';
import { CHARGE, JOB, jobIdOf, PAYMENT } from '../../model/business';
import type { Tables } from '../database/database';

// A job is noted whenever its balance may have changed, and struck off once it is read and found settled.

const MONEY_KINDS = [JOB.name, PAYMENT.name, CHARGE.name];

/** A backtick follows the underscore, so the range holds a job's own id and those of its parts. */
export const FROM_ITEMS_OF_JOBS = `from json_each(?) as job cross join items as held
  on held.id >= job.value and held.id < job.value || '\`' where held.value is not null`;

export async function noteJobs(tables: Tables, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await tables.selectRows(`insert or ignore into unsettled_jobs select job.value ${FROM_ITEMS_OF_JOBS}`, [
    JSON.stringify(ids),
  ]);
}

export const noteJobsOfItems = (tables: Tables, changed: ItemName[]): Promise<void> =>
  noteJobs(tables, changed.filter(({ kind }) => MONEY_KINDS.includes(kind)).map(jobIdOf));

export async function noteEveryJob(tables: Tables): Promise<void> {
  await tables.selectRows(
    `insert or ignore into unsettled_jobs select substr(id, 1, instr(id || '_', '_') - 1) from items
     where kind in (?, ?, ?) and value is not null`,
    MONEY_KINDS,
  );
}
