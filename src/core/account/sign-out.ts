import { forgetHeldKey } from './held-key';
import { leaveSession } from './leftover-session';
import type { AccountPorts } from './ports';
import { forgetReset } from './reset-request';
import { forgetAccount, readSavedAccount, saveAccount } from './saved-account';
import type { Session } from './session';
import { formatCount } from '../model/display';
import type { Sync } from '../model/journal';

const CONNECT = 'Connect to the internet and let Sealbook sync first.';

/** Before Setup, or before a restore has begun. A damaged file can cost a phone its profile too. */
function holdsNothing({ journal, status }: Session): boolean {
  const { unsyncedEntries, unsyncedChanges, restoring } = journal.sync.status.getState();
  const isNew = status.getState().recoveryKey === 'none' || restoring?.done === 0;
  return isNew && !journal.settings.getState().profile && unsyncedEntries + unsyncedChanges === 0;
}

/** Why wiping this phone could lose something, as far as it knows without asking the server. */
export function signOutObstacle(session: Session): string | undefined {
  const { online, error, unsyncedEntries, unsyncedChanges } = session.journal.sync.status.getState();
  const { ended, passwordRolledBack, recoveryKey, deleted } = session.status.getState();
  if (deleted || holdsNothing(session)) return undefined;

  // A server that has forgotten the account ends its sessions too, and then this is the only copy.
  if (ended || passwordRolledBack)
    return 'Enter your password first, so that Sealbook can check that your journal is backed up.';

  const remedy = (online && error) || CONNECT;
  if (unsyncedEntries > 0)
    return `${formatCount(unsyncedEntries, 'entry is', 'entries are')} only on this phone. ${remedy}`;
  if (unsyncedChanges > 0 || recoveryKey === 'unsent')
    return `Your latest changes are only on this phone. ${remedy}`;
  return !online || error ? unchecked(remedy) : undefined;
}

const unchecked = (remedy: string) => `This phone couldn’t check your backup. ${remedy}`;

/** A whole round, or one more page of a restore: either shows that the server has all that this phone has. */
function hearFromServer({ status, now }: Sync): Promise<void> {
  let stopWatching = () => {};
  return new Promise<void>((heard) => {
    stopWatching = status.subscribe(({ restoring }, { restoring: before }) => {
      if (restoring && before && restoring.done > before.done) heard();
    });
    void now().then(heard);
  }).finally(() => stopWatching());
}

/** Sends what is waiting, and what the server has lost. Resolves to why the phone must not be wiped, if so. */
export async function checkBackup(session: Session): Promise<string | undefined> {
  if (holdsNothing(session)) return undefined;
  const areKeysSafe = await session.syncKeys();
  if (session.status.getState().deleted) return undefined;
  await hearFromServer(session.journal.sync);
  return signOutObstacle(session) ?? (areKeysSafe ? undefined : unchecked(CONNECT));
}

export async function wipePhone({ secrets, sqlite }: AccountPorts, email: string): Promise<void> {
  const saved = await readSavedAccount(secrets);
  if (saved?.stage === 'signed-in') await leaveSession(secrets, saved.token);
  // This destroys the keys and leaves a mark, from which the next launch finishes a wipe that was cut off.
  await saveAccount(secrets, { stage: 'signing-out', email });
  await forgetHeldKey(secrets, email);
  await forgetReset({ secrets });
  if (await sqlite.exists()) await sqlite.erase();
  await forgetAccount(secrets);
}
