import {
  CHARGE_KINDS,
  EXPENSE,
  EXPENSE_KINDS,
  JOB,
  jobIdOf,
  PAYMENT_METHODS,
  TRIP,
  TRIP_PURPOSES,
} from '../../model/business';
import { byDate, type JobFile } from '../../model/jobs';
import type { OutgoingFile } from '../../ports/output';
import {
  centsIn,
  chargedFor,
  countedPayments,
  dateOf,
  dueDateOf,
  entryOf,
  isBilled,
  owedCents,
} from '../../rules/business/balance';
import { countUnreadItems, readClients, type Books } from '../../rules/business/books';
import { toTypedMiles } from '../../rules/typing/amounts';
import { businessCsv } from '../business-csv';
import { csvFile, moneyCell, type CsvRecord } from '../csv';

/**
 * All business data, for the notary's own keeping: unlike the accountant's files, these hold what was typed.
 * A kind with nothing in it has no file. `unread` counts the items that only a newer app can read.
 */
export async function allBusinessFiles(books: Books): Promise<{ files: OutgoingFile[]; unread: number }> {
  const clients = await readClients(books);
  const saved = (await books.items.list(JOB)).items.sort(byDate);
  const jobs = await books.jobs.saved(saved.map(({ id }) => id));
  const byId = new Map(jobs.map((file) => [file.job.id, file]));
  const about = (file?: JobFile) => ({
    Entry: file && entryOf(file)?.seq,
    Client: file && clients.of(file.job)?.name,
    'Order number': file?.job.orderNumber,
  });

  const tables: Record<string, CsvRecord[]> = {
    clients: clients.all.map(({ name, address, usualFeeCents, termsDays, method, retired }) => ({
      Name: name,
      Address: address,
      'Usual fee': usualFeeCents && moneyCell(usualFeeCents),
      'Days to pay': termsDays,
      'Pays by': PAYMENT_METHODS[method],
      Removed: retired && 'Yes',
    })),
    jobs: jobs.map((file) => ({
      Date: dateOf(file),
      ...about(file),
      Due: isBilled(file) ? dueDateOf(file, clients.of(file.job)) : undefined,
      Charged: moneyCell(centsIn(chargedFor(file))),
      Owed: moneyCell(owedCents(file)),
      Notes: file.job.notes,
    })),
    payments: jobs.flatMap((file) =>
      countedPayments(file).map(({ date, cents, payment }) => ({
        Date: date,
        ...about(file),
        Method: PAYMENT_METHODS[payment.method],
        Reference: payment.reference,
        Amount: moneyCell(cents),
        'Noted twice': moneyCell(payment.cents - cents),
      })),
    ),
    charges: jobs.flatMap((file) =>
      file.charges.map(({ date, kind, note, cents }) => ({
        Date: date,
        ...about(file),
        Kind: CHARGE_KINDS[kind],
        Note: note,
        Amount: moneyCell(cents),
      })),
    ),
    trips: (await books.items.list(TRIP)).items.map((trip) => ({
      Date: trip.date,
      ...about(byId.get(jobIdOf(trip))),
      Purpose: TRIP_PURPOSES[trip.purpose],
      Town: trip.town,
      Miles: toTypedMiles(trip.mileageTenths),
    })),
    expenses: (await books.items.list(EXPENSE)).items.map(({ date, kind, paidTo, cents }) => ({
      Date: date,
      Kind: EXPENSE_KINDS[kind],
      'Paid to': paidTo,
      Amount: moneyCell(cents),
    })),
  };
  const files = Object.entries(tables).flatMap(([name, rows]) =>
    rows[0] ? csvFile(`sealbook-${name}.csv`, Object.keys(rows[0]), rows) : [],
  );
  return { files: [businessCsv(books, {}), ...files], unread: await countUnreadItems(books) };
}
