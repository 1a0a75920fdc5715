import { reportPages } from './pages';
import { groupBy, sum } from '../../lists';
import { CHARGE_KINDS, PAYMENT_METHODS, type Client, type Payment } from '../../model/business';
import { currentRecord } from '../../model/corrected';
import { formatDate, formatMoney, formatName, formatPhone } from '../../model/display';
import type { EntryRecord } from '../../model/entry';
import type { JobFile } from '../../model/jobs';
import { OFFICE, officeHistory } from '../../model/office';
import { actName, actNamesOf, performedActsOf } from '../../model/parts';
import type { Printout } from '../../ports/output';
import {
  centsIn,
  chargedFor,
  countedPayments,
  dateOf,
  dueDateOf,
  entryOf,
  owedCents,
  receivedFor,
} from '../../rules/business/balance';
import type { Books } from '../../rules/business/books';
import { rulesOf } from '../../rules/states';
import { definitions, html } from '../print/html';

interface BillLine {
  what: string;
  count?: number;
  eachCents?: number;
  cents: number;
}

/** Acts of one kind and fee share a line. An entry that has only their sum gets one line for them all. */
function notarialLines(record: EntryRecord): BillLine[] {
  const acts = performedActsOf(record).map(({ document, feeCents = 0 }) => ({
    what: actName(document.actType, record),
    cents: feeCents,
  }));
  const { feeCents = 0 } = record.amounts;
  if (centsIn(acts) !== feeCents)
    return [{ what: actNamesOf(record).join(', '), count: acts.length, cents: feeCents }];
  return [...groupBy(acts, ({ what, cents }) => `${cents} ${what}`).values()].flatMap((same) =>
    same
      .slice(0, 1)
      .map(({ what, cents }) => ({ what, count: same.length, eachCents: cents, cents: centsIn(same) })),
  );
}

const otherLines = ({ amounts }: EntryRecord): BillLine[] => [
  { what: 'Signing service and other fees', cents: amounts.otherFeeCents ?? 0 },
  { what: 'Travel', cents: amounts.travelFeeCents ?? 0 },
];

export const billNameOf = (file: JobFile): 'Invoice' | 'Receipt' =>
  owedCents(file) > 0 ? 'Invoice' : 'Receipt';

export const paymentInWords = ({ cents, method, reference }: Payment): string =>
  [cents < 0 && 'Refund:', PAYMENT_METHODS[method], reference].filter(Boolean).join(' ');

/** An invoice while anything is owed, and then a receipt. Of a signer it has only the name. */
export async function billFor(
  books: Books,
  file: JobFile,
  client: Client | undefined,
  today: string,
): Promise<Printout> {
  const standing = await Promise.all(
    file.entries.filter(({ voided }) => !voided).map(({ id }) => books.entry(id)),
  );
  const records = standing.flatMap((entry) => (entry ? currentRecord(entry) : []));
  const commission = records[0]?.commission ?? (await books.commission());
  const office = officeHistory(await books.items.find(OFFICE, books.notaryId)).at(-1);

  const notarial = records.flatMap(notarialLines);
  const other = [
    ...records.flatMap(otherLines).filter(({ cents }) => cents > 0),
    ...file.charges.map(({ kind, note, cents }) => ({
      what: [CHARGE_KINDS[kind], note].filter(Boolean).join(': '),
      cents,
    })),
  ];
  const owed = owedCents(file);
  const name = billNameOf(file);
  // An entry's number can change until it is synced.
  const number = file.job.id.slice(0, 8).toUpperCase();
  const payments = countedPayments(file).filter(({ cents }) => cents !== 0);
  const paidAtOnce = centsIn(receivedFor(file)) - centsIn(payments);

  const head = html`<div class="pair">
      <h1>${name}</h1>
      <p class="end">
        <b>${commission?.fullName}</b><br />Notary
        Public${commission && `, ${rulesOf(commission.state)?.name ?? commission.state}`}
        ${[office?.address, office?.phone && formatPhone(office.phone)].map((line) => line && html`<br />${line}`)}
      </p>
    </div>
    <div class="pair">
      <p>
        ${client && html`<span class="quiet">${owed > 0 ? 'Bill to' : 'Client'}</span><br /><b>${client.name}</b><br />${client.address && html`${client.address}<br />`}<br />`}
        ${!file.job.noEntry && html`<span class="quiet">Signing for</span><br />${entryOf(file)?.signerNames.map(formatName).join(', ')}`}
      </p>
      ${definitions([
        [`${name} number`, number],
        ['Issued', formatDate(today)],
        ['Date of service', formatDate(dateOf(file))],
        ['Order number', file.job.orderNumber],
        ['Due', owed > 0 && formatDate(dueDateOf(file, client))],
      ])}
    </div>`;

  return reportPages({
    title: `${name} ${number}`,
    head,
    // With room to spare, for a charge's note that runs over its line.
    headRows: 14,
    css: 'td { white-space: normal; }',
    tables: [
      {
        title: 'Notarial fees',
        columns: { Act: 58, Number: 12, Each: 14, Amount: 16 },
        figures: 3,
        rows: notarial.map(({ what, count, eachCents, cents }) => [
          what,
          count,
          eachCents === undefined ? '' : formatMoney(eachCents),
          cents ? formatMoney(cents) : 'No charge',
        ]),
        total: [
          'Notarial fees',
          sum(notarial.map(({ count = 0 }) => count)),
          '',
          formatMoney(centsIn(notarial)),
        ],
      },
      {
        title: 'Fees that are not for notarial acts',
        columns: { Service: 84, Amount: 16 },
        figures: 1,
        rows: other.map(({ what, cents }) => [what, formatMoney(cents)]),
        total: ['Other fees', formatMoney(centsIn(other))],
      },
      {
        title: 'Balance',
        columns: { Item: 84, Amount: 16 },
        figures: 1,
        rows: [
          ['Total charged', formatMoney(centsIn(chargedFor(file)))],
          ...(paidAtOnce ? [['Paid', formatMoney(-paidAtOnce)]] : []),
          ...payments.map(({ payment, date, cents }) => [
            `${formatDate(date)} · ${paymentInWords(payment)}`,
            formatMoney(-cents),
          ]),
        ],
        total: [
          owed > 0 ? 'Balance due' : owed < 0 ? 'Overpaid' : 'Nothing is due',
          formatMoney(Math.abs(owed)),
        ],
      },
    ],
  });
}
