import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';

import * as schema from '../../src/core/store/database/schema';

// Adds a step to the phone's migrations for whatever has changed in its schema since the last one.
// Steps are kept as JSON, which every bundler reads as it is.

const MIGRATIONS = join(__dirname, '../../src/core/store/database/migrations.json');
const SNAPSHOT = join(__dirname, 'migrated-schema.json');

const read = <Content>(file: string, otherwise: Content): Content =>
  existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Content) : otherwise;
const write = (file: string, content: unknown) =>
  writeFileSync(file, `${JSON.stringify(content, null, 2)}\n`);

/** Drizzle cannot say WITHOUT ROWID, which keeps a table with a compound key from being stored twice. */
const tidy = (statement: string) =>
  statement
    .replace(/\s+/g, ' ')
    .replace(/; ?$/, '')
    .replace(/^CREATE TABLE .* PRIMARY KEY\(.*/, '$& WITHOUT ROWID');

async function main() {
  const current = await generateSQLiteDrizzleJson(schema);
  const statements = await generateSQLiteMigration(
    read(SNAPSHOT, await generateSQLiteDrizzleJson({})),
    current,
  );
  if (statements.length === 0) return console.log('The schema has not changed.');

  write(MIGRATIONS, [...read<string[][]>(MIGRATIONS, []), statements.map(tidy)]);
  write(SNAPSHOT, current);
  console.log(`Added a step of ${statements.length} statements.`);
}

void main();
