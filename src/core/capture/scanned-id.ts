import { parseLicenseBarcode } from './license';
import { parseTravelDocument, type TravelDocument } from './travel-document';
import { countryName } from './travel-document/countries';
import { formatDate } from '../model/display';
import type { DraftPerson, Edit } from '../model/draft';
import { SIGNED_BY_THE_DMV } from '../model/id-check';
import type { Template } from '../model/template';
import type { IdCheck } from '../model/vocabulary';
import { allowedText } from '../rules/draft/apply-template';
import { agreeOn, type ScanDetails } from '../rules/draft/identity';
import { findPerson } from '../rules/draft/parts';
import { changePerson } from '../rules/draft/person-edits';
import { listInWords } from '../rules/states/wording';
import { cleanLine, sameness } from '../rules/typing/text';

/** All that an ID said, whichever way it was read. Only what `keptOf` leaves may be shown or stored. */
export interface ScannedId extends Partial<Omit<TravelDocument, 'fields'>> {
  details: ScanDetails;
}

export type Scan = ({ ok: true } & ScannedId) | { ok: false; reason: string };

const joined = (...parts: (string | undefined)[]) => cleanLine(parts.join(' '));

/** A suffix joins the last name, and a unit the street. */
export function scanOfBarcode(payload: string): Scan {
  const reading = parseLicenseBarcode(payload);
  if (!reading.ok) return reading;
  const { fields, suffix, unit, neverExpires, nameCutShort } = reading;
  const [lastName, street] = [joined(fields.lastName, suffix), fields.street && joined(fields.street, unit)];
  return { ok: true, details: { ...fields, lastName, street, neverExpires, source: 'scan' }, nameCutShort };
}

function firstAndMiddle(givenNames: string) {
  const [first, ...middle] = cleanLine(givenNames).split(' ');
  return { firstName: first || undefined, middleName: middle.join(' ') || undefined };
}

export function scanOfText(lines: string[], today: string): Scan {
  const reading = parseTravelDocument(lines, today);
  if (!reading.ok) return reading;
  const { givenNames, country, ...fields } = reading.fields;
  return {
    ...reading,
    details: { ...fields, ...firstAndMiddle(givenNames), idIssuer: countryName(country), source: 'mrz' },
  };
}

export const keptOf = (details: ScanDetails, template: Template): ScanDetails =>
  Object.fromEntries(
    Object.entries(details).map(([key, value]) => [
      key,
      typeof value === 'string' ? allowedText(template, key, value) : value,
    ]),
  );

/** What a recognizer can misread unseen, and the notary can put right before it is used. */
export type Spelling = Record<'givenNames' | 'lastName' | 'idNumber', string>;

export const spellingOf = ({
  firstName,
  middleName,
  lastName = '',
  idNumber = '',
}: ScanDetails): Spelling => ({
  givenNames: joined(firstName, middleName),
  lastName,
  idNumber,
});

/** As in the editor, an ID counts as typed once any of it is typed over. */
export function withSpelling(
  details: ScanDetails,
  { givenNames, lastName, idNumber }: Spelling,
): ScanDetails {
  const spelled = {
    ...details,
    ...firstAndMiddle(givenNames),
    lastName: cleanLine(lastName),
    idNumber: cleanLine(idNumber) || undefined,
  };
  const [before, after] = [details, spelled].map((id) => sameness(Object.values(spellingOf(id)).join(' ')));
  return before === after ? spelled : { ...spelled, source: 'manual' };
}

const ADULT_AGE = 18;
const UNSURE_PARTS = { name: 'name', idNumber: 'number', country: 'country', dob: 'year of birth' };

/** Worth a look, and no reason to stop. */
export function mentionsOf(
  { details, unsure = [], nameCutShort }: ScannedId,
  template: Template,
  today: string,
): string[] {
  const { dob = '', idIssued = '' } = details;
  const kept = keptOf(details, template);
  const shown = { name: true, idNumber: kept.idNumber, country: kept.idIssuer, dob: true };
  const toCheck = unsure.filter((part) => shown[part]).map((part) => UNSURE_PARTS[part]);
  const adultsBornBy = `${Number(today.slice(0, 4)) - ADULT_AGE}${today.slice(4)}`;
  return [
    toCheck.length > 0 &&
      `The scan could not confirm the ${listInWords(toCheck)}. Compare each character with the ID.`,
    dob > adultsBornBy && 'By this ID, its holder is under 18.',
    idIssued > today &&
      `The issue date${kept.idIssued ? `, ${formatDate(idIssued)},` : ''} is in the future. Check the card, and this phone’s date.`,
    nameCutShort && 'The name may be cut short to fit this ID. Ask for the full name.',
  ].filter((mention) => typeof mention === 'string');
}

/** For a check that ends after its scan went into the draft as `scanned`. */
export const addLateCheck =
  (scanned: DraftPerson, idCheck: IdCheck): Edit =>
  (draft) => {
    const person = findPerson(draft, scanned.id);
    // A second card may differ only in what the template does not keep.
    if (idCheck === 'signed' && person?.idCheck) return draft;
    const keys =
      idCheck === 'signed'
        ? SIGNED_BY_THE_DMV
        : (['firstName', 'lastName', 'idNumber', 'idExpires'] as const);
    const stands = person?.source === 'scan' && keys.every((key) => agreeOn(key, person, scanned));
    return stands ? changePerson(scanned.id, () => ({ idCheck }))(draft) : draft;
  };
