import { AmountField } from '@/components/fields/AmountField';
import type { TemplateField } from '@/core/model/template';
import { fieldsIn } from '@/core/rules/draft/fields';
import { customEntrySlot, entrySlot } from '@/core/rules/draft/slots';
import { Card, Section } from '@/design';

import { useEditing } from '../editing';
import { Fields, SlotField, SlotTextField } from '../Field';
import { NotarialFeeField } from './NotarialFeeField';
import { PlaceField } from './PlaceField';

const AMOUNTS = {
  travelFee: 'travelFeeCents',
  otherFee: 'otherFeeCents',
  mileage: 'mileageTenths',
  stamps: 'stampCount',
} as const;

/** The template's fields for the entry as a whole, in the notary's order. */
export function DetailsSection() {
  const fields = fieldsIn(useEditing().template, 'entry');
  if (fields.length === 0) return null;
  return (
    <Section title="Details">
      <Card>
        <Fields>
          {fields.map((field) => (
            <DetailField key={field.key} field={field} />
          ))}
        </Fields>
      </Card>
    </Section>
  );
}

function DetailField({ field: { key, label, required } }: { field: TemplateField }) {
  switch (key) {
    case 'place':
      return <PlaceField label={label} required={required} />;
    case 'fees':
      return (
        <>
          <NotarialFeeField required={required} />
          <Amount textKey="travelFee" />
          <Amount textKey="otherFee" />
        </>
      );
    case 'mileage':
    case 'stamps':
      return <Amount textKey={key} required={required} />;
    case 'notes':
      return <SlotTextField slot={entrySlot(key)} label={label} required={required} multiline />;
    default:
      return <SlotTextField slot={customEntrySlot(key)} label={label} required={required} />;
  }
}

function Amount({ textKey, required }: { textKey: keyof typeof AMOUNTS; required?: boolean }) {
  return (
    <SlotField slot={entrySlot(textKey)} half>
      {(typing) => <AmountField amount={AMOUNTS[textKey]} required={required} {...typing} />}
    </SlotField>
  );
}
