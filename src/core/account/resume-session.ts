import { ExplainedError } from '../errors';
import { claimLogin } from './claim-login';
import { type Credentials } from './credentials';
import { FieldError, wrongPassword } from './field-error';
import type { Keyring } from './keyring';
import { logIn, logOut, register, type Login } from './login';
import { isRefusal } from '../sync/api/api';

/** Moves the open journal over to a new login of the same account. */
export async function adoptLogin(keyring: Keyring, login: Login): Promise<void> {
  const before = keyring.saved();
  if (login.notaryId !== before.notaryId) {
    await logOut(login.api);
    throw new ExplainedError(
      'This email address now belongs to a different journal. The one on this phone is untouched. Contact support.',
    );
  }
  const { byPassword } = await claimLogin(keyring.ports, login, before.accountKey, before.keys.byPassword);
  await keyring.update(({ keys }) => ({
    token: login.token,
    keys: { ...keys, byPassword },
    ended: false,
    passwordRolledBack: false,
  }));
}

/** Signs in again after the session ended, and brings the account back if the server has forgotten it. */
export async function resumeSession(keyring: Keyring, credentials: Credentials): Promise<void> {
  const { ports } = keyring;
  const { accountKey, keys } = keyring.saved();
  const login = await logIn(ports, credentials)
    .catch(async (error: unknown) => {
      if (!isRefusal(error, 'wrong_credentials')) throw error;
      if (!(await keyring.opens(credentials.wrapping, keys.byPassword))) throw wrongPassword();
      return register(ports, credentials, accountKey, keys);
    })
    .catch((error: unknown) => {
      if (!isRefusal(error, 'email_taken')) throw error;
      throw new FieldError(
        'password',
        'Your account has a different password now. Enter that one, or reset it.',
      );
    });
  await adoptLogin(keyring, login);
}
