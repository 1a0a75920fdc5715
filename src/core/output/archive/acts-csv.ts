import { keysOf } from '../../lists';
import { formatOffset, formatTime } from '../../model/display';
import type { Amounts, Person } from '../../model/entry';
import { documentFacts, entryFacts, formatLocation, personFacts } from '../../model/facts';
import type { FieldKey } from '../../model/fields/keys';
import { FIELDS } from '../../model/fields/table';
import { describe, formatField, isField } from '../../model/fields/values';
import { actName, actsOf, currentStanding, fullName, type Act } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { isUnread, type AnyEntry } from '../../model/unread';
import { ID_METHODS } from '../../model/vocabulary';
import { toTypedMoney } from '../../rules/typing/amounts';
import type { CsvRow } from '../csv';
import { marksOf } from '../print/entry-rows';
import { labeled } from '../print/line-rows';
import { unreadCsvRow } from '../unread-csv';

interface CsvLine extends JournalEntry, Partial<Act> {
  signer: Person;
  /** Present on an entry's first line alone, so that a column adds up. */
  once?: { amounts: Amounts };
}

const dollars = (cents?: number) => (cents === undefined ? undefined : toTypedMoney(cents));
const ownFields = (facts: ReturnType<typeof entryFacts>) =>
  facts
    .filter(({ key }) => !isField(key))
    .map(labeled)
    .join('; ');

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
  'idPhoto',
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
  Status: (entry) => marksOf(entry).join('; '),
  Date: ({ record }) => record.localDate,
  Time: ({ record }) => formatTime(record.submittedAt, record.utcOffsetMinutes),
  'Time zone': ({ record }) => formatOffset(record.utcOffsetMinutes),
  Act: ({ record, document }) => actName((document ?? record).actType, record),
  Document: ({ document }) => document?.title,
  'Document date': ({ document }) => document?.docDate,
  Pages: ({ document }) => document?.pages,
  Signer: ({ signer }) => fullName(signer),
  Street: ({ signer }) => signer.street,
  City: ({ signer }) => signer.city,
  'State and ZIP': ({ signer }) => [signer.region, signer.postal, signer.country].filter(Boolean).join(' '),
  'Date of birth': ({ signer }) => signer.dob,
  Phone: ({ signer }) => signer.phone,
  Email: ({ signer }) => signer.email,
  'Identified by': ({ signer }) => ID_METHODS[signer.idMethod],
  'ID type': ({ signer }) => formatField('idType', signer),
  'ID number': ({ signer }) => signer.idNumber,
  'ID issuer': ({ signer }) => signer.idIssuer,
  'ID issue date': ({ signer }) => signer.idIssued,
  'ID expiration date': ({ signer }) => signer.idExpires,
  'Credible witnesses': ({ record }) => record.witnesses.map(fullName).join('; '),
  Place: ({ record }) => record.place,
  GPS: ({ record }) => formatLocation(record.location),
  'Other fields': ({ record, signer, document = {} }) =>
    ownFields([...personFacts(signer, record), ...documentFacts(document, record), ...entryFacts(record)]),
  'Fee for this act': ({ feeCents }) => dollars(feeCents),
  'Entry notarial fee': ({ once }) => dollars(once?.amounts.feeCents),
  'Entry travel fee': ({ once }) => dollars(once?.amounts.travelFeeCents),
  'Entry other fees': ({ once }) => dollars(once?.amounts.otherFeeCents),
  'Entry miles': ({ once }) => once?.amounts.mileageTenths && once.amounts.mileageTenths / 10,
  'Entry stamps': ({ once }) => once?.amounts.stampCount,
  'Reason for declining': ({ once, record }) => once && record.declinedReason,
  Notes: ({ once, record }) => once && record.notes,
  Corrections: ({ once, corrections }) => once && corrections.map(({ record }) => record.text).join('\n'),
  Hash: ({ once, hash }) => once && hash,
  ...Object.fromEntries(
    keysOf(FIELDS)
      .filter((key) => !LAID_OUT.includes(key))
      .map(columnOf),
  ),
};

export const ACT_COLUMNS = Object.keys(COLUMNS);

/** One row for each act, and for a signer who has none. Amounts are as corrected; a void entry has none. */
export function actRows(entry: AnyEntry): CsvRow[] {
  if (isUnread(entry)) return [unreadCsvRow(ACT_COLUMNS, entry)];
  const { record } = entry;
  const { amounts, voided } = currentStanding(entry);
  const acts = actsOf(record);
  const withoutActs = record.signers.filter((person) => !acts.some(({ signer }) => signer === person));
  return [...acts, ...withoutActs.map((signer) => ({ signer }))].map((act, index) => {
    const line = { ...entry, ...act, once: index === 0 ? { amounts: voided ? {} : amounts } : undefined };
    return Object.values(COLUMNS).map((valueOf) => valueOf(line));
  });
}
