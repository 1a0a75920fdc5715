import { ROLES, type Role } from '@/core/model/vocabulary';
import { hasIdDetails } from '@/core/rules/draft/identity';
import { isBlankPerson, peopleIn } from '@/core/rules/draft/parts';
import { addPerson, newPerson } from '@/core/rules/draft/person-edits';
import { useChoose } from '@/design';
import { useServices } from '@/providers/services';

import { useEditing } from '../editing';

/** A witness who identifies a signer is asked for once that signer's sheet says so. */
const OTHER_ROLES: Partial<Record<Role, string>> = {
  document_witness: 'Saw the document signed, as for a will',
  mark_witness: 'Saw a signer make their mark',
  interpreter: 'Translated between you and a signer',
  proxy: 'Writes the name of a signer who cannot',
  requester: 'Asked you to verify a fact',
};

export function useAddPerson() {
  const { cryptography } = useServices();
  const { view, current, edit, openSheet } = useEditing();
  const choose = useChoose();

  /** A form that was left empty is opened again. With no camera, so is that of someone whose ID is awaited. */
  async function enter(role: Role, cameraDenied = false) {
    const waiting = peopleIn(current(), role).find(
      (person) =>
        isBlankPerson(person) || (cameraDenied && person.idMethod === 'id' && !hasIdDetails(person)),
    );
    const person = waiting ?? newPerson(cryptography.randomId(), role);
    if (waiting || (await edit(addPerson(person))))
      openSheet({ name: 'person', id: person.id, cameraDenied });
  }

  async function addSomeoneElse() {
    const options = Object.entries(OTHER_ROLES).map(([role, detail]) => ({
      value: role as Role,
      label: ROLES[role as Role],
      detail,
    }));
    const message = 'For a credible or subscribing witness, open the signer and change Identified by.';
    const role = await choose({ title: 'Who else is there?', message, options });
    if (role) await enter(role);
  }

  return {
    enter,
    addSomeoneElse,
    scan: (role: Role, personId?: string) => view.setState({ scan: { role, personId } }),
  };
}
