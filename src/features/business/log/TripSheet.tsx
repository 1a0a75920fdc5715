import { AmountField } from '@/components/fields/AmountField';
import { DateField } from '@/components/fields/DateField';
import { FormSheet } from '@/components/fields/FormSheet';
import { useTypedForm } from '@/components/fields/useTypedForm';
import { TRIP, TRIP_PURPOSES, type Job, type Trip } from '@/core/model/business';
import { formatDate, formatMiles } from '@/core/model/display';
import { readChoice, readMiles, readPastDate } from '@/core/rules/business/forms';
import { toTypedMiles } from '@/core/rules/typing/amounts';
import { toTypedDate } from '@/core/rules/typing/date';
import { parseLine } from '@/core/rules/typing/text';
import { ChoiceRow, ListGroup, TextField } from '@/design';
import { useToday } from '@/providers/useNow';

import { AmountRow, joined } from '../parts';
import { useItemSheet } from '../useItemSheet';

export const TripRow = ({ trip, onPress }: { trip: Trip; onPress?(): void }) => (
  <AmountRow
    label={TRIP_PURPOSES[trip.purpose]}
    detail={joined(formatDate(trip.date), trip.town)}
    amount={`${formatMiles(trip.mileageTenths)} mi`}
    onPress={onPress}
  />
);

interface TripSheetProps {
  trip?: Trip;
  job?: Job;
  /** What a new one starts with. */
  usual?: Pick<Trip, 'date' | 'purpose'>;
  onClose(): void;
}

export function TripSheet({ trip, job, usual, onClose }: TripSheetProps) {
  const today = useToday();
  const { onSave, onDelete } = useItemSheet(TRIP, trip);
  const { date = today, purpose = 'documents' } = trip ?? usual ?? {};
  const form = useTypedForm(
    {
      mileageTenths: readMiles,
      purpose: readChoice(TRIP_PURPOSES),
      date: readPastDate(today),
      town: parseLine,
    },
    {
      mileageTenths: trip && toTypedMiles(trip.mileageTenths),
      purpose,
      date: toTypedDate(date),
      town: trip?.town,
    },
  );
  return (
    <FormSheet title="Trip" {...{ form, onDelete, onClose }} onSave={(values) => onSave(values, job)}>
      <ListGroup>
        <AmountField
          row
          autoFocus={!trip}
          amount="mileageTenths"
          label="Miles"
          placeholder="0.0"
          {...form.text('mileageTenths')}
        />
        <ChoiceRow label="Purpose" options={TRIP_PURPOSES} {...form.choice('purpose')} />
        <DateField row label="Date" {...form.text('date')} />
        <TextField
          row
          label="Town"
          autoCapitalize="words"
          placeholder="Where you went"
          {...form.text('town')}
        />
      </ListGroup>
    </FormSheet>
  );
}
