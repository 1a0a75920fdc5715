import { LIMITS } from '../../limits';
import { distinct, groupBy } from '../../lists';
import { correctedEntry } from '../../model/corrected';
import type { EntryContent, EntryRecord, Person } from '../../model/entry';
import { currentStanding, peopleOf, performedActsOf } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { privateWordsOf, type PackageDocument } from '../packages';
import { plainWords } from '../typing/plain-words';
import { sameness } from '../typing/text';

/** More documents than this most likely came from a package, which is offered whole. */
const FEW_DOCUMENTS = 3;
/** A place where this many families signed is an office, not somebody's home. */
const FAMILIES_AT_A_WORKPLACE = 3;
const FAMILIES_AT_THE_USUAL_PLACE = 2;
const MOST_PLACES = 6;
/** A habit is what most of this many entries did, so a new one soon takes over. */
const LATEST = 5;

/** The usual place of a notary who goes to each client. */
export const SIGNERS_ADDRESS = Symbol('the signer’s address');

interface JobSize {
  acts: number;
  documents: number;
}

interface Job extends JobSize {
  /** Notarial and other fees together. Travel differs from trip to trip. */
  cents?: number;
  notarialCents?: number;
  stamps?: number;
}

/** What the latest entries suggest for the next one. */
export interface Habits {
  /** None of them names a client or an address. */
  titles: PackageDocument[];
  /** Safe to show while a client watches. */
  workplaces: string[];
  /** Any of these may be another client's home. */
  otherPlaces: string[];
  /** To fill in. It is never a client's home. */
  usualPlace?: string | typeof SIGNERS_ADDRESS;
  /** Documents usually bear the date of their signing. */
  datedAtSigning: boolean;
  /** What one act cost when a fee last covered other services too. */
  ownRateCents?: number;
  jobs: Job[];
}

/** The newest wins a tie. */
const commonest = <Value>(values: Value[]): Value[] =>
  [...groupBy(values, (value) => value).values()].reduce(
    (most, alike) => (alike.length > most.length ? alike : most),
    [],
  );

/** Once is no habit, and leaving a field blank can be one. */
function habitAmong<Value>(values: Value[]): Value | undefined {
  const latest = values.slice(0, LATEST);
  const alike = commonest(latest);
  return alike.length > Math.max(1, latest.length / 2) ? alike[0] : undefined;
}

function mentions(text: string, detail = ''): boolean {
  const [words, sought] = [` ${plainWords(text)} `, plainWords(detail)];
  return sought.length > 1 && (words.includes(` ${sought} `) || words.includes(` ${sought}s `));
}

/** By its number and first word, since Lane is Ln on a license. */
const isHomeOf = (place: string, { street = '' }: Person) =>
  mentions(place, plainWords(street).split(' ').slice(0, 2).join(' '));

const namesAClient = (text: string, entry: EntryContent) =>
  peopleOf(entry).some(
    (person) => mentions(text, person.firstName) || mentions(text, person.lastName) || isHomeOf(text, person),
  );

function titlesOf(entries: EntryRecord[]): PackageDocument[] {
  const short = entries.filter(({ documents }) => documents.length <= FEW_DOCUMENTS);
  return distinct([...short, ...entries]).flatMap((entry) =>
    entry.documents
      .filter(({ title, oral }) => !oral && privateWordsOf(title).length === 0 && !namesAClient(title, entry))
      // In format 1, a document could take its act from the one before it.
      .map(({ title, actType }) => ({
        title,
        actType: actType === 'other' || entry.format === 1 ? undefined : actType,
      })),
  );
}

