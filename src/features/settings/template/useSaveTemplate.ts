import { formatCount } from '@/core/model/display';
import type { Template } from '@/core/model/template';
import { openDraft } from '@/core/rules/draft/open-draft';
import { followTemplate } from '@/core/rules/draft/unrecorded';
import { useConfirm } from '@/design';
import { useJournal } from '@/providers/journal';
import { useChangeSetting } from '@/providers/useChangeSetting';
import { useShowFailure } from '@/providers/useShowFailure';

type TemplateEdit = (template: Template) => Template;

/** Drafts lose whatever the template stops recording, so such an edit is confirmed first. True once saved. */
export function useSaveTemplate(): (edit: TemplateEdit) => Promise<boolean> {
  const journal = useJournal();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const changeTemplate = useChangeSetting('template');

  const mayErase = (drafts: number) =>
    confirm({
      title: `Erase details from ${formatCount(drafts, 'draft')}?`,
      message:
        'What you stop recording is also erased from your drafts, on all your devices, and can’t be brought back.',
      confirmLabel: 'Erase and continue',
      risky: true,
    });

  return async (edit) => {
    try {
      const { template = [] } = journal.settings.getState();
      const erase = followTemplate(template, edit(template));
      const affected = (await journal.drafts.list()).filter((draft) => erase(draft) !== draft);
      if (affected.length > 0 && !(await mayErase(affected.length))) return false;
      if (!(await changeTemplate((current = []) => edit(current)))) return false;
      for (const { id } of affected) (await openDraft(journal, id)).change(erase);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
