import { rulesOf } from './table';
import { sum } from '../../lists';
import type { ActType, DocumentKind } from '../../model/vocabulary';

/** A document, as far as fees go. Each of its acts is a line of the journal. */
export interface ChargedDocument {
  actType: ActType;
  kind: DocumentKind;
  acts: { feeCents?: number; declinedReason?: string }[];
}

function actCapCents(code: string, actType: ActType): number | undefined {
  const priced = actType === 'affirmation' ? 'oath' : actType;
  if (priced !== 'acknowledgment' && priced !== 'jurat' && priced !== 'oath') return undefined;
  const cap = rulesOf(code)?.feeCap;
  return typeof cap === 'object' ? cap[priced] : cap;
}

/** The most that each line of one document may cost: nothing if it was declined, undefined if no cap is known. */
export function lineCapsCents(
  code: string,
  { actType, acts }: Omit<ChargedDocument, 'kind'>,
): (number | undefined)[] {
  const cap = actCapCents(code, actType);
  const further = actType === 'acknowledgment' ? (rulesOf(code)?.furtherSignature ?? cap) : cap;
  const first = acts.findIndex(({ declinedReason }) => !declinedReason);
  return acts.map(({ declinedReason }, at) => {
    if (declinedReason) return 0;
    return at === first ? cap : further;
  });
}

/** The flat fee of a state that has one, where these documents make a real estate transaction. */
export const closingFeeCents = (code: string, documents: ChargedDocument[]): number | undefined =>
  documents.some(({ kind, acts }) => kind === 'real_property' && acts.some((act) => !act.declinedReason))
    ? rulesOf(code)?.closingFee
    : undefined;

/** The most that these acts may cost together. Undefined where any of them has no known cap. */
export function feeCapCents(code: string, documents: ChargedDocument[]): number | undefined {
  const caps = documents.flatMap((document) => lineCapsCents(code, document));
  if (caps.length === 0 || !caps.every((cap) => cap !== undefined)) return undefined;
  return Math.max(sum(caps), closingFeeCents(code, documents) ?? 0);
}
