import { useState } from 'react';

import { formatMiles, formatMoney } from '@/core/model/display';
import type { DayTotals } from '@/core/model/journal';
import type { Profile } from '@/core/model/settings';
import { deductionLines, type DeductionLine } from '@/core/rules/business/deduction';
import { toTypedRate } from '@/core/rules/business/mileage-rates';
import { nameOfRange, yearOf } from '@/core/rules/business/periods';
import { Banner, Icon, ListGroup, ListRow, Row, Section, Text } from '@/design';

import { RateSheet } from './RateSheet';

export function MileageDeduction({ days, profile }: { days: DayTotals[]; profile: Profile }) {
  const [editedYear, setEditedYear] = useState<string>();
  const lines = deductionLines(days, profile.mileageRates);
  if (lines.length === 0) return null;

  const rated = lines.filter(({ rate }) => rate);
  const unrated = lines.filter(({ rate }) => !rate);
  const editRate = (line: DeductionLine) => () => setEditedYear(yearOf(line.from));
  return (
    <Section title="Mileage deduction">
      {rated.length > 0 && (
        <ListGroup>
          {rated.map((line) => (
            <ListRow
              key={line.from + line.to}
              label={`${formatMiles(line.mileageTenths)} mi at ${toTypedRate(line.rate ?? 0)}¢`}
              detail={`${line.official ? 'IRS rate' : 'Your rate'} for ${nameOfRange(line)}`}
              trailing={<Amount cents={line.cents} editable={!line.official} />}
              onPress={line.official ? undefined : editRate(line)}
            />
          ))}
          {rated.length > 1 && (
            <ListRow
              label={unrated.length > 0 ? 'Total so far' : 'Total'}
              trailing={<Amount cents={rated.reduce((sum, { cents }) => sum + cents, 0)} />}
            />
          )}
        </ListGroup>
      )}
      {unrated.map((line) => (
        <Banner
          key={line.from}
          icon="car"
          title={`Rate needed for ${yearOf(line.from)}`}
          message={`Sealbook doesn’t know the IRS rate for these ${formatMiles(line.mileageTenths)} miles.`}
          action={{ label: 'Enter rate', onPress: editRate(line) }}
        />
      ))}
      {editedYear && (
        <RateSheet year={editedYear} profile={profile} onClose={() => setEditedYear(undefined)} />
      )}
    </Section>
  );
}

function Amount({ cents, editable }: { cents: number; editable?: boolean }) {
  return (
    <Row>
      {editable && <Icon name="pencil" ink="accent" size={16} />}
      <Text variant="strong" tabular>
        {formatMoney(cents)}
      </Text>
    </Row>
  );
}
