import { View } from 'react-native';

import { ROLES } from '@/core/model/vocabulary';
import { IDENTIFIERS, inNeedOf, othersIn } from '@/core/rules/draft/parts';
import { hasRoomFor } from '@/core/rules/draft/person-edits';
import { ENTRY } from '@/core/rules/draft/problems';
import { ActionRow, Button, ListGroup, ListRow, Section } from '@/design';

import { useDraft } from '../editing';
import { PassportButton } from './PassportButton';
import { PersonRow } from './PersonRow';
import { useAddPerson } from './useAddPerson';
import { ProblemBanner } from '../inputs/ProblemBanner';

/** Everyone besides the signers. It appears once there is someone, or a signer needs a witness. */
export function OthersSection() {
  const { scan, enter } = useAddPerson();
  const ids = useDraft((draft) => othersIn(draft).map(({ id }) => id));
  const wanted = useDraft((draft) =>
    Object.values(IDENTIFIERS).filter((role) => inNeedOf(draft, role).length > 0 && hasRoomFor(draft, role)),
  );
  if (ids.length === 0 && wanted.length === 0) return null;
  return (
    <Section title="Witnesses and others">
      <ListGroup>
        {ids.map((id) => (
          <PersonRow key={id} id={id} />
        ))}
        {wanted.map((role) => (
          <View key={role} role="group" aria-label={ROLES[role]}>
            {(ids.length === 0 || wanted.length > 1) && (
              <ListRow label={ROLES[role]} detail="Is identified, and signs the journal" />
            )}
            <ActionRow>
              <Button label="Scan witness’s ID" icon="scan" variant="text" onPress={() => scan(role)} />
              <PassportButton role={role} />
              <Button label="Enter a witness" variant="text" onPress={() => enter(role)} />
            </ActionRow>
          </View>
        ))}
      </ListGroup>
      {wanted.map((role) => (
        <ProblemBanner key={role} ownerId={ENTRY} about={role} />
      ))}
    </Section>
  );
}
