import { formatName, today } from '@/core/model/display';
import type { DraftPerson } from '@/core/model/draft';
import { ROLES, type Role } from '@/core/model/vocabulary';
import { withScan, type ScanDetails } from '@/core/rules/draft/identity';
import { findPerson, nameOf } from '@/core/rules/draft/parts';
import { newPerson } from '@/core/rules/draft/person-edits';
import { addScanned, matchOf, type Match } from '@/core/rules/draft/scanning';
import { useChoose } from '@/design';
import { useServices } from '@/providers/services';

import { ScanId } from '../../scan/ScanId';
import { useEditing } from '../editing';
import { useAddPerson } from './useAddPerson';

const called = (person: DraftPerson) => formatName(nameOf(person)) || 'the one you were entering';

/** Scans an ID into the draft. Where it could belong to someone already there, the notary says whose it is. */
export function ScanPerson({ role, personId }: { role: Role; personId?: string }) {
  const { cryptography, clock } = useServices();
  const { view, template, current, edit, openSheet, closeSheet } = useEditing();
  const { enter } = useAddPerson();
  const choose = useChoose();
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

  async function accept(details: ScanDetails) {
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
    close();
    if (owner.id !== personId) closeSheet();
    await edit(addScanned(owner, details, today(clock)));
  }

  function enterInstead(cameraDenied: boolean) {
    close();
    if (personId) openSheet({ name: 'person', id: personId, cameraDenied });
    else void enter(role, cameraDenied);
  }

  return <ScanId template={template} onAccept={accept} onManual={enterInstead} onCancel={close} />;
}
