import { createApi } from '../../src/core/api/api';
import { journalKeysOf, type AccountKey } from '../../src/core/encryption/keys';
import type { Journal } from '../../src/core/journal/journal';
import { openJournal } from '../../src/core/journal/open-journal';
import type { NodeDevice } from './devices';

export interface JournalIdentity {
  notaryId: string;
  accountKey: AccountKey;
  token: string;
}

export const TEST_DATABASE_KEY = new Uint8Array(32).fill(7);

const NOBODY: JournalIdentity = {
  notaryId: '00000000-0000-4000-8000-000000000001',
  accountKey: new Uint8Array(32).fill(1) as AccountKey,
  token: 'none',
};

export const accessOf = async (device: NodeDevice, { notaryId, accountKey, token }: JournalIdentity) => ({
  notaryId,
  cryptography: device.cryptography,
  keys: await journalKeysOf(device.cryptography, accountKey),
  api: createApi(device.transport, { token: () => token }),
});

/** The real journal on a device, with no sign-in around it. */
export async function journalOn(device: NodeDevice, identity = NOBODY): Promise<Journal> {
  const { clock, network, lifecycle } = device;
  const connection = await device.sqlite.open(TEST_DATABASE_KEY);
  return openJournal({ connection, clock, network, lifecycle, ...(await accessOf(device, identity)) });
}
