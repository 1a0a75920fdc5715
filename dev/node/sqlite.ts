import { existsSync, renameSync, rmSync } from 'node:fs';

import Database from 'better-sqlite3-multiple-ciphers';

import { plainBytes } from './cryptography';
import { toHex } from '../../src/core/bytes';
import {
  WrongDatabaseKeyError,
  type Sqlite,
  type SqliteConnection,
  type SqlValue,
} from '../../src/core/ports/sqlite';

const KEPT_STATEMENTS = 200;

function connectionTo(database: Database.Database): SqliteConnection {
  const statements = new Map<string, Database.Statement<SqlValue[]>>();
  return {
    async query(sql, parameters = []) {
      if (statements.size > KEPT_STATEMENTS) statements.clear();
      const statement = statements.get(sql) ?? database.prepare<SqlValue[]>(sql);
      // Many pragmas do their work when they are prepared.
      if (!/^pragma/i.test(sql)) statements.set(sql, statement);
      if (!statement.reader) {
        statement.run(...parameters);
        return [];
      }
      const rows = statement.raw().all(...parameters) as SqlValue[][];
      return rows.map((row) => row.map((value) => (Buffer.isBuffer(value) ? plainBytes(value) : value)));
    },
    close: async () => void database.close(),
  };
}

/** A file in SQLCipher 4's format, as on a phone. */
export function sqlcipherFile(path: string): Sqlite {
  const pathOf = (aside?: string) => (aside ? `${path}.${aside}` : path);
  const files = (aside?: string) => [pathOf(aside), `${pathOf(aside)}-journal`];
  return {
    exists: async (aside) => existsSync(pathOf(aside)),

    async open(key, aside) {
      const database = new Database(pathOf(aside));
      try {
        database.exec(`pragma cipher = 'sqlcipher'; pragma legacy = 4; pragma key = "x'${toHex(key)}'"`);
        database.exec('select count(*) from sqlite_schema');
        return connectionTo(database);
      } catch (error) {
        database.close();
        throw (error as { code?: string }).code === 'SQLITE_NOTADB' ? new WrongDatabaseKeyError() : error;
      }
    },

    async setAside(suffix, aside) {
      for (const file of files(aside).filter(existsSync))
        renameSync(file, file.replace(pathOf(aside), pathOf(suffix)));
    },

    erase: async (aside) => files(aside).forEach((file) => rmSync(file, { force: true })),
  };
}
