import { toUtf8 } from '../bytes';
import { csvHeader, csvLines, type CsvRow } from './csv';
import { unreadCsvRow } from './unread-csv';
import { currentRecord } from '../model/corrected';
import { amountsByDay, dayOfSigner, isWithin } from '../model/days';
import type { Amounts } from '../model/entry';
import { everyEntry } from '../model/every-entry';
import { actNamesOf, currentStanding, performedActsOf } from '../model/parts';
import type { DateRange, JournalEntry, JournalSource } from '../model/source';
import { isUnread, UNREAD_WORDS, type AnyEntry } from '../model/unread';
import type { OutgoingFile } from '../ports/output';
import { deductionTally } from '../rules/business/deduction';
import { toTypedRate, type OwnRates } from '../rules/business/mileage-rates';
import { allFeesCents } from '../rules/business/totals';
import { toTypedMiles, toTypedMoney } from '../rules/typing/amounts';

interface Row extends JournalEntry {
  localDate: string;
  voided: boolean;
  /** After corrections. A voided entry has none. */
  amounts: Amounts;
  deduction: { rate?: number; cents: number };
}

function statusOf({ record, voided, corrections, syncState, unreadCorrection }: Row): string {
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

// The file goes to an accountant, so it says nothing of who signed what. The entry number leads there.
const COLUMNS: Record<string, (row: Row) => CsvRow[number]> = {
  Entry: ({ seq }) => seq,
  Date: ({ localDate }) => localDate,
  Status: statusOf,
  Label: ({ record }) => record.label,
  'Act types': ({ record }) => actNamesOf(record).join(', '),
  Acts: ({ record, voided, localDate }) =>
    voided
      ? 0
      : performedActsOf(record).filter(({ signer }) => dayOfSigner(record, signer) === localDate).length,
  Place: ({ record }) => record.place,
  'Notarial fees': ({ amounts }) => toTypedMoney(amounts.feeCents ?? 0),
  'Travel fees': ({ amounts }) => toTypedMoney(amounts.travelFeeCents ?? 0),
  'Other fees': ({ amounts }) => toTypedMoney(amounts.otherFeeCents ?? 0),
  'Total fees': ({ amounts }) => toTypedMoney(allFeesCents(amounts)),
  Miles: ({ amounts }) => toTypedMiles(amounts.mileageTenths ?? 0),
  'Cents a mile': ({ deduction }) => deduction.rate && toTypedRate(deduction.rate),
  'Mileage deduction': ({ deduction }) => deduction.rate && toTypedMoney(deduction.cents),
  Stamps: ({ amounts }) => amounts.stampCount ?? 0,
};

/** A row for each day of an entry and no row of totals, so that the sum of a column is the figure on the screen. */
export function businessCsv(
  source: Pick<JournalSource, 'entries'>,
  range: DateRange,
  ownRates: OwnRates,
): OutgoingFile {
  const name = ['sealbook-business', range.from && `from-${range.from}`, range.to && `to-${range.to}`];
  return {
    name: `${name.filter(Boolean).join('-')}.csv`,
    mimeType: 'text/csv',
    async produce(write) {
      const tally = deductionTally(ownRates);
      const rowsOf = (entry: AnyEntry) => {
        if (isUnread(entry)) return [unreadCsvRow(Object.keys(COLUMNS), entry)];
        const [record, { voided }] = [currentRecord(entry), currentStanding(entry)];
        const days = amountsByDay(record).filter(({ localDate }) => isWithin(localDate, range));
        return days.map(({ localDate, amounts: charged }) => {
          const amounts = voided ? {} : charged;
          const deduction = tally.add({ localDate, mileageTenths: amounts.mileageTenths ?? 0 });
          const row = { ...entry, record, localDate, voided, amounts, deduction };
          return Object.values(COLUMNS).map((cell) => cell(row));
        });
      };

      await write(toUtf8(csvHeader(Object.keys(COLUMNS))));
      for await (const entries of everyEntry(source, range)) {
        await write(toUtf8(csvLines(entries.flatMap(rowsOf))));
      }
    },
  };
}
