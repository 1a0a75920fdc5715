import type { Draft, DraftDocument } from '@/core/model/draft';
import { removeDocument, restoreDocument } from '@/core/rules/draft/document-edits';
import { findDocument } from '@/core/rules/draft/parts';
import { useToast } from '@/design';

import { useDraft, useEditing } from '../editing';

/** Undefined for the moment between a document's removal and its row's. */
export function useDocument<Part>(
  id: string,
  select: (document: DraftDocument, draft: Draft) => Part,
): Part | undefined {
  return useDraft((draft) => {
    const document = findDocument(draft, id);
    return document && select(document, draft);
  });
}

export function useRemoveDocument(id: string): () => Promise<void> {
  const { current, edit, closeSheet } = useEditing();
  const toast = useToast();
  return async () => {
    const undo = restoreDocument(current(), id);
    if (!(await edit(removeDocument(id)))) return;
    closeSheet();
    toast('Document removed', { action: { label: 'Undo', onPress: () => edit(undo) } });
  };
}
