import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { Secrets } from '../../core/ports/secrets';

// Keys never follow a backup to another phone. They outlast the removal of the passcode, and a write
// under way when the screen locks still succeeds.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  read: (name) => getItemAsync(name, OPTIONS),
  write: (name, value) => setItemAsync(name, value, OPTIONS),
  async remove(name) {
    await deleteItemAsync(name, OPTIONS);
    // On iOS the library does not look at the keychain's answer.
    if ((await getItemAsync(name, OPTIONS)) !== null) throw new Error(`The keychain kept ${name}.`);
  },
};
