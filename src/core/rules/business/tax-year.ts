import { centsIn, chargedFor, entryOf, notarialIn, receivedFor, type Money } from './balance';
import { readClients, readOwnRates, type Books } from './books';
import type { Clients } from './clients';
import { deductionTally, type DeductionLine } from './deduction';
import { monthOf, wholeYear } from './periods';
import { isSigner, namesSomeoneOf, townOf, typedTown } from './privacy';
import { distinct, groupBy, sum } from '../../lists';
import {
  CHARGE,
  EXPENSE,
  EXPENSE_KINDS,
  jobIdOf,
  PAYMENT,
  PAYMENT_METHODS,
  TRIP,
  TRIP_PURPOSES,
  type Client,
  type Expense,
} from '../../model/business';
import { currentRecord } from '../../model/corrected';
import { isWithin } from '../../model/days';
import { everyEntry } from '../../model/every-entry';
import { byDate, filing, workOf, type JobFile, type Work } from '../../model/jobs';
import type { DateRange } from '../../model/source';
import { isUnread } from '../../model/unread';

export interface Payer {
  name: string;
  /** For a file that goes to others. It differs where the client is a signer. */
  publicName: string;
}

const NO_CLIENT: Payer = { name: 'Paid on the day', publicName: 'Paid on the day' };

export interface Income extends Money {
  payer: Payer;
  seq?: number;
  method?: string;
}

export interface LoggedTrip {
  date: string;
  seq?: number;
  purpose: string;
  town?: string;
  mileageTenths: number;
  rate?: number;
  /** Its share of the deduction. */
  cents: number;
}

export interface TaxYear {
  year: number;
  /** By the date it was received. */
  income: Income[];
  byClient: (Payer & { cents: number; notarialCents: number })[];
  /** `chargedCents` is the monthly total. */
  months: { month: string; chargedCents: number; receivedCents: number }[];
  /** What was charged, less `unpaidCents`, plus `fromOtherYearsCents`, is the income. */
  chargedCents: number;
  unpaidCents: number;
  fromOtherYearsCents: number;
  trips: LoggedTrip[];
  deduction: DeductionLine[];
  expenses: Expense[];
  byKind: { kind: string; cents: number }[];
  /** Entries and items that this app cannot read, and that the figures therefore lack. */
  unread: number;
}

/** Every job with a fee, a charge or a payment in the range. */
async function readPeriod(books: Books, range: DateRange, breathe: () => Promise<void>) {
  const entries: Work[] = [];
  const driven: Omit<LoggedTrip, 'cents'>[] = [];
  let unread = 0;
  for await (const batch of everyEntry(books, range)) {
    for (const entry of batch) {
      if (isUnread(entry) || entry.unreadCorrection) unread++;
      if (isUnread(entry)) continue;
      const work = workOf(entry);
      entries.push(work);
      const { date, seq, signerNames, days } = work;
      const mileageTenths = days[0]?.amounts.mileageTenths;
      if (!mileageTenths || !isWithin(date, range)) continue;
      const town = townOf(currentRecord(entry).place, signerNames);
      driven.push({ date, seq, mileageTenths, purpose: TRIP_PURPOSES.signing, town });
    }
    await breathe();
  }

  const { items } = books;
  const [payments, charges] = [await items.list(PAYMENT, range), await items.list(CHARGE, range)];
  const [trips, expenses] = [await items.list(TRIP, range), await items.list(EXPENSE, range)];
  unread += sum([payments, charges, trips, expenses].map((list) => list.unread));

  const parts = [...payments.items, ...charges.items, ...trips.items];
  const ids = distinct([...entries.map(({ jobId }) => jobId), ...parts.map(jobIdOf)]);
  const saved = await books.jobs.saved(ids);
  const plain = filing([], { entries, payments: [], charges: [], trips: [] })(ids);
  const files = new Map([...plain, ...saved].map((file) => [file.job.id, file]));

  const namesSomeone = namesSomeoneOf(entries.flatMap(({ signerNames }) => signerNames));
  for (const { date, purpose, mileageTenths, town, id } of trips.items) {
    const file = files.get(jobIdOf({ id }));
    const { seq, signerNames } = (file && entryOf(file)) ?? {};
    driven.push({
      date,
      seq,
      mileageTenths,
      purpose: TRIP_PURPOSES[purpose],
      town: namesSomeone(town) ? undefined : typedTown(town, signerNames),
    });
  }
  return {
    files: ids.flatMap((id) => files.get(id) ?? []),
    driven: driven.sort(byDate),
    expenses: expenses.items,
    namesSomeone,
    unread,
  };
}

