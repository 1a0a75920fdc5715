import { useState } from 'react';

import type { Draft, DraftPerson, Role } from '@/core/draft/draft';
import { peopleIn, vouchedFor } from '@/core/draft/parts';
import { addPerson, addScanned, MOST_PEOPLE, newPerson } from '@/core/draft/person-edits';
import { ENTRY } from '@/core/draft/problems';
import { asReturning } from '@/core/draft/returning';
import { today } from '@/core/entry/format';
import { Button, Row, Section, Text } from '@/design';
import { CameraDeniedBanner } from '@/features/scan/CameraDeniedBanner';
import { ScanId } from '@/features/scan/ScanId';
import { useServices } from '@/providers/services';

import { useDraft, useEditing } from '../editing';
import { ProblemBanner } from '../Field';
import { PersonCard } from './PersonCard';
import { ReturningSheet } from './ReturningSheet';

const WORDS = {
  signer: { title: 'Signers', scan: 'Scan ID', byHand: 'Enter manually' },
  witness: { title: 'Witnesses', scan: 'Scan witness’s ID', byHand: 'Enter witness manually' },
};

const callsForWitnesses = (draft: Draft) =>
  vouchedFor(draft).length > 0 || draft.people.some(({ signing }) => signing?.signedByMark);

export function PeopleSection({ role }: { role: Role }) {
  const { cryptography, clock } = useServices();
  const { template, edit, reveal } = useEditing();
  const ids = useDraft((draft) => peopleIn(draft, role).map(({ id }) => id));
  const wanted = useDraft((draft) => role === 'signer' || callsForWitnesses(draft));
  const [adding, setAdding] = useState<'scan' | 'returning'>();
  const [cameraDenied, setCameraDenied] = useState(false);
  if (!wanted && ids.length === 0) return null;

  const words = WORDS[role];
  const blank = () => newPerson(cryptography.randomId(), role);
  const close = () => setAdding(undefined);

  function addAndOpen(person: DraftPerson) {
    close();
    void edit(addPerson(person));
    reveal({ ownerId: person.id, key: 'card' });
  }

  return (
    <Section title={words.title}>
      {cameraDenied && <CameraDeniedBanner />}
      {ids.map((id) => (
        <PersonCard key={id} id={id} role={role} />
      ))}
      {role === 'witness' && ids.length === 0 && (
        <Text variant="supporting" ink="secondary">
          Add one or two witnesses. Each is identified and signs the journal.
        </Text>
      )}
      <ProblemBanner spot={{ ownerId: ENTRY, key: role }} />
      {ids.length < MOST_PEOPLE[role] && (
        <>
          <Button label={words.scan} icon="scan" variant="outlined" onPress={() => setAdding('scan')} />
          <Row wrap gap="none" justify="space-evenly">
            <Button label={words.byHand} variant="text" onPress={() => addAndOpen(blank())} />
            {role === 'signer' && (
              <Button label="Returning signer" variant="text" onPress={() => setAdding('returning')} />
            )}
          </Row>
        </>
      )}
      {adding === 'scan' && (
        <ScanId
          template={template}
          onAccept={(details) => {
            close();
            setCameraDenied(false);
            void edit(addScanned(blank(), details, today(clock)));
          }}
          onManual={(denied) => {
            setCameraDenied(denied);
            addAndOpen(blank());
          }}
          onCancel={close}
        />
      )}
      {adding === 'returning' && (
        <ReturningSheet
          onPick={(signer) => addAndOpen(asReturning(blank(), signer, template))}
          onClose={close}
        />
      )}
    </Section>
  );
}
