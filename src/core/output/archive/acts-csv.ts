import { distinct, keysOf } from '../../lists';
import { changeInWords, changesBy } from '../../model/changes';
import { revisionsOf } from '../../model/corrected';
import { formatOffset, formatTime } from '../../model/display';
import type { Amounts, Occasion, Person } from '../../model/entry';
import { documentFacts, entryFacts, formatLocation, labeled, personFacts } from '../../model/facts';
import type { FieldKey } from '../../model/fields/keys';
import { FIELDS } from '../../model/fields/table';
import { describe, formatField, isField } from '../../model/fields/values';
import { linesOf, othersFor, signingInWords } from '../../model/lines';
import { dayOf, formatOccasion, hadExpiredId, occasionOf, placeOf, recordedOn } from '../../model/occasion';
import { actName, currentStanding, fullName, roleOf, type Act } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { isUnread, type AnyEntry } from '../../model/unread';
import { DOCUMENT_KINDS, ID_METHODS, ID_SOURCES, ROLES } from '../../model/vocabulary';
import { zoneName } from '../../model/zones';
import { toTypedMoney } from '../../rules/typing/amounts';
import type { CsvRow } from '../csv';
import { marksOf } from '../print/entry-rows';
import { unreadCsvRow } from '../unread-csv';

/** Its record is as corrected. */
interface CsvLine extends JournalEntry, Partial<Act> {
  signer: Person;
  occasion: Occasion;
  marks: string[];
  voided: boolean;
  /** Present on an entry's first line alone, so that a column adds up. */
  once?: { amounts: Amounts; changes: string[] };
}

const dollars = (cents?: number) => (cents === undefined ? undefined : toTypedMoney(cents));
const ownFields = (facts: ReturnType<typeof entryFacts>) =>
  facts
    .filter(({ key }) => !isField(key))
    .map(labeled)
    .join('; ');

const isCredible = ({ role = 'witness' }: Person) => role === 'witness';

type Column = (line: CsvLine) => CsvRow[number];

/** The fields that the columns below lay out. Every other gets a column under its label. */
const LAID_OUT: FieldKey[] = [
  'signerName',
  'address',
  'dob',
  'phone',
  'email',
  'idType',
  'idNumber',
  'idIssuer',
  'idIssued',
  'idExpires',
  'idExpired',
  'idPhoto',
  'signedPlace',
  'documentTitle',
  'documentDate',
  'pages',
  'actTypeOther',
  'actFee',
  'place',
  'fees',
  'mileage',
  'stamps',
  'declinedReason',
  'notes',
];

function columnOf(key: FieldKey): [string, Column] {
  const { label, scope } = describe(key);
  const ownerIn = (line: CsvLine) =>
    ({ entry: line.record, signer: line.signer, document: line.document, act: line })[scope];
  return [label, (line) => formatField(key, ownerIn(line) ?? {})];
}

