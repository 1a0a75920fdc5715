import { memo } from 'react';

import type { Draft, DraftDocument } from '@/core/model/draft';
import { removeDocument, restoreDocument } from '@/core/rules/draft/document-edits';
import { actNameOf, nameOf, peopleIn, signersOf, titleOf } from '@/core/rules/draft/parts';
import { Text, useToast } from '@/design';

import { useEditing } from '../editing';
import { Expandable } from '../Expandable';
import { DocumentForm } from './DocumentForm';
import { useDocument } from './useDocument';

export const DocumentRow = memo(function DocumentRow({ id }: { id: string }) {
  const { current, edit } = useEditing();
  const toast = useToast();
  async function remove() {
    const undo = restoreDocument(current(), id);
    await edit(removeDocument(id));
    toast('Document removed', { action: { label: 'Undo', onPress: () => edit(undo) } });
  }
  return (
    <Expandable id={id} kind="document" onRemove={remove} summary={<Summary id={id} />}>
      <DocumentForm id={id} />
    </Expandable>
  );
});

function whoSigns(document: DraftDocument, draft: Draft): string | undefined {
  const everyone = peopleIn(draft, 'signer').length;
  const signers = signersOf(draft, document);
  if (signers.length === everyone) return everyone > 1 ? 'All signers' : undefined;
  return signers.length === 0 ? 'No signer' : signers.map(nameOf).join(', ');
}

function Summary({ id }: { id: string }) {
  const title = useDocument(id, titleOf);
  const details = useDocument(id, (document, draft) =>
    [actNameOf(draft, document), whoSigns(document, draft)].filter(Boolean).join(' · '),
  );
  return (
    <>
      <Text numberOfLines={2}>{title || 'Untitled document'}</Text>
      <Text variant="supporting" ink="secondary" numberOfLines={2}>
        {details}
      </Text>
    </>
  );
}
