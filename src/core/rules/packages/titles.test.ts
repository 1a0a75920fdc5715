import { conveysLand, knownKind, STARTERS, suggestKind, usualActType } from '.';

const each = (table) =>
  test.each(
    table.flatMap(([result, ...lists]) =>
      lists.flatMap((list) => list.split('; ').map((title) => [title, result])),
    ),
  );

each([
  [
    'real_property',
    'DEED OF TRUST; Quit-Claim; 2nd Mortgage; Deed of Trust (Car Wash); Release of Lien; Mechanic’s Lien',
    'D.O.T.; D/T; DOT #2; HELOC DOT; First DOT w/ Riders; Short Form DOT; 2nd TD; AITD; QCD; SWD; GD; TODD; Mtg.',
    'Affidavit - Death of Trustee; Aff. Death of Co-Trustee; Affidavit of Death of Spouse; Sub of Trustee',
    'Interspousal Transfer; Notice of Default; CC&Rs; SNDA; Lot Line Adjustment; Escritura de compraventa',
  ],
  [
    'power_of_attorney',
    'Durable Power-of-Attorney; P.O.A. for real estate; DPOAHC; Pwr of Atty; Vehicle POA',
    'Carta Poder; Poder Notarial; Procuração; Procuration; Procura speciale; Generalvollmacht',
  ],
  [
    'other',
    'Vehicle Lien Release; DOT Physical Affidavit; DOT Drug Test Release; Affidavit; School Enrollment Form; E&O Agreement',
  ],
  [
    undefined,
    'Mortgagor’s Affidavit; Indeed Offer Letter; DOT Form 12; Letter for Todd; Form 593; constructor',
    'Lease Agreement; Parent-Child Transfer; Name Change on Title; Sale of Truck and Land; Affidavit of Heirship',
  ],
])('%s is known to be of the kind %s', (title, kind) => {
  expect([knownKind(title), suggestKind(title)]).toEqual([kind, kind ?? 'other']);
});

test('no starter package raises a question', () => {
  expect(STARTERS.flatMap(({ documents }) => documents).filter(({ title }) => !knownKind(title))).toEqual([]);
});

test('an answer holds for that title however it is typed', () => {
  expect(knownKind('FORM  593.', { 'form 593': 'real_property' })).toBe('real_property');
});

each([
  [true, 'Warranty Deed with Vendor’s Lien; Deed of Trust; HELOC DOT; Easement; Joint Tenancy Grant Deed'],
  [false, 'Homestead Affidavit; Release of Lien; Lis Pendens; Subordination of Deed of Trust; Bill of Sale'],
])('%s conveys land: %s', (title, conveys) => {
  expect(conveysLand({ title, kind: suggestKind(title) })).toBe(conveys);
});

each([
  ['acknowledgment', 'grant deed; Special Warranty Deed; HELOC DOT; Carta Poder; Operating Agreement'],
  ['jurat', 'Affidavit of Something New; Affidavit - Death of Trustee; Declaración Jurada; Name Aff.'],
  ['jurat', 'Statement Under Oath; Copy Certification by Document Custodian'],
  ['copy_cert', 'Certified Copy of Power of Attorney'],
  ['oath', 'Executor’s Oath'],
  [undefined, 'Field Trip Form'],
])('%s usually takes %s', (title, actType) => expect(usualActType(title)).toBe(actType));
