import { readCsv } from './__tests__/reading';
import { deductionLines } from './deduction';
import { rangeOf } from './periods';
import { allFeesCents, NO_TOTALS, totalOf } from './totals';
import { nodeDevice } from '../../../../dev/node/devices';
import { journalOn } from '../../../../dev/node/journal';
import { SAMPLE_COMMISSION, sampleEntry } from '../../../../dev/samples/entries';
import { seededRandom } from '../../../../dev/samples/random';
import { today } from '../../model/display';
import { businessCsv } from '../../output/business-csv';

let device, journal, seed;

beforeEach(async () => {
  device = nodeDevice();
  journal = await journalOn(device);
  seed = 0;
  device.clock.set('2026-03-10T15:00:00Z', 0);
});

afterEach(async () => {
  await journal.close();
  device.discard();
});

async function submit(amounts, options = {}) {
  const content = await sampleEntry(journal, ++seed, {
    amounts,
    signers: [{}],
    documents: ['Letter'],
    ...options,
  });
  return (await journal.submit(content)).record.id;
}

const totals = async (range = {}) => totalOf(await journal.dayTotals(range));

const exported = (range = {}) => readCsv(businessCsv(journal, range));

test('11:30 pm on December 31 stays in that year, wherever it is viewed', async () => {
  device.clock.set('2026-12-31T23:30:00-08:00', -480);
  await submit({ feeCents: 1500, mileageTenths: 100 });
  // Earlier by the world's clock, yet in the new year where it was done.
  device.clock.set('2027-01-01T00:30:00-05:00', -300);
  await submit({ feeCents: 200 });

  for (const utcOffsetMinutes of [-600, 0, 840]) {
    device.clock.set('2027-01-07T12:00:00Z', utcOffsetMinutes);
    const [lastYear, year] = ['lastYear', 'year'].map((period) => rangeOf(period, today(device.clock)));
    expect(await totals(lastYear)).toMatchObject({ entries: 1, feeCents: 1500 });
    expect(await totals(year)).toMatchObject({ entries: 1, feeCents: 200 });
    expect((await exported(lastYear)).rows).toMatchObject([{ Date: '2026-12-31', 'Cents a mile': '76' }]);
  }
});

test('a correction amends only the amounts that it names, in the month of the act', async () => {
  const id = await submit({ feeCents: 15000, mileageTenths: 62, stampCount: 1 });
  device.clock.set('2026-04-02T15:00:00Z', 0);
  await journal.correct(id, { text: 'Mistyped', amounts: { feeCents: 1500 } });
  await journal.correct(id, { text: 'The drive home', amounts: { mileageTenths: 124 } });

  expect(await totals({ to: '2026-03-31' })).toEqual({
    ...NO_TOTALS,
    entries: 1,
    feeCents: 1500,
    mileageTenths: 124,
    stampCount: 1,
  });
  expect(await totals({ from: '2026-04-01' })).toEqual(NO_TOTALS);
  expect((await exported()).rows).toMatchObject([
    { Status: 'Completed, corrected, number pending', 'Notarial fees': '15.00', Miles: '12.4', Stamps: '1' },
  ]);
});

test('a void entry is listed but counts for nothing, until the mark is lifted', async () => {
  const id = await submit({ feeCents: 2500, mileageTenths: 50 });
  await journal.correct(id, { text: 'Entered twice', void: true });
  await journal.correct(id, { text: 'Mistyped', amounts: { feeCents: 1000 } });
  expect(await totals()).toEqual(NO_TOTALS);
  expect((await exported()).rows).toMatchObject([
    { Status: 'Void, number pending', Acts: '0', 'Total fees': '0.00', Miles: '0.0' },
  ]);

  await journal.correct(id, { text: 'It was the other one', void: false });
  expect(await totals()).toMatchObject({ entries: 1, feeCents: 1000, mileageTenths: 50 });
});

