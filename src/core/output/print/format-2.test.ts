import { copyRequest, printed } from './__tests__/printed';
import { additionsFor } from './copy/additions';
import { quickCryptography } from '../../../../dev/node/cryptography';
import { signUpNotary } from '../../../../dev/node/notary';
import { sampleEntry, sampleRefinance } from '../../../../dev/samples/entries';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { saveCommission } from '../../account/setup';
import { toBase64, toUtf8 } from '../../bytes';
import { keysOf, sum } from '../../lists';
import { ADDITIONS } from '../../model/fields/shape';
import { OFFICE } from '../../model/office';
import { imagesOf } from '../../model/parts';
import { readOffice } from '../../rules/office-form';
import { ACT_COLUMNS, actRows } from '../archive/acts-csv';

let server, notary, journal;
let seed = 0;

beforeAll(async () => void (server = await startMemoryServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  notary = await signUpNotary(server.url, { cryptography: quickCryptography });
  journal = notary.journal;
  Object.assign(notary.device.clock, { utcOffsetMinutes: () => -480, timeZone: () => PACIFIC.timeZone });
  notary.device.clock.set(new Date('2026-01-10T16:30:00Z'));
});
afterEach(() => notary.close());

const PACIFIC = { utcOffsetMinutes: -480, timeZone: 'America/Los_Angeles' };
const [EVENING, MORNING] = ['2026-01-10T03:05:00.000Z', '2026-01-10T16:00:00.000Z'];
const near = (lat) => ({ ...PACIFIC, location: { status: 'ok', lat, lng: -121 } });
const named = (firstName, lastName, more = {}) => ({ firstName, middleName: undefined, lastName, ...more });
const ANN = named('Ann', 'Abara');
const BO = named('Bo', 'Quill');

/** Locks a sample after `shape` has changed it. */
async function record(options, shape = (_content): unknown => undefined) {
  const content = await sampleEntry(journal, ++seed, {
    signers: [ANN],
    documents: ['Deed'],
    notes: undefined,
    ...options,
  });
  await shape(content);
  return journal.submit(content);
}
const photo = ({ id }, text) => journal.drafts.addImage(id, toUtf8(text), 'image/jpeg');
const whole = (entry) => printed(notary, { kind: 'entry', entry });
const copy = async ({ record: { id } }, lines, additions = []) =>
  printed(notary, copyRequest(await journal.entry(id), lines, additions));
const EVERYTHING = keysOf(ADDITIONS);
const csv = async ({ record: { id } }) =>
  Array.from(actRows(await journal.entry(id)), (row) =>
    Object.fromEntries(row.map((value, at) => [ACT_COLUMNS[at], value])),
  );

test('each line is dated, timed and placed by its own signer', async () => {
  const entry = await record(
    {
      signers: [
        { ...ANN, idExpires: '2026-01-09' },
        { ...BO, idExpires: '2026-01-09' },
      ],
      place: 'Office',
      performed: { at: EVENING, ...near(38) },
    },
    ({ signers: [ann, bo] }) => {
      Object.assign(ann, { signedAt: EVENING, signedWhere: near(38) });
      Object.assign(bo, { signedAt: MORNING, signedWhere: near(39), signedPlace: 'Clinic' });
    },
  );
  const { rows } = await whole(entry);
  expect(rows[0]).toContain('Jan 9, 2026 7:05 PM PST Office Recorded Jan 10, 2026, 8:30 AM PST');
  expect(rows[1]).toContain('Jan 10, 2026 8:00 AM PST Clinic Recorded 8:30 AM');
  expect(rows[2]).toContain('38.00000, -121.00000 for Ann Abara; 39.00000, -121.00000 for Bo Quill');
  expect(rows.map((row) => row.includes('ID expired'))).toEqual([false, true, false]);

  const { text } = await copy(entry, [2], ['location', 'place']);
  expect(text).toMatch(/8:00 AM PST Clinic.*GPS 39.00000/);
  expect(text).not.toMatch(/Jan 9, 2026 7|38\.0|Office/);
  expect(await csv(entry)).toMatchObject([
    { Date: '2026-01-09', Time: '7:05 PM', 'Time zone': 'PST', Recorded: 'Jan 10, 2026, 8:30 AM PST' },
    { Date: '2026-01-10', Place: 'Clinic', GPS: '39.00000, -121.00000', 'ID expired at the time': 'Yes' },
  ]);
});

test('a late entry is marked everywhere, and a copy holds its reason and photo only when they are added', async () => {
  const entry = await record(
    { lateReason: 'No phones in the jail', performed: { at: EVENING, ...near(38) } },
    async (content) =>
      Object.assign(content.signers[0], {
        signedOnPaper: true,
        signature: await photo(content, 'the paper'),
      }),
  );
  const privately = ['No phones in the jail', toBase64(toUtf8('the paper'))];
  const heldIn = ({ markup }) =>
    ['Late entry', 'Signed on paper', ...privately].filter((one) => markup.includes(one));
  expect(heldIn(await whole(entry))).toHaveLength(4);
  expect(heldIn(await copy(entry, [1]))).toEqual(['Late entry', 'Signed on paper']);
  expect(heldIn(await copy(entry, [1], ['lateReason', 'paperLine']))).toHaveLength(4);
  expect((await csv(entry))[0]).toMatchObject({
    Status: 'Number pending; Late entry',
    'Why it is late': privately[0],
  });
});

