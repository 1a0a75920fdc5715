import { toUtf8 } from '../bytes';
import { csvHeader, csvLines, csvRecords, type CsvRecord } from './csv';
import { unreadCsvRow } from './unread-csv';
import { distinct } from '../lists';
import { CHARGE, CHARGE_KINDS, jobIdOf, TRIP, TRIP_PURPOSES } from '../model/business';
import { currentRecord } from '../model/corrected';
import { amountsByDay, dayOfSigner, isWithin, type DayAmounts } from '../model/days';
import { everyEntry } from '../model/every-entry';
import { actNamesOf, currentStanding, fullName, performedActsOf } from '../model/parts';
import type { DateRange, JournalEntry } from '../model/source';
import { isUnread, UNREAD_WORDS, type AnyEntry } from '../model/unread';
import type { OutgoingFile } from '../ports/output';
import { entryOf } from '../rules/business/balance';
import { amountsOfCharge, readOwnRates, type Books } from '../rules/business/books';
import { deductionTally } from '../rules/business/deduction';
import { toTypedRate } from '../rules/business/mileage-rates';
import { townOf } from '../rules/business/privacy';
import { allFeesCents } from '../rules/business/totals';
import { toTypedMiles, toTypedMoney } from '../rules/typing/amounts';

function statusOf(
  { record, corrections, syncState, unreadCorrection }: JournalEntry,
  voided: boolean,
): string {
  const outcome = record.declinedReason ? 'Declined' : 'Completed';
  return [
    voided ? 'Void' : outcome,
    !voided && corrections.length > 0 && 'corrected',
    syncState !== 'synced' && 'number pending',
    unreadCorrection && `lacks a correction (${UNREAD_WORDS[unreadCorrection].title})`,
  ]
    .filter(Boolean)
    .join(', ');
}

// The file goes to an accountant, so it holds no text that may name a signer. The entry number leads there.
const COLUMNS = [
  ...['Entry', 'Date', 'Status', 'Description', 'Act types', 'Acts', 'Town'],
  ...['Notarial fees', 'Travel fees', 'Other fees', 'Total fees'],
  ...['Miles', 'Cents a mile', 'Mileage deduction', 'Stamps'],
];

interface Row extends DayAmounts {
  about: CsvRecord;
}

function rowsOfEntry(entry: JournalEntry, range: DateRange): Row[] {
  const [record, { voided }] = [currentRecord(entry), currentStanding(entry)];
  const acts = voided ? [] : performedActsOf(record);
  const days = amountsByDay(record).filter(({ localDate }) => isWithin(localDate, range));
  return days.map(({ localDate, amounts }) => ({
    localDate,
    amounts: voided ? {} : amounts,
    about: {
      Entry: entry.seq,
      Status: statusOf(entry, voided),
      'Act types': actNamesOf({ ...record, actTypeOther: undefined }).join(', '),
      Acts: acts.filter(({ signer }) => dayOfSigner(record, signer) === localDate).length,
      Town: townOf(record.place, record.signers.map(fullName)),
    },
  }));
}

async function addedRows({ items, jobs }: Books, range: DateRange): Promise<Row[]> {
  const [{ items: charges }, { items: trips }] = [
    await items.list(CHARGE, range),
    await items.list(TRIP, range),
  ];
  const files = await jobs.saved(distinct([...charges, ...trips].map(jobIdOf)));
  const numbers = new Map(files.map((file) => [file.job.id, entryOf(file)?.seq]));
  return [
    ...charges.map((charge) => ({
      localDate: charge.date,
      amounts: amountsOfCharge(charge),
      about: {
        Entry: numbers.get(jobIdOf(charge)),
        Status: 'Charge',
        Description: CHARGE_KINDS[charge.kind],
      },
    })),
    ...trips.map((trip) => ({
      localDate: trip.date,
      amounts: { mileageTenths: trip.mileageTenths },
      about: { Entry: numbers.get(jobIdOf(trip)), Status: 'Trip', Description: TRIP_PURPOSES[trip.purpose] },
    })),
  ];
}

/** A row for each day of an entry, charge and trip, and none of totals, so that a column's sum is the screen's figure. */
export function businessCsv(books: Books, range: DateRange): OutgoingFile {
  const name = ['sealbook-business', range.from && `from-${range.from}`, range.to && `to-${range.to}`];
  return {
    name: `${name.filter(Boolean).join('-')}.csv`,
    mimeType: 'text/csv',
    async produce(write) {
      const tally = deductionTally(await readOwnRates(books));
      function cellsOf({ about, localDate, amounts }: Row): CsvRecord {
        const {
          feeCents = 0,
          travelFeeCents = 0,
          otherFeeCents = 0,
          mileageTenths = 0,
          stampCount = 0,
        } = amounts;
        const { rate, cents } = tally.add({ localDate, mileageTenths });
        return {
          ...about,
          Date: localDate,
          'Notarial fees': toTypedMoney(feeCents),
          'Travel fees': toTypedMoney(travelFeeCents),
          'Other fees': toTypedMoney(otherFeeCents),
          'Total fees': toTypedMoney(allFeesCents(amounts)),
          Miles: toTypedMiles(mileageTenths),
          'Cents a mile': rate && toTypedRate(rate),
          'Mileage deduction': rate && toTypedMoney(cents),
          Stamps: stampCount,
        };
      }
      const linesOf = (rows: Row[]) => csvRecords(COLUMNS, rows.map(cellsOf));
      const linesOfEntry = (entry: AnyEntry) =>
        isUnread(entry) ? csvLines([unreadCsvRow(COLUMNS, entry)]) : linesOf(rowsOfEntry(entry, range));

      await write(toUtf8(csvHeader(COLUMNS)));
      for await (const entries of everyEntry(books, range))
        await write(toUtf8(entries.map(linesOfEntry).join('')));
      await write(toUtf8(linesOf(await addedRows(books, range))));
    },
  };
}
