import { forgetHeldKey } from './held-key';
import type { AccountPorts } from './ports';
import { forgetAccount, saveAccount } from './saved-account';
import type { Session } from './session';
import { formatCount } from '../model/display';

/** Sends what is waiting, and notices a server that has lost something. It never waits out a restore. */
export async function checkBackup({ journal: { sync }, syncKeys }: Session): Promise<void> {
  if (!sync.status.getState().restoring) await Promise.all([sync.now(), syncKeys()]);
}

/** Why wiping this phone could lose something, as far as it knows now. */
export function signOutObstacle({ journal, status }: Session): string | undefined {
  const { online, error, unsyncedEntries, unsyncedChanges } = journal.sync.status.getState();
  const { ended, passwordRolledBack, recoveryKey } = status.getState();
  const isBeforeSetup = !journal.settings.getState().profile;
  if (isBeforeSetup && unsyncedEntries === 0) return undefined;

  // A server that has forgotten the account ends its sessions too, and then this is the only copy.
  if (ended || passwordRolledBack)
    return 'Enter your password first, so that Sealbook can check that your journal is backed up.';

  const remedy = (online && error) || 'Connect to the internet and let Sealbook sync first.';
  if (unsyncedEntries > 0)
    return `${formatCount(unsyncedEntries, 'entry is', 'entries are')} only on this phone. ${remedy}`;
  if (unsyncedChanges > 0 || recoveryKey === 'unsent')
    return `Your latest changes are only on this phone. ${remedy}`;
  return online && error ? `This phone couldn’t check your backup. ${error}` : undefined;
}

/** The first write destroys the keys and leaves a mark, from which the next launch finishes a wipe that was cut off. */
export async function wipePhone({ secrets, sqlite }: AccountPorts, email: string): Promise<void> {
  await saveAccount(secrets, { stage: 'signing-out', email });
  await forgetHeldKey(secrets, email);
  if (await sqlite.exists()) await sqlite.erase();
  await forgetAccount(secrets);
}
