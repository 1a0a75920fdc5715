import type { Draft } from '@/core/model/draft';
import { discardDraft } from '@/core/rules/draft/discard';
import { nameOf } from '@/core/rules/draft/parts';
import { formatNames } from '@/core/rules/listing';
import { useConfirm, useToast } from '@/design';
import { useJournal } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

export function useDeleteDraft(): (draft: Draft) => Promise<void> {
  const journal = useJournal();
  const confirm = useConfirm();
  const toast = useToast();
  const showFailure = useShowFailure();

  async function deleteWithUndo({ id, people }: Draft) {
    const signed = people.filter(({ signing }) => signing).map(nameOf);
    const question = {
      title: 'Delete a signed draft?',
      message: `${formatNames(signed)} already signed, and the entry is not in your journal until you submit it.`,
      confirmLabel: 'Delete draft',
      cancelLabel: 'Keep it',
      risky: true,
    };
    if (signed.length > 0 && !(await confirm(question))) return;

    const restore = await discardDraft(journal, id);
    toast('Draft deleted', { action: { label: 'Undo', onPress: () => void restore().catch(showFailure) } });
  }

  return (draft) => deleteWithUndo(draft).catch(showFailure);
}
