import { LIMITS } from '@/core/limits';
import { fieldsFor } from '@/core/rules/draft/fields';
import { addCapacity, changeCapacities, removeCapacity } from '@/core/rules/draft/person-edits';
import { capacitySlots } from '@/core/rules/draft/slots';
import { ActionRow, Button, ListGroup, ListRow, Section, SwitchRow } from '@/design';
import { useServices } from '@/providers/services';

import { useEditing } from '../editing';
import { usePerson } from './usePerson';
import { InputRow } from '../inputs/InputRow';

/** For whom a signer signs, besides or in place of themselves. */
export function Capacities({ id }: { id: string }) {
  const { cryptography } = useServices();
  const { template, edit } = useEditing();
  const capacityIds = usePerson(id, ({ capacities = [] }) => capacities.map((capacity) => capacity.id)) ?? [];
  const alsoForSelf = !!usePerson(id, (person) => person.alsoForSelf);
  const inputs = fieldsFor(template, 'act', {}).flatMap((field) => field.inputs);
  const add = () => edit(addCapacity(id, cryptography.randomId()));

  if (capacityIds.length === 0) {
    return (
      <ListGroup>
        <ListRow
          label="Signs for someone else"
          aria-label="Signs for someone else"
          detail="As attorney-in-fact, trustee or officer"
          onPress={add}
        />
      </ListGroup>
    );
  }
  return (
    <Section title="Signs for someone else">
      {capacityIds.map((capacityId, at) => (
        <ListGroup key={capacityId}>
          {inputs.map((input) => (
            <InputRow key={input.key} input={input} slot={capacitySlots(id, capacityId)(input)} />
          ))}
          <ActionRow>
            <Button
              label="Remove this capacity"
              variant="text"
              onPress={() => edit(removeCapacity(id, capacityId))}
            />
            {at === capacityIds.length - 1 && at + 1 < LIMITS.capacities && (
              <Button label="Add another" variant="text" onPress={add} />
            )}
          </ActionRow>
        </ListGroup>
      ))}
      <ListGroup>
        <SwitchRow
          label="Also signs for themselves"
          aria-label="Also signs for themselves"
          detail="A second line on each document. For just one, open that document."
          value={alsoForSelf}
          onChange={(also) => edit(changeCapacities(id, () => ({ alsoForSelf: also })))}
        />
      </ListGroup>
    </Section>
  );
}
