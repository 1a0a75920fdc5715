import { useState } from 'react';

import { addLateCheck } from '@/core/capture/scanned-id';
import { formatName, today } from '@/core/model/display';
import type { DraftPerson } from '@/core/model/draft';
import { ROLES } from '@/core/model/vocabulary';
import { withScan, type ScanDetails } from '@/core/rules/draft/identity';
import { findPerson, nameOf } from '@/core/rules/draft/parts';
import { newPerson } from '@/core/rules/draft/person-edits';
import { addScanned, matchOf, type Match } from '@/core/rules/draft/scanning';
import { useChoose } from '@/design';
import { useServices } from '@/providers/services';

import { ScanId } from '../../scan/ScanId';
import type { PendingCheck } from '../../scan/useIdCheck';
import { useEditing } from '../editing';
import type { EditorView } from '../view';
import { fieldsLacking, LackingSheet, type Lacking } from './LackingSheet';
import { useAddPerson } from './useAddPerson';

const called = (person: DraftPerson) => formatName(nameOf(person)) || 'the one you were entering';

/** Scans an ID into the draft. Where it could belong to someone already there, the notary says whose it is. */
export function ScanPerson({ role, personId, passport }: Required<EditorView>['scan']) {
  const { cryptography, clock } = useServices();
  const { view, template, commission, current, edit, openSheet, closeSheet } = useEditing();
  const { enter } = useAddPerson();
  const choose = useChoose();
  const [lacking, setLacking] = useState<Lacking>();
  const close = () => view.setState({ scan: undefined });

  async function askWhose(
    onId: DraftPerson,
    newcomer: DraftPerson,
    { among, mayBeNew }: Required<Match>['asks'],
  ) {
    const id = await choose({
      title: mayBeNew ? 'Is this the same person?' : 'Already in this entry',
      message: `The ID is that of ${called(onId)}.${mayBeNew ? '' : ' Nobody can be in an entry twice, or be their own witness.'}`,
      options: [
        ...among.map((person) => ({
          value: person.id,
          label: `${mayBeNew ? 'Same person as' : 'Update'} ${called(person)}`,
          detail: `${ROLES[person.role]}. The ID’s name and details replace theirs.`,
        })),
        ...(mayBeNew
          ? [{ value: newcomer.id, label: 'Someone else', detail: 'Adds them to the entry' }]
          : []),
      ],
    });
    return [...among, newcomer].find((person) => person.id === id);
  }

  async function accept(details: ScanDetails, check?: PendingCheck) {
    const blank = newPerson(cryptography.randomId(), role);
    const onId = withScan(blank, details, today(clock));
    const { holder = blank, asks } = matchOf(
      current(),
      onId,
      personId ? findPerson(current(), personId) : undefined,
    );
    const owner = asks ? await askWhose(onId, holder, asks) : holder;
    // With no answer the confirmation stays, so that the scan is not lost.
    if (!owner) return;
    const added = (await edit(addScanned(owner, details, today(clock)))) && findPerson(current(), owner.id);
    const fields = added && details.source !== 'scan' ? fieldsLacking(current(), added, template) : [];
    if (owner.id !== personId || fields.length > 0) closeSheet();
    if (fields.length > 0) return setLacking({ id: owner.id, fields });
    close();

    const late = !details.idCheck && (await check);
    if (added && late) await edit(addLateCheck(added, late));
  }

  function enterInstead(cameraDenied: boolean) {
    close();
    if (personId) openSheet({ name: 'person', id: personId, cameraDenied });
    else void enter(role, cameraDenied);
  }

  if (lacking) return <LackingSheet {...lacking} onClose={close} />;
  return (
    <ScanId
      passport={passport}
      template={template}
      state={commission.state}
      onAccept={accept}
      onManual={enterInstead}
      onCancel={close}
    />
  );
}
