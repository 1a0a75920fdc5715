import { toHex } from '../bytes';
import type { AccountPorts } from './ports';
import { readSavedAccount, type SignedInAccount } from './saved-account';
import { openSession, type Session } from './session';
import { wipePhone } from './sign-out';
import { NotEncryptedError, WrongDatabaseKeyError } from '../ports/sqlite';

export type LaunchFault = 'keys-unreadable' | 'not-encrypted' | 'journal-unreadable';

class KeysUnreadableError extends Error {}

export function launchFaultOf(error: unknown): LaunchFault {
  if (error instanceof KeysUnreadableError) return 'keys-unreadable';
  return error instanceof NotEncryptedError ? 'not-encrypted' : 'journal-unreadable';
}

async function setDatabaseAside(ports: AccountPorts, account?: SignedInAccount) {
  const suffix = `${ports.clock.now().getTime()}-${toHex(ports.cryptography.randomBytes(4))}`;
  // A damaged file is refused like a wrong key, and could only ever be repaired with the key it had.
  if (account) await ports.secrets.write(`set-aside-${suffix}`, toHex(account.databaseKey));
  await ports.sqlite.setAside(suffix);
}

/** Opens what the last run left, without the network. With no session, it leaves no database in the way. */
export async function launch(ports: AccountPorts): Promise<{ session?: Session; setAside?: boolean }> {
  const saved = await readSavedAccount(ports.secrets).catch(() => {
    throw new KeysUnreadableError();
  });
  if (saved?.stage === 'signing-out') await wipePhone(ports, saved.email);

  const account = saved?.stage === 'signed-in' ? saved : undefined;
  const hasDatabase = await ports.sqlite.exists();
  if (account && hasDatabase) {
    try {
      return { session: await openSession(ports, account) };
    } catch (error) {
      if (!(error instanceof WrongDatabaseKeyError)) throw error;
    }
  }

  if (hasDatabase) await setDatabaseAside(ports, account);
  // An iPhone keeps secrets when the app is deleted. Whoever installs it next must sign in.
  if (account) await wipePhone(ports, account.email);
  return { setAside: hasDatabase };
}
