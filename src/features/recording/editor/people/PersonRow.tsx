import { memo } from 'react';

import { formatName } from '@/core/model/display';
import type { DraftPerson } from '@/core/model/draft';
import { ID_METHODS, ID_TYPES, ROLES } from '@/core/model/vocabulary';
import { excusedFromSigning, nameOf } from '@/core/rules/draft/parts';
import { cleanLine } from '@/core/rules/typing/text';
import { Avatar, Column, ListRow, Pill, Row } from '@/design';

import { useEditing } from '../editing';
import { useProblemOf } from '../inputs/useSlot';
import { PrintMark } from '../PrintMark';
import { useExpiry, usePerson } from './usePerson';

const EXCUSES = {
  role: undefined,
  declined: 'Declined',
  absent: 'Absent',
  remote: 'Remote',
  proxy: 'Signed for',
};

export function identificationOf({ idMethod, idType, typed }: DraftPerson): string {
  if (idMethod !== 'id') return ID_METHODS[idMethod];
  const name = (idType === 'other' && cleanLine(typed.idTypeOther)) || (idType && ID_TYPES[idType]);
  return [name, cleanLine(typed.idIssuer)].filter(Boolean).join(', ') || 'No ID yet';
}

function detailOf(person: DraftPerson): string {
  const { role, idMethod, capacities = [] } = person;
  const signsAs = capacities
    .map(({ typed }) => cleanLine(typed.capacity).toLowerCase())
    .filter(Boolean)
    .join(' and ');
  return [
    role !== 'signer' && ROLES[role],
    idMethod !== 'none' && identificationOf(person),
    signsAs && `as ${signsAs}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const PersonRow = memo(function PersonRow({ id }: { id: string }) {
  const { openSheet } = useEditing();
  const person = usePerson(id, (whole) => whole);
  const excused = usePerson(id, (whole, draft) => excusedFromSigning(draft, whole));
  const expired = useExpiry(id);
  const problem = useProblemOf(({ ownerId }) => ownerId === id);
  if (!person) return null;

  const { role, signing, thumbprint } = person;
  const name = formatName(nameOf(person));
  const unsigned = excused ? EXCUSES[excused] : 'To sign';
  return (
    <ListRow
      testID={role === 'signer' ? role : 'witness'}
      strong
      label={name || (role === 'signer' ? 'New signer' : 'No name yet')}
      detail={detailOf(person)}
      error={problem}
      leading={<Avatar name={name} />}
      status={
        <Column gap="xs" align="flex-end">
          {!!expired && <Pill label="ID expired" tone="danger" />}
          <Row gap="xs">
            {thumbprint && <PrintMark taken />}
            {signing ? <Pill label="Signed" tone="success" /> : unsigned && <Pill label={unsigned} />}
          </Row>
        </Column>
      }
      onPress={() => openSheet({ name: 'person', id })}
    />
  );
});
