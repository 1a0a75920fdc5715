import { explain } from '@/core/errors';
import { rulesOf, templateFor } from '@/core/states';
import { rulesBrokenBy } from '@/core/states/field-rules';
import { listInWords } from '@/core/states/wording';
import { useConfirm, useToast } from '@/design';
import { useJournal } from '@/providers/journal';

/** Asks whether to put the template on a state's preset, and does so. Never rejects: a failure is shown. */
export function useOfferPreset(): (code: string) => Promise<void> {
  const journal = useJournal();
  const confirm = useConfirm();
  const toast = useToast();
  const current = () => journal.settings.getState().template ?? [];

  return async (code) => {
    const state = rulesOf(code)?.name ?? code;
    const atOdds = current().flatMap((field) => (rulesBrokenBy(code, field).length > 0 ? [field.label] : []));
    const finding =
      atOdds.length > 0 ? `Your template goes against its rules on ${listInWords(atOdds)}.\n\n` : '';
    const accepted = await confirm({
      title: `Use the ${state} preset?`,
      message: `${finding}The preset resets the built-in fields and their order. Your own fields stay, and submitted entries don’t change.`,
      confirmLabel: 'Use the preset',
      cancelLabel: 'Keep my template',
    });
    if (!accepted) return;
    await journal.saveSetting('template', templateFor(code, current())).then(
      () => toast(`Template set for ${state}`),
      (error) => toast(explain(error), { failed: true }),
    );
  };
}
