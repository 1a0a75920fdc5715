import { claimLogin, type Claim } from './claim-login';
import { credentialsOf, type Credentials } from './credentials';
import { FieldError, wrongPassword } from './field-error';
import { firstKeyOf, keyNamed, keysIn, unwrapChain, withEarlier, type KeyChain } from './key-chain';
import type { Keyring } from './keyring';
import { logIn, logOut, register, type Login } from './login';
import { OUTDATED_RECOVERY_KEY } from './recovery';
import { checkIn } from './sync-keys';
import { keyIdOf } from '../formats/encryption/keys';
import { recoveryWrappingKeyOf, type RecoveryKey } from '../formats/encryption/recovery-key';
import { createApi, isRefusal } from '../sync/api/api';

/** The account's keys, if the password or the recovery key opens them. One set by mail alone does not. */
export async function chainOpenedBy(
  { ports: { cryptography }, saved }: Keyring,
  { credentials, keys }: Login,
  recoveryKey?: RecoveryKey,
): Promise<KeyChain> {
  const chain =
    (await unwrapChain(cryptography, credentials.wrapping, keys, 'byPassword')) ??
    (recoveryKey &&
      (await unwrapChain(cryptography, recoveryWrappingKeyOf(recoveryKey), keys, 'byRecoveryKey')));
  if (chain && keyNamed(chain, keyIdOf(firstKeyOf(saved())))) return chain;
  throw recoveryKey
    ? new FieldError('recoveryKey', OUTDATED_RECOVERY_KEY)
    : new FieldError(
        'password',
        'A password set by email can’t unlock this phone. Use your previous one, or your recovery key.',
      );
}

/** With the same account key, the phone's recovery key is left for `syncKeys` to settle. */
export const saveClaim = ({ update }: Keyring, claim: Claim): Promise<void> =>
  update(({ accountKey, keys: { byRecoveryKey }, recoveryKeyUnsent }) => ({
    ...claim,
    ...(claim.accountKey === accountKey
      ? { keys: { ...claim.keys, byRecoveryKey } }
      : {
          proposedRecoveryKey: undefined,
          recoveryKeyUnsent: false,
          recoveryKeyOvertaken: recoveryKeyUnsent,
        }),
    ended: false,
    reported: undefined,
    deleted: false,
    passwordRolledBack: false,
  }));

/** Moves the open journal over to a new login of the same account, and to its key if that is new. */
export async function adoptLogin(keyring: Keyring, login: Login, recoveryKey?: RecoveryKey): Promise<void> {
  const { ports } = keyring;
  const before = keyring.saved();

  async function claim() {
    if (login.notaryId !== before.notaryId) {
      throw new FieldError(
        'email',
        'This address belongs to a different journal. The one on this phone is untouched. Enter another address of yours.',
      );
    }
    if (!keyNamed(before, login.keyId))
      return claimLogin(
        ports,
        login,
        withEarlier(await chainOpenedBy(keyring, login, recoveryKey), keysIn(before)),
      );

    // The server has forgotten the report, but this phone has not.
    if (before.reported === 'locked') await chainOpenedBy(keyring, login, recoveryKey);
    // The snapshot dates the report, which sending the key again would not.
    if (login.keyId !== keyIdOf(before.accountKey)) await checkIn(keyring);
    return claimLogin(ports, login, before, before.keys);
  }

  try {
    await saveClaim(keyring, await claim());
  } catch (error) {
    void logOut(login.api);
    throw error;
  }
  if (!before.ended) await logOut(createApi(ports.transport, { token: () => before.token }));
}

const unlessWrong = (error: unknown) =>
  isRefusal(error, 'wrong_credentials') ? undefined : Promise.reject(error);

/** For a password that the server refuses and this phone knows: the account was moved, forgotten or deleted. */
async function logInAsKnown(keyring: Keyring, credentials: Credentials, password: string): Promise<Login> {
  const { ports } = keyring;
  const saved = keyring.saved();
  const isMoved = credentials.email !== saved.email;
  const outgoing = isMoved ? await credentialsOf(ports.cryptography, saved.email, password) : credentials;
  if (!(await keyring.opens(outgoing.wrapping, saved.keys.byPassword))) throw wrongPassword();

  const moved = isMoved && (await logIn(ports, { ...outgoing, email: credentials.email }).catch(unlessWrong));
  if (moved) return { ...moved, credentials, outgoing };

  return register(ports, credentials, firstKeyOf(saved), saved.keys).catch((error: unknown) => {
    if (!isRefusal(error, 'email_taken')) throw error;
    throw saved.deleted
      ? new FieldError('email', 'This address has another account now. Enter a different address of yours.')
      : new FieldError('password', 'Your account has a different password now, or a different address.');
  });
}

/** Signs in again after the session ended, and brings the account back if the server no longer has it. */
export async function resumeSession(
  keyring: Keyring,
  password: string,
  email = keyring.saved().email,
): Promise<void> {
  const credentials = await credentialsOf(keyring.ports.cryptography, email, password);
  await checkIn(keyring);
  const login = await logIn(keyring.ports, credentials).catch(unlessWrong);
  await adoptLogin(keyring, login ?? (await logInAsKnown(keyring, credentials, password)));
}
