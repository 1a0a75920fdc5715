import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

import { verify } from './__tests__/archives';
import { rawZip, unicodePath } from './__tests__/raw-zip';
import { ZIP_TRICKS } from './__tests__/zip-tricks';
import { Fault } from '../verify/verify-ledger';

// Format 1 is the harder case, since any file may lie in its readable/ folder.
const files = unzipSync(readFileSync('dev/fixtures/1.0/archive.zip'));
const keys = JSON.parse(readFileSync('dev/fixtures/1.0/server-key.json', 'utf8'));
const entries = Object.entries(files).map(([name, content]) => ({ name, content }));

const withFiles = (...names) => rawZip([...entries, ...names.map((name) => ({ name, content: '{}' }))]);

test.each([
  ['as it is', () => rawZip(entries)],
  [
    'deflated inside a folder',
    () => zipSync({ Journal: files, __MACOSX: { Journal: { '._records': new Uint8Array(9) } } }),
  ],
  [
    'with what macOS and Windows add',
    () => withFiles('desktop.ini', '._archive.json', 'records/.DS_Store', 'images/000001/Thumbs.db'),
  ],
  ['under ./', () => rawZip(entries.map((entry) => ({ ...entry, name: `./${entry.name}` })))],
  [
    'in a folder whose name has two encodings',
    () =>
      rawZip(
        entries.map(({ name, content }) => {
          const legacy = Buffer.from(`Núñez/${name}`, 'latin1');
          return { name: legacy, content, extra: unicodePath(legacy, `Núñez/${name}`) };
        }),
      ),
  ],
])('accepts an archive zipped again %s', async (_how, zip) => {
  expect((await verify(zip(), { keys })).findings.entries).toBeGreaterThan(0);
});

test.each(Object.entries(ZIP_TRICKS))('refuses %s', async (_trick, zipWith) => {
  await expect(verify(zipWith(entries), { keys })).rejects.toThrow(Fault);
});

test.each([
  'records/000003.jsonl',
  'RECORDS/000001.jsonl',
  'images/000001/extra.png',
  'server-key.json',
  'superseded/000001.jsonl',
  'readable/../archive.json',
  'readable/.. /archive.json',
  'readable\\..\\archive.json',
  '/records/000001.jsonl',
  'records//000001.jsonl',
  '__MACOSX/../records/000001.jsonl',
  '__MACOSX/records/000001.jsonl',
  '../desktop.ini',
  'C:/desktop.ini',
  'records/000001.jsonl/.DS_Store',
  'records/000001.jsonl\0/.DS_Store',
  'Entry 3 is void/.DS_Store',
])('refuses a file that the journal does not account for: %j', async (name) => {
  await expect(verify(withFiles(name), { keys })).rejects.toThrow(`no part of the journal: ${name}`);
});

test('refuses two files of one name, since a reader could be shown the other', async () => {
  await expect(verify(withFiles('records/000001.jsonl'), { keys })).rejects.toThrow('duplicate filename');
});
