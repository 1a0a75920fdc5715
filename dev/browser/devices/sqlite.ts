import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { fromUtf8, toHex } from '@/core/bytes';
import { WrongDatabaseKeyError, type Sqlite, type SqliteConnection } from '@/core/ports/sqlite';

import { STORAGE_KEYS } from '../storage-keys';
import { switches } from '../switches';
import { blobSafeConnection } from './sqlite-blobs';

interface DatabaseFile {
  name: string;
  key: string;
  damaged?: boolean;
}

const noteOf = (aside?: string) => [STORAGE_KEYS.databaseFile, aside].filter(Boolean).join('.');
const notedFile = (aside?: string): DatabaseFile | null =>
  JSON.parse(localStorage.getItem(noteOf(aside)) ?? 'null');

let latestConnection: SqliteConnection | undefined;

/** As one bad page would, in a table that every launch and every round of sync reads. */
export const damageDatabase = () =>
  localStorage.setItem(noteOf(), JSON.stringify(notedFile() && { ...notedFile(), damaged: true }));

function withFaults({ query, close }: SqliteConnection, aside?: string): SqliteConnection {
  return {
    close,
    async query(sql, parameters) {
      if (/"server"|integrity_check/.test(sql) && notedFile(aside)?.damaged)
        throw new Error('database disk image is malformed');
      if (sql.startsWith('begin') && switches.getState().storage === 'full')
        throw new Error('database or disk is full');
      return query(sql, parameters);
    },
  };
}

/** The web build has no cipher and cannot rename, so each file's name and key are noted beside it. */
export const sqlite: Sqlite = {
  exists: async (aside) => notedFile(aside) !== null,
  async open(key, aside) {
    const file = { name: `journal-${Date.now()}.db`, key: toHex(key), ...notedFile(aside) };
    if (file.key !== toHex(key)) throw new WrongDatabaseKeyError();
    localStorage.setItem(noteOf(aside), JSON.stringify(file));
    const connection = blobSafeConnection(await openDatabaseAsync(file.name));
    if (!aside) latestConnection = connection;
    return withFaults(connection, aside);
  },
  async setAside(suffix, aside) {
    localStorage.setItem(noteOf(suffix), JSON.stringify(notedFile(aside)));
    localStorage.removeItem(noteOf(aside));
  },
  async erase(aside) {
    const file = notedFile(aside);
    if (file) await deleteDatabaseAsync(file.name);
    localStorage.removeItem(noteOf(aside));
  },
};

/** Every value in every table, with bytes read as text. */
export async function dumpDatabase(): Promise<string> {
  if (!latestConnection) throw new Error('The phone has no database open.');
  const lines: string[] = [];
  for (const [table] of await latestConnection.query("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    for (const row of await latestConnection.query(`SELECT * FROM "${table}"`)) {
      const values = row.map((value) => (value instanceof Uint8Array ? fromUtf8(value) : value));
      lines.push([table, ...values].join('\t'));
    }
  }
  return lines.join('\n');
}
