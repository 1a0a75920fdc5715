interface Card {
  iin: number;
  /** Values by element code, in the order they are written. */
  elements: Record<string, string>;
  subfile?: 'DL' | 'ID' | 'EN';
  version?: number;
  /** The issuer's own subfile. */
  own?: string;
}

const HEADER_LENGTH = 41;
const digits = (value: number, count: number) => String(value).padStart(count, '0');

/** A barcode's text as AAMVA's standard lays it out, with a short subfile of the issuer's own. */
export function licenseBarcode({
  iin,
  elements,
  subfile = 'DL',
  version = 10,
  own = 'ZXZXA01\r',
}: Card): string {
  const lines = Object.entries(elements).map(([code, value]) => code + value);
  const main = `${subfile}${lines.join('\n')}\r`;
  return [
    `@\n\x1e\rANSI ${iin}${digits(version, 2)}0002`,
    `${subfile}${digits(HEADER_LENGTH, 4)}${digits(main.length, 4)}`,
    `${own.slice(0, 2)}${digits(HEADER_LENGTH + main.length, 4)}${digits(own.length, 4)}`,
    main,
    own,
  ].join('');
}

type Holder = Record<'DAQ' | 'DCS' | 'DAC' | 'DAD' | 'DBB' | 'DBD' | 'DBA', string>;
type Address = Record<'DAG' | 'DAI' | 'DAJ' | 'DAK', string>;

/** Adds the elements that every current card has and no journal reads. */
function cardElements({ DAQ, DCS, DAC, DAD, ...dates }: Holder, address: Address): Card['elements'] {
  const name = { DCS, DDE: 'N', DAC, DDF: 'N', DAD, DDG: 'N' };
  const privileges = { DCA: 'C', DCB: 'NONE', DCD: 'NONE' };
  const looks = { DBC: '9', DAU: '067 IN', DAY: 'BRO' };
  return { DAQ, ...name, ...privileges, ...dates, ...looks, ...address, DCF: '40517723091', DCG: 'USA' };
}

const CALIFORNIA = 636014;
const TEXAS = 636015;
const SACRAMENTO = { DAG: '2570 ALDER GROVE WAY', DAI: 'SACRAMENTO', DAJ: 'CA', DAK: '958180000  ' };
const AUSTIN = { DAG: '914 PECAN HOLLOW DR', DAI: 'AUSTIN', DAJ: 'TX', DAK: '787450000  ' };

function holder(name: string, DAQ: string, DBB: string, DBD: string, DBA: string): Holder {
  const [DCS = '', DAC = '', DAD = 'NONE'] = name.split(',');
  return { DAQ, DCS, DAC, DAD, DBD, DBB, DBA };
}

const californian = (who: Holder, subfile?: Card['subfile']) =>
  licenseBarcode({ iin: CALIFORNIA, subfile, elements: cardElements(who, SACRAMENTO) });

const borrower = californian(holder('SPECIMEN,JANE,MARIE', 'D1234567', '04121981', '03072025', '04122045'));

/** What `credentialFor` in sign-license.ts gives for the card below. */
const CREDENTIAL =
  '2csdghoB2QXApgGCAQIYnYIYdhikGK6jGJwYphjEQRUYxgEYsKIYnBigGKhEdf9wYBi0QRQYtqUYnBhsGMwBGNYY3BjYWEF6ZiCWxaSELiYvMzai0UUz7dGUCXbEqbFlJZ73lAiVn/dnVY2z6IfW/T0fko8ozW/XBbAa74hmxz3o5l35WEhaEBjaQRo=';
const newcomer = holder('MODELLO,CLARA,ROSE', 'Y3058214', '07191986', '11042025', '07192046');
const signed = licenseBarcode({
  iin: CALIFORNIA,
  elements: cardElements(newcomer, SACRAMENTO),
  own: `ZCZCABRN\nZCBBRN\nZCC\nZCD\nZCE${CREDENTIAL}\r`,
});

/** Made-up people, whose cards stay valid for far longer than real ones. */
export const SAMPLE_LICENSES = {
  borrower: { label: 'Jane Specimen', payload: borrower },
  coBorrower: {
    label: 'Robert Specimen',
    payload: californian(holder('SPECIMEN,ROBERT,ALAN', 'D7654321', '09231978', '08152024', '09232044')),
  },
  texas: {
    label: 'Texas license',
    payload: licenseBarcode({
      iin: TEXAS,
      elements: cardElements(
        holder('SAMPLETON,LUIS', '48213975', '11021990', '10202023', '11022043'),
        AUSTIN,
      ),
    }),
  },
  expired: {
    label: 'Expired license',
    payload: californian(holder('EXEMPLAR,WALTER,J', 'B4402918', '06301949', '06112014', '06302019')),
  },
  stateId: {
    label: 'State ID',
    payload: californian(holder('TESTA,MINA,LEE', 'F9081726', '01172001', '02032025', '01172046'), 'ID'),
  },
  signed: { label: 'Signed barcode', payload: signed },
  altered: { label: 'Altered barcode', payload: signed.replace('CLARA', 'CARLA').replace('Y305', 'Y306') },
  unsigned: { label: 'Signature missing', payload: californian(newcomer) },
  cutOff: { label: 'Cut-off barcode', payload: borrower.slice(0, borrower.indexOf('DBB') + 7) },
  notALicense: {
    label: 'Boarding pass',
    payload: 'M1SPECIMEN/JANE       EQ4T8ZL SMFDCADL 0417 112Y021A0009 100',
  },
};
