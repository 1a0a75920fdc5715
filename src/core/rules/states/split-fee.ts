import { closingFeeCents, lineCapsCents, type ChargedDocument } from './fee-cap';
import { sum } from '../../lists';
import { formatMoney } from '../../model/display';
import type { Parsed } from '../typing/parsed';

export interface FeeSplit {
  /** Each line's notarial fee, in the order of the documents and their acts. */
  lines: number[][];
  notarialCents: number;
  otherCents: number;
}

/** Shares that are as even as their limits allow. An odd cent goes to the earlier of two equal lines. */
function shareOut(cents: number, limits: number[]): number[] {
  const shares = limits.map(() => 0);
  const tightestFirst = [...limits.entries()].sort(([at, one], [to, other]) => one - other || to - at);
  let left = cents;
  for (const [done, [at, limit]] of tightestFirst.entries()) {
    shares[at] = Math.min(limit, Math.floor(left / (limits.length - done)));
    left -= shares[at];
  }
  return shares;
}

/**
 * Splits a job's fee, to the cent. A declined line gets nothing, a line with a fee of its own keeps it, and
 * the others share the rest up to their caps. What is left over paid for other services.
 *
 * An act with no known cap goes up to the notary's own rate for an act, or else to the cap on an
 * acknowledgment. With neither, the whole fee is notarial.
 */
export function splitFee(
  code: string,
  jobCents: number,
  documents: ChargedDocument[],
  ownRateCents?: number,
): Parsed<FeeSplit> {
  const set = documents.flatMap(({ acts }) => acts.map((act) => (act.declinedReason ? 0 : act.feeCents)));
  const setCents = sum(set.map((fee) => fee ?? 0));
  if (setCents > jobCents) {
    return { error: `The fees per act add up to ${formatMoney(setCents)}. Change them, or raise this fee.` };
  }

  const [acknowledgmentCap] = lineCapsCents(code, { actType: 'acknowledgment', acts: [{}] });
  const flat = closingFeeCents(code, documents);
  const limits = documents
    .flatMap((document) => lineCapsCents(code, document))
    .map((cap, at) => {
      if (set[at] !== undefined) return 0;
      return flat && jobCents <= flat ? flat : (cap ?? ownRateCents ?? acknowledgmentCap ?? jobCents);
    });

  const toShare = Math.max(0, Math.min(jobCents, flat ?? jobCents) - setCents);
  const fees = shareOut(toShare, limits).map((share, at) => set[at] ?? share);
  const notarialCents = sum(fees);
  const lines = documents.map(({ acts }) => fees.splice(0, acts.length));
  return { value: { lines, notarialCents, otherCents: jobCents - notarialCents } };
}
