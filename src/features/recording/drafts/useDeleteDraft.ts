import { discardDraft } from '@/core/rules/draft/discard';
import { useToast } from '@/design';
import { useJournal } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

export function useDeleteDraft(): (id: string) => void {
  const journal = useJournal();
  const toast = useToast();
  const showFailure = useShowFailure();

  async function deleteWithUndo(id: string) {
    const restore = await discardDraft(journal, id);
    toast('Draft deleted', { action: { label: 'Undo', onPress: () => void restore().catch(showFailure) } });
  }

  return (id) => void deleteWithUndo(id).catch(showFailure);
}
