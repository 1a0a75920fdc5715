import { authenticateAsync } from 'expo-local-authentication';

import type { Unlocker } from '../../core/ports/unlock';

/** What Android and iOS answer when the phone has no screen lock at all. */
const NO_PASSCODE = ['not_enrolled', 'passcode_not_set'];

export const unlocker: Unlocker = {
  async unlock(reason) {
    try {
      const result = await authenticateAsync({ promptMessage: reason });
      if (result.success) return 'unlocked';
      return NO_PASSCODE.includes(result.error) ? 'no_passcode' : 'refused';
    } catch {
      return 'refused';
    }
  },
};
