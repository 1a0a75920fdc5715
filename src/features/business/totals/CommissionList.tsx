import { formatCount, formatMoney } from '@/core/model/display';
import type { DateRange } from '@/core/model/source';
import { allFeesCents } from '@/core/rules/business/totals';
import { stateName, termInWords } from '@/core/rules/commission';
import { ListGroup, Section, Text } from '@/design';
import { useListedCommissions } from '@/providers/commissions';

import { AmountRow } from '../parts';
import { useBusiness } from '../useBusiness';

/** Shows only for a period with entries under more than one. */
export function CommissionList({ range }: { range: DateRange }) {
  const { data = [] } = useBusiness('commissions', range, (books) => books.commissionTotals(range));
  const rows = useListedCommissions().flatMap((commission) => {
    const totals = data.find(({ commissionId }) => commissionId === commission.id);
    return totals && (totals.entries > 0 || totals.feeCents > 0) ? { commission, totals } : [];
  });
  if (rows.length < 2) return null;
  return (
    <Section title="Commissions">
      <ListGroup>
        {rows.reverse().map(({ commission, totals }) => (
          <AmountRow
            key={commission.id}
            label={stateName(commission)}
            detail={`${termInWords(commission)}\n${formatCount(totals.entries, 'entry', 'entries')} · ${formatMoney(totals.feeCents)} notarial`}
            amount={formatMoney(allFeesCents(totals))}
          />
        ))}
      </ListGroup>
      <Text variant="supporting" ink="secondary">
        What the entries record, without charges added later.
      </Text>
    </Section>
  );
}
