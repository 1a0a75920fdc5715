import { sha256 } from '@noble/hashes/sha2';

import { lostImages, lostItems, lostTables, repairNotice, UNREADABLE_NOTICE } from './losses';
import { mendItems } from './mend-items';
import { mendRecords, type Mender } from './mend-records';
import { copyReadable, withDamagedFile, type Attempt } from './salvage';
import { toHex } from '../../bytes';
import type { Sqlite } from '../../ports/sqlite';
import { openDatabase, type Tables } from '../database/database';
import { migrate } from '../database/migrate';
import { saveServerState } from '../ledger/server-state';
import { addNotice } from '../notices';

export interface JournalFile extends Mender {
  sqlite: Sqlite;
  databaseKey: Uint8Array;
}

/** A file under this suffix means that a repair is unfinished. It names the key, so it is never another account's. */
export const underRepair = (databaseKey: Uint8Array): string =>
  `repair-${toHex(sha256(databaseKey)).slice(0, 12)}`;

/** Resolves to whether everything that only this phone held was saved. */
async function salvage(file: JournalFile, attempt: Attempt, tables: Tables): Promise<boolean> {
  const damaged = await copyReadable(attempt, tables);
  const items = damaged.includes('items') ? await lostItems(attempt, tables) : [];
  await migrate(tables);
  const records = await mendRecords(file, tables, damaged);
  const images = damaged.includes('images') ? await lostImages(tables) : [];
  await mendItems(tables, damaged);

  const losses = [...records, ...images, ...items, ...lostTables(damaged)];
  await addNotice(tables, repairNotice(losses));
  return losses.length === 0;
}

async function startEmpty(tables: Tables): Promise<boolean> {
  // Until the server says otherwise, there is a journal to restore.
  await saveServerState(tables, { position: 1 });
  await addNotice(tables, UNREADABLE_NOTICE);
  return false;
}

/** Makes a new file from what can be read of the closed one. Cut off at any point, it can be run again. */
export async function rebuild(file: JournalFile): Promise<void> {
  const { sqlite, databaseKey, clock } = file;
  const aside = underRepair(databaseKey);
  if (!(await sqlite.exists(aside))) {
    const verdict = await withDamagedFile(
      () => sqlite.open(databaseKey),
      (attempt) => attempt('pragma integrity_check(1)'),
    );
    if (verdict?.[0]?.[0] === 'ok') return;
    await sqlite.setAside(aside);
  }

  await sqlite.erase();
  const connection = await sqlite.open(databaseKey);
  const isAllSaved = await withDamagedFile(
    () => sqlite.open(databaseKey, aside),
    async (attempt) => {
      const version = (await attempt('pragma user_version'))?.[0]?.[0] as number | undefined;
      const database = await openDatabase(connection, version);
      return database.write((tables) => (version ? salvage(file, attempt, tables) : startEmpty(tables)));
    },
  ).finally(connection.close);

  // An expert may get more out of it than SQL could.
  await (isAllSaved ? sqlite.erase(aside) : sqlite.setAside(`damaged-${clock.now().getTime()}`, aside));
}
