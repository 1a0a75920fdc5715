import { crc32 } from 'node:zlib';

import { unzipSync } from 'fflate';
import { unzipRaw } from 'unzipit';

import { concatBytes, fromUtf8, toUtf8 } from '../bytes';
import { directoryEnd, directoryEntry, fileHeader } from './zip-records';
import { zipWriter } from './zip-writer';

async function zipped(fill) {
  const chunks = [];
  const zip = zipWriter(async (chunk) => void chunks.push(chunk));
  await fill(zip);
  await zip.end();
  return concatBytes(...chunks);
}

test('whole and streamed files come back, each with its CRC in both places', async () => {
  async function* pieces() {
    yield* ['Zoë, ', '', 'Núñez'];
  }
  const bytes = await zipped(async (zip) => {
    await zip.stream('streamed.csv', pieces());
    await zip.add('folder/whole.txt', 'Deed');
  });
  const files = Object.entries(unzipSync(bytes));
  expect(files.map(([path, content]) => [path, fromUtf8(content)])).toEqual([
    ['streamed.csv', 'Zoë, Núñez'],
    ['folder/whole.txt', 'Deed'],
  ]);
  for (const [, content] of files) {
    const crc = Buffer.from(Uint32Array.of(crc32(content)).buffer).toString('latin1');
    expect(Buffer.from(bytes).toString('latin1').split(crc)).toHaveLength(3);
  }
});

test('holds more than 65,535 files', async () => {
  const bytes = await zipped(async (zip) => {
    for (let file = 1; file <= 65_540; file++) await zip.add(String(file), 'x');
  });
  expect(fromUtf8(unzipSync(bytes, { filter: ({ name }) => name === '65540' })['65540'])).toBe('x');
});

test('finds a file that lies past 4 GiB', async () => {
  const [offset, content] = [5e9, toUtf8('Deed')];
  const file = {
    name: toUtf8('far.txt'),
    savedAt: new Date(),
    crc: crc32(content),
    size: 4,
    streamed: false,
  };
  const [stored, entry] = [concatBytes(fileHeader(file), content), directoryEntry(file, offset)];
  const tail = concatBytes(stored, entry, directoryEnd(1, offset + stored.length, entry.length));
  const { entries } = await unzipRaw({
    getLength: async () => offset + tail.length,
    read: async (start, length) =>
      Uint8Array.from({ length }, (_, index) => tail[start + index - offset] ?? 0),
  });
  expect([entries[0].name, await entries[0].text()]).toEqual(['far.txt', 'Deed']);
});
