import fc from 'fast-check';

import { uploadSamples } from '../../../../dev/node/upload-samples';
import { sampleEntry } from '../../../../dev/samples/entries';
import { snapshotNotary } from '../../../../dev/server/rollback';
import { startScratchServer } from '../../../../dev/server/start';
import type { SearchKey } from '../../formats/encryption/keys';
import { tokenizer } from '../../formats/search/tokens';
import { termsText, wordsIn } from '../../formats/search/words';
import type { FeedPage } from '../../formats/wire/journal';
import { keysOf } from '../../lists';
import { FIELDS } from '../../model/fields/table';
import { valuesOf } from '../../model/fields/values';
import type { EntryFilter, JournalSource, PageRequest } from '../../model/source';
import { archiveOf, verify } from '../../output/archive/__tests__/archives';
import { matches, queryOf } from '../../rules/search';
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

const BARE = { place: undefined, notes: undefined };
const NOBODY = Object.fromEntries(
  'firstName middleName street city postal phone idNumber idIssuer idIssued idExpires idType'
    .split(' ')
    .map((key) => [key, undefined]),
);

/** The phone, the viewer and a verified archive must each find just these numbers. */
async function expectFound(phone, cases: [filter: string | EntryFilter, seqs: number[]][]) {
  await phone.sync();
  const archive = await verify((await archiveOf(phone.journal)).zip, {
    keys: await phone.journal.serverKeys(),
  });
  for (const source of [phone.journal, await phone.viewer(), archive.source]) {
    const found = cases.map(async ([filter]) => [
      filter,
      await find(source, typeof filter === 'string' ? { text: filter } : filter),
    ]);
    expect(await Promise.all(found)).toEqual(cases);
  }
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
      ...BARE,
      signers: [{ ...NOBODY, firstName, lastName, idNumber }],
      documents: [title!],
    });
  await phone.sync();

  const expected = [
    ...RECORDED_AND_TYPED.flatMap(([, typed], at) => typed.map((text) => ({ text, seqs: [at + 1] }))),
    ...['jose obrien', 'arcia', "x' or 1=1 --", 'j_se', '#', ' - ', '@act:', 'x'.repeat(100_000)].map(
      (text) => ({
        text,
        seqs: [],
      }),
    ),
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
      const { readings } = queryOf({ text: start.join('') });
      const fitting = readings.filter((each) =>
        matches({ tags: [], readings: [each] }, { dates: [''], terms: termsText(words) }),
      );
      expect(fitting.length > 0).toBe(readings.length > 0);
      for (const reading of fitting)
        expect(tokens.ofEntry(words)).toEqual(expect.arrayContaining(tokens.ofReading(reading)));
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('all that the notary recorded finds the entry, and so does its number', async () => {
  const phone = await newPhone();
  await phone.notarize('', {
    ...BARE,
    signers: [{ ...NOBODY, lastName: 'Adams', street: '25 Elm', idType: 'drivers_license' }],
  });
  await phone.record({
    ...{ label: 'Escrow #88-1234', place: 'St. Mary’s Hospital', notes: 'Her daughter\nheld the clipboard.' },
    ...{ mode: 'electronic', platform: 'SignWell', customValues: { own1: 'Acme Title' } },
    signers: [
      {
        ...{ ...NOBODY, lastName: 'Baker', street: '77 Juniper Way', city: 'Folsom', postal: '95630' },
        ...{ phone: '9165550142', email: 'pat@example.org', dob: '1965-03-07', idType: 'passport' },
        customValues: { own2: 'Retired pilot' },
      },
    ],
    documents: [
      {
        ...{ title: 'Deed', actType: 'jurat', kind: 'other', county: 'Travis', docDate: '2020-05-04' },
        ...{
          customValues: { own3: 'Parcel 9' },
          act: { capacity: 'Trustee', principal: 'Quill Family Trust' },
        },
      },
    ],
  });
  // prettier-ignore
  const typed = [
    'escrow', '#88-1234', '881234', "mary's hosp", 'clipboard daughter', 'signwell', 'electronic', 'acme', '77 juniper', 'folsom 95630',
    '(916) 555-0142', '555-0142', 'pat@example.org', '3/7/65', 'March 7, 1965', '5/4/2020', 'passport', 'pilot', 'jurat',
    'travis', 'parcel 9', 'trustee', 'quill', '#2', '# 2', 'No. 2', 'Entry #2', '2.1', 'line 2.1',
  ];
  await expectFound(phone, [
    ...typed.map((text) => [text, [2]]),
    ['2', [1, 2]],
    ['#3', []],
    ['Li', []],
    ['3/8/65', []],
  ]);
});

test('every field that holds typed text or a date is searched', () => {
  const untyped = ['count', 'money', 'choice', 'yesNo', 'mark', 'image'];
  const missed = keysOf(FIELDS).filter(
    (key) => !FIELDS[key].searched && valuesOf(key).some(({ type }) => !untyped.includes(type)),
  );
  expect(missed).toEqual(['notOnId']);
});

test('a correction finds its entry by either spelling, and the list shows the right one', async () => {
  const phone = await newPhone();
  const { record } = await phone.notarize('Smyth');
  for (const value of ['Smithe', 'Schmidt']) {
    const fields = [{ ownerId: record.signers[0].id, key: 'lastName', value }];
    await phone.journal.correct(record.id, { text: 'Misspelled.', fields });
  }
  await expectFound(
    phone,
    ['smyth', 'smithe', 'schmidt affidavit', 'misspelled'].map((text) => [text, [1]]),
  );
  expect(await phone.rows()).toEqual(['1 Schmidt synced']);
});

test('a whole ID number finds the entry that kept its last four, and no other that ends in them', async () => {
  const phone = await newPhone();
  for (const signer of [{ idNumber: '4567' }, { idNumber: 'F999-4567' }, { street: '4567 Elm' }])
    await phone.record({ signers: [{ ...NOBODY, lastName: 'Adams', ...signer }] });
  await expectFound(phone, [
    ...['D1234567', 'D12-345-67', 'adams d123 4567'].map((text) => [text, [1]]),
    ['D1234568', []],
    ['4567', [1, 2, 3]],
  ]);
});

test('filters follow the entry as it now stands, alone and with words', async () => {
  const phone = await newPhone();
  const jurat = { title: 'Affidavit', actType: 'jurat', kind: 'other' };
  const { record: adams } = await phone.notarize('Adams');
  await phone.notarize('Baker', { declinedReason: 'No acceptable ID', actType: 'jurat', documents: [] });
  await phone.notarize('Clark', {
    documents: ['Deed', { ...jurat, act: { declinedReason: 'Blank pages' } }],
  });
  const { record: davis } = await phone.notarize('Davis', { documents: [jurat] });
  await phone.journal.correct(adams.id, { text: 'Twice.', void: true });
  await phone.journal.correct(davis.id, { text: 'Twice.', void: true });
  const fields = [{ ownerId: davis.documents[0].id, key: 'actType', value: 'oath' }];
  await phone.journal.correct(davis.id, { text: 'Once, and an oath.', void: false, fields });
  await expectFound(phone, [
    [{ act: 'jurat' }, [2, 3]],
    [{ act: 'oath' }, [4]],
    [{ status: 'declined' }, [2, 3]],
    [{ status: 'void' }, [1]],
    [{ status: 'completed' }, [3, 4]],
    [{ status: 'declined', act: 'acknowledgment', text: 'blank' }, [3]],
    [{ status: 'declined', text: '#1' }, []],
  ]);
});

test('signers who signed on different days are each found, and their fees counted, on their own', async () => {
  const phone = await newPhone();
  await uploadSamples(phone.device, { count: 511 });
  const signedWhere = { utcOffsetMinutes: -480, location: { status: 'unavailable' } };
  const moments = ['2020-02-01T04:00:00.000Z', '2020-02-02T18:00:00.000Z'];
  const content = await sampleEntry(phone.journal, 1, {
    signers: [{}, {}],
    documents: [{ title: 'Deed', actType: 'acknowledgment', kind: 'other', act: { feeCents: 1500 } }],
    performed: { ...signedWhere, at: moments[0] },
    amounts: { feeCents: 3000, travelFeeCents: 4000 },
  });
  content.signers.forEach((signer, at) => Object.assign(signer, { signedWhere, signedAt: moments[at] }));
  const { record } = await phone.journal.submit(content);
  await phone.sync();

  for (const source of [phone.journal, await phone.viewer()]) {
    const days = ['2020-01-31', '2020-02-01', '2020-02-02'].map((day) =>
      find(source, { from: day, to: day }),
    );
    expect(await Promise.all(days)).toEqual([[512], [], [512]]);
  }
  const totals = () => phone.journal.dayTotals({ to: '2020-12-31' });
  expect(await totals()).toMatchObject([
    { localDate: '2020-01-31', entries: 1, feeCents: 1500, travelFeeCents: 4000 },
    { localDate: '2020-02-02', entries: 0, feeCents: 1500, travelFeeCents: 0 },
  ]);
  const fields = [{ line: 2, key: 'feeCents', value: '500' }];
  await phone.journal.correct(record.id, { text: 'Less.', fields, amounts: { feeCents: 2000 } });
  expect(await totals()).toMatchObject([{ feeCents: 1500 }, { feeCents: 500 }]);
  await phone.journal.correct(record.id, { text: 'Twice.', void: true });
  expect(await totals()).toEqual([]);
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
