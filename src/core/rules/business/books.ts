import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { isUnsettled } from './balance';
import { clientsFrom, type Clients } from './clients';
import type { OwnRates } from './mileage-rates';
import { NO_TOTALS, totalOf, totalsBy } from './totals';
import { SETTING } from '../../formats/wire/settings';
import { distinct, groupBy, sum } from '../../lists';
import { CHARGE, CLIENT, EXPENSE, JOB, jobIdOf, PAYMENT, TRIP, type Charge } from '../../model/business';
import { isWithin } from '../../model/days';
import type { Amounts } from '../../model/entry';
import { everyEntry } from '../../model/every-entry';
import type { Item, ItemKind, ItemReader } from '../../model/items';
import { byDate, filing, workOf, type Work } from '../../model/jobs';
import type { DayTotals, Journal } from '../../model/journal';
import { SETTING_SCHEMAS } from '../../model/settings';
import type { DateRange, JournalSource } from '../../model/source';
import { isUnread } from '../../model/unread';
import { toIsoDate } from '../typing/date';

/** What Business reads. A phone's journal is one. */
export type Books = Pick<
  Journal,
  'notaryId' | 'commission' | 'entries' | 'entry' | 'dayTotals' | 'commissionTotals' | 'jobs'
> & {
  items: ItemReader;
  /** The viewer's: the hashes of those it has come across. A phone's sync counts its own. */
  unreadEntries?: Set<string>;
};

export const readClients = async ({ items }: Books): Promise<Clients> =>
  clientsFrom((await items.list(CLIENT)).items);

const PROFILE = {
  name: SETTING,
  schema: SETTING_SCHEMAS.profile.transform((profile) => ({ ...profile, id: 'profile' })),
};

export const readOwnRates = async ({ items }: Books): Promise<OwnRates> =>
  (await items.find(PROFILE, 'profile'))?.mileageRates ?? {};

export const amountsOfCharge = ({ kind, cents }: Charge): Amounts =>
  kind === 'travel' ? { travelFeeCents: cents } : { otherFeeCents: cents };

const dayOf = (localDate: string, amounts: Amounts, entries = 0): DayTotals => ({
  ...NO_TOTALS,
  ...amounts,
  localDate,
  entries,
});

const byDay = (days: DayTotals[]): DayTotals[] =>
  Array.from(
    totalsBy(days, (date) => date),
    ([localDate, totals]) => ({ localDate, ...totals }),
  ).sort((one, other) => (one.localDate < other.localDate ? -1 : 1));

/** What was charged and driven on each day: the entries, with later charges and trips. */
export async function businessDays(books: Books, range: DateRange): Promise<DayTotals[]> {
  const [charges, trips] = [await books.items.list(CHARGE, range), await books.items.list(TRIP, range)];
  return byDay([
    ...(await books.dayTotals(range)),
    ...charges.items.map((charge) => dayOf(charge.date, amountsOfCharge(charge))),
    ...trips.items.map(({ date, mileageTenths }) => dayOf(date, { mileageTenths })),
  ]);
}

/** The items that every figure leaves out, because only a newer app can read them. */
export async function countUnreadItems({ items }: Books): Promise<number> {
  const kinds: ItemKind<Item>[] = [CLIENT, JOB, PAYMENT, CHARGE, TRIP, EXPENSE];
  const lists = await Promise.all(kinds.map((kind) => items.list(kind, { limit: 0 })));
  return sum(lists.map(({ unread }) => unread));
}

const daysWorked = (all: Work[], range: DateRange): DayTotals[] =>
  all
    .flatMap((work) =>
      work.days.map(({ localDate, amounts }) => dayOf(localDate, amounts, Number(localDate === work.date))),
    )
    .filter(({ localDate }) => isWithin(localDate, range));

interface Scan {
  range: DateRange;
  work: Promise<Work[]>;
}

const covers = ({ range }: Scan, { from = '', to = '9999' }: DateRange) =>
  isWithin(from, range) && isWithin(to, range);

/**
 * For a source that keeps no totals, as the server cannot. It reads the entries, and keeps what it found until
 * the ledger grows.
 */
export function booksFrom(source: JournalSource, items: ItemReader): Books {
  const unreadEntries = new Set<string>();
  let kept: { link?: string; scans: Scan[] } = { scans: [] };

  async function read(range: DateRange) {
    const work: Work[] = [];
    for await (const entries of everyEntry(source, range)) {
      for (const entry of entries) {
        if (isUnread(entry) || entry.unreadCorrection) unreadEntries.add(entry.hash);
        if (!isUnread(entry)) work.push(workOf(entry));
      }
    }
    return work;
  }

  /** It may hold entries outside the range too. */
  async function workIn(range: DateRange): Promise<Work[]> {
    const link = (await source.receipt())?.link;
    if (link !== kept.link) kept = { link, scans: [] };
    const earlier = kept.scans.find((scan) => covers(scan, range));
    if (earlier) return earlier.work;
    const work = read(range);
    kept.scans.push({ range, work });
    work.catch(() => (kept.scans = []));
    return work;
  }

  async function allJobs() {
    const all = async <Value extends Item>(kind: ItemKind<Value>) => (await items.list(kind)).items;
    const jobs = (await all(JOB)).sort(byDate);
    // Two entries that were made from one draft may be days apart.
    const entries = jobs[0] ? await workIn({ from: toIsoDate(subMonths(parseISO(jobs[0].date), 1)) }) : [];
    const parts = {
      entries,
      payments: await all(PAYMENT),
      charges: await all(CHARGE),
      trips: await all(TRIP),
    };
    return filing(jobs, parts)(distinct([...jobs, ...parts.payments, ...parts.charges].map(jobIdOf)));
  }

  return {
    ...source,
    items,
    unreadEntries,
    dayTotals: async (range) => byDay(daysWorked(await workIn(range), range)),
    commissionTotals: async (range) =>
      Array.from(
        groupBy(await workIn(range), (work) => work.commissionId),
        ([commissionId, work]) => ({ commissionId, ...totalOf(daysWorked(work, range)) }),
      ),
    jobs: {
      find: async (id) => (await allJobs()).find(({ job }) => job.id === id),
      async saved(ids) {
        const wanted = new Set(ids);
        return (await allJobs()).filter(({ job }) => wanted.has(job.id));
      },
      unsettled: async () => (await allJobs()).filter(isUnsettled),
      ofClients: async (clientIds, limit) =>
        (await allJobs())
          .filter(({ job }) => clientIds.includes(job.clientId ?? ''))
          .reverse()
          .slice(0, limit),
    },
  };
}
