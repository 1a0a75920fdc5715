import { formatCount } from '@/core/model/display';
import type { Template } from '@/core/model/template';
import { applyTemplate } from '@/core/rules/draft/apply-template';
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

  async function draftsMayFollow(template: Template) {
    const drafts = await journal.drafts.list();
    const affected = drafts.filter((draft) => applyTemplate(draft, template) !== draft).length;
    return (
      affected === 0 ||
      confirm({
        title: `Erase details from ${formatCount(affected, 'draft')}?`,
        message: 'What you stop recording is also erased from your drafts, and can’t be brought back.',
        confirmLabel: 'Erase and continue',
        risky: true,
      })
    );
  }

  return async (edit) => {
    try {
      const agreed = await draftsMayFollow(edit(journal.settings.getState().template ?? []));
      return agreed && (await changeTemplate((current = []) => edit(current)));
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
