import { useRef } from 'react';

import { discardDraft } from '@/core/rules/draft/discard';
import { useToast } from '@/design';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useShowFailure } from '@/providers/useShowFailure';

const DOUBLE_TAP_MS = 500;

export function useDeleteDraft(): (id: string) => void {
  const journal = useJournal();
  const { clock } = useServices();
  const toast = useToast();
  const showFailure = useShowFailure();
  const justDeleted = useRef(false);

  async function deleteWithUndo(id: string) {
    const restore = await discardDraft(journal, id);
    toast('Draft deleted', { action: { label: 'Undo', onPress: () => void restore().catch(showFailure) } });
  }

  return (id) => {
    // The next draft moves under the thumb, and deleting it too would take the first one's Undo away.
    if (justDeleted.current) return;
    justDeleted.current = true;
    clock.after(DOUBLE_TAP_MS, () => (justDeleted.current = false));
    deleteWithUndo(id).catch(showFailure);
  };
}
