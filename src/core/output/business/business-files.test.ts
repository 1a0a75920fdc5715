import { allBusinessFiles } from './all-files';
import { billFor } from './bill';
import { taxCsv, taxReport } from './tax-report';
import { bookkeeper } from '../../../../dev/samples/business';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { readCsv, taxesOf } from '../../rules/business/__tests__/reading';
import { openOffice } from '../../sync/__tests__/office';
import { businessCsv } from '../business-csv';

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
const textOf = ({ parts }) =>
  [...parts]
    .join('')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test('an invoice itemizes notarial and other fees, holds no ID details, and becomes a receipt', async () => {
  const documents = ['Deed', 'Note', 'Will'].map((title) => ({
    title,
    kind: 'other',
    actType: 'jurat',
    act: { feeCents: 1500 },
  }));
  const entry = await signing(phone, { documents });
  const id = await books.bill(entry, { clientId, orderNumber: '<b>77</b>', notes: 'Gate code' });
  await books.charge(id, { date: '2026-12-11', kind: 'printing', cents: 2000 });
  const bill = async () =>
    textOf(
      await billFor(
        phone.journal,
        await books.fileOf(id),
        { name: 'Harbor Title', termsDays: 30 },
        '2026-12-11',
      ),
    );

  const invoice = await bill();
  for (const words of [
    'Bill to Harbor Title',
    'Jurat 3 $15.00 $45.00',
    'Printing $20.00',
    'Other fees $125.00',
    'Balance due $170.00',
    '&#60;b&#62;77',
  ])
    expect(invoice).toContain(words);
  const { idNumber, street } = entry.record.signers[0];
  for (const words of [idNumber, street, 'Will', 'Gate code']) expect(invoice).not.toContain(words);

  await books.pay([id], '2026-12-20', { reference: '1042' });
  expect(await bill()).toMatch(/^ Receipt .* Check 1042 -\$170\.00 Nothing is due/);
});

test('no file for an accountant names a signer or a street, though the notary’s own export does', async () => {
  const { journal } = phone;
  const signers = [{ firstName: 'Marisol', middleName: undefined, lastName: 'Quintero' }];
  const herself = await books.client('Mrs. Quintero');
  for (const place of [
    '17 Larkspur Way, Davis, CA 95616',
    'Marisol’s house',
    '17 Larkspur Way Davis CA',
    'Quintero Ranch, CA',
  ]) {
    const id = await newJob(
      { clientId: herself, orderNumber: 'Quintero 1' },
      { signers, place, label: 'Quintero refi', amounts: { ...FEES, mileageTenths: 50 } },
    );
    await books.trip({ date: '2026-12-10', purpose: 'home', mileageTenths: 50, town: place }, id);
    await books.charge(id, { date: '2026-12-10', kind: 'waiting', cents: 500, note: 'Marisol was late' });
    await books.pay([id], '2026-12-20', { reference: 'From Marisol' });
  }
  const taxes = await taxesOf(journal, 2026);
  const texts = [
    (await readCsv(taxCsv(taxes))).text,
    (await readCsv(businessCsv(journal, {}))).text,
    textOf(taxReport(taxes, 'Dana', '2027-01-01')),
  ];
  for (const text of texts) {
    expect(text).toContain('Davis, CA');
    expect(text).not.toMatch(/marisol|quintero|larkspur/i);
  }

  const { files } = await allBusinessFiles(journal);
  expect(files.map(({ name }) => name.slice(9, -4))).toEqual([
    'business',
    'clients',
    'jobs',
    'payments',
    'charges',
    'trips',
  ]);
  const payments = await readCsv(files[3]);
  expect([payments.rows[0].Reference, payments.sum('Amount')]).toEqual(['From Marisol', 62000]);
});

test('nor does it through a fee or a trip that has no entry', async () => {
  const signers = [{ firstName: 'Marisol', middleName: 'Inés', lastName: 'Quintero' }];
  await signing(phone, { signers, place: 'Larkspur Way Davis, CA', amounts: { mileageTenths: 50 } });
  for (const name of ['Marisol Quintero', 'Mrs. Okafor', 'Amrock', 'Quintero Title']) {
    const id = await books.cancellation('2026-12-09', 4000, { clientId: await books.client(name) });
    await books.pay([id], '2026-12-20');
  }
  for (const town of ['Marisol’s house', 'Quintero residence', 'Marisol Quintero', 'Port St. Lucie, FL'])
    await books.trip({ date: '2026-12-09', purpose: 'canceled', mileageTenths: 50, town });

  const { text } = await readCsv(taxCsv(await taxesOf(phone.journal, 2026)));
  for (const words of ['Amrock', 'Quintero Title', 'Port St. Lucie']) expect(text).toContain(words);
  expect(text).not.toMatch(/marisol|quintero(?! title)|okafor|larkspur/i);
});
