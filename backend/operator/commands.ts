import { randomBytes } from 'node:crypto';

import * as z from 'zod';

import { email } from '../../src/core/formats/wire/accounts';
import { planName, type Subscription } from '../../src/core/formats/wire/subscription';
import { changeAccount } from '../accounts/change-account';
import { deletionDateFrom } from '../accounts/deletion';
import { deletionMail } from '../accounts/mails';
import type { Account } from '../accounts/store';
import { unsentMail } from '../mail/mailer';
import type { Store } from '../store';
import { createSubscriptions } from '../subscriptions/subscriptions';

const MOST_PERIODS = 99;

export interface Command {
  /** One in brackets may be left out. */
  operands: string[];
  summary: string;
  /** Resolves to what to print. */
  run(connect: () => Promise<Store>, ...operands: string[]): Promise<string>;
}

function read<Value>(schema: z.ZodType<Value>, typed: string, what: string): Value {
  const result = schema.safeParse(typed.trim().toLowerCase());
  if (!result.success) throw new Error(`“${typed}” is not ${what}.`);
  return result.data;
}

const readEmail = (typed: string) => read(email, typed, 'an email address');

/** Takes the notary's id too, for an account whose address nobody knows. */
async function accountAt(store: Store, typed: string): Promise<Account> {
  const { data: id } = z.uuid().safeParse(typed);
  const account = await (id ? store.accounts.byId(id) : store.accounts.byEmail(readEmail(typed)));
  if (!account) throw new Error(`No account has the ${id ? 'id' : 'address'} ${typed}.`);
  return account;
}

const now = () => new Date();
const subscriptionsIn = (store: Store) => createSubscriptions({ store, now });

function describe({ status, plan, paidThrough, trialEndsAt }: Subscription): string {
  if (status === 'active') return `${plan} plan, paid through ${paidThrough}`;
  return status === 'trial' ? `trial until ${trialEndsAt}` : 'expired';
}

export const COMMANDS: Record<string, Command> = {
  show: {
    operands: ['EMAIL'],
    summary: 'Show an account’s id, number of entries, subscription and address.',
    async run(connect, address) {
      const store = await connect();
      const { id, email, emailConfirmed, deleteAt } = await accountAt(store, address);
      const { head } = await store.ledger.lookUp(id, []);
      const subscription = await subscriptionsIn(store).statusOf(id);
      return [
        `Notary: ${id}`,
        `Entries: ${head.nextSeq - 1}`,
        `Subscription: ${describe(subscription)}`,
        `Address: ${email}, ${emailConfirmed ? 'confirmed' : 'not confirmed'}`,
        ...(deleteAt ? [`To be deleted: ${deleteAt}`] : []),
      ].join('\n');
    },
  },

  grant: {
    operands: ['EMAIL', 'monthly|yearly', '[COUNT]'],
    summary: 'Grant or extend a subscription by one month or year, or by COUNT of them.',
    async run(connect, address, typedPlan, count = '1') {
      const plan = read(planName, typedPlan, 'a plan: write monthly or yearly');
      const periods = z.coerce.number().int().min(1).max(MOST_PERIODS);
      const granted = read(periods, count, `a count from 1 to ${MOST_PERIODS}`);
      const store = await connect();
      const account = await accountAt(store, address);
      return `${account.email}: ${describe(await subscriptionsIn(store).grant(account.id, plan, granted))}`;
    },
  },

  move: {
    operands: ['EMAIL', 'NEW_EMAIL'],
    summary: 'Move an account to another address, and sign its devices out.',
    async run(connect, address, newAddress) {
      const destination = readEmail(newAddress);
      const store = await connect();
      const account = await accountAt(store, address);
      if (await store.accounts.byEmail(destination))
        throw new Error(`${destination} already has an account.`);
      const moved = { email: destination, emailConfirmed: false, signOut: {} };
      await changeAccount(
        { store, now },
        () => store.accounts.byId(account.id),
        () => moved,
      );
      return `The journal is kept under ${destination}. ${account.email} is free to sign up again.`;
    },
  },

  'after-restore': {
    operands: [],
    summary:
      'Run on a restored database, before any server starts: ends every session, and restarts each deletion’s wait.',
    async run(connect) {
      const { accounts, unsentMails } = await connect();
      await accounts.signEveryoneOut();

      // `changedAt` stays, so that a phone that knows of a deletion called off can still say so.
      const deleteAt = deletionDateFrom(now());
      const waiting = await accounts.awaitingDeletion();
      for (const account of waiting) {
        await accounts.replace(account, { ...account, deleteAt });
        await unsentMails.put(unsentMail(deletionMail(account.email, deleteAt), now()));
      }
      return [
        'Every session and mailed code has ended. Each phone will ask for its password once.',
        `Deletions that wait again, until ${deleteAt}: ${waiting.length}`,
        'Repeat any grant, move or withdraw-key that came after the backup.',
      ].join('\n');
    },
  },

  'new-key': {
    operands: [],
    summary: 'Print a new value for SIGNING_KEY.',
    run: async () => randomBytes(32).toString('hex'),
  },

  'withdraw-key': {
    operands: ['KEY_ID'],
    summary: 'Stop publishing a signing key that has leaked. Its receipts no longer verify.',
    async run(connect, keyId) {
      const { signingKeys } = await connect();
      if (!(await signingKeys.remove(keyId.toLowerCase()))) {
        throw new Error(`No published key has the id ${keyId}. GET /keys lists them.`);
      }
      return `The key ${keyId} is withdrawn. An instance that still has it as SIGNING_KEY goes on using it.`;
    },
  },
};
