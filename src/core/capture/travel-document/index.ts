import { checksOut } from './check-digits';
import { asDigits, plainLine } from './glyphs';
import { readName } from './name';
import { readNumber } from './number';
import { possibleRows } from './rows';
import { findZone, type Zone } from './zone';
import { fold } from '../../formats/search/words';
import { isoDate } from '../../formats/values';
import { keysOf } from '../../lists';
import type { IdType } from '../../model/vocabulary';

export interface TravelDocument {
  /** Names are in capitals, and dates are ISO. `country` is the issuer's three-letter code. */
  fields: {
    idType?: IdType;
    lastName: string;
    givenNames: string;
    idNumber: string;
    country: string;
    /** Absent where the issuer does not know the day. */
    dob?: string;
    idExpires: string;
  };
  /** What the picture leaves open, and the notary must compare with the document. */
  unsure: ('name' | 'idNumber' | 'country' | 'dob')[];
  nameCutShort: boolean;
}

export type TravelDocumentReading = ({ ok: true } & TravelDocument) | { ok: false; reason: string };

const refusal = (reason: string): TravelDocumentReading => ({ ok: false, reason });
const NO_ZONE = refusal('The rows with <<< weren’t found whole. Fit them inside the frame, clear of glare.');
const MISREAD = refusal(
  'Some characters weren’t clear enough to trust. Lay the document flat, clear of glare.',
);
const SEVERAL = refusal('The picture shows more than one document. Scan one at a time.');

/** Two open pages of a passport come to well under these. */
const MOST_LINES = 300;
const LONGEST_LINE = 200;

const MOST_YEARS_VALID = 30;
/** Below this age, two digits of a year could as well be those of someone over 100. */
const YOUNGEST_CERTAIN_AGE = 10;

/** A zone gives two digits of each year. */
function readDates(zone: Zone, today: string, printedWords: string[]) {
  const [born, expires] = [asDigits(zone.born), asDigits(zone.expires)];
  if (!checksOut('birthDate', born) || !checksOut('expirationDate', expires)) return undefined;

  const inCentury = (century: number, date: string) => date.replace(/(..)(..)(..)./, `${century}$1-$2-$3`);
  const yearsOn = (years: number) => `${Number(today.slice(0, 4)) + years}${today.slice(4)}`;
  const idExpires = inCentury(inCentury(20, expires) > yearsOn(MOST_YEARS_VALID) ? 19 : 20, expires);
  const [earlier, later] = [inCentury(19, born), inCentury(20, born)];
  const isEarlier = later > today || later > idExpires;
  const isOpen = !isEarlier && later > yearsOn(-YOUNGEST_CERTAIN_AGE);
  const wholeDob = isEarlier || (isOpen && printedWords.includes(earlier.slice(0, 4))) ? earlier : later;
  const dob = born.includes('<') ? undefined : wholeDob;
  if (![dob ?? today, idExpires].every((date) => isoDate.safeParse(date).success)) return undefined;
  return { dob, idExpires, sure: !(isOpen && dob === later) };
}

/** Reads a passport's or a card's machine-readable zone from a recognizer's lines. Never throws. */
export function parseTravelDocument(recognized: string[], today: string): TravelDocumentReading {
  const lines = recognized
    .flatMap((text) => text.split('\n'))
    .filter((line) => line.trim() && line.length <= LONGEST_LINE);
  const zone = lines.length > MOST_LINES ? undefined : findZone(possibleRows(lines.map(plainLine)));
  if (!zone) return NO_ZONE;
  if (zone === 'several') return SEVERAL;

  const printed = lines
    .filter((_, at) => !zone.rows.some((row) => row.lines.includes(at)))
    .map(
      (line) =>
        fold(line)
          .replaceAll("'", '')
          .toUpperCase()
          .match(/[A-Z\d]+/g) ?? [],
    );
  const name = readName(zone, printed);
  const number = readNumber(zone, printed.flat());
  const dates = readDates(zone, today, printed.flat());
  if (!name && zone.nameUnended) return NO_ZONE;
  if (!name || !number || !dates) return MISREAD;

  const { idType, country, nationality = country } = zone;
  const { lastName, givenNames } = name;
  const { dob, idExpires } = dates;
  // The name starts where the issuer's code ends, so a slip in that casts doubt on both.
  const agreed = nationality === country;
  const sure = { name: name.sure && agreed, idNumber: number.sure, country: agreed, dob: dates.sure };
  return {
    ok: true,
    fields: { idType, lastName, givenNames, idNumber: number.idNumber, country, dob, idExpires },
    unsure: keysOf(sure).filter((part) => !sure[part]),
    nameCutShort: name.cutShort,
  };
}
