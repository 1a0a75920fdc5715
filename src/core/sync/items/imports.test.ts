import { hash, randomUUID } from 'node:crypto';

import { startScratchServer } from '../../../../dev/server/start';
import { IMPORT_PART, PAPER_BOOK } from '../../model/earlier';
import { importedRowsCsv, paperBooksCsv } from '../../output/earlier-csv';
import { earlierIn, importedFiles } from '../../rules/imports/earlier';
import { readEarlierJournal } from '../../rules/imports/read';
import { countNew, saveImport } from '../../rules/imports/save';
import { searchEarlier } from '../../rules/imports/search';
import { undoImport } from '../../rules/imports/undo';
import { openOffice } from '../__tests__/office';

const { newPhone } = openOffice(startScratchServer);

const SPRING = [
  '3/7/25,José O’Brien,Ack,Grant Deed,4567,15,=parrot',
  '3/8/25,Noor Haddad,J,Affidavit,F7654321,15,',
  '3/8/25,Noor Haddad,J,Affidavit,F7654321,15,',
];

async function fileOf(lines) {
  const text = ['Date,Signer,Act,Document,ID No.,Fee,Remarks', ...lines].join('\n');
  return { ...(await readEarlierJournal(text)), fileName: 'old.csv', fingerprint: hash('sha256', text) };
}

const save = ({ journal: { items } }, file, report = () => {}) =>
  saveImport(file, { items, report, today: '2027-01-08', randomId: randomUUID });

const found = async ({ items }, filter = {}) =>
  (await searchEarlier(items, filter, 50, async () => {})).rows.map(({ row }) => row.lastName);

test('imported rows are found on the phone and in the viewer, and stay out of the ledger and the totals', async () => {
  const phone = await newPhone();
  await save(phone, await fileOf(SPRING));
  await phone.sync();

  for (const source of [phone.journal, await phone.viewer()]) {
    const texts = ['jose obrien', 'grant d', 'parrot', 'D1234567', 'March 7, 2025'].map((text) => ({ text }));
    for (const filter of [...texts, { act: 'acknowledgment' }, { to: '2025-03-07' }])
      expect([filter, await found(source, filter)]).toEqual([filter, ['O’Brien']]);
    for (const filter of [{ text: 'addad' }, { text: '#2' }, { text: '#' }, { status: 'void' }])
      expect(await found(source, filter)).toEqual([]);
  }
  expect([await phone.rows(), await phone.journal.dayTotals({})]).toEqual([[], []]);
  expect((await phone.notarize('Adams')).seq).toBe(1);
});

test('the same file from two phones is one import, and is undone as one', async () => {
  const office = await newPhone();
  const car = await newPhone(office);
  const file = await fileOf(SPRING);
  for (const phone of [office, car]) await save(phone, file);
  for (const phone of [office, car, office]) await phone.sync();

  expect(await found(office.journal)).toEqual(['Haddad', 'Haddad', 'O’Brien']);
  expect(await importedFiles(office.journal.items)).toHaveLength(1);
  expect(await countNew(car.journal.items, file)).toBe(0);

  await undoImport(office.journal.items, file.fingerprint);
  for (const phone of [office, car]) await phone.sync();
  expect([await found(car.journal), (await car.journal.items.list(IMPORT_PART)).items]).toEqual([[], []]);
  expect(await countNew(car.journal.items, file)).toBe(3);
});

test('undoing an import that is still arriving leaves none of its rows on any device', async () => {
  const office = await newPhone();
  const car = await newPhone(office);
  const file = await fileOf(SPRING);
  const { items } = office.journal;
  const slowly = {
    async save(kind, value) {
      if (kind === IMPORT_PART) for (const phone of [office, car]) await phone.sync();
      await items.save(kind, value);
    },
  };
  await save({ journal: { items: slowly } }, file);
  expect(await importedFiles(car.journal.items)).toMatchObject([{ rowCount: 3, rowsHere: 0 }]);

  await undoImport(car.journal.items, file.fingerprint);
  for (const phone of [office, car, car, office]) await phone.sync();
  for (const source of [office.journal, car.journal, await car.viewer()])
    expect((await source.items.list(IMPORT_PART)).items).toEqual([]);
});

