import { sql } from 'drizzle-orm';

import type { Tables } from './database';
import MIGRATIONS from './migrations.json';
import { ExplainedError } from '../../errors';

/** SQLite's `user_version` counts the steps taken, and commits with them. */
export async function migrate(tables: Tables): Promise<void> {
  const [version] = await tables.get<[number]>(sql`pragma user_version`);
  if (version > MIGRATIONS.length)
    throw new ExplainedError(
      'This journal was saved by a newer version of Sealbook. Update the app to open it.',
    );
  if (version === MIGRATIONS.length) return;

  for (const statement of MIGRATIONS.slice(version).flat()) await tables.run(sql.raw(statement));
  await tables.run(sql.raw(`pragma user_version = ${MIGRATIONS.length}`));
}
