import { toHex } from '../bytes';
import { blameField, type Credentials } from './credentials';
import type { SignInPorts } from './ports';
import { ownerProofOf, type AccountKey } from '../formats/encryption/keys';
import type { PasswordKeys } from '../formats/encryption/password-keys';
import { grant, type Grant, type SignedInDevice, type WrappedKeys } from '../formats/wire/accounts';
import { createApi, type Api } from '../sync/api/api';

/** A session that the server has just granted. It opens nothing without the account key. */
export interface Login extends Grant {
  credentials: Credentials;
  /** What the server takes until then, when `credentials` are to replace it. */
  outgoing?: PasswordKeys;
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

export const register = (
  ports: SignInPorts,
  credentials: Credentials,
  accountKey: AccountKey,
  keys: WrappedKeys,
): Promise<Login> =>
  requestLogin(ports, '/auth/signup', credentials, { ownerProof: toHex(ownerProofOf(accountKey)), keys });

export const logInByResetCode = (
  ports: SignInPorts,
  credentials: Credentials,
  code: string,
): Promise<Login> => requestLogin(ports, '/auth/reset/confirm', credentials, { code }).catch(blameField);

/** Never rejects: the device forgets its token whether or not the server hears of it. */
export async function logOut(api: Api): Promise<void> {
  await api.send('POST', '/auth/logout').catch(() => undefined);
}
