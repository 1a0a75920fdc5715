import type { ReactNode } from 'react';

import { formatDate, formatName } from '@/core/model/display';
import { ID_METHODS, type IdMethod, type Role } from '@/core/model/vocabulary';
import { isTurnedAway, nameOf } from '@/core/rules/draft/parts';
import { changePerson } from '@/core/rules/draft/person-edits';
import { rulesOf } from '@/core/rules/states';
import { ActionRow, Banner, Button, ChoiceRow, ListGroup, SwitchRow } from '@/design';

import { useEditing } from '../editing';
import { PassportButton } from './PassportButton';
import { identificationOf } from './PersonRow';
import { useAddPerson } from './useAddPerson';
import { usePerson } from './usePerson';

const FURTHER_METHODS: Partial<Record<Role, IdMethod[]>> = {
  signer: ['credible_witnesses', 'subscribing_witness'],
  subscribing_witness: ['credible_witnesses'],
  witness: [],
};

const DETAILS: Partial<Record<IdMethod, string>> = {
  credible_witnesses: 'One or two people swear to who they are',
  subscribing_witness: 'The signer is absent, and a witness proves the signature',
};

/** How a person is identified. Its children are the rows of their ID. */
export function Identification({ id, children }: { id: string; children: ReactNode }) {
  const { commission, edit } = useEditing();
  const { scan } = useAddPerson();
  const person = usePerson(id, ({ role, idMethod, copiedFrom }) => ({ role, idMethod, copiedFrom }));
  const turnedAway = usePerson(id, (whole, draft) => !!whole.copiedFrom && isTurnedAway(draft, whole));
  if (!person) return null;

  const { role, idMethod, copiedFrom } = person;
  const state = rulesOf(commission.state);
  const methods: IdMethod[] = ['id', 'personal_knowledge', ...(FURTHER_METHODS[role] ?? ['none'])];
  return (
    <>
      {idMethod === 'id' && !!copiedFrom && (
        <Banner
          message={`These details are from ${formatDate(copiedFrom)}. Check them against the ID shown today, or scan it.`}
        />
      )}
      <ListGroup>
        <ChoiceRow
          label="Identified by"
          options={methods.map((value) => ({ value, label: ID_METHODS[value], detail: DETAILS[value] }))}
          value={idMethod}
          onChange={(picked) => edit(changePerson(id, () => ({ idMethod: picked })))}
        />
        {turnedAway && <IdentifiedAgainRow id={id} />}
        {idMethod === 'id' && (
          <ActionRow>
            <Button label="Fill in from a scan" icon="scan" variant="text" onPress={() => scan(role, id)} />
            <PassportButton role={role} personId={id} />
          </ActionRow>
        )}
        {children}
      </ListGroup>
      {idMethod === 'personal_knowledge' && state?.rejectsPersonalKnowledge && (
        <Banner
          tone="warning"
          message={`${state.name} does not accept personal knowledge as identification.`}
        />
      )}
    </>
  );
}

/** A returning signer who is declined keeps the ID of their last visit only if they showed it again. */
export function IdentifiedAgainRow({ id }: { id: string }) {
  const { edit } = useEditing();
  const person = usePerson(id, (whole) => whole);
  if (!person?.copiedFrom || !['id', 'personal_knowledge'].includes(person.idMethod)) return null;
  return (
    <SwitchRow
      label={`${formatName(nameOf(person))} was identified today`}
      detail={`${identificationOf(person)}, as on ${formatDate(person.copiedFrom)}`}
      value={!!person.identifiedAgain}
      onChange={(identifiedAgain) => edit(changePerson(id, () => ({ identifiedAgain })))}
    />
  );
}