test('a file that was mended in Excel, which rewrites its dates and figures, adds only the mended row', async () => {
  const phone = await newPhone();
  const lines = (date, id, fee) => [`${date},Kim Lee,Ack,Will,${id},${fee},`];
  await save(phone, await fileOf(lines('2025-03-07 09:05:00', '0042', '15.50')));
  const mended = [...lines('3/7/2025 9:05', '42', '15.5'), '3/9/2025,Al Ray,Ack,Will,,15,'];
  expect(await countNew(phone.journal.items, await fileOf(mended))).toBe(1);
  for (const other of [lines('7/3/2025 9:05', '42', '15.5'), lines('3/7/2025 9:50', '42', '15.5')])
    expect(await countNew(phone.journal.items, await fileOf(other))).toBe(1);
});

test('a later export adds only its new rows, and keeps the shared ones when the first is undone', async () => {
  const phone = await newPhone();
  const [first, later] = [await fileOf(SPRING), await fileOf([...SPRING, '6/1/25,Kim Lee,Ack,Will,,15,'])];
  await save(phone, first);
  expect(await countNew(phone.journal.items, later)).toBe(1);
  await save(phone, later);
  expect(await found(phone.journal)).toHaveLength(4);
  await undoImport(phone.journal.items, first.fingerprint);
  expect(await found(phone.journal)).toHaveLength(4);
});

test('the export keeps the order of a day’s rows', async () => {
  const phone = await newPhone();
  await save(phone, await fileOf(['3/8/25,Cy Cole', '3/7/25,Al Ames', '3/7/25,Bo Bell']));
  expect(await importedRowsCsv(phone.journal.items)).toMatch(/Ames.*Bell.*Cole/s);
});

test('a canceled import leaves nothing; one that is cut off says so, and importing again completes it', async () => {
  const phone = await newPhone();
  const file = await fileOf(Array.from({ length: 1_200 }, (_, at) => `3/7/25,Signer N${at},Ack,Deed,,15,`));
  const cancel = ({ done }) => {
    if (done === 2) throw new Error('Canceled');
  };
  await expect(save(phone, file, cancel)).rejects.toThrow('Canceled');
  expect([
    await importedFiles(phone.journal.items),
    (await phone.journal.items.list(IMPORT_PART)).items,
  ]).toEqual([[], []]);

  let saves = 0;
  const dead = () => Promise.reject(new Error('Battery'));
  const dying = {
    remove: dead,
    save: (...item) => (saves++ < 2 ? phone.journal.items.save(...item) : dead()),
  };
  await expect(save({ journal: { items: dying } }, file)).rejects.toThrow('Battery');
  expect(await earlierIn(phone.journal.items, {})).toMatchObject({ importedRows: 500, incomplete: true });

  expect(await countNew(phone.journal.items, file)).toBe(700);
  await save(phone, file);
  expect(await earlierIn(phone.journal.items, {})).toMatchObject({ importedRows: 1_200, incomplete: false });
});

test('a period names its paper books and imported rows, an evening in UTC on both of its days', async () => {
  const phone = await newPhone();
  const { items } = phone.journal;
  expect([await importedRowsCsv(items), await paperBooksCsv(items)]).toEqual([undefined, undefined]);
  await save(phone, await fileOf([SPRING[0], '2025-05-03T02:10:00Z,Kim Lee,Ack,Will,,25,']));
  await items.saveAll(PAPER_BOOK, [
    { id: randomUUID(), name: 'Book 1', from: '2019-02-01', to: '2021-06-30', keptAt: 'Safe' },
    { id: randomUUID(), name: 'Jail book', from: '2026-01-01', keptAt: 'Bag' },
  ]);

  const on = async (day) => {
    const { books, importedRows } = await earlierIn(items, { from: day, to: day });
    return [...books.map(({ name }) => name), importedRows];
  };
  const days = ['2021-06-30', '2021-07-01', '2025-05-02', '2025-05-03', '2027-01-01'];
  expect(await Promise.all(days.map(on))).toEqual([['Book 1', 0], [0], [1], [1], ['Jail book', 0]]);
  expect(await found(phone.journal, { text: 'May 2, 2025' })).toEqual(['Lee']);
  expect(await importedRowsCsv(items)).toContain(
    `2025-03-07,O’Brien,old.csv,2,3/7/25,José O’Brien,Ack,Grant Deed,4567,15,"'=parrot"`,
  );
  expect(await paperBooksCsv(items)).toContain('Book 1,2019-02-01,2021-06-30,Safe');
});
