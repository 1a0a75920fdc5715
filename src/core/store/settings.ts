import { eq } from 'drizzle-orm';

import type { SettingName, Settings } from '../model/settings';
import type { Tables } from './database/database';
import { settings } from './database/schema';
import type { Versioned } from '../model/versioned';

export type Row = typeof settings.$inferSelect;

export const readRows = async (tables: Tables): Promise<Row[]> => tables.select().from(settings);

export async function readRow<Name extends SettingName>(tables: Tables, name: Name) {
  const row = await tables.select().from(settings).where(eq(settings.name, name)).get();
  return row as (Row & { content: Versioned<Settings[Name]> }) | undefined;
}

export async function writeRow(tables: Tables, row: Row): Promise<Row> {
  await tables.insert(settings).values(row).onConflictDoUpdate({ target: settings.name, set: row });
  return row;
}
