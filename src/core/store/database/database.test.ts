import { is, sql } from 'drizzle-orm';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { openDatabase } from './database';
import MIGRATIONS from './migrations.json';
import * as schema from './schema';
import { nodeDevice, type NodeDevice } from '../../../../dev/node/devices';
import type { SqliteConnection } from '../../ports/sqlite';

let device: NodeDevice;
let connection: SqliteConnection;

beforeEach(async () => {
  device = nodeDevice();
  connection = await device.sqlite.open(new Uint8Array(32).fill(7));
});
afterEach(() => connection.close().then(device.discard));

test('the migrations make every column and index of the schema, and run once', async () => {
  await openDatabase(connection);
  await openDatabase(connection);
  for (const table of Object.values(schema).filter((each) => is(each, SQLiteTable))) {
    const { name, columns, indexes } = getTableConfig(table);
    const namesIn = async (pragma: string) =>
      (await connection.query(`select name from ${pragma}(?)`, [name])).flat();
    expect(new Set(await namesIn('pragma_table_info'))).toEqual(
      new Set(columns.map((column) => column.name)),
    );
    expect(await namesIn('pragma_index_list')).toEqual(
      expect.arrayContaining(indexes.map(({ config }) => config.name)),
    );
  }
});

test('a migration that is cut off leaves nothing, and the next launch does it whole', async () => {
  const last = MIGRATIONS.flat().at(-1);
  const query: SqliteConnection['query'] = (text, values) =>
    text === last ? Promise.reject(new Error('Disk full')) : connection.query(text, values);
  await expect(openDatabase({ ...connection, query })).rejects.toThrow('free space');
  expect(await connection.query('select name from sqlite_schema')).toHaveLength(0);
  await expect(openDatabase(connection)).resolves.toBeDefined();
});

test('a file from a newer version is refused', async () => {
  await connection.query(`pragma user_version = ${MIGRATIONS.length + 1}`);
  await expect(openDatabase(connection)).rejects.toThrow('Update the app');
});

test('a failed statement does not quote what was in it', async () => {
  const database = await openDatabase(connection);
  const error = await database
    .read((tables) => tables.run(sql`select ${'Specimen'} from nowhere`))
    .catch(String);
  expect(error).toMatch(/storage/);
  expect(error).not.toMatch(/Specimen/);
});
