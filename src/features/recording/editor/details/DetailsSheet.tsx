import type { Template } from '@/core/model/template';
import { fieldOf, fieldsFor, type AskedField } from '@/core/rules/draft/fields';
import { entrySlot, entrySlots } from '@/core/rules/draft/slots';
import { ListGroup } from '@/design';

import { placeLeads, useEditing, WHEN_KEYS } from '../editing';
import { EditorSheet } from '../EditorSheet';
import { FeeRows } from './FeeRows';
import { PlaceRow } from './PlaceRow';
import { AmountRow } from '../inputs/AmountRow';
import { InputRow } from '../inputs/InputRow';

export const detailsTitle = (template: Template): string =>
  fieldOf(template, 'fees') ? 'Fees and details' : 'Details';

/** The entry's fields that have no place at the head of the summary. */
export const detailFields = (template: Template): AskedField[] =>
  fieldsFor(template, 'entry', {}).filter(
    ({ key }) => !WHEN_KEYS.includes(key) && !(key === 'place' && placeLeads(template)),
  );

export function DetailsSheet() {
  const { template } = useEditing();
  return (
    <EditorSheet title={detailsTitle(template)}>
      <ListGroup>
        {detailFields(template).map((field) => (
          <DetailRows key={field.key} field={field} />
        ))}
      </ListGroup>
    </EditorSheet>
  );
}

function DetailRows({ field: { key, required, inputs } }: { field: AskedField }) {
  if (key === 'place') return <PlaceRow />;
  if (key === 'fees') return <FeeRows required={required} />;
  if (key === 'mileage')
    return <AmountRow slot={entrySlot(key)} amount="mileageTenths" required={required} />;
  if (key === 'stamps') return <AmountRow slot={entrySlot(key)} amount="stampCount" required={required} />;
  return inputs.map((input) => <InputRow key={input.key} input={input} slot={entrySlots(input)} />);
}
