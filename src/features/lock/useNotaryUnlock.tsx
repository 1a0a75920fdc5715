import { useCallback } from 'react';

import { PasswordPrompt } from '@/features/auth/PasswordPrompt';
import { useSheetAnswer } from '@/features/auth/useSheetAnswer';
import { useSession } from '@/providers/account';
import { usePhone } from '@/providers/services';

const NO_PASSCODE = 'This phone has no passcode, so the notary’s Sealbook password unlocks it.';

/** Resolves to true only when the notary has shown who they are. Any fault answers no. */
export function useNotaryUnlock(): (reason: string) => Promise<boolean> {
  const { unlocker } = usePhone();
  const { checkPassword } = useSession();
  const ask = useSheetAnswer();
  return useCallback(
    async (reason) => {
      const outcome = await unlocker.unlock(reason).catch(() => 'refused');
      if (outcome !== 'no_passcode') return outcome === 'unlocked';
      return ask<boolean>((close) => (
        <PasswordPrompt message={NO_PASSCODE} check={checkPassword} onClose={close} />
      ));
    },
    [unlocker, checkPassword, ask],
  );
}
