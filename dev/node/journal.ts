import { createApi } from '../../src/core/api/api';
import { journalKeysOf, type AccountKey } from '../../src/core/encryption/keys';
import type { Journal } from '../../src/core/journal/journal';
import { openJournal } from '../../src/core/journal/open-journal';
import type { NodeDevice } from './devices';

/** The real journal on a device, with no account around it. */
export const journalOn = async (device: NodeDevice): Promise<Journal> =>
  openJournal({
    ...device,
    connection: await device.sqlite.open(new Uint8Array(32).fill(7)),
    notaryId: '00000000-0000-4000-8000-000000000001',
    keys: await journalKeysOf(device.cryptography, new Uint8Array(32).fill(1) as AccountKey),
    api: createApi(device.transport),
  });
