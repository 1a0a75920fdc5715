import { reportPages } from './pages';
import { sum } from '../../lists';
import { EXPENSE_KINDS } from '../../model/business';
import { formatCount, formatDate, formatMiles, formatMoney } from '../../model/display';
import type { OutgoingFile, Printout } from '../../ports/output';
import { centsIn, notarialIn } from '../../rules/business/balance';
import { toTypedRate } from '../../rules/business/mileage-rates';
import { daysOfMonth, nameOfRange } from '../../rules/business/periods';
import type { TaxYear } from '../../rules/business/tax-year';
import { toTypedMiles } from '../../rules/typing/amounts';
import { csvFile, moneyCell } from '../csv';
import { html } from '../print/html';

type Line = [label: string, value: string];

/** From the monthly totals to the income. */
export function reconciliationOf(taxes: TaxYear): Line[] {
  const { year, chargedCents, unpaidCents, fromOtherYearsCents, income } = taxes;
  const lines: (Line | 0)[] = [
    [`Charged in ${year}`, formatMoney(chargedCents)],
    unpaidCents && [`Not paid in ${year}`, formatMoney(-unpaidCents)],
    fromOtherYearsCents && ['Other years’ work, or overpaid', formatMoney(fromOtherYearsCents)],
    [`Received in ${year}`, formatMoney(centsIn(income))],
  ];
  return lines.filter((line) => line !== 0);
}

export const leftOutOf = ({ unread }: Pick<TaxYear, 'unread'>): string | undefined =>
  unread > 0
    ? `These figures leave out ${formatCount(unread, 'record')} that this version of Sealbook can’t read.`
    : undefined;

const split = (cents: number, notarialCents: number) =>
  [notarialCents, cents - notarialCents, cents].map(formatMoney);

export function taxReport(taxes: TaxYear, notaryName: string | undefined, today: string): Printout {
  const { year, income, byClient, months, trips, expenses, byKind } = taxes;
  const miles = formatMiles(sum(trips.map(({ mileageTenths }) => mileageTenths)));
  const reconciliation = reconciliationOf(taxes);
  return reportPages({
    title: `Tax year ${year}`,
    head: html`<div class="pair">
        <h1>Tax year ${year}</h1>
        <p class="end"><b>${notaryName}</b><br />As of ${formatDate(today)}</p>
      </div>
      <p class="quiet">
        Income counts on the day it was received, and an entry with no client on its own day. Notarial fees
        are set apart because only they are exempt from self-employment tax. <b>${leftOutOf(taxes)}</b>
      </p>`,
    headRows: 6,
    tables: [
      {
        title: 'Income by client',
        columns: { Client: 49, 'Notarial fees': 17, 'Other income': 17, Received: 17 },
        figures: 3,
        rows: byClient.map(({ publicName, cents, notarialCents }) => [
          publicName,
          ...split(cents, notarialCents),
        ]),
        total: ['Total income', ...split(centsIn(income), notarialIn(income))],
      },
      {
        title: 'Expenses by kind',
        columns: { Kind: 83, Amount: 17 },
        figures: 1,
        rows: byKind.map(({ kind, cents }) => [kind, formatMoney(cents)]),
        total: ['Total expenses, mileage aside', formatMoney(centsIn(expenses))],
      },
      {
        title: 'Charged and received',
        columns: { Item: 83, Amount: 17 },
        figures: 1,
        rows: reconciliation.slice(0, -1),
        total: reconciliation.at(-1),
      },
      {
        title: 'By month',
        columns: { Month: 66, Charged: 17, Received: 17 },
        figures: 2,
        rows: months.map(({ month, chargedCents, receivedCents }) => [
          nameOfRange(daysOfMonth(month)),
          ...[chargedCents, receivedCents].map(formatMoney),
        ]),
      },
      {
        title: 'Mileage log',
        columns: { Date: 15, Entry: 9, Purpose: 23, Town: 23, Miles: 9, Rate: 9, Deduction: 12 },
        figures: 3,
        rows: trips.map(({ date, seq, purpose, town, mileageTenths, rate, cents }) => [
          ...[formatDate(date), seq, purpose, town, formatMiles(mileageTenths)],
          ...(rate ? [`${toTypedRate(rate)}¢`, formatMoney(cents)] : ['Not set', '']),
        ]),
        total: ['Total', '', '', '', miles, '', formatMoney(centsIn(trips))],
      },
      {
        title: 'Expenses',
        columns: { Date: 15, Kind: 36, 'Paid to': 35, Amount: 14 },
        figures: 1,
        rows: expenses.map(({ date, kind, paidTo, cents }) => [
          formatDate(date),
          EXPENSE_KINDS[kind],
          paidTo,
          formatMoney(cents),
        ]),
      },
    ],
  });
}

const COLUMNS = [
  ...['Date', 'Type', 'Entry', 'Client', 'Description', 'Town', 'Paid to'],
  ...['Income', 'Notarial income', 'Other income', 'Miles', 'Cents a mile', 'Mileage deduction', 'Expense'],
];

/** Each figure has a column of its own and there is no row of totals, so a column's sum is that figure. */
export const taxCsv = (taxes: TaxYear): OutgoingFile =>
  csvFile(`sealbook-taxes-${taxes.year}.csv`, COLUMNS, [
    ...(taxes.unread > 0 ? [{ Type: 'Incomplete', Description: leftOutOf(taxes) }] : []),
    ...taxes.income.map(({ date, seq, payer, method, cents, notarialCents }) => ({
      ...{ Date: date, Type: 'Income', Entry: seq, Client: payer.publicName, Description: method },
      Income: moneyCell(cents),
      'Notarial income': moneyCell(notarialCents),
      'Other income': moneyCell(cents - notarialCents),
    })),
    ...taxes.trips.map(({ date, seq, purpose, town, mileageTenths, rate, cents }) => ({
      ...{ Date: date, Type: 'Mileage', Entry: seq, Description: purpose, Town: town },
      Miles: toTypedMiles(mileageTenths),
      'Cents a mile': rate && toTypedRate(rate),
      'Mileage deduction': rate && moneyCell(cents),
    })),
    ...taxes.expenses.map(({ date, kind, paidTo, cents }) => ({
      ...{ Date: date, Type: 'Expense', Description: EXPENSE_KINDS[kind], 'Paid to': paidTo },
      Expense: moneyCell(cents),
    })),
  ]);
