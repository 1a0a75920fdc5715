import { useState } from 'react';

import { formatMiles, formatMoney } from '@/core/model/display';
import { centsIn } from '@/core/rules/business/balance';
import type { DeductionLine } from '@/core/rules/business/deduction';
import { toTypedRate } from '@/core/rules/business/mileage-rates';
import { nameOfRange, yearOf } from '@/core/rules/business/periods';
import { Banner, ListGroup, Section } from '@/design';
import { useJournalIfPhone } from '@/providers/journal';

import { RateSheet } from './RateSheet';
import { AmountRow } from '../parts';

export function MileageDeduction({ lines }: { lines: DeductionLine[] }) {
  const [editedYear, setEditedYear] = useState<string>();
  const profile = useJournalIfPhone()?.settings.getState().profile;
  if (lines.length === 0) return null;

  const rated = lines.filter(({ rate }) => rate);
  const unrated = lines.filter(({ rate }) => !rate);
  const editRate = (line: DeductionLine) => () => setEditedYear(yearOf(line.from));
  return (
    <Section title="Mileage deduction">
      {rated.length > 0 && (
        <ListGroup>
          {rated.map((line) => (
            <AmountRow
              key={line.from + line.to}
              label={`${formatMiles(line.mileageTenths)} mi at ${toTypedRate(line.rate ?? 0)}¢`}
              detail={`${line.official ? 'IRS rate' : 'Your rate'} for ${nameOfRange(line)}`}
              amount={formatMoney(line.cents)}
              onPress={profile && !line.official ? editRate(line) : undefined}
            />
          ))}
          {rated.length > 1 && (
            <AmountRow
              label={unrated.length > 0 ? 'Total so far' : 'Total'}
              amount={formatMoney(centsIn(rated))}
            />
          )}
        </ListGroup>
      )}
      {unrated.map((line) => (
        <Banner
          key={line.from}
          icon="car"
          title={`Rate needed for ${yearOf(line.from)}`}
          message={`Sealbook doesn’t know the IRS rate for these ${formatMiles(line.mileageTenths)} miles.${profile ? '' : ' Enter it on your phone.'}`}
          action={profile && { label: 'Enter rate', onPress: editRate(line) }}
        />
      ))}
      {editedYear && profile && (
        <RateSheet year={editedYear} profile={profile} onClose={() => setEditedYear(undefined)} />
      )}
    </Section>
  );
}
