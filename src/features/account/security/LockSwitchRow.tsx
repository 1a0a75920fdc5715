import { useSubmission } from '@/components/fields/useSubmission';
import { LOCK_AFTER_MINUTES } from '@/core/account/absence';
import { SwitchRow } from '@/design';
import { useJournal } from '@/providers/journal';
import { useShowFailure } from '@/providers/useShowFailure';

import { BIOMETRIC_LOCK, useIsLockOn } from '../lock/lock-setting';
import { useNotaryUnlock } from '../lock/useNotaryUnlock';

export function LockSwitchRow() {
  const { device } = useJournal();
  const isOn = useIsLockOn();
  const unlock = useNotaryUnlock();
  const showFailure = useShowFailure();
  const toggle = useSubmission(async () => {
    if (isOn && !(await unlock('Turn off the lock'))) return;
    await device.write(BIOMETRIC_LOCK, !isOn).catch(showFailure);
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
