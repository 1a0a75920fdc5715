import { useCallback } from 'react';
import * as z from 'zod';

import type { DeviceValue } from '@/core/model/journal';
import { Text, useSheetAnswer } from '@/design';
import { useSession, useSessionStatus } from '@/providers/account';
import { usePhone } from '@/providers/services';

import { PasswordPrompt } from '../auth/PasswordPrompt';
import { RecoveryKeyForm } from '../auth/RecoveryKeyForm';
import { ResetOnThisPhone } from '../auth/ResetOnThisPhone';

/** Whoever holds a phone without a passcode can give it one, so the notary must vouch for the first. */
const HAD_NO_PASSCODE: DeviceValue<boolean> = { name: 'had-no-passcode', schema: z.boolean() };

const WHY_PASSWORD = {
  no_passcode: 'This phone has no passcode, so the notary’s Sealbook password unlocks it.',
  unlocked:
    'This phone’s passcode is new. Enter the notary’s Sealbook password once, and the passcode will do from then on.',
};

/** Resolves to true only when the notary has shown who they are. Any fault answers no. */
export function useNotaryUnlock(): (reason: string) => Promise<boolean> {
  const { unlocker } = usePhone();
  const { checkPassword, journal } = useSession();
  const ask = useSheetAnswer();
  return useCallback(
    async (reason) => {
      const outcome = await unlocker.unlock(reason).catch(() => 'refused' as const);
      if (outcome === 'refused') return false;
      if (outcome === 'unlocked' && !journal.device.read(HAD_NO_PASSCODE)) return true;

      // A full disk must not keep the notary out.
      const remember = (had: boolean) => journal.device.write(HAD_NO_PASSCODE, had).catch(() => undefined);
      await remember(true);
      const accepted = await ask((close) => (
        <PasswordPrompt
          message={WHY_PASSWORD[outcome]}
          check={checkPassword}
          Alternative={WithoutPassword}
          onClose={close}
        />
      ));
      if (accepted && outcome === 'unlocked') await remember(false);
      return accepted;
    },
    [unlocker, checkPassword, journal, ask],
  );
}

function WithoutPassword({ onDone }: { onDone(): void }) {
  const { checkRecoveryKey } = useSession();
  const isInSetup = useSessionStatus().recoveryKey === 'none';
  if (isInSetup) return <ResetOnThisPhone onDone={onDone} />;
  return (
    <>
      <Text ink="secondary">Unlock with your recovery key, then choose a new password in Settings.</Text>
      <RecoveryKeyForm submitLabel="Continue" onSubmit={(typed) => checkRecoveryKey(typed).then(onDone)} />
    </>
  );
}
