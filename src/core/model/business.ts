import * as z from 'zod';

import type { ItemKind } from './items';
import { fold } from '../formats/search/words';
import { fieldText, id, isoDate, noteText } from '../formats/values';
import { LIMITS } from '../limits';
import { keysOf } from '../lists';

// Business facts are items beside the entries. None of them reaches a record, the printed journal or a copy.

export const PAYMENT_METHODS = {
  check: 'Check',
  transfer: 'Bank transfer',
  cash: 'Cash',
  card: 'Card',
  app: 'Payment app',
  other: 'Other',
};

export const CHARGE_KINDS = {
  printing: 'Printing',
  scanning: 'Scanbacks',
  waiting: 'Waiting time',
  travel: 'Travel',
  shipping: 'Shipping',
  cancellation: 'Cancellation fee',
  other: 'Other charge',
};

export const TRIP_PURPOSES = {
  signing: 'Signing',
  home: 'Return from a signing',
  documents: 'Documents or shipping',
  canceled: 'Canceled signing',
  supplies: 'Supplies or bank',
  other: 'Other business',
};

export const EXPENSE_KINDS = {
  supplies: 'Paper, toner and supplies',
  shipping: 'Postage and shipping',
  parking: 'Parking and tolls',
  insurance: 'Bond and insurance',
  licenses: 'Commission and background checks',
  education: 'Training and dues',
  software: 'Phone and software',
  equipment: 'Equipment',
  advertising: 'Advertising',
  other: 'Other expense',
};

export const USUAL_TERMS_DAYS = 30;

const cents = z.int().min(1).max(LIMITS.businessCents);
const method = z.enum(keysOf(PAYMENT_METHODS));
const dated = z.object({ id: z.string(), date: isoDate });

const client = z.object({
  id,
  name: fieldText,
  address: fieldText.optional(),
  usualFeeCents: cents.optional(),
  termsDays: z.int().min(0),
  method,
  /** Removed by the notary, and kept for the jobs that name it. */
  retired: z.literal(true).optional(),
});

const jobTerms = z.object({
  clientId: id.optional(),
  orderNumber: fieldText.optional(),
  /** Absent: by the client's terms. */
  dueDate: isoDate.optional(),
  notes: noteText.optional(),
});

const job = jobTerms.extend({
  /** Its draft's, which every entry made from that draft names. */
  id,
  date: isoDate,
  /** Only charges make it up, such as a cancellation fee. */
  noEntry: z.literal(true).optional(),
});

const payment = dated.extend({
  /** A refund is negative. */
  cents: z.int().min(-LIMITS.businessCents).max(LIMITS.businessCents),
  method,
  reference: fieldText.optional(),
  /** The job's other payments that the phone held when it noted this one. */
  knownIds: z.array(z.string()),
  /** The job's whole price, where this was just what that phone showed as owed. */
  settlesCents: z.int().optional(),
});

const charge = dated.extend({ kind: z.enum(keysOf(CHARGE_KINDS)), cents, note: fieldText.optional() });

const trip = dated.extend({
  purpose: z.enum(keysOf(TRIP_PURPOSES)),
  mileageTenths: z.int().min(1).max(LIMITS.mileageTenths),
  town: fieldText.optional(),
});

const expense = dated.extend({ kind: z.enum(keysOf(EXPENSE_KINDS)), cents, paidTo: fieldText.optional() });

export type Client = z.infer<typeof client>;
export type JobTerms = z.infer<typeof jobTerms>;
export type Job = z.infer<typeof job>;
export type Payment = z.infer<typeof payment>;
export type Charge = z.infer<typeof charge>;
export type Trip = z.infer<typeof trip>;
export type Expense = z.infer<typeof expense>;

/** From its first digit on, since people leave out the letters that start an order number. */
export const orderKey = (orderNumber = ''): string =>
  fold(orderNumber)
    .replace(/[^a-z0-9]/g, '')
    .replace(/^\D+(?=\d)/, '');

const sortKey = ({ date }: { date: string }) => date;

export const CLIENT: ItemKind<Client> = { name: 'client', schema: client, sortKey: ({ name }) => fold(name) };
export const JOB: ItemKind<Job> = { name: 'job', schema: job, sortKey: (one) => orderKey(one.orderNumber) };
export const PAYMENT: ItemKind<Payment> = { name: 'payment', schema: payment, sortKey };
export const CHARGE: ItemKind<Charge> = { name: 'charge', schema: charge, sortKey };
export const TRIP: ItemKind<Trip> = { name: 'trip', schema: trip, sortKey };
export const EXPENSE: ItemKind<Expense> = { name: 'expense', schema: expense, sortKey };

/** The id of a job's payment, charge or trip starts with the job's, so that one look-up finds them all. */
export const partId = (jobId: string, randomId: string): string => `${jobId}_${randomId}`;
export const jobIdOf = (part: { id: string }): string => part.id.replace(/_.*/, '');
