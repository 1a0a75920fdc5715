import { formatName } from '@/core/model/display';
import { FIELDS } from '@/core/model/fields/table';
import { assignParty, changeDocument } from '@/core/rules/draft/document-edits';
import {
  capacityInWords,
  isDeclined,
  isOn,
  nameOf,
  partiesOf,
  type Assignment,
  type Party,
} from '@/core/rules/draft/parts';
import { documentSlot } from '@/core/rules/draft/slots';
import { CheckRow, ListGroup, Section, SwitchRow, TickList } from '@/design';

import { useDraft, useEditing } from '../editing';
import { useDocument } from './useDocument';
import { InputRow } from '../inputs/InputRow';
import { ProblemBanner } from '../inputs/ProblemBanner';

const REASON = {
  ...FIELDS.declinedReason,
  key: 'declinedReason',
  field: 'actDeclined',
  type: 'line',
  required: true,
} as const;

function choiceOf({ id, signer, capacity }: Party) {
  const forSelf = signer.capacities?.length ? 'For themselves' : undefined;
  return {
    value: id,
    label: formatName(nameOf(signer)) || 'New signer',
    detail: capacity ? capacityInWords(capacity) : forSelf,
  };
}

const useAssignment = (id: string): Assignment | undefined =>
  useDocument(id, ({ excludedSignerIds, includedSignerIds, declinedFor }) => ({
    excludedSignerIds,
    includedSignerIds,
    declinedFor,
  }));

/** Each tick is a line of the journal. */
export function SignedBy({ id }: { id: string }) {
  const { edit } = useEditing();
  const document = useAssignment(id);
  const parties = useDraft(({ people }) => people).flatMap(partiesOf);
  if (!document || (parties.length < 2 && parties.every((party) => isOn(document, party)))) return null;
  return (
    <Section title="Signed by">
      <ListGroup role="group" aria-label="Signed by">
        {parties.map((party) => (
          <CheckRow
            key={party.id}
            {...choiceOf(party)}
            value={isOn(document, party)}
            onChange={(on) => edit(assignParty(id, party, on))}
          />
        ))}
      </ListGroup>
      <ProblemBanner ownerId={id} about="signers" />
    </Section>
  );
}

/** Declines one document, or some of its lines, while the rest of the entry goes ahead. */
export function DeclineDocument({ id }: { id: string }) {
  const { edit } = useEditing();
  const document = useAssignment(id);
  const people = useDraft((draft) => draft.people);
  const alone = useDraft(({ documents }) => documents.length === 1);
  if (!document) return null;

  const parties = people.flatMap(partiesOf).filter((party) => isOn(document, party));
  const refused = parties.filter((party) => isDeclined(document, party));
  const declined = refused.length > 0 || document.declinedFor?.length === 0;
  if (alone && parties.length < 2 && !declined) return null;

  const decline = (declinedFor?: string[]) => edit(changeDocument(id, () => ({ declinedFor })));
  return (
    <>
      <ListGroup>
        <SwitchRow
          label="Decline this document"
          value={declined}
          onChange={(on) => decline(on ? [] : undefined)}
        />
        {declined && <InputRow input={REASON} slot={documentSlot(id, 'declinedReason')} />}
      </ListGroup>
      {declined && parties.length > 1 && (
        <Section title="Declined for">
          <TickList
            label="Declined for"
            options={parties.map(choiceOf)}
            values={refused.map((party) => party.id)}
            onChange={(ticked) =>
              ticked.length === 0 ? decline() : decline(ticked.length < parties.length ? ticked : [])
            }
          />
        </Section>
      )}
    </>
  );
}