test('each line has its own capacity and fee, and a declined one has no fee and is not counted', async () => {
  const documents = [
    {
      title: 'Deed',
      actType: 'acknowledgment',
      kind: 'other',
      act: { feeCents: 1_500, capacity: 'Trustee', principal: 'The Oak Trust' },
    },
    { title: 'Oath of office', actType: 'oath', kind: 'other', oral: true, act: { feeCents: 500 } },
    { title: 'Will', actType: 'jurat', kind: 'other', act: { declinedReason: 'It had blanks' } },
  ];
  const entry = await record({ documents, amounts: { feeCents: 2_000 } });
  const { rows, pages } = await printed(notary, { kind: 'journal', filter: {} });
  expect(pages[0]).toContain('1 entry · 2 acts');
  expect(rows[0]).toMatch(/As trustee for The Oak Trust.*\$15\.00/);
  expect(rows[1]).toMatch(/Oath of office Oath No document.*\$5\.00/);
  expect(rows[2]).toMatch(/^1\.3 Number pending Declined .*Declined: It had blanks.*No fee/);

  expect((await copy(entry, [1], EVERYTHING)).text).not.toMatch(/\$20|Will|Oath|eclined/);
  const declined = (await copy(entry, [3])).text;
  expect(declined).toMatch(/Declined.*No fee/);
  expect(declined).not.toMatch(/\$|blanks/);
  expect(await csv(entry)).toMatchObject([
    { Capacity: 'Trustee', 'For whom': 'The Oak Trust', 'Fee for this act': '15.00' },
    { 'Kind of document': 'No document' },
    { Status: 'Number pending; Declined', Declined: 'It had blanks', 'Fee for this act': undefined },
  ]);
});

test('other people are shown with whom they are there for, and a copy has only that signer’s', async () => {
  const entry = await record({ signers: [ANN, BO] }, ({ signers: [ann, bo], witnesses }) => {
    const other = { idMethod: 'personal_knowledge', source: 'manual', customValues: {} };
    const signing = { signature: ann.signature, signedAt: EVENING, signedWhere: near(38) };
    witnesses.push(
      {
        ...other,
        ...named('Pia', 'Penn', signing),
        id: crypto.randomUUID(),
        role: 'proxy',
        forIds: [ann.id],
      },
      {
        ...other,
        ...named('Ida', 'Iglesias'),
        id: crypto.randomUUID(),
        role: 'interpreter',
        forIds: [bo.id],
      },
    );
    Object.assign(ann, { signature: undefined, signedAt: undefined });
  });
  const { rows } = await whole(entry);
  expect(rows[0]).toMatch(/Jan 9, 2026 7:05 PM.*Signed for them by Pia Penn/);
  expect(rows[2]).toContain('Signs for Ann Abara Pia Penn');
  expect(rows[3]).toContain('Interpreter for Bo Quill Ida Iglesias');
  expect((await copy(entry, [1])).text).toContain('Signed for them by another person');
  const { text } = await copy(entry, [1], EVERYTHING);
  expect(text).toContain('Pia Penn');
  expect(text).not.toMatch(/Iglesias|Quill/);
  expect((await csv(entry))[1]).toMatchObject({
    'Other people': 'Ida Iglesias (Interpreter)',
    'Credible witnesses': '',
  });
});

test.each([
  [{ idCheck: 'signed' }, 'Barcode signed by California’s DMV'],
  [{ idCheck: 'mismatch' }, 'Barcode not confirmed'],
  [{ idType: 'passport', source: 'mrz' }, 'Passport, machine-readable zone scanned'],
  [{ idExpires: undefined, idExpired: true }, 'ID expired at the time'],
  [{ idExpires: undefined, notOnId: ['idExpires'] }, 'Not on the ID: Expiration date'],
  [{ language: 'es' }, 'Language shown: Spanish'],
  [{ phone: '9165550100' }, 'Phone: (916) 555-0100'],
])('a signer with %j is printed and copied with “%s”', async (signer, words) => {
  const entry = await record({ signers: [signer] });
  expect((await whole(entry)).rows[0]).toContain(words);
  expect((await copy(entry, [1], ['contact'])).rows[0]).toContain(words);
});

