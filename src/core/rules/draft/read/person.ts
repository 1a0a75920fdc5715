import type { DraftPerson, IdDateKey, PersonTextKey } from '../../../model/draft';
import type { Person } from '../../../model/entry';
import type { TemplateField } from '../../../model/template';
import { stateNamed } from '../../states';
import { parseDate } from '../../typing/date';
import type { Parsed } from '../../typing/parsed';
import { parseLine } from '../../typing/text';
import { fieldsFor } from '../fields';
import { documentsOf } from '../parts';
import { checkerFor } from '../problems';
import type { DraftReading } from './reading';

/** Anything that is not a state stays as typed: the address or the ID may be foreign. */
const asStateCode = (text: string | undefined) => text && (stateNamed(text) ?? text);

function parsePastDate(typed: string | undefined, today: string): Parsed<string> {
  const date = parseDate(typed);
  return date.value && date.value > today ? { error: 'This date is in the future.' } : date;
}

function parseExpiry({ idIssued, idExpires }: DraftPerson['typed']): Parsed<string> {
  const [issued, expires] = [parseDate(idIssued), parseDate(idExpires)];
  const reversed = issued.value && expires.value && expires.value < issued.value;
  return reversed ? { error: 'This is before the ID was issued.' } : expires;
}

export function readPerson(
  person: DraftPerson,
  { draft, template, today, declined, problems }: DraftReading,
): Person {
  const { id, role, idMethod, typed, signing } = person;
  const { read, flag } = checkerFor(id, problems);
  const text = (key: PersonTextKey, requiredAs?: string | false) =>
    read(key, parseLine(typed[key]), requiredAs);
  const customValues: Person['customValues'] = {};

  function readField({ key, label, required, partial }: TemplateField): Partial<Person> {
    const requiredAs = required && label;
    const requiredOnId = (date: IdDateKey) => !person.undated?.includes(date) && requiredAs;
    switch (key) {
      case 'signerName':
        return {
          firstName: text('firstName'),
          middleName: text('middleName'),
          lastName: text('lastName', 'Last name'),
        };
      case 'address':
        return {
          street: text('street', required && !partial && 'Street'),
          city: text('city', required && 'City'),
          region: asStateCode(text('region')),
          postal: text('postal'),
        };
      case 'dob':
        return { dob: read(key, parsePastDate(typed.dob, today), requiredAs) };
      case 'idIssued':
        return { idIssued: read(key, parsePastDate(typed.idIssued, today), requiredOnId(key)) };
      case 'idExpires':
        return { idExpires: read(key, parseExpiry(typed), requiredOnId(key)) };
      case 'idType':
        return { idType: read(key, { value: person.idType }, requiredAs) };
      case 'idPhoto':
        return { idPhoto: read(key, { value: person.idPhoto }, requiredAs) };
      case 'idIssuer': {
        // Georgia issues passports too.
        const issuer = text(key, requiredAs);
        return { idIssuer: person.idType === 'passport' ? issuer : asStateCode(issuer) };
      }
      case 'idNumber':
      case 'phone':
      case 'email':
        return { [key]: text(key, requiredAs) };
      case 'thumbprint':
        if (required && signing && !person.thumbprint && !person.noThumbprintReason) {
          flag('signature', 'A thumbprint, or the reason for none, is required.');
        }
        return { thumbprint: person.thumbprint, noThumbprintReason: person.noThumbprintReason };
      default: {
        const value = read(key, parseLine(person.customValues[key]), requiredAs);
        if (value) customValues[key] = value;
        return {};
      }
    }
  }

  const details: Partial<Person> = Object.assign({}, ...fieldsFor(template, person).map(readField));
  if (!declined) {
    const leftOut =
      role === 'signer' && draft.documents.length > 0 && documentsOf(draft, person).length === 0;
    if (leftOut) flag('documents', 'Give this signer a document, or remove them.');
    else if (!signing) flag('signature', 'A signature is required.');
  }
  const source = idMethod === 'id' ? person.source : 'manual';
  return { ...details, ...signing, id, idMethod, source, customValues, lastName: details.lastName ?? '' };
}
