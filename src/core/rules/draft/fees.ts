import { LIMITS } from '../../limits';
import { formatMoney } from '../../model/display';
import { feeCapCents } from '../states';
import { actTypeOf, kindOf, signersOf } from './parts';
import type { Draft } from '../../model/draft';
import { parseMoney } from '../typing/amounts';
import type { Parsed } from '../typing/parsed';

/** What the fees on single documents come to, each counted once for each of its signers. */
export function actFeesCents(draft: Draft): number | undefined {
  const fees = draft.documents.flatMap((document) => {
    const { value } = parseMoney(document.typed.actFee);
    return value === undefined ? [] : value * signersOf(draft, document).length;
  });
  return fees.length > 0 ? fees.reduce((sum, fee) => sum + fee) : undefined;
}

/** The typed fee, or else the sum of the fees per act. The record never holds two that disagree. */
export function parseNotarialFee(draft: Draft): Parsed<number> {
  const typed = parseMoney(draft.typed.fee);
  const sum = actFeesCents(draft);
  if (typed.error || sum === undefined) return typed;

  const addsUp = `The fees per act add up to ${formatMoney(sum)}.`;
  if (sum > LIMITS.feeCents)
    return { error: `${addsUp} The most for one entry is ${formatMoney(LIMITS.feeCents)}.` };

  const total = typed.value ?? sum;
  const allPriced = draft.documents.every((document) => document.typed.actFee?.trim());
  const agrees = allPriced ? total === sum : total >= sum;
  return agrees ? { value: total } : { error: `${addsUp} Change them, or clear this fee.` };
}

export const stateMaximumCents = (draft: Draft, state: string): number | undefined =>
  feeCapCents(
    state,
    draft.documents.map((document) => ({
      actType: actTypeOf(draft, document),
      kind: kindOf(document),
      acts: signersOf(draft, document).map(() => ({})),
    })),
  );
