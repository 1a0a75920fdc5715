import { toHex } from '../bytes';
import type { AccountPorts } from './ports';
import { readSavedAccount } from './saved-account';
import { openSession, type Session } from './session';
import { wipePhone } from './sign-out';
import { NotEncryptedError } from '../ports/sqlite';
import { RepairError } from '../store/repair/open-file';
import { underRepair } from '../store/repair/rebuild';

export type LaunchFault = 'keys-unreadable' | 'not-encrypted' | 'journal-damaged' | 'journal-unreadable';

class KeysUnreadableError extends Error {}

export function launchFaultOf(error: unknown): LaunchFault {
  if (error instanceof KeysUnreadableError) return 'keys-unreadable';
  if (error instanceof RepairError) return 'journal-damaged';
  return error instanceof NotEncryptedError ? 'not-encrypted' : 'journal-unreadable';
}

/** Opens what the last run left, without the network. With no session, it leaves no database in the way. */
export async function launch(ports: AccountPorts): Promise<{ session?: Session; setAside?: boolean }> {
  const saved = await readSavedAccount(ports.secrets).catch(() => {
    throw new KeysUnreadableError();
  });
  if (saved?.stage === 'signing-out') await wipePhone(ports, saved.email);

  const account = saved?.stage === 'signed-in' ? saved : undefined;
  const hasDatabase = await ports.sqlite.exists();
  if (account && (hasDatabase || (await ports.sqlite.exists(underRepair(account.databaseKey)))))
    return { session: await openSession(ports, account) };

  if (hasDatabase)
    await ports.sqlite.setAside(`${ports.clock.now().getTime()}-${toHex(ports.cryptography.randomBytes(4))}`);
  // An iPhone keeps secrets when the app is deleted. Whoever installs it next must sign in.
  if (account) await wipePhone(ports, account.email);
  return { setAside: hasDatabase };
}
