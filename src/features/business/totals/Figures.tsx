import { formatCount, formatMiles, formatMoney, formatNumber } from '@/core/model/display';
import { allFeesCents, type Totals } from '@/core/rules/business/totals';
import { Pill } from '@/design';

import { FigureRow, Headline } from '../parts';

export const Figures = ({ totals }: { totals: Totals }) => (
  <>
    <Headline label="Total fees" cents={allFeesCents(totals)}>
      <Pill label={formatCount(totals.entries, 'entry', 'entries')} />
    </Headline>
    <FigureRow label="Notarial fees" value={formatMoney(totals.feeCents)} />
    <FigureRow label="Travel fees" value={formatMoney(totals.travelFeeCents)} />
    <FigureRow label="Other fees" value={formatMoney(totals.otherFeeCents)} />
    <FigureRow label="Miles" value={formatMiles(totals.mileageTenths)} />
    <FigureRow label="Stamps" value={formatNumber(totals.stampCount)} />
  </>
);
