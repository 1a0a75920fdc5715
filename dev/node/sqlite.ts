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
  const files = (base: string) => [base, `${base}-journal`];
  return {
    exists: async () => existsSync(path),

    async open(key) {
      const database = new Database(path);
      try {
        database.exec(`pragma cipher = 'sqlcipher'; pragma legacy = 4; pragma key = "x'${toHex(key)}'"`);
        database.exec('select count(*) from sqlite_schema');
        return connectionTo(database);
      } catch (error) {
        database.close();
        throw (error as { code?: string }).code === 'SQLITE_NOTADB' ? new WrongDatabaseKeyError() : error;
      }
    },

    async setAside(suffix) {
      for (const file of files(path).filter(existsSync))
        renameSync(file, file.replace(path, `${path}.${suffix}`));
    },

    erase: async () => files(path).forEach((file) => rmSync(file, { force: true })),
  };
}
