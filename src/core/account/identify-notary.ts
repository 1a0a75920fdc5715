import { ExplainedError } from '../errors';
import { type Credentials } from './credentials';
import { wrongPassword } from './field-error';
import type { Keyring } from './keyring';
import { logIn, logOut } from './login';
import { OUTDATED_RECOVERY_KEY } from './recovery';
import { adoptLogin } from './resume-session';
import { readRecoveryKey, recoveryWrappingKeyOf } from '../formats/encryption/recovery-key';
import { isRefusal, UnreachableError } from '../sync/api/api';

// What unlocks a phone that has no passcode. Its holder may have the mailbox too, so a reset is not enough.

export async function checkPassword(keyring: Keyring, credentials: Credentials): Promise<void> {
  const { keys, ended } = keyring.saved();
  if (await keyring.opens(credentials.wrapping, keys.byPassword)) return;
  if (!ended) throw wrongPassword();

  // It may have been changed on another device, which only the server knows.
  const login = await logIn(keyring.ports, credentials).catch((error: unknown) => {
    throw error instanceof UnreachableError || isRefusal(error, 'wrong_credentials')
      ? wrongPassword()
      : error;
  });
  if (await keyring.opens(credentials.wrapping, login.keys.byPassword)) return adoptLogin(keyring, login);
  await logOut(login.api);
  throw new ExplainedError(
    'A password set by email can’t unlock this phone. Use your previous one, or your recovery key.',
  );
}

export async function checkRecoveryKey({ opens, saved }: Keyring, typed: string): Promise<void> {
  if (!(await opens(recoveryWrappingKeyOf(readRecoveryKey(typed)), saved().keys.byRecoveryKey)))
    throw new ExplainedError(OUTDATED_RECOVERY_KEY);
}
