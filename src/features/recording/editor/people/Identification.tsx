import { useState } from 'react';

import { formatDate, today } from '@/core/model/display';
import type { Role } from '@/core/model/draft';
import { ID_METHODS, type IdMethod } from '@/core/model/vocabulary';
import { changePerson, withScan } from '@/core/rules/draft/person-edits';
import { rulesOf } from '@/core/rules/states';
import { Banner, Button, ChoiceChips } from '@/design';

import { CameraDeniedBanner } from '../../scan/CameraDeniedBanner';
import { ScanId } from '../../scan/ScanId';
import { useEditing } from '../editing';
import { Field } from '../Field';
import { usePerson } from './usePerson';

const METHODS = {
  signer: {
    id: ID_METHODS.id,
    personal_knowledge: ID_METHODS.personal_knowledge,
    credible_witnesses: ID_METHODS.credible_witnesses,
  },
  witness: { id: ID_METHODS.id, personal_knowledge: ID_METHODS.personal_knowledge },
};

/** How a person is identified, with a scan for someone who was entered before their ID was at hand. */
export function Identification({ id, role, idMethod }: { id: string; role: Role; idMethod: IdMethod }) {
  const { view, template, commission, clock, edit } = useEditing();
  const [scan, setScan] = useState<'open' | 'denied'>();
  const copiedFrom = usePerson(id, (person) => person.copiedFrom);
  const state = rulesOf(commission.state);
  return (
    <Field spot={{ ownerId: id, key: 'idMethod' }}>
      {() => (
        <>
          <ChoiceChips<IdMethod>
            label="Identified by"
            options={METHODS[role]}
            value={idMethod}
            onChange={(picked) => edit(changePerson(id, () => ({ idMethod: picked })))}
          />
          {idMethod === 'personal_knowledge' && state?.rejectsPersonalKnowledge && (
            <Banner
              tone="warning"
              message={`${state.name} does not accept personal knowledge as identification.`}
            />
          )}
          {idMethod === 'id' && !!copiedFrom && (
            <Banner
              message={`These details are from ${formatDate(copiedFrom)}. Check them against the ID shown today, or scan it.`}
            />
          )}
          {idMethod === 'id' && (
            <Button
              label="Fill in from a scan"
              icon="scan"
              variant="outlined"
              onPress={() => {
                view.setState({ cameraDeniedFor: undefined });
                setScan('open');
              }}
            />
          )}
          {scan === 'denied' && <CameraDeniedBanner />}
          {scan === 'open' && (
            <ScanId
              template={template}
              onAccept={(details) => {
                setScan(undefined);
                void edit(changePerson(id, (person) => withScan(person, details, today(clock))));
              }}
              onManual={(denied) => setScan(denied ? 'denied' : undefined)}
              onCancel={() => setScan(undefined)}
            />
          )}
        </>
      )}
    </Field>
  );
}
