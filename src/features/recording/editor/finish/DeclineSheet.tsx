import { FIELDS } from '@/core/model/fields/table';
import { fieldOf } from '@/core/rules/draft/fields';
import { entrySlot } from '@/core/rules/draft/slots';
import { parseNote } from '@/core/rules/typing/text';
import { Button, ListGroup, Text } from '@/design';

import { useEditing } from '../editing';
import { EditorSheet } from '../EditorSheet';
import { AmountRow } from '../inputs/AmountRow';
import { InputRow } from '../inputs/InputRow';
import { IdentifiedAgainRow } from '../people/Identification';

const slot = entrySlot('declinedReason');
const REASON = { ...FIELDS.declinedReason, key: slot.key, field: slot.key, required: true };

export function DeclineSheet({ onRecord }: { onRecord(reason: string): void }) {
  const { view, template, current, closeSheet } = useEditing();

  function record() {
    const { value } = parseNote(slot.read(current()));
    if (value) onRecord(value);
    else
      view.setState({
        problems: [{ ownerId: slot.ownerId, key: slot.key, message: 'Say why you declined.' }],
      });
  }

  function close() {
    view.setState(({ problems }) => ({ problems: problems.filter(({ key }) => key !== slot.key) }));
    closeSheet();
  }

  return (
    <EditorSheet
      title="Record as declined"
      onClose={close}
      footer={<Button label="Lock as declined" icon="lock-closed" onPress={record} />}
    >
      <Text ink="secondary">
        It is numbered and locked like any entry, and needs no signature. It keeps its mileage and only the
        fees below: no notarial fee, and no stamps.
      </Text>
      <ListGroup>
        <InputRow input={REASON} slot={slot} />
        {current().people.map(({ id }) => (
          <IdentifiedAgainRow key={id} id={id} />
        ))}
        {fieldOf(template, 'fees') && (
          <>
            <AmountRow slot={entrySlot('travelFee')} amount="travelFeeCents" />
            <AmountRow slot={entrySlot('otherFee')} amount="otherFeeCents" />
          </>
        )}
      </ListGroup>
    </EditorSheet>
  );
}
