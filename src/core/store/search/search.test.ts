import fc from 'fast-check';

import { uploadSamples } from '../../../../dev/node/upload-samples';
import { FIRST_NAMES, LAST_NAMES, SINGLE_DOCUMENTS } from '../../../../dev/samples/vocabulary';
import { snapshotNotary } from '../../../../dev/server/rollback';
import { startScratchServer } from '../../../../dev/server/start';
import type { SearchKey } from '../../formats/encryption/keys';
import { tokenizer } from '../../formats/search/tokens';
import { wordsIn } from '../../formats/search/words';
import type { FeedPage } from '../../formats/wire/journal';
import { matches, readingsOf, wordsOf } from '../../model/search';
import type { EntryFilter, JournalSource, PageRequest } from '../../model/source';
import { on, openOffice, rewrite } from '../../sync/__tests__/office';

const { newPhone, server } = openOffice(startScratchServer);

async function find(
  source: JournalSource,
  filter: EntryFilter,
  page: PageRequest = { order: 'oldest', limit: 50 },
  pages = 3,
): Promise<number[]> {
  const { items, next } = await source.summaries(filter, page);
  const rest = next && pages > 1 ? await find(source, filter, { ...page, after: next }, pages - 1) : [];
  return [...items.map(({ seq }) => seq), ...rest];
}

/** First name, last name, ID number and title as recorded, then what someone types to find them. */
// prettier-ignore
const RECORDED_AND_TYPED: [string[], string[]][] = [
  [['José', 'Muñoz-García', 'D1234567', 'Grant Deed'],
    ['jose', 'JOSÉ', 'Jose\u0301', 'munoz garcia', 'García', 'munozgarcia', 'Muñoz, José', ' jos  mun ', 'd1234567', 'D123 4567', 'D-123-4567', '#D1234567', '1234567', 'Ｄ１２３', 'deed grant']],
  [['Siobhan', 'O’Brien', 'B650-4321-5678', 'Owner’s Affidavit'],
    ["o'brien", 'OBRIEN', 'O Brien', 'brien', 'siobhan\u00a0obrien\n', 'Sio\u200bbhan', 'B65043215678', 'b650 4321', '5678', 'B650–4321', 'owners', "owner's aff"]],
  [['MARIA', 'DELACRUZ', '987 654 321', 'Form I-9'],
    ['de la Cruz', 'Maria de la Cruz', '"Delacruz"', '987654321', '987-654-321', 'maria 987 654 321', 'i9', 'I-9']],
  [['Łukasz', 'Van der Straße', 'WDL*AB12', 'Power of Attorney'], ['lukasz', 'vanderstrasse', 'strasse', 'WDLAB12', 'power of att']],
  [['小明', '王', 'E00112233', '100% Release'], ['王', '王小明', '100%']],
];

test('what people type finds the entry, on the phone and in the viewer', async () => {
  const phone = await newPhone();
  for (const [[firstName, lastName, idNumber, title]] of RECORDED_AND_TYPED)
    await phone.record({
      signers: [{ firstName, middleName: undefined, lastName, idNumber }],
      documents: [title!],
    });
  await phone.sync();

  const expected = [
    ...RECORDED_AND_TYPED.flatMap(([, typed], at) => typed.map((text) => ({ text, seqs: [at + 1] }))),
    ...['jose obrien', 'arcia', "x' or 1=1 --", 'j_se', 'x'.repeat(100_000)].map((text) => ({
      text,
      seqs: [],
    })),
    ...['', '  ', '\0'].map((text) => ({ text, seqs: [1, 2, 3, 4, 5] })),
  ];
  for (const source of [phone.journal, await phone.viewer()]) {
    const found = expected.map(async ({ text }) => ({ text, seqs: await find(source, { text }) }));
    expect(await Promise.all(found)).toEqual(expected);
  }
});

test('in any script, the start of a field matches it, and the server’s tokens do not hide the match', () => {
  const tokens = tokenizer(new Uint8Array(32) as SearchKey);
  const characters = fc.array(fc.constantFrom(..."abs12 -'’éßİΣσщ王明𠮷さ김ع😀\u0301"), { maxLength: 12 });
  fc.assert(
    fc.property(characters, characters, (start, rest) => {
      const words = wordsIn([[...start, ...rest].join('')]);
      const readings = readingsOf(start.join(''));
      expect(matches(readings, words)).toBe(readings.length > 0);
      for (const reading of readings.filter((each) => matches([each], words)))
        expect(tokens.ofEntry(words)).toEqual(expect.arrayContaining(tokens.ofReading(reading)));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('the phone’s index, the viewer and a plain reading of every entry agree, page by page', async () => {
  const phone = await newPhone();
  await uploadSamples(phone.device, { count: 1_100 });
  await phone.sync();
  const viewer = await phone.viewer();
  const { items } = await phone.journal.entries({}, { order: 'oldest', limit: 1_100 });
  const records = items.map(({ record }) => record);

  const field = fc.oneof(
    fc.constantFrom(...FIRST_NAMES, ...LAST_NAMES),
    fc.constantFrom(...SINGLE_DOCUMENTS.map(({ title }) => title)),
    fc.constantFrom(...records.map(({ signers }) => signers[0]!.idNumber!)),
  );
  const start = fc
    .tuple(field, fc.integer({ min: 1, max: 12 }))
    .map(([text, length]) => text.slice(0, length));
  const date = fc.option(fc.constantFrom(...records.map(({ localDate }) => localDate)), {
    nil: undefined,
    freq: 2,
  });
  const filters = fc.record({
    text: fc.array(start, { maxLength: 2 }).map((words) => words.join(' ')),
    from: date,
    to: date,
  });
  const pages = fc.record({
    order: fc.constantFrom('newest', 'oldest'),
    limit: fc.integer({ min: 1, max: 15 }),
  });
  const entries = records.map((record) => ({ ...record, words: wordsOf(record) }));

  await fc.assert(
    fc.asyncProperty(filters, pages, async (filter, page) => {
      const { text, from = '', to = '9' } = filter;
      const readings = readingsOf(text);
      const seqs = entries
        .filter(
          ({ localDate, words }) =>
            localDate >= from && localDate <= to && (!text || matches(readings, words)),
        )
        .map(({ deviceSeq }) => deviceSeq);
      const expected = (page.order === 'newest' ? seqs.reverse() : seqs).slice(0, 3 * page.limit);
      expect(await find(phone.journal, filter, page)).toEqual(expected);
      expect(await find(viewer, filter, page)).toEqual(expected);
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('the index follows entries that are renumbered by a fork, or become readable late', async () => {
  const office = await newPhone();
  const car = await newPhone(office);
  await uploadSamples(office.device, { count: 511 });
  const restore = await snapshotNotary(server().database, office.journal.notaryId);
  await office.notarize('Zyzzyva');
  await office.sync();
  await restore();
  await car.notarize('Quixote');
  await car.sync();

  const damage = ({ items }: FeedPage) => items.forEach((item) => item.seq === 512 && (item.sealed = 'AAAA'));
  office.line.meddle = on('GET /ledger?position=511', rewrite(damage));
  await office.sync();
  expect(await find(office.journal, { text: 'zyzzyva' })).toEqual([513]);
  expect(await find(office.journal, { text: 'quixote' })).toEqual([]);

  office.line.meddle = undefined;
  await office.relaunch();
  await office.sync();
  expect(await find(office.journal, { text: 'quixote' })).toEqual([512]);
});
