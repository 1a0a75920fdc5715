import { startsWithIdeograph } from '../../formats/search/words';
import { LIMITS } from '../../limits';
import { distinct } from '../../lists';
import type { EntryContent } from '../../model/entry';
import { actsOf, currentStanding, peopleOf } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import type { PackageDocument } from '../packages';
import { plainWords } from '../typing/plain-words';
import { sameness } from '../typing/text';

/** More documents than this most likely came from a package, which is offered whole. */
const FEW_DOCUMENTS = 3;
/** A place where this many families signed is an office, not somebody's home. */
const FAMILIES_AT_A_WORKPLACE = 3;
const MOST_PLACES = 6;
const HOUSE_NUMBER = /\d{2,} +\p{L}/u;

/** What the latest entries suggest for the next one. */
export interface Habits {
  /** None of them names a client or an address. */
  titles: PackageDocument[];
  /** Safe to show while a client watches. */
  workplaces: string[];
  /** Any of these may be another client's home. */
  otherPlaces: string[];
  fees: { acts: number; cents: number }[];
}

function namesAClient(text: string, entry: EntryContent): boolean {
  const words = plainWords(text).split(' ');
  return peopleOf(entry)
    .flatMap(({ firstName = '', lastName }) => plainWords(`${firstName} ${lastName}`).split(' '))
    .filter((name) => name.length > 1 || startsWithIdeograph(name))
    .some((name) => words.includes(name) || words.includes(`${name}s`));
}

function titlesOf(entries: EntryContent[]): PackageDocument[] {
  const short = entries.filter(({ documents }) => documents.length <= FEW_DOCUMENTS);
  return distinct([...short, ...entries]).flatMap((entry) =>
    entry.documents
      .filter(({ title }) => !namesAClient(title, entry) && !HOUSE_NUMBER.test(title))
      .map(({ title, actType }) => ({ title, actType: actType === 'other' ? undefined : actType })),
  );
}

function placesOf(entries: EntryContent[]): Pick<Habits, 'workplaces' | 'otherPlaces'> {
  const visits = new Map<string, { place: string; families: Set<string> }>();
  for (const { place, signers } of entries) {
    if (!place) continue;
    const visit = visits.get(sameness(place)) ?? { place, families: new Set() };
    visit.families.add(sameness(signers[0]?.lastName));
    visits.set(sameness(place), visit);
  }
  const places = (atWork: boolean) =>
    [...visits.values()]
      .filter(({ families }) => families.size >= FAMILIES_AT_A_WORKPLACE === atWork)
      .map(({ place }) => place)
      .slice(0, MOST_PLACES);
  return { workplaces: places(true), otherPlaces: places(false) };
}

function feeOf(entry: JournalEntry): Habits['fees'] {
  const { amounts, voided } = currentStanding(entry);
  return amounts.feeCents && !voided ? [{ acts: actsOf(entry.record).length, cents: amounts.feeCents }] : [];
}

/** Takes entries newest first. */
export function habitsOf(entries: JournalEntry[]): Habits {
  const records = entries.map(({ record }) => record);
  return { titles: titlesOf(records), ...placesOf(records), fees: entries.flatMap(feeOf) };
}

/** The newest wins a tie. */
function mostFrequent(values: number[]): number | undefined {
  const count = (value: number) => values.filter((other) => other === value).length;
  return [...values].sort((one, other) => count(other) - count(one))[0];
}

/** What the notary has charged for as many acts, or else their usual fee for one act, that many times. */
export function usualFeeCents({ fees }: Habits, acts: number): number | undefined {
  const alike = mostFrequent(fees.filter((fee) => fee.acts === acts).map(({ cents }) => cents));
  const perAct = mostFrequent(fees.map((fee) => fee.cents / fee.acts).filter(Number.isInteger));
  const cents = alike ?? (perAct && perAct * acts);
  return cents && cents <= LIMITS.feeCents ? cents : undefined;
}
