import { formatPhone } from '../display';
import type { Person } from '../entry';
import { FINGERS, ID_CHECKS, ID_TYPES, LANGUAGES } from '../vocabulary';
import type { Field, Situation } from './shape';

const byId = ({ idMethod }: Situation) => idMethod === 'id';
const remoteSigner = ({ mode, role }: Situation) => mode === 'remote' && role === 'signer';

const OF_THE_ID = { scope: 'signer', when: byId } as const;

export const formatAddress = (
  at: Pick<Person, 'street' | 'city' | 'region' | 'postal' | 'country'>,
): string =>
  [at.street, at.city, [at.region, at.postal].filter(Boolean).join(' '), at.country]
    .filter(Boolean)
    .join(', ');

export const PERSON_FIELDS = {
  signerName: {
    label: 'Name',
    scope: 'signer',
    starts: 'required',
    type: 'name',
    parts: {
      firstName: { label: 'First name', optional: true },
      middleName: { label: 'Middle name', optional: true },
      lastName: { label: 'Last name', evenIfDeclined: true },
    },
    ownPlace: true,
    searched: 'anySpacing',
    copy: 'held',
  },
  address: {
    label: 'Address',
    scope: 'signer',
    starts: 'on',
    type: 'name',
    parts: {
      street: { label: 'Street', notInPart: true },
      city: { label: 'City' },
      region: { label: 'State', type: 'region', optional: true },
      postal: { label: 'ZIP code', type: 'postal', optional: true, notInPart: true },
      country: { label: 'Country', optional: true, behind: 'Address outside the US' },
    },
    show: formatAddress,
    searched: 'words',
    copy: 'held',
  },
  protectedAddress: {
    label: 'Protected address',
    hint: 'Left out of copies, as for a victim of abuse',
    scope: 'signer',
    starts: 'off',
    type: 'mark',
    copy: 'held',
  },
  dob: {
    label: 'Date of birth',
    scope: 'signer',
    starts: 'off',
    type: 'date',
    searched: 'words',
    copy: 'dob',
  },
  idType: {
    label: 'ID type',
    ...OF_THE_ID,
    starts: 'required',
    parts: {
      idType: { label: 'ID type', type: 'choice', choices: ID_TYPES },
      idTypeOther: { label: 'Name of the ID', type: 'name', when: ({ idType }) => idType === 'other' },
    },
    show: ({ idType, idTypeOther }: Person) => idTypeOther ?? (idType && ID_TYPES[idType]),
    searched: 'words',
    copy: 'held',
  },
  idNumber: {
    label: 'ID number',
    ...OF_THE_ID,
    starts: 'on',
    type: 'code',
    searched: 'anySpacing',
    copy: 'idNumber',
  },
  idIssuer: {
    label: 'ID issuer',
    hint: 'State, agency or country',
    ...OF_THE_ID,
    starts: 'on',
    type: 'region',
    searched: 'words',
    copy: 'held',
  },
  idIssued: {
    label: 'ID issue date',
    ...OF_THE_ID,
    starts: 'on',
    type: 'date',
    searched: 'words',
    copy: 'held',
  },
  idExpires: {
    label: 'ID expiration date',
    ...OF_THE_ID,
    starts: 'on',
    type: 'date',
    searched: 'words',
    copy: 'held',
  },
  idPhoto: { label: 'ID photo', ...OF_THE_ID, starts: 'off', type: 'image', ownPlace: true, copy: 'never' },
  phone: {
    label: 'Phone',
    scope: 'signer',
    starts: 'on',
    type: 'phone',
    show: ({ phone }: Person) => phone && formatPhone(phone),
    searched: 'anySpacing',
    copy: 'contact',
  },
  email: {
    label: 'Email',
    scope: 'signer',
    starts: 'off',
    type: 'email',
    searched: 'words',
    copy: 'contact',
  },
  thumbprint: {
    label: 'Thumbprint',
    scope: 'signer',
    starts: 'on',
    when: ({ role, mode, idMethod }) =>
      role === 'signer' && mode !== 'remote' && idMethod !== 'subscribing_witness',
    parts: {
      thumbprint: { label: 'Thumbprint', type: 'image', optional: true },
      noThumbprintReason: { label: 'No thumbprint', optional: true },
    },
    show: ({ thumbprint, noThumbprintReason }: Person) =>
      thumbprint ? FINGERS[thumbprint.finger] : noThumbprintReason,
    ownPlace: true,
    searched: 'words',
    copy: 'thumbprint',
  },
  sworn: {
    label: 'Witness was sworn',
    missing: 'Whether the witness was sworn',
    only: 'witnesses who identify a signer',
    scope: 'signer',
    starts: 'on',
    when: ({ role }) => role === 'witness' || role === 'subscribing_witness',
    type: 'yesNo',
    copy: 'held',
  },
  credential: {
    label: 'Interpreter’s credential',
    only: 'interpreters',
    scope: 'signer',
    starts: 'on',
    when: ({ role }) => role === 'interpreter',
    type: 'code',
    searched: 'anySpacing',
    copy: 'held',
  },
  signerLocation: {
    label: 'Signer’s location',
    hint: 'City, and state or country',
    scope: 'signer',
    asked: 'required',
    when: remoteSigner,
    searched: 'words',
    copy: 'place',
  },
  identityProof: {
    label: 'How identity was proved',
    scope: 'signer',
    asked: 'required',
    when: (situation) => remoteSigner(situation) && byId(situation),
    usual: ['Credential analysis and identity proofing passed', 'ID shown on video'],
    searched: 'words',
    copy: 'held',
  },
  signedPlace: {
    label: 'Where they signed',
    hint: 'If not at the entry’s place',
    scope: 'signer',
    asked: 'optional',
    when: ({ apart }) => !!apart,
    ownPlace: true,
    searched: 'words',
    copy: 'place',
  },
  idCheck: { label: 'Barcode', scope: 'signer', type: 'choice', choices: ID_CHECKS, copy: 'held' },
  idExpired: { label: 'ID expired at the time', scope: 'signer', type: 'mark', ownPlace: true, copy: 'held' },
  notOnId: {
    label: 'Not on the ID',
    scope: 'signer',
    show: ({ notOnId }: Person) =>
      notOnId?.map((date) => (date === 'idIssued' ? 'Issue date' : 'Expiration date')).join(', '),
    copy: 'held',
  },
  signedAs: {
    label: 'Name when they signed',
    scope: 'signer',
    type: 'name',
    searched: 'anySpacing',
    copy: 'held',
  },
  language: {
    label: 'Language shown',
    scope: 'signer',
    show: ({ language = 'en' }: Person) => (language === 'en' ? undefined : LANGUAGES[language]),
    type: 'choice',
    choices: LANGUAGES,
    copy: 'held',
  },
} as const satisfies Record<string, Field>;
