import fs from 'node:fs';
import path from 'node:path';

import { defaultDatabaseDirectory as folder, built } from 'expo-sqlite';

import { NotEncryptedError, WrongDatabaseKeyError } from '../../../core/ports/sqlite';
import { sqlite } from '../sqlite';

// The adapter's two libraries, on real files and a real cipher.

vi.mock('expo-file-system', async () => {
  const { existsSync, renameSync, rmSync } = await import('node:fs');
  function File(directory, name) {
    const at = (fileName) => new URL(`${directory}/${fileName}`);
    const rename = (newName) => renameSync(at(name), at(newName));
    return { exists: existsSync(at(name)), rename, delete: () => rmSync(at(name)) };
  }
  return { File };
});

vi.mock('expo-sqlite', async () => {
  const { default: Database } = await import('better-sqlite3-multiple-ciphers');
  const { tmpdir } = await import('node:os');
  const directory = `${tmpdir()}/sealbook-${crypto.randomUUID()}`;
  const build = { withCipher: true };
  async function openDatabaseAsync(name) {
    const database = new Database(`${directory}/${name}`).exec(
      "pragma cipher = 'sqlcipher'; pragma legacy = 4",
    );
    let keyed = false;
    return {
      async execAsync(sql) {
        if (/^pragma key/i.test(sql) && !(keyed = build.withCipher)) return;
        database.exec(sql);
      },
      getFirstAsync: async () => (keyed ? { cipher_provider: 'openssl' } : null),
      prepareAsync: async (sql, statement = database.prepare(sql)) => ({
        async executeForRawResultAsync(values) {
          const rows = statement.reader ? statement.raw().all(values) : statement.run(values) && [];
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => undefined,
      }),
      closeAsync: async () => database.close(),
    };
  }
  return { defaultDatabaseDirectory: directory, openDatabaseAsync, built: build };
});

const [KEY, OTHER_KEY] = [1, 2].map((byte) => new Uint8Array(32).fill(byte));
const inFolder = (name) => path.join(folder, name);

beforeEach(() => {
  built.withCipher = true;
  fs.mkdirSync(folder);
});
afterEach(() => fs.rmSync(folder, { recursive: true }));

async function writeJournal(key) {
  const connection = await sqlite.open(key);
  await connection.query('create table signers (name)');
  await connection.query('insert into signers values (?)', ['Specimen']);
  await connection.close();
}

test('the file shows neither its content nor that it is a database', async () => {
  await writeJournal(KEY);
  expect(fs.readFileSync(inFolder('journal.db'), 'latin1')).not.toMatch(/Specimen|SQLite/);
});

test('a build without SQLCipher is refused before anything is written', async () => {
  built.withCipher = false;
  await expect(sqlite.open(KEY)).rejects.toThrow(NotEncryptedError);
  expect(fs.statSync(inFolder('journal.db')).size).toBe(0);
});

test('a journal whose key is gone is set aside, outlasts a sign-out, and still opens with that key', async () => {
  await writeJournal(KEY);
  await expect(sqlite.open(OTHER_KEY)).rejects.toThrow(WrongDatabaseKeyError);

  fs.writeFileSync(inFolder('journal.db-journal'), '');
  await sqlite.setAside('old');
  expect(await sqlite.exists()).toBe(false);
  await writeJournal(OTHER_KEY);
  await sqlite.erase();
  expect(fs.readdirSync(folder).sort()).toEqual(['journal.db.old', 'journal.db.old-journal']);

  fs.renameSync(inFolder('journal.db.old'), inFolder('journal.db'));
  const connection = await sqlite.open(KEY);
  expect(await connection.query('select name from signers')).toEqual([['Specimen']]);
  await connection.close();
});
