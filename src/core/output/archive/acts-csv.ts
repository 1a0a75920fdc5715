import { formatOffset, formatTime } from '../../model/display';
import type { Amounts, EntryDocument, Person } from '../../model/entry';
import { entryFacts, formatLocation, personFacts } from '../../model/facts';
import { actName, actsOf, currentStanding, fullName } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { isBuiltIn } from '../../model/template';
import { ID_METHODS, ID_TYPES } from '../../model/vocabulary';
import { toTypedMoney } from '../../rules/typing/amounts';
import type { CsvRow } from '../csv';
import { marksOf } from '../print/entry-rows';
import { labeled } from '../print/line-rows';

interface CsvLine extends JournalEntry {
  line?: number;
  signer: Person;
  document?: EntryDocument;
  /** Present on an entry's first line alone, so that a column adds up. */
  once?: { amounts: Amounts };
}

const dollars = (cents?: number) => (cents === undefined ? undefined : toTypedMoney(cents));
const ownFields = (facts: ReturnType<typeof entryFacts>) =>
  facts
    .filter(({ key }) => !isBuiltIn(key))
    .map(labeled)
    .join('; ');

const COLUMNS: Record<string, (line: CsvLine) => CsvRow[number]> = {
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
  'State and ZIP': ({ signer }) => [signer.region, signer.postal].filter(Boolean).join(' '),
  'Date of birth': ({ signer }) => signer.dob,
  Phone: ({ signer }) => signer.phone,
  Email: ({ signer }) => signer.email,
  'Identified by': ({ signer }) => ID_METHODS[signer.idMethod],
  'ID type': ({ signer }) => signer.idType && ID_TYPES[signer.idType],
  'ID number': ({ signer }) => signer.idNumber,
  'ID issuer': ({ signer }) => signer.idIssuer,
  'ID issue date': ({ signer }) => signer.idIssued,
  'ID expiration date': ({ signer }) => signer.idExpires,
  'Credible witnesses': ({ record }) => record.witnesses.map(fullName).join('; '),
  Place: ({ record }) => record.place,
  GPS: ({ record }) => formatLocation(record.location),
  'Other fields': ({ record, signer }) => ownFields([...personFacts(signer, record), ...entryFacts(record)]),
  'Fee for this act': ({ document }) => dollars(document?.actFeeCents),
  'Entry notarial fee': ({ once }) => dollars(once?.amounts.feeCents),
  'Entry travel fee': ({ once }) => dollars(once?.amounts.travelFeeCents),
  'Entry other fees': ({ once }) => dollars(once?.amounts.otherFeeCents),
  'Entry miles': ({ once }) => once?.amounts.mileageTenths && once.amounts.mileageTenths / 10,
  'Entry stamps': ({ once }) => once?.amounts.stampCount,
  'Reason for declining': ({ once, record }) => once && record.declinedReason,
  Notes: ({ once, record }) => once && record.notes,
  Corrections: ({ once, corrections }) => once && corrections.map(({ record }) => record.text).join('\n'),
  Hash: ({ once, hash }) => once && hash,
};

export const ACT_COLUMNS = Object.keys(COLUMNS);

/** One row for each act, and for a signer who has none. Amounts are as corrected; a void entry has none. */
export function actRows(entry: JournalEntry): CsvRow[] {
  const { record } = entry;
  const { amounts, voided } = currentStanding(entry);
  const acts = actsOf(record);
  const withoutActs = record.signers.filter((person) => !acts.some(({ signer }) => signer === person));
  return [...acts, ...withoutActs.map((signer) => ({ signer }))].map((act, index) => {
    const line = { ...entry, ...act, once: index === 0 ? { amounts: voided ? {} : amounts } : undefined };
    return Object.values(COLUMNS).map((valueOf) => valueOf(line));
  });
}
