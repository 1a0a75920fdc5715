import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { connectionTo } from './sqlite-connection';
import { toHex } from '../../core/bytes';
import { NotEncryptedError, WrongDatabaseKeyError, type Sqlite } from '../../core/ports/sqlite';

const FILE_NAME = 'journal.db';
const SIDE_FILES = ['-wal', '-shm', '-journal'];

const nameOf = (aside?: string) => (aside ? `${FILE_NAME}.${aside}` : FILE_NAME);
const databaseFile = (aside?: string, ending = '') =>
  new File(`file://${defaultDatabaseDirectory}`, nameOf(aside) + ending);

async function applyKey(database: SQLiteDatabase, key: Uint8Array) {
  // In this form SQLCipher takes the key as it is, and does not stretch it.
  await database.execAsync(`PRAGMA key = "x'${toHex(key)}'"`);
  // Plain SQLite ignores a key without complaint. Only a connection that really encrypts answers this.
  if (!(await database.getFirstAsync('PRAGMA cipher_provider'))) throw new NotEncryptedError();
  // A wrong key shows only at the first read.
  await database.execAsync('SELECT count(*) FROM sqlite_master').catch((error: Error) => {
    throw error.message.includes('file is not a database') ? new WrongDatabaseKeyError() : error;
  });
}

export const sqlite: Sqlite = {
  exists: async (aside) => databaseFile(aside).exists,

  async open(key, aside) {
    const database = await openDatabaseAsync(nameOf(aside), { useNewConnection: true });
    try {
      await applyKey(database, key);
      return connectionTo(database);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
  },

  // SQLite deletes a log whose database is gone. Should the app be killed midway, the order below
  // keeps the log when setting aside and drops it when erasing.
  async setAside(suffix, aside) {
    for (const ending of [...SIDE_FILES, '']) {
      const file = databaseFile(aside, ending);
      if (file.exists) file.rename(nameOf(suffix) + ending);
    }
  },

  async erase(aside) {
    for (const file of ['', ...SIDE_FILES].map((ending) => databaseFile(aside, ending)))
      if (file.exists) file.delete();
  },
};
