import { saveTemplate } from '@/core/account/commissions';
import { formatCount } from '@/core/model/display';
import type { Template } from '@/core/model/template';
import { commissionOfDraft } from '@/core/rules/draft/commission';
import { openDraft } from '@/core/rules/draft/open-draft';
import { followTemplate } from '@/core/rules/draft/unrecorded';
import { useConfirm, useToast } from '@/design';
import { useJournal } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

type TemplateEdit = (template: Template) => Template;

/** A state's drafts lose whatever its template stops recording, so such an edit is confirmed first. True once saved. */
export function useSaveTemplate(state: string): (edit: TemplateEdit) => Promise<boolean> {
  const journal = useJournal();
  const confirm = useConfirm();
  const toast = useToast();
  const showFailure = useShowFailure();

  const mayErase = (drafts: number) =>
    confirm({
      title: `Erase details from ${formatCount(drafts, 'draft')}?`,
      message:
        'What you stop recording is also erased from your drafts, on all your devices, and can’t be brought back.',
      confirmLabel: 'Erase and continue',
      cancelLabel: 'Keep my template',
      risky: true,
    });

  return async (edit) => {
    try {
      const affected = (await journal.drafts.list()).flatMap((draft) => {
        const commission = commissionOfDraft(journal.settings.getState().held, draft);
        if (commission?.state !== state) return [];
        const erase = followTemplate(commission.template, edit(commission.template));
        return erase(draft) === draft ? [] : { id: draft.id, erase };
      });
      if (affected.length > 0 && !(await mayErase(affected.length))) {
        toast('Your template was not changed', { failed: true });
        return false;
      }
      await saveTemplate(journal, state, edit);
      for (const { id, erase } of affected) (await openDraft(journal, id)).change(erase);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
