import type { DraftPerson, IdDateKey } from '../../../model/draft';
import type { Person } from '../../../model/entry';
import type { IdMethod } from '../../../model/vocabulary';
import { parseDate } from '../../typing/date';
import { parseLine, sameness } from '../../typing/text';
import { fieldOf, fieldsFor, personSituation } from '../fields';
import { agreeOn, hasIdDetails, mayBeForeign } from '../identity';
import {
  documentsBroughtBy,
  excusedFromSigning,
  hasBarredSignature,
  identifies,
  isTurnedAway,
  lacksWitness,
  nameOf,
  owesRemoteSignature,
  servedBy,
} from '../parts';
import { checkerFor } from '../problems';
import { personSlots } from '../slots';
import { readField, type Exceptions } from './fields';
import type { DraftReading } from './reading';

/** Someone who was declined is identified only by what they showed that day. */
function methodShown(person: DraftPerson, { draft }: DraftReading): IdMethod {
  const { idMethod, copiedFrom, identifiedAgain, source, idType, idPhoto } = person;
  if (lacksWitness(draft, person)) return 'none';
  if (copiedFrom && (idMethod === 'id' || idMethod === 'personal_knowledge'))
    return identifiedAgain ? idMethod : 'none';
  const blank = source === 'manual' && !idType && !idPhoto && !hasIdDetails(person);
  return idMethod === 'id' && blank ? 'none' : idMethod;
}

export type TypedPerson = Pick<DraftPerson, 'unread' | 'typed' | 'idMethod' | 'idType' | 'undated'>;

export function typingExceptions(person: TypedPerson, today: string): Exceptions {
  const dateOf = (field: IdDateKey | 'dob') => ({
    ...parseDate(person.typed[field], {
      field,
      today,
      foreignId: person.idMethod === 'id' && mayBeForeign(person),
    }),
    waived: person.undated?.some((date) => date === field),
  });
  const pastDate = (field: 'dob' | 'idIssued') => () => {
    const date = dateOf(field);
    // The scan has mentioned it, and the entry records what the card says.
    const scanned = field === 'idIssued' && person.unread?.includes(field) === false;
    return date.value && date.value > today && !scanned ? { error: 'This date is in the future.' } : date;
  };
  return {
    dob: pastDate('dob'),
    idIssued: pastDate('idIssued'),
    idExpires() {
      const [issued, expires] = [dateOf('idIssued'), dateOf('idExpires')];
      const reversed = issued.value && expires.value && expires.value < issued.value;
      return reversed ? { error: 'This is before the ID was issued.' } : expires;
    },
    // Georgia issues passports too, and Western Australia is WA.
    idIssuer: (text) => (person.idType && mayBeForeign(person) ? parseLine(text) : undefined),
    region: (text) => (person.typed.country?.trim() ? parseLine(text) : undefined),
  };
}

const exceptionsFor = (person: DraftPerson, today: string): Exceptions => ({
  ...typingExceptions(person, today),
  idType: () => ({ value: person.idType }),
  idPhoto: () => ({ value: person.idPhoto }),
  thumbprint: () => ({ value: person.thumbprint }),
  noThumbprintReason: () => ({ value: person.noThumbprintReason }),
});

/** How the ID was read, and what else the app knows of it. */
function aboutTheId(person: DraftPerson, read: Partial<Person>, { template }: DraftReading): Partial<Person> {
  const notOnId = person.undated?.filter((date) => !read[date] && fieldOf(template, date));
  return {
    source: person.copiedFrom ? 'copied' : person.source,
    idCheck: person.idCheck,
    idExpired: read.idExpires ? undefined : person.idExpired,
    notOnId: notOnId?.length ? notOnId : undefined,
  };
}

function flagWhatIsLacking(
  person: DraftPerson,
  printRequired: boolean,
  { draft, state, declined, problems }: DraftReading,
) {
  const { flag } = checkerFor(person.id, problems);
  const { role, signing } = person;
  const isSame = (other: DraftPerson) =>
    (['firstName', 'lastName', 'idNumber'] as const).every((key) => agreeOn(key, person, other));
  if (person.typed.idNumber?.trim() && draft.people.find(isSame)?.id !== person.id) {
    flag('person', `${nameOf(person)} is in this entry twice. Remove one.`);
  }
  if (declined) return;

  if (signing && person.idMethod === 'subscribing_witness')
    flag('person', 'They have signed, so they were present. A subscribing witness is for an absent signer.');
  if (role !== 'signer' && servedBy(draft, person).length === 0) {
    flag(
      'forIds',
      identifies(role)
        ? 'This witness identifies nobody. Say how a signer is identified, or remove them.'
        : 'Choose whom they are there for.',
    );
  }
  if (role === 'signer' && draft.documents.length > 0 && documentsBroughtBy(draft, person).length === 0) {
    flag('documents', 'Give this signer a document, or remove them.');
  } else if (!signing && !excusedFromSigning(draft, person, state)) {
    flag(
      'signature',
      draft.late ? 'A photo of the line that they signed is required.' : 'A signature is required.',
    );
  } else if (
    printRequired &&
    signing &&
    !signing.signedOnPaper &&
    !person.thumbprint &&
    !person.noThumbprintReason
  ) {
    flag('thumbprint', 'A thumbprint, or the reason for none, is required.');
  }
}

export function readPerson(entered: DraftPerson, whole: DraftReading): Person {
  const { draft, template, state, today } = whole;
  const reading = { ...whole, declined: whole.declined || isTurnedAway(draft, entered) };
  const person = reading.declined ? { ...entered, idMethod: methodShown(entered, reading) } : entered;
  const { id, role, idMethod } = person;
  const signing = hasBarredSignature(draft, person, state) ? undefined : person.signing;

  const fields = fieldsFor(template, 'signer', personSituation(draft, person));
  const read: Partial<Person> = {};
  const exceptions = exceptionsFor(person, today);
  for (const field of fields) readField(read, field, personSlots(id), reading, exceptions);
  flagWhatIsLacking(
    person,
    fields.some(({ key, required }) => key === 'thumbprint' && required),
    reading,
  );

  const forIds = servedBy(draft, person).map((served) => served.id);
  return {
    customValues: {},
    source: 'manual',
    ...read,
    ...(idMethod === 'id' && aboutTheId(person, read, reading)),
    ...signing,
    ...(owesRemoteSignature(draft, person, state) && { signature: person.remoteSignature }),
    ...(signing?.signedOnPaper && { signedAt: draft.late?.at }),
    ...(signing?.signedAs &&
      sameness(signing.signedAs) === sameness(nameOf(person)) && { signedAs: undefined }),
    ...(role !== 'signer' && { role, forIds: forIds.length > 0 ? forIds : undefined }),
    id,
    idMethod,
    lastName: read.lastName ?? '',
  };
}
