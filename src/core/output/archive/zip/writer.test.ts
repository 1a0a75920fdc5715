import { TextWriter, Uint8ArrayReader, ZipReader } from '@zip.js/zip.js/index-native.cjs';

import { readZip } from './reader';
import { zipWriter } from './writer';
import { concatBytes, fromUtf8 } from '../../../bytes';
import { readerOf } from '../__tests__/archives';

async function zipped(fill) {
  const chunks = [];
  const zip = zipWriter(
    async (chunk) => void chunks.push(chunk),
    async () => {},
  );
  await fill(zip);
  await zip.end();
  return concatBytes(...chunks);
}

test('whole and streamed files come back, with the right checksums', async () => {
  async function* pieces() {
    yield* ['Zoë, ', '', 'Núñez'];
  }
  const long = 'Deed '.repeat(60_000);
  const bytes = await zipped(async (zip) => {
    await zip.stream('streamed.csv', pieces());
    await zip.add('folder/whole.txt', long);
    await zip.add('empty', '');
  });
  const files = (await new ZipReader(new Uint8ArrayReader(bytes)).getEntries()).map(async (file) => [
    file.filename,
    await file.getData(new TextWriter(), { checkCrc32: true, strictness: 'tolerant' }),
  ]);
  expect(await Promise.all(files)).toEqual([
    ['streamed.csv', 'Zoë, Núñez'],
    ['folder/whole.txt', long],
    ['empty', ''],
  ]);
});

test('holds more than 65,535 files', async () => {
  const bytes = await zipped(async (zip) => {
    for (let file = 1; file <= 65_540; file++) await zip.add(String(file), 'x');
  });
  const entries = await readZip(readerOf(bytes));
  expect([entries.length, fromUtf8(await entries.at(-1).read(1))]).toEqual([65_540, 'x']);
});
