import { useState } from 'react';

import { today } from '@/core/model/display';
import type { DraftPerson, Role } from '@/core/model/draft';
import { addPerson, addScanned, newPerson } from '@/core/rules/draft/person-edits';
import { asReturning } from '@/core/rules/draft/returning';
import { Row } from '@/design';
import { useServices } from '@/providers/services';

import { ScanId } from '../../scan/ScanId';
import { useEditing } from '../editing';
import { ActionTile } from './ActionTile';
import { ReturningSheet } from './ReturningSheet';

const WORDS = {
  signer: { scan: 'Scan ID', byHand: 'Enter manually' },
  witness: { scan: 'Scan witness’s ID', byHand: 'Enter witness manually' },
};

export function AddPerson({ role, first }: { role: Role; first: boolean }) {
  const { cryptography, clock } = useServices();
  const { view, template, edit, reveal } = useEditing();
  const [adding, setAdding] = useState<'scan' | 'returning'>();
  const blank = () => newPerson(cryptography.randomId(), role);
  const close = () => setAdding(undefined);

  function addAndOpen(person: DraftPerson, cameraDenied = false) {
    close();
    void edit(addPerson(person));
    view.setState({ cameraDeniedFor: cameraDenied ? person.id : undefined });
    reveal({ ownerId: person.id, key: 'card' });
  }

  return (
    <>
      <Row wrap role="group" aria-label={`Add ${role}`} align="stretch">
        <ActionTile label={WORDS[role].scan} icon="scan" leads={first} onPress={() => setAdding('scan')} />
        <ActionTile
          label={WORDS[role].byHand}
          icon="person-add-outline"
          onPress={() => addAndOpen(blank())}
        />
        {role === 'signer' && (
          <ActionTile label="Returning signer" icon="time-outline" onPress={() => setAdding('returning')} />
        )}
      </Row>
      {adding === 'scan' && (
        <ScanId
          template={template}
          onAccept={(details) => {
            close();
            void edit(addScanned(blank(), details, today(clock)));
          }}
          onManual={(cameraDenied) => addAndOpen(blank(), cameraDenied)}
          onCancel={close}
        />
      )}
      {adding === 'returning' && (
        <ReturningSheet
          onPick={(signer) => addAndOpen(asReturning(blank(), signer, template))}
          onClose={close}
        />
      )}
    </>
  );
}
