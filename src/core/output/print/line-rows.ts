import { cell, quiet, strong, type Cell, type Row } from './table';
import {
  formatCount,
  formatDate,
  formatMoney,
  formatOffset,
  formatTime,
  localDateOf,
} from '../../model/display';
import type { ActDetails, EntryDocument, EntryRecord, Person } from '../../model/entry';
import { actFacts, documentFacts, formatAddress, personFacts, type Fact } from '../../model/facts';
import { hadExpiredId } from '../../model/occasion';
import { actName, fullName } from '../../model/parts';
import { DOCUMENT_KINDS, FINGERS, ID_SOURCES, ROLES } from '../../model/vocabulary';

/** What every line of an entry shares. A copy hands in only what it may show. */
export interface LineContext extends Pick<
  EntryRecord,
  'submittedAt' | 'localDate' | 'utcOffsetMinutes' | 'place' | 'actType' | 'actTypeOther' | 'template'
> {
  /** Such as "Void" or "Number pending". */
  marks: string[];
  entryFeeCents?: number;
  actCount: number;
}

interface Line {
  number: string;
  person: Person;
  /** A declined entry may name no document. */
  subject?: Omit<EntryDocument, 'id' | 'acts'> | 'witness';
  act?: ActDetails;
}

/** How each fact opens under the heading "Identification", which makes its full label needless. */
const ID_FACTS = new Map([
  ['idMethod', ''],
  ['idType', ''],
  ['idNumber', 'No. '],
  ['idIssuer', 'Issued by '],
  ['idIssued', 'Issued '],
  ['idExpires', 'Expires '],
]);

export const labeled = ({ label, value }: Omit<Fact, 'key'>): string => `${label}: ${value}`;

function subjectCell(context: LineContext, { person, subject, act }: Line): Cell {
  if (subject === 'witness') return cell(strong(ROLES[person.role ?? 'witness']));
  if (!subject) return cell(actName(context.actType, context), quiet('No document recorded'));
  return cell(
    strong(subject.title),
    actName(subject.actType, context),
    quiet(subject.kind !== 'other' && DOCUMENT_KINDS[subject.kind]),
    quiet(subject.docDate && `Dated ${formatDate(subject.docDate)}`),
    quiet(subject.pages !== undefined && formatCount(subject.pages, 'page')),
    ...[...(act ? actFacts(act) : []), ...documentFacts(subject, context)].map(labeled),
  );
}

function feeCell({ entryFeeCents, actCount }: LineContext, { subject, act }: Line): Cell {
  if (subject === 'witness' || act?.declinedReason) return cell();
  if (act?.feeCents !== undefined) return cell(formatMoney(act.feeCents));
  if (entryFeeCents === undefined) return cell(quiet('None recorded'));
  return cell(formatMoney(entryFeeCents), quiet(actCount > 1 && 'for the whole entry'));
}

function signatureCell({ localDate, utcOffsetMinutes }: LineContext, person: Person): Cell {
  const { signature, signedAt, signedByMark } = person;
  if (!signature) return cell(quiet('Not signed'));
  const day = signedAt && localDateOf(signedAt, utcOffsetMinutes);
  const caption = [
    signedByMark ? 'Signed by mark' : 'Signed',
    day && day !== localDate && formatDate(day),
    signedAt && formatTime(signedAt, utcOffsetMinutes),
  ];
  return {
    ...cell(quiet(caption.filter(Boolean).join(' '))),
    picture: { kind: 'signature', image: signature },
  };
}

function thumbprintCell({ thumbprint, noThumbprintReason }: Person): Cell {
  if (!thumbprint) return cell(quiet(noThumbprintReason && `None: ${noThumbprintReason}`));
  return {
    ...cell(quiet(FINGERS[thumbprint.finger])),
    picture: { kind: 'thumbprint', image: thumbprint.image },
  };
}

function identificationCell({ template, localDate }: LineContext, person: Person, facts: Fact[]): Cell {
  const lastFour = template.some(({ key, partial }) => key === 'idNumber' && partial);
  const namesTheId = person.idMethod === 'id' && facts.some(({ key }) => key === 'idType');
  const lines = facts.map(({ key, value }) => {
    if (key === 'idMethod' && namesTheId) return undefined;
    if (key === 'idType') return value + ID_SOURCES[person.source];
    if (key === 'idNumber' && lastFour) return `No. ending in ${value}`;
    return ID_FACTS.get(key)?.concat(value);
  });
  return cell(...lines, strong(hadExpiredId(person, localDate) && 'ID expired at the time'));
}

function personCells(context: LineContext, person: Person) {
  const facts = personFacts(person, context);
  const details = facts.filter(({ key }) => key !== 'address' && !ID_FACTS.has(key));
  return {
    who: cell(strong(fullName(person)), formatAddress(person), ...details.map(labeled)),
    identification: identificationCell(context, person, facts),
    signature: signatureCell(context, person),
    thumbprint: thumbprintCell(person),
  };
}

/** One complete row for each line. */
export function lineRows(context: LineContext, lines: Line[]): Row[] {
  const { submittedAt, utcOffsetMinutes } = context;
  const when = cell(
    strong(formatDate(context.localDate)),
    `${formatTime(submittedAt, utcOffsetMinutes)} (${formatOffset(utcOffsetMinutes)})`,
    context.place,
  );
  const people = new Map<string, ReturnType<typeof personCells>>();
  return lines.map((line) => {
    const person = people.get(line.person.id) ?? personCells(context, line.person);
    people.set(line.person.id, person);
    return {
      kind: 'line',
      cells: [
        cell(strong(line.number), ...context.marks.map(strong)),
        when,
        subjectCell(context, line),
        person.who,
        person.identification,
        feeCell(context, line),
        person.signature,
        person.thumbprint,
      ],
    };
  });
}
