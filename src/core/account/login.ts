import { createApi, isRefusal, RefusedError, type Api } from '../api/api';
import { toHex } from '../bytes';
import { ownerProofOf, type AccountKey } from '../encryption/keys';
import { grant, type Grant, type SignedInDevice, type WrappedKeys } from '../wire/accounts';
import type { RefusalCode } from '../wire/common';
import type { Credentials } from './credentials';
import type { SignInPorts } from './ports';

/** A session that the server has just granted. It opens nothing without the account key. */
export interface Login extends Grant {
  credentials: Credentials;
  api: Api;
}

async function requestLogin(
  { transport, deviceName }: SignInPorts,
  path: string,
  credentials: Credentials,
  details: object,
): Promise<Login> {
  const body = {
    email: credentials.email,
    loginSecret: toHex(credentials.loginSecret),
    deviceName,
    ...details,
  };
  const granted = await createApi(transport).json(grant, 'POST', path, { body });
  return { ...granted, credentials, api: createApi(transport, { token: () => granted.token }) };
}

export const logIn = (
  ports: SignInPorts,
  credentials: Credentials,
  client: SignedInDevice['client'] = 'phone',
): Promise<Login> => requestLogin(ports, '/auth/login', credentials, { client });

/** When an earlier try worked and only its reply was lost, the repeat is refused but the password is good. */
const logInAfter =
  (code: RefusalCode, ports: SignInPorts, credentials: Credentials) => (refusal: unknown) => {
    if (!isRefusal(refusal, code)) throw refusal;
    return logIn(ports, credentials).catch((error: unknown) => {
      throw error instanceof RefusedError ? refusal : error;
    });
  };

export const register = (
  ports: SignInPorts,
  credentials: Credentials,
  accountKey: AccountKey,
  keys: WrappedKeys,
): Promise<Login> =>
  requestLogin(ports, '/auth/signup', credentials, { ownerProof: toHex(ownerProofOf(accountKey)), keys });

export const registerOrLogIn: typeof register = (ports, credentials, ...account) =>
  register(ports, credentials, ...account).catch(logInAfter('email_taken', ports, credentials));

export const logInByResetCode = (
  ports: SignInPorts,
  credentials: Credentials,
  code: string,
): Promise<Login> =>
  requestLogin(ports, '/auth/reset/confirm', credentials, { code }).catch(
    logInAfter('wrong_code', ports, credentials),
  );

/** Never rejects: the device forgets its token whether or not the server hears of it. */
export async function logOut(api: Api): Promise<void> {
  await api.send('POST', '/auth/logout').catch(() => undefined);
}
