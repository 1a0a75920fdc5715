import { MANIFEST } from './layout';
import { readZip, shortened, type RandomAccess, type ZipEntry } from './zip/reader';
import { Fault } from '../verify/verify-ledger';

/** The spreadsheet of several hundred thousand entries. */
const LARGEST_FILE_BYTES = 1_000_000_000;
/** What macOS and Windows add when someone unzips an archive and zips it again. */
const CLUTTER = /(^|\/)(\.DS_Store|Thumbs\.db|desktop\.ini|\._[^/]+)$/i;
/** Unzipped, such a file could land on top of a verified one. */
const ESCAPING = /[\\\0-\x1f\x7f]|^\w:|^\/|\/\.?\/|(^|\/)[. ]{2,}(\/|$)/;

const strayFile = (path: string) =>
  new Fault(`The archive holds a file that is no part of the journal: ${shortened(path)}`);

/** The folders that a path lies in, from the top one's empty name down. */
const foldersOf = (name: string) => [
  '',
  ...Array.from(name.matchAll(/\//g), ({ index }) => name.slice(0, index + 1)),
];

/** An archive's files by path from its root, which is further down if it was zipped again. */
export async function archiveFiles(zip: RandomAccess) {
  const entries = await readZip(zip);
  const escaping = entries.find(({ name }) => ESCAPING.test(name));
  if (escaping) throw strayFile(escaping.name);

  const isAdded = ({ name }: ZipEntry) => name.endsWith('/') || CLUTTER.test(name);
  const own = entries.filter((entry) => !isAdded(entry));
  const root = own.find(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`))?.name.slice(0, -MANIFEST.length);
  if (root === undefined) throw new Fault('This ZIP file is not a Sealbook archive.');

  const files = new Map<string, ZipEntry>();
  for (const entry of own) {
    if (!entry.name.startsWith(root)) throw strayFile(entry.name);
    files.set(entry.name.slice(root.length), entry);
  }

  const folders = new Set(own.flatMap(({ name }) => foldersOf(name)));
  for (const { name, read } of entries.filter(isAdded)) {
    const isPlaced = foldersOf(name).every(
      (folder) => folders.has(folder) || `/${folder}`.includes('/__MACOSX/'),
    );
    if (!isPlaced) throw strayFile(name);
    await read(name.endsWith('/') ? 0 : LARGEST_FILE_BYTES);
  }

  const unread = new Set(files.keys());

  /** A missing file reads as empty. */
  async function read(path: string, maxBytes = LARGEST_FILE_BYTES): Promise<Uint8Array> {
    unread.delete(path);
    return files.get(path)?.read(maxBytes) ?? new Uint8Array();
  }

  return {
    paths: [...files.keys()],
    has: (path: string) => files.has(path),
    read,

    /** Refuses any file that nothing has asked for, unless it is excused. */
    async refuseLeftovers(isExcused: (path: string) => boolean): Promise<void> {
      for (const path of unread) {
        if (!isExcused(path)) throw strayFile(path);
        // Its own header could still give it a record's name.
        await read(path);
      }
    },
  };
}
