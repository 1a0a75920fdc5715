import { useMutation } from '@tanstack/react-query';
import { useGlobalSearchParams } from 'expo-router';

import { useOpenEditor } from '@/features/editor/useOpenEditor';
import { useNotaryUnlock } from '@/features/lock/useNotaryUnlock';
import { useJournal } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

import { HAND_OVER } from './hand-over';

/** The only way out of signer mode. It ends in the editor, wherever a link or a restart has led meanwhile. */
export function useTakeBack(draftId: string) {
  const { device } = useJournal();
  const unlock = useNotaryUnlock();
  const showFailure = useShowFailure();
  const openEditor = useOpenEditor();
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
