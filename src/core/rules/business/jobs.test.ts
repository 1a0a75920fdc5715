import { randomUUID } from 'node:crypto';

import { taxesOf, viewerOf } from './__tests__/reading';
import { centsIn, notarialIn, owedCents, statusOf } from './balance';
import { businessDays, readClients } from './books';
import { removeClient } from './clients';
import { findJobs } from './find-jobs';
import { debtsOf } from './owed';
import { bookkeeper } from '../../../../dev/samples/business';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { CHARGE, CLIENT, JOB, PAYMENT } from '../../model/business';
import { newDraft } from '../../model/draft';
import { openOffice } from '../../sync/__tests__/office';
import { discardDraft } from '../draft/discard';
import { draftFromOrder } from '../orders/order-draft';

const { newPhone } = openOffice(startMemoryServer);
const AT = '2026-12-10T18:00:00Z';
const FEES = { feeCents: 4500, otherFeeCents: 10500 };

let phone, books, clientId;
beforeEach(async () => {
  phone = await newPhone();
  books = bookkeeper(phone.journal);
  clientId = await books.client('Harbor Title');
});

const signing = (on = phone, options = {}) => on.notarize('Baker', { at: AT, amounts: FEES, ...options });
const newJob = async (terms = {}, options = {}) =>
  books.bill(await signing(phone, options), { clientId, ...terms });
const owed = async ({ journal } = phone) =>
  (await journal.jobs.unsettled()).map(owedCents).sort((a, b) => a - b);
const income = async (year, { journal } = phone) => centsIn((await taxesOf(journal, year)).income);

async function secondPhone() {
  await phone.sync();
  const other = await newPhone(phone);
  await other.sync();
  const meet = async () => {
    for (const one of [phone, other, phone]) await one.sync();
  };
  return { other, theirs: bookkeeper(other.journal), meet };
}

describe('a job that is named on a draft', () => {
  const id = randomUUID();
  beforeEach(() =>
    phone.journal.drafts.save({ ...newDraft(id), job: { clientId, orderNumber: 'SD-882014' } }),
  );

  test('is owed once it is an entry, and stays out of the record', async () => {
    expect(await owed()).toEqual([]);
    const { record } = await signing(phone, { id });
    expect(await phone.journal.jobs.unsettled()).toMatchObject([
      { job: { clientId, orderNumber: 'SD-882014' } },
    ]);
    expect(JSON.stringify(record)).not.toMatch(new RegExp(`882014|${clientId}`));
  });

  test('goes with a deleted draft, and comes back with Undo', async () => {
    const undo = await discardDraft(phone.journal, id);
    expect((await phone.journal.items.list(JOB)).items).toEqual([]);
    await undo();
    expect((await phone.journal.drafts.find(id)).job.clientId).toBe(clientId);
  });

  test('follows whichever entry stands when two phones finish it', async () => {
    const { other, meet } = await secondPhone();
    const first = await signing(phone, { id });
    await books.pay([id], '2026-12-20');
    expect(await owed()).toEqual([]);

    await signing(other, { id });
    await meet();
    expect([await owed(), await income(2026)]).toEqual([[15000], 15000]);
    await phone.journal.correct(first.record.id, { text: 'Entered twice', void: true });
    await meet();
    for (const one of [phone, other, { journal: await viewerOf(phone) }])
      expect([await owed(one), await income(2026, one)]).toEqual([[], 15000]);
  });
});

test('an order’s draft keeps in its notes whatever the template does not record', async () => {
  const { journal, device } = phone;
  const { template } = journal.settings.getState();
  await journal.saveSetting(
    'template',
    template.map((field) => (field.key === 'phone' ? { ...field, enabled: false } : field)),
  );
  const order = {
    signers: [{ name: 'Ana Ruiz', phone: '555' }],
    company: 'HARBOR TITLE INC',
    feeCents: 9000,
    date: '2027-01-25',
    unplaced: ['Blue ink'],
  };
  const draft = await journal.drafts.find(
    await draftFromOrder(order, { journal, clock: device.clock, randomId: randomUUID }),
  );

  expect(draft.people[0].typed).toEqual({ firstName: 'Ana', lastName: 'Ruiz' });
  expect(draft.job).toEqual({ clientId, notes: 'Date: Jan 25, 2027\nAna Ruiz: 555\nBlue ink' });
  expect((await readClients(journal)).all).toMatchObject([{ name: 'Harbor Title', usualFeeCents: 9000 }]);
});

