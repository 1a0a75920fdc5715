import { formatCount, formatDate, formatMoney } from './display';
import type { EntryRecord, Person } from './entry';
import { actFacts, documentFacts, labeled, personFacts, type Fact } from './facts';
import { dayOf, hadExpiredId, occasionOf } from './occasion';
import { actsOf, fullName, peopleOf, roleOf, signsJournal, standInFor, type Act } from './parts';
import { DOCUMENT_KINDS, ID_CHECKS, ID_SOURCES, MODES, ROLES } from './vocabulary';

// What the lines of an entry say, in the same words on screen, on paper and in a spreadsheet.

/** An act, or someone who took part and has none. */
export interface Line {
  person: Person;
  act?: Act;
}

export function linesOf(record: EntryRecord): Line[] {
  const acts = actsOf(record);
  const withActs = new Set(acts.map(({ signer }) => signer));
  const others = peopleOf(record).filter((person) => !withActs.has(person));
  return [...acts.map((act) => ({ person: act.signer, act })), ...others.map((person) => ({ person }))];
}

export const phrases = (...all: (string | false | undefined)[]): string[] =>
  all.filter((one) => !!one) as string[];

/** Those who are there for this signer. Format 1 had only credible witnesses, and did not say whose. */
export const othersFor = (signer: Person, { witnesses }: EntryRecord): Person[] =>
  witnesses.filter(
    ({ role = 'witness', forIds }) =>
      forIds?.includes(signer.id) ?? (role === 'witness' && signer.idMethod === 'credible_witnesses'),
  );

/** "Interpreter for Ann Lee" */
export function roleInWords(person: Person, record: EntryRecord): string {
  const role = roleOf(person, record);
  const served = peopleOf(record).filter(({ id }) => person.forIds?.includes(id));
  if (served.length === 0) return ROLES[role];
  return `${role === 'proxy' ? 'Signs' : ROLES[role]} for ${served.map(fullName).join(' and ')}`;
}

/** How each fact opens where it stands under the ID's name. */
const OF_THE_ID = new Map([
  ['idNumber', 'No. '],
  ['idIssuer', 'Issued by '],
  ['idIssued', 'Issued '],
  ['idExpires', 'Expires '],
  ['notOnId', 'Not on the ID: '],
  ['identityProof', 'Proof: '],
]);
const NOT_DETAILS = ['address', 'idMethod', 'idType', 'idCheck', ...OF_THE_ID.keys()];

/** How someone was identified, and every other fact about them but their name and address. */
export function describePerson(person: Person, record: EntryRecord) {
  const facts = personFacts(person, record);
  const valueOf = (key: string) => facts.find((fact) => fact.key === key)?.value;
  const named = person.idMethod === 'id' && valueOf('idType');
  const lastFour = record.template.some(({ key, partial }) => key === 'idNumber' && partial);
  const opening = ({ key }: Fact) => (key === 'idNumber' && lastFour ? 'No. ending in ' : OF_THE_ID.get(key));
  return {
    identifiedBy: named ? named + ID_SOURCES[person.source] : (valueOf('idMethod') ?? ''),
    ofTheId: facts.flatMap((fact) => opening(fact)?.concat(fact.value) ?? []),
    check:
      person.idCheck && `Barcode ${ID_CHECKS[person.idCheck].replace(/^./, (first) => first.toLowerCase())}`,
    expired: hadExpiredId(person, dayOf(occasionOf(record, person))) && 'ID expired at the time',
    details: facts.filter(({ key }) => !NOT_DETAILS.includes(key)),
  };
}

/** How they signed, or why the journal holds no signature of theirs. */
export function signingInWords(person: Person, record: EntryRecord): string {
  if (person.signedOnPaper) return 'Signed on paper';
  if (person.signature && record.mode === 'remote') return 'Remote: a photo of their electronic signature';
  if (person.signature) return person.signedByMark ? 'Signed by mark' : 'Signed';
  const standIn = standInFor(person, record);
  if (standIn?.signedAt) {
    const name = fullName(standIn);
    return standIn.role === 'proxy' ? `Signed for them by ${name}` : `Not present. Proved by ${name}`;
  }
  if (!signsJournal(roleOf(person, record))) return 'Does not sign the journal';
  const { mode = 'in_person' } = record;
  return mode === 'in_person' ? 'Not signed' : `${MODES[mode]}: not signed in this journal`;
}

/** "As trustee for the Lee Family Trust" */
export function capacityInWords({ capacity, principal }: Act): string | undefined {
  if (!capacity) return principal && `For ${principal}`;
  const inSentence = /^[A-Z][^A-Z]+$/.test(capacity) ? capacity.toLowerCase() : capacity;
  return `As ${inSentence}${principal ? ` for ${principal}` : ''}`;
}

const SAID_APART = ['capacity', 'principal', 'actDeclined'];

/** What a line says besides its title, act, signer, fee and whether it was declined. */
export function actDetails(act: Act, record: EntryRecord): string[] {
  const { oral, kind, docDate, pages } = act.document;
  const facts = [...actFacts(act), ...documentFacts(act.document, record)];
  return phrases(
    capacityInWords(act),
    oral && 'No document',
    kind !== 'other' && DOCUMENT_KINDS[kind],
    docDate && `Dated ${formatDate(docDate)}`,
    pages !== undefined && formatCount(pages, 'page'),
    ...facts.filter(({ key }) => !SAID_APART.includes(key)).map(labeled),
  );
}

/** A line's own fee. Where it has none, as in most of format 1, the entry's, said to be that. */
export function feeInWords(act: Act | undefined, { amounts, documents }: EntryRecord) {
  if (act?.declinedReason) return { note: 'No fee' };
  if (act?.feeCents !== undefined) return { amount: formatMoney(act.feeCents) };
  if (amounts.feeCents === undefined) return { note: 'None recorded' };
  const ofMany = documents.length > 1 || documents.some(({ acts }) => acts.length > 1);
  return { amount: formatMoney(amounts.feeCents), note: ofMany ? 'for the whole entry' : undefined };
}
