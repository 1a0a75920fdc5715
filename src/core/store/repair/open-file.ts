import { rebuild, underRepair, type JournalFile } from './rebuild';
import { ExplainedError } from '../../errors';
import { isDamage, openDatabase, type Database } from '../database/database';

export class RepairError extends ExplainedError {
  constructor(cause: unknown) {
    super(
      'The journal’s file on this phone is damaged, and the repair didn’t finish. It needs room for a second copy, so free some space and try again. Don’t delete the app.',
      { cause },
    );
  }
}

/** Once damage has shown, all work is refused until `repair` begins, and then waits for it. */
export interface RepairableDatabase extends Database {
  isDamaged(): boolean;
  onDamage(listener: () => void): void;
  /** Must not overlap a round of sync, which would go on from rows that are no longer there. */
  repair(): Promise<void>;
}

async function open({ sqlite, databaseKey }: JournalFile): Promise<Database> {
  const connection = await sqlite.open(databaseKey);
  return openDatabase(connection).catch(async (error: unknown) => {
    await connection.close();
    throw error;
  });
}

const openRebuilt = (file: JournalFile): Promise<Database> =>
  rebuild(file)
    .then(() => open(file))
    .catch((cause: unknown) => Promise.reject(new RepairError(cause)));

export async function openFile(file: JournalFile): Promise<RepairableDatabase> {
  let current = (await file.sqlite.exists(underRepair(file.databaseKey)))
    ? openRebuilt(file)
    : open(file).catch((error: unknown) => (isDamage(error) ? openRebuilt(file) : Promise.reject(error)));
  await current;

  let damage: unknown;
  let isClosed = false;
  let tell = () => {};

  const guarded =
    (method: 'read' | 'write'): Database['read'] =>
    async (work) => {
      const opened = current;
      const database = await opened;
      if (damage) throw damage;
      return database[method](work).catch((error: unknown) => {
        if (!damage && opened === current && isDamage(error)) {
          damage = error;
          tell();
        }
        throw error;
      });
    };

  const closeCurrent = () =>
    current.then(
      (database) => database.close(),
      () => {},
    );

  return {
    read: guarded('read'),
    write: guarded('write'),
    isDamaged: () => !!damage && !isClosed,
    onDamage: (listener) => void (tell = listener),

    async repair() {
      current = closeCurrent().then(() => openRebuilt(file));
      damage = undefined;
      await current.catch((error: unknown) => Promise.reject((damage = error)));
    },

    close() {
      isClosed = true;
      return closeCurrent();
    },
  };
}
