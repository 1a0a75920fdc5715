import { removeAllDocuments } from '@/core/rules/draft/document-edits';
import { nextToSign } from '@/core/rules/draft/parts';
import { HeaderMenu } from '@/design';

import { useDraft, useEditing } from './editing';
import { useHandOver } from './finish/useHandOver';
import { useAddPerson } from './people/useAddPerson';

export function EditorMenu() {
  const { commission, ask, edit, openSheet } = useEditing();
  const { addSomeoneElse } = useAddPerson();
  const handTo = useHandOver();
  const documents = useDraft((draft) => draft.documents.length);
  const nextId = useDraft((draft) => nextToSign(draft, commission.state)?.id);
  const nobody = useDraft(({ people }) => people.length === 0);

  async function removeAll() {
    const question = {
      title: `Remove all ${documents} documents?`,
      message: 'The signers and everything else stay in this draft.',
      confirmLabel: 'Remove them',
      risky: true,
    };
    if (await ask(question)) await edit(removeAllDocuments);
  }

  return (
    <HeaderMenu
      items={[
        (nobody || !!nextId) && {
          label: 'Hand to signer',
          icon: 'create-outline',
          onPress: () => handTo(nextId),
        },
        {
          label: 'Add someone else',
          detail: 'A witness, an interpreter or someone who signs for a signer',
          icon: 'people-outline',
          onPress: addSomeoneElse,
        },
        {
          label: 'Bill a client',
          detail: 'For a job that is paid later',
          icon: 'briefcase-outline',
          onPress: () => openSheet({ name: 'job' }),
        },
        documents > 1 && { label: 'Remove all documents', icon: 'trash-outline', onPress: removeAll },
        { label: 'Record as declined', icon: 'ban-outline', onPress: () => openSheet({ name: 'decline' }) },
      ]}
    />
  );
}
