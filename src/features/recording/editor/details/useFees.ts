import { formatMoney } from '@/core/model/display';
import { feesOf } from '@/core/rules/draft/fees';

import { useDraft, useEditing } from '../editing';

/** The job's fee and its parts, as Submit would record them. */
export function useFees() {
  const { commission, habits } = useEditing();
  const fees = useDraft((draft) => {
    const { notarialCents, otherCents, lines, error } = feesOf(draft, {
      state: commission.state,
      ownRateCents: habits.ownRateCents,
    });
    return {
      notarialCents,
      otherCents,
      error: error?.message,
      hasActs: !!lines?.some((acts) => acts.length > 0),
    };
  });
  const { notarialCents, otherCents, hasActs } = fees;
  const given = notarialCents !== undefined || otherCents !== undefined;
  const split = `${formatMoney(notarialCents ?? 0)} notarial + ${formatMoney(otherCents ?? 0)} other services`;
  return {
    ...fees,
    totalCents: given ? (notarialCents ?? 0) + (otherCents ?? 0) : undefined,
    split: otherCents && hasActs ? split : undefined,
  };
}
