import { STORAGE_KEYS } from '../../dev/browser/storage-keys';
import type { Switches } from '../../dev/browser/switches';
import { nodeCryptography } from '../../dev/node/cryptography';
import type { NotaryPhone } from '../../dev/node/notary';
import { credentialsOf } from '../../src/core/account/credentials';
import { logIn } from '../../src/core/account/login';
import { signIn } from '../../src/core/account/sign-in';
import { toHex } from '../../src/core/bytes';

export interface PhoneOptions {
  switches?: Partial<Switches>;
  showsPanel?: boolean;
}

/** Real Argon2id, run once for each password, so that a second phone signs in at no cost. */
export function rememberingCryptography() {
  const answers: Record<string, Promise<Uint8Array>> = {};
  const argon2id = async (...inputs: Parameters<typeof nodeCryptography.argon2id>) =>
    (await (answers[JSON.stringify(inputs)] ??= nodeCryptography.argon2id(...inputs))).slice();
  return { ...nodeCryptography, argon2id };
}

export const emptyPhone = (apiUrl: string, { switches = {}, showsPanel = false }: PhoneOptions = {}) => ({
  [STORAGE_KEYS.launch]: JSON.stringify({ apiUrl, viewerUrl: apiUrl, showsPanel }),
  // A second for every unlock would add minutes, so a test asks for it where it matters.
  [STORAGE_KEYS.switches]: JSON.stringify({ state: { slowUnlock: false, ...switches } }),
});

/** A phone that signed in with the real client code, and was closed before its first sync. */
export async function signedInPhone(apiUrl: string, notary: NotaryPhone, options: PhoneOptions) {
  const kept: Record<string, string> = emptyPhone(apiUrl, options);
  const secrets = {
    ...notary.device.secrets,
    write: async (name: string, value: string) => void (kept[STORAGE_KEYS.secret(name)] = value),
  };
  const ports = { ...notary.device, secrets, deviceName: 'Phone in a browser' };
  const credentials = await credentialsOf(ports.cryptography, notary.email, notary.password);
  const { databaseKey } = (await signIn(ports, await logIn(ports, credentials)))!;
  kept[STORAGE_KEYS.databaseFile] = JSON.stringify({ name: 'journal.db', key: toHex(databaseKey) });
  return kept;
}