test('a job is overdue after the client’s terms, or its own due date', async () => {
  const [usual, agreed] = [
    await books.fileOf(await newJob()),
    await books.fileOf(await newJob({ dueDate: '2026-12-15' })),
  ];
  expect(statusOf(usual, { termsDays: 30 }, '2027-01-09').words).toBe('Due Jan 9, 2027');
  expect(statusOf(usual, { termsDays: 30 }, '2027-01-10').words).toBe('1 day overdue');
  const debts = debtsOf([usual, agreed], await readClients(phone.journal), '2026-12-16');
  expect(debts).toMatchObject([{ cents: 30000, overdueCents: 15000, files: [agreed, usual] }]);
});

test.each([
  [45000, []],
  [20000, [10000, 15000]],
  [46000, [-1000]],
])('a check of %i for three jobs leaves %j, and Undo brings all three back', async (cents, left) => {
  const payments = await books.pay([await newJob(), await newJob(), await newJob()], '2026-12-20', { cents });
  expect([await owed(), await income(2026)]).toEqual([left, cents]);
  await phone.journal.items.remove(
    PAYMENT,
    payments.map(({ id }) => id),
  );
  expect([await owed(), await income(2026)]).toEqual([[15000, 15000, 15000], 0]);
});

describe('two phones that are apart', () => {
  const charge = { date: '2026-12-21', kind: 'printing', cents: 2000 };
  test.each([
    ['both mark it paid', (b, id) => b.pay([id], '2026-12-22'), 15000],
    ['mark it paid and note the check', (b, id) => b.pay([id], '2026-12-22', { reference: '1042' }), 15000],
    ['mark it paid and note a part', (b, id) => b.pay([id], '2026-12-19', { cents: 5000 }), 15000],
    [
      'mark it paid, at once and in two parts',
      (b, id) => b.pay([id], '2026-12-19', { cents: 5000 }).then(() => b.pay([id], '2026-12-22')),
      15000,
    ],
    [
      'mark it paid, one of them with a later charge',
      (b, id) => b.charge(id, charge).then(() => b.pay([id], '2026-12-22')),
      17000,
    ],
  ])('%s', async (_, elsewhere, cents) => {
    const id = await newJob();
    const { other, theirs, meet } = await secondPhone();
    await books.pay([id], '2026-12-20');
    await elsewhere(theirs, id);
    await meet();
    for (const one of [phone, other])
      expect([await owed(one), await income(2026, one), one.notices()]).toEqual([[], cents, []]);
  });

  test('each note a part, and both count', async () => {
    const id = await newJob();
    const { theirs, meet } = await secondPhone();
    for (const one of [books, theirs]) await one.pay([id], '2026-12-20', { cents: 5000 });
    await meet();
    expect(await owed()).toEqual([5000]);
  });

  test.each([10000, 16000])('each note the same check of %i, and it counts once', async (cents) => {
    const id = await newJob();
    const { theirs, meet } = await secondPhone();
    for (const one of [books, theirs]) await one.pay([id], '2026-12-20', { cents, reference: '1042' });
    await meet();
    expect([await owed(), await income(2026)]).toEqual([[15000 - cents], cents]);
  });

  test('each refund the excess, and it counts once', async () => {
    const id = await newJob();
    await books.pay([id], '2026-12-20', { cents: 16000 });
    const { theirs, meet } = await secondPhone();
    for (const one of [books, theirs]) await one.pay([id], '2026-12-21');
    await meet();
    expect([await owed(), await income(2026)]).toEqual([[], 15000]);
  });

  test('one deletes a job that the other adds to, and what was added is in every figure', async () => {
    const id = await books.cancellation('2026-12-10', 4000, { clientId });
    const { theirs, meet } = await secondPhone();
    await phone.journal.items.remove(CHARGE, [(await books.fileOf(id)).charges[0].id]);
    await phone.journal.items.remove(JOB, [id]);
    await theirs.charge(id, charge);
    await theirs.pay([id], '2026-12-22');
    await meet();
    for (const one of [phone, (await secondPhone()).other, { journal: await viewerOf(phone) }]) {
      expect(await businessDays(one.journal, {})).toMatchObject([{ otherFeeCents: 2000 }]);
      expect([await owed(one), await income(2026, one)]).toEqual([[-4000], 6000]);
    }
  });

  test('each add the same client, and it is one', async () => {
    const { other, theirs, meet } = await secondPhone();
    await newJob({ clientId: await books.client('Summit Signings') });
    await theirs.bill(await signing(other), { clientId: await theirs.client('Summit Signings, LLC') });
    await meet();
    const debts = debtsOf(
      await phone.journal.jobs.unsettled(),
      await readClients(phone.journal),
      '2027-01-01',
    );
    expect(debts).toMatchObject([{ cents: 30000, client: { name: 'Summit Signings' } }]);
  });
});

