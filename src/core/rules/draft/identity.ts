import type { DraftPerson, PersonTextKey } from '../../model/draft';
import type { Person } from '../../model/entry';
import { outdatedCheck } from '../../model/id-check';
import type { IdType } from '../../model/vocabulary';
import { stateNamed } from '../states';
import { parseDate, toTypedDate } from '../typing/date';
import { sameness } from '../typing/text';

// Keeps true what a draft says of a person's ID, and of how it was read.

const NAME = ['firstName', 'middleName', 'lastName'] as const;
const ADDRESS = ['street', 'city', 'region', 'postal', 'country'] as const;
const OF_THE_CARD = ['idNumber', 'idIssuer', 'idIssued', 'idExpires'] as const;
const DATES: PersonTextKey[] = ['dob', 'idIssued', 'idExpires'];
/** A scan vouches for these. An address is often out of date, and may be typed over. */
const VOUCHED = [...NAME, 'dob', ...OF_THE_CARD] as const;

/** What an ID says, with ISO dates. */
export interface IdDetails extends Partial<
  Pick<Person, (typeof VOUCHED)[number] | (typeof ADDRESS)[number] | 'idType' | 'idTypeOther' | 'notOnId'>
> {
  neverExpires?: boolean;
}

export interface ScanDetails extends IdDetails, Pick<Person, 'idCheck'> {
  source?: 'scan' | 'mrz' | 'manual';
  /** Says so where the template keeps no expiration date. */
  expired?: boolean;
}

const AS_TYPED = {
  source: 'manual',
  idCheck: undefined,
  unread: undefined,
  copiedFrom: undefined,
  identifiedAgain: undefined,
} satisfies Partial<DraftPerson>;

const NO_ID = { ...AS_TYPED, undated: undefined, acceptedExpiry: undefined, idExpired: undefined };

function textsOf(keys: readonly (keyof IdDetails & PersonTextKey)[], id: IdDetails): DraftPerson['typed'] {
  const textOf = (key: PersonTextKey, value?: string) =>
    value && DATES.includes(key) ? toTypedDate(value) : value;
  return Object.fromEntries(keys.map((key) => [key, textOf(key, id[key] as string | undefined)]));
}

/** Replaces all that the ID before it said, so that two never mix. A typed address outlasts an ID that has none. */
export function withId(person: DraftPerson, id: IdDetails): DraftPerson {
  const replacesAddress = person.source === 'scan' || ADDRESS.some((key) => id[key]);
  return {
    ...person,
    ...NO_ID,
    idMethod: 'id',
    idType: id.idType,
    undated: id.neverExpires ? ['idExpires'] : id.notOnId,
    typed: {
      ...person.typed,
      ...textsOf([...VOUCHED, 'idTypeOther', ...(replacesAddress ? ADDRESS : [])], id),
    },
  };
}

export function withScan(person: DraftPerson, id: ScanDetails, today: string): DraftPerson {
  const acceptedExpiry = id.idExpires && id.idExpires < today ? id.idExpires : undefined;
  return {
    ...withId(person, id),
    source: id.source ?? 'scan',
    idCheck: id.idCheck,
    unread: DATES.filter((key) => !id[key as keyof IdDetails]),
    acceptedExpiry,
    idExpired: id.expired || !!acceptedExpiry || undefined,
  };
}

function saysTheSame(key: PersonTextKey, one?: string, other?: string): boolean {
  const meaning = (text?: string) => (DATES.includes(key) && parseDate(text).value) || sameness(text);
  return meaning(one) === meaning(other);
}

export const agreeOn = (key: PersonTextKey, one: DraftPerson, other: DraftPerson): boolean =>
  saysTheSame(key, one.typed[key], other.typed[key]);

/** An ID that was scanned or copied counts as typed once any of what it said is typed over. */
export function withText(person: DraftPerson, key: PersonTextKey, text: string): DraftPerson {
  const watched: readonly PersonTextKey[] = person.copiedFrom ? OF_THE_CARD : VOUCHED;
  const changed = !saysTheSame(key, person.typed[key], text);
  const sameCard = !OF_THE_CARD.some((one) => one === key);
  return {
    ...person,
    ...(changed && watched.includes(key) && !person.unread?.includes(key) && AS_TYPED),
    // Typing the name from the front of the card does not confirm its barcode.
    ...(sameCard && { idCheck: person.idCheck }),
    ...(changed && outdatedCheck(person, key)),
    typed: { ...person.typed, [key]: text },
  };
}

const isStateCard = (type?: IdType) => type === 'drivers_license' || type === 'state_id';

const wasRead = ({ source, copiedFrom }: DraftPerson): boolean => source !== 'manual' || !!copiedFrom;

/** Whether that type means another card than the one that was read, whose details must then go. */
export const isAnotherCard = (person: DraftPerson, idType: IdType): boolean =>
  wasRead(person) &&
  !!person.idType &&
  idType !== person.idType &&
  ![idType, person.idType].every(isStateCard);

export function withIdType(person: DraftPerson, idType: IdType): DraftPerson {
  if (!isAnotherCard(person, idType)) return { ...person, idType };
  return {
    ...person,
    ...NO_ID,
    idType,
    idPhoto: undefined,
    typed: { ...person.typed, ...textsOf(OF_THE_CARD, {}) },
  };
}

export const hasIdDetails = ({ typed }: DraftPerson): boolean =>
  OF_THE_CARD.some((key) => typed[key]?.trim());

const FROM_ABROAD: IdType[] = ['passport', 'consular', 'foreign', 'other'];
const UNITED_STATES = /^(u\.? ?s\.?a?\b|united states(?! of mexico)|(department|dept\.?) of state)/i;

/** Whether the ID's dates may put the day first. */
export function mayBeForeign({
  idType,
  typed: { idIssuer = '', country },
}: Pick<DraftPerson, 'idType' | 'typed'>): boolean {
  const issuer = idIssuer.trim();
  if (UNITED_STATES.test(issuer)) return false;
  if (idType && FROM_ABROAD.includes(idType)) return true;
  // A license may be Ontario's.
  return (!idType || isStateCard(idType)) && (issuer ? !stateNamed(issuer) : !idType || !!country?.trim());
}
