import { issuerOf } from './issuers';
import { readFullName } from './names';
import { CUT_OFF, GARBLED, type LicenseReading } from './reading';
import { readDate, readPostalCode } from './values';

/** Region, city, name, address. A city that fills its 13 characters has no caret after it. */
const TRACK_1 = /^%([A-Z]{2})(?:([^^,$]*)\^(?=[^^]*[,$][^^]*\^[^?])|([^^]{13}))([^^]+)\^([^^?]*)\^?\?/;
/** Issuer, number, year and month of expiry, birth date, and the digits of a number longer than 13. */
const TRACK_2 = /;(\d{6})(\d+)=(\d\d)(\d\d)(\d{8})(\d*)=?\?/;
const LAST_ADDRESS_LINE = /^(.+?) +([A-Z]{2}) +([A-Z]\d[A-Z] ?\d[A-Z]\d|\d{5}[\d-]*)$/;

/** In place of the month of expiry. */
const NEVER = '77';
const ON_BIRTHDAY = '99';

export const holdsMagneticTracks = (payload: string): boolean => /^%[A-Z]{2}[^^]*\^/.test(payload);

/** British Columbia's barcode repeats the card's magnetic stripe. */
export function readMagneticTracks(payload: string): LicenseReading {
  const [, region, shortCity, cutCity, name, address = ''] = TRACK_1.exec(payload) ?? [];
  const [, iin, number, year, month, birth, overflow] = TRACK_2.exec(payload) ?? [];
  if (!name || !birth) return CUT_OFF;

  const { suffix, lastName, ...givenNames } = readFullName(name.replace(',$', '$').trim());
  const born = readDate(birth);
  if (!lastName || born.error) return GARBLED;

  const lines = address.split('$').map((line) => line.trim());
  const place = LAST_ADDRESS_LINE.exec(lines.at(-1) ?? '');
  const [street, unit] = place ? lines.slice(0, -1) : lines;
  // The stripe has no day of expiry. It is known only for a card that runs to a birthday.
  const birthday = birth.slice(4);
  const endsOnBirthday = month === ON_BIRTHDAY || month === birthday.slice(0, 2);
  return {
    ok: true,
    fields: {
      ...givenNames,
      lastName,
      street: street || undefined,
      city: place?.[1] ?? (shortCity || cutCity),
      region: place?.[2] ?? region,
      postal: readPostalCode(place?.[3]),
      dob: born.value,
      idType: 'drivers_license',
      idNumber: `${number}${overflow}`,
      idIssuer: issuerOf(Number(iin)),
      idExpires: endsOnBirthday ? readDate(`20${year}${birthday}`).value : undefined,
    },
    suffix,
    unit,
    neverExpires: month === NEVER,
  };
}
