import { toHex } from '../bytes';
import { holdKey } from './held-key';
import { logOut } from './login';
import type { AccountPorts } from './ports';
import { forgetAccount, readSavedAccount, type SignedInAccount } from './saved-account';
import { openSession, type Session } from './session';
import { wipePhone } from './sign-out';
import { NotEncryptedError, WrongDatabaseKeyError } from '../ports/sqlite';
import { createApi } from '../sync/api/api';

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

async function dropSession(
  { secrets, transport }: AccountPorts,
  { email, accountKey, token }: SignedInAccount,
) {
  await holdKey(secrets, email, accountKey);
  await forgetAccount(secrets);
  void logOut(createApi(transport, { token: () => token }));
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
  if (account) await dropSession(ports, account);
  return { setAside: hasDatabase };
}
