import type { Database } from '../../backend/postgres/database';

const APPEND_ONLY = ['media', 'ledger', 'entries', 'corrections', 'signers', 'documents', 'signer_documents'];
const CHANGEABLE = [
  'sessions',
  'mailed_codes',
  'subscriptions',
  'purchases',
  'items',
  'item_writes',
  'attachments',
  'item_attachments',
  'search_index',
  'unindexed',
  'other_dates',
  'awaited_media',
];

/** Each after those it refers to. */
const TABLES = ['notaries', ...CHANGEABLE, ...APPEND_ONLY, 'loose_media'];

type Connection = Pick<Database, 'query' | 'transaction'>;

/** JSON arrays of rows, by table. */
type NotaryRows = Record<string, string | null>;

const ownedRows = (table: string) => `${table} WHERE ${table === 'notaries' ? 'id' : 'notary_id'} = $1`;

/** All that the server holds of one notary. */
export async function rowsOfNotary({ query }: Connection, notaryId: string): Promise<NotaryRows> {
  const columns = TABLES.map(
    (table) => `(SELECT json_agg(${table})::text FROM ${ownedRows(table)}) AS ${table}`,
  );
  const [rows = {}] = await query<NotaryRows>(`SELECT ${columns.join()}`, [notaryId]);
  return rows;
}

const setGuards = (state: 'ENABLE' | 'DISABLE') =>
  APPEND_ONLY.map((table) => `ALTER TABLE ${table} ${state} TRIGGER append_only`).join(';');

const replaceRows = ({ transaction }: Connection, notaryId: string, rows: NotaryRows) =>
  transaction(async (run) => {
    await run(setGuards('DISABLE'));
    for (const table of [...TABLES].reverse()) await run(`DELETE FROM ${ownedRows(table)}`, [notaryId]);
    for (const table of TABLES.filter((each) => rows[each])) {
      await run(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`, [
        rows[table],
      ]);
    }
    await run(setGuards('ENABLE'));
  });

/** Resolves to a function that puts this one notary back as they are now, as restoring a backup would. */
export async function snapshotNotary(database: Connection, notaryId: string): Promise<() => Promise<void>> {
  const rows = await rowsOfNotary(database, notaryId);
  return () => replaceRows(database, notaryId, rows);
}

/** As restoring a backup from before their sign-up would. */
export const forgetNotary = (database: Connection, notaryId: string) => replaceRows(database, notaryId, {});
