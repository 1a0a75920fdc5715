import { useMutation } from '@tanstack/react-query';
import { useGlobalSearchParams } from 'expo-router';

import { HAND_OVER } from '@/core/rules/draft/signer-mode';
import { useNotaryUnlock } from '@/features/account/lock/useNotaryUnlock';
import { openEditor } from '@/navigation/open-editor';
import { useJournal } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

/** The only way out of signer mode. It ends in the editor, wherever a link or a restart has led meanwhile. */
export function useTakeBack(draftId: string) {
  const { device } = useJournal();
  const unlock = useNotaryUnlock();
  const showFailure = useShowFailure();
  const editorIsBeneath = useGlobalSearchParams().id === draftId;
  return useMutation({
    async mutationFn() {
      // The signer may well be the one who reads this prompt.
      if (!(await unlock('Hand the phone back to the notary'))) return;
      if (!editorIsBeneath) openEditor(draftId);
      await device.write(HAND_OVER, undefined);
    },
    onError: showFailure,
  });
}