test('money that was received stays income when the entry is corrected or voided, until it is refunded', async () => {
  const entry = await signing();
  const id = await books.bill(entry, { clientId });
  await books.pay([id], '2026-12-20');
  const after = async (change) => {
    await owed();
    await phone.journal.correct(entry.record.id, { text: 'Amended', ...change });
    return [await owed(), await income(2026)];
  };
  expect(await after({ amounts: { otherFeeCents: 12500 } })).toEqual([[2000], 15000]);
  expect(await after({ amounts: { otherFeeCents: 5500 } })).toEqual([[-5000], 15000]);
  expect(await after({ void: true })).toEqual([[-15000], 15000]);

  await books.pay([id], '2027-01-05');
  expect([await owed(), await income(2026), await income(2027)]).toEqual([[], 15000, -15000]);
  await books.charge(id, { date: '2027-01-06', kind: 'travel', cents: 2000 });
  await books.pay([id], '2027-01-07');
  expect([await owed(), await income(2027)]).toEqual([[], -13000]);
});

test('putting an earlier payment right takes nothing from a later one', async () => {
  const id = await newJob();
  const [first] = await books.pay([id], '2026-12-15', { cents: 5000 });
  await books.pay([id], '2026-12-20');
  await phone.journal.items.save(PAYMENT, { ...first, cents: 8000 });
  expect([await owed(), await income(2026)]).toEqual([[-3000], 18000]);
});

test('a fee with no entry falls due from the date that it was changed to', async () => {
  const id = await books.cancellation('2026-12-10', 4000, { clientId });
  await phone.journal.items.save(CHARGE, { ...(await books.fileOf(id)).charges[0], date: '2026-11-10' });
  expect(statusOf(await books.fileOf(id), { termsDays: 30 }, '2026-12-11').words).toBe('1 day overdue');
});

test('a declined entry is owed its travel fee', async () => {
  await newJob({}, { declinedReason: 'No ID', amounts: { travelFeeCents: 4000 } });
  expect(await owed()).toEqual([4000]);
});

test('a payment counts in the year it came, and a later charge leaves the earlier year alone', async () => {
  const id = await newJob();
  await books.pay([id], '2026-12-31', { cents: 5000 });
  const before = await taxesOf(phone.journal, 2026);
  expect(before).toMatchObject({
    chargedCents: 15000,
    unpaidCents: 10000,
    income: [{ notarialCents: 1500 }],
  });

  await books.charge(id, { date: '2027-01-02', kind: 'scanning', cents: 2000 });
  await books.pay([id], '2027-01-03');
  expect(await taxesOf(phone.journal, 2026)).toEqual(before);
  const next = await taxesOf(phone.journal, 2027);
  expect([centsIn(next.income), notarialIn(next.income), next.fromOtherYearsCents]).toEqual([
    12000, 3000, 10000,
  ]);
});

test('a removed client keeps its name on its jobs, and one with none is deleted', async () => {
  const { journal } = phone;
  await books.client('Unused');
  await newJob();
  const clients = await readClients(journal);
  for (const client of clients.all) await removeClient(journal, clients, client);
  const debts = async () => debtsOf(await journal.jobs.unsettled(), await readClients(journal), '2027-01-01');
  expect((await readClients(journal)).all).toMatchObject([{ name: 'Harbor Title', retired: true }]);
  expect(await debts()).toMatchObject([{ client: { name: 'Harbor Title' } }]);

  await journal.items.remove(CLIENT, [clientId]);
  expect(await debts()).toMatchObject([{ cents: 15000, client: { name: 'Deleted client' } }]);
});

test('search finds a client, and an order with or without its letters', async () => {
  await newJob({ orderNumber: 'SD-882014' });
  await newJob();
  const found = async (typed) =>
    Object.values(await findJobs(phone.journal.items, typed)).map(({ length }) => length);
  expect(await found('harb ti')).toEqual([1, 0]);
  for (const typed of ['SD-882014', '#8820', 'sd882', 'order 882014'])
    expect(await found(typed)).toEqual([0, 1]);
  for (const typed of ['D882019', 'baker', '--', 'x882']) expect(await found(typed)).toEqual([0, 0]);
});
