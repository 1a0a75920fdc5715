import { readCsv, taxesOf, viewerOf } from './__tests__/reading';
import { centsIn, notarialIn, owedCents } from './balance';
import { businessDays } from './books';
import { deductionLines } from './deduction';
import { monthOf, wholeYear } from './periods';
import { allFeesCents, totalOf, totalsBy } from './totals';
import { bookkeeper } from '../../../../dev/samples/business';
import { seededRandom } from '../../../../dev/samples/random';
import { startMemoryServer } from '../../../../dev/server/memory/start';
import { sum } from '../../lists';
import { taxCsv } from '../../output/business/tax-report';
import { businessCsv } from '../../output/business-csv';
import { openOffice } from '../../sync/__tests__/office';

const { newPhone } = openOffice(startMemoryServer);
const YEARS = [2025, 2026];

test.each([1, 2, 3])('every figure agrees with the monthly totals, in history %i', async (seed) => {
  const random = seededRandom(seed);
  const phone = await newPhone();
  const { journal } = phone;
  const books = bookkeeper(journal);
  const clients = [await books.client('Harbor Title'), await books.client('Summit Signings'), undefined];
  const day = () => new Date(Date.UTC(2025, 9, random.int(1, 330))).toISOString().slice(0, 10);
  const cents = () => random.int(1, 20_000);
  const [entries, jobs, billed, paid, spent] = [[], [], [], [], []];

  async function sign() {
    const amounts = {
      feeCents: cents(),
      travelFeeCents: cents(),
      otherFeeCents: cents(),
      mileageTenths: random.int(0, 400),
    };
    // A co-signer on another day takes their line's fee there.
    const signedWhere = { utcOffsetMinutes: 0, location: { status: 'unavailable' } };
    const entry = await phone.notarize('Baker', {
      ...{ at: `${day()}T18:00:00Z`, amounts, appointmentAt: `${day()}T18:00:00.000Z` },
      signers: random.chance(0.3) ? [{}, { signedWhere }] : [{}],
      documents: [
        { title: 'Deed', kind: 'other', actType: 'jurat', act: { feeCents: amounts.feeCents >> 1 } },
      ],
    });
    entries.push(entry.record.id);
    jobs.push(entry.record.draftId);
    const clientId = entries.length === 1 ? clients[0] : random.pick(clients);
    if (clientId) billed.push(await books.bill(entry, { clientId }));
  }

  async function settle(ids) {
    for (const id of ids)
      if (owedCents(await books.fileOf(id)) !== 0) paid.push(...(await books.pay([id], day())));
  }

  const actions = [
    sign,
    sign,
    () => journal.correct(random.pick(entries), { text: 'Amended', amounts: { feeCents: cents() } }),
    () => journal.correct(random.pick(entries), { text: 'Void', void: random.chance(0.5) }),
    () =>
      books.charge(random.pick(jobs), {
        date: day(),
        kind: random.pick(['travel', 'printing']),
        cents: cents(),
      }),
    () => books.cancellation(day(), cents(), { clientId: random.pick(clients) }),
    () =>
      books.trip(
        { date: day(), purpose: 'home', mileageTenths: random.int(1, 400) },
        random.pick([undefined, ...jobs]),
      ),
    () =>
      books.expense(
        spent[spent.push({ date: day(), kind: random.pick(['supplies', 'parking']), cents: cents() }) - 1],
      ),
    async () => paid.push(...(await books.pay([random.pick(billed)], day(), { cents: cents() }))),
    () => settle([random.pick(billed)]),
    () => journal.jobs.unsettled(),
  ];
  await sign();
  for (let step = 0; step < 110; step++) await random.pick(actions)();

  async function check() {
    await phone.sync();
    const viewer = await viewerOf(phone);
    const income = [];
    for (const year of YEARS) {
      const inYear = ({ date }) => date.startsWith(year);
      const taxes = await taxesOf(journal, year);
      const days = await businessDays(journal, wholeYear(year));
      const received = centsIn(taxes.income);
      income.push(...taxes.income);
      expect([await taxesOf(viewer, year), await businessDays(viewer, wholeYear(year))]).toEqual([
        taxes,
        days,
      ]);

      const monthly = [...totalsBy(days, monthOf)].map(([month, totals]) => [month, allFeesCents(totals)]);
      expect(
        taxes.months.map(({ month, chargedCents }) => [month, chargedCents]).filter(([, all]) => all),
      ).toEqual(monthly.filter(([, all]) => all));
      expect(allFeesCents(totalOf(days)) - taxes.unpaidCents + taxes.fromOtherYearsCents).toBe(received);
      expect(centsIn(taxes.income.filter(({ method }) => method))).toBe(centsIn(paid.filter(inYear)));

      const [forTaxes, byEntry] = [
        await readCsv(taxCsv(taxes)),
        await readCsv(businessCsv(journal, wholeYear(year))),
      ];
      const allEqual = (...figures) => expect(figures).toEqual(figures.map(() => figures[0]));
      allEqual(
        received,
        centsIn(taxes.byClient),
        sum(taxes.months.map((month) => month.receivedCents)),
        forTaxes.sum('Income'),
      );
      allEqual(
        notarialIn(taxes.income),
        notarialIn(taxes.byClient),
        forTaxes.sum('Notarial income'),
        received - forTaxes.sum('Other income'),
      );
      allEqual(taxes.chargedCents, byEntry.sum('Total fees'));
      allEqual(totalOf(days).mileageTenths, forTaxes.sum('Miles', 10), byEntry.sum('Miles', 10));
      allEqual(
        centsIn(deductionLines(days, {})),
        centsIn(taxes.deduction),
        forTaxes.sum('Mileage deduction'),
        byEntry.sum('Mileage deduction'),
      );
      allEqual(centsIn(spent.filter(inYear)), centsIn(taxes.byKind), forTaxes.sum('Expense'));
    }
    const totals = totalOf(await businessDays(journal, {}));
    for (const one of [journal, viewer])
      expect(sum((await one.jobs.unsettled()).map(owedCents))).toBe(allFeesCents(totals) - centsIn(income));
    return { income, totals };
  }

  const before = await check();
  expect(centsIn(before.income)).not.toBe(allFeesCents(before.totals));
  await settle((await journal.jobs.unsettled()).map(({ job }) => job.id));
  const { income, totals } = await check();
  expect([centsIn(income), notarialIn(income)]).toEqual([allFeesCents(totals), totals.feeCents]);
});
