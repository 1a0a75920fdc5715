import type { Header } from './header';
import { issuerOf, UNASSIGNED_IIN } from './issuers';
import { readName } from './names';
import { CUT_OFF, GARBLED, type LicenseReading } from './reading';
import { readSubfile, type Subfile } from './subfile';
import { readDate, readPostalCode } from './values';

/** The elements that a journal takes anything from. */
const READ = /^(DA[A-EG-Q]|DB[ABD]|DC[STU])$/;

/** Reads the usual kind of barcode, in which each value follows a three-letter code. */
export function readDataElements(header: Header): LicenseReading {
  const subfile = readSubfile(header);
  if (!subfile) return GARBLED;
  if (!subfile.ended && (header.exact || !holdsEverything(subfile, header))) return CUT_OFF;
  return readValues(subfile.values, header);
}

export function readValues(values: Subfile['values'], header: Header): LicenseReading {
  const region = values.get('DAJ') ?? values.get('DAO');
  const idIssuer = issuerOf(header.iin, region);
  const { suffix, lastName, ...givenNames } = readName(values, idIssuer);
  const idNumber = values.get('DAQ') ?? values.get('DBJ');
  const born = readDate(values.get('DBB'));
  const issued = readDate(values.get('DBD'));
  const expires = readDate(values.get('DBA'));
  if (!lastName || !idNumber || born.error || issued.error || expires.error) return GARBLED;

  const city = values.get('DAI') ?? values.get('DAN');
  const secondLine = values.get(values.get('DAG') ? 'DAH' : 'DAM');
  return {
    ok: true,
    fields: {
      ...givenNames,
      lastName,
      // The oldest cards may give the residence in place of the mailing address.
      street: values.get('DAG') ?? values.get('DAL'),
      city,
      region,
      postal: readPostalCode(values.get('DAK') ?? values.get('DAP')),
      dob: born.value,
      idType: header.subfileType === 'ID' ? 'state_id' : 'drivers_license',
      idNumber,
      idIssuer,
      idIssued: issued.value,
      idExpires: expires.value,
    },
    suffix,
    // Wyoming repeats the city, state and ZIP code there.
    unit: city && secondLine?.startsWith(`${city},`) ? undefined : secondLine,
    neverExpires: !expires.value,
    nameCutShort: ['DDE', 'DDF', 'DDG'].some((code) => values.get(code) === 'T') || undefined,
  };
}

/** Where a reader has lost the marks of the subfile's end, it can still be trusted if nothing is lacking. */
function holdsEverything({ values, unfinished = '' }: Subfile, { iin }: Header): boolean {
  const has = (...codes: string[]) => codes.some((code) => values.has(code));
  const hasNameInParts = has('DCS', 'DAB') && (has('DCT') || (has('DAC') && has('DAD')));
  return (
    !READ.test(unfinished) &&
    (hasNameInParts || (has('DAA') && !has('DAC'))) &&
    !!(values.get('DAG') ?? values.get('DAL')) &&
    has('DAI', 'DAN') &&
    has('DAJ', 'DAO') &&
    has('DAK', 'DAP') &&
    ['DAQ', 'DBA', 'DBB'].every((code) => has(code)) &&
    (has('DBD') || iin === UNASSIGNED_IIN)
  );
}
