import { randomUUID } from 'node:crypto';

import { CHARGE, CLIENT, EXPENSE, JOB, partId, PAYMENT, TRIP } from '../../src/core/model/business';
import type { Charge, Client, Expense, JobTerms, Trip } from '../../src/core/model/business';
import type { Journal } from '../../src/core/model/journal';
import type { JournalEntry } from '../../src/core/model/source';
import { newClient } from '../../src/core/rules/business/clients';
import { owedOn, paymentsFor, type Received } from '../../src/core/rules/business/owed';

/** Notes business facts as the screens do. */
export function bookkeeper({ items, jobs }: Journal) {
  async function fileOf(id: string) {
    const file = await jobs.find(id);
    if (!file) throw new Error('There is no such job.');
    return file;
  }

  async function newPartOf(jobId: string) {
    await items.save(JOB, (await fileOf(jobId)).job);
    return partId(jobId, randomUUID());
  }

  return {
    fileOf,

    async client(name: string, terms?: Partial<Client>) {
      const client = { ...newClient(randomUUID(), name), ...terms };
      await items.save(CLIENT, client);
      return client.id;
    },

    async bill({ record }: JournalEntry, terms: JobTerms) {
      await items.save(JOB, { id: record.draftId, date: record.localDate, ...terms });
      return record.draftId;
    },

    /** All that they are owed, unless `cents` is given. */
    async pay(jobIds: string[], date: string, details?: Partial<Received>) {
      const files = await Promise.all(jobIds.map(fileOf));
      const payments = paymentsFor(
        files,
        { date, cents: owedOn(files), method: 'check', ...details },
        randomUUID,
      );
      await items.saveAll(PAYMENT, payments);
      return payments;
    },

    charge: async (jobId: string, charge: Omit<Charge, 'id'>) =>
      items.save(CHARGE, { ...charge, id: await newPartOf(jobId) }),

    async cancellation(date: string, cents: number, terms?: JobTerms) {
      const id = randomUUID();
      await items.save(JOB, { id, date, noEntry: true, ...terms });
      await items.save(CHARGE, { id: await newPartOf(id), date, cents, kind: 'cancellation' });
      return id;
    },

    trip: async (trip: Omit<Trip, 'id'>, jobId?: string) =>
      items.save(TRIP, { ...trip, id: jobId ? await newPartOf(jobId) : randomUUID() }),
    expense: (expense: Omit<Expense, 'id'>) => items.save(EXPENSE, { ...expense, id: randomUUID() }),
  };
}
