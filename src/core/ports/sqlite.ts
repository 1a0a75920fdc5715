export type SqlValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement. Each row comes back as an array, in column order. */
  query(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The build has no working cipher, so anything stored would be readable. */
export class NotEncryptedError extends Error {}

/** The file exists and this key does not open it. */
export class WrongDatabaseKeyError extends Error {}

/** The phone's one journal file. With `aside`, a method acts on the file set aside under that suffix instead. */
export interface Sqlite {
  exists(aside?: string): Promise<boolean>;
  /** Creates the file if needed. Rejects with one of the two errors above, or with an I/O error. */
  open(key: Uint8Array, aside?: string): Promise<SqliteConnection>;
  /** Renames the closed file, with its side files, so that `open` starts a new one. */
  setAside(suffix: string, aside?: string): Promise<void>;
  /** Deletes the closed file, if there is one. Others stay. */
  erase(aside?: string): Promise<void>;
}
