import type { HeldCommission } from '@/core/model/commissions';
import { rulesOf, templateFor } from '@/core/rules/states';
import { conflictInWords } from '@/core/rules/states/field-rules';
import { useConfirm, useToast } from '@/design';

import { useSaveTemplate } from '../template/useSaveTemplate';

const EFFECT =
  'The preset resets the built-in fields and their order. Your own fields stay, and submitted entries don’t change.';

/** Asks whether to put a template on its state's preset, and does so. Never rejects: a failure is shown. */
export function useOfferPreset({ state: code, template }: HeldCommission): () => Promise<void> {
  const confirm = useConfirm();
  const toast = useToast();
  const saveTemplate = useSaveTemplate(code);

  return async () => {
    const { name: state = code, citation } = rulesOf(code) ?? {};
    const conflict = conflictInWords(code, template);
    const accepted = await confirm({
      title: `Use the ${state} preset?`,
      message: conflict ? `${conflict} See ${citation}.\n\n${EFFECT}` : EFFECT,
      confirmLabel: 'Use the preset',
      cancelLabel: 'Keep my template',
    });
    if (accepted && (await saveTemplate((current) => templateFor(code, current)))) {
      toast(`Template set for ${state}`);
    }
  };
}