const COLUMNS: Record<string, Column> = {
  Entry: ({ seq }) => seq,
  Line: ({ line }) => line,
  Status: ({ marks, declinedReason }) => distinct(declinedReason ? [...marks, 'Declined'] : marks).join('; '),
  Date: ({ occasion }) => dayOf(occasion),
  Time: ({ occasion }) => formatTime(occasion.at, occasion.utcOffsetMinutes),
  'Time zone': ({ occasion: { utcOffsetMinutes, timeZone } }) =>
    zoneName(utcOffsetMinutes, timeZone) ?? formatOffset(utcOffsetMinutes),
  Act: ({ record, document }) => actName((document ?? record).actType, record),
  Document: ({ document }) => document?.title,
  'Document date': ({ document }) => document?.docDate,
  Pages: ({ document }) => document?.pages,
  Signer: ({ signer }) => fullName(signer),
  Street: ({ signer }) => signer.street,
  City: ({ signer }) => signer.city,
  'State and ZIP': ({ signer }) => [signer.region, signer.postal, signer.country].filter(Boolean).join(' '),
  'Date of birth': ({ signer }) => signer.dob,
  Phone: ({ signer }) => formatField('phone', signer),
  Email: ({ signer }) => signer.email,
  'Identified by': ({ signer }) => ID_METHODS[signer.idMethod],
  'ID type': ({ signer }) => formatField('idType', signer),
  'ID number': ({ signer }) => signer.idNumber,
  'ID issuer': ({ signer }) => signer.idIssuer,
  'ID issue date': ({ signer }) => signer.idIssued,
  'ID expiration date': ({ signer }) => signer.idExpires,
  'Credible witnesses': ({ record, signer }) =>
    othersFor(signer, record).filter(isCredible).map(fullName).join('; '),
  Place: ({ record, signer }) => placeOf(record, signer),
  GPS: ({ occasion }) => formatLocation(occasion.location),
  'Other fields': ({ record, signer, document = {} }) =>
    ownFields([...personFacts(signer, record), ...documentFacts(document, record), ...entryFacts(record)]),
  'Fee for this act': ({ feeCents, voided }) => (voided ? undefined : dollars(feeCents)),
  'Entry notarial fee': ({ once }) => dollars(once?.amounts.feeCents),
  'Entry travel fee': ({ once }) => dollars(once?.amounts.travelFeeCents),
  'Entry other fees': ({ once }) => dollars(once?.amounts.otherFeeCents),
  'Entry miles': ({ once }) => once?.amounts.mileageTenths && once.amounts.mileageTenths / 10,
  'Entry stamps': ({ once }) => once?.amounts.stampCount,
  'Reason for declining': ({ once, record }) => once && record.declinedReason,
  Notes: ({ once, record }) => once && record.notes,
  Corrections: ({ once, corrections }) => once && corrections.map(({ record }) => record.text).join('\n'),
  Hash: ({ once, hash }) => once && hash,
  'Corrected values': ({ once }) => once?.changes.join('\n'),
  Recorded: ({ record }) => formatOccasion(recordedOn(record)),
  'Kind of document': ({ document }) =>
    document && (document.oral ? 'No document' : DOCUMENT_KINDS[document.kind]),
  Signature: ({ record, signer }) => signingInWords(signer, record),
  'Other people': ({ record, signer }) =>
    record.witnesses
      .filter((person) => !isCredible(person) && (person.forIds?.includes(signer.id) ?? true))
      .map((person) => `${fullName(person)} (${ROLES[roleOf(person, record)]})`)
      .join('; '),
  'How the ID was read': ({ signer }) =>
    signer.idMethod === 'id' ? ID_SOURCES[signer.source].replace(', ', '') || 'typed' : undefined,
  'ID expired at the time': ({ signer, occasion }) =>
    hadExpiredId(signer, dayOf(occasion)) ? 'Yes' : undefined,
  ...Object.fromEntries(
    keysOf(FIELDS)
      .filter((key) => !LAID_OUT.includes(key))
      .map(columnOf),
  ),
};

export const ACT_COLUMNS = Object.keys(COLUMNS);

/** One row for each act, and for a signer who has none. Values are as corrected; a void entry has no amounts. */
export function* actRows(entry: AnyEntry): Generator<CsvRow> {
  if (isUnread(entry)) return yield unreadCsvRow(ACT_COLUMNS, entry);
  const revisions = revisionsOf(entry);
  const record = revisions.at(-1)?.after ?? entry.record;
  const { voided } = currentStanding(entry);
  const changes = revisions.flatMap((revision) => changesBy(entry.seq, revision.record, revision));
  const once = { amounts: voided ? {} : record.amounts, changes: changes.map(changeInWords) };
  const shared = { ...entry, record, voided, marks: marksOf(entry) };
  const lines = linesOf(record).filter(({ person }) => record.signers.includes(person));
  for (const [index, { person: signer, act }] of lines.entries()) {
    const occasion = occasionOf(record, signer);
    const line = { signer, occasion, ...shared, ...act, ...(index === 0 && { once }) };
    yield Object.values(COLUMNS).map((valueOf) => valueOf(line));
  }
}
