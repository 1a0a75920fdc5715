import type { Database } from './database';

export const CLOSED = `delete_at IS NOT NULL AND login_hash = ''`;

const ROWS_PER_STEP = 500;
const STEPS_PER_ROUND = 50;

/** Read from the catalog, so that no table of a notary's data can be overlooked. */
const NOTARY_TABLES = `
  SELECT attrelid::regclass::text AS name,
    ARRAY(SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = attrelid) AS "referredToBy"
  FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
  WHERE attname = 'notary_id' AND relkind = 'r' AND pg_table_is_visible(attrelid)`;

interface Table {
  name: string;
  referredToBy: string[];
}

/** Each before those it refers to. */
function inOrderOfErasing(tables: Table[]): Set<string> {
  const withReferrers = ({ name, referredToBy }: Table): string[] => [
    ...tables.filter((other) => referredToBy.includes(other.name)).flatMap(withReferrers),
    name,
  ];
  return new Set(tables.flatMap(withReferrers));
}

/** In small transactions, so that a large journal holds nobody up. The next round carries on. */
export async function eraseClosed({ query, transaction }: Pick<Database, 'query' | 'transaction'>) {
  const eraseSome = (table: string, id: string) =>
    transaction(async (run) => {
      await run(`SET LOCAL sealbook.erasing = 'on'`);
      const some = `SELECT ctid FROM ${table} WHERE notary_id = $1 LIMIT ${ROWS_PER_STEP}`;
      return run(`DELETE FROM ${table} WHERE ctid = ANY(ARRAY(${some})) RETURNING 1`, [id]);
    });

  let steps = 0;
  for (const { id } of await query<{ id: string }>(`SELECT id FROM notaries WHERE ${CLOSED}`)) {
    for (const table of inOrderOfErasing(await query<Table>(NOTARY_TABLES))) {
      while ((await eraseSome(table, id)).length > 0) if (++steps === STEPS_PER_ROUND) return;
    }
    await query('DELETE FROM notaries WHERE id = $1', [id]);
  }
}
