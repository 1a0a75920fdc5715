import { FROM_ITEMS_OF_JOBS } from './unsettled';
import { breather } from '../../breather';
import { chunksOf } from '../../lists';
import { CHARGE, JOB, jobIdOf, PAYMENT, TRIP } from '../../model/business';
import { readItem, type Item, type ItemKind } from '../../model/items';
import { filing, workOf, type JobFile, type JobReader } from '../../model/jobs';
import { isUnread } from '../../model/unread';
import { awaitsEntry, isUnsettled } from '../../rules/business/balance';
import type { Tables } from '../database/database';
import { findEntriesOfDrafts, readEntries } from '../entries/read-entries';
import type { Store } from '../store';

const JOBS_PER_STEP = 100;
/** A commit takes as long as reading a step, and other work waits for all of them. */
const JOBS_PER_COMMIT = 500;

/** `unread` has the jobs with a part that only a newer app can read. */
async function readFiles(tables: Tables, ids: string[]) {
  const rows = await tables.selectRows<[string, string, string]>(
    `select held.kind, held.id, held.value ${FROM_ITEMS_OF_JOBS}`,
    [JSON.stringify(ids)],
  );
  const unread = new Set<string>();
  const all = <Value extends Item>(kind: ItemKind<Value>) =>
    rows
      .filter(([name]) => name === kind.name)
      .flatMap(([, id, json]) => {
        const value = readItem(kind, JSON.parse(json));
        if (!value) unread.add(jobIdOf({ id }));
        return value ?? [];
      });

  const refs = (await findEntriesOfDrafts(tables, ids)).map(({ ref }) => ref);
  const entries = (await readEntries(tables, refs)).flatMap((entry) =>
    isUnread(entry) ? [] : workOf(entry),
  );
  const parts = { entries, payments: all(PAYMENT), charges: all(CHARGE), trips: all(TRIP) };
  return { files: filing(all(JOB), parts)(ids), unread };
}

const filesOf = async (tables: Tables, ids: string[]) => (await readFiles(tables, ids)).files;

const AMONG_UNSETTLED = 'from unsettled_jobs where id in (select value from json_each(?))';

async function keepUnsettled(tables: Tables, ids: string[]): Promise<JobFile[]> {
  // Another screen may have struck some off meanwhile.
  const left = await tables.selectRows<[string]>(`select id ${AMONG_UNSETTLED}`, [JSON.stringify(ids)]);
  const { files, unread } = await readFiles(tables, left.flat());
  const settled = files.filter(
    (file) => !isUnsettled(file) && !awaitsEntry(file) && !unread.has(file.job.id),
  );
  await tables.selectRows(`delete ${AMONG_UNSETTLED}`, [JSON.stringify(settled.map(({ job }) => job.id))]);
  return files.filter(isUnsettled);
}

export function jobsOf({ database, clock }: Store): JobReader {
  const idsFrom = async (query: string, ...values: (string | number)[]) =>
    (await database.read((tables) => tables.selectRows<[string]>(query, values))).flat();
  const read = (ids: string[]) => database.read((tables) => filesOf(tables, ids));

  async function inSteps(ids: string[], step = read, size = JOBS_PER_STEP) {
    const breathe = breather(clock);
    const files: JobFile[] = [];
    for (const some of chunksOf(ids, size)) {
      await breathe();
      files.push(...(await step(some)));
    }
    return files;
  }

  return {
    find: async (id) => (await read([id]))[0],

    async saved(ids) {
      const query = `select distinct job.value ${FROM_ITEMS_OF_JOBS}`;
      return inSteps(await idsFrom(query, JSON.stringify(ids)));
    },

    async unsettled() {
      // In the order they were noted, which is how their items and entries lie in the file.
      const ids = await idsFrom('select id from unsettled_jobs order by rowid');
      const commit = (many: string[]) =>
        database.write((tables) => inSteps(many, (some) => keepUnsettled(tables, some)));
      return inSteps(ids, commit, JOBS_PER_COMMIT);
    },

    async ofClients(clientIds, limit) {
      const query = `select id from items where kind = ? and value is not null
        and json_extract(value, '$.clientId') in (select given.value from json_each(?) as given)
        order by json_extract(value, '$.date') desc, id limit ?`;
      return inSteps(await idsFrom(query, JOB.name, JSON.stringify(clientIds), limit));
    },
  };
}
