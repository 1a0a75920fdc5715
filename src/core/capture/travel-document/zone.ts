import { checksOut } from './check-digits';
import { readCountry } from './countries';
import { asDigits, DIGIT_LIKE, FILLER_LIKE, UNLIKE_A_DIGIT } from './glyphs';
import { besides, likeliest, type Row } from './rows';
import type { IdType } from '../../model/vocabulary';

/** A zone's fields as they were recognized. The number and the dates end in their check digits. */
export interface Zone {
  idType?: IdType;
  country: string;
  /** Where it nearly always repeats the issuer, whose code has no check digit. */
  nationality?: string;
  number: string;
  born: string;
  expires: string;
  name: string;
  nameWidth: number;
  /** Its filler is lost, and maybe more. */
  nameUnended?: boolean;
  rows: Row[];
}

const PASSPORT_WIDTH = 44;
const CARD_WIDTH = 30;
const BEFORE_THE_NAME = 5;
const AFTER_THE_DATES = 16;

// A field that has gained or lost a character passes its check digit one time in ten. So each is held in
// place by what must stand on both sides of it.
const NUMBER = `(.{8}(?:.|<[KCEX]|[KSCEX]<)${DIGIT_LIKE})`;
const DATES = `(${DIGIT_LIKE}{2}(?:${DIGIT_LIKE}|<){4}${DIGIT_LIKE})${UNLIKE_A_DIGIT}{1,2}(${DIGIT_LIKE}{7})`;
/** On a resident card, a case number such as IOE0912345678 follows. */
const AFTER_A_CARDS_NUMBER = `(?:[<KCX?]|..[CEN]${DIGIT_LIKE}|${FILLER_LIKE}{2})`;

const PASSPORT_DATA = new RegExp(`^${NUMBER}(...)${DATES}(.*)`);
const CARD_NUMBER = new RegExp(`^([ACI1L].)(...)(?=.{0,8}\\d)${NUMBER}${AFTER_A_CARDS_NUMBER}`);
const CARD_DATES = new RegExp(`^${DATES}(...)`);
const ENDS_IN_FILLER = new RegExp(`(<<<|KKK|${FILLER_LIKE}{6})$|<{4}`);
const DIGIT_BEFORE_FILLER = new RegExp(`^(?!S)${DIGIT_LIKE}(?=.?.?<)${FILLER_LIKE}{3}`);

const partsOf = (shape: RegExp, row?: Row) => shape.exec(row?.text ?? '')?.slice(1) ?? [];

/** A name that runs off the picture's edge must not pass for a short one. */
function isWhole({ text, pieces }: Row, width: number): boolean {
  if (text.length === width || ENDS_IN_FILLER.test(text)) return true;
  return /<.?$/.test(text) ? text.length >= width - 2 : pieces.length === 1 && text.length > width;
}

function isPassportData(row: Row): boolean {
  const [, nationality, , , rest = ''] = partsOf(PASSPORT_DATA, row);
  if (!readCountry(nationality) || DIGIT_BEFORE_FILLER.test(rest)) return false;
  // Where the row is a character off and the optional number at its end is intact, the slip is in the expiry.
  const optional = row.text.slice(-AFTER_THE_DATES, -1);
  const slipped =
    Math.abs(rest.length - AFTER_THE_DATES) === 1 && /^\w{5}/.test(optional) && !/^</.test(rest);
  return !(slipped && checksOut('personalNumber', optional));
}

function passportIn(rows: Row[], data: Row): Zone | undefined {
  const isName = (row: Row) =>
    /^P\D/.test(row.text) &&
    !!readCountry(row.text.slice(2, BEFORE_THE_NAME)) &&
    row.text.includes('<', BEFORE_THE_NAME);
  const names = besides(rows, [data]).filter(isName);
  const whole = names.filter((row) => isWhole(row, PASSPORT_WIDTH));
  const top = likeliest(whole.length > 0 ? whole : names, PASSPORT_WIDTH);
  const country = readCountry(top?.text.slice(2, BEFORE_THE_NAME));
  const [number, nationality, born, expires] = partsOf(PASSPORT_DATA, data);
  if (!top || !country || !number || !born || !expires) return undefined;
  return {
    idType: 'passport',
    ...{ country, nationality: readCountry(nationality), number, born, expires },
    name: top.pieces.join('').slice(BEFORE_THE_NAME),
    nameWidth: PASSPORT_WIDTH - BEFORE_THE_NAME,
    nameUnended: whole.length === 0,
    rows: [top, data],
  };
}

/** The United States issues other cards too, such as work permits, whose type is left to the notary. */
function cardType(code: string, country: string): IdType | undefined {
  if (code.endsWith('P')) return 'passport_card';
  if (country !== 'USA') return 'foreign';
  return /^C[12]$/.test(asDigits(code)) ? 'resident' : undefined;
}

function cardIn(rows: Row[], top: Row): Zone | undefined {
  const isDates = (row: Row) => !!readCountry(partsOf(CARD_DATES, row)[2]);
  const middle = likeliest(besides(rows, [top]).filter(isDates), CARD_WIDTH);
  // Nothing marks where the name's row starts, so a printed line must not be taken for its first piece.
  const isName = (row: Row) =>
    /^[A-Z\d][A-Z\d<].*</.test(row.pieces.join('')) &&
    !/\d\d|<\d(?![A-Z])/.test(row.text) &&
    (row.text.length === CARD_WIDTH || (!!row.pieces[0]?.includes('<') && isWhole(row, CARD_WIDTH)));
  const bottom = middle && likeliest(besides(rows, [top, middle]).filter(isName), CARD_WIDTH);
  const [code = '', issuer, number] = partsOf(CARD_NUMBER, top);
  const [born, expires, nationality] = partsOf(CARD_DATES, middle);
  const country = readCountry(issuer);
  if (!bottom || !country || !number || !born || !expires) return undefined;
  return {
    idType: cardType(code, country),
    ...{ country, number, born, expires },
    nationality: country === 'USA' ? undefined : readCountry(nationality),
    name: bottom.pieces.join(''),
    nameWidth: CARD_WIDTH,
    rows: [top, middle, bottom],
  };
}

/** With several in the picture, one person's name could be paired with another's number. */
export function findZone(rows: Row[]): Zone | 'several' | undefined {
  const passports = rows.filter(isPassportData);
  const cards = rows.filter((row) => readCountry(partsOf(CARD_NUMBER, row)[1]));
  const [passport, card] = [likeliest(passports, PASSPORT_WIDTH), likeliest(cards, CARD_WIDTH)];
  const first = passport ?? card;
  if (first && besides([...passports, ...cards], [first]).length > 0) return 'several';
  return passport ? passportIn(rows, passport) : card && cardIn(rows, card);
}
