import { explain } from '@/core/errors';
import { SwitchRow, useToast } from '@/design';
import { useSubmission } from '@/features/fields/useSubmission';
import { LOCK_AFTER_MINUTES } from '@/features/lock/absence';
import { BIOMETRIC_LOCK, useIsLockOn } from '@/features/lock/lock-setting';
import { useNotaryUnlock } from '@/features/lock/useNotaryUnlock';
import { useJournal } from '@/providers/journal';

export function LockSwitchRow() {
  const { device } = useJournal();
  const isOn = useIsLockOn();
  const unlock = useNotaryUnlock();
  const toast = useToast();
  const toggle = useSubmission(async () => {
    if (isOn && !(await unlock('Turn off the lock'))) return;
    await device.write(BIOMETRIC_LOCK, !isOn).catch((error) => toast(explain(error), { failed: true }));
  });
  return (
    <SwitchRow
      icon="finger-print"
      label="Biometric lock"
      detail={`Face, fingerprint or passcode at launch and after ${LOCK_AFTER_MINUTES} minutes away`}
      value={isOn}
      onChange={toggle.submit}
    />
  );
}
