import { useMutation } from '@tanstack/react-query';

import { explain } from '@/core/errors';
import { useToast } from '@/design';
import { useNotaryUnlock } from '@/features/lock/useNotaryUnlock';
import { useJournal } from '@/providers/journal';

import { HAND_OVER } from './hand-over';

/** The only way out of signer mode. */
export function useTakeBack() {
  const { device } = useJournal();
  const unlock = useNotaryUnlock();
  const toast = useToast();
  return useMutation({
    async mutationFn() {
      // The signer may well be the one who reads this prompt.
      if (await unlock('Hand the phone back to the notary')) await device.write(HAND_OVER, undefined);
    },
    onError: (error) => toast(explain(error), { failed: true }),
  });
}
