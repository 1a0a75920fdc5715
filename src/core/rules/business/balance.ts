import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { allFeesCents } from './totals';
import { sum } from '../../lists';
import { USUAL_TERMS_DAYS, type Client, type Payment } from '../../model/business';
import { formatCount, formatDate, formatMoney } from '../../model/display';
import type { JobFile, Work } from '../../model/jobs';
import { toIsoDate } from '../typing/date';

/** An amount on a day, and how much of it is for notarial acts. */
export interface Money {
  date: string;
  cents: number;
  notarialCents: number;
}

export const centsIn = (amounts: { cents: number }[]): number => sum(amounts.map(({ cents }) => cents));
export const notarialIn = (amounts: Money[]): number => sum(amounts.map((one) => one.notarialCents));

const within = (cents: number, most: number) => Math.max(0, Math.min(cents, most));

/** The entry that stands, where one was voided. */
export const entryOf = ({ entries }: JobFile): Work | undefined =>
  entries.find(({ voided }) => !voided) ?? entries[0];

export const dateOf = (file: JobFile): string => (entryOf(file) ?? file.charges[0] ?? file.job).date;

/** Any other job counts as paid on the day of each fee. */
export const isBilled = ({ job, payments }: JobFile): boolean => !!job.clientId || payments.length > 0;

/** A job can reach a phone before its entry does. */
export const awaitsEntry = ({ job, entries }: JobFile): boolean => !job.noEntry && entries.length === 0;

export const feesIn = (entries: Work[]): Money[] =>
  entries
    .flatMap(({ days }) => days)
    .map(({ localDate, amounts }) => ({
      date: localDate,
      cents: allFeesCents(amounts),
      notarialCents: amounts.feeCents ?? 0,
    }));

export const chargedFor = (file: JobFile): Money[] => [
  ...feesIn(file.entries),
  ...file.charges.map(({ date, cents }) => ({ date, cents, notarialCents: 0 })),
];

export interface CountedPayment extends Money {
  payment: Payment;
}

/** Each was noted on a phone that did not have the other yet. */
const notedApart = (one: Payment, other: Payment) =>
  !one.knownIds.includes(other.id) && !other.knownIds.includes(one.id);

const isSameMoney = (one: Payment, other: Payment) =>
  one.cents === other.cents && (one.cents < 0 || (!!one.reference && one.reference === other.reference));

/** Two phones can each note the same check or refund, or that the rest was paid. That money counts once. */
function countedCents(payments: Payment[]): Map<Payment, number> {
  const upTo = ({ settlesCents = 0 }: Payment) => settlesCents;
  const counted = new Map<Payment, number>();
  const countedOf = (picks: (other: Payment) => boolean) =>
    sum([...counted].map(([other, cents]) => (picks(other) ? cents : 0)));

  function notedTwice(payment: Payment): number {
    if (!upTo(payment)) {
      const again = countedOf((other) => notedApart(payment, other) && isSameMoney(payment, other));
      return again ? payment.cents : 0;
    }
    const excess = countedOf((other) => !other.knownIds.includes(payment.id)) + payment.cents - upTo(payment);
    const elsewhere = countedOf((other) => notedApart(payment, other));
    return within(Math.min(excess, elsewhere), payment.cents);
  }

  const partsFirst = [...payments].sort(
    (one, other) => upTo(one) - upTo(other) || Number(!one.reference) - Number(!other.reference),
  );
  for (const payment of partsFirst) counted.set(payment, payment.cents - notedTwice(payment));
  return counted;
}

/** Money goes to the entry's fees first, each in proportion, so that a later charge changes no earlier year. */
export function countedPayments(file: JobFile): CountedPayment[] {
  const counted = countedCents(file.payments);
  const fees = feesIn(file.entries);
  const [all, notarial] = [centsIn(fees), notarialIn(fees)];
  const notarialOf = (paid: number) => all && Math.round((within(paid, all) * notarial) / all);
  let paid = 0;
  return file.payments.map((payment) => {
    const cents = counted.get(payment) ?? 0;
    paid += cents;
    return { payment, date: payment.date, cents, notarialCents: notarialOf(paid) - notarialOf(paid - cents) };
  });
}

export const receivedFor = (file: JobFile): (Money & { payment?: Payment })[] =>
  isBilled(file) ? countedPayments(file) : chargedFor(file);

/** Negative where too much was paid. */
export const owedCents = (file: JobFile): number => centsIn(chargedFor(file)) - centsIn(receivedFor(file));

export const isUnsettled = (file: JobFile): boolean => !awaitsEntry(file) && owedCents(file) !== 0;

export const dueDateOf = (file: JobFile, client?: Client): string =>
  file.job.dueDate ?? toIsoDate(addDays(parseISO(dateOf(file)), client?.termsDays ?? USUAL_TERMS_DAYS));

export interface JobStatus {
  state: 'waiting' | 'free' | 'paid' | 'overpaid' | 'due' | 'overdue';
  words: string;
}

export function statusOf(file: JobFile, client: Client | undefined, today: string): JobStatus {
  if (awaitsEntry(file)) return { state: 'waiting', words: 'Its entry hasn’t arrived' };
  const owed = owedCents(file);
  if (owed < 0) return { state: 'overpaid', words: `${formatMoney(-owed)} overpaid` };
  if (centsIn(chargedFor(file)) === 0) return { state: 'free', words: 'Nothing charged' };
  if (owed === 0) return { state: 'paid', words: 'Paid' };

  const due = dueDateOf(file, client);
  const late = differenceInCalendarDays(parseISO(today), parseISO(due));
  return late > 0
    ? { state: 'overdue', words: `${formatCount(late, 'day')} overdue` }
    : { state: 'due', words: `Due ${formatDate(due)}` };
}
