export interface Holder {
  lastName: string;
  givenNames: string;
  idNumber: string;
  country: string;
  dob: string;
  idExpires: string;
}

const filled = (text: string, width: number) => text.replaceAll(' ', '<').padEnd(width, '<').slice(0, width);
const checkDigit = (text: string) =>
  [...text].reduce((sum, glyph, at) => sum + (parseInt(glyph, 36) || 0) * Number('731'[at % 3]), 0) % 10;
const checked = (text: string) => text + checkDigit(text);

function fieldsOf({ lastName, givenNames, idNumber, country, dob, idExpires }: Holder) {
  const date = (iso: string) => checked(iso.slice(2).replaceAll('-', ''));
  return {
    name: `${lastName}<<${givenNames}`,
    state: country === 'DEU' ? 'D<<' : country,
    number: checked(filled(idNumber, 9)),
    born: date(dob),
    expires: date(idExpires),
  };
}

/** The two rows of ICAO 9303's TD3. */
export function passportZone(holder: Holder, { code = 'P<', sex = 'F', optional = '' } = {}): string[] {
  const { name, state, number, born, expires } = fieldsOf(holder);
  const personal = checked(filled(optional, 14));
  const whole = checkDigit(number + born + expires + personal);
  return [filled(code + state + name, 44), number + state + born + sex + expires + personal + whole];
}

/** The three rows of ICAO 9303's TD1. */
export function cardZone(
  holder: Holder,
  { code = 'IP', sex = 'F', optional = '', bornIn = '' } = {},
): string[] {
  const { name, state, number, born, expires } = fieldsOf(holder);
  const top = filled(code + state + number + optional, 30);
  const middle = filled(born + sex + expires + (bornIn || state), 29);
  return [top, middle + checkDigit(top.slice(5) + born + expires), filled(name, 30)];
}

/** What a passport prints above its zone. */
export const printedPage = ({ lastName, givenNames, idNumber }: Holder): string[] => [
  'PASSPORT',
  `Passport No. ${idNumber}`,
  'Surname',
  lastName,
  'Given names',
  givenNames,
];

function holder(name: string, idNumber: string, country: string, dob: string, idExpires: string): Holder {
  const [lastName = '', givenNames = ''] = name.split(', ');
  return { lastName, givenNames, idNumber, country, dob, idExpires };
}

const passport = (who: Holder) => [...printedPage(who), ...passportZone(who)];
const mexican = passport(holder('MUESTRA LUNA, ANA SOFIA', 'G40517723', 'MEX', '1984-03-07', '2044-06-15'));

/** A recognizer's lines for made-up people. */
export const SAMPLE_PASSPORTS = {
  mexican: { label: 'Mexican passport', lines: mexican },
  blurred: {
    label: 'Blurred passport',
    lines: passportZone(holder('EXEMPLE, LUC HENRI', 'HK205184', 'CAN', '1969-10-02', '2043-02-11')).map(
      (row) => row.replace('LUC<', 'LUCK').replace('205', '2O 5').replaceAll('<<<<', '«cK'),
    ),
  },
  child: {
    label: 'Child’s passport',
    lines: passport(
      holder('SPECIMEN WORTHINGTON, ALEXANDRA JOSEPHINE', 'A20417738', 'USA', '2016-05-30', '2041-08-01'),
    ),
  },
  card: {
    label: 'Passport card',
    lines: cardZone(holder('SPECIMEN, ROBERT ALAN', 'C03005988', 'USA', '1978-09-23', '2042-11-29')),
  },
  resident: {
    label: 'Resident card',
    lines: cardZone(holder('HALIMBAWA, JOSE RIZAL', '204815937', 'USA', '1972-12-30', '2045-01-20'), {
      code: 'C1',
      optional: 'IOE0912345678',
      bornIn: 'PHL',
    }),
  },
  cutOff: { label: 'Cut-off passport', lines: mexican.map((line) => line.slice(0, 24)) },
};