function placesOf(entries: EntryContent[]): Pick<Habits, 'workplaces' | 'otherPlaces' | 'usualPlace'> {
  const usual = habitAmong(
    entries.map(({ place = '', signers }) =>
      signers.some((signer) => isHomeOf(place, signer)) ? SIGNERS_ADDRESS : sameness(place),
    ),
  );
  const workplaces: string[] = [];
  const otherPlaces: string[] = [];
  for (const [key, visits] of groupBy(entries, ({ place }) => sameness(place))) {
    const place = visits[0]?.place;
    if (!place) continue;
    const families = distinct(visits.map(({ signers }) => sameness(signers[0]?.lastName))).length;
    const shared = families >= (key === usual ? FAMILIES_AT_THE_USUAL_PLACE : FAMILIES_AT_A_WORKPLACE);
    // One client in many may share a name with the office, or live above it.
    const personal =
      visits.filter((visit) => namesAClient(place, visit)).length * FAMILIES_AT_A_WORKPLACE >= families;
    (shared && !personal ? workplaces : otherPlaces).push(place);
  }
  return {
    workplaces: workplaces.slice(0, MOST_PLACES),
    otherPlaces: otherPlaces.slice(0, MOST_PLACES),
    usualPlace: usual === SIGNERS_ADDRESS ? usual : workplaces.find((place) => sameness(place) === usual),
  };
}

function jobOf(entry: JournalEntry): Job {
  const { feeCents, otherFeeCents, stampCount } = currentStanding(entry).amounts;
  return {
    acts: performedActsOf(entry.record).length,
    documents: entry.record.documents.length,
    cents: otherFeeCents ? otherFeeCents + (feeCents ?? 0) : feeCents,
    notarialCents: feeCents,
    stamps: stampCount,
  };
}

const ratesOf = (jobs: Job[]) =>
  jobs
    .flatMap(({ notarialCents, acts }) => (notarialCents ? notarialCents / acts : []))
    .filter(Number.isInteger);

/** Takes entries newest first. */
export function habitsOf(entries: JournalEntry[]): Habits {
  const records = entries.map((entry) =>
    correctedEntry(
      entry.record,
      entry.corrections.map(({ record }) => record),
    ),
  );
  const done = entries.filter((entry) => !entry.record.declinedReason && !currentStanding(entry).voided);
  const jobs = done.map(jobOf);
  const dated = done.map(({ record }) =>
    record.documents.every(({ docDate }) => docDate && docDate === record.localDate),
  );
  return {
    titles: titlesOf(records),
    ...placesOf(records),
    datedAtSigning: !!habitAmong(dated),
    ownRateCents: ratesOf(jobs.filter(({ cents, notarialCents }) => cents !== notarialCents))[0],
    jobs,
  };
}

/** The whole fee and the stamps to fill in for a job of this size, where the notary has a habit. */
export function usualAmounts({ jobs }: Habits, size: JobSize): { feeCents?: number; stampCount?: number } {
  if (size.acts === 0) return {};
  const oneStampFor = (['documents', 'acts'] as const).find((each) =>
    habitAmong(jobs.map((job) => job.stamps === job[each])),
  );
  const sameSize = jobs.filter(({ acts, documents }) => acts === size.acts && documents === size.documents);
  const stamps = habitAmong(sameSize.map((job) => job.stamps)) ?? (oneStampFor && size[oneStampFor]);
  // A loan signing is priced by the job, whatever the count of its documents.
  const alike =
    size.documents > FEW_DOCUMENTS ? jobs.filter(({ documents }) => documents > FEW_DOCUMENTS) : sameSize;
  return {
    feeCents: habitAmong(alike.map(({ cents }) => cents)),
    stampCount: stamps !== undefined && stamps <= LIMITS.stamps ? stamps : undefined,
  };
}

/** A fee to offer, not to fill in: what as many acts have cost, or else one act's usual fee that many times. */
export function usualFeeCents({ jobs }: Habits, acts: number): number | undefined {
  const [alike] = commonest(jobs.flatMap((job) => (job.acts === acts && job.cents) || []));
  const [rate] = commonest(ratesOf(jobs));
  const cents = alike ?? (rate && rate * acts);
  return cents && cents <= LIMITS.feeCents ? cents : undefined;
}
