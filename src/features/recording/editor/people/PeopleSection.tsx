import { StyleSheet } from 'react-native';

import type { Role } from '@/core/model/draft';
import { peopleIn, vouchedFor } from '@/core/rules/draft/parts';
import { MOST_PEOPLE } from '@/core/rules/draft/person-edits';
import { ENTRY } from '@/core/rules/draft/problems';
import { Section, SPACE, Text } from '@/design';

import { useDraft } from '../editing';
import { ProblemBanner } from '../Field';
import { AddPerson } from './AddPerson';
import { DraftPersonCard } from './DraftPersonCard';

const WORDS = {
  signer: { title: 'Signers', first: undefined, another: 'Add another signer' },
  witness: {
    title: 'Credible witnesses',
    first: 'Add one or two. Each is identified and signs the journal.',
    another: 'Add a second witness',
  },
};

export function PeopleSection({ role }: { role: Role }) {
  const ids = useDraft((draft) => peopleIn(draft, role).map(({ id }) => id));
  const wanted = useDraft((draft) => role === 'signer' || vouchedFor(draft).length > 0);
  const first = ids.length === 0;
  if (!wanted && first) return null;

  const invitation = WORDS[role][first ? 'first' : 'another'];
  return (
    <Section title={WORDS[role].title}>
      {ids.map((id) => (
        <DraftPersonCard key={id} id={id} role={role} />
      ))}
      <ProblemBanner spot={{ ownerId: ENTRY, key: role }} />
      {wanted && ids.length < MOST_PEOPLE[role] && (
        <>
          {!!invitation && (
            <Text variant="supporting" ink="secondary" style={styles.invitation}>
              {invitation}
            </Text>
          )}
          <AddPerson role={role} first={first} />
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ invitation: { paddingHorizontal: SPACE.xs } });
