import { centsIn, chargedFor, dueDateOf, entryOf, owedCents } from './balance';
import type { Clients } from './clients';
import { groupBy, sum } from '../../lists';
import { partId, type Client, type Payment } from '../../model/business';
import { byDate, type JobFile } from '../../model/jobs';

export interface Debt {
  client?: Client;
  /** The soonest due first. */
  files: JobFile[];
  cents: number;
  overdueCents: number;
}

export const owedOn = (files: JobFile[]): number => sum(files.map(owedCents));

/** What each client owes, starting with the one who has owed it longest. */
export function debtsOf(unsettled: JobFile[], clients: Clients, today: string): Debt[] {
  const due = unsettled
    .filter((file) => owedCents(file) > 0)
    .map((file) => ({ file, date: dueDateOf(file, clients.of(file.job)), seq: entryOf(file)?.seq ?? 0 }))
    .sort((one, other) => byDate(one, other) || one.seq - other.seq);
  return Array.from(
    groupBy(due, ({ file }) => clients.of(file.job)?.id),
    ([clientId, jobs]) => ({
      client: clients.of({ clientId }),
      files: jobs.map(({ file }) => file),
      cents: owedOn(jobs.map(({ file }) => file)),
      overdueCents: owedOn(jobs.filter(({ date }) => date < today).map(({ file }) => file)),
    }),
  );
}

export type Received = Pick<Payment, 'date' | 'cents' | 'method' | 'reference'>;

/** One check as a payment for each job that it reaches. They are paid in order, and the last takes any excess. */
export function paymentsFor(files: JobFile[], received: Received, randomId: () => string): Payment[] {
  let left = received.cents;
  return files.flatMap((file, at) => {
    const owed = owedCents(file);
    const cents = at === files.length - 1 ? left : Math.min(left, owed);
    left -= cents;
    if (cents === 0) return [];
    return {
      ...received,
      id: partId(file.job.id, randomId()),
      cents,
      knownIds: file.payments.map(({ id }) => id),
      settlesCents: cents > 0 && cents === owed ? centsIn(chargedFor(file)) : undefined,
    };
  });
}
