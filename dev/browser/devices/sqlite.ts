import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { fromUtf8, toHex } from '@/core/bytes';
import { WrongDatabaseKeyError, type Sqlite, type SqliteConnection } from '@/core/ports/sqlite';

import { STORAGE_KEYS } from '../storage-keys';
import { blobSafeConnection } from './sqlite-blobs';

interface DatabaseFile {
  name: string;
  key: string;
}

const currentFile = (): DatabaseFile | null =>
  JSON.parse(localStorage.getItem(STORAGE_KEYS.databaseFile) ?? 'null');

let latestConnection: SqliteConnection | undefined;

/** The web build has no cipher and cannot rename, so the current file's name and key are noted beside it. */
export const sqlite: Sqlite = {
  exists: async () => currentFile() !== null,
  async open(key) {
    const file = { name: `journal-${Date.now()}.db`, key: toHex(key), ...currentFile() };
    if (file.key !== toHex(key)) throw new WrongDatabaseKeyError();
    localStorage.setItem(STORAGE_KEYS.databaseFile, JSON.stringify(file));
    latestConnection = blobSafeConnection(await openDatabaseAsync(file.name));
    return latestConnection;
  },
  setAside: async () => localStorage.removeItem(STORAGE_KEYS.databaseFile),
  async erase() {
    const file = currentFile();
    if (file) await deleteDatabaseAsync(file.name);
    localStorage.removeItem(STORAGE_KEYS.databaseFile);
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
