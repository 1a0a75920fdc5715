import { formatMoney } from '@/core/model/display';

import { useDraft, useEditing } from '../editing';

/** The job's fee and its parts, as Submit would record them. */
export function useFees() {
  const { feesIn } = useEditing();
  const fees = useDraft((draft) => {
    const { notarialCents, otherCents, lines, error } = feesIn(draft);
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
