import { tagOf } from '../formats/search/words';
import { keysOf } from '../lists';
import { commissionIdOf } from './commissions';
import type { EntryRecord } from './entry';
import { ACT_TYPES } from './vocabulary';

/** An entry after its corrections. */
interface Current {
  record: EntryRecord;
  voided: boolean;
  corrected: boolean;
}

interface Facet {
  label: string;
  /** Names by value. A value that is not among them is its own name. */
  choices: Record<string, string>;
  /** An entry passes the filter if the chosen value is one of these. */
  valuesOf(entry: Current): string[];
}

const STATUSES = {
  completed: 'Completed',
  declined: 'Declined',
  void: 'Void',
  corrected: 'Corrected',
  late: 'Late',
};

const actTypesOf = ({ record }: Current) =>
  (record.documents.length > 0 ? record.documents : [record]).map(({ actType }) => actType);

/** With one document declined among twelve, an entry is both completed and declined. */
function statusesOf({ record, voided, corrected }: Current): string[] {
  const acts = record.documents.flatMap((document) => document.acts);
  const holds = {
    completed: !voided && !record.declinedReason && acts.some(({ declinedReason }) => !declinedReason),
    declined: [record, ...acts].some(({ declinedReason }) => declinedReason),
    void: voided,
    corrected,
    late: !!record.lateReason,
  };
  return keysOf(STATUSES).filter((status) => holds[status]);
}

/** One term, or all those in a state. */
const commissionsOf = ({ record }: Current) => [commissionIdOf(record), record.commission.state];

/** Stands for the commission of an entry that cannot be read. */
export const UNKNOWN_COMMISSION = 'unknown';

/** What the journal is filtered by, besides words and dates. Every source, the sheet and print follow this. */
export const FACETS = {
  commission: { label: 'Commission', choices: {}, valuesOf: commissionsOf },
  act: { label: 'Act', choices: ACT_TYPES, valuesOf: actTypesOf },
  status: { label: 'Status', choices: STATUSES, valuesOf: statusesOf },
} satisfies Record<string, Facet>;

export type FacetKey = keyof typeof FACETS;
export type FacetChoice = Partial<Record<FacetKey, string>>;

/** The choices that depend on the journal. */
export type OwnChoices = Partial<Record<FacetKey, Facet['choices']>>;

export const FACET_KEYS = keysOf(FACETS);

export const chosenIn = (choice: FacetChoice, own: OwnChoices = {}) =>
  FACET_KEYS.flatMap((key) => {
    const { label, choices }: Facet = FACETS[key];
    const value = choice[key];
    return value ? [{ key, label, name: (own[key] ?? choices)[value] ?? value, tag: tagOf(key, value) }] : [];
  });

export const facetTagsOf = (entry: Current): string[] =>
  FACET_KEYS.flatMap((key) => FACETS[key].valuesOf(entry).map((value) => tagOf(key, value)));
