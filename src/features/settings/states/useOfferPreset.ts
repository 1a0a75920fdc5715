import { rulesOf, templateFor } from '@/core/rules/states';
import { conflictInWords } from '@/core/rules/states/field-rules';
import { useConfirm, useToast } from '@/design';
import { useJournal } from '@/providers/journal';

import { useSaveTemplate } from '../template/useSaveTemplate';

const EFFECT =
  'The preset resets the built-in fields and their order. Your own fields stay, and submitted entries don’t change.';

/** Asks whether to put the template on a state's preset, and does so. Never rejects: a failure is shown. */
export function useOfferPreset(): (code: string) => Promise<void> {
  const journal = useJournal();
  const confirm = useConfirm();
  const toast = useToast();
  const saveTemplate = useSaveTemplate();

  return async (code) => {
    const { name: state = code, citation } = rulesOf(code) ?? {};
    const conflict = conflictInWords(code, journal.settings.getState().template ?? []);
    const accepted = await confirm({
      title: `Use the ${state} preset?`,
      message: conflict ? `${conflict} See ${citation}.\n\n${EFFECT}` : EFFECT,
      confirmLabel: 'Use the preset',
      cancelLabel: 'Keep my template',
    });
    if (accepted && (await saveTemplate((template) => templateFor(code, template)))) {
      toast(`Template set for ${state}`);
    }
  };
}
