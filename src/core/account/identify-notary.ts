import { ExplainedError } from '../errors';
import { type Credentials } from './credentials';
import { wrongPassword } from './field-error';
import type { Keyring } from './keyring';
import { logIn, logOut } from './login';
import { OUTDATED_RECOVERY_KEY } from './recovery';
import { adoptLogin, chainOpenedBy } from './resume-session';
import { readRecoveryKey, recoveryWrappingKeyOf } from '../formats/encryption/recovery-key';
import { isRefusal, UnreachableError } from '../sync/api/api';

// What unlocks a phone that has no passcode. Its holder may have the mailbox too, so a reset is not enough.

/** For a password that may have been changed on another device, which only the server knows. */
export async function checkChangedPassword(keyring: Keyring, credentials: Credentials): Promise<void> {
  const login = await logIn(keyring.ports, credentials).catch((error: unknown) => {
    throw error instanceof UnreachableError || isRefusal(error, 'wrong_credentials')
      ? wrongPassword()
      : error;
  });
  await chainOpenedBy(keyring, login).catch(async (error: unknown) => {
    await logOut(login.api);
    throw error;
  });
  await adoptLogin(keyring, login);
}

export async function checkRecoveryKey({ opens, saved }: Keyring, typed: string): Promise<void> {
  if (!(await opens(recoveryWrappingKeyOf(readRecoveryKey(typed)), saved().keys.byRecoveryKey)))
    throw new ExplainedError(OUTDATED_RECOVERY_KEY);
}

/** A thief who reports first takes the account, but must not also take the copy on the notary's other phone. */
export async function disputeReport(
  keyring: Keyring,
  { wrapping }: Credentials,
  typedKey: string,
): Promise<void> {
  if (!(await keyring.opens(wrapping, keyring.saved().keys.byPassword))) throw wrongPassword();
  await checkRecoveryKey(keyring, typedKey);
  await keyring.update(({ reported }) => ({ reported: reported && 'disputed' }));
}