test('a declined entry keeps its travel fee and miles', async () => {
  await submit({ travelFeeCents: 4000, mileageTenths: 200 }, { declinedReason: 'No ID' });
  expect((await exported()).rows).toMatchObject([
    { Status: 'Declined, number pending', Acts: '0', 'Travel fees': '40.00', 'Mileage deduction': '14.50' },
  ]);
});

test('each column of the CSV adds up to the figure on the screen', async () => {
  const random = seededRandom(5);
  const amounts = () => ({
    feeCents: random.int(0, 100_000),
    travelFeeCents: random.int(0, 9999),
    otherFeeCents: random.int(0, 999),
    mileageTenths: random.int(0, 999),
    stampCount: random.int(0, 99),
  });
  for (let week = 0; week < 125; week++) {
    device.clock.set(new Date(Date.UTC(2025, 9, 1 + 7 * week)), 0);
    const id = await submit(amounts());
    if (week % 7 === 0) await journal.correct(id, { text: 'Amended', amounts: amounts() });
    if (week % 11 === 0) await journal.correct(id, { text: 'Void', void: true });
  }

  // Longer than a page, and over three IRS rates, one of the notary's own and a year with none.
  const range = { from: '2025-10-15', to: '2028-01-26' };
  const ownRates = { 2027: 775 };
  await journal.saveSetting('profile', { commission: SAMPLE_COMMISSION, mileageRates: ownRates });
  const { rows } = await exported(range);
  const sum = (column) => rows.reduce((total, row) => total + Number(row[column].replace('.', '')), 0);
  const screen = await totals(range);
  const lines = deductionLines(await journal.dayTotals(range), ownRates);

  expect([rows.length, rows[0].Date, rows.at(-1).Date]).toEqual([120, range.from, range.to]);
  expect(screen).toEqual({
    entries: rows.filter(({ Status }) => !Status.startsWith('Void')).length,
    feeCents: sum('Notarial fees'),
    travelFeeCents: sum('Travel fees'),
    otherFeeCents: sum('Other fees'),
    mileageTenths: sum('Miles'),
    stampCount: sum('Stamps'),
  });
  expect(sum('Total fees')).toBe(allFeesCents(screen));
  expect(lines.map(({ rate }) => rate)).toEqual([700, 725, 760, 775, undefined]);
  expect(sum('Mileage deduction')).toBe(lines.reduce((total, { cents }) => total + cents, 0));
});

test('the CSV leaves the deduction blank where no rate is known', async () => {
  device.clock.set('2099-01-05T15:00:00Z', 0);
  await submit({ mileageTenths: 100 });
  expect((await exported()).rows).toMatchObject([
    { Miles: '10.0', 'Cents a mile': '', 'Mileage deduction': '' },
  ]);
});

test('the CSV says nothing of a signer, their ID or their documents', async () => {
  const signer = {
    firstName: 'Marisol',
    lastName: 'Quintero',
    street: '17 Larkspur Way',
    dob: '1961-04-09',
    phone: '(916) 555-0142',
    idNumber: 'D7654321',
    idIssued: '2023-04-09',
    idExpires: '2031-04-09',
  };
  const location = { status: 'ok', lat: 38.581572, lng: -121.4944 };
  await submit({}, { signers: [signer], documents: ['Living Will'], notes: 'Very frail', location });

  const { text, rows } = await exported();
  expect(rows).toHaveLength(1);
  for (const secret of [...Object.values(signer), 'Living Will', 'frail', '38.58'])
    expect(text).not.toContain(secret);
});

test('of a place, only its town reaches the CSV, and as text', async () => {
  for (const place of ['1 Oak St, Peña Blanca, NM 87041', '1 Oak St, =SUM(A), CA', 'Ana’s house'])
    await submit({}, { place });
  expect((await exported()).rows.map(({ Town }) => Town)).toEqual(['Peña Blanca, NM', "'=SUM(A), CA", '']);
});
