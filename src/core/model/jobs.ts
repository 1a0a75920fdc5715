import { jobIdOf, type Charge, type Job, type Payment, type Trip } from './business';
import { commissionIdOf } from './commissions';
import { currentRecord } from './corrected';
import { amountsByDay, type DayAmounts } from './days';
import { currentStanding, fullName } from './parts';
import type { JournalEntry } from './source';
import { groupBy } from '../lists';

/** What Business needs of an entry, after its corrections. */
export interface Work {
  id: string;
  seq: number;
  jobId: string;
  commissionId: string;
  date: string;
  signerNames: string[];
  declined: boolean;
  voided: boolean;
  /** None once it is void. */
  days: DayAmounts[];
}

export function workOf(entry: JournalEntry): Work {
  const record = currentRecord(entry);
  const { voided } = currentStanding(entry);
  return {
    id: record.id,
    seq: entry.seq,
    jobId: record.draftId,
    commissionId: commissionIdOf(record),
    date: record.localDate,
    signerNames: record.signers.map(fullName),
    declined: record.declinedReason !== undefined,
    voided,
    days: voided ? [] : amountsByDay(record),
  };
}

interface JobParts {
  /** More than one where two phones finished the draft. */
  entries: Work[];
  payments: Payment[];
  charges: Charge[];
  trips: Trip[];
}

/** A job with all that belongs to it. */
export interface JobFile extends JobParts {
  job: Job;
}

export interface JobReader {
  /** A phone also finds the job of an entry about which nothing was saved. */
  find(id: string): Promise<JobFile | undefined>;
  /** Those among these ids about which anything was saved. */
  saved(ids: string[]): Promise<JobFile[]>;
  /** Those that are owed, or were paid too much. */
  unsettled(): Promise<JobFile[]>;
  /** Newest first. */
  ofClients(clientIds: string[], limit: number): Promise<JobFile[]>;
}

export const byDate = (one: { date: string }, other: { date: string }): number =>
  Number(one.date > other.date) - Number(one.date < other.date);

/** Gives the files of any ids. One with no job, entry or money has none. */
export function filing(jobs: Job[], parts: JobParts): (ids: string[]) => JobFile[] {
  const byJob = <Part extends { id: string; date: string }>(all: Part[]) =>
    groupBy(
      [...all].sort((one, other) => byDate(one, other) || (one.id < other.id ? -1 : 1)),
      jobIdOf,
    );
  const [payments, charges, trips] = [byJob(parts.payments), byJob(parts.charges), byJob(parts.trips)];
  const saved = new Map(jobs.map((job) => [job.id, job]));
  const work = groupBy(
    [...parts.entries].sort((one, other) => one.seq - other.seq),
    ({ jobId }) => jobId,
  );

  return (ids) =>
    ids.flatMap((id) => {
      const of = <Part>(groups: Map<string, Part[]>) => groups.get(id) ?? [];
      const [first] = of(work);
      // One phone can delete a job while another adds money to it.
      const [stray] = [...of(charges), ...of(payments)];
      const job: Job | undefined =
        saved.get(id) ??
        (first ? { id, date: first.date } : stray && { id, date: stray.date, noEntry: true });
      return job
        ? { job, entries: of(work), payments: of(payments), charges: of(charges), trips: of(trips) }
        : [];
    });
}
