import { sql } from 'drizzle-orm';

import type { Tables } from './database';
import MIGRATIONS from './migrations.json';
import { ExplainedError } from '../../errors';

/** SQLite's `user_version` counts the steps taken, and commits with them. */
const versionOf = async (tables: Tables) => (await tables.get<[number]>(sql`pragma user_version`))[0];

export const isUpToDate = async (tables: Tables): Promise<boolean> =>
  (await versionOf(tables)) === MIGRATIONS.length;

export async function migrate(tables: Tables, target = MIGRATIONS.length): Promise<void> {
  const version = await versionOf(tables);
  if (Math.max(version, target) > MIGRATIONS.length)
    throw new ExplainedError(
      'This journal was saved by a newer version of Sealbook. Update the app to open it.',
    );

  for (const statement of MIGRATIONS.slice(version, target).flat()) await tables.run(sql.raw(statement));
  await tables.run(sql.raw(`pragma user_version = ${target}`));
}
