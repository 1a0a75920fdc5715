import { parseLicenseBarcode } from '..';
import { licenseBarcode } from '../../../../../dev/samples/licenses';

export const IIN = { CA: 636014, CO: 636020, IL: 636035, IN: 636037, ON: 636012, WY: 636060 };

export const FIELDS = {
  firstName: 'NORA',
  middleName: 'JUNE',
  lastName: 'QUILL',
  street: '18 LARCH CT',
  city: 'FRESNO',
  region: 'CA',
  postal: '93701-4410',
  dob: '1975-11-20',
  idType: 'drivers_license',
  idNumber: 'N55-012-38',
  idIssuer: 'CA',
  idIssued: '2020-12-01',
  idExpires: '2028-11-20',
};

const monthFirst = (date) => date.replace(/(\d+)-(\d+)-(\d+)/, '$2$3$1');
const yearFirst = (date) => date.replaceAll('-', '');
const dates = (who, spell) => ({ DBA: spell(who.idExpires), DBB: spell(who.dob), DBD: spell(who.idIssued) });
const address = (who) => ({
  DAG: who.street,
  DAI: who.city,
  DAJ: who.region,
  DAK: who.postal.replace('-', '').padEnd(11),
});

/** A holder's elements, as each version of the standard lays them out. */
export function elementsOf(version, who = FIELDS) {
  const { firstName, middleName, lastName, idNumber } = who;
  if (version < 2) {
    const DAA = [lastName, firstName, middleName].join();
    return {
      DAQ: idNumber,
      DAA,
      ...address(who),
      DAR: 'C',
      DAS: '',
      DAT: '',
      ...dates(who, yearFirst),
      DBC: 'F',
    };
  }
  const name =
    version < 4
      ? { DCS: lastName, DCT: `${firstName} ${middleName}` }
      : { DCS: lastName, DDE: 'N', DAC: firstName, DDF: 'N', DAD: middleName, DDG: 'N' };
  return {
    DCA: 'C',
    DCB: 'NONE',
    ...name,
    ...dates(who, monthFirst),
    DBC: '2',
    ...address(who),
    DAQ: idNumber,
    DCG: 'USA',
  };
}

/** An element set to undefined is left off the card. */
export function card(changes = {}, { version = 10, iin = IIN.CA, subfile = 'DL', who = FIELDS } = {}) {
  const elements = Object.entries({ ...elementsOf(version, who), ...changes });
  const kept = Object.fromEntries(elements.filter(([, value]) => value !== undefined));
  return licenseBarcode({ iin, version, subfile, elements: kept });
}

export const TRACKS = {
  1: '%BCKELOWNA^QUILL,$NORA JUNE^18 LARCH CT$KELOWNA BC  V1Y 2B3^?',
  2: ';6360285501238=281119751120=?',
  3: '_%0AV1Y2B3                     F168 61BRNGRN                          ?',
};

/** The fields with whatever else was read, or the reason for a refusal. */
export function read(payload) {
  const { ok, fields, reason, ...rest } = parseLicenseBarcode(payload);
  return ok ? { ...fields, ...rest } : reason;
}

export const WHOLE = { ...FIELDS, neverExpires: false };