test('a protected address is in no copy, whatever is added, whoever shares it and however it was first spelled', async () => {
  const home = { street: '12 Hiden Lane', city: 'Quincy', postal: '95971' };
  const entry = await record({
    signers: [
      { ...ANN, ...home },
      { ...BO, ...home },
    ],
    place: '12 Hiden Lane, Quincy, CA 95971',
    location: near(39.93).location,
  });
  const revealing = /Hid+en|Quincy|95971|39\.93/;
  expect((await copy(entry, [1], EVERYTHING)).text).toMatch(revealing);

  const ownerId = entry.record.signers[0].id;
  const fields = [
    { ownerId, key: 'protectedAddress', value: 'yes' },
    { ownerId, key: 'street', value: '12 Hidden Lane' },
  ];
  await journal.correct(entry.record.id, { text: 'It is 12 Hidden Lane.', fields });
  for (const line of [1, 2]) expect((await copy(entry, [line], EVERYTHING)).text).not.toMatch(revealing);
  const { offered } = additionsFor([{ entry: await journal.entry(entry.record.id), lines: [1] }]);
  expect(offered.map(({ key }) => key)).not.toContain('location');
  expect((await whole(entry)).rows[0]).toMatch(
    /12 Hidden Lane.*Protected address: Yes.*Corrected from: 12 Hiden/,
  );
});

test('a corrected field shows both values, and a copy shows only the corrections of what it holds', async () => {
  const entry = await record({ signers: [named('Ann', 'Smyth', { idNumber: 'A111' }), BO] });
  const [ann, bo] = entry.record.signers.map(({ id }) => id);
  await journal.correct(entry.record.id, {
    text: 'Typing errors, and Quill is Kwill.',
    fields: [
      { ownerId: ann, key: 'lastName', value: 'Smith' },
      { ownerId: ann, key: 'idNumber', value: 'A222' },
      { ownerId: bo, key: 'lastName', value: 'Kwill' },
    ],
    amounts: { feeCents: 2_000 },
  });
  const both = /Ann Smith.*Corrected from: Ann Smyth.*Last name \(Ann Smith\) changed to Smith, from Smyth/;
  expect((await whole(entry)).text).toMatch(both);
  expect((await whole(entry)).text).toMatch(/No. A222.*Corrected from: No. A111/);

  const { text, rows } = await copy(entry, [1], ['corrections']);
  expect(text).toMatch(both);
  expect(text).not.toMatch(/A111|A222|Quill|Kwill/);
  expect(rows[0]).toContain('$20.00 for the whole entry');
  expect(rows.at(-1)).toContain('Notarial fee for the whole entry changed to $20.00, from $30.00');
  expect((await csv(entry))[0]).toMatchObject({
    Signer: 'Ann Smith',
    'Corrected values': expect.stringContaining('from Smyth'),
  });
});

test('a refinance embeds each image once', async () => {
  const content = await sampleRefinance(journal, 1);
  for (const signer of content.signers)
    signer.thumbprint.image = await photo(content, signer.id.repeat(8_400));
  const entry = await journal.submit(content);
  const bytes = sum([...(await journal.images(imagesOf(content))).values()].map(({ length }) => length));
  const { markup } = await whole(entry);
  expect(markup.match(/aria-label="Thumbprint"/g)).toHaveLength(24);
  expect(markup.length / bytes).toBeLessThan(1.5);
});

test('in Illinois the journal opens with the office, signature, changes, key and what to do on death', async () => {
  await record({});
  expect((await printed(notary, { kind: 'journal', filter: {} })).text).not.toContain('Key to abbreviations');

  await saveCommission(journal, { fullName: 'Dana Reyes', state: 'IL' });
  notary.device.clock.set(new Date('2026-03-01T20:00:00Z'));
  await record({});
  const id = journal.notaryId;
  const signature = await journal.items.addImage(id, toUtf8('<svg/>'), 'image/svg+xml');
  for (const [day, address] of [
    ['2026-02-01', '1 Lake St\nChicago'],
    ['2026-04-01', '9 Elm'],
    ['2026-04-01', '9 Elm St'],
    ['2026-05-01', '9 Elm St'],
  ]) {
    const typed = { address, phone: '3125550100', abbreviations: 'POA: power of attorney' };
    const { details } = readOffice(typed, day, await journal.items.find(OFFICE, id));
    await journal.items.save(OFFICE, { id, signature, ...details });
  }
  await notary.sync();

  const { pages, markup } = await printed(notary, { kind: 'journal', filter: {} });
  expect(markup).toContain(toBase64(toUtf8('<svg/>')));
  expect(pages[0]).toMatch(
    /Verify at https:\/\/sealbook.example\/verify.*9 Elm St · \(312\) 555-0100.*Deliver the journal to the Secretary of State/,
  );
  expect(pages[1].match(/\w+ \d+, 2026 (First entry here as \w+ \w+|Office: [^·]+)/g)).toEqual([
    'Jan 10, 2026 First entry here as Dana Whitlock',
    'Feb 1, 2026 Office: 1 Lake St, Chicago ',
    'Mar 1, 2026 First entry here as Dana Reyes',
    'Apr 1, 2026 Office: 9 Elm St ',
  ]);
  expect(pages[1]).toMatch(/Key to abbreviations.*POA: power of attorney.*Page 2 of 4/);
});
