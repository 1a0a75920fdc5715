import type { Draft, DraftDocument } from '@/core/model/draft';
import { findDocument } from '@/core/rules/draft/parts';

import { useDraft } from '../editing';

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
