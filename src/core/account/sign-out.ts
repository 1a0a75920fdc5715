import { formatCount } from '../entry/format';
import type { SyncStatus } from '../journal/journal';
import type { SessionStatus } from './keyring';
import type { AccountPorts } from './ports';
import { forgetAccount, saveAccount } from './saved-account';

/** Why wiping this phone could lose something, as far as it knows now. */
export function signOutObstacle(
  { unsyncedEntries, unsyncedChanges }: SyncStatus,
  { ended, recoveryKey }: SessionStatus,
): string | undefined {
  // A server that has forgotten the account looks the same, and then this is the only copy.
  if (ended) return 'Enter your password first, so that Sealbook can check that your journal is backed up.';
  if (unsyncedEntries > 0) {
    return `${formatCount(unsyncedEntries, 'entry is', 'entries are')} only on this phone. Connect to the internet and let Sealbook sync first.`;
  }
  if (unsyncedChanges > 0 || recoveryKey === 'unsent')
    return 'Your latest changes are only on this phone. Connect to the internet and let Sealbook sync first.';
  return undefined;
}

/** The first write destroys the keys and leaves a mark, from which the next launch finishes a wipe that was cut off. */
export async function wipePhone({ secrets, sqlite }: AccountPorts): Promise<void> {
  await saveAccount(secrets, { stage: 'signing-out' });
  if (await sqlite.exists()) await sqlite.erase();
  await forgetAccount(secrets);
}
