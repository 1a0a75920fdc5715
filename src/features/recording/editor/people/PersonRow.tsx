import { memo } from 'react';

import { formatName } from '@/core/model/display';
import type { Draft, DraftPerson } from '@/core/model/draft';
import { ID_METHODS, ID_TYPES, ROLES } from '@/core/model/vocabulary';
import { fieldsFor, personSituation, unanswered } from '@/core/rules/draft/fields';
import {
  excusedFromSigning,
  isOn,
  partiesOf,
  nameOf,
  peopleIn,
  servedBy,
  shortNameOf,
} from '@/core/rules/draft/parts';
import { rulesOf, stateNamed } from '@/core/rules/states';
import { listInWords } from '@/core/rules/states/wording';
import { cleanLine } from '@/core/rules/typing/text';
import { Avatar, Column, Icon, ListRow, Pill, Row, useCramped } from '@/design';

import { useEditing } from '../editing';
import { useProblemOf } from '../inputs/useSlot';
import { PrintMark } from '../PrintMark';
import { useExpiry, usePerson } from './usePerson';

const EXCUSES = {
  role: undefined,
  declined: 'Declined',
  absent: 'Absent',
  remote: 'Remote',
  barred: undefined,
  proxy: 'Signed for',
};

export function identificationOf({ idMethod, idType, typed }: DraftPerson): string {
  if (idMethod !== 'id') return ID_METHODS[idMethod];
  const state = rulesOf(stateNamed(typed.idIssuer ?? '') ?? '')?.name;
  if (state && idType === 'drivers_license') return `${state} license`;
  if (state && idType === 'state_id') return `${state} ID`;
  const name = (idType === 'other' && cleanLine(typed.idTypeOther)) || (idType && ID_TYPES[idType]);
  return [name, cleanLine(typed.idIssuer)].filter(Boolean).join(', ') || 'No ID yet';
}

function detailOf(person: DraftPerson, draft: Draft): string {
  const { role, idMethod, capacities = [] } = person;
  const served = peopleIn(draft, 'signer').length > 1 ? servedBy(draft, person).map(shortNameOf) : [];
  const forSelf = partiesOf(person).some(
    (party) => !party.capacity && draft.documents.some((document) => isOn(document, party)),
  );
  const signsAs = capacities
    .map(({ typed }) => cleanLine(typed.capacity).toLowerCase())
    .filter(Boolean)
    .join(' and ');
  return [
    role !== 'signer' && ROLES[role],
    served.length > 0 && `for ${listInWords(served)}`,
    idMethod !== 'none' && identificationOf(person),
    signsAs && `${forSelf ? 'for self and ' : ''}as ${signsAs}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const PersonRow = memo(function PersonRow({ id }: { id: string }) {
  const { template, commission, openSheet } = useEditing();
  const person = usePerson(id, (whole) => whole);
  const excused = usePerson(id, (whole, draft) => excusedFromSigning(draft, whole, commission.state));
  const detail = usePerson(id, detailOf);
  const situation = usePerson(id, (whole, draft) => personSituation(draft, whole)) ?? {};
  const expired = useExpiry(id);
  const cramped = useCramped();
  const problem = useProblemOf(({ ownerId }) => ownerId === id);
  if (!person) return null;

  const { role, signing, thumbprint } = person;
  const idCheck = person.idMethod === 'id' && person.idCheck;
  const name = formatName(nameOf(person));
  const answers = { ...person, ...person.customValues, ...person.typed };
  const incomplete = unanswered(fieldsFor(template, 'signer', situation), answers).some(
    (key) => !person.undated?.some((date) => date === key),
  );

  function status() {
    if (signing && (excused !== 'barred' || signing.signedOnPaper))
      return <Pill label="Signed" tone="success" />;
    if (incomplete && excused !== 'declined') return <Pill label="Needs details" tone="warning" />;
    const label = excused ? EXCUSES[excused] : 'To sign';
    return label && <Pill label={label} />;
  }

  return (
    <ListRow
      testID={role === 'signer' ? role : 'witness'}
      strong
      label={name || (role === 'signer' ? 'New signer' : 'No name yet')}
      detail={detail}
      detailMark={idCheck === 'signed' && <Icon name="shield-checkmark" ink="success" size={14} />}
      error={problem}
      leading={<Avatar name={name} />}
      status={
        <Column gap="xs" align={cramped ? 'flex-start' : 'flex-end'}>
          {!!expired && <Pill label="ID expired" tone="danger" />}
          {idCheck && idCheck !== 'signed' && <Pill label="Check ID" tone="warning" />}
          <Row gap="xs">
            {thumbprint && <PrintMark taken />}
            {status()}
          </Row>
        </Column>
      }
      onPress={() => openSheet({ name: 'person', id })}
    />
  );
});