function payersOf(
  files: JobFile[],
  clients: Clients,
  namesSomeone: (text: string) => boolean,
): (client?: Client) => Payer {
  const payers = new Map<string | undefined, Payer>();
  let hidden = 0;
  for (const [clientId, theirs] of groupBy(files, ({ job }) => clients.of(job)?.id)) {
    const name = clients.of({ clientId })?.name;
    if (!name) continue;
    const signers = theirs.flatMap(({ entries }) => entries.flatMap(({ signerNames }) => signerNames));
    const isPrivate = isSigner(name, signers) || namesSomeone(name);
    payers.set(clientId, { name, publicName: isPrivate ? `Private client ${++hidden}` : name });
  }
  return (client) => payers.get(client?.id) ?? NO_CLIENT;
}

export async function readTaxYear(
  books: Books,
  year: number,
  breathe: () => Promise<void>,
): Promise<TaxYear> {
  const range = wholeYear(year);
  const { files, driven, expenses, namesSomeone, unread } = await readPeriod(books, range, breathe);
  const clients = await readClients(books);
  const payerOf = payersOf(files, clients, namesSomeone);
  const counts = ({ date, cents }: Money) => cents !== 0 && isWithin(date, range);

  const jobs = files.map((file) => {
    const from = { payer: payerOf(clients.of(file.job)), seq: entryOf(file)?.seq };
    const charged = chargedFor(file).filter(counts);
    const received = receivedFor(file)
      .filter(counts)
      .map(({ payment, ...money }) => ({
        ...money,
        ...from,
        method: payment && PAYMENT_METHODS[payment.method],
      }));
    return { charged, received, short: centsIn(charged) - centsIn(received) };
  });
  const charged = jobs.flatMap((job) => job.charged);
  const income = jobs.flatMap(({ received }) => received).sort(byDate);
  const byMonth = (amounts: Money[]) => groupBy(amounts, ({ date }) => monthOf(date));
  const [chargedIn, receivedIn] = [byMonth(charged), byMonth(income)];
  const largestFirst = (one: { cents: number }, other: { cents: number }) => other.cents - one.cents;

  const tally = deductionTally(await readOwnRates(books));
  const trips = driven.map((trip) => ({ ...trip, ...tally.add({ ...trip, localDate: trip.date }) }));
  return {
    year,
    income,
    byClient: Array.from(
      groupBy(income, ({ payer }) => payer),
      ([payer, theirs]) => ({ ...payer, cents: centsIn(theirs), notarialCents: notarialIn(theirs) }),
    ).sort(largestFirst),
    months: distinct([...chargedIn.keys(), ...receivedIn.keys()])
      .sort()
      .map((month) => ({
        month,
        chargedCents: centsIn(chargedIn.get(month) ?? []),
        receivedCents: centsIn(receivedIn.get(month) ?? []),
      })),
    chargedCents: centsIn(charged),
    unpaidCents: sum(jobs.map(({ short }) => Math.max(short, 0))),
    fromOtherYearsCents: sum(jobs.map(({ short }) => Math.max(-short, 0))),
    trips,
    deduction: tally.lines(),
    expenses,
    byKind: Array.from(
      groupBy(expenses, ({ kind }) => kind),
      ([kind, same]) => ({ kind: EXPENSE_KINDS[kind], cents: centsIn(same) }),
    ).sort(largestFirst),
    unread,
  };
}
