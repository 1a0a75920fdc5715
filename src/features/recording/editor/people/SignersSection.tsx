import { View } from 'react-native';

import { peopleIn } from '@/core/rules/draft/parts';
import { hasRoomFor } from '@/core/rules/draft/person-edits';
import { ENTRY } from '@/core/rules/draft/problems';
import { ActionRow, Button, ListGroup, ListRow, Section } from '@/design';

import { useDraft, useEditing } from '../editing';
import { PassportButton, useScansApart } from './PassportButton';
import { PersonRow } from './PersonRow';
import { useAddPerson } from './useAddPerson';
import { ProblemBanner } from '../inputs/ProblemBanner';

export function SignersSection() {
  const { openSheet } = useEditing();
  const { scan, enter } = useAddPerson();
  const ids = useDraft((draft) => peopleIn(draft, 'signer').map(({ id }) => id));
  const hasRoom = useDraft((draft) => hasRoomFor(draft, 'signer'));
  const scansApart = useScansApart();
  const scanId = { label: 'Scan ID', icon: 'scan', onPress: () => scan('signer') } as const;
  return (
    <Section title="Signers">
      <ListGroup>
        {ids.map((id) => (
          <PersonRow key={id} id={id} />
        ))}
        {hasRoom && (
          <View role="group" aria-label="Add signer">
            {ids.length === 0 && (
              <ListRow strong {...scanId} label="Add signer" detail="Scan the back of their license" />
            )}
            {ids.length > 0 && scansApart && (
              <ActionRow>
                <Button variant="text" {...scanId} />
                <PassportButton role="signer" />
              </ActionRow>
            )}
            <ActionRow>
              {ids.length > 0 && !scansApart && <Button variant="text" {...scanId} />}
              {ids.length === 0 && <PassportButton role="signer" />}
              <Button label="Enter manually" variant="text" onPress={() => enter('signer')} />
              <Button
                label="Returning"
                aria-label="Returning signer"
                variant="text"
                onPress={() => openSheet({ name: 'returning' })}
              />
            </ActionRow>
          </View>
        )}
      </ListGroup>
      <ProblemBanner ownerId={ENTRY} about="signer" />
    </Section>
  );
}
