import fc from 'fast-check';

import { listEntries } from './list-entries';
import { indexThrough } from './word-index';
import { nodeDevice } from '../../../../dev/node/devices';
import { seededRandom } from '../../../../dev/samples/random';
import { FIRST_NAMES, LAST_NAMES } from '../../../../dev/samples/vocabulary';
import { termsText, wordsIn } from '../../formats/search/words';
import { matches, queryOf } from '../../rules/search';
import { openDatabase } from '../database/database';
import { entries } from '../database/schema';

const ENTRIES = 26_000;

test('an index of several shelves, built in steps, finds what a plain reading does', async () => {
  const random = seededRandom(3);
  const signers = Array.from({ length: ENTRIES }, (_, at) => {
    const fields = [random.pick(FIRST_NAMES), random.pick(LAST_NAMES), `D${random.digits(7)}`];
    return { seq: at + 1, fields, dates: ['2026-01-05'], terms: termsText(wordsIn(fields)) };
  });
  const device = nodeDevice();
  const database = await openDatabase(await device.sqlite.open(new Uint8Array(32)));
  const rows = signers.map(({ seq, terms }) => ({
    seq,
    localDate: '2026-01-05',
    words: terms,
    summary: {},
  }));
  await database.write((tables) => tables.insertRows(entries, rows));
  for (const settled of [5_000, 13_000, ENTRIES]) await indexThrough(database, settled, async () => {});

  const typed = fc
    .tuple(fc.nat(ENTRIES - 1), fc.subarray([0, 1, 2], { minLength: 1 }), fc.integer({ min: 1, max: 9 }))
    .map(([at, fields, length]) =>
      fields.map((field) => signers[at].fields[field].slice(0, length)).join(' '),
    );
  const agrees = fc.asyncProperty(typed, fc.constantFrom('newest', 'oldest'), async (text, order) => {
    const query = queryOf({ text });
    const expected = signers.filter((signer) => matches(query, signer)).map(({ seq }) => seq);
    if (order === 'newest') expected.reverse();

    const pageAfter = (after?) =>
      database.read((tables) => listEntries(tables, { text }, { order, limit: 6, after }));
    const first = await pageAfter();
    const found = [...first.items, ...(first.next ? (await pageAfter(first.next)).items : [])];
    expect(found.map(({ seq }) => seq)).toEqual(expected.slice(0, 12));
  });
  await fc.assert(agrees, { seed: 7, numRuns: 80 }).finally(() => database.close().then(device.discard));
});
